import { eq } from 'drizzle-orm';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Queryable } from '../db/connection';
import { type Removal, syncEntries } from '../sync/tables';
import type { Draft } from './rows/draft';
import { getUnformattedText } from './sheets/sheet';

export interface IdentifiedDraft extends Draft {
  /** An id that the owner has never had. */
  itemId: string;
  /** What became of the item that this row last made, if it made one. */
  previousImport: Removal | 'alreadyImported' | null;
}

/**
 * An imported item's id is a hash of its owner and its row's cells, so the row
 * is recognised later whatever the options were and however the item is edited.
 * Sync entries tell which ids were used: they outlive a transfer and a purge.
 */
export async function assignItemIds(
  db: Queryable,
  ownerId: string,
  drafts: Draft[],
): Promise<IdentifiedDraft[]> {
  const entries = await db
    .select({ itemId: syncEntries.itemId, removal: syncEntries.removal })
    .from(syncEntries)
    .where(eq(syncEntries.ownerId, ownerId));
  const removals = new Map(entries.map(entry => [entry.itemId, entry.removal]));
  const occurrenceCounts = new Map<string, number>();

  return drafts.map(draft => {
    // Moving or reformatting a column must not make the rows new.
    const content = JSON.stringify(draft.cells.map(getUnformattedText).sort());
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, occurrence);

    let itemId = createNameBasedUuid(`${occurrence} ${content}`, ownerId);
    let previousImport: IdentifiedDraft['previousImport'] = null;
    // An id is never reused: a row that is added again gets the hash of its last.
    while (removals.has(itemId)) {
      if (previousImport !== 'alreadyImported') {
        previousImport = removals.get(itemId) ?? 'alreadyImported';
      }
      itemId = createNameBasedUuid(itemId, ownerId);
    }
    return { ...draft, itemId, previousImport };
  });
}
