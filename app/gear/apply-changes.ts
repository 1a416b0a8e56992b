import type { ItemFields } from '@kitwarden/contract/item-fields';
import type { Item } from '@kitwarden/contract/items';
import type { Kit } from '@kitwarden/contract/kits';
import { findOpenLoan, type Loan } from '@kitwarden/contract/loans';
import type { ServiceEntry } from '@kitwarden/contract/services';
import { deriveStatus } from '@kitwarden/contract/status';
import { orderBy, union, without } from 'es-toolkit';
import type { Change, ItemChange, KitChange } from './change';

export interface Gear {
  items: ReadonlyMap<string, Item>;
  kits: readonly Kit[];
}

type ItemEdit = Exclude<ItemChange, { kind: 'deleteItem' }>;

/**
 * What the user sees: the confirmed gear with the queued changes on top. After a
 * lost response `confirmed` may already contain a change, so none applies twice.
 */
export function applyChanges(
  confirmed: Gear,
  queued: readonly { change: Change; queuedAt: string }[],
): Gear {
  const items = new Map(confirmed.items);
  let { kits } = confirmed;
  for (const { change, queuedAt } of queued) {
    if ('kitId' in change) {
      kits = applyToKits(kits, change);
      applyToKitMembers(items, change);
      continue;
    }
    const item = items.get(change.itemId);
    if (change.kind === 'deleteItem') {
      items.delete(change.itemId);
    } else if (item) {
      items.set(item.id, applyToItem(item, change, queuedAt));
    } else if (change.kind === 'createItem') {
      items.set(
        change.itemId,
        buildNewItem(change.itemId, change.fields, queuedAt),
      );
    }
  }
  return { items, kits };
}

function buildNewItem(id: string, fields: ItemFields, createdAt: string): Item {
  return {
    ...fields,
    id,
    status: 'active',
    archived: false,
    createdAt,
    updatedAt: createdAt,
    serialRecords: [],
    photoKeys: [],
    documents: [],
    services: [],
    loans: [],
    history: [],
    historyCursor: null,
    ownerChanges: [],
    flag: null,
    transfer: null,
    kitIds: [],
  };
}

function applyToItem(item: Item, change: ItemEdit, queuedAt: string): Item {
  const { photoKeys, documents, loans, services } = item;
  switch (change.kind) {
    case 'createItem':
      return item;
    case 'editItem':
      return { ...item, ...change.fields };
    case 'addPhoto':
      return { ...item, photoKeys: union(photoKeys, [change.file.fileKey]) };
    case 'setCoverPhoto':
      return photoKeys.includes(change.fileKey)
        ? { ...item, photoKeys: union([change.fileKey], photoKeys) }
        : item;
    case 'addDocument': {
      const added = {
        ...change.fields,
        ...change.file,
        id: change.file.fileKey,
        addedAt: queuedAt,
      };
      return { ...item, documents: prependOnce(documents, added) };
    }
    case 'editDocument':
      return {
        ...item,
        documents: updateById(documents, change.fileKey, change.fields),
      };
    case 'deleteFile':
      return {
        ...item,
        photoKeys: without(photoKeys, change.fileKey),
        documents: removeById(documents, change.fileKey),
      };
    case 'createLoan':
      return replaceLoans(
        item,
        prependOnce(loans, { ...change.fields, id: change.loanId }),
      );
    case 'editLoan':
      return replaceLoans(
        item,
        updateById(loans, change.loanId, change.fields),
      );
    case 'createService':
      return replaceServices(
        item,
        prependOnce(services, { ...change.fields, id: change.serviceId }),
      );
    case 'editService':
      return replaceServices(
        item,
        updateById(services, change.serviceId, change.fields),
      );
    case 'deleteService':
      return replaceServices(item, removeById(services, change.serviceId));
  }
}

function replaceLoans(item: Item, loans: Loan[]): Item {
  const status = deriveStatus({
    activeFlagType: item.flag?.type ?? null,
    hasOpenTransfer: item.transfer !== null,
    hasOpenLoan: findOpenLoan(loans) !== null,
  });
  return { ...item, loans, status };
}

function replaceServices(item: Item, services: ServiceEntry[]): Item {
  return { ...item, services: orderBy(services, ['date'], ['desc']) };
}

function applyToKits(kits: readonly Kit[], change: KitChange): readonly Kit[] {
  if (change.kind === 'deleteKit') {
    return removeById(kits, change.kitId);
  }
  const { name } = change.fields;
  return name === undefined
    ? kits
    : [...removeById(kits, change.kitId), { id: change.kitId, name }];
}

function applyToKitMembers(items: Map<string, Item>, change: KitChange): void {
  const { addItemIds = [], removeItemIds = [] } =
    change.kind === 'saveKit' ? change.fields : {};
  for (const item of addItemIds.flatMap(id => items.get(id) ?? [])) {
    items.set(item.id, { ...item, kitIds: union(item.kitIds, [change.kitId]) });
  }
  for (const item of removeItemIds.flatMap(id => items.get(id) ?? [])) {
    items.set(item.id, { ...item, kitIds: without(item.kitIds, change.kitId) });
  }
}

function prependOnce<Entry extends { id: string }>(
  entries: Entry[],
  entry: Entry,
): Entry[] {
  return entries.some(({ id }) => id === entry.id)
    ? entries
    : [entry, ...entries];
}

function updateById<Entry extends { id: string }>(
  entries: Entry[],
  id: string,
  fields: Partial<NoInfer<Entry>>,
): Entry[] {
  return entries.map(entry =>
    entry.id === id ? { ...entry, ...fields } : entry,
  );
}

function removeById<Entry extends { id: string }>(
  entries: readonly Entry[],
  id: string,
): Entry[] {
  return entries.filter(entry => entry.id !== id);
}
