import {useState} from 'react';
import {useTranslation} from '../../hooks/useTranslation';
import {formatYuan, MAX_AMOUNT_FEN, parseMoney} from '../../utils/money';
import {MAX_QTY, parseWholeNumber} from '../../utils/numbers';
import {AppText} from '../AppText/AppText';
import {Input} from '../Input/Input';
import {Field, useField} from './Field';
import {useInputSequence} from './Form';

// The form's value is an integer, null while the input is empty, or the typed
// text while it cannot be parsed. Validation rejects text, so a submitted value
// is an integer or null.
function ParsedField({
  name,
  label,
  hint,
  isRequired,
  min = 0,
  max,
  validate,
  submitsForm,
  parseText,
  formatValue,
  ...inputProps
}) {
  const {t} = useTranslation();
  const [lastEdit, setLastEdit] = useState(null);

  function validateValue(value, formValues) {
    if (typeof value === 'string') {
      return t(`fieldErrors.${parseText(value).errorCode}`);
    }
    if (value !== null && value < min) {
      return t('common.minValue', {value: formatValue(min)});
    }
    if (value > max) {
      return t('common.maxValue', {value: formatValue(max)});
    }
    return validate?.(value, formValues);
  }

  const {field, errorMessage} = useField({
    name,
    isRequired,
    validate: validateValue,
  });
  const {setInputRef, returnKeyProps} = useInputSequence(
    field.ref,
    submitsForm,
  );

  function getText() {
    if (lastEdit && lastEdit.value === field.value) {
      return lastEdit.text;
    }
    return Number.isInteger(field.value)
      ? formatValue(field.value)
      : (field.value ?? '');
  }

  function handleChangeText(text) {
    const value = text.trim() === '' ? null : (parseText(text).value ?? text);
    setLastEdit({text, value});
    field.onChange(value);
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input
        ref={setInputRef}
        aria-label={label}
        value={getText()}
        hasError={Boolean(errorMessage)}
        selectTextOnFocus
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        {...returnKeyProps}
        {...inputProps}
      />
    </Field>
  );
}

export function NumberField({unit, ...fieldProps}) {
  return (
    <ParsedField
      inputMode="numeric"
      max={MAX_QTY}
      parseText={parseWholeNumber}
      formatValue={String}
      trailing={
        unit ? (
          <AppText variant="caption" color="secondary">
            {unit}
          </AppText>
        ) : null
      }
      {...fieldProps}
    />
  );
}

// Without separators, which a decimal keypad cannot edit.
function formatEditableYuan(fen) {
  return formatYuan(fen).replaceAll(',', '');
}

/** The user types yuan; the form's value is fen. */
export function MoneyField(fieldProps) {
  return (
    <ParsedField
      inputMode="decimal"
      max={MAX_AMOUNT_FEN}
      parseText={parseMoney}
      formatValue={formatEditableYuan}
      leading={<AppText color="secondary">¥</AppText>}
      {...fieldProps}
    />
  );
}
