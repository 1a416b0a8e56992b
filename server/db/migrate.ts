import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import type { Database } from './connection';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

export async function migrateDatabase(
  db: Database,
  logger: Logger,
): Promise<void> {
  // This transaction only holds the lock, so that processes migrate one at a time.
  await db.transaction(async lockHolder => {
    await lockHolder.execute(
      sql`select pg_advisory_xact_lock(hashtext('migrations'))`,
    );
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({
      pgPool: db.$client,
      logger: createWorkerLogger(logger),
    });
  });
}
