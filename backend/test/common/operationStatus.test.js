import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';

async function commitOperation(client) {
  const opId = randomUUID();
  await client.create('/customers', {
    opId,
    name: 'Lakeside Dental',
    type: 'clinic',
  });
  return opId;
}

test('reports a committed opId as applied', async () => {
  const manager = await createManager();
  const opId = await commitOperation(manager);

  expect(await manager.read('/operation-status', {opId})).toEqual({
    isApplied: true,
  });
});

test("reports another company's opId as not applied", async () => {
  const manager = await createManager();
  const opId = await commitOperation(await createManager());

  expect(await manager.read('/operation-status', {opId})).toEqual({
    isApplied: false,
  });
});
