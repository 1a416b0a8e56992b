import { mapValues } from 'es-toolkit';
import { parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import { sweepStrayFiles } from '../files/erase-files';
import { purgeDeletedItems } from '../items/deleted-items';
import { unwrapQueryError } from '../logger';
import { mailReport } from '../moderation/reports';
import { mailNotice } from '../notices/deliver-notices';
import { sendReminders } from '../notices/reminders';
import { expireTransfers } from '../transfers/offer-transfer';
import { deleteExpiredRows } from './delete-expired-rows';
import type { RowJobName } from './enqueue-job';
import { superviseRunner } from './supervise-runner';
import { createWorkerLogger } from './worker-logger';

const JOB_CONCURRENCY = 3;

type Job = (context: ServerContext, rowId: string) => Promise<void>;

/** Each scheduled job handles whatever is due, so a missed run needs no backfill. */
const SCHEDULES = {
  expireTransfers: '* * * * *',
  sendReminders: '* * * * *',
  purgeDeletedItems: '10 * * * *',
  deleteExpiredRows: '20 * * * *',
  sweepStrayFiles: '30 * * * *',
};

const JOBS: Record<RowJobName | keyof typeof SCHEDULES, Job> = {
  mailNotice,
  mailReport,
  expireTransfers,
  sendReminders,
  purgeDeletedItems,
  deleteExpiredRows,
  sweepStrayFiles,
};

function createTask(context: ServerContext, job: Job): Task {
  return async payload => {
    try {
      await job(context, (payload as { rowId: string }).rowId);
    } catch (error) {
      // The worker logs and stores the message of whatever is thrown.
      throw unwrapQueryError(error);
    }
  };
}

export function createWorkerOptions(context: ServerContext): RunnerOptions {
  return {
    pgPool: context.db.$client,
    logger: createWorkerLogger(context.logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: mapValues(JOBS, job => createTask(context, job)),
  };
}

const CRON_ITEMS = parseCronItems(
  Object.entries(SCHEDULES).map(([task, match]) => ({
    task,
    match,
    options: { maxAttempts: 1 },
  })),
);

/** Runs jobs until `stop`, which waits for those in progress. */
export function startWorker(context: ServerContext): { stop(): Promise<void> } {
  const stopController = new AbortController();
  const supervision = superviseRunner(
    context,
    { ...createWorkerOptions(context), parsedCronItems: CRON_ITEMS },
    stopController.signal,
  );
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
