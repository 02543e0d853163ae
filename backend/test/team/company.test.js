import {expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';

test('an update changes only the given fields', async () => {
  const manager = await createManager();

  await manager.update('/company', {version: 1, nearExpiryDays: 90});

  expect(await manager.read('/company')).toMatchObject({
    name: 'Hengkang Medical',
    nearExpiryDays: 90,
    version: 2,
  });
});

test.for(['Mars/Olympus', '+08:00'])(
  'the time zone %s is refused',
  async timeZone => {
    const manager = await createManager();

    const response = await manager.patch('/company', {version: 1, timeZone});

    expect(response.body.error.details.fields).toEqual({timeZone: 'invalid'});
  },
);

test("an update advances each user's updatedAt, which their devices pull", async () => {
  const manager = await createManager();
  const {user} = await createColleague(manager, 'sales');

  await manager.update('/company', {version: 1, phone: '0571-88886666'});

  const {updatedAt} = await manager.read(`/users/${user.id}`);
  expect(Date.parse(updatedAt)).toBeGreaterThan(user.updatedAt.getTime());
});
