import type { FlagType } from './flags';

export const ITEM_STATUSES = [
  'active',
  'lent',
  'lost',
  'stolen',
  'transferPending',
] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export interface StatusFacts {
  activeFlagType: FlagType | null;
  hasOpenTransfer: boolean;
  hasOpenLoan: boolean;
}

/** Status is derived and never stored, so a return cannot clear "stolen". */
export function deriveStatus(facts: StatusFacts): ItemStatus {
  if (facts.activeFlagType) {
    return facts.activeFlagType;
  }
  if (facts.hasOpenTransfer) {
    return 'transferPending';
  }
  return facts.hasOpenLoan ? 'lent' : 'active';
}

interface ItemState {
  status: ItemStatus;
  archived: boolean;
}

export function isFlaggedStatus(status: ItemStatus): status is FlagType {
  return status === 'lost' || status === 'stolen';
}

// Each function below returns the error code that forbids the action, or null.

type EditError = 'itemArchived' | 'itemReadOnly';

export function getEditError(item: ItemState): EditError | null {
  if (item.archived) {
    return 'itemArchived';
  }
  return item.status === 'transferPending' ? 'itemReadOnly' : null;
}

/** A pending transfer is allowed, because flagging cancels it. */
export function getFlagError(
  item: ItemState,
): 'itemArchived' | 'alreadyFlagged' | null {
  if (item.archived) {
    return 'itemArchived';
  }
  return isFlaggedStatus(item.status) ? 'alreadyFlagged' : null;
}

export function getTransferError(
  item: ItemState,
): EditError | 'transferWhileFlagged' | 'transferWhileLent' | null {
  if (isFlaggedStatus(item.status)) {
    return 'transferWhileFlagged';
  }
  return item.status === 'lent' ? 'transferWhileLent' : getEditError(item);
}
