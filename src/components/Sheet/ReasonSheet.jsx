import {useForm} from 'react-hook-form';
import {useTranslation} from '../../hooks/useTranslation';
import {AppText} from '../AppText/AppText';
import {TextField} from '../Form/TextField';
import {FormSheet} from './FormSheet';

export function ReasonField({placeholder}) {
  const {t} = useTranslation();
  return (
    <TextField
      name="reason"
      label={t('common.reason')}
      placeholder={placeholder}
      maxLength={500}
      isRequired
      multiline
    />
  );
}

/** Confirms an action that needs a reason: calls `onSubmit({reason})`. */
export function ReasonSheet({
  message,
  placeholder,
  children,
  ...formSheetProps
}) {
  const form = useForm({defaultValues: {reason: ''}});
  return (
    <FormSheet form={form} {...formSheetProps}>
      {message ? <AppText color="secondary">{message}</AppText> : null}
      <ReasonField placeholder={placeholder} />
      {children}
    </FormSheet>
  );
}
