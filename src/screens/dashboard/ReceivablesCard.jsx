import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {ROUTES} from '../../navigation/routeNames';
import {BalanceSummary} from '../finance/BalanceSummary';

/** The ageing of receivables for a finance user. Renders nothing for another role. */
export const ReceivablesCard = observer(() => {
  const navigation = useNavigation();
  const {user, finance, orders} = useStores();
  return (
    user.role === 'finance' &&
    orders.hasLoaded && (
      <BalanceSummary
        kind="sales"
        view="owed"
        orders={finance.getUnsettledOrders('sales')}
        onSelectView={view =>
          navigation.navigate(ROUTES.finance, {kind: 'sales', view})
        }
      />
    )
  );
});
