import {sumBy} from './collections';

export const MAX_ALLOCATION_COUNT = 100;

/** Spreads `amountFen` over `orders`, first to last. An order that gets nothing has a null amount. */
export function allocateAmount(amountFen, orders) {
  let remainingFen = Number.isInteger(amountFen) ? amountFen : 0;
  return orders.map(({id, orderNo, balanceFen}) => {
    const allocatedFen = Math.min(remainingFen, balanceFen);
    remainingFen -= allocatedFen;
    return {orderId: id, orderNo, amountFen: allocatedFen || null};
  });
}

/** Skips the allocations whose edited amount is empty or not a number. */
export function getAllocatedFen(allocations) {
  return sumBy(allocations, ({amountFen}) =>
    Number.isInteger(amountFen) ? amountFen : 0,
  );
}
