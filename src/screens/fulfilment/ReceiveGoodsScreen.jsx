import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {getOpenQty} from '../../utils/orderLines';
import {
  buildReceiptBatch,
  getReceiptQty,
  getRefusedQty,
  listReceiptEntries,
  listRefusals,
  mapReceiptFields,
} from '../../utils/receipts';
import {
  buildTransportRequest,
  buildTransportValues,
  hasTemperatures,
} from '../../utils/transport';
import {FulfilmentFormScreen} from './FulfilmentFormScreen';
import {FulfilmentLoader} from './FulfilmentLoader';
import {ReceiptLineCard} from './ReceiptLineCard';
import {ReceiptScanButton} from './ReceiptScanButton';
import {TransportCard} from './TransportCard';
import {useFulfilmentAction} from './useFulfilmentAction';

function buildDefaultValues(order, products, today) {
  const openLines = order.lines.filter(line => getOpenQty(line) > 0);
  return {
    lines: openLines.map(line => ({
      orderLineId: line.id,
      isSkipped: false,
      batches: [
        buildReceiptBatch(products.getById(line.productId), getOpenQty(line)),
      ],
      refusals: [],
    })),
    transport: buildTransportValues(today),
  };
}

function summarizeLines(lines) {
  return {
    qty: getReceiptQty(lines),
    refusedQty: getRefusedQty(lines),
    deliveredLines: lines
      .filter(line => !line.isSkipped)
      .map(({orderLineId, batches}) => ({
        orderLineId,
        isAccepted: batches.length > 0,
      })),
  };
}

const ReceiptForm = observer(({initialOrder, onEdit}) => {
  const {t} = useTranslation();
  const {products, today} = useStores();
  const {order, problems, sendAction} = useFulfilmentAction(
    initialOrder,
    'receive',
  );
  const form = useForm({
    defaultValues: buildDefaultValues(order, products, today),
  });
  const {qty, refusedQty, deliveredLines} = useWatch({
    control: form.control,
    name: 'lines',
    compute: summarizeLines,
  });
  const orderLineById = new Map(order.lines.map(line => [line.id, line]));
  const getProduct = line =>
    products.getById(orderLineById.get(line.orderLineId).productId);
  const coldChainLines = deliveredLines.filter(
    line => getProduct(line).isColdChain,
  );
  const hasColdChain = coldChainLines.length > 0;

  const {isDirty} = form.formState;
  useEffect(() => {
    if (isDirty) {
      onEdit();
    }
  }, [isDirty, onEdit]);

  async function receiveGoods({lines, transport}) {
    const entries = listReceiptEntries(lines);
    try {
      await sendAction({
        lines: entries.map(entry => entry.requestLine),
        refusals: listRefusals(lines),
        transport:
          hasColdChain && hasTemperatures(transport)
            ? buildTransportRequest(transport)
            : undefined,
      });
    } catch (error) {
      if (error.details?.fields) {
        error.details.fields = mapReceiptFields(error.details.fields, entries);
      }
      throw error;
    }
  }

  return (
    <FulfilmentFormScreen
      form={form}
      action="receive"
      order={order}
      problems={problems}
      qty={qty}
      refusedQty={refusedQty}
      note={t(
        qty === 0 && refusedQty > 0
          ? 'fulfilment.refusal.note'
          : 'fulfilment.receive.note',
      )}
      actions={<ReceiptScanButton order={order} />}
      onSubmit={receiveGoods}>
      {form.getValues('lines').map(({orderLineId}, index) => (
        <ReceiptLineCard
          key={orderLineId}
          name={`lines.${index}`}
          orderLine={orderLineById.get(orderLineId)}
          canSkip={order.lines.length > 1}
        />
      ))}
      {hasColdChain && (
        <TransportCard
          products={coldChainLines.map(getProduct)}
          hasAcceptedGoods={coldChainLines.some(line => line.isAccepted)}
        />
      )}
    </FulfilmentFormScreen>
  );
});

/** Restarts the form for each synced version of `order`, until the user edits it. */
function CurrentReceiptForm({order}) {
  const [editedVersion, setEditedVersion] = useState(null);
  const version = editedVersion ?? order.version;
  return (
    <ReceiptForm
      key={version}
      initialOrder={order}
      onEdit={() => setEditedVersion(version)}
    />
  );
}

export function ReceiveGoodsScreen({route}) {
  return (
    <FulfilmentLoader orderId={route.params.id} action="receive">
      {order => <CurrentReceiptForm order={order} />}
    </FulfilmentLoader>
  );
}
