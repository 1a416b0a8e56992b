import { idSchema } from '@kitwarden/contract/ids';
import type { SyncPage } from '@kitwarden/contract/sync';
import { and, eq, gt } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { type UserRow, users } from '../accounts/tables';
import type { UserContext } from '../context';
import type { Queryable } from '../db/connection';
import { requireFound } from '../http/api-error';
import { loadItems } from '../items/load-items';
import { listKits } from '../kits/kits';
import { syncCheckpoints, syncEntries } from './tables';

const SYNC_PAGE_SIZE = 200;
const CURSOR_FORMAT = /^(\d{1,15})_(.+)$/;

function formatCursor(version: number, checkpoint: string): string {
  return `${version}_${checkpoint}`;
}

export async function getSyncPage(
  { db, user }: UserContext,
  since = '',
): Promise<SyncPage> {
  // Authentication has just read the user's row, so this case needs no query.
  if (since === formatCursor(user.gearVersion, user.gearCheckpoint)) {
    return {
      cursor: since,
      more: false,
      reset: false,
      items: [],
      removed: [],
      kits: null,
    };
  }
  return db.transaction(snapshot => readSyncPage(snapshot, user.id, since), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

async function readSyncPage(
  db: Queryable,
  ownerId: string,
  since: string,
): Promise<SyncPage> {
  const [ownerRow] = await db.select().from(users).where(eq(users.id, ownerId));
  const owner = requireFound(ownerRow);
  const sinceVersion = await resolveCursor(db, owner, since);
  const queriedEntries = await db
    .select()
    .from(syncEntries)
    .where(
      and(
        eq(syncEntries.ownerId, ownerId),
        gt(syncEntries.version, sinceVersion ?? 0),
      ),
    )
    .orderBy(syncEntries.version)
    .limit(SYNC_PAGE_SIZE + 1);

  const nextEntry = queriedEntries[SYNC_PAGE_SIZE];
  const [changed, removed] = partition(
    queriedEntries.slice(0, SYNC_PAGE_SIZE),
    entry => entry.removal === null,
  );
  return {
    cursor: formatCursor(
      nextEntry ? nextEntry.version - 1 : owner.gearVersion,
      owner.gearCheckpoint,
    ),
    more: nextEntry !== undefined,
    reset: sinceVersion === null,
    items: await loadItems(
      db,
      ownerId,
      changed.map(entry => entry.itemId),
    ),
    removed: removed.map(entry => entry.itemId),
    kits: await listKits(db, ownerId),
  };
}

/** The cursor's version, or null when this database did not issue it to `owner`. */
async function resolveCursor(
  db: Queryable,
  owner: UserRow,
  cursor: string,
): Promise<number | null> {
  const [, version, checkpointText] = CURSOR_FORMAT.exec(cursor) ?? [];
  const checkpoint = idSchema.safeParse(checkpointText).data;
  if (checkpoint === undefined) {
    return null;
  }
  const isKnown =
    checkpoint === owner.gearCheckpoint ||
    (await db.$count(
      syncCheckpoints,
      and(
        eq(syncCheckpoints.ownerId, owner.id),
        eq(syncCheckpoints.checkpoint, checkpoint),
      ),
    )) > 0;
  return isKnown ? Number(version) : null;
}
