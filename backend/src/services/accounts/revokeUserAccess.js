import {and, eq} from 'drizzle-orm';
import {incrementBy} from '../../database/insertRows.js';
import {passwordResets} from '../../models/credentials.js';
import {users} from '../../models/users.js';
import {matchCompany, updateDerivedValues} from '../common/records.js';

/** Invalidates the user's access tokens, refresh tokens and reset code. Returns the user. */
export async function revokeUserAccess(context, userId) {
  await context.db
    .delete(passwordResets)
    .where(
      and(
        matchCompany(context, passwordResets),
        eq(passwordResets.userId, userId),
      ),
    );
  return updateDerivedValues(context, users, userId, {
    tokenVersion: incrementBy(1),
  });
}
