import {randomUUID} from 'node:crypto';
import {passwords} from '../../models/credentials.js';
import {users} from '../../models/users.js';
import {insertRecord} from '../common/records.js';

/** Adds a user to `company`. The audit entry names the new user as its author. */
export async function insertUser(context, company, {passwordHash, ...fields}) {
  const id = randomUUID();
  const user = await insertRecord({...context, company, user: {id}}, users, {
    id,
    ...fields,
  });
  await context.db
    .insert(passwords)
    .values({companyId: company.id, userId: id, passwordHash});
  return user;
}
