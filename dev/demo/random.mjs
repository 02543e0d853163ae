const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that every load gives the same company. */
export function createRandom(seed) {
  let state = seed;

  function getInteger(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  function getItem(items) {
    return items[getInteger(0, items.length - 1)];
  }

  return {
    getInteger,
    getItem,
    /** Up to `maxCount` distinct items. */
    getItems: (items, maxCount) => [
      ...new Set(Array.from({length: maxCount}, () => getItem(items))),
    ],
    getDigits: length => Array.from({length}, () => getInteger(0, 9)).join(''),
  };
}
