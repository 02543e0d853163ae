import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import {certificates} from '../../models/certificates.js';
import {partners} from '../../models/partners.js';
import {
  assertNotArchived,
  getRecord,
  insertRecord,
  matchCompany,
} from '../common/records.js';
import {createContact} from '../contacts/contactCommands.js';
import {createCustomer} from '../customers/customerCommands.js';

const PROFILE_FIELDS = [
  'name',
  'region',
  'address',
  'phone',
  'socialCreditCode',
  'paymentTermDays',
];
const CERTIFICATE_FIELDS = [
  'type',
  'number',
  'issuer',
  'validFrom',
  'validTo',
  'coveredClasses',
  'scopeCodes',
  'imageKeys',
  'renewalIndex',
  'verifiedBy',
  'verifiedAt',
  'archivedAt',
  'searchKey',
  'isCurrent',
];

function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, record[name]]));
}

/** Copies whole renewal chains, so each copy counts exactly as its original does. */
async function copyCertificates(context, partnerId, customerId) {
  const originals = await context.db
    .select()
    .from(certificates)
    .where(
      and(
        matchCompany(context, certificates),
        eq(certificates.ownerType, 'partner'),
        eq(certificates.ownerId, partnerId),
      ),
    )
    .orderBy(certificates.renewalIndex);
  const copyIdById = new Map(originals.map(({id}) => [id, randomUUID()]));

  for (const original of originals) {
    await insertRecord(context, certificates, {
      ...pickFields(original, CERTIFICATE_FIELDS),
      id: copyIdById.get(original.id),
      chainId: copyIdById.get(original.chainId),
      previousCertificateId: copyIdById.get(original.previousCertificateId),
      ownerType: 'customer',
      customerId,
    });
  }
}

export async function copyPartnerToCustomer(context) {
  const partner = await getRecord(context, partners, context.params.id);
  assertNotArchived(partner);
  const customer = await createCustomer({
    ...context,
    body: {...pickFields(partner, PROFILE_FIELDS), type: 'distributor'},
  });
  if (partner.contactName) {
    await createContact({
      ...context,
      body: {
        customerId: customer.id,
        name: partner.contactName,
        phone: partner.phone,
      },
    });
  }
  await copyCertificates(context, partner.id, customer.id);
  return customer;
}
