import {makeObservable} from 'mobx';
import {createProductsApi} from '../services/api/productsApi';
import {sortBy, sumBy} from '../utils/collections';
import {isExpired} from '../utils/dates';
import {MasterRecordStore} from './MasterRecordStore';
import {retainedComputed} from './retainedComputed';

export const EMPTY_PRODUCT = {
  sku: '',
  name: '',
  spec: '',
  unit: '',
  manufacturer: '',
  registrant: '',
  specialty: '',
  deviceClass: null,
  catalogCode: '',
  certificateId: null,
  udiDi: '',
  priceFen: 0,
  minStock: 0,
  storageConditions: '',
  isColdChain: false,
  isSerialized: false,
  hasExpiry: true,
  imageKeys: [],
};

export class ProductStore extends MasterRecordStore {
  constructor(workspace) {
    super(
      workspace,
      {
        name: 'products',
        api: createProductsApi(workspace.client),
        readPermission: 'products.read',
      },
      {
        ...EMPTY_PRODUCT,
        qtyOnHand: 0,
        claimedQty: 0,
        saleableByExpiry: [],
      },
    );
    makeObservable(this, {
      lowStockRecords: retainedComputed,
      specialties: retainedComputed,
    });
  }

  get lowStockRecords() {
    return this.activeRecords.filter(product => this.isLowStock(product));
  }

  /** The distinct specialties of the company's products. */
  get specialties() {
    const specialties = this.records.map(product => product.specialty);
    return [...new Set(specialties)].filter(Boolean);
  }

  /** The cached products among `ids`, in alphabetical order. */
  getByIds(ids) {
    const products = ids.map(id => this.getById(id)).filter(Boolean);
    return sortBy(products, product => product.searchKey);
  }

  async classifyName(name) {
    this.sync.assertOnline();
    return this.api.classifyName(name);
  }

  getSaleableQty(product) {
    const {today} = this.workspace;
    return sumBy(product.saleableByExpiry, ({expiresOn, qty}) =>
      isExpired(expiresOn, today) ? 0 : qty,
    );
  }

  isLowStock(product) {
    const {archivedAt, qtyOnHand, minStock} = product;
    return !archivedAt && qtyOnHand !== null && qtyOnHand < minStock;
  }
}
