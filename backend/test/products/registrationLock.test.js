import {beforeEach, expect, test} from 'vitest';
import {importFile, listErrors} from '../imports/importActions.js';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
} from '../support/trading.js';

// `product` is on an approved order and has no registration link. A link to the
// verified registration of `otherProduct` would let that order ship unreviewed.
let clerk;
let product;
let otherProduct;

beforeEach(async () => {
  const manager = await createManager();
  clerk = await createColleague(manager, 'warehouse');
  otherProduct = await createRegisteredProduct(manager, {
    registration: {number: '国械注准20213130002'},
  });
  const {id, version} = await createRegisteredProduct(manager, {sku: 'P1'});
  product = await clerk.update(`/products/${id}`, {
    version,
    certificateId: null,
  });
  await createApprovedOrder(manager, {product});
});

function postRegistration(fields) {
  return clerk.post('/certificates', {
    ownerType: 'product',
    ownerId: product.id,
    type: 'registration',
    number: '国械注准20263130003',
    validTo: '2031-06-30',
    ...fields,
  });
}

function importRegistration(number) {
  return importFile(clerk, 'products', [
    '商品编号,产品名称,注册证号,注册证有效期至',
    `P1,Locking plate,${number},2099-12-31`,
  ]);
}

test("a clerk cannot link the product by renewing another product's registration", async () => {
  const {body} = await postRegistration({
    previousCertificateId: otherProduct.certificateId,
  });

  expect(body).toMatchObject({error: {code: 'classification_locked'}});
});

test("a clerk cannot link the product by importing another product's registration", async () => {
  const result = await importRegistration('国械注准20213130002');

  expect(listErrors(result)).toEqual([
    [2, '注册证号', 'classification_locked'],
  ]);
});

test('a clerk can add a new registration, which awaits verification', async () => {
  const {body} = await postRegistration();

  expect(body.verifiedAt).toBeNull();
});

test('a clerk can import a new registration', async () => {
  const result = await importRegistration('国械注准20263130003');

  expect(result.isImported).toBe(true);
});
