import {useForm} from 'react-hook-form';
import {Card, Section} from '../../components';
import {useRootStore} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {FormScreen} from '../common/FormScreen';
import {
  CodeField,
  DisplayNameField,
  EmailField,
  NewPasswordField,
} from './AccountFields';

export function JoinTeamScreen() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const form = useForm({
    defaultValues: {code: '', displayName: '', email: '', password: ''},
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.joinTeam')}
      submitLabel={t('auth.joinTeamSubmit')}
      onSubmit={session.api.joinCompany}
      onSaved={newSession => session.startSession(newSession)}>
      <Card>
        <CodeField
          label={t('auth.inviteCode')}
          hint={t('auth.inviteCodeHint')}
        />
      </Card>
      <Section title={t('auth.accountSection')}>
        <Card gap="lg">
          <DisplayNameField />
          <EmailField />
          <NewPasswordField />
        </Card>
      </Section>
    </FormScreen>
  );
}
