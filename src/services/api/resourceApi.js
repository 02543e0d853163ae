export const MAX_PAGE_SIZE = 500;

/**
 * @template Record, CreateBody, UpdateBody
 * @typedef {object} ResourceApi
 * @property {(query: object) => Promise<{items: Record[], nextCursor: string | null, syncedAt: string, scopeVersion: number}>} listRecords
 * @property {(id: string) => Promise<Record>} getRecord
 * @property {(body: CreateBody) => Promise<Record>} createRecord
 * @property {(id: string, body: UpdateBody) => Promise<Record>} updateRecord
 * @property {(id: string, action: string, body: object) => Promise<Record>} postAction
 */

/** The calls that the resources of the API have in common. */
export function createResourceApi(client, path) {
  return {
    listRecords: query => client.get(path, query),
    getRecord: id => client.get(`${path}/${encodeURIComponent(id)}`),
    createRecord: body => client.post(path, body),
    updateRecord: (id, body) => client.patch(`${path}/${id}`, body),
    postAction: (id, action, body) =>
      client.post(`${path}/${id}/${action}`, body),
  };
}

/** The items of all pages. `fetchPage(cursor)` resolves to one page. */
export async function fetchAllItems(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
