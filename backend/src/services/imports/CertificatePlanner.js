import {splitIntoChunks} from '../../database/insertRows.js';
import {certificates} from '../../models/certificates.js';
import {
  assertValidityPeriod,
  getCoveredClasses,
} from '../../rules/certificates.js';
import {groupBy, indexById} from '../../rules/collections.js';
import {hasPermission} from '../../rules/permissions.js';
import {normalizeSearchText} from '../../rules/searchKey.js';
import {normalizeName} from '../../spreadsheets/cellText.js';
import {iterateWithYield} from '../../spreadsheets/iterateWithYield.js';
import {refreshCurrentCertificates} from '../certificates/refreshCurrentCertificates.js';
import {assertVersion, getRecords} from '../common/records.js';
import {RecordPlan} from './RecordPlan.js';
import {saveRecordPlans} from './saveRecordPlans.js';

const IDS_PER_REFRESH = 5000;
const CLASS_I_FILING_NUMBER = /械备/;

function isFiling({type, number}) {
  return type === 'device_trading_filing' || CLASS_I_FILING_NUMBER.test(number);
}

function isRenewal(validTo, certificate) {
  return (
    certificate.validTo !== null &&
    (validTo === null || validTo > certificate.validTo)
  );
}

/** Returns the stored certificate that `values` describe, or the one that they renew. */
function matchCertificate(candidates, {validFrom, validTo}) {
  const sameEndCandidates = candidates.filter(
    candidate => validTo === undefined || candidate.validTo === validTo,
  );
  const previous =
    sameEndCandidates.findLast(
      candidate => candidate.validFrom === validFrom,
    ) ?? sameEndCandidates.at(-1);
  const latest = candidates.at(-1);
  if (previous || !latest) {
    return {previous};
  }
  return isRenewal(validTo, latest) ? {renewed: latest} : {previous: latest};
}

/** Plans the certificates of one `ownerType` that a file creates, renews or corrects. */
export class CertificatePlanner {
  planByKey = new Map();

  constructor(context, report, ownerType, storedCertificates) {
    this.context = context;
    this.report = report;
    this.ownerType = ownerType;
    this.canVerify = hasPermission(context.user, 'certificates.verify');
    this.verifiedAt = this.canVerify ? context.now.toISOString() : null;
    this.storedCertificates = storedCertificates;
    this.storedByKey = groupBy(storedCertificates, certificate =>
      this.getKey(certificate.ownerId, certificate),
    );
  }

  // Products share a registration, so its number alone identifies it.
  getKey(ownerId, {type, number}) {
    const scope = this.ownerType === 'product' ? '' : ownerId;
    return `${scope} ${type} ${normalizeName(number).replace(/号$/, '')}`;
  }

  /**
   * Returns the plan of the certificate that `group` of `row` describes.
   * Among equal numbers, those of `ownCertificates` are preferred.
   */
  planCertificate({row, group, ownerId, values, ownCertificates = []}) {
    const key = this.getKey(ownerId, values);
    const candidates = this.storedByKey.get(key) ?? [];
    const ownCandidates = candidates.filter(candidate =>
      ownCertificates.includes(candidate),
    );
    const {previous, renewed} = matchCertificate(
      ownCandidates.length > 0 ? ownCandidates : candidates,
      values,
    );

    const planKey = previous?.id ?? key;
    if (!this.planByKey.has(planKey)) {
      const newPlan = new RecordPlan(row, previous);
      this.planByKey.set(
        planKey,
        Object.assign(newPlan, {group, ownerId, renewed}),
      );
    }
    const plan = this.planByKey.get(planKey);
    const {number, coveredClasses, ...otherValues} = values;
    const conflictingNames = plan.mergeValues({
      // Another spelling of the number is neither a change nor a conflict.
      number: previous?.number ?? plan.values.number ?? number,
      coveredClasses:
        coveredClasses && getCoveredClasses(values.type, coveredClasses),
      ...otherValues,
    });
    for (const name of conflictingNames) {
      this.report.addError(
        row,
        group.fieldByName[name],
        'conflicting_value',
        plan.row,
      );
    }
    return plan;
  }

  completeNewPlan(plan) {
    const {id, row, group, ownerId, renewed, values} = plan;
    const {user} = this.context;
    // A blank date must not make a certificate valid for ever.
    if (values.validTo === undefined && !isFiling(values)) {
      this.report.addError(row, group.fieldByName.validTo, 'expiry_required');
    }
    plan.values = {
      validFrom: null,
      validTo: null,
      scopeCodes: renewed?.scopeCodes ?? [],
      ...values,
      coveredClasses: getCoveredClasses(
        values.type,
        values.coveredClasses ?? renewed?.coveredClasses,
      ),
      ownerType: this.ownerType,
      [`${this.ownerType}Id`]: ownerId,
      previousCertificateId: renewed?.id ?? null,
      chainId: renewed?.chainId ?? id,
      renewalIndex: renewed ? renewed.renewalIndex + 1 : 0,
      verifiedBy: this.canVerify ? user.id : null,
      verifiedAt: this.verifiedAt,
    };
  }

  /** Applies the forms' rules after the last row. Returns every certificate as it will be. */
  async completePlans() {
    const certificateById = indexById(this.storedCertificates);
    for await (const plan of iterateWithYield(this.planByKey.values())) {
      const getField = name => plan.group.fieldByName[name];
      if (plan.isNew) {
        this.completeNewPlan(plan);
      } else if (plan.previous.verifiedAt && !this.canVerify) {
        for (const name of plan.getChangedNames()) {
          this.report.addError(plan.row, getField(name), 'certificate_locked');
        }
      }
      const certificate = {ownerId: plan.ownerId, ...plan.getRecord()};
      this.report.checkRule(
        plan.row,
        () => assertValidityPeriod(certificate),
        getField,
      );
      certificateById.set(plan.id, certificate);
    }
    return [...certificateById.values()];
  }

  async saveCertificates() {
    const plans = [...this.planByKey.values()];
    // They were read without a lock, and a manager may have verified one since.
    const corrections = plans.filter(plan => !plan.isNew && plan.hasChanges());
    const currentById = await getRecords(
      this.context,
      certificates,
      corrections.map(plan => plan.id),
      {lock: true},
    );
    for (const {id, previous} of corrections) {
      assertVersion(currentById.get(id), previous.version);
    }
    await saveRecordPlans(this.context, certificates, plans, certificate =>
      normalizeSearchText(certificate.number),
    );
  }

  /** Recomputes `isCurrent` where it can differ from the default of a new certificate. */
  async refreshChains({ownerPlans, relinkedIds = []}) {
    const archivedOwnerIds = new Set(
      ownerPlans.filter(plan => plan.previous?.archivedAt).map(plan => plan.id),
    );
    const ids = [...this.planByKey.values()]
      .filter(plan => plan.renewed || archivedOwnerIds.has(plan.ownerId))
      .map(plan => plan.id);
    for (const certificateIds of splitIntoChunks(
      [...ids, ...relinkedIds],
      IDS_PER_REFRESH,
    )) {
      await refreshCurrentCertificates(this.context, {certificateIds});
    }
  }
}
