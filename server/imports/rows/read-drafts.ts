import type {
  ImportColumn,
  ImportOptions,
  ImportQuestion,
} from '@kitwarden/contract/imports';
import { foldText } from '@kitwarden/contract/text';
import { compact, partition } from 'es-toolkit';
import type { Table } from '../sheets/read-table';
import {
  createDraft,
  createError,
  createWarning,
  type Draft,
  type DraftCell,
} from './draft';
import { readDates } from './read-dates';
import { readPrices } from './read-prices';
import { readSerials } from './read-serials';
import { readTexts } from './read-texts';

const TOTAL_LABEL =
  /^(?:(?:grand |sub)?totals?|sum|(?:mind)?osszesen|vegosszeg|osszertek)\s?:?$/;
const COMMENT = /^#\s/;
const SEPARATOR = /^[-–—=_*`.]+$/;

/** Reads every row of `table`. The result does not depend on the user's gear. */
export function readDrafts(
  table: Table,
  columns: ImportColumn[],
  options: ImportOptions,
): { drafts: Draft[]; questions: ImportQuestion[] } {
  const drafts = table.rows.map(row => createDraft(row, columns));
  const [itemDrafts, otherDrafts] = partition(drafts, isItemRow);
  for (const draft of otherDrafts) {
    draft.problems.push(createWarning('notAnItem', draft.cells[0]));
  }

  for (const draft of itemDrafts) {
    checkCellCount(draft, table.headerCells.length);
    checkErrorCells(draft);
    readSerials(draft);
    if (draft.needsOwnNumber && !options.assignOwnNumbers) {
      draft.problems.push(createError('missingSerial'));
    }
  }
  readTexts(itemDrafts, columns);
  const questions = compact([
    readDates(itemDrafts, columns, 'purchaseDate', options),
    readPrices(itemDrafts, columns, options),
    readDates(itemDrafts, columns, 'warrantyEnd', options),
  ]);
  return { drafts, questions };
}

function isItemRow({ cells }: Draft): boolean {
  const isHeader = cells.every(cell => cell.text === cell.column.header);
  const isSeparator = cells.every(cell => SEPARATOR.test(cell.text));
  return !isHeader && !isSeparator && !isTotalOrComment(cells);
}

/** A total can hold the sum of the serials, but only an item has words beside one. */
function isTotalOrComment([firstCell, ...otherCells]: DraftCell[]): boolean {
  const label = foldText(firstCell?.text ?? '');
  const hasSerial = otherCells.some(cell => cell.column.target === 'serials');
  const hasWords = otherCells.some(
    cell =>
      cell.type === 'text' &&
      cell.column.target !== 'price' &&
      /\p{L}/u.test(cell.text),
  );
  return (
    (TOTAL_LABEL.test(label) || COMMENT.test(label)) && !(hasSerial && hasWords)
  );
}

/** The notes can keep "#REF!" as text, but no other field can. */
function checkErrorCells(draft: Draft): void {
  for (const cell of draft.cells) {
    const { target } = cell.column;
    if (cell.type === 'error' && target !== 'notes' && target !== 'ignored') {
      draft.problems.push(createError('errorValue', cell));
    }
  }
}

/** An unquoted delimiter, as in 1299,50, shifts the rest of its row. */
function checkCellCount(draft: Draft, headerCellCount: number): void {
  const extraCell = draft.cells.find(
    cell => cell.column.index >= headerCellCount,
  );
  if (headerCellCount > 0 && extraCell) {
    draft.problems.push(createError('extraCells', extraCell));
  }
}
