import {sql} from 'drizzle-orm';
import {expect} from 'vitest';
import {queryRows} from './companyData.js';

const TIMEOUT_MS = 10_000;

/** Resolves once another connection waits for a lock of the transaction `db`. */
export async function waitUntilBlocking(db) {
  const {rows} = await db.execute(sql`select pg_backend_pid() as pid`);
  const selectBlockedConnections = () =>
    queryRows(
      'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [rows[0].pid],
    );
  await expect
    .poll(selectBlockedConnections, {timeout: TIMEOUT_MS})
    .not.toEqual([]);
}
