import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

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

  return (
    <Row gap="xxs">
      <Column fills>
        <RowContainer {...rowProps}>
          <Column fills gap="xs">
            <Row align="flex-start">
              <AppText
                variant="bodyStrong"
                numberOfLines={2}
                style={styles.name}>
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
      </Column>
      {canRecordPayment(order) && (
        <Touchable
          aria-label={t('finance.recordPaymentFor', {orderNo: order.orderNo})}
          onPress={onRecordPayment}
          style={styles.paymentButton}>
          <IconTile icon="cash-plus" size={sizes.touchTarget} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
  paymentButton: {marginLeft: -spacing.xs, marginRight: spacing.md},
});
