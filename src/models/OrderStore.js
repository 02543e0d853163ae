import {createOrdersApi} from '../services/api/ordersApi';
import {RecordStore} from './RecordStore';

// An order with 200 lines takes about 50 KB, and a stored value at most 2 MB.
const ORDERS_PER_CHUNK = 30;

export class OrderStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'orders',
      api: createOrdersApi(workspace.client),
      readPermission: 'orders.read',
      hasCacheWindow: true,
      chunkSize: ORDERS_PER_CHUNK,
    });
  }
}
