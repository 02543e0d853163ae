import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useFieldArray, useFormContext, useWatch} from 'react-hook-form';
import {
  AppText,
  Banner,
  Column,
  EmptyCard,
  MoneyField,
  Row,
  RowContainer,
  RowGroup,
  Section,
  SkeletonRows,
} from '../../components';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {allocateAmount, MAX_ALLOCATION_COUNT} from '../../utils/transfers';
import {DueBadge} from './DueBadge';

const AllocationRow = observer(({allocation, index}) => {
  const {t} = useTranslation();
  const {orders} = useStores();
  const order = orders.getById(allocation.orderId);
  return (
    <RowContainer>
      <Column fills gap="sm">
        <MoneyField
          name={`allocations.${index}.amountFen`}
          label={allocation.orderNo}
          placeholder="0.00"
        />
        {order && (
          <Row wraps gap="xs" justify="space-between">
            <AppText variant="caption" color="secondary" isNumeric>
              {t('finance.balanceAmount', {
                amount: formatMoney(order.balanceFen),
              })}
            </AppText>
            <DueBadge order={order} />
          </Row>
        )}
      </Column>
    </RowContainer>
  );
});

/**
 * The form's `allocations` over `owedOrders`, proposed again when the amount or
 * the counterparty changes. A sync leaves them alone, so a retry sends the same body.
 */
export const TransferAllocations = observer(({kind, owedOrders}) => {
  const {t} = useTranslation();
  const {orders} = useStores();
  const form = useFormContext();
  const {fields, replace} = useFieldArray({name: 'allocations'});
  const [counterpartyId, amountFen] = useWatch({
    name: ['counterpartyId', 'amountFen'],
  });

  const proposeAllocations = useLatestCallback(() => {
    replace(allocateAmount(amountFen, owedOrders));
    form.clearErrors('allocations');
  });
  useEffect(() => {
    proposeAllocations();
  }, [counterpartyId, amountFen, orders.hasLoaded, proposeAllocations]);

  if (!counterpartyId) {
    return null;
  }
  if (!orders.hasLoaded) {
    return <SkeletonRows rowCount={2} />;
  }
  if (fields.length === 0) {
    return (
      <EmptyCard
        icon="cash-check"
        tone="success"
        message={t(`finance.transfer.noOrders.${kind}`)}
      />
    );
  }
  return (
    <Section
      title={t('finance.transfer.orders')}
      note={t('finance.transfer.oldestFirst')}>
      <RowGroup>
        {fields.map((field, index) => (
          <AllocationRow key={field.id} allocation={field} index={index} />
        ))}
      </RowGroup>
      {fields.length === MAX_ALLOCATION_COUNT && (
        <Banner
          message={t('finance.transfer.orderLimit', {
            limit: MAX_ALLOCATION_COUNT,
          })}
        />
      )}
    </Section>
  );
});
