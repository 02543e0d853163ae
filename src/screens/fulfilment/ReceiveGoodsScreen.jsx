import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useStores} from '../../hooks/useStores';
import {getOpenQty} from '../../utils/orderLines';
import {
  buildReceiptBatch,
  getReceiptQty,
  listReceiptEntries,
  mapReceiptFields,
} from '../../utils/receipts';
import {FulfilmentFormScreen} from './FulfilmentFormScreen';
import {FulfilmentLoader} from './FulfilmentLoader';
import {ReceiptLineCard} from './ReceiptLineCard';
import {useFulfilmentAction} from './useFulfilmentAction';

function buildDefaultValues(order, products) {
  const openLines = order.lines.filter(line => getOpenQty(line) > 0);
  return {
    lines: openLines.map(line => ({
      orderLineId: line.id,
      isSkipped: false,
      batches: [
        buildReceiptBatch(products.getById(line.productId), getOpenQty(line)),
      ],
    })),
  };
}

const ReceiptForm = observer(({initialOrder, onEdit}) => {
  const {products} = useStores();
  const {order, problems, sendLines} = useFulfilmentAction(
    initialOrder,
    'receive',
  );
  const form = useForm({defaultValues: buildDefaultValues(order, products)});
  const qty = useWatch({
    control: form.control,
    name: 'lines',
    compute: getReceiptQty,
  });

  const {isDirty} = form.formState;
  useEffect(() => {
    if (isDirty) {
      onEdit();
    }
  }, [isDirty, onEdit]);

  async function receiveGoods({lines}) {
    const entries = listReceiptEntries(lines);
    try {
      await sendLines(entries.map(entry => entry.requestLine));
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
      onSubmit={receiveGoods}>
      {form.getValues('lines').map(({orderLineId}, index) => (
        <ReceiptLineCard
          key={orderLineId}
          name={`lines.${index}`}
          orderLine={order.lines.find(line => line.id === orderLineId)}
          canSkip={order.lines.length > 1}
        />
      ))}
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
