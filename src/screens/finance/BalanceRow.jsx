import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Column,
  IconTile,
  Row,
  RowContainer,
  Touchable,
} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {sizes, spacing} from '../../theme';
import {getSettlementAction} from '../../utils/balances';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {DueBadge} from './DueBadge';

const PAYMENT_ICON_BY_KIND = {sales: 'cash-plus', purchase: 'cash-minus'};

function BalanceRowContent({title, subtitle, amountFen, order}) {
  return (
    <Column fills gap="xs">
      <Row align="flex-start">
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="bodyStrong" isNumeric>
          {formatMoney(amountFen)}
        </AppText>
      </Row>
      <Row wraps gap="xs" justify="space-between">
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
        <DueBadge order={order} />
      </Row>
    </Column>
  );
}

/** `balance` is an element of `groupByCounterparty`. Its badge is that of the order due first. */
export function CounterpartyBalanceRow({balance, ...rowProps}) {
  const {t} = useTranslation();
  return (
    <RowContainer {...rowProps}>
      <BalanceRowContent
        title={balance.name}
        subtitle={t('finance.orderCount', {count: balance.orders.length})}
        amountFen={balance.amountFen}
        order={balance.orders[0]}
      />
    </RowContainer>
  );
}

/** A row that `omitsCounterparty` has the order's number as its title. */
export function BalanceRow({
  order,
  amountFen,
  omitsCounterparty,
  onSettle,
  ...rowProps
}) {
  const {t} = useTranslation();
  const action = getSettlementAction(order);
  const {orderNo, invoiceNo} = order;

  return (
    <View style={styles.container}>
      <RowContainer style={action && styles.rowWithButton} {...rowProps}>
        <BalanceRowContent
          title={omitsCounterparty ? orderNo : order.counterparty.name}
          subtitle={joinParts([
            omitsCounterparty
              ? t('finance.ofTotal', {total: formatMoney(order.totalFen)})
              : orderNo,
            order.isOpeningBalance && t('orders.detail.openingBalance'),
            invoiceNo && t('finance.invoice', {invoiceNo}),
          ])}
          amountFen={amountFen}
          order={order}
        />
      </RowContainer>
      {action && (
        <Touchable
          aria-label={t(`finance.settleOrder.${action}`, {orderNo})}
          onPress={() => onSettle(order)}
          style={styles.button}>
          <IconTile
            icon={
              action === 'refund'
                ? 'cash-refund'
                : PAYMENT_ICON_BY_KIND[order.kind]
            }
            size={sizes.touchTarget}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center'},
  rowWithButton: {paddingRight: sizes.touchTarget + 2 * spacing.md},
  title: {flex: 1},
  button: {position: 'absolute', right: spacing.md},
});
