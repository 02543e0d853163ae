import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {IconButton, showToast, useConfirmDiscard} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {groupBy, sumBy} from '../../utils/collections';
import {getOpenQty} from '../../utils/orderLines';
import {
  applyRefusedBatches,
  buildShipmentValues,
  getLineQty,
  listShipmentEntries,
} from '../../utils/shipments';
import {DeliveryCard} from './DeliveryCard';
import {FulfilmentFormScreen} from './FulfilmentFormScreen';
import {FulfilmentLoader} from './FulfilmentLoader';
import {ShipmentLineCard} from './ShipmentLineCard';
import {ShipmentScanButton} from './ShipmentScanButton';
import {SnapshotLoader} from './SnapshotLoader';
import {useFulfilmentAction} from './useFulfilmentAction';

function ShipmentForm({proposal}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fulfilment} = useStores();
  const confirmDiscard = useConfirmDiscard();
  const {order, setOrder, problems, sendAction} = useFulfilmentAction(
    proposal.order,
    'ship',
  );
  const [batches, setBatches] = useState(proposal.batches);
  const form = useForm({defaultValues: buildShipmentValues(proposal)});
  const {isDirty} = form.formState;
  const lines = useWatch({control: form.control, name: 'lines'});
  const entries = listShipmentEntries(lines);
  const batchesByProductId = useMemo(
    () => groupBy(batches, batch => batch.productId),
    [batches],
  );

  async function shipGoods({delivery}) {
    try {
      await sendAction({lines: entries, delivery});
    } catch (error) {
      if (error.details?.batches) {
        setBatches(applyRefusedBatches(batches, error.details.batches));
      }
      throw error;
    }
  }

  async function openDeliveryNote() {
    const shipment = await fulfilment.findLatestShipment(order.id);
    if (shipment) {
      navigation.replace(ROUTES.stockDocument, {id: shipment.id});
    } else {
      navigation.goBack();
    }
  }

  async function refreshProposal() {
    if (isDirty && !(await confirmDiscard())) {
      return;
    }
    const newProposal = await fulfilment.fetchShipmentProposal(order.id);
    setOrder(newProposal.order);
    setBatches(newProposal.batches);
    form.reset(buildShipmentValues(newProposal));
    showToast(t('fulfilment.ship.proposalRefreshed'));
  }

  return (
    <FulfilmentFormScreen
      form={form}
      action="ship"
      order={order}
      problems={problems}
      qty={sumBy(entries, entry => entry.qty)}
      note={t('fulfilment.ship.note')}
      actions={
        <>
          <IconButton
            icon="refresh"
            label={t('fulfilment.ship.refreshProposal')}
            onPress={refreshProposal}
          />
          <ShipmentScanButton order={order} batches={batches} />
        </>
      }
      onSubmit={shipGoods}
      onSaved={openDeliveryNote}>
      {order.lines
        .filter(line => getOpenQty(line) > 0 || getLineQty(lines[line.id]) > 0)
        .map(line => (
          <ShipmentLineCard
            key={line.id}
            orderLine={line}
            batches={batchesByProductId.get(line.productId) ?? []}
            lines={lines}
          />
        ))}
      <DeliveryCard />
    </FulfilmentFormScreen>
  );
}

export function ShipGoodsScreen({route}) {
  const {t} = useTranslation();
  const {fulfilment} = useStores();
  return (
    <FulfilmentLoader orderId={route.params.id} action="ship">
      {order => (
        <SnapshotLoader
          title={t('fulfilment.ship.title')}
          fetchData={() => fulfilment.fetchShipmentProposal(order.id)}>
          {proposal => <ShipmentForm proposal={proposal} />}
        </SnapshotLoader>
      )}
    </FulfilmentLoader>
  );
}
