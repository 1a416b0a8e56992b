import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { itemRecordSchema as schema } from '../items/relations';
import { createPool } from './pool';

export type Database = NodePgDatabase<typeof schema> & { $client: Pool };

/** The pool, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT, typeof schema>;

export function connectDatabase(
  connectionString: string,
  logger: Logger,
): Database {
  return drizzle({
    client: createPool(connectionString, logger),
    schema,
    casing: 'snake_case',
  });
}
