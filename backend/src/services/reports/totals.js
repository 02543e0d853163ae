import {count, sql} from 'drizzle-orm';

/** The selection of a `{count, amountFen}` total over `amountColumn`. */
export function selectTotal(amountColumn) {
  return {
    count: count(),
    amountFen: sql`coalesce(sum(${amountColumn}), 0)`.mapWith(Number),
  };
}
