import {isExpired, MS_PER_DAY} from './dates.js';

const OVERDUE_BUCKETS = [
  {name: 'days1To30', minDayCount: 1},
  {name: 'days31To60', minDayCount: 31},
  {name: 'days61To90', minDayCount: 61},
  {name: 'daysOver90', minDayCount: 91},
];

export const AGEING_BUCKETS = [
  'notDue',
  ...OVERDUE_BUCKETS.map(bucket => bucket.name),
];

const EMPTY_BUCKETS = Object.fromEntries(AGEING_BUCKETS.map(name => [name, 0]));

/** Splits the balances of `orders` by days overdue. Goods that have not moved are not due. */
export function getAgeing(orders, today) {
  const fenByBucket = {...EMPTY_BUCKETS};
  const todayTime = Date.parse(today);
  let totalFen = 0;
  for (const {balanceFen, dueFen, dueOn} of orders) {
    totalFen += balanceFen;
    if (isExpired(dueOn, today)) {
      const dayCount = (todayTime - Date.parse(dueOn)) / MS_PER_DAY;
      const {name} = OVERDUE_BUCKETS.findLast(
        bucket => dayCount >= bucket.minDayCount,
      );
      fenByBucket[name] += dueFen;
      fenByBucket.notDue += balanceFen - dueFen;
    } else {
      fenByBucket.notDue += balanceFen;
    }
  }
  return {totalFen, fenByBucket};
}
