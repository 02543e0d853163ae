import {DateField, FieldRow, SegmentedField, TextField} from '../../components';
import {PAYMENT_METHODS} from '../../constants/enums';
import {useTranslation} from '../../hooks/useTranslation';
import {buildOptions} from '../common/buildOptions';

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
        options={buildOptions(t, 'finance.methods', PAYMENT_METHODS)}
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
