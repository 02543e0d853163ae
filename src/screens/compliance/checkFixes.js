import {ROUTES} from '../../navigation/routeNames';

function getCertificateFix(check, {certificates, hasPermission}) {
  const {requirement, status, ownerType, ownerId, certificateId} = check;
  const openDetail = (labelKey, id) => ({
    labelKey,
    routeName: ROUTES.certificateDetail,
    params: {id},
  });

  if (status === 'unverified') {
    return hasPermission('certificates.verify')
      ? openDetail('compliance.fixes.verify', certificateId)
      : null;
  }
  if (status === 'not_yet_valid' || status === 'scope_not_covered') {
    return openDetail('compliance.fixes.open', certificateId);
  }
  if (status === 'expired') {
    const certificate = certificates.getById(certificateId);
    const renewal = certificate && certificates.getRenewal(certificate);
    return renewal
      ? openDetail('certificates.openRenewal', renewal.id)
      : {
          labelKey: `compliance.fixes.renew.${requirement}`,
          routeName: ROUTES.certificateForm,
          params: {previousCertificateId: certificateId},
        };
  }
  return {
    labelKey: `certificates.addRequired.${requirement}`,
    routeName: ROUTES.certificateForm,
    params: {ownerType, ownerId, type: check.expectedType},
  };
}

/** `{labelKey, routeName, params}` of the screen that fixes a failed check, or null if the user may not. */
export function getCheckFix(check, workspace) {
  if (check.requirement === 'classification') {
    return workspace.hasPermission('products.write')
      ? {
          labelKey: 'compliance.fixes.classify',
          routeName: ROUTES.productForm,
          params: {id: check.ownerId},
        }
      : null;
  }
  return workspace.certificates.canWrite(check.ownerType)
    ? getCertificateFix(check, workspace)
    : null;
}

export function getCheckKey({
  ownerId,
  requirement,
  expectedType,
  status,
  certificateId,
}) {
  return [ownerId, requirement, expectedType, status, certificateId].join();
}
