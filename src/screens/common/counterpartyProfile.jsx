import {Linking} from 'react-native';
import {
  FieldRow,
  NumberField,
  showErrorToast,
  TextField,
} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';

// The parts that the screens of customers and partners share.

export function callPhone(phone) {
  const [firstNumber] = phone.normalize('NFKC').split(/[/,;、]/);
  Linking.openURL(`tel:${firstNumber.replace(/[^\d+]/g, '')}`).catch(
    showErrorToast,
  );
}

export function getCounterpartyProperties(
  t,
  {region, address, phone, socialCreditCode, paymentTermDays},
) {
  return [
    {label: t('common.counterpartyFields.region'), value: region},
    {label: t('common.counterpartyFields.address'), value: address},
    {
      label: t('common.counterpartyFields.phone'),
      value: phone,
      onPress: () => callPhone(phone),
    },
    {
      label: t('common.counterpartyFields.socialCreditCode'),
      value: socialCreditCode,
    },
    {
      label: t('common.counterpartyFields.paymentTermDays'),
      value: t('common.dayCount', {count: paymentTermDays}),
    },
  ];
}

export function ContactFields() {
  const {t} = useTranslation();
  return (
    <>
      <FieldRow>
        <TextField
          name="region"
          label={t('common.counterpartyFields.region')}
          maxLength={100}
        />
        <TextField
          name="phone"
          label={t('common.counterpartyFields.phone')}
          maxLength={50}
          inputMode="tel"
        />
      </FieldRow>
      <TextField
        name="address"
        label={t('common.counterpartyFields.address')}
        maxLength={300}
      />
    </>
  );
}

export function PaymentTermsField() {
  const {t} = useTranslation();
  return (
    <NumberField
      name="paymentTermDays"
      label={t('common.counterpartyFields.paymentTermDays')}
      unit={t('common.days')}
      max={730}
      isRequired
    />
  );
}
