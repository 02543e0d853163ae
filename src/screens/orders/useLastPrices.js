import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {indexLastPrices} from '../../utils/orders';

/** A Map from product id to the last price agreed with the counterparty. It also works offline. */
export function useLastPrices(counterpartyId) {
  const {orders} = useStores();
  const {data} = useServerQuery(
    counterpartyId ? orders.getLastPricesQuery(counterpartyId) : null,
  );
  return indexLastPrices(
    data?.items ?? [],
    orders.getCounterpartyOrders(counterpartyId),
  );
}
