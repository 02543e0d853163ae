import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Button, RowGroup, Section} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {OrderRow} from '../orders/OrderRow';
import {getOrderParams} from './useOrderOffer';

export const LinkedOrders = observer(({opportunity}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {orders} = useStores();
  const linkedOrders = orders
    .getCounterpartyOrders(opportunity.customerId)
    .filter(order => order.opportunityId === opportunity.id);
  return (
    <Section title={t('common.tabs.orders')}>
      <RowGroup>
        {linkedOrders.map(order => (
          <OrderRow
            key={order.id}
            order={order}
            omitsCounterparty
            onPress={() => navigation.push(ROUTES.orderDetail, {id: order.id})}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="file-document-plus-outline"
        label={t('opportunities.won.createOrder')}
        onPress={() =>
          navigation.push(ROUTES.orderEditor, getOrderParams(opportunity))
        }
      />
    </Section>
  );
});
