import type {
  ImportOptions,
  ImportProblem,
  ImportRow,
} from '@kitwarden/contract/imports';
import { MAX_KITS_PER_OWNER } from '@kitwarden/contract/limits';
import { getDuplicateKeys } from '@kitwarden/contract/manufacturers';
import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Queryable } from '../db/connection';
import { isOwnedBy } from '../items/item-access';
import { items } from '../items/tables';
import { listKits } from '../kits/kits';
import { assignItemIds, type IdentifiedDraft } from './item-ids';
import {
  createError,
  createWarning,
  type Draft,
  listCells,
} from './rows/draft';

export interface PlannedRow extends IdentifiedDraft {
  outcome: ImportRow['outcome'];
  /** It is added only with `includeRegistered`. */
  isRegistered: boolean;
}

/** The owner's gear, with the rows that are planned so far. */
interface Inventory {
  /** The warning for a row that has this duplicate key. */
  duplicateWarnings: Map<string, ImportProblem>;
  kitKeys: Set<string>;
}

/** Names with the same key are one kit. */
export function getKitKey(kitName: string): string {
  return kitName.toLowerCase();
}

/** Decides what happens to each row. The preview and the import both follow it. */
export async function planImport(
  db: Queryable,
  ownerId: string,
  drafts: Draft[],
  options: ImportOptions,
): Promise<PlannedRow[]> {
  const inventory = await loadInventory(db, ownerId);
  const rows: PlannedRow[] = [];
  for (const draft of await assignItemIds(db, ownerId, drafts)) {
    const row = planRow(draft, inventory, options);
    if (row.outcome === 'added') {
      addToInventory(inventory, row);
    }
    rows.push(row);
  }
  return rows;
}

async function loadInventory(
  db: Queryable,
  ownerId: string,
): Promise<Inventory> {
  const { name, manufacturer, serials } = items;
  const ownedItems = await db
    .select({ name, manufacturer, serials })
    .from(items)
    .where(and(isOwnedBy(ownerId), eq(items.archived, false)));
  const duplicateWarnings = new Map(
    ownedItems.flatMap(item =>
      getDuplicateKeys(item).map(key => [
        key,
        createWarning('alreadyRegistered', undefined, { name: item.name }),
      ]),
    ),
  );
  const kits = await listKits(db, ownerId);
  return {
    duplicateWarnings,
    kitKeys: new Set(kits.map(kit => getKitKey(kit.name))),
  };
}

function addToInventory(inventory: Inventory, row: PlannedRow): void {
  for (const key of getDuplicateKeys(row.item)) {
    inventory.duplicateWarnings.set(
      key,
      createWarning('duplicateRow', undefined, { row: row.rowNumber }),
    );
  }
  for (const kitName of row.kitNames) {
    inventory.kitKeys.add(getKitKey(kitName));
  }
}

function planRow(
  draft: IdentifiedDraft,
  inventory: Inventory,
  { includeRegistered }: ImportOptions,
): PlannedRow {
  const skippedRow = {
    ...draft,
    outcome: 'skipped',
    isRegistered: false,
  } as const;
  if (draft.problems.some(problem => problem.code === 'notAnItem')) {
    return skippedRow;
  }
  if (draft.previousImport === 'alreadyImported') {
    return { ...skippedRow, problems: [createWarning('alreadyImported')] };
  }
  const warning = findRegisteredWarning(draft, inventory);
  if (warning && !includeRegistered) {
    return { ...skippedRow, isRegistered: true, problems: [warning] };
  }

  const problems = compact([
    ...draft.problems,
    findKitLimitError(draft, inventory),
    warning,
  ]);
  const hasError = problems.some(problem => problem.severity === 'error');
  return {
    ...draft,
    outcome: hasError ? 'invalid' : 'added',
    isRegistered: warning !== null,
    problems,
  };
}

function findRegisteredWarning(
  { item, previousImport }: IdentifiedDraft,
  { duplicateWarnings }: Inventory,
): ImportProblem | null {
  const [duplicateWarning] = getDuplicateKeys(item).flatMap(
    key => duplicateWarnings.get(key) ?? [],
  );
  return duplicateWarning ?? (previousImport && createWarning(previousImport));
}

function findKitLimitError(
  draft: Draft,
  { kitKeys }: Inventory,
): ImportProblem | null {
  const newKeys = new Set(
    draft.kitNames.map(getKitKey).filter(key => !kitKeys.has(key)),
  );
  const [cell] = listCells(draft, 'kit');
  return kitKeys.size + newKeys.size > MAX_KITS_PER_OWNER
    ? createError('limitReached', cell, { max: MAX_KITS_PER_OWNER })
    : null;
}
