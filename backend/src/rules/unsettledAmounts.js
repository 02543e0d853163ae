import {getAgeing} from './ageing.js';
import {sumBy} from './collections.js';

function isOwed({status, balanceFen}) {
  return ['approved', 'fulfilled'].includes(status) && balanceFen > 0;
}

/** What `orders` owe, in total and under each ageing bucket, and their deposits and refunds due. */
export function getUnsettledAmounts(orders, today) {
  const {totalFen, fenByBucket} = getAgeing(orders.filter(isOwed), today);
  return {
    owedFen: totalFen,
    ...fenByBucket,
    depositFen: sumBy(orders, ({status, paidFen}) =>
      status === 'submitted' ? paidFen : 0,
    ),
    refundDueFen: sumBy(orders, ({balanceFen}) => Math.max(-balanceFen, 0)),
  };
}
