import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {beforeEach, describe, expect, inject, test} from 'vitest';
import {anonymous, createManager, PASSWORD} from '../support/accounts.js';
import {dumpCompanyRows} from '../support/companyData.js';
import {JWT_SECRET, setNow} from '../support/testServer.js';
import {
  getSortedStatuses,
  getTokenStatuses,
  inviteColleague,
  signIn,
} from './accountActions.js';

const NEW_PASSWORD = 'a different passphrase';

let manager;
let session;

beforeEach(async () => {
  manager = await createManager();
  session = await inviteColleague(manager, 'sales');
});

function changePassword(currentPassword) {
  return anonymous.post('/auth/change-password', {
    email: session.user.email,
    currentPassword,
    password: NEW_PASSWORD,
  });
}

async function issueResetCode() {
  return (await manager.create(`/users/${session.user.id}/reset-code`)).code;
}

function resetPassword(code, email = session.user.email) {
  return anonymous.post('/auth/reset-password', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

describe.for([
  ['a password change', () => changePassword(PASSWORD)],
  ['a password reset', async () => resetPassword(await issueResetCode())],
])('%s', ([, replacePassword]) => {
  test('sets the new password', async () => {
    await replacePassword();

    expect((await signIn(session.user, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends the earlier sessions', async () => {
    await replacePassword();

    expect(await getTokenStatuses(session)).toEqual({
      accessToken: 401,
      refreshToken: 401,
    });
  });

  test('returns a valid session', async () => {
    const {body} = await replacePassword();

    expect(await getTokenStatuses(body)).toEqual({
      accessToken: 200,
      refreshToken: 200,
    });
  });
});

test('a password change needs the current password', async () => {
  const response = await changePassword('wrong password');

  expect(response.body.error.code).toBe('invalid_credentials');
});

describe('a reset code', () => {
  let code;

  beforeEach(async () => {
    code = await issueResetCode();
  });

  test('works once among concurrent requests', async () => {
    const responses = await Promise.all([
      resetPassword(code),
      resetPassword(code),
    ]);

    expect(getSortedStatuses(responses)).toEqual([200, 422]);
  });

  test('expires after 24 hours', async () => {
    setNow('2027-01-11T02:00:00Z');

    expect((await resetPassword(code)).body.error.code).toBe(
      'reset_code_invalid',
    );
  });

  test("is refused with another user's e-mail", async () => {
    expect((await resetPassword(code, manager.user.email)).status).toBe(422);
  });

  test('is replaced by a newer one', async () => {
    await issueResetCode();

    expect((await resetPassword(code)).status).toBe(422);
  });

  test('is in no table', async () => {
    const rows = await dumpCompanyRows(session.company.id);

    expect(rows.join()).not.toMatch(new RegExp(code.replace('-', '-?')));
  });
});

test('a deactivated user gets no reset code', async () => {
  await manager.create(`/users/${session.user.id}/deactivate`);

  const response = await manager.post(`/users/${session.user.id}/reset-code`);

  expect(response.body.error.code).toBe('user_deactivated');
});

test('the server command prints a reset code for the sole manager', async () => {
  const {email} = manager.user;
  setNow(new Date().toISOString());

  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['src/commands/issueResetCode.js', email],
    {
      env: {...process.env, DATABASE_URL: inject('databaseUrl'), JWT_SECRET},
    },
  );

  const [, code] = stdout.match(/: (\S+)/);
  expect((await resetPassword(code, email)).status).toBe(200);
});
