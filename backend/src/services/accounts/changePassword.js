import {and, eq} from 'drizzle-orm';
import {passwords} from '../../models/credentials.js';
import {users} from '../../models/users.js';
import {addAuditEntry} from '../common/audit.js';
import {runCommand} from '../common/context.js';
import {matchCompany} from '../common/records.js';
import {verifyCredentials} from './authenticateUser.js';
import {hashPassword} from './passwords.js';
import {revokeUserAccess} from './revokeUserAccess.js';
import {issueSession} from './sessions.js';

/** Ends every session of `context.user`, and returns a new one. */
export async function replacePassword(context, passwordHash) {
  const {db, user, company} = context;
  const updatedUser = await revokeUserAccess(context, user.id);
  await db
    .update(passwords)
    .set({passwordHash})
    .where(
      and(matchCompany(context, passwords), eq(passwords.userId, user.id)),
    );
  addAuditEntry(context, {
    table: users,
    recordId: user.id,
    action: 'change_password',
  });
  return issueSession(context, {user: updatedUser, company});
}

// Authenticated by the current password and without an opId, because the
// operations table stores a fast hash of each request body.
export async function changePassword(publicContext) {
  const {email, currentPassword, password} = publicContext.body;
  const account = await verifyCredentials(publicContext, {
    email,
    password: currentPassword,
  });
  const passwordHash = await hashPassword(password);
  return runCommand({...publicContext, ...account}, context =>
    replacePassword(context, passwordHash),
  );
}
