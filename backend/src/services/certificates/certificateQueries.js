import {and, eq, inArray, isNull, lte, or} from 'drizzle-orm';
import {certificates} from '../../models/certificates.js';
import {EXPIRY_WARNING_DAYS} from '../../rules/certificates.js';
import {addDays} from '../../rules/dates.js';
import {CERTIFICATE_OWNER_TYPES} from '../../rules/enums.js';
import {hasPermission} from '../../rules/permissions.js';
import {listRecords, matchFields, matchFlag} from '../common/lists.js';
import {getRecord, matchCompany} from '../common/records.js';
import {getCustomerChildScope} from '../customers/customerScope.js';

export function getCertificateScope(context) {
  const ownerTypes = CERTIFICATE_OWNER_TYPES.filter(ownerType =>
    hasPermission(context.user, `${ownerType}Certificates.read`),
  );
  const customerScope = getCustomerChildScope(context, certificates.customerId);
  return and(
    inArray(certificates.ownerType, ownerTypes),
    customerScope && or(isNull(certificates.customerId), customerScope),
  );
}

/** Includes the certificates that have already expired. */
export function matchExpiringCertificates(today) {
  return and(
    eq(certificates.isCurrent, true),
    lte(certificates.validTo, addDays(today, EXPIRY_WARNING_DAYS)),
  );
}

export function formatCertificate({
  customerId,
  partnerId,
  productId,
  ...certificate
}) {
  return certificate;
}

export function loadCertificate(context, id, {lock} = {}) {
  return getRecord(context, certificates, id, {
    scope: getCertificateScope(context),
    lock,
  });
}

export function listCertificates(context) {
  const {
    ownerType,
    ownerId,
    customerId,
    partnerId,
    productId,
    type,
    isExpiring,
  } = context.query;
  return listRecords(context, certificates, {
    conditions: [
      getCertificateScope(context),
      matchFields(certificates, {
        ownerType,
        // Only ownerId has an index.
        ownerId: ownerId ?? customerId ?? partnerId ?? productId,
        customerId,
        partnerId,
        productId,
        type,
      }),
      matchFlag(isExpiring, matchExpiringCertificates(context.today)),
    ],
    formatRows: rows => rows.map(formatCertificate),
  });
}

export async function getCertificate(context) {
  return formatCertificate(await loadCertificate(context, context.params.id));
}

/** The certificates in use that the user may read, oldest renewal first. */
export function selectCertificatesInUse(context, ownerType) {
  return context.db
    .select()
    .from(certificates)
    .where(
      and(
        matchCompany(context, certificates),
        eq(certificates.ownerType, ownerType),
        isNull(certificates.archivedAt),
        getCertificateScope(context),
      ),
    )
    .orderBy(
      certificates.renewalIndex,
      certificates.createdAt,
      certificates.number,
    );
}
