import {useForm} from 'react-hook-form';
import {Banner, Card} from '../../components';
import {useRootStore} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {FormScreen} from '../common/FormScreen';
import {CodeField, EmailField, NewPasswordField} from './AccountFields';

export function ResetPasswordScreen() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const form = useForm({defaultValues: {email: '', code: '', password: ''}});

  return (
    <FormScreen
      form={form}
      title={t('auth.resetPassword')}
      submitLabel={t('auth.resetPasswordSubmit')}
      onSubmit={session.api.resetPassword}
      onSaved={newSession => session.startSession(newSession)}>
      <Banner message={t('auth.resetPasswordHint')} />
      <Card gap="lg">
        <EmailField />
        <CodeField label={t('auth.resetCode')} />
        <NewPasswordField label={t('auth.newPassword')} />
      </Card>
    </FormScreen>
  );
}
