import {useForm} from 'react-hook-form';
import {Card, Section, TextField} from '../../components';
import {useRootStore} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {CreditCodeField} from '../common/CreditCodeField';
import {FormScreen} from '../common/FormScreen';
import {DisplayNameField, EmailField, NewPasswordField} from './AccountFields';

export function CreateCompanyScreen() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const form = useForm({
    defaultValues: {
      companyName: '',
      licenceNo: '',
      displayName: '',
      email: '',
      password: '',
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('auth.createCompany')}
      submitLabel={t('auth.createCompanySubmit')}
      onSubmit={session.api.registerCompany}
      onSaved={newSession => session.startSession(newSession)}>
      <Section title={t('auth.companySection')}>
        <Card gap="lg">
          <TextField
            name="companyName"
            label={t('auth.companyName')}
            maxLength={200}
            autoComplete="organization"
            isRequired
          />
          <CreditCodeField
            name="licenceNo"
            label={t('auth.licenceNo')}
            isRequired
          />
        </Card>
      </Section>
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
