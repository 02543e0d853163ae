import {subDays} from 'date-fns/subDays';

const PAGE_SIZE = 500;
export const CACHE_WINDOW_DAYS = 90;

/** Calls `handlePage` with each page, and returns the checkpoint of the first. */
async function fetchPages(api, query, handlePage) {
  let page = await api.listRecords({...query, limit: PAGE_SIZE});
  const checkpoint = {syncedAt: page.syncedAt, scopeVersion: page.scopeVersion};
  handlePage(page);
  while (page.nextCursor) {
    page = await api.listRecords({
      ...query,
      limit: PAGE_SIZE,
      cursor: page.nextCursor,
    });
    handlePage(page);
  }
  return checkpoint;
}

async function pullAllRecords({api, cache, hasCacheWindow}) {
  const activeSince = hasCacheWindow
    ? subDays(new Date(), CACHE_WINDOW_DAYS).toISOString()
    : undefined;
  const records = [];
  const checkpoint = await fetchPages(api, {activeSince}, page =>
    records.push(...page.items),
  );
  cache.replaceRecords(records);
  cache.setCheckpoint(checkpoint);
}

/** Brings a resource's cache up to date, and replaces it if the user's scope has changed. */
export async function pullResource(resource) {
  const {api, cache} = resource;
  if (cache.checkpoint) {
    const {syncedAt, scopeVersion} = cache.checkpoint;
    const checkpoint = await fetchPages(api, {updatedSince: syncedAt}, page =>
      cache.putRecords(page.items),
    );
    if (checkpoint.scopeVersion === scopeVersion) {
      cache.setCheckpoint(checkpoint);
    } else {
      await pullAllRecords(resource);
    }
  } else {
    await pullAllRecords(resource);
  }
  await cache.persistChanges();
}
