import {memo} from 'react';
import {AppText, Column, ListRow} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {OrderStatusBadge} from './OrderStatusBadge';

/** A row that `omitsCounterparty` has the order's number as its title. */
export const OrderRow = memo(({order, omitsCounterparty, ...rowProps}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const orderNo = order.orderNo ?? t('orders.unnumbered');
  const date = formatShortDate(order.createdAt);
  return (
    <ListRow
      title={omitsCounterparty ? orderNo : order.counterparty.name}
      subtitle={omitsCounterparty ? date : joinParts([orderNo, date])}
      trailing={
        <Column gap="xs" align="flex-end">
          <AppText variant="bodyStrong" isNumeric>
            {formatMoney(order.totalFen)}
          </AppText>
          <OrderStatusBadge order={order} />
        </Column>
      }
      {...rowProps}
    />
  );
});
