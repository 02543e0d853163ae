import {BatchStore} from './BatchStore';
import {CertificateStore} from './CertificateStore';
import {CustomerStore} from './CustomerStore';
import {OrderStore} from './OrderStore';
import {PartnerStore} from './PartnerStore';
import {PaymentStore} from './PaymentStore';
import {ProductStore} from './ProductStore';
import {UserStore} from './UserStore';

export function createAreaStores(workspace) {
  return {
    // First, because every role reads users; see SyncEngine.registerResource.
    users: new UserStore(workspace),
    customers: new CustomerStore(workspace),
    partners: new PartnerStore(workspace),
    products: new ProductStore(workspace),
    certificates: new CertificateStore(workspace),
    orders: new OrderStore(workspace),
    batches: new BatchStore(workspace),
    payments: new PaymentStore(workspace),
  };
}
