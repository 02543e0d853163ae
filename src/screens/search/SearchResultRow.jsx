import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routeNames';
import {CustomerRow} from '../customers/CustomerRow';
import {OrderRow} from '../orders/OrderRow';
import {PartnerRow} from '../partners/PartnerRow';
import {ProductRow} from '../products/ProductRow';
import {BatchResultRow} from './BatchResultRow';

export function SearchResultRow({kind, record}) {
  const navigation = useNavigation();
  const {id} = record;
  const createLink = routeName => () => navigation.navigate(routeName, {id});

  switch (kind) {
    case 'customers':
      return (
        <CustomerRow
          customer={record}
          onPress={createLink(ROUTES.customerDetail)}
        />
      );
    case 'products':
      return (
        <ProductRow
          product={record}
          onPress={createLink(ROUTES.productDetail)}
        />
      );
    case 'partners':
      return (
        <PartnerRow
          partner={record}
          onPress={createLink(ROUTES.partnerDetail)}
        />
      );
    case 'orders':
      return (
        <OrderRow order={record} onPress={createLink(ROUTES.orderDetail)} />
      );
    default:
      return (
        <BatchResultRow
          batch={record}
          onPress={createLink(ROUTES.batchDetail)}
        />
      );
  }
}
