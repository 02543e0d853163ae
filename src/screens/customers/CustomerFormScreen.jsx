import {useRoute} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {
  Card,
  ChipField,
  FieldRow,
  MoneyField,
  Section,
  SegmentedField,
  TextField,
} from '../../components';
import {CUSTOMER_STAGES, CUSTOMER_TYPES} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {EMPTY_CUSTOMER} from '../../models/CustomerStore';
import {ROUTES} from '../../navigation/routeNames';
import {ApiError} from '../../services/api/ApiError';
import {pickFields} from '../../utils/collections';
import {buildOptions} from '../common/buildOptions';
import {ContactFields, PaymentTermsField} from '../common/counterpartyProfile';
import {CreditCodeField} from '../common/CreditCodeField';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {useDuplicateConfirmation} from './useDuplicateConfirmation';

function CustomerForm({customer}) {
  const {t} = useTranslation();
  const {customers} = useStores();
  const newId = useRoute().params?.newId;
  const confirmNewCustomer = useDuplicateConfirmation();
  const form = useForm({
    defaultValues: pickFields(
      customer ?? EMPTY_CUSTOMER,
      Object.keys(EMPTY_CUSTOMER),
    ),
  });

  async function createCustomer(fields) {
    if (!(await confirmNewCustomer(fields))) {
      throw new ApiError(
        'validation_failed',
        `customer ${fields.name} duplicates an existing one`,
        {details: {fields: {name: 'duplicate_customer'}}},
      );
    }
    return customers.createRecord(fields, newId);
  }

  return (
    <RecordFormScreen
      form={form}
      store={customers}
      record={customer}
      title={t(customer ? 'customers.edit' : 'customers.create')}
      submitLabel={t('customers.save')}
      detailRouteName={ROUTES.customerDetail}
      {...(customer ? {} : {onSubmit: createCustomer})}>
      <Card gap="lg">
        <TextField
          name="name"
          label={t('common.counterpartyFields.name')}
          maxLength={200}
          isRequired
        />
        <ChipField
          name="type"
          label={t('customers.type')}
          options={buildOptions(t, 'common.counterpartyTypes', CUSTOMER_TYPES)}
        />
        {customer && (
          <SegmentedField
            name="stage"
            label={t('customers.stage')}
            options={buildOptions(t, 'customers.stages', CUSTOMER_STAGES)}
          />
        )}
        <CreditCodeField
          name="socialCreditCode"
          label={t('common.counterpartyFields.socialCreditCode')}
        />
      </Card>
      <Section title={t('customers.contactSection')}>
        <Card gap="lg">
          <ContactFields />
        </Card>
      </Section>
      <Section title={t('customers.termsSection')}>
        <Card>
          <FieldRow>
            <PaymentTermsField />
            <MoneyField
              name="creditLimitFen"
              label={t('customers.creditLimit')}
              placeholder={t('customers.noLimit')}
              submitsForm
            />
          </FieldRow>
        </Card>
      </Section>
    </RecordFormScreen>
  );
}

export function CustomerFormScreen({route}) {
  const {t} = useTranslation();
  const {customers} = useStores();
  return (
    <RecordLoader
      store={customers}
      id={route.params?.id}
      title={t('customers.edit')}>
      {customer => <CustomerForm customer={customer} />}
    </RecordLoader>
  );
}
