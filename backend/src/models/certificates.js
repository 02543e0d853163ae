import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {CERTIFICATE_OWNER_TYPES, CERTIFICATE_TYPES} from '../rules/enums.js';
import {
  defineRecordColumns,
  defineRecordKeys,
  defineReference,
  instant,
  optionalText,
  textList,
} from './columns.js';
import {defineCompanyReference} from './companies.js';
import {customers} from './customers.js';
import {partners} from './partners.js';
import {products} from './products.js';
import {users} from './users.js';

export const certificateOwnerType = pgEnum(
  'certificate_owner_type',
  CERTIFICATE_OWNER_TYPES,
);
export const certificateType = pgEnum('certificate_type', CERTIFICATE_TYPES);

export const certificates = pgTable(
  'certificates',
  {
    ...defineRecordColumns(),
    ownerType: certificateOwnerType().notNull(),
    customerId: uuid(),
    partnerId: uuid(),
    productId: uuid(),
    ownerId: uuid()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(customer_id, partner_id, product_id, company_id)`,
      ),
    type: certificateType().notNull(),
    number: text().notNull(),
    issuer: optionalText(),
    validFrom: date(),
    validTo: date(),
    coveredClasses: textList(),
    scopeCodes: textList(),
    imageKeys: textList(),
    previousCertificateId: uuid(),
    // The id of the first certificate in the renewal chain.
    chainId: uuid().notNull(),
    renewalIndex: integer().notNull().default(0),
    verifiedBy: uuid(),
    verifiedAt: instant(),
    archivedAt: instant(),
    searchKey: text().notNull(),
    // Derived by refreshCurrentCertificates.
    isCurrent: boolean().notNull().default(true),
  },
  table => [
    ...defineRecordKeys('certificates', table),
    defineCompanyReference('certificates', table),
    defineReference(
      'certificates_customer',
      table,
      table.customerId,
      customers,
    ),
    defineReference('certificates_partner', table, table.partnerId, partners),
    defineReference('certificates_product', table, table.productId, products),
    defineReference(
      'certificates_previous',
      table,
      table.previousCertificateId,
      table,
    ),
    defineReference('certificates_verifier', table, table.verifiedBy, users),
    index('certificates_owner_index').on(table.companyId, table.ownerId),
    index('certificates_chain_index').on(table.companyId, table.chainId),
    index('certificates_expiry_index').on(table.companyId, table.validTo),
    index('certificates_unverified_index')
      .on(table.companyId)
      .where(sql`verified_at is null`),
    index('certificates_images_index')
      .using('gin', table.imageKeys)
      .where(sql`image_keys <> '{}'`),
    check('certificates_period_check', sql`valid_to > valid_from`),
  ],
);
