import {describe, expect, test} from 'vitest';
import {dumpCompanyRows} from '../support/companyData.js';
import {assertNoAccess, findLeakedIds} from './support/assertions.js';
import {createFixture, CUSTOMER_RECORD_FACTORIES} from './support/Fixture.js';
import {
  buildRequest,
  getDeclaredValue,
  replaceValue,
  resolveValue,
  sendValidRequest,
} from './support/requests.js';
import {getFieldsOfKind, PROTECTED_ROUTES} from './support/routes.js';

const SALES_ROUTES = PROTECTED_ROUTES.filter(route =>
  route.roles.includes('sales'),
);

const ownFixture = await createFixture();
const {manager, salesUser} = ownFixture;
const otherRepFixture = await createFixture(manager);
await otherRepFixture.createAllRecords();
const otherRepRecords = await Promise.all(
  Object.keys(CUSTOMER_RECORD_FACTORIES).map(otherRepFixture.getRecord),
);
const hiddenIds = otherRepRecords.map(record => record.id);

function getCustomerFields(route) {
  return getFieldsOfKind(route, 'reference').filter(
    field =>
      CUSTOMER_RECORD_FACTORIES[getDeclaredValue(route, field)?.recordName],
  );
}

describe.for(SALES_ROUTES)('$name', route => {
  test("returns no record of another rep's customer", async () => {
    const request = await buildRequest(route, ownFixture.getFixtureFor(route));

    const response = await sendValidRequest(salesUser, route, request);

    expect(findLeakedIds(request, response, hiddenIds)).toEqual([]);
  });

  test.for(getCustomerFields(route))(
    "gives no access through another rep's $path",
    async field => {
      const validRequest = await buildRequest(
        route,
        ownFixture.getFixtureFor(route),
        [field],
      );
      const foreignValue = await resolveValue(route, field, otherRepFixture);
      const request = replaceValue(validRequest, field.path, foreignValue);
      const rows = await dumpCompanyRows(manager.user.companyId);

      await assertNoAccess(salesUser, route, request, {field, hiddenIds});

      expect(await dumpCompanyRows(manager.user.companyId)).toEqual(rows);
      // The requests differ only in `field`, so it caused the refusal.
      await sendValidRequest(salesUser, route, validRequest);
    },
  );
});

test('a sales user cannot read a purchase order', async () => {
  const order = await otherRepFixture.getRecord('approvedPurchaseOrder');

  const response = await salesUser.get(`/orders/${order.id}`);

  expect(response.status).toBe(404);
});
