import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Column,
  IconTile,
  Row,
  RowContainer,
  Touchable,
} from '../../components';
import {sizes, spacing} from '../../theme';
import {canRecordPayment} from '../../utils/balances';
import {formatMoney} from '../../utils/money';
import {DueBadge} from './DueBadge';

export function BalanceRow({order, amountFen, onRecordPayment, ...rowProps}) {
  const {t} = useTranslation();
  const hasButton = canRecordPayment(order);

  return (
    <View style={styles.container}>
      <RowContainer style={hasButton && styles.rowWithButton} {...rowProps}>
        <Column fills gap="xs">
          <Row align="flex-start">
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {order.counterparty.name}
            </AppText>
            <AppText variant="bodyStrong" isNumeric>
              {formatMoney(amountFen)}
            </AppText>
          </Row>
          <Row wraps gap="xs" justify="space-between">
            <AppText variant="caption" color="secondary">
              {order.orderNo}
            </AppText>
            <DueBadge order={order} />
          </Row>
        </Column>
      </RowContainer>
      {hasButton && (
        <Touchable
          aria-label={t('finance.recordPaymentFor', {orderNo: order.orderNo})}
          onPress={onRecordPayment}
          style={styles.button}>
          <IconTile
            icon={order.kind === 'sales' ? 'cash-plus' : 'cash-minus'}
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
  name: {flex: 1},
  button: {position: 'absolute', right: spacing.md},
});
