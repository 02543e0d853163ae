import {Pressable, StyleSheet} from 'react-native';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {InputFrame} from '../Input/Input';
import {OptionSheet} from '../Sheet/OptionSheet';
import {Field, useField} from './Field';

/** Looks like an input, shows `valueText` and opens a sheet. */
export function SelectButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...frameProps
}) {
  const {t} = useTranslation();
  const text = valueText || placeholder || t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => pressed && styles.pressed}>
      <InputFrame {...frameProps}>
        <AppText
          color={valueText ? 'text' : 'secondary'}
          numberOfLines={2}
          style={styles.value}>
          {text}
        </AppText>
        <Icon name={isDisabled ? 'lock-outline' : icon} />
      </InputFrame>
    </Pressable>
  );
}

/** `options` are those of OptionSheet. `onChange` runs after the form's value changes. */
export function SelectField({
  name,
  label,
  hint,
  options,
  isRequired,
  validate,
  onChange,
  ...buttonProps
}) {
  const {field, errorMessage} = useField({name, isRequired, validate});
  const sheet = useDisclosure();

  function handleSelect(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field
      ref={field.ref}
      label={label}
      hint={hint}
      errorMessage={errorMessage}>
      <SelectButton
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        hasError={Boolean(errorMessage)}
        onPress={sheet.open}
        {...buttonProps}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={label}
        options={options}
        value={field.value}
        onSelect={handleSelect}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  value: {flex: 1, paddingVertical: spacing.sm},
});
