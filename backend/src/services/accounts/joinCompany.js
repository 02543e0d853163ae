import {and, eq} from 'drizzle-orm';
import {companies} from '../../models/companies.js';
import {invites} from '../../models/invites.js';
import {runCommand} from '../common/context.js';
import {updateRecord} from '../common/records.js';
import {matchPendingInvites} from '../team/invites.js';
import {insertUser} from './insertUser.js';
import {createCodeError, hashCode} from './oneTimeCodes.js';
import {hashPassword} from './passwords.js';
import {issueSession} from './sessions.js';

async function lockPendingInvite(context) {
  const {db, body, now} = context;
  const [invite] = await db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.codeHash, hashCode(context, body.code)),
        matchPendingInvites(now),
      ),
    )
    .for('no key update');
  if (!invite) {
    throw createCodeError('invite_invalid');
  }
  return invite;
}

export async function joinCompany(publicContext) {
  const {body, ipAddress, attemptLimiter} = publicContext;
  const {displayName, email, password} = body;
  await attemptLimiter.runAttempt({subject: `join ${email}`, ipAddress}, () =>
    lockPendingInvite(publicContext),
  );
  const passwordHash = await hashPassword(password);

  return runCommand(publicContext, async context => {
    // A concurrent request may have used the invite since the check above.
    const invite = await lockPendingInvite(context);
    const [company] = await context.db
      .select()
      .from(companies)
      .where(eq(companies.id, invite.companyId));
    const user = await insertUser(context, company, {
      displayName,
      email,
      passwordHash,
      role: invite.role,
    });
    await updateRecord({...context, user, company}, invites, invite, {
      usedBy: user.id,
    });
    return issueSession(context, {user, company});
  });
}
