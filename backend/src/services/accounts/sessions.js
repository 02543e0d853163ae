import {randomBytes, randomUUID} from 'node:crypto';
import {and, eq, gt, lte, ne, sql} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {refreshTokens} from '../../models/credentials.js';
import {MS_PER_DAY} from '../../rules/dates.js';
import {getPermissions} from '../../rules/permissions.js';
import {runCommand} from '../common/context.js';
import {formatUser} from '../team/userQueries.js';
import {signAccessToken} from './accessTokens.js';
import {getActiveAccount} from './getActiveAccount.js';
import {hashSecret} from './hashSecret.js';

export const REFRESH_TOKEN_LIFETIME_MS = 60 * MS_PER_DAY;

export async function deleteExpiredTokens({db, now}, user) {
  await db
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.companyId, user.companyId),
        eq(refreshTokens.userId, user.id),
        lte(refreshTokens.expiresAt, now),
      ),
    );
}

/** Issues both tokens. `parentToken` is the refresh token being rotated, if any. */
export async function issueSession(context, {user, company}, parentToken) {
  const refreshToken = randomBytes(32).toString('base64url');
  await context.db.insert(refreshTokens).values({
    companyId: company.id,
    userId: user.id,
    familyId: parentToken?.familyId ?? randomUUID(),
    generation: (parentToken?.generation ?? 0) + 1,
    tokenVersion: user.tokenVersion,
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
 * Returns the token's familyId, locked until the transaction ends. Otherwise a
 * logout would miss the successor that a concurrent refresh inserts.
 */
async function lockTokenFamily(db, refreshToken) {
  const {familyId, tokenHash} = refreshTokens;
  const [token] = await db
    .select({
      familyId,
      lock: sql`pg_advisory_xact_lock(hashtextextended(${familyId}::text, 0))`,
    })
    .from(refreshTokens)
    .where(eq(tokenHash, hashSecret(refreshToken)));
  return token?.familyId;
}

async function rotateRefreshToken(context) {
  const {db, body, now} = context;
  await lockTokenFamily(db, body.refreshToken);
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

/**
 * A refresh token stays valid until one of its successors is used, so a client
 * that never received the response can send the same token again.
 */
export function refreshSession(context) {
  return runCommand(context, rotateRefreshToken);
}

export function revokeSession(context) {
  return runCommand(context, async ({db, body}) => {
    const familyId = await lockTokenFamily(db, body.refreshToken);
    if (familyId) {
      await db
        .delete(refreshTokens)
        .where(eq(refreshTokens.familyId, familyId));
    }
  });
}
