import {StyleSheet, Switch, View} from 'react-native';
import {sizes, spacing, useColors} from '../../theme';
import {AppText} from '../AppText/AppText';
import {Chip} from '../Chip/Chip';
import {Column, Row} from '../Layout/Layout';
import {SegmentedControl} from '../SegmentedControl/SegmentedControl';
import {Field, useField} from './Field';

export function SegmentedField({name, label, options}) {
  const {field, errorMessage} = useField({name});
  return (
    <Field ref={field.ref} label={label} errorMessage={errorMessage}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** One of `options` as chips, or an array of them if `isMultiple`. */
export function ChipField({
  name,
  label,
  hint,
  options,
  isMultiple,
  isRequired,
}) {
  const {field, errorMessage} = useField({name, isRequired});
  const selectedValues = isMultiple ? field.value : [field.value];

  function toggleValue(value) {
    const values = selectedValues.includes(value)
      ? selectedValues.filter(selectedValue => selectedValue !== value)
      : [...selectedValues, value];
    field.onChange(isMultiple ? values : value);
  }

  return (
    <Field
      ref={field.ref}
      label={label}
      hint={hint}
      errorMessage={errorMessage}>
      <View role="group" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function SwitchField({name, label, hint}) {
  const colors = useColors();
  const {field} = useField({name});
  return (
    <Row gap="md" style={styles.switchRow}>
      <Column fills>
        <AppText aria-hidden>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <Switch
        aria-label={label}
        value={field.value}
        trackColor={{false: colors.secondary, true: colors.primary}}
        thumbColor={colors.onGradient}
        activeThumbColor={colors.onGradient}
        onValueChange={field.onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  switchRow: {minHeight: sizes.touchTarget},
});
