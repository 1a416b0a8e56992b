import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(connectionString: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
  });
  // An 'error' event without a listener would end the process. The pool emits
  // those of idle clients; a client that is checked out emits its own.
  const logError = (error: Error): void =>
    logger.warn({ error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  releaseDisconnectedClients(pool);
  return pool;
}

/**
 * Drizzle never releases a client whose BEGIN fails, nor does the socket.io
 * adapter release its lost LISTEN client. Each outage would shrink the pool.
 */
function releaseDisconnectedClients(pool: Pool): void {
  const checkedOutClients = new WeakSet<PoolClient>();
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('end', () => {
      if (checkedOutClients.has(client)) {
        client.release(true);
        // A holder that does release it must not fail with a double release.
        client.release = noop;
      }
    });
  });
}
