import {eq} from 'drizzle-orm';
import {companies} from '../../models/companies.js';
import {users} from '../../models/users.js';
import {addAuditEntry} from '../common/audit.js';
import {assertVersion, matchCompany} from '../common/records.js';

export async function lockCompany({db, company}) {
  const [lockedCompany] = await db
    .select()
    .from(companies)
    .where(eq(companies.id, company.id))
    .for('no key update');
  return lockedCompany;
}

export async function updateCompany(context) {
  const {db, now} = context;
  const {version, ...changes} = context.body;
  const company = await lockCompany(context);
  assertVersion(company, version);

  const [updatedCompany] = await db
    .update(companies)
    .set({...changes, version: company.version + 1})
    .where(eq(companies.id, company.id))
    .returning();
  addAuditEntry(context, {
    table: companies,
    recordId: company.id,
    action: 'update',
    previousValues: company,
    values: changes,
  });
  // A device reloads its account, which includes the company, when it pulls its own user.
  await db
    .update(users)
    .set({updatedAt: now})
    .where(matchCompany(context, users));
  return updatedCompany;
}
