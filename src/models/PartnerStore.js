import {computed, makeObservable} from 'mobx';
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

/** A partner of kind `both` matches every `kind`; an undefined `kind` matches every partner. */
export function matchesKind(partner, kind) {
  return kind === undefined || partner.kind === kind || partner.kind === 'both';
}

function getDistinctValues(partners, fieldName) {
  const values = new Set(partners.map(partner => partner[fieldName]));
  return [...values].filter(Boolean).sort(new Intl.Collator('zh-CN').compare);
}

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
    makeObservable(this, {categories: computed, regions: computed});
  }

  get categories() {
    return getDistinctValues(this.records, 'category');
  }

  get regions() {
    return getDistinctValues(this.records, 'region');
  }

  /** The active partners that trade the product. */
  getProductSuppliers(productId) {
    return this.activeRecords.filter(partner =>
      partner.productIds.includes(productId),
    );
  }
}
