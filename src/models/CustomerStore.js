import {createCustomersApi} from '../services/api/customersApi';
import {MasterRecordStore} from './MasterRecordStore';

export const EMPTY_CUSTOMER = {
  name: '',
  type: 'hospital',
  stage: 'prospect',
  region: '',
  address: '',
  phone: '',
  socialCreditCode: '',
  paymentTermDays: 30,
  creditLimitFen: null,
};

export class CustomerStore extends MasterRecordStore {
  constructor(workspace) {
    super(
      workspace,
      {
        name: 'customers',
        api: createCustomersApi(workspace.client),
        readPermission: 'customers.read',
      },
      {
        ...EMPTY_CUSTOMER,
        ownerId: workspace.user.id,
        balanceFen: 0,
        lastOrderAt: null,
      },
    );
  }
}
