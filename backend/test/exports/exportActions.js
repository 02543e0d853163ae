import {readWorkbook} from '../support/workbooks.js';

async function readSheets(request) {
  const {body} = await request.responseType('blob').expect(200);
  return readWorkbook(body);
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
