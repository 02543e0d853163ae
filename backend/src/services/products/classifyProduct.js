import {readFile} from 'node:fs/promises';
import {parse as parseCsv} from 'csv-parse/sync';
import {findCandidates, indexKinds} from '../../rules/classification.js';

const TABLE_URL = new URL('../../../data/product-kinds.csv', import.meta.url);

let terms;

export async function readProductKinds() {
  const rows = parseCsv(await readFile(TABLE_URL), {columns: true});
  return rows.map(row => ({
    ...row,
    catalogCode: row.catalogCode || null,
    deviceClasses: row.deviceClasses.split('|'),
    otherNames: row.otherNames.split('|').filter(Boolean),
  }));
}

export async function classifyProduct({query}) {
  terms ??= indexKinds(await readProductKinds());
  const candidates = findCandidates(terms, query.q);
  const {
    specialty = null,
    deviceClass = null,
    catalogCode = null,
  } = candidates[0] ?? {};
  return {specialty, deviceClass, catalogCode, candidates};
}
