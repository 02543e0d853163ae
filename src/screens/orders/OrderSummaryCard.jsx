import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {AppText, Banner, Card, Column, ListRow, Row} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {getDisplayStatus, getNextStep, ORDER_STEPS} from '../../utils/orders';
import {joinParts} from '../../utils/text';
import {SyncBadge} from '../sync/SyncBadge';
import {OrderStatusBadge} from './OrderStatusBadge';
import {OrderSteps} from './OrderSteps';

const COUNTERPARTY_LINKS = {
  sales: {routeName: ROUTES.customerDetail, permission: 'customers.read'},
  purchase: {routeName: ROUTES.partnerDetail, permission: 'partners.read'},
};

function OrderProgress({order}) {
  const {t} = useTranslation();
  const status = getDisplayStatus(order);
  if (order.isOpeningBalance) {
    return (
      <Row>
        <OrderStatusBadge order={order} />
      </Row>
    );
  }
  if (ORDER_STEPS.includes(status)) {
    return <OrderSteps status={status} />;
  }
  return (
    <Banner
      tone={status === 'cancelled' ? 'danger' : 'accent'}
      icon="close-circle-outline"
      title={t(`orders.statuses.${status}`)}
      message={order.terminationReason}
    />
  );
}

/** Says who acts next, to a user who cannot. */
function WaitingNote({order}) {
  const {t} = useTranslation();
  const nextStep = getNextStep(order);
  if (
    !nextStep ||
    nextStep === 'submit' ||
    order.allowedActions.includes(nextStep)
  ) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondary">
      {nextStep === 'approve'
        ? t('orders.detail.awaitingApproval')
        : t(`orders.${order.kind}.awaitingGoods`)}
    </AppText>
  );
}

/** The counterparty, and the order's progress or the reason that it ended. */
export const OrderSummaryCard = observer(({order}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPermission} = useStores();
  const {name, type, region, paymentTermDays} = order.counterparty;
  const {routeName, permission} = COUNTERPARTY_LINKS[order.kind];

  return (
    <Card style={styles.card}>
      <ListRow
        {...COUNTERPARTY_ICONS[type]}
        title={name}
        subtitle={joinParts([
          t(`common.counterpartyTypes.${type}`),
          region,
          paymentTermDays > 0
            ? t('orders.detail.terms', {count: paymentTermDays})
            : t('orders.detail.noTerms'),
        ])}
        style={styles.counterparty}
        onPress={
          hasPermission(permission)
            ? () => navigation.push(routeName, {id: order.counterpartyId})
            : undefined
        }
      />
      <Column gap="md" style={styles.status}>
        <OrderProgress order={order} />
        <WaitingNote order={order} />
        {order.syncStatus && (
          <Row>
            <SyncBadge record={order} />
          </Row>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  counterparty: {paddingTop: spacing.lg},
  status: {padding: spacing.lg, paddingTop: spacing.xxs},
});
