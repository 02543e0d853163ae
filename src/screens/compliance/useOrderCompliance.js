import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';

/** `{checks}` for the order's next step. Reads nothing for a null or unsent `order`. */
export function useOrderCompliance(order) {
  const {certificates} = useStores();
  return useServerQuery(
    order && !order.syncStatus
      ? {
          key: `orders/${order.id}/compliance`,
          fetch: () => certificates.api.getOrderCompliance(order.id),
        }
      : null,
  );
}
