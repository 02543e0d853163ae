import {and, eq, sql} from 'drizzle-orm';
import {prepareQuery} from '../../database/prepareQuery.js';
import {ApiError} from '../../errors/ApiError.js';
import {companies} from '../../models/companies.js';
import {users} from '../../models/users.js';

const selectAccount = prepareQuery('select_account', db =>
  db
    .select({user: users, company: companies})
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(
        eq(users.companyId, sql.placeholder('companyId')),
        eq(users.id, sql.placeholder('userId')),
      ),
    ),
);

/** Returns `{user, company}`. An undefined `tokenVersion` is not checked. */
export async function getActiveAccount(db, {companyId, userId, tokenVersion}) {
  const [account] = await selectAccount(db, {companyId, userId});
  if (!account) {
    throw new ApiError('unauthenticated', `user ${userId} does not exist`);
  }
  if (!account.user.active) {
    throw new ApiError('account_deactivated', `user ${userId} is deactivated`);
  }
  if (
    tokenVersion !== undefined &&
    tokenVersion !== account.user.tokenVersion
  ) {
    throw new ApiError(
      'unauthenticated',
      `tokenVersion ${tokenVersion} of user ${userId} is revoked`,
    );
  }
  return account;
}
