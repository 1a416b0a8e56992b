import type { HistoryEvent } from '@kitwarden/contract/history';
import type { Item } from '@kitwarden/contract/items';
import type { Kit } from '@kitwarden/contract/kits';
import { and, desc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import { groupBy, mapValues, omit, pick } from 'es-toolkit';
import type { UserRow } from '../accounts/tables';
import type { Queryable } from '../db/connection';
import { type FileRow, files } from '../files/tables';
import { flags, incidents } from '../flags/tables';
import { isOwnedBy } from '../items/item-access';
import { historyEvents, items } from '../items/tables';
import { listKits } from '../kits/kits';
import { transfers } from '../transfers/tables';
import { getEntryFileName, getItemDirectory } from './file-names';
import { loadAllItems } from './load-all-items';

export interface ArchiveFile extends Pick<
  FileRow,
  'itemId' | 'storageKey' | 'sizeBytes' | 'addedAt'
> {
  fileKey: string;
  /** The name of the file's ZIP entry. */
  path: string;
}

interface ArchiveGear {
  items: Omit<Item, 'historyCursor' | 'transfer'>[];
  deletedItems: object[];
  kits: Kit[];
  incidents: object[];
  transfers: object[];
  files: ArchiveFile[];
}

type HistoryByItemId = Record<string, HistoryEvent[]>;

/** An archive gets passed on, so it holds no transfer code and no other user's id. */
export async function readArchiveGear(
  db: Queryable,
  owner: UserRow,
): Promise<ArchiveGear> {
  const ownedItems = await loadAllItems(db, owner);
  const histories = await readHistories(db, owner.id);
  return {
    items: ownedItems.map(item => ({
      ...omit(item, ['historyCursor', 'transfer']),
      history: histories[item.id] ?? [],
    })),
    deletedItems: await readDeletedItems(db, owner.id, histories),
    kits: await listKits(db, owner.id),
    incidents: await readIncidents(db, owner.id),
    transfers: await db.query.transfers.findMany({
      columns: {
        id: true,
        itemId: true,
        serials: true,
        keepPrivate: true,
        state: true,
        expiresAt: true,
      },
      where: eq(transfers.fromId, owner.id),
      orderBy: desc(transfers.expiresAt),
    }),
    files: await readFiles(db, owner.id, ownedItems),
  };
}

async function readHistories(
  db: Queryable,
  ownerId: string,
): Promise<HistoryByItemId> {
  const rows = await db
    .select(getTableColumns(historyEvents))
    .from(historyEvents)
    .innerJoin(items, eq(items.id, historyEvents.itemId))
    .where(eq(items.ownerId, ownerId))
    .orderBy(desc(historyEvents.sequence));
  return mapValues(
    groupBy(rows, row => row.itemId),
    events =>
      events.map(event => omit(event, ['itemId', 'actorId', 'sequence'])),
  );
}

async function readDeletedItems(
  db: Queryable,
  ownerId: string,
  histories: HistoryByItemId,
): Promise<object[]> {
  const rows = await db.query.items.findMany({
    where: and(eq(items.ownerId, ownerId), isNotNull(items.deletedAt)),
    orderBy: desc(items.deletedAt),
    columns: { ownerId: false, remindedWarrantyEnd: false },
    with: {
      services: { columns: { itemId: false, sequence: false } },
      loans: {
        columns: { itemId: false, sequence: false, remindedDue: false },
      },
      kitMembers: true,
    },
  });
  return rows.map(({ kitMembers, ...item }) => ({
    ...item,
    kitIds: kitMembers.map(member => member.kitId),
    history: histories[item.id] ?? [],
  }));
}

/** Ended reports too, which an item's own record leaves out. */
async function readIncidents(
  db: Queryable,
  ownerId: string,
): Promise<object[]> {
  const isOwnIncident = eq(incidents.ownerId, ownerId);
  const incidentRows = await db.query.incidents.findMany({
    columns: { ownerId: false },
    where: isOwnIncident,
    orderBy: desc(incidents.date),
  });
  const flagRows = await db
    .select(getTableColumns(flags))
    .from(flags)
    .innerJoin(incidents, eq(incidents.id, flags.incidentId))
    .where(isOwnIncident);
  const flagsByIncidentId = groupBy(flagRows, flag => flag.incidentId);
  return incidentRows.map(incident => ({
    ...incident,
    flags: (flagsByIncidentId[incident.id] ?? []).map(flag =>
      pick(flag, [
        'id',
        'itemId',
        'active',
        'subject',
        'checkCount',
        'lastCheckedAt',
        'createdAt',
      ]),
    ),
  }));
}

async function readFiles(
  db: Queryable,
  ownerId: string,
  ownedItems: Item[],
): Promise<ArchiveFile[]> {
  const rows = await db
    .select(getTableColumns(files))
    .from(files)
    .innerJoin(items, eq(items.id, files.itemId))
    .where(isOwnedBy(ownerId))
    .orderBy(files.position);
  const filesByItemId = groupBy(rows, file => file.itemId);
  return ownedItems.flatMap((item, itemIndex) => {
    const directory = getItemDirectory(itemIndex, item.name);
    return (filesByItemId[item.id] ?? []).map((file, fileIndex) => ({
      fileKey: file.id,
      path: `${directory}/${getEntryFileName(fileIndex, file)}`,
      ...pick(file, ['itemId', 'storageKey', 'sizeBytes', 'addedAt']),
    }));
  });
}
