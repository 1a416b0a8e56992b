import { setImmediate } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_SECONDS = 10;

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  // Stale statistics can make a sync page look costly enough to compile.
  'jit=off',
  // By default a host that vanishes would keep its users locked for two hours.
  `tcp_keepalives_idle=${KEEPALIVE_DELAY_SECONDS}`,
  `tcp_keepalives_interval=${KEEPALIVE_DELAY_SECONDS}`,
];

export function createPool(connectionString: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_SECONDS * 1000,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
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
    client.on('end', async () => {
      // graphile-worker releases its own LISTEN client, and must get there first.
      await setImmediate();
      if (checkedOutClients.has(client)) {
        client.release(true);
        // A holder that does release it must not fail with a double release.
        client.release = noop;
      }
    });
  });
}
