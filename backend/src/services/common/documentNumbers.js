import {sql} from 'drizzle-orm';
import {prepareStatement} from '../../database/statements.js';
import {documentCounters} from '../../models/documentCounters.js';
import {COMPANY_ID} from './records.js';

const incrementCounter = prepareStatement(sql`
  insert into ${documentCounters} (company_id, prefix, year, last_number)
  values (${COMPANY_ID}, ${sql.placeholder('prefix')}, ${sql.placeholder('year')}, ${sql.placeholder('count')})
  on conflict (company_id, prefix, year)
  do update set last_number = ${documentCounters.lastNumber} + excluded.last_number
  returning last_number as "lastNumber"`);

/** Returns the next `count` numbers without gaps, such as SO-2027-0142. */
export async function allocateDocumentNos({db, company, today}, prefix, count) {
  const year = Number(today.slice(0, 4));
  const [{lastNumber}] = await incrementCounter(db, {
    companyId: company.id,
    prefix,
    year,
    count,
  });
  const firstNumber = lastNumber - count + 1;
  return Array.from(
    {length: count},
    (_, index) =>
      `${prefix}-${year}-${String(firstNumber + index).padStart(4, '0')}`,
  );
}

export async function allocateDocumentNo(context, prefix) {
  const [documentNo] = await allocateDocumentNos(context, prefix, 1);
  return documentNo;
}
