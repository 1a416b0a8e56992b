import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';

const RESTART_DELAY_MS = 1000;

/**
 * A runner that cannot record a job's result shuts down and leaves the job locked
 * for four hours. This unlocks its jobs and starts another, until `signal` aborts.
 */
export async function superviseRunner(
  { db, logger }: ServerContext,
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  const events: WorkerEvents = new EventEmitter();
  const poolIds: string[] = [];
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));

  while (!signal.aborted) {
    try {
      await db.execute(
        sql`select graphile_worker.force_unlock_workers(${sql.param(poolIds)})`,
      );
      const runner = await run({ ...options, events });
      await Promise.race([runner.promise, stopRequest]);
      if (!signal.aborted) {
        throw new Error('The runner shut down by itself');
      }
      await runner.stop();
    } catch (error) {
      logger.warn({ error }, 'job runner stopped');
      await Promise.race([setTimeout(RESTART_DELAY_MS), stopRequest]);
    }
  }
}
