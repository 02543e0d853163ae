import {setImmediate} from 'node:timers/promises';

const ITEMS_PER_TURN = 200;

/** Iterates `items`, and lets the event loop serve other requests in between. */
export async function* iterateWithYield(items) {
  let itemCount = 0;
  for (const item of items) {
    yield item;
    itemCount += 1;
    if (itemCount % ITEMS_PER_TURN === 0) {
      await setImmediate();
    }
  }
}
