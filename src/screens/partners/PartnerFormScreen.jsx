import {useForm} from 'react-hook-form';
import {Card, ChipField, Section, TextField} from '../../components';
import {PARTNER_KINDS} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {EMPTY_PARTNER} from '../../models/PartnerStore';
import {ROUTES} from '../../navigation/routeNames';
import {pickFields} from '../../utils/collections';
import {buildOptions} from '../common/buildOptions';
import {ContactFields, PaymentTermsField} from '../common/counterpartyProfile';
import {CreditCodeField} from '../common/CreditCodeField';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {PartnerProductsField} from './PartnerProductsField';

function PartnerForm({partner}) {
  const {t} = useTranslation();
  const {partners} = useStores();
  const form = useForm({
    defaultValues: pickFields(
      partner ?? EMPTY_PARTNER,
      Object.keys(EMPTY_PARTNER),
    ),
  });

  return (
    <RecordFormScreen
      form={form}
      store={partners}
      record={partner}
      title={t(partner ? 'partners.edit' : 'partners.create')}
      submitLabel={t('partners.save')}
      detailRouteName={ROUTES.partnerDetail}>
      <Card gap="lg">
        <TextField
          name="name"
          label={t('common.counterpartyFields.name')}
          maxLength={200}
          isRequired
        />
        <ChipField
          name="kind"
          label={t('partners.kind')}
          options={buildOptions(t, 'partners.kinds', PARTNER_KINDS)}
        />
        <TextField
          name="category"
          label={t('partners.category')}
          placeholder={t('partners.categoryPlaceholder')}
          maxLength={100}
        />
        <CreditCodeField
          name="socialCreditCode"
          label={t('common.counterpartyFields.socialCreditCode')}
        />
      </Card>
      <Section title={t('partners.contactSection')}>
        <Card gap="lg">
          <TextField
            name="contactName"
            label={t('partners.contactName')}
            maxLength={100}
          />
          <ContactFields />
        </Card>
      </Section>
      <Section title={t('partners.termsSection')}>
        <Card>
          <PaymentTermsField />
        </Card>
      </Section>
      <PartnerProductsField />
    </RecordFormScreen>
  );
}

export function PartnerFormScreen({route}) {
  const {t} = useTranslation();
  const {partners} = useStores();
  return (
    <RecordLoader
      store={partners}
      id={route.params?.id}
      title={t('partners.edit')}>
      {partner => <PartnerForm partner={partner} />}
    </RecordLoader>
  );
}
