import {randomUUID} from 'node:crypto';
import {and, eq, getTableColumns, gt} from 'drizzle-orm';
import {ApiError} from '../../errors/ApiError.js';
import {passwordResets} from '../../models/credentials.js';
import {users} from '../../models/users.js';
import {MS_PER_DAY} from '../../rules/dates.js';
import {addAuditEntry} from '../common/audit.js';
import {runCommand} from '../common/context.js';
import {getRecord} from '../common/records.js';
import {replacePassword} from './changePassword.js';
import {getActiveAccount} from './getActiveAccount.js';
import {createCodeError, deriveCode, hashCode} from './oneTimeCodes.js';
import {hashPassword} from './passwords.js';

const RESET_LIFETIME_MS = MS_PER_DAY;

/** Replaces the user's earlier reset, if any. */
export async function createPasswordReset(context) {
  const user = await getRecord(context, users, context.params.id, {lock: true});
  if (!user.active) {
    throw new ApiError('user_deactivated', `user ${user.id} is deactivated`);
  }
  const id = randomUUID();
  const expiresAt = new Date(context.now.getTime() + RESET_LIFETIME_MS);
  const codeHash = hashCode(context, deriveCode(context, id));
  await context.db
    .insert(passwordResets)
    .values({
      companyId: user.companyId,
      userId: user.id,
      id,
      codeHash,
      expiresAt,
    })
    .onConflictDoUpdate({
      target: [passwordResets.companyId, passwordResets.userId],
      set: {id, codeHash, expiresAt},
    });
  addAuditEntry(context, {
    table: users,
    recordId: user.id,
    action: 'issue_reset_code',
  });
  return {id, expiresAt};
}

export function addResetCode(context, reset) {
  return {...reset, code: deriveCode(context, reset.id)};
}

/** For the server's operator. The audit entry names the user as its author. */
export async function issueResetCodeByEmail(publicContext, email) {
  const [identity] = await publicContext.db
    .select({companyId: users.companyId, userId: users.id})
    .from(users)
    .where(eq(users.email, email.toLowerCase()));
  if (!identity) {
    throw new ApiError('not_found', `no user has the email ${email}`);
  }
  const context = {
    ...publicContext,
    ...(await getActiveAccount(publicContext.db, identity)),
    params: {id: identity.userId},
  };
  return addResetCode(context, await runCommand(context, createPasswordReset));
}

async function lockPendingReset(context) {
  const {db, body, now} = context;
  const [reset] = await db
    .select(getTableColumns(passwordResets))
    .from(passwordResets)
    .innerJoin(
      users,
      and(
        eq(users.companyId, passwordResets.companyId),
        eq(users.id, passwordResets.userId),
      ),
    )
    .where(
      and(
        eq(users.email, body.email),
        eq(passwordResets.codeHash, hashCode(context, body.code)),
        gt(passwordResets.expiresAt, now),
      ),
    )
    .for('no key update');
  if (!reset) {
    throw createCodeError('reset_code_invalid');
  }
  return reset;
}

export async function resetPassword(publicContext) {
  const {body, ipAddress, attemptLimiter} = publicContext;
  await attemptLimiter.runAttempt(
    {subject: `reset ${body.email}`, ipAddress},
    () => lockPendingReset(publicContext),
  );
  const passwordHash = await hashPassword(body.password);

  return runCommand(publicContext, async context => {
    // A concurrent request may have used the code since the check above.
    const reset = await lockPendingReset(context);
    const account = await getActiveAccount(context.db, reset);
    return replacePassword({...context, ...account}, passwordHash);
  });
}
