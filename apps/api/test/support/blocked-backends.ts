import type pg from "pg";
import { vi } from "vitest";

/** Waits until locks block `count` statements in the database, and returns their process ids. */
export function waitForBlockedBackends(pool: pg.Pool, count: number) {
  return vi.waitUntil(async () => {
    const { rows } = await pool.query<{ pid: number }>(`select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rows.length >= count && rows.map(({ pid }) => pid);
  }, 30_000);
}
