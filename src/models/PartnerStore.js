import {createPartnersApi} from '../services/api/partnersApi';
import {MasterRecordStore} from './MasterRecordStore';

export const EMPTY_PARTNER = {
  name: '',
  kind: 'supplier',
  category: '',
  region: '',
  address: '',
  contactName: '',
  phone: '',
  socialCreditCode: '',
  paymentTermDays: 30,
  productIds: [],
};

export class PartnerStore extends MasterRecordStore {
  constructor(workspace) {
    super(
      workspace,
      {
        name: 'partners',
        api: createPartnersApi(workspace.client),
        readPermission: 'partners.read',
      },
      {...EMPTY_PARTNER, balanceFen: null},
    );
  }
}
