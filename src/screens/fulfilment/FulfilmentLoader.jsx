import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {EmptyState, Screen} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {RecordLoader} from '../common/RecordLoader';

function ActionGuard({order, action, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // An open form stays, with its input, when a sync completes the order.
  const [wasAllowed, setWasAllowed] = useState(false);
  if (!wasAllowed && order.allowedActions.includes(action)) {
    setWasAllowed(true);
  }

  if (wasAllowed) {
    return children;
  }
  return (
    <Screen title={t(`fulfilment.${action}.title`)}>
      <EmptyState
        icon="package-variant-closed"
        tone="neutral"
        title={t(`fulfilment.${action}.unavailable`)}
        message={t('fulfilment.unavailableMessage')}
        action={{
          label: t('fulfilment.openOrder'),
          onPress: () => navigation.popTo(ROUTES.orderDetail, {id: order.id}),
        }}
      />
    </Screen>
  );
}

const ProductsLoader = observer(({order, title, children}) => {
  const {products} = useStores();
  const uncachedLine = order.lines.find(
    line => !products.getById(line.productId),
  );
  return (
    <RecordLoader store={products} id={uncachedLine?.productId} title={title}>
      {() => children}
    </RecordLoader>
  );
});

/** Renders `children(order)` once the order and its products are available and it allows `action`. */
export function FulfilmentLoader({orderId, action, children}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  const title = t(`fulfilment.${action}.title`);
  return (
    <RecordLoader store={orders} id={orderId} title={title}>
      {order => (
        <ActionGuard key={order.id} order={order} action={action}>
          <ProductsLoader order={order} title={title}>
            {children(order)}
          </ProductsLoader>
        </ActionGuard>
      )}
    </RecordLoader>
  );
}
