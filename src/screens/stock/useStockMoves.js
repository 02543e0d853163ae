import {useState} from 'react';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';

/** The moves of `{productId}` or `{batchId}`: the cached latest page, and older ones on demand. */
export function useStockMoves(filter) {
  const {stock} = useStores();
  const result = useServerQuery(stock.getLatestMovesQuery(filter));
  const [history, setHistory] = useState(null);
  const latestPage = result.data;
  // A new move shifts the end of the latest page, which would leave a gap.
  const olderPages =
    history && history.startCursor === latestPage?.nextCursor
      ? history.pages
      : [];
  const pages = latestPage ? [latestPage, ...olderPages] : [];
  const nextCursor = pages.at(-1)?.nextCursor;

  async function loadOlderMoves() {
    const page = await stock.fetchMovePage(filter, nextCursor);
    setHistory({
      startCursor: latestPage.nextCursor,
      pages: [...olderPages, page],
    });
  }

  return {
    result,
    moves: pages.flatMap(page => page.items),
    hasOlderMoves: Boolean(nextCursor),
    loadOlderMoves,
  };
}
