import {createPaymentsApi} from '../services/api/paymentsApi';
import {RecordStore} from './RecordStore';

export class PaymentStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'payments',
      api: createPaymentsApi(workspace.client),
      readPermission: 'payments.read',
      hasCacheWindow: true,
    });
  }
}
