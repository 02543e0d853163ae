import {getUniqueValues, groupBy} from '../../rules/collections.js';
import {normalizeName} from '../../spreadsheets/cellText.js';
import {getRecords, matchCompany} from '../common/records.js';

/**
 * Locks the customers or partners that `rows` name, and returns
 * `findCandidates(row)`. A row matches by name. An unknown name matches by
 * social credit code, unless another row names that record.
 */
export async function lockCounterparties(context, table, rows) {
  const storedRecords = await context.db
    .select({id: table.id, name: table.name, code: table.socialCreditCode})
    .from(table)
    .where(matchCompany(context, table));
  const rowNames = new Set(rows.map(row => normalizeName(row.values.name)));
  const recordsByName = groupBy(storedRecords, ({name}) => normalizeName(name));
  const recordsByCode = groupBy(
    storedRecords.filter(
      ({name, code}) => code && !rowNames.has(normalizeName(name)),
    ),
    ({code}) => normalizeName(code),
  );

  function findIds({values: {name, socialCreditCode = ''}}) {
    const records =
      recordsByName.get(normalizeName(name)) ??
      recordsByCode.get(normalizeName(socialCreditCode)) ??
      [];
    return records.map(record => record.id);
  }

  const recordById = await getRecords(
    context,
    table,
    getUniqueValues(rows.flatMap(findIds)),
    {lock: true},
  );
  return row => findIds(row).map(id => recordById.get(id));
}

/** Applies each of `preferences` in turn, unless it would leave no candidate. */
export function narrowCandidates(candidates, preferences) {
  return preferences.reduce((remaining, isPreferred) => {
    const preferred = remaining.length > 1 ? remaining.filter(isPreferred) : [];
    return preferred.length > 0 ? preferred : remaining;
  }, candidates);
}
