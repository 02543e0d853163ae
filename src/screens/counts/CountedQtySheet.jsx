import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {FormSheet, NumberField} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber, MAX_QTY} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

export const CountedQtySheet = observer(({batch, onClose}) => {
  const {t} = useTranslation();
  const {counts, products} = useStores();
  const {name, spec, unit} = products.getById(batch.productId);
  const form = useForm({defaultValues: {qty: counts.getCountedQty(batch)}});
  return (
    <FormSheet
      form={form}
      title={name}
      subtitle={joinParts([getBatchLabel(batch), spec])}
      submitLabel={t('common.save')}
      onSubmit={({qty}) => counts.setCountedQty(batch, qty)}
      onClose={onClose}>
      <NumberField
        name="qty"
        label={t('counts.countedQty')}
        hint={t('counts.expectedQty', {
          qty: formatNumber(counts.getExpectedQty(batch)),
          unit,
        })}
        unit={unit}
        max={batch.serialNo ? 1 : MAX_QTY}
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
});
