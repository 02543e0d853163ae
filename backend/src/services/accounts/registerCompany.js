import {companies} from '../../models/companies.js';
import {addAuditEntry} from '../common/audit.js';
import {runCommand} from '../common/context.js';
import {insertUser} from './insertUser.js';
import {hashPassword} from './passwords.js';
import {issueSession} from './sessions.js';

export async function registerCompany(publicContext) {
  const {body, ipAddress, attemptLimiter} = publicContext;
  const {companyName, licenceNo, displayName, email, password} = body;
  // A refused registration counts too, because duplicate_email reveals an account.
  await attemptLimiter.countRegistration(ipAddress);
  const passwordHash = await hashPassword(password);

  return runCommand(publicContext, async context => {
    const values = {name: companyName, licenceNo};
    const [company] = await context.db
      .insert(companies)
      .values({...values, createdAt: context.now})
      .returning();
    const user = await insertUser(context, company, {
      displayName,
      email,
      passwordHash,
      role: 'manager',
    });
    addAuditEntry(
      {...context, user, company},
      {table: companies, recordId: company.id, action: 'create', values},
    );
    return issueSession(context, {user, company});
  });
}
