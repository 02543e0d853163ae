import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Column,
  IconTile,
  Row,
  RowContainer,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {OrderStatusBadge} from '../orders/OrderStatusBadge';
import {SyncBadge} from '../sync/SyncBadge';
import {formatPosition} from '../touchpoints/touchpointFormValues';
import {TOUCHPOINT_ICONS} from '../touchpoints/touchpointIcons';

function EntryRow({icon, tone, title, time, text, onPress, children}) {
  return (
    <RowContainer style={styles.row} onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <Column fills gap="xs">
        <Row wraps gap="xs" align="baseline">
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {time}
          </AppText>
        </Row>
        {text ? <AppText>{text}</AppText> : null}
        {children && (
          <Row wraps gap="xs">
            {children}
          </Row>
        )}
      </Column>
    </RowContainer>
  );
}

const TouchpointRow = observer(({record: touchpoint}) => {
  const {t} = useTranslation();
  const {formatDateTime, formatShortDate} = useFormat();
  const navigation = useNavigation();
  const {users, user} = useStores();
  const {id, type, userId, at, notes, lat, nextFollowUp} = touchpoint;
  return (
    <EntryRow
      {...TOUCHPOINT_ICONS[type]}
      title={joinParts([
        t(`touchpoints.types.${type}`),
        userId !== user.id && users.getDisplayName(userId),
      ])}
      time={formatDateTime(at)}
      text={notes}
      onPress={() => navigation.push(ROUTES.touchpointForm, {id})}>
      {lat !== null && (
        <Badge icon="crosshairs-gps" label={formatPosition(touchpoint)} />
      )}
      {nextFollowUp !== null && (
        <Badge
          tone="info"
          icon="calendar-clock"
          label={t('touchpoints.followUpOn', {
            date: formatShortDate(nextFollowUp),
          })}
        />
      )}
      <SyncBadge record={touchpoint} />
    </EntryRow>
  );
});

function OrderEntryRow({record: order, at}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const navigation = useNavigation();
  return (
    <EntryRow
      icon="clipboard-text-outline"
      tone="info"
      title={order.orderNo ?? t('orders.unnumbered')}
      time={formatShortDate(at)}
      text={joinParts([
        order.isOpeningBalance
          ? t('customers.timeline.openingBalance')
          : t('customers.timeline.lineCount', {count: order.lines.length}),
        formatMoney(order.totalFen),
      ])}
      onPress={() => navigation.push(ROUTES.orderDetail, {id: order.id})}>
      <OrderStatusBadge order={order} />
    </EntryRow>
  );
}

const PaymentRow = observer(({record: payment}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const navigation = useNavigation();
  const {orders} = useStores();
  return (
    <EntryRow
      icon={payment.amountFen > 0 ? 'cash-plus' : 'cash-minus'}
      tone={payment.kind === 'payment' ? 'success' : 'warning'}
      title={t(`customers.timeline.paymentKinds.${payment.kind}`)}
      time={formatShortDate(payment.paidOn)}
      text={joinParts([
        formatMoney(payment.amountFen),
        orders.getById(payment.orderId)?.orderNo,
      ])}
      onPress={() => navigation.push(ROUTES.orderDetail, {id: payment.orderId})}
    />
  );
});

const OwnerChangeRow = observer(({record: change, at}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {users} = useStores();
  const getOwnerName = ownerId =>
    users.getDisplayName(ownerId) || t('customers.unassigned');
  return (
    <EntryRow
      icon="account-switch-outline"
      tone="neutral"
      title={t('customers.timeline.ownerChanged')}
      time={formatShortDate(at)}
      text={t('customers.timeline.owners', {
        from: getOwnerName(change.fromOwnerId),
        to: getOwnerName(change.toOwnerId),
      })}
    />
  );
});

function CreationRow({at}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  return (
    <EntryRow
      icon="account-plus-outline"
      tone="neutral"
      title={t('customers.timeline.created')}
      time={formatShortDate(at)}
    />
  );
}

export const TIMELINE_ROW_BY_KIND = {
  touchpoint: TouchpointRow,
  order: OrderEntryRow,
  payment: PaymentRow,
  ownerChange: OwnerChangeRow,
  creation: CreationRow,
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  title: {flexGrow: 1, flexShrink: 1},
});
