import {useFormState, useWatch} from 'react-hook-form';
import {TextField} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {isValidCreditCode} from '../../utils/creditCode';

/** A wrong check character gets a hint, not a refusal: older formats are still in use. */
export function CreditCodeField({name, ...fieldProps}) {
  const {t} = useTranslation();
  const code = useWatch({name}).trim();
  const {touchedFields} = useFormState({name});
  const isDoubtful =
    touchedFields[name] && code !== '' && !isValidCreditCode(code);
  return (
    <TextField
      name={name}
      hint={isDoubtful ? t('common.creditCodeHint') : undefined}
      maxLength={50}
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
