import {useForm, useWatch} from 'react-hook-form';
import {Banner, Card, ChipField, TextField} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {groupBy, sumBy} from '../../utils/collections';
import {formatMoney} from '../../utils/money';
import {
  buildReturnValues,
  getCreditFen,
  QUALITY_STATUSES,
} from '../../utils/returns';
import {listShipmentEntries} from '../../utils/shipments';
import {buildOptions} from '../common/buildOptions';
import {FulfilmentFormScreen} from './FulfilmentFormScreen';
import {FulfilmentLoader} from './FulfilmentLoader';
import {ReturnLineCard} from './ReturnLineCard';
import {ReturnScanButton} from './ReturnScanButton';
import {SnapshotLoader} from './SnapshotLoader';
import {useFulfilmentAction} from './useFulfilmentAction';

const RETURN_KIND_BY_ORDER_KIND = {
  sales: 'customerReturn',
  purchase: 'supplierReturn',
};

function ReturnForm({action, initialOrder, items}) {
  const {t} = useTranslation();
  const {order, sendAction} = useFulfilmentAction(initialOrder, action);
  const form = useForm({defaultValues: buildReturnValues(order)});
  const lines = useWatch({control: form.control, name: 'lines'});
  const entries = listShipmentEntries(lines);
  const itemsByLineId = groupBy(items, item => item.orderLineId);
  const isReturn = action === 'return';
  const kind = isReturn ? RETURN_KIND_BY_ORDER_KIND[order.kind] : action;

  function sendReturn({reason, qualityStatus}) {
    return sendAction({
      lines: entries,
      reason,
      ...(isReturn && {qualityStatus}),
    });
  }

  return (
    <FulfilmentFormScreen
      form={form}
      action={action}
      order={order}
      qty={sumBy(entries, entry => entry.qty)}
      note={
        entries.length > 0 &&
        t(`fulfilment.creditNote.${order.kind}`, {
          amount: formatMoney(getCreditFen(order, lines)),
        })
      }
      actions={isReturn && <ReturnScanButton order={order} items={items} />}
      onSubmit={sendReturn}>
      <Banner message={t(`fulfilment.${kind}.explanation`)} />
      {order.lines
        .filter(line => itemsByLineId.has(line.id))
        .map(line => (
          <ReturnLineCard
            key={line.id}
            kind={kind}
            orderLine={line}
            items={itemsByLineId.get(line.id)}
          />
        ))}
      <Card gap="lg">
        <TextField
          name="reason"
          label={t('common.reason')}
          isRequired
          multiline
          maxLength={500}
        />
        {isReturn && (
          <ChipField
            name="qualityStatus"
            label={t('fulfilment.qualityStatus')}
            options={buildOptions(
              t,
              'fulfilment.qualityStatuses',
              QUALITY_STATUSES,
            )}
          />
        )}
      </Card>
    </FulfilmentFormScreen>
  );
}

function ReturnLoader({orderId, action}) {
  const {t} = useTranslation();
  const {fulfilment} = useStores();
  return (
    <FulfilmentLoader orderId={orderId} action={action}>
      {() => (
        <SnapshotLoader
          title={t(`fulfilment.${action}.title`)}
          fetchData={() => fulfilment.fetchReturnableBatches(orderId)}>
          {({order, items}) => (
            <ReturnForm action={action} initialOrder={order} items={items} />
          )}
        </SnapshotLoader>
      )}
    </FulfilmentLoader>
  );
}

export function ReturnGoodsScreen({route}) {
  return <ReturnLoader orderId={route.params.id} action="return" />;
}

export function CorrectReceiptScreen({route}) {
  return <ReturnLoader orderId={route.params.id} action="correct" />;
}
