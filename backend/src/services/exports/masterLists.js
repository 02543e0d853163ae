import {and, isNotNull, isNull} from 'drizzle-orm';
import {contacts} from '../../models/contacts.js';
import {customers} from '../../models/customers.js';
import {partners} from '../../models/partners.js';
import {products} from '../../models/products.js';
import {groupBy} from '../../rules/collections.js';
import {selectRegistration} from '../../rules/compliance.js';
import {
  customerLayout,
  partnerLayout,
} from '../../spreadsheets/layouts/counterpartyLayouts.js';
import {productLayout} from '../../spreadsheets/layouts/productLayout.js';
import {NO_EXPIRY} from '../../spreadsheets/layouts/tradeCells.js';
import {selectCertificatesInUse} from '../certificates/certificateQueries.js';
import {matchFlag, matchSearch} from '../common/lists.js';
import {matchCompany} from '../common/records.js';
import {matchCustomerFilters} from '../customers/customerQueries.js';
import {
  getCustomerChildScope,
  getCustomerScope,
} from '../customers/customerScope.js';
import {indexProductCertificates} from '../imports/productLookups.js';
import {
  contactGroup,
  filingGroup,
  licenceGroup,
  permitGroup,
  registrationGroup,
} from '../imports/rowGroups.js';
import {matchPartnerFilters} from '../partners/partnerQueries.js';
import {matchProductFilters} from '../products/productQueries.js';
import {createExportFile} from './createExportFile.js';
import {loadSelection, loadUserNamesById, selectRows} from './exportQueries.js';

const GROUP_BY_CERTIFICATE_TYPE = {
  business_licence: licenceGroup,
  device_trading_filing: filingGroup,
};

function selectList(context, table, condition) {
  const {q, isArchived = false} = context.query;
  return selectRows(context, table, {
    conditions: [
      matchSearch(table, q),
      matchFlag(isArchived, isNotNull(table.archivedAt)),
      condition,
    ],
    orderBy: [table.searchKey],
  });
}

function markNoExpiry(certificate) {
  return {...certificate, validTo: certificate.validTo ?? NO_EXPIRY};
}

/** A record takes a further row for each further contact or certificate of a group. */
function buildCounterpartyRows(
  counterparty,
  certificates = [],
  ownContacts = [],
) {
  const recordsByGroup = groupBy(
    certificates
      .filter(({isCurrent}) => isCurrent || counterparty.archivedAt)
      .map(markNoExpiry),
    ({type}) => GROUP_BY_CERTIFICATE_TYPE[type] ?? permitGroup,
  ).set(contactGroup, ownContacts);

  const rows = [{}];
  for (const [group, records] of recordsByGroup) {
    for (const [index, record] of records.entries()) {
      rows[index] ??= {};
      group.writeValues(rows[index], record);
    }
  }
  return rows.map(row => Object.assign(row, counterparty));
}

async function loadCertificatesByOwnerId(context, ownerType) {
  return groupBy(
    await selectCertificatesInUse(context, ownerType),
    ({ownerId}) => ownerId,
  );
}

async function loadContactsByCustomerId(context) {
  const rows = await context.db
    .select()
    .from(contacts)
    .where(
      and(
        matchCompany(context, contacts),
        getCustomerChildScope(context, contacts.customerId),
        isNull(contacts.archivedAt),
      ),
    )
    .orderBy(contacts.createdAt, contacts.searchKey);
  return groupBy(rows, contact => contact.customerId);
}

async function createProductFile(context, records) {
  const getCertificates = indexProductCertificates(
    await selectCertificatesInUse(context, 'product'),
  );
  for (const product of records) {
    const {certificate} = selectRegistration(
      product,
      getCertificates(product),
      context.today,
    );
    if (certificate) {
      registrationGroup.writeValues(product, markNoExpiry(certificate));
    }
  }
  return createExportFile(context, productLayout, records);
}

export async function exportProducts(context) {
  const records = await selectList(
    context,
    products,
    matchProductFilters(context),
  );
  return createProductFile(context, records);
}

export async function exportSelectedProducts(context) {
  const records = await loadSelection(context, products);
  return createProductFile(context, records);
}

async function createCustomerFile(context, records) {
  const certificatesByOwnerId = await loadCertificatesByOwnerId(
    context,
    'customer',
  );
  const contactsByCustomerId = await loadContactsByCustomerId(context);
  const userNamesById = await loadUserNamesById(context);
  const rows = records.flatMap(customer =>
    buildCounterpartyRows(
      {owner: userNamesById.get(customer.ownerId), ...customer},
      certificatesByOwnerId.get(customer.id),
      contactsByCustomerId.get(customer.id),
    ),
  );
  return createExportFile(context, customerLayout, rows);
}

export async function exportCustomers(context) {
  const records = await selectList(
    context,
    customers,
    matchCustomerFilters(context),
  );
  return createCustomerFile(context, records);
}

export async function exportSelectedCustomers(context) {
  const records = await loadSelection(
    context,
    customers,
    getCustomerScope(context),
  );
  return createCustomerFile(context, records);
}

async function createPartnerFile(context, records) {
  const certificatesByOwnerId = await loadCertificatesByOwnerId(
    context,
    'partner',
  );
  const rows = records.flatMap(partner =>
    buildCounterpartyRows(partner, certificatesByOwnerId.get(partner.id)),
  );
  return createExportFile(context, partnerLayout, rows);
}

export async function exportPartners(context) {
  const records = await selectList(
    context,
    partners,
    matchPartnerFilters(context),
  );
  return createPartnerFile(context, records);
}

export async function exportSelectedPartners(context) {
  const records = await loadSelection(context, partners);
  return createPartnerFile(context, records);
}
