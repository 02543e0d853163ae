import {useTranslation} from 'react-i18next';
import {DateField, FieldRow, SegmentedField, TextField} from '../../components';
import {PAYMENT_METHODS} from '../../constants/enums';

export function getPaymentDefaults(today) {
  return {amountFen: null, method: 'bank', paidOn: today, reference: ''};
}

/** The method, date and reference of a payment, refund or transfer. */
export function PaymentFields({submitsForm}) {
  const {t} = useTranslation();
  return (
    <>
      <SegmentedField
        name="method"
        label={t('finance.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`finance.methods.${value}`),
        }))}
      />
      <FieldRow>
        <DateField name="paidOn" label={t('finance.date')} isRequired />
        <TextField
          name="reference"
          label={t('finance.reference')}
          maxLength={100}
          autoCapitalize="characters"
          autoCorrect={false}
          submitsForm={submitsForm}
        />
      </FieldRow>
    </>
  );
}
