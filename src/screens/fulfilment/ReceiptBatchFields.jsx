import {observer} from 'mobx-react-lite';
import {useFormContext, useWatch} from 'react-hook-form';
import {
  Banner,
  DateField,
  FieldRow,
  NumberField,
  TextField,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {
  listReceiptEntries,
  MAX_RECEIPT_ENTRY_COUNT,
  parseSerialNumbers,
} from '../../utils/receipts';
import {joinParts} from '../../utils/text';
import {useBatchDates} from '../stock/useBatchDates';

const DATE_FIELD_NAMES = ['producedOn', 'expiresOn'];

const ExistingDatesBanner = observer(({name, batch}) => {
  const {t} = useTranslation();
  const form = useFormContext();
  const {productionText, expiryText} = useBatchDates(batch);

  function copyDates() {
    for (const fieldName of DATE_FIELD_NAMES) {
      form.setValue(`${name}.${fieldName}`, batch[fieldName], {
        shouldDirty: true,
      });
    }
    form.clearErrors(name);
  }

  return (
    <Banner
      title={t('fulfilment.receive.existingBatch')}
      message={joinParts([productionText, expiryText])}
      action={{label: t('fulfilment.receive.copyDates'), onPress: copyDates}}
    />
  );
});

/** Offers the dates on file for a batch number that was received before. */
const ExistingBatchHint = observer(({name, product}) => {
  const {batches} = useStores();
  const values = useWatch({name});
  const batch = batches.findByBatchNo(product.id, values?.batchNo.trim());
  if (
    !batch ||
    DATE_FIELD_NAMES.every(fieldName => batch[fieldName] === values[fieldName])
  ) {
    return null;
  }
  return <ExistingDatesBanner name={name} batch={batch} />;
});

const BlockedBatchWarning = observer(({name, product}) => {
  const {t} = useTranslation();
  const {batches} = useStores();
  const batchNo = useWatch({name: `${name}.batchNo`});
  const blockedBatch = batches.batchesByProductId
    .get(product.id)
    ?.find(
      batch => batch.holdStatus !== 'none' && batch.batchNo === batchNo?.trim(),
    );
  if (!blockedBatch) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t(`fulfilment.receive.blockedBatch.${blockedBatch.holdStatus}`)}
    />
  );
});

function SerialNumbersField({name, validateLineQty}) {
  const {t} = useTranslation();

  function validateSerialNumbers(text, {lines}) {
    if (listReceiptEntries(lines).length > MAX_RECEIPT_ENTRY_COUNT) {
      return t('fulfilment.receive.tooManyEntries', {
        maxCount: MAX_RECEIPT_ENTRY_COUNT,
      });
    }
    const serialNumbers = parseSerialNumbers(text);
    if (serialNumbers.length === 0) {
      return t('fieldErrors.required');
    }
    const serialNo = serialNumbers.find(
      (value, index) => serialNumbers.indexOf(value) < index,
    );
    return serialNo
      ? t('fulfilment.receive.repeatedSerialNo', {serialNo})
      : validateLineQty?.();
  }

  return (
    <TextField
      name={name}
      label={t('fulfilment.receive.serialNumbers')}
      hint={t('fulfilment.receive.serialNumbersHint')}
      multiline
      autoCapitalize="characters"
      autoCorrect={false}
      validate={validateSerialNumbers}
    />
  );
}

export function ReceiptBatchFields({
  name,
  product,
  isSerialized,
  validateLineQty,
}) {
  const {t} = useTranslation();
  // A scanned label can carry an expiry date that the product does not require.
  const expiresOn = useWatch({name: `${name}.expiresOn`});
  return (
    <>
      <FieldRow>
        <TextField
          name={`${name}.batchNo`}
          label={t('stock.batchNo')}
          isRequired
          maxLength={64}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {!isSerialized && (
          <NumberField
            name={`${name}.qty`}
            label={t('fulfilment.receive.qty')}
            unit={product.unit}
            isRequired
            min={1}
            validate={validateLineQty}
          />
        )}
      </FieldRow>
      <BlockedBatchWarning name={name} product={product} />
      <ExistingBatchHint name={name} product={product} />
      <FieldRow>
        <DateField name={`${name}.producedOn`} label={t('stock.producedOn')} />
        {(product.hasExpiry || Boolean(expiresOn)) && (
          <DateField
            name={`${name}.expiresOn`}
            label={t('stock.expiresOn')}
            isRequired={product.hasExpiry}
          />
        )}
      </FieldRow>
      {isSerialized && (
        <SerialNumbersField
          name={`${name}.serialNumbers`}
          validateLineQty={validateLineQty}
        />
      )}
    </>
  );
}
