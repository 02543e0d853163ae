import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {database, setNow} from '../support/testServer.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

async function createCustomers(names) {
  const customers = [];
  for (const name of names) {
    customers.push(await manager.create('/customers', {name}));
  }
  return customers;
}

async function readNamePages(query) {
  const pages = [];
  let cursor;
  do {
    const page = await manager.read('/customers', {...query, cursor});
    pages.push(page.items.map(item => item.name));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

describe('paging', () => {
  test('ends without an empty page', async () => {
    await createCustomers(['A', 'B', 'C', 'D']);

    expect(await readNamePages({limit: 2})).toEqual([
      ['A', 'B'],
      ['C', 'D'],
    ]);
  });

  test('returns rows with equal times once each', async () => {
    await createCustomers(['A', 'B', 'C']);

    const pages = await readNamePages({limit: 1, sort: 'newest'});

    expect(pages.flat().sort()).toEqual(['A', 'B', 'C']);
  });

  test('sorts the newest row first on request', async () => {
    await createCustomers(['A']);
    setNow('2027-01-11T02:00:00Z');
    await createCustomers(['B']);

    expect(await readNamePages({limit: 1, sort: 'newest'})).toEqual([
      ['B'],
      ['A'],
    ]);
  });

  test('refuses a limit over 500', async () => {
    const response = await manager.get('/customers', {limit: 501});

    expect(response.body.error.details.fields).toEqual({limit: 'too_large'});
  });
});

describe('updatedSince', () => {
  test('includes the row of that exact time', async () => {
    const [, second] = await createCustomers(['A', 'B', 'C']);

    expect(await readNamePages({updatedSince: second.updatedAt})).toEqual([
      ['B', 'C'],
    ]);
  });

  test('from syncedAt includes a change that was uncommitted during the pull', async () => {
    const [first, second] = await createCustomers(['A', 'B']);
    const firstPull = await database.runTransaction(async db => {
      await db.execute(
        sql`update customers set name = 'A2' where id = ${first.id}`,
      );
      await manager.update(`/customers/${second.id}`, {version: 1, name: 'B2'});
      return manager.read('/customers');
    });

    const [names] = await readNamePages({updatedSince: firstPull.syncedAt});

    expect(firstPull.items.map(item => item.name)).toEqual(['A', 'B2']);
    expect(names).toEqual(['A2', 'B2']);
  });
});

test.for([
  ['%', '100% Care'],
  ['_', 'Ward_7'],
  ['\\', 'East\\West'],
  ['ＣＡＲＥ 100', '100% Care'],
  ['滨江', '滨江医院'],
  ['binjiang', '滨江医院'],
  ['bjyy', '滨江医院'],
])('a search for %s finds only %s', async ([q, expectedName]) => {
  await createCustomers(['100% Care', 'Ward_7', 'East\\West', '滨江医院']);

  expect(await readNamePages({q})).toEqual([[expectedName]]);
});

test.for(['/payments', '/opportunities', '/touchpoints', '/users'])(
  '%s has no search, and refuses q',
  async path => {
    const response = await manager.get(path, {q: 'binjiang'});

    expect(response.status).toBe(422);
    expect(response.body.error.details.fields).toEqual({q: 'invalid'});
  },
);
