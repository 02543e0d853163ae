import {describe, expect, test} from 'vitest';
import {dumpCompanyRows} from '../support/companyData.js';
import {
  assertNoAccess,
  extractIds,
  findLeakedIds,
} from './support/assertions.js';
import {createFixture} from './support/Fixture.js';
import {
  buildRequest,
  replaceValue,
  resolveValue,
  sendValidRequest,
} from './support/requests.js';
import {getFieldsOfKind, PROTECTED_ROUTES} from './support/routes.js';

const ownFixture = await createFixture();
const {manager} = ownFixture;
const foreignFixture = await createFixture();
await foreignFixture.createAllRecords();

// These two companies get records with equal ids, which would count as leaked above.
const firstFixture = await createFixture();
const secondFixture = await createFixture();

const dumpForeignRows = () => dumpCompanyRows(foreignFixture.companyId);

describe.for(PROTECTED_ROUTES)('$name', route => {
  test("neither returns nor changes another company's data", async () => {
    const request = await buildRequest(route, ownFixture.getFixtureFor(route));
    const foreignRows = await dumpForeignRows();

    const response = await sendValidRequest(manager, route, request);

    expect(
      findLeakedIds(request, response, extractIds(foreignRows.join())),
    ).toEqual([]);
    expect(await dumpForeignRows()).toEqual(foreignRows);
  });

  test.for(getFieldsOfKind(route, 'reference'))(
    "gives no access through another company's $path",
    async field => {
      const validRequest = await buildRequest(
        route,
        ownFixture.getFixtureFor(route),
        [field],
      );
      const foreignValue = await resolveValue(route, field, foreignFixture);
      const request = replaceValue(validRequest, field.path, foreignValue);
      const foreignRows = await dumpForeignRows();

      await assertNoAccess(manager, route, request, {
        field,
        hiddenIds: extractIds(foreignRows.join()),
      });

      expect(await dumpForeignRows()).toEqual(foreignRows);
      // The requests differ only in `field`, so it caused the refusal.
      await sendValidRequest(manager, route, validRequest);
    },
  );

  test.for(getFieldsOfKind(route, 'newId'))(
    "leaves another company's record with the same $path unchanged",
    async field => {
      const id = await resolveValue(route, field);
      async function sendWithId(fixture) {
        const request = await buildRequest(
          route,
          fixture.getFixtureFor(route),
          [field],
        );
        await sendValidRequest(
          fixture.manager,
          route,
          replaceValue(request, field.path, id),
        );
      }
      await sendWithId(firstFixture);
      const expectedRows = await dumpCompanyRows(firstFixture.companyId);

      await sendWithId(secondFixture);

      expect(await dumpCompanyRows(firstFixture.companyId)).toEqual(
        expectedRows,
      );
    },
  );
});
