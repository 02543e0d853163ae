import {useState} from 'react';
import {useServerQuery} from './useServerQuery';
import {useStores} from './useStores';

/**
 * A list that the server pages from newest to oldest: the cached latest page,
 * and older ones on demand. `query` is `{key, fetch(cursor?)}`.
 */
export function usePagedQuery(query) {
  const {sync} = useStores();
  const result = useServerQuery(query);
  const [history, setHistory] = useState(null);
  const latestPage = result.data;
  // A new item shifts the end of the latest page, which would leave a gap.
  const historyKey = `${query.key}/${latestPage?.nextCursor}`;
  const olderPages = history?.key === historyKey ? history.pages : [];
  const pages = latestPage ? [latestPage, ...olderPages] : [];
  const nextCursor = pages.at(-1)?.nextCursor;

  async function loadOlderItems() {
    sync.assertOnline();
    const page = await query.fetch(nextCursor);
    setHistory({key: historyKey, pages: [...olderPages, page]});
  }

  return {
    ...result,
    items: pages.flatMap(page => page.items),
    hasOlderItems: Boolean(nextCursor),
    loadOlderItems,
  };
}
