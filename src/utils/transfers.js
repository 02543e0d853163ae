import {sumBy} from './collections';

export const MAX_ALLOCATION_COUNT = 100;

/** Spreads `amountFen` over `balancesFen` in their order. A balance that gets nothing gets null. */
export function allocateAmount(amountFen, balancesFen) {
  let remainingFen = Number.isInteger(amountFen) ? amountFen : 0;
  return balancesFen.map(balanceFen => {
    const allocatedFen = Math.max(Math.min(remainingFen, balanceFen), 0);
    remainingFen -= allocatedFen;
    return allocatedFen || null;
  });
}

/** Skips the allocations whose edited amount is empty or not a number. */
export function getAllocatedFen(allocations) {
  return sumBy(allocations, ({amountFen}) =>
    Number.isInteger(amountFen) ? amountFen : 0,
  );
}
