import {and, eq, getTableColumns} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {passwords} from '../../models/credentials.js';
import {users} from '../../models/users.js';
import {getActiveAccount} from './getActiveAccount.js';
import {verifyPassword} from './passwords.js';
import {deleteExpiredTokens, issueSession} from './sessions.js';

async function getAccountByCredentials(db, {email, password}) {
  const [credentials] = await db
    .select({...getTableColumns(passwords), tokenVersion: users.tokenVersion})
    .from(users)
    .innerJoin(
      passwords,
      and(
        eq(passwords.companyId, users.companyId),
        eq(passwords.userId, users.id),
      ),
    )
    .where(eq(users.email, email));
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return getActiveAccount(db, credentials);
}

/** Returns the account of `credentials`. Failures count toward the attempt limit. */
export function verifyCredentials(
  {db, ipAddress, attemptLimiter},
  credentials,
) {
  return attemptLimiter.runAttempt(
    {subject: credentials.email, ipAddress},
    () => getAccountByCredentials(db, credentials),
  );
}

export async function authenticateUser(context) {
  const account = await verifyCredentials(context, context.body);
  await deleteExpiredTokens(context, account.user);
  return issueSession(context, account);
}
