import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {AppText, Column, Divider, Row} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, spacing} from '../../theme';
import {formatMoney} from '../../utils/money';
import {formatQty} from '../../utils/numbers';
import {getLineTotalFen} from '../../utils/orders';
import {joinParts} from '../../utils/text';
import {AmountLine} from '../finance/AmountLine';
import {OrderStatusBadge} from './OrderStatusBadge';

const ImageLine = observer(({line, lineNumber}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const product = useStores().products.getById(line.productId);
  const quantity = formatQty(line.qty, product?.unit);
  return (
    <Row align="baseline">
      <AppText
        variant="footnote"
        color="secondary"
        isNumeric
        style={styles.lineNumber}>
        {lineNumber}
      </AppText>
      <Column fills>
        <AppText variant="label">
          {joinParts([
            product?.name ?? t('orders.unknownProduct'),
            product?.spec,
          ])}
        </AppText>
        <Row wraps gap="xxs" justify="space-between">
          <AppText
            variant="caption"
            color="secondary"
            isNumeric>{`${quantity} × ${formatMoney(line.unitPriceFen)}`}</AppText>
          <AppText variant="label" isNumeric>
            {formatMoney(getLineTotalFen(line))}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
});

function Settlement({order}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {creditNoteTotalFen, paidFen, balanceFen, totalFen, dueOn} = order;
  return (
    <>
      {creditNoteTotalFen > 0 && (
        <AmountLine
          label={t('finance.credited')}
          amountFen={-creditNoteTotalFen}
        />
      )}
      {paidFen > 0 && (
        <AmountLine label={t('finance.paid')} amountFen={-paidFen} />
      )}
      {balanceFen !== null && balanceFen !== totalFen && (
        <AmountLine
          label={balanceFen < 0 ? t('finance.refundDue') : t('finance.balance')}
          amountFen={Math.abs(balanceFen)}
        />
      )}
      {balanceFen > 0 && dueOn !== null && (
        <AppText variant="caption" color="secondary" align="right">
          {t('finance.dueOn', {date: formatDate(dueOn)})}
        </AppText>
      )}
    </>
  );
}

/** The order as its counterparty may see it: without notes, stock or list prices. */
export const OrderImageCard = observer(({order, viewRef}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const styles = useStyles();
  const {company, hasPermission} = useStores();
  const contactDetails = joinParts([company.address, company.phone]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.card}>
      <Column gap="xs" style={[styles.block, styles.header]}>
        <AppText variant="label" color="onPrimary">
          {company.name}
        </AppText>
        <AppText variant="title" color="onPrimary">
          {t(`orders.${order.kind}.documentTitle`)}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {joinParts([
            order.orderNo,
            formatDate(order.approvedOn ?? order.createdAt),
          ])}
        </AppText>
      </Column>
      <Column gap="md" style={styles.block}>
        <Column gap="xxs">
          <Row justify="space-between">
            <AppText variant="caption" color="secondary">
              {t(`orders.${order.kind}.counterparty`)}
            </AppText>
            <OrderStatusBadge order={order} />
          </Row>
          <AppText variant="heading">{order.counterparty.name}</AppText>
        </Column>
        <Divider />
        {order.lines.map((line, index) => (
          <ImageLine key={line.id} line={line} lineNumber={index + 1} />
        ))}
        <Divider />
        <Column gap="xs">
          <AmountLine
            isTotal
            label={t('orders.total')}
            amountFen={order.totalFen}
          />
          {order.approvedAt !== null && hasPermission('payments.read') && (
            <Settlement order={order} />
          )}
        </Column>
      </Column>
      <Column style={[styles.block, styles.footer]}>
        <AppText variant="badge" color="secondary" align="center">
          {company.name}
        </AppText>
        {contactDetails ? (
          <AppText variant="footnote" color="secondary" align="center">
            {contactDetails}
          </AppText>
        ) : null}
      </Column>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  card: {backgroundColor: colors.surface},
  block: {padding: spacing.lg},
  header: {paddingVertical: spacing.xl, backgroundColor: colors.primary},
  footer: {backgroundColor: colors.field},
  lineNumber: {minWidth: spacing.lg},
}));
