import {certificates} from '../../models/certificates.js';
import {assertVersion, updateRecord} from '../common/records.js';
import {formatCertificate, loadCertificate} from './certificateQueries.js';
import {refreshCurrentCertificates} from './refreshCurrentCertificates.js';

export async function verifyCertificate(context) {
  const {user, now, params, body} = context;
  const certificate = await loadCertificate(context, params.id, {lock: true});
  assertVersion(formatCertificate(certificate), body.version);
  if (certificate.verifiedAt) {
    return formatCertificate(certificate);
  }

  const changes = {verifiedBy: user.id, verifiedAt: now};
  const verifiedCertificate = await updateRecord(
    context,
    certificates,
    certificate,
    changes,
    'verify',
  );
  await refreshCurrentCertificates(context, {certificateIds: [certificate.id]});
  return formatCertificate(verifiedCertificate);
}
