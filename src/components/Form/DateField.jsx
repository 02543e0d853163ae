import {StyleSheet, View} from 'react-native';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {IconButton} from '../Button/IconButton';
import {Icon} from '../Icon/Icon';
import {InputFrame} from '../Input/Input';
import {Field, useField} from './Field';

const ICON_BY_MODE = {date: 'calendar-outline', time: 'clock-outline'};

/** The form's value is YYYY-MM-DD, HH:mm in `time` mode, or null. */
export function DateField({
  name,
  label,
  hint,
  mode = 'date',
  isRequired,
  isHighlighted,
  validate,
}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {DateInput} = useDeviceServices();
  const {field, errorMessage} = useField({name, isRequired, validate});
  const valueText =
    field.value && mode === 'date' ? formatDate(field.value) : field.value;
  const canClear = Boolean(field.value) && !isRequired;

  return (
    <Field
      ref={field.ref}
      label={label}
      hint={hint}
      errorMessage={errorMessage}>
      <View>
        <DateInput
          mode={mode}
          label={label}
          value={field.value}
          onChange={field.onChange}>
          <InputFrame
            isHighlighted={isHighlighted}
            hasError={Boolean(errorMessage)}>
            <AppText
              color={valueText ? 'text' : 'secondary'}
              style={styles.value}>
              {valueText || t('common.choose')}
            </AppText>
            <View style={[styles.icon, canClear && styles.hidden]}>
              <Icon name={ICON_BY_MODE[mode]} size={18} />
            </View>
          </InputFrame>
        </DateInput>
        {canClear && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={t('common.clear')}
              color="secondary"
              size={18}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1},
  icon: {marginLeft: -spacing.md, marginRight: -spacing.xs},
  hidden: {opacity: 0},
  clearButton: {
    position: 'absolute',
    top: 0,
    right: -spacing.xs,
    bottom: 0,
    justifyContent: 'center',
  },
});
