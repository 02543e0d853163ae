import {sql} from 'drizzle-orm';
import {prepareQuery} from '../../database/prepareQuery.js';
import {documentCounters} from '../../models/documentCounters.js';

const incrementCounter = prepareQuery('increment_document_counter', db =>
  db
    .insert(documentCounters)
    .values({
      companyId: sql.placeholder('companyId'),
      prefix: sql.placeholder('prefix'),
      year: sql.placeholder('year'),
      lastNumber: sql.placeholder('count'),
    })
    .onConflictDoUpdate({
      target: [
        documentCounters.companyId,
        documentCounters.prefix,
        documentCounters.year,
      ],
      set: {
        lastNumber: sql`${documentCounters.lastNumber} + excluded.last_number`,
      },
    })
    .returning({lastNumber: documentCounters.lastNumber}),
);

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
