import { once } from 'node:events';
import { destination } from 'pino';
import { startHttpServer } from './http/http-server';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { closeContext, openContext } from './open-context';
import { parseSettings } from './settings';
import { systemClock } from './time';

// Buffered, because one write for each request costs a twentieth of a check.
const logger = createLogger(
  'info',
  destination({ sync: false, minLength: 4096, periodicFlush: 200 }),
);

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const context = await openContext({ settings, clock: systemClock, logger });
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  const worker = startWorker(context);
  const httpServer = await startHttpServer(context);
  logger.info({ port: httpServer.port }, 'listening');

  await stopSignal;
  logger.info('stopping');
  await Promise.all([httpServer.stop(), worker.stop()]);
  await closeContext(context);
  // During a database outage, a library's reconnection timer can outlive its close.
  process.exit();
}

runServer().catch((error: unknown) => {
  logger.fatal({ error }, 'server failed');
  process.exit(1);
});
