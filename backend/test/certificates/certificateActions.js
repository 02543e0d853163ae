import {createCertificate} from '../support/trading.js';

export function renewCertificate(
  client,
  {id, ownerType, ownerId, type},
  fields,
) {
  return createCertificate(client, {
    ownerType,
    ownerId,
    type,
    previousCertificateId: id,
    ...fields,
  });
}

export async function archiveRecord(client, path) {
  const {version} = await client.read(path);
  return client.update(path, {version, archivedAt: '2027-01-10T02:00:00Z'});
}

export function verifyCertificate(client, {id, version}) {
  return client.post(`/certificates/${id}/verify`, {version});
}
