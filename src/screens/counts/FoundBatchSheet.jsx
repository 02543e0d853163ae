import {useForm} from 'react-hook-form';
import {FormSheet, showToast} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {
  getGoodsValues,
  GoodsFields,
  parseGoodsValues,
} from '../stock/BatchFields';

/** `goods` holds the batch fields that a scan has read. */
export function FoundBatchSheet({goods, onClose}) {
  const {t} = useTranslation();
  const {counts, products} = useStores();
  const form = useForm({defaultValues: getGoodsValues(goods)});

  function addGoods(values) {
    const product = products.getById(values.productId);
    counts.addFoundGoods({
      ...parseGoodsValues(values, product),
      reason: t('counts.found'),
    });
    showToast(t('counts.foundAdded'));
  }

  return (
    <FormSheet
      form={form}
      title={t('counts.found')}
      subtitle={t('counts.foundHint')}
      submitLabel={t('counts.addToCount')}
      onSubmit={addGoods}
      onClose={onClose}>
      <GoodsFields />
    </FormSheet>
  );
}
