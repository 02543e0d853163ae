import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {
  Badge,
  Field,
  ListRow,
  PickerSheet,
  SelectButton,
  useField,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {useBatchDates} from '../stock/useBatchDates';

const UNKNOWN_BATCH = {id: 'unknown', searchKey: ''};

const BatchChoiceRow = observer(({batch, onPress}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {expiryText} = useBatchDates(batch);
  return (
    <ListRow
      title={getBatchLabel(batch)}
      subtitle={expiryText}
      trailing={
        batch.lastShippedAt ? (
          <Badge
            tone="success"
            icon="truck-check-outline"
            label={t('tickets.shippedOn', {
              date: formatShortDate(batch.lastShippedAt),
            })}
          />
        ) : null
      }
      onPress={onPress}
    />
  );
});

/** Offers the batches shipped to the form's customer first. `savedBatch` may be uncached. */
export const TicketBatchField = observer(({savedBatch}) => {
  const {t} = useTranslation();
  const {tickets} = useStores();
  const picker = useDisclosure();
  const {field, errorMessage} = useField({name: 'batchId'});
  const [customerId, productId] = useWatch({name: ['customerId', 'productId']});
  const {data: shippedBatches} = useServerQuery(
    customerId && productId
      ? tickets.getShippedBatchesQuery({customerId, productId})
      : null,
  );
  const choices = tickets.getBatchChoices(productId, shippedBatches?.items);
  const selectedBatch = [...choices, savedBatch].find(
    batch => batch?.id === field.value,
  );
  const isNotShipped =
    shippedBatches && selectedBatch && !selectedBatch.lastShippedAt;

  function renderRow(batch, onPress) {
    return batch === UNKNOWN_BATCH ? (
      <ListRow
        title={t('tickets.unknownBatch')}
        titleColor="secondary"
        trailing={null}
        onPress={onPress}
      />
    ) : (
      <BatchChoiceRow batch={batch} onPress={onPress} />
    );
  }

  return (
    <Field
      ref={field.ref}
      label={t('tickets.batch')}
      hint={isNotShipped && t('tickets.notShippedHint')}
      errorMessage={errorMessage}>
      <SelectButton
        label={t('tickets.batch')}
        valueText={selectedBatch && getBatchLabel(selectedBatch)}
        placeholder={t(
          productId ? 'tickets.unknownBatch' : 'tickets.chooseProductFirst',
        )}
        icon="chevron-right"
        hasError={Boolean(errorMessage)}
        isDisabled={!productId}
        onPress={picker.open}
      />
      <PickerSheet
        {...picker.sheetProps}
        title={t('tickets.batch')}
        records={[...choices, UNKNOWN_BATCH]}
        renderRow={renderRow}
        onSelect={batch =>
          field.onChange(batch === UNKNOWN_BATCH ? null : batch.id)
        }
      />
    </Field>
  );
});
