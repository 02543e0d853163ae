import readExcelFile from 'read-excel-file/node';

/** Returns each sheet as an array of `{header: cell}` objects. */
async function readSheets(request) {
  const {body} = await request.responseType('blob').expect(200);
  const sheets = await readExcelFile(body);
  return sheets.map(({data: [headers, ...rows]}) =>
    rows.map(row =>
      Object.fromEntries(headers.map((header, index) => [header, row[index]])),
    ),
  );
}

export function exportQuery(client, name, query) {
  return readSheets(
    client
      .buildRequest('get', `/exports/${name}`)
      .query({language: 'en', ...query}),
  );
}

export function exportSelection(client, name, records, language = 'en') {
  return readSheets(
    client
      .buildRequest('post', `/exports/${name}`)
      .query({language})
      .send({ids: records.map(record => record.id)}),
  );
}
