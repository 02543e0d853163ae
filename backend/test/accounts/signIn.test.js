import {describe, expect, test} from 'vitest';
import {
  anonymous,
  createEmail,
  PASSWORD,
  registerCompany,
} from '../support/accounts.js';
import {dumpCompanyRows, queryRows} from '../support/companyData.js';

function signIn(email, password = PASSWORD) {
  return anonymous.post('/auth/login', {email, password});
}

function failSignIns(email, count) {
  return Promise.all(
    Array.from({length: count}, () => signIn(email, 'wrong password')),
  );
}

describe('registration', () => {
  test('makes the user the manager of the new company', async () => {
    const {user, company} = await registerCompany({companyName: '恒康医疗'});

    expect(company.name).toBe('恒康医疗');
    expect(user).toMatchObject({role: 'manager', companyId: company.id});
  });

  test('stores the password only as an Argon2id hash', async () => {
    const {company} = await registerCompany();

    const rows = await dumpCompanyRows(company.id);

    expect(rows.filter(row => row.includes('$argon2id$'))).toEqual([
      expect.stringMatching(/^passwords /),
    ]);
    expect(rows.join()).not.toContain(PASSWORD);
  });

  test('refuses a known e-mail in any letter case and creates no company', async () => {
    const {user} = await registerCompany();

    const result = registerCompany({
      email: user.email.toUpperCase(),
      companyName: user.id,
    });

    await expect(result).rejects.toThrow('duplicate_email');
    expect(
      await queryRows('select from companies where name = $1', [user.id]),
    ).toEqual([]);
  });
});

describe('sign-in', () => {
  test('ignores the case of the e-mail and spaces around it', async () => {
    const {user} = await registerCompany();

    const response = await signIn(` ${user.email.toUpperCase()} `);

    expect(response.body.user.id).toBe(user.id);
  });

  test('answers a wrong password and an unknown e-mail alike', async () => {
    const {user} = await registerCompany();

    const response = await signIn(user.email, 'wrong password');

    expect(response.body.error.code).toBe('invalid_credentials');
    expect((await signIn(createEmail())).body).toEqual(response.body);
  });
});

describe('rate limit', () => {
  test('checks only 10 of 12 parallel guesses', async () => {
    const responses = await failSignIns(createEmail(), 12);

    expect(responses.filter(response => response.status === 429)).toHaveLength(
      2,
    );
  });

  test('refuses the right password after 10 failures, with Retry-After', async () => {
    const {user} = await registerCompany();
    await failSignIns(user.email, 10);

    const response = await signIn(user.email);

    expect(response.status).toBe(429);
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(800);
  });

  test('resets the count after a successful sign-in', async () => {
    const {user} = await registerCompany();
    await failSignIns(user.email, 9);
    await signIn(user.email);

    const response = await signIn(user.email);

    expect(response.status).toBe(200);
  });

  test('refuses an address after 100 failures on different e-mails', async () => {
    await Promise.all(Array.from({length: 100}, () => signIn(createEmail())));

    const response = await signIn(createEmail());

    expect(response.status).toBe(429);
  });
});
