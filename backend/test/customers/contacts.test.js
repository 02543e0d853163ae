import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';

let manager;
let contact;

beforeEach(async () => {
  manager = await createManager();
  const customer = await manager.create('/customers', {name: 'Xihu Clinic'});
  contact = await manager.create('/contacts', {
    customerId: customer.id,
    name: '周敏',
  });
});

test('finds a contact by pinyin after its phone changes', async () => {
  await manager.update(`/contacts/${contact.id}`, {
    version: 1,
    phone: '0571-55501234',
  });

  const {items} = await manager.read('/contacts', {q: 'zhoumin'});

  expect(items).toMatchObject([{name: '周敏', phone: '0571-55501234'}]);
});

test("archives a contact at the server's time", async () => {
  const {archivedAt} = await manager.update(`/contacts/${contact.id}`, {
    version: 1,
    archivedAt: '2020-01-01T00:00:00Z',
  });

  expect(archivedAt).toBe('2027-01-10T02:00:00.000Z');
});
