import {observer} from 'mobx-react-lite';
import {Card, QueryContent} from '../../components';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {CreditPosition} from './CreditPosition';

export const OrderCredit = observer(({order}) => {
  const {orders} = useStores();
  const result = useServerQuery(orders.getCreditQuery(order.id));
  return (
    <QueryContent result={result} skeletonRowCount={2}>
      {credit => (
        <Card>
          <CreditPosition kind={order.kind} credit={credit} />
        </Card>
      )}
    </QueryContent>
  );
});
