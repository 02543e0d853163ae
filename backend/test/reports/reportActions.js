import {sumBy} from '../../src/rules/collections.js';

/** Every item of a paged list, read two at a time. */
export async function readAllItems(client, path, query = {}) {
  const page = await client.read(path, {...query, limit: 2});
  if (!page.nextCursor) {
    return page.items;
  }
  const nextQuery = {...query, cursor: page.nextCursor};
  return [...page.items, ...(await readAllItems(client, path, nextQuery))];
}

export async function sumList(client, path, query) {
  return sumBy(await readAllItems(client, path, query), item => item.amountFen);
}
