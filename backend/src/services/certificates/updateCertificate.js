import {and, eq, isNull, ne} from 'drizzle-orm';
import {ApiError, createFieldError} from '../../errors/ApiError.js';
import {certificates} from '../../models/certificates.js';
import {
  assertValidityPeriod,
  getCoveredClasses,
} from '../../rules/certificates.js';
import {assertPermission, hasPermission} from '../../rules/permissions.js';
import {normalizeSearchText} from '../../rules/searchKey.js';
import {
  assertVersion,
  matchCompany,
  resolveArchivedAt,
  updateRecord,
} from '../common/records.js';
import {resolveImageKeys} from '../media/resolveImageKeys.js';
import {formatCertificate, loadCertificate} from './certificateQueries.js';
import {refreshCurrentCertificates} from './refreshCurrentCertificates.js';

function assertOnlyAddsImages(
  certificate,
  {imageKeys = certificate.imageKeys, ...otherChanges},
) {
  const keepsImages = certificate.imageKeys.every(key =>
    imageKeys.includes(key),
  );
  if (!keepsImages || Object.keys(otherChanges).length > 0) {
    throw new ApiError(
      'certificate_locked',
      `certificate ${certificate.number} is verified; without certificates.verify only imageKeys can be added`,
    );
  }
}

// A renewal of another type would end the expiry warning without replacing the certificate.
async function assertChainType(context, certificate, type) {
  const conflictCount = await context.db.$count(
    certificates,
    and(
      matchCompany(context, certificates),
      eq(certificates.chainId, certificate.chainId),
      ne(certificates.id, certificate.id),
      ne(certificates.type, type),
      isNull(certificates.archivedAt),
    ),
  );
  if (conflictCount > 0) {
    throw createFieldError(
      'type',
      'in_renewal_chain',
      `type ${type} differs from the type of renewal chain ${certificate.chainId}`,
    );
  }
}

export async function updateCertificate(context) {
  const {user, params} = context;
  const {version, ...changes} = context.body;
  const certificate = await loadCertificate(context, params.id, {lock: true});
  assertPermission(user, `${certificate.ownerType}Certificates.write`);
  assertVersion(formatCertificate(certificate), version);
  if (certificate.verifiedAt && !hasPermission(user, 'certificates.verify')) {
    assertOnlyAddsImages(certificate, changes);
  }
  const {type, number, validFrom, validTo, coveredClasses} = {
    ...certificate,
    ...changes,
  };
  assertValidityPeriod({validFrom, validTo});
  await assertChainType(context, certificate, type);

  // The classes of the previous type do not carry over to a new type.
  const chosenClasses =
    type === certificate.type ? coveredClasses : changes.coveredClasses;
  await updateRecord(context, certificates, certificate, {
    ...changes,
    coveredClasses: getCoveredClasses(type, chosenClasses),
    imageKeys: await resolveImageKeys(context, changes.imageKeys),
    archivedAt: resolveArchivedAt(context, certificate, changes.archivedAt),
    searchKey: normalizeSearchText(number),
  });
  await refreshCurrentCertificates(context, {certificateIds: [certificate.id]});
  return formatCertificate(await loadCertificate(context, certificate.id));
}
