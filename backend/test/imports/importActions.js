import {randomUUID} from 'node:crypto';
import readExcelFile from 'read-excel-file/universal';
import {expect} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {importResponse} from '../../src/schemas/imports.js';

/** `content` is a Buffer, or the lines of a CSV file. */
export function uploadFile(
  client,
  resource,
  content,
  {dryRun, ...fields} = {},
) {
  const bytes = Array.isArray(content)
    ? Buffer.from(content.join('\n'))
    : content;
  return client
    .buildRequest('post', `/imports/${resource}`)
    .query({dryRun})
    .field({opId: randomUUID(), ...fields})
    .attach('file', bytes, 'upload');
}

export async function importFile(...uploadArguments) {
  const {body} = await uploadFile(...uploadArguments);
  expect(body).toEqual(importResponse.safeParse(body).data);
  return body;
}

export function listErrors({errors}) {
  return errors.map(({rowNumber, columnName, code}) => [
    rowNumber,
    columnName,
    code,
  ]);
}

export async function listItems(client, path, query) {
  const {items} = await client.read(path, query);
  return items.toSorted((first, second) =>
    first.searchKey?.localeCompare(second.searchKey),
  );
}

export async function downloadFile(client, path, query) {
  const response = await client
    .buildRequest('get', path)
    .query(query)
    .responseType('blob')
    .expect(200);
  return response.body;
}

export async function readFirstSheet(bytes) {
  const [{data}] = await readExcelFile(bytes);
  return data;
}

export function buildWorkbook(rows) {
  return writeExcelFile(rows, {dateFormat: 'yyyy/m/d'}).toBuffer();
}
