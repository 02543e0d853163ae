import {makeObservable} from 'mobx';
import {createCertificatesApi} from '../services/api/certificatesApi';
import {getExpirySortKey, summarizeCertificates} from '../utils/certificates';
import {groupBy, memoizeByObject, sortBy} from '../utils/collections';
import {normalizeSearchText} from '../utils/search';
import {RecordStore} from './RecordStore';
import {retainedComputed} from './retainedComputed';

const addOwnerToSearchKey = memoizeByObject((certificate, owner) => {
  const ownerKey = owner?.searchKey ?? normalizeSearchText(owner?.name ?? '');
  return {...certificate, searchKey: `${certificate.searchKey} ${ownerKey}`};
});

export class CertificateStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'certificates',
      api: createCertificatesApi(workspace.client),
      readPermission: 'certificates.read',
    });
    makeObservable(this, {
      recordsByOwnerId: retainedComputed,
      recordsByChainId: retainedComputed,
      productsByChainId: retainedComputed,
      recordsByExpiry: retainedComputed,
      verifiedRenewalsByChainId: retainedComputed,
      searchableRecords: retainedComputed,
      recordsWithoutHistory: retainedComputed,
      registrations: retainedComputed,
    });
  }

  // Reads the cache and the queue, because getById depends on the result.
  getChainPosition(id, previousCertificateId) {
    if (!previousCertificateId) {
      return {chainId: id, renewalIndex: 0};
    }
    const queuedWrite = this.sync.queue.writes.find(
      write => write.recordId === previousCertificateId,
    );
    const previous =
      this.cache.recordById.get(previousCertificateId) ??
      this.getChainPosition(
        previousCertificateId,
        queuedWrite?.fields.previousCertificateId,
      );
    return {chainId: previous.chainId, renewalIndex: previous.renewalIndex + 1};
  }

  completeUnsentRecord(record) {
    const isVerified = this.workspace.hasPermission('certificates.verify');
    return {
      issuer: '',
      validFrom: null,
      coveredClasses: [],
      scopeCodes: [],
      imageKeys: [],
      previousCertificateId: null,
      verifiedBy: isVerified ? this.workspace.user.id : null,
      verifiedAt: isVerified ? record.createdAt : null,
      archivedAt: null,
      isCurrent: true,
      ...this.getChainPosition(record.id, record.previousCertificateId),
      ...record,
      searchKey: normalizeSearchText(record.number),
    };
  }

  get recordsByOwnerId() {
    return groupBy(this.records, certificate => certificate.ownerId);
  }

  get recordsByChainId() {
    return groupBy(this.records, certificate => certificate.chainId);
  }

  get productsByChainId() {
    return groupBy(
      this.workspace.products.activeRecords,
      product => this.getById(product.certificateId)?.chainId,
    );
  }

  get recordsByExpiry() {
    return sortBy(this.records, getExpirySortKey);
  }

  get verifiedRenewalsByChainId() {
    return groupBy(
      this.records.filter(
        ({renewalIndex, verifiedAt, archivedAt}) =>
          renewalIndex > 0 && verifiedAt && !archivedAt,
      ),
      certificate => certificate.chainId,
    );
  }

  /** A copy whose `searchKey` includes that of the owner. */
  getSearchableRecord(certificate) {
    return addOwnerToSearchKey(certificate, this.getOwner(certificate));
  }

  /** Earliest expiry first. */
  get searchableRecords() {
    return this.recordsByExpiry.map(certificate =>
      this.getSearchableRecord(certificate),
    );
  }

  get recordsWithoutHistory() {
    return this.searchableRecords.filter(
      certificate => !this.isHistory(certificate),
    );
  }

  /** The registrations that a product can be linked to. */
  get registrations() {
    return this.searchableRecords.filter(
      certificate =>
        certificate.type === 'registration' &&
        !certificate.archivedAt &&
        !this.getRenewal(certificate),
    );
  }

  canRead(ownerType) {
    return this.workspace.hasPermission(`${ownerType}Certificates.read`);
  }

  canWrite(ownerType) {
    return this.workspace.hasPermission(`${ownerType}Certificates.write`);
  }

  canEdit({ownerType, verifiedAt}) {
    return (
      this.canWrite(ownerType) &&
      (!verifiedAt || this.workspace.hasPermission('certificates.verify'))
    );
  }

  getOwnerStore(ownerType) {
    const {customers, partners, products} = this.workspace;
    return {customer: customers, partner: partners, product: products}[
      ownerType
    ];
  }

  getOwner({ownerType, ownerId}) {
    return ownerType === 'company'
      ? this.workspace.company
      : this.getOwnerStore(ownerType).getById(ownerId);
  }

  /** The unarchived certificates of the renewal chain, newest first. */
  getChain({chainId}) {
    const chain = this.recordsByChainId.get(chainId) ?? [];
    return sortBy(
      chain.filter(certificate => !certificate.archivedAt),
      certificate => certificate.renewalIndex,
      'descending',
    );
  }

  /** The newest renewal of `certificate`, if it has one. */
  getRenewal(certificate) {
    return this.getChain(certificate).find(
      ({renewalIndex}) => renewalIndex > certificate.renewalIndex,
    );
  }

  hasVerifiedRenewal(certificate) {
    const renewals =
      this.verifiedRenewalsByChainId.get(certificate.chainId) ?? [];
    return renewals.some(
      ({renewalIndex}) => renewalIndex > certificate.renewalIndex,
    );
  }

  isHistory(certificate) {
    return (
      Boolean(certificate.archivedAt) || this.hasVerifiedRenewal(certificate)
    );
  }

  /** Unarchived; for a product, with the chain of its linked registration. */
  getOwnerCertificates(owner) {
    const ownCertificates = this.recordsByOwnerId.get(owner.id) ?? [];
    const registration =
      owner.certificateId && this.getById(owner.certificateId);
    const linkedChain = registration ? this.getChain(registration) : [];
    return [...new Set([...ownCertificates, ...linkedChain])].filter(
      certificate => !certificate.archivedAt,
    );
  }

  /** The products that own `certificate` or are linked to its chain. */
  getCoveredProducts(certificate) {
    const owner =
      certificate.ownerType === 'product' && this.getOwner(certificate);
    const linkedProducts =
      this.productsByChainId.get(certificate.chainId) ?? [];
    return [...new Set([owner, ...linkedProducts])].filter(Boolean);
  }

  /** `{requirement, validity, certificate?}`, or null while unknown to this user. */
  getSummary(ownerType, owner) {
    if (!this.canRead(ownerType) || !this.hasLoaded) {
      return null;
    }
    return summarizeCertificates(
      ownerType,
      this.getOwnerCertificates(owner),
      this.workspace.today,
    );
  }

  /** A new type resets the classes on the server, so they are sent even if unchanged. */
  updateRecord(certificate, fields) {
    const hasNewType = fields.type && fields.type !== certificate.type;
    return super.updateRecord(
      hasNewType ? {...certificate, coveredClasses: null} : certificate,
      fields,
    );
  }

  /** The unverified certificates among compliance `checks`, if the user may verify. */
  getCertificatesToVerify(checks) {
    if (!this.workspace.hasPermission('certificates.verify')) {
      return [];
    }
    const ids = checks
      .filter(check => check.status === 'unverified')
      .map(check => check.certificateId);
    return [...new Set(ids)]
      .map(id => this.getById(id))
      .filter(certificate => certificate && !certificate.verifiedAt);
  }

  verifyCertificate(certificate) {
    return this.runAction(certificate, 'verify');
  }
}
