import {randomBytes, randomUUID} from 'node:crypto';
import {and, eq, gt, inArray, lte, ne} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {refreshTokens} from '../../models/credentials.js';
import {MS_PER_DAY} from '../../rules/dates.js';
import {getPermissions} from '../../rules/permissions.js';
import {formatUser} from '../team/userQueries.js';
import {signAccessToken} from './accessTokens.js';
import {getActiveAccount} from './getActiveAccount.js';
import {hashSecret} from './hashSecret.js';

export const REFRESH_TOKEN_LIFETIME_MS = 60 * MS_PER_DAY;

/** Issues both tokens. `parentToken` is the refresh token being rotated, if any. */
export async function issueSession(context, {user, company}, parentToken) {
  const refreshToken = randomBytes(32).toString('base64url');
  await context.db.insert(refreshTokens).values({
    companyId: company.id,
    userId: user.id,
    familyId: parentToken?.familyId ?? randomUUID(),
    generation: (parentToken?.generation ?? 0) + 1,
    tokenHash: hashSecret(refreshToken),
    expiresAt: new Date(context.now.getTime() + REFRESH_TOKEN_LIFETIME_MS),
  });
  return {
    accessToken: signAccessToken(user, context),
    refreshToken,
    user: {...formatUser(user, user), permissions: getPermissions(user)},
    company,
  };
}

/**
 * A refresh token stays valid until one of its successors is used, so a client
 * that never received the response can send the same token again.
 */
export async function refreshSession(context) {
  const {db, body, now} = context;
  const [token] = await db
    .select()
    .from(refreshTokens)
    .where(
      and(
        eq(refreshTokens.tokenHash, hashSecret(body.refreshToken)),
        gt(refreshTokens.expiresAt, now),
      ),
    );
  if (!token) {
    throw new ApiError(
      'unauthenticated',
      'refreshToken is unknown, expired or replaced',
    );
  }
  const account = await getActiveAccount(db, token);

  await db
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.familyId, token.familyId),
        lte(refreshTokens.generation, token.generation),
        ne(refreshTokens.id, token.id),
      ),
    );
  return issueSession(context, account, token);
}

export async function revokeSession({db, body}) {
  const familyIds = db
    .select({familyId: refreshTokens.familyId})
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashSecret(body.refreshToken)));
  await db
    .delete(refreshTokens)
    .where(inArray(refreshTokens.familyId, familyIds));
}
