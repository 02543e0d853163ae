import {z} from 'zod';
import {createCertificateBody} from './certificates.js';
import {createContactBody} from './contacts.js';
import {createCustomerBody} from './customers.js';
import {amountFen, calendarDate, qtyOrZero, text} from './fields.js';
import {receiveBody} from './fulfilment.js';
import {createPartnerBody} from './partners.js';
import {createProductBody} from './products.js';

// A spreadsheet row is checked by the schemas of the forms that it stands for.

/** `permit` and `validTo` give `permitValidTo`. */
export function getPrefixedField(prefix, name) {
  return prefix + name[0].toUpperCase() + name.slice(1);
}

function prefixShape(prefix, schema) {
  return Object.fromEntries(
    Object.entries(schema.shape).map(([name, fieldSchema]) => [
      getPrefixedField(prefix, name),
      fieldSchema,
    ]),
  );
}

const counterpartyCertificateShape = {
  ...prefixShape('licence', createCertificateBody),
  ...prefixShape('permit', createCertificateBody),
  ...prefixShape('filing', createCertificateBody),
};

export const productRowShape = {
  ...createProductBody.shape,
  ...prefixShape('registration', createCertificateBody),
};

export const customerRowShape = {
  ...createCustomerBody.shape,
  ...prefixShape('contact', createContactBody),
  ...counterpartyCertificateShape,
  owner: z.string(),
};

export const partnerRowShape = {
  ...createPartnerBody.shape,
  ...counterpartyCertificateShape,
};

export const openingStockRowShape = {
  ...receiveBody.shape.lines.element.shape,
  sku: createProductBody.shape.sku,
  qty: qtyOrZero,
  unitCostFen: amountFen,
};

export const openingBalanceRowShape = {
  name: createCustomerBody.shape.name,
  receivableFen: amountFen,
  payableFen: amountFen,
  dueOn: calendarDate,
  invoiceNo: text(100),
  notes: text(2000),
};
