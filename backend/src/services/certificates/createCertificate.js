import {randomUUID} from 'node:crypto';
import {ApiError, createFieldError} from '../../errors/ApiError.js';
import {certificates} from '../../models/certificates.js';
import {partners} from '../../models/partners.js';
import {products} from '../../models/products.js';
import {
  assertValidityPeriod,
  getCoveredClasses,
} from '../../rules/certificates.js';
import {assertPermission, hasPermission} from '../../rules/permissions.js';
import {normalizeSearchText} from '../../rules/searchKey.js';
import {
  getRecord,
  insertRecord,
  updateDerivedValues,
} from '../common/records.js';
import {loadCustomer} from '../customers/customerQueries.js';
import {resolveImageKeys} from '../media/resolveImageKeys.js';
import {assertReclassifiable} from '../products/classificationLock.js';
import {formatCertificate, loadCertificate} from './certificateQueries.js';
import {refreshCurrentCertificates} from './refreshCurrentCertificates.js';

function loadOwner(context, ownerType, ownerId) {
  switch (ownerType) {
    case 'customer':
      return loadCustomer(context, ownerId);
    case 'partner':
      return getRecord(context, partners, ownerId);
    case 'product':
      return getRecord(context, products, ownerId, {lock: true});
    default:
      if (ownerId !== context.company.id) {
        throw new ApiError(
          'not_found',
          `ownerId ${ownerId} is not the user's company`,
        );
      }
      return context.company;
  }
}

async function getChainPosition(
  context,
  {id, type, ownerType, ownerId, previousCertificateId},
) {
  if (!previousCertificateId) {
    return {chainId: id, renewalIndex: 0};
  }
  const previous = await loadCertificate(context, previousCertificateId);
  // Products share registrations, so another product may own the renewal.
  const isSameOwner =
    previous.ownerType === ownerType &&
    (previous.ownerId === ownerId || ownerType === 'product');
  if (previous.type !== type || !isSameOwner) {
    throw createFieldError(
      'previousCertificateId',
      'invalid',
      `previousCertificateId ${previous.id} must have type ${type} and ownerId ${ownerId}`,
    );
  }
  return {chainId: previous.chainId, renewalIndex: previous.renewalIndex + 1};
}

async function hasLinkedRegistration(context, product) {
  if (!product.certificateId) {
    return false;
  }
  const {type, archivedAt} = await loadCertificate(
    context,
    product.certificateId,
  );
  return type === 'registration' && !archivedAt;
}

export async function createCertificate(context) {
  const {user, now, body} = context;
  const {id = randomUUID(), ownerId, ...fields} = body;
  assertPermission(user, `${body.ownerType}Certificates.write`);
  assertValidityPeriod(body);
  const owner = await loadOwner(context, body.ownerType, ownerId);
  const chainPosition = await getChainPosition(context, {...body, id});

  const isVerified = hasPermission(user, 'certificates.verify');
  await insertRecord(context, certificates, {
    ...fields,
    ...chainPosition,
    id,
    customerId: body.ownerType === 'customer' ? ownerId : null,
    partnerId: body.ownerType === 'partner' ? ownerId : null,
    productId: body.ownerType === 'product' ? ownerId : null,
    coveredClasses: getCoveredClasses(body.type, body.coveredClasses),
    imageKeys: await resolveImageKeys(context, body.imageKeys),
    verifiedBy: isVerified ? user.id : null,
    verifiedAt: isVerified ? now : null,
    searchKey: normalizeSearchText(body.number),
  });
  if (
    body.type === 'registration' &&
    body.ownerType === 'product' &&
    !(await hasLinkedRegistration(context, owner))
  ) {
    // The link to a renewal also brings the verified certificates of its chain.
    if (body.previousCertificateId) {
      await assertReclassifiable(context, owner, {certificateId: id});
    }
    await updateDerivedValues(context, products, ownerId, {certificateId: id});
  }
  await refreshCurrentCertificates(context, {certificateIds: [id]});
  return formatCertificate(await loadCertificate(context, id));
}
