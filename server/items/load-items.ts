import type { ItemDocument } from '@kitwarden/contract/files';
import type { Item } from '@kitwarden/contract/items';
import { findOpenLoan } from '@kitwarden/contract/loans';
import { deriveStatus } from '@kitwarden/contract/status';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connection';
import { PAGE_QUERY_LIMIT, splitPage } from '../db/pagination';
import { cachePreparedQuery } from '../db/prepared-query';
import type { FileRow } from '../files/tables';
import { isOwnedBy } from './item-access';
import { items } from './tables';

const getRecordsQuery = cachePreparedQuery(db =>
  db.query.items
    .findMany({
      where: and(
        isOwnedBy(sql.placeholder('ownerId')),
        isAnyOf(items.id, sql.placeholder('itemIds')),
      ),
      columns: { ownerId: false, deletedAt: false, remindedWarrantyEnd: false },
      with: {
        files: { orderBy: file => asc(file.position) },
        services: {
          columns: { itemId: false, sequence: false },
          orderBy: service => [desc(service.date), desc(service.sequence)],
        },
        loans: {
          columns: { itemId: false, sequence: false, remindedDue: false },
          orderBy: loan => desc(loan.sequence),
        },
        history: {
          columns: { itemId: false, actorId: false },
          orderBy: event => desc(event.sequence),
          limit: PAGE_QUERY_LIMIT,
        },
        ownerChanges: {
          columns: { at: true, actorAlias: true },
          where: event => eq(event.kind, 'transferred'),
          orderBy: event => asc(event.sequence),
        },
        flags: {
          columns: { id: true, incidentId: true, createdAt: true },
          where: flag => eq(flag.active, true),
          with: { incident: { columns: { id: false, ownerId: false } } },
        },
        transfers: {
          columns: { id: true, code: true, expiresAt: true, keepPrivate: true },
          where: transfer => eq(transfer.state, 'open'),
        },
        kitMembers: {
          columns: { kitId: true },
          orderBy: member => asc(member.kitId),
        },
      },
    })
    .prepare('load_items'),
);

/** Reads the whole records of those `itemIds` that the owner has, in one query. */
export async function loadItems(
  db: Queryable,
  ownerId: string,
  itemIds: string[],
): Promise<Item[]> {
  const rows = await getRecordsQuery(db).execute({ ownerId, itemIds });
  return rows.map(
    ({ files, services, history, flags, transfers, kitMembers, ...row }) => {
      const [flag = null] = flags.map(({ incident, ...ids }) => ({
        ...ids,
        ...incident,
      }));
      const [transfer = null] = transfers;
      const documents = files.flatMap(file => toDocument(file) ?? []).reverse();
      const documentIds = new Set(documents.map(({ id }) => id));
      const historyPage = splitPage(history);
      return {
        ...row,
        status: deriveStatus({
          activeFlagType: flag?.type ?? null,
          hasOpenTransfer: transfer !== null,
          hasOpenLoan: findOpenLoan(row.loans) !== null,
        }),
        photoKeys: files
          .filter(file => file.kind === 'photo')
          .map(file => file.id),
        documents,
        services: services.map(service => ({
          ...service,
          documentIds: service.documentIds.filter(id => documentIds.has(id)),
        })),
        history: historyPage.rows,
        historyCursor: historyPage.nextCursor,
        flag,
        transfer,
        kitIds: kitMembers.map(member => member.kitId),
      };
    },
  );
}

function toDocument({
  id,
  type,
  title,
  mime,
  sizeBytes,
  addedAt,
}: FileRow): ItemDocument | null {
  return type === null || title === null
    ? null
    : { id, fileKey: id, type, title, mime, sizeBytes, addedAt };
}
