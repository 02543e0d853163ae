import {useState} from 'react';
import {useTranslation} from '../../hooks/useTranslation';
import {IconButton} from '../Button/IconButton';
import {Input} from '../Input/Input';
import {Field, useField} from './Field';
import {useInputSequence} from './Form';

/** `maxLength` is validated rather than enforced, so pasted text is never cut. */
export function TextField({
  name,
  label,
  hint,
  isRequired,
  maxLength = Infinity,
  validate,
  submitsForm,
  ...inputProps
}) {
  const {t} = useTranslation();
  const {field, errorMessage} = useField({
    name,
    isRequired,
    validate: (value, formValues) =>
      value?.length > maxLength
        ? t('common.maxLength', {maxLength})
        : validate?.(value, formValues),
  });
  const {setInputRef, returnKeyProps} = useInputSequence(
    field.ref,
    submitsForm,
  );
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input
        ref={setInputRef}
        aria-label={label}
        value={field.value ?? ''}
        hasError={Boolean(errorMessage)}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...(inputProps.multiline ? {} : returnKeyProps)}
        {...inputProps}
      />
    </Field>
  );
}

export function PasswordField(fieldProps) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      isRequired
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hideText' : 'common.showText')}
          color="secondary"
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
