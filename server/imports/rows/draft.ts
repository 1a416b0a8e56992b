import type { ErrorValues } from '@kitwarden/contract/errors';
import type {
  ColumnTarget,
  ImportColumn,
  ImportProblem,
  ImportRow,
} from '@kitwarden/contract/imports';
import { ITEM_DEFAULTS } from '@kitwarden/contract/item-fields';
import { isPlaceholderSerial } from '@kitwarden/contract/serials';
import { describeIssue } from '@kitwarden/contract/validation';
import type { z } from 'zod';
import type { Cell, SheetRow } from '../sheets/sheet';

export interface DraftCell extends Cell {
  column: ImportColumn;
}

/** A row that is being read. Each reader fills in its fields and their problems. */
export interface Draft extends Omit<ImportRow, 'outcome'> {
  /** Without the empty ones. */
  cells: DraftCell[];
  /** It has a price, for which the file names no currency. */
  needsCurrency: boolean;
}

export function createDraft(row: SheetRow, columns: ImportColumn[]): Draft {
  return {
    rowNumber: row.rowNumber,
    cells: columns.flatMap(column => {
      const cell = row.cells[column.index];
      return cell?.text ? { ...cell, column } : [];
    }),
    item: { name: '', category: 'other', serials: [], ...ITEM_DEFAULTS },
    kitNames: [],
    needsOwnNumber: false,
    needsCurrency: false,
    problems: [],
  };
}

/** Without error cells, which `checkErrorCells` reports. */
export function listCells(draft: Draft, target: ColumnTarget): DraftCell[] {
  return draft.cells.filter(
    cell => cell.column.target === target && cell.type !== 'error',
  );
}

/** Like `listCells`, with "-", "n/a" and "nincs" read as an empty cell. */
export function listValueCells(
  draft: Draft,
  target: ColumnTarget,
): DraftCell[] {
  // "0" is a price.
  return listCells(draft, target).filter(
    ({ text }) => /\d/.test(text) || !isPlaceholderSerial(text),
  );
}

export function createError(
  code: ImportProblem['code'],
  cell?: DraftCell,
  values?: ErrorValues,
): ImportProblem {
  return {
    code,
    severity: 'error',
    columnIndex: cell?.column.index ?? null,
    value: cell?.text ?? null,
    values,
  };
}

export function createWarning(
  ...parameters: Parameters<typeof createError>
): ImportProblem {
  return { ...createError(...parameters), severity: 'warning' };
}

/** Returns undefined for an invalid `value`, and adds an error about `cell`. */
export function validateValue<Schema extends z.ZodType>(
  draft: Draft,
  schema: Schema,
  value: unknown,
  cell: DraftCell | undefined,
): z.output<Schema> | undefined {
  const result = schema.safeParse(value);
  const issue = result.error?.issues[0];
  if (issue) {
    const { code, values } = describeIssue(issue);
    draft.problems.push(createError(code, cell, values));
  }
  return result.data;
}
