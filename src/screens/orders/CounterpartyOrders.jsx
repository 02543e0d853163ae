import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {EmptyCard, RowGroup, Section} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {OrderRow} from './OrderRow';

const MAX_ROW_COUNT = 5;

/** A Section, with its own heading, of a customer's or partner's newest orders. */
export const CounterpartyOrders = observer(({counterpartyId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {orders, hasPermission} = useStores();
  const newestOrders = orders
    .getCounterpartyOrders(counterpartyId)
    .slice(0, MAX_ROW_COUNT);

  function openOrderList() {
    const kind = orders.getKindForCounterparty(counterpartyId);
    navigation.navigate(
      ROUTES.home,
      {screen: ROUTES.orderList, params: {kind, counterpartyId}},
      {pop: true},
    );
  }

  if (!hasPermission('orders.read')) {
    return null;
  }
  // "See all" stays without rows: the list also reaches orders outside the cache window.
  return (
    <Section
      title={t('orders.recentOrders')}
      action={{label: t('common.seeAll'), onPress: openOrderList}}>
      {newestOrders.length === 0 && (
        <EmptyCard
          icon="clipboard-text-outline"
          message={t('orders.noRecentOrders')}
        />
      )}
      <RowGroup>
        {newestOrders.map(order => (
          <OrderRow
            key={order.id}
            order={order}
            omitsCounterparty
            onPress={() => navigation.push(ROUTES.orderDetail, {id: order.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
