import {certificates} from '../../models/certificates.js';
import {customers} from '../../models/customers.js';
import {partners} from '../../models/partners.js';
import {products} from '../../models/products.js';
import {getCalendarDate, isExpired} from '../../rules/dates.js';
import {certificateLayout} from '../../spreadsheets/layouts/certificateLayout.js';
import {NO_EXPIRY} from '../../spreadsheets/layouts/tradeCells.js';
import {getCertificateScope} from '../certificates/certificateQueries.js';
import {createExportFile} from './createExportFile.js';
import {
  loadReferences,
  loadSelection,
  loadUserNamesById,
} from './exportQueries.js';

export async function exportCertificates(context) {
  const {company, today} = context;
  const rows = await loadSelection(
    context,
    certificates,
    getCertificateScope(context),
  );
  const ownerById = new Map([
    [company.id, company],
    ...(await loadReferences(context, customers, rows, 'customerId')),
    ...(await loadReferences(context, partners, rows, 'partnerId')),
    ...(await loadReferences(context, products, rows, 'productId')),
  ]);
  const userNamesById = await loadUserNamesById(context);
  const records = rows.map(({validTo, verifiedAt, ...certificate}) => ({
    ...certificate,
    ownerName: ownerById.get(certificate.ownerId).name,
    validTo: validTo ?? NO_EXPIRY,
    isExpired: isExpired(validTo, today),
    verifierName: userNamesById.get(certificate.verifiedBy),
    verifiedOn: verifiedAt && getCalendarDate(verifiedAt, company.timeZone),
    isArchived: certificate.archivedAt !== null,
  }));
  return createExportFile(context, certificateLayout, records);
}
