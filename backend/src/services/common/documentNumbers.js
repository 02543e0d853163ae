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
      lastNumber: 1,
    })
    .onConflictDoUpdate({
      target: [
        documentCounters.companyId,
        documentCounters.prefix,
        documentCounters.year,
      ],
      set: {lastNumber: sql`${documentCounters.lastNumber} + 1`},
    })
    .returning({lastNumber: documentCounters.lastNumber}),
);

/** Returns the next number without gaps, such as SO-2027-0142. */
export async function allocateDocumentNo({db, company, today}, prefix) {
  const year = Number(today.slice(0, 4));
  const [{lastNumber}] = await incrementCounter(db, {
    companyId: company.id,
    prefix,
    year,
  });
  return `${prefix}-${year}-${String(lastNumber).padStart(4, '0')}`;
}
