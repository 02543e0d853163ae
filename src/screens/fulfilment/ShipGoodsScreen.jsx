import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  IconButton,
  Screen,
  ScrollContent,
  showToast,
  SkeletonRows,
  useConfirmDiscard,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {groupBy, sumBy} from '../../utils/collections';
import {getOpenQty} from '../../utils/orderLines';
import {
  applyRefusedBatches,
  buildShipmentValues,
  getLineQty,
  listShipmentEntries,
} from '../../utils/shipments';
import {FulfilmentFormScreen} from './FulfilmentFormScreen';
import {FulfilmentLoader} from './FulfilmentLoader';
import {ShipmentLineCard} from './ShipmentLineCard';
import {useFulfilmentAction} from './useFulfilmentAction';
import {useShipmentProposal} from './useShipmentProposal';

function ShipmentForm({proposal}) {
  const {t} = useTranslation();
  const {fulfilment} = useStores();
  const confirmDiscard = useConfirmDiscard();
  const {order, setOrder, problems, sendLines} = useFulfilmentAction(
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

  async function shipGoods() {
    try {
      await sendLines(entries);
    } catch (error) {
      if (error.details?.batches) {
        setBatches(applyRefusedBatches(batches, error.details.batches));
      }
      throw error;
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
      actions={
        <IconButton
          icon="refresh"
          label={t('fulfilment.ship.refreshProposal')}
          onPress={refreshProposal}
        />
      }
      onSubmit={shipGoods}>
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
    </FulfilmentFormScreen>
  );
}

const ProposalLoader = observer(({orderId}) => {
  const {t} = useTranslation();
  const {proposal, error, retry} = useShipmentProposal(orderId);
  if (proposal) {
    return <ShipmentForm proposal={proposal} />;
  }
  return (
    <Screen title={t('fulfilment.ship.title')}>
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollContent>
    </Screen>
  );
});

export function ShipGoodsScreen({route}) {
  return (
    <FulfilmentLoader orderId={route.params.id} action="ship">
      {order => <ProposalLoader orderId={order.id} />}
    </FulfilmentLoader>
  );
}
