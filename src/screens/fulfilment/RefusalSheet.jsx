import {useForm} from 'react-hook-form';
import {
  ChipField,
  FieldRow,
  FormSheet,
  NumberField,
  TextField,
} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {buildOptions} from '../common/buildOptions';

const DISPOSITIONS = ['sent_back', 'awaiting_collection'];

/** Collects the goods of one line that failed inspection. */
export function RefusalSheet({product, batchNo, onSubmit, onClose}) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {qty: null, batchNo, reason: '', disposition: 'sent_back'},
  });
  return (
    <FormSheet
      form={form}
      title={t('fulfilment.refusal.title')}
      subtitle={product.name}
      submitLabel={t('fulfilment.refusal.add')}
      onSubmit={onSubmit}
      onClose={onClose}>
      <FieldRow>
        <NumberField
          name="qty"
          label={t('fulfilment.refusal.qty')}
          unit={product.unit}
          isRequired
          min={1}
        />
        <TextField
          name="batchNo"
          label={t('stock.batchNo')}
          maxLength={64}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        name="reason"
        label={t('common.reason')}
        placeholder={t('fulfilment.refusal.reasonPlaceholder')}
        isRequired
        maxLength={500}
      />
      <ChipField
        name="disposition"
        label={t('fulfilment.refusal.disposition')}
        options={buildOptions(
          t,
          'fulfilment.refusal.dispositions',
          DISPOSITIONS,
        )}
      />
    </FormSheet>
  );
}
