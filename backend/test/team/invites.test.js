import {beforeEach, expect, test} from 'vitest';
import {createEmail, createManager} from '../support/accounts.js';
import {dumpCompanyRows} from '../support/companyData.js';
import {setNow} from '../support/testServer.js';
import {getSortedStatuses, joinCompany} from './accountActions.js';

let manager;
let invite;

beforeEach(async () => {
  manager = await createManager();
  invite = await manager.create('/invites', {role: 'sales'});
});

test('a code has two groups of five unambiguous characters', () => {
  expect(invite.code).toMatch(/^[2-9A-HJKMNP-TV-Z]{5}-[2-9A-HJKMNP-TV-Z]{5}$/);
});

test("a user joins the invite's company with the invite's role", async () => {
  const {body} = await joinCompany(invite.code, {role: 'manager'});

  expect(body.user).toMatchObject({
    role: 'sales',
    companyId: manager.user.companyId,
  });
});

test('a code is accepted in lower case and with a space for its hyphen', async () => {
  const response = await joinCompany(
    invite.code.toLowerCase().replace('-', ' '),
  );

  expect(response.status).toBe(201);
});

test('only one of concurrent joins with the same code succeeds', async () => {
  const responses = await Promise.all(
    [1, 2, 3].map(() => joinCompany(invite.code)),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 422, 422]);
});

test.for([
  ['2027-01-17T01:59:59Z', 201],
  ['2027-01-17T02:00:00Z', 422],
])(
  'an invite lasts 7 days: joining at %s returns %i',
  async ([time, status]) => {
    setNow(time);

    expect((await joinCompany(invite.code)).status).toBe(status);
  },
);

test('a revoked code is refused', async () => {
  await manager.create(`/invites/${invite.id}/revoke`);

  expect((await joinCompany(invite.code)).body.error.code).toBe(
    'invite_invalid',
  );
});

test('a used invite cannot be revoked', async () => {
  await joinCompany(invite.code);

  const response = await manager.post(`/invites/${invite.id}/revoke`);

  expect(response.body.error.code).toBe('invite_used');
});

test('a join with a duplicate e-mail leaves the code usable', async () => {
  const refusal = await joinCompany(invite.code, {email: manager.user.email});

  expect(refusal.body.error.code).toBe('duplicate_email');
  expect((await joinCompany(invite.code)).status).toBe(201);
});

test('the pending list has the codes of unused invites only', async () => {
  const unusedInvite = await manager.create('/invites', {role: 'finance'});
  await joinCompany(invite.code);

  const {items} = await manager.read('/invites', {isPending: true});

  expect(items).toEqual([unusedInvite]);
});

test('no table contains a code', async () => {
  const rows = await dumpCompanyRows(manager.user.companyId);

  expect(rows.join()).not.toMatch(new RegExp(invite.code.replace('-', '-?')));
});

test('joining is refused after ten wrong codes', async () => {
  const email = createEmail();
  await Promise.all(
    Array.from({length: 10}, () => joinCompany('22222-22222', {email})),
  );

  expect((await joinCompany(invite.code, {email})).status).toBe(429);
});
