import { expect } from '@playwright/test';

/** Runs a statement in an open transaction, whose locks pause the server at a known point. */
export async function holdLock(server, text, values = []) {
  const client = await server.context.db.$client.connect();
  await client.query('begin');
  await client.query(text, values);
  const findBlockedQueries = () =>
    server.runQuery(
      'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [client.processID],
    );

  return {
    waitForBlockedQuery: () => expect.poll(findBlockedQueries).not.toEqual([]),
    async commit() {
      await client.query('commit');
      client.release();
    },
  };
}
