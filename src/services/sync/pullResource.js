import {subDays} from 'date-fns/subDays';

const PAGE_SIZE = 500;
export const CACHE_WINDOW_DAYS = 90;
// A full pull drops the rows that have left the cache window.
const PRUNE_INTERVAL_DAYS = 7;

function getTimeDaysAgo(dayCount) {
  return subDays(new Date(), dayCount).toISOString();
}

function getCheckpoint({syncedAt, scopeVersion}) {
  return {syncedAt, scopeVersion};
}

function needsFullPull({cache, hasCacheWindow}) {
  return (
    cache.replacedAt === null ||
    (hasCacheWindow && cache.replacedAt < getTimeDaysAgo(PRUNE_INTERVAL_DAYS))
  );
}

/** `resource.fullPull` keeps the pages received, so a retry continues after them. */
async function pullAllRecords(resource, onPage) {
  const {api, cache, hasCacheWindow} = resource;
  if (!resource.fullPull) {
    cache.beginReplacement();
    resource.fullPull = {
      records: [],
      activeSince: hasCacheWindow
        ? getTimeDaysAgo(CACHE_WINDOW_DAYS)
        : undefined,
    };
  }
  const {fullPull} = resource;
  do {
    const {activeSince, cursor} = fullPull;
    const page = await api.listRecords({activeSince, cursor, limit: PAGE_SIZE});
    fullPull.checkpoint ??= getCheckpoint(page);
    fullPull.records.push(...page.items);
    fullPull.cursor = page.nextCursor;
    onPage(page);
  } while (fullPull.cursor);
  resource.fullPull = null;
  cache.replaceRecords(fullPull.records, fullPull.checkpoint);
}

/** Resolves to false, with the checkpoint unchanged, if the user's scope has changed. */
async function pullChangedRecords({api, cache}) {
  const updatedSince = cache.checkpoint.syncedAt;
  let checkpoint;
  let cursor;
  do {
    const page = await api.listRecords({
      updatedSince,
      cursor,
      limit: PAGE_SIZE,
    });
    if (page.scopeVersion !== cache.scopeVersion) {
      return false;
    }
    checkpoint ??= getCheckpoint(page);
    cache.putRecords(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  cache.setCheckpoint(checkpoint);
  return true;
}

/** Brings a resource's cache up to date. Calls `onPage` with each page of a full pull. */
export async function pullResource(resource, onPage) {
  if (resource.fullPull) {
    // Its first pages may be old, so the pull of changes below still runs.
    await pullAllRecords(resource, onPage);
  }
  if (needsFullPull(resource) || !(await pullChangedRecords(resource))) {
    await pullAllRecords(resource, onPage);
  }
}
