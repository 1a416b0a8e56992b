import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/transaction';

export type RowJobName = 'mailNotice' | 'mailReport';

/** Queues a job about one row. It exists only if `tx` commits. */
export async function enqueueJob(
  tx: Transaction,
  name: RowJobName,
  rowId: string,
  delaySeconds: number,
): Promise<void> {
  await tx.db.execute(
    sql`select graphile_worker.add_job(
          ${name}, ${JSON.stringify({ rowId })}::json, run_at => now() + make_interval(secs => ${delaySeconds})
        )`,
  );
}
