import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import type { Queryable } from './connection';

// PostgreSQL accepts at most 65,535 parameters in one statement.
const ROWS_PER_STATEMENT = 1000;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await db.insert(table).values(batch);
  }
}
