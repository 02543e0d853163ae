import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  Card,
  NumberField,
  Section,
  SelectField,
  showToast,
  TextField,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getChangedFields, pickFields} from '../../utils/collections';
import {CreditCodeField} from '../common/CreditCodeField';
import {FormScreen} from '../common/FormScreen';

const FIELD_NAMES = [
  'name',
  'licenceNo',
  'address',
  'phone',
  'timeZone',
  'nearExpiryDays',
];
const TIME_ZONES = [
  'Asia/Shanghai',
  'Asia/Urumqi',
  'Asia/Hong_Kong',
  'Asia/Singapore',
  'Asia/Bangkok',
  'Asia/Tokyo',
];
const MAX_NEAR_EXPIRY_DAYS = 1095;

export function CompanyFormScreen() {
  const {t} = useTranslation();
  const workspace = useStores();
  const [initialValues] = useState(() =>
    pickFields(workspace.company, FIELD_NAMES),
  );
  const form = useForm({defaultValues: initialValues});
  const timeZones = new Set([...TIME_ZONES, initialValues.timeZone]);

  // Only edited fields are sent, so another manager's changes to the others stay.
  async function saveCompany(values) {
    await workspace.team.updateCompany(getChangedFields(initialValues, values));
    showToast(t('common.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t('team.company.edit')}
      submitLabel={t('common.save')}
      onSubmit={saveCompany}>
      <Card gap="lg">
        <TextField
          name="name"
          label={t('auth.companyName')}
          maxLength={200}
          isRequired
        />
        <CreditCodeField
          name="licenceNo"
          label={t('auth.licenceNo')}
          isRequired
        />
        <TextField
          name="address"
          label={t('common.counterpartyFields.address')}
          maxLength={300}
        />
        <TextField
          name="phone"
          label={t('common.counterpartyFields.phone')}
          maxLength={50}
          inputMode="tel"
        />
      </Card>
      <Section title={t('team.company.datesSection')}>
        <Card gap="lg">
          <SelectField
            name="timeZone"
            label={t('team.company.timeZone')}
            hint={t('team.company.timeZoneHint')}
            options={[...timeZones].map(value => ({
              value,
              label: t(`team.company.timeZones.${value}`, value),
            }))}
          />
          <NumberField
            name="nearExpiryDays"
            label={t('team.company.nearExpiryDays')}
            hint={t('team.company.nearExpiryHint')}
            unit={t('common.days')}
            min={1}
            max={MAX_NEAR_EXPIRY_DAYS}
            isRequired
            submitsForm
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
