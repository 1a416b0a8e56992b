import type { DocumentFields } from '@kitwarden/contract/files';
import type { ItemFields } from '@kitwarden/contract/item-fields';
import type { KitChanges } from '@kitwarden/contract/kits';
import type { LoanFields } from '@kitwarden/contract/loans';
import type { ServiceFields } from '@kitwarden/contract/services';

/** A file that waits on the device under its file key. */
export interface QueuedFile {
  fileKey: string;
  mime: string;
  sizeBytes: number;
}

// These shapes are persisted in the outbox. Changing one needs a migration.

export type ItemChange = { itemId: string } & (
  | { kind: 'createItem'; fields: ItemFields }
  | { kind: 'editItem'; fields: Partial<ItemFields> }
  | { kind: 'deleteItem'; wasFlagged: boolean }
  | { kind: 'addPhoto'; file: QueuedFile }
  | { kind: 'setCoverPhoto'; fileKey: string }
  | { kind: 'addDocument'; file: QueuedFile; fields: DocumentFields }
  | { kind: 'editDocument'; fileKey: string; fields: Partial<DocumentFields> }
  | { kind: 'deleteFile'; fileKey: string }
  | { kind: 'createLoan'; loanId: string; fields: LoanFields }
  | { kind: 'editLoan'; loanId: string; fields: Partial<LoanFields> }
  | { kind: 'createService'; serviceId: string; fields: ServiceFields }
  | { kind: 'editService'; serviceId: string; fields: Partial<ServiceFields> }
  | { kind: 'deleteService'; serviceId: string }
);

export type KitChange = { kitId: string } & (
  { kind: 'saveKit'; fields: KitChanges } | { kind: 'deleteKit' }
);

/** Something that the user did, which applies locally at once and is sent later. */
export type Change = ItemChange | KitChange;

export type ChangeMatcher = (change: Change) => boolean;

export function matchItemChanges(itemId: string): ChangeMatcher {
  return change => 'itemId' in change && change.itemId === itemId;
}

/** Matches the changes to the items' own fields, such as their serials. */
export function matchFieldChanges(itemIds: string[]): ChangeMatcher {
  const matchedIds = new Set(itemIds);
  return change =>
    (change.kind === 'createItem' || change.kind === 'editItem') &&
    matchedIds.has(change.itemId);
}
