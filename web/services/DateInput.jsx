import {useContext} from 'react';
import {ThemeContext, useColors} from '../../src/theme';

/**
 * Lays the browser's date input over the field. It is transparent until it has
 * focus, so the date can be typed as well as picked.
 */
export function DateInput({mode, label, value, onChange, children}) {
  const colors = useColors();
  const colorScheme = useContext(ThemeContext);
  const style = {
    colorScheme,
    color: colors.text,
    background: colors.field,
    borderColor: colors.primary,
  };
  return (
    <div className="date-input">
      <div aria-hidden>{children}</div>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        max={mode === 'date' ? '9999-12-31' : undefined}
        style={style}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => onChange(event.target.value || null)}
      />
    </div>
  );
}
