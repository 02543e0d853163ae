import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {DateField, FieldRow, NumberField, TextField} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';
import {RecordField} from '../common/RecordPicker';
import {ProductPicker} from '../products/ProductPicker';

const CODE_INPUT_PROPS = {
  isRequired: true,
  maxLength: 64,
  autoCapitalize: 'characters',
  autoCorrect: false,
};

export const BatchDateFields = observer(({product}) => {
  const {t} = useTranslation();
  const {today} = useStores();
  return (
    <FieldRow>
      <DateField
        name="producedOn"
        label={t('stock.producedOn')}
        validate={date => date && date > today && t('fieldErrors.in_future')}
      />
      <DateField
        name="expiresOn"
        label={t('stock.expiresOn')}
        isRequired={product?.hasExpiry}
        validate={(date, {producedOn}) =>
          date &&
          producedOn &&
          date <= producedOn &&
          t('stock.expiryBeforeProduction')
        }
      />
    </FieldRow>
  );
});

/** The default values of GoodsFields, from what is known of the goods. */
export function getGoodsValues({
  productId,
  batchNo,
  serialNo,
  producedOn,
  expiresOn,
}) {
  return {
    productId: productId ?? null,
    batchNo: batchNo ?? '',
    serialNo: serialNo ?? '',
    producedOn: producedOn ?? null,
    expiresOn: expiresOn ?? null,
    qty: null,
  };
}

/** Converts the values of a form with GoodsFields to request fields. */
export function parseGoodsValues(values, {isSerialized}) {
  return {
    ...values,
    batchNo: values.batchNo.trim(),
    serialNo: isSerialized ? values.serialNo.trim() : null,
    qty: isSerialized ? 1 : values.qty,
  };
}

/** Describes goods by their label, since their batch may not be on file. */
export const GoodsFields = observer(() => {
  const {t} = useTranslation();
  const {products} = useStores();
  const product = products.getById(useWatch({name: 'productId'}));
  return (
    <>
      <RecordField
        name="productId"
        label={t('stock.product')}
        store={products}
        Picker={ProductPicker}
        pickerProps={{createForm: null}}
        getTitle={({name, spec}) => joinParts([name, spec])}
        isRequired
      />
      <FieldRow>
        <TextField
          name="batchNo"
          label={t('stock.batchNo')}
          {...CODE_INPUT_PROPS}
        />
        {product?.isSerialized ? (
          <TextField
            name="serialNo"
            label={t('stock.serialNo')}
            {...CODE_INPUT_PROPS}
          />
        ) : (
          <NumberField
            name="qty"
            label={t('stock.qty')}
            unit={product?.unit}
            isRequired
            min={1}
          />
        )}
      </FieldRow>
      <BatchDateFields product={product} />
    </>
  );
});
