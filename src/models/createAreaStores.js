import {AuditStore} from './AuditStore';
import {BatchStore} from './BatchStore';
import {CertificateStore} from './CertificateStore';
import {ContactStore} from './ContactStore';
import {CustomerStore} from './CustomerStore';
import {DashboardStore} from './DashboardStore';
import {FinanceStore} from './FinanceStore';
import {FulfilmentStore} from './FulfilmentStore';
import {ListPreviewStore} from './ListPreviewStore';
import {MediaStore} from './MediaStore';
import {OpportunityStore} from './OpportunityStore';
import {OrderStore} from './OrderStore';
import {PartnerStore} from './PartnerStore';
import {PaymentStore} from './PaymentStore';
import {ProductStore} from './ProductStore';
import {ReportStore} from './ReportStore';
import {StockCountStore} from './StockCountStore';
import {StockStore} from './StockStore';
import {TeamStore} from './TeamStore';
import {TicketStore} from './TicketStore';
import {TouchpointStore} from './TouchpointStore';
import {UserStore} from './UserStore';

export function createAreaStores(workspace) {
  return {
    // First, because every role reads users; see SyncEngine.registerResource.
    users: new UserStore(workspace),
    customers: new CustomerStore(workspace),
    contacts: new ContactStore(workspace),
    touchpoints: new TouchpointStore(workspace),
    opportunities: new OpportunityStore(workspace),
    partners: new PartnerStore(workspace),
    products: new ProductStore(workspace),
    certificates: new CertificateStore(workspace),
    media: new MediaStore(workspace),
    orders: new OrderStore(workspace),
    batches: new BatchStore(workspace),
    stock: new StockStore(workspace),
    counts: new StockCountStore(workspace),
    fulfilment: new FulfilmentStore(workspace),
    payments: new PaymentStore(workspace),
    finance: new FinanceStore(workspace),
    tickets: new TicketStore(workspace),
    team: new TeamStore(workspace),
    audit: new AuditStore(workspace),
    dashboard: new DashboardStore(workspace),
    reports: new ReportStore(workspace),
    listPreviews: new ListPreviewStore(workspace),
  };
}
