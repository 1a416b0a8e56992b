import { and, lte, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { isAnyOf } from '../db/columns';
import { insertRows } from '../db/insert-rows';
import type { Transaction } from '../db/transaction';
import { addTime } from '../time';
import { files, strayFiles } from './tables';

/** Longer than any upload can take. */
const STRAY_FILE_GRACE_HOURS = 1;

/** Deletes the matching rows of `files`, and their bytes once `tx` has committed. */
export async function eraseFiles(
  tx: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  const erased = await tx.db
    .delete(files)
    .where(and(...conditions))
    .returning({ storageKey: files.storageKey });
  const storageKeys = erased.map(file => file.storageKey);
  await insertRows(
    tx.db,
    strayFiles,
    storageKeys.map(storageKey => ({ storageKey, listedAt: tx.now })),
  );
  tx.runAfterCommit(context =>
    removeStrayFiles(context, isAnyOf(strayFiles.storageKey, storageKeys)),
  );
}

export function removeStrayFiles(
  context: ServerContext,
  condition: SQL,
): Promise<void> {
  // Deleting first waits for a commit in progress that takes a file off the list.
  return context.db.transaction(async db => {
    for (const { storageKey } of await db
      .delete(strayFiles)
      .where(condition)
      .returning()) {
      await context.fileStore.removeFile(storageKey);
    }
  });
}

/** Removes what a crashed process left on disk. */
export async function sweepStrayFiles(context: ServerContext): Promise<void> {
  const threshold = addTime(
    context.clock.getNow(),
    -STRAY_FILE_GRACE_HOURS,
    'hour',
  );
  await removeStrayFiles(context, lte(strayFiles.listedAt, threshold));
  await context.fileStore.removeIncomingFilesBefore(new Date(threshold));
}
