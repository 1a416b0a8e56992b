import type { ImportColumn } from '@kitwarden/contract/imports';
import { itemFieldsSchema } from '@kitwarden/contract/item-fields';
import { kitNameSchema } from '@kitwarden/contract/kits';
import { MAX_LENGTH } from '@kitwarden/contract/limits';
import { maxBy, uniq } from 'es-toolkit';
import { KNOWN_HEADERS } from '../columns/known-headers';
import { getHeaderLabel, isAnyHeader } from '../columns/match-header';
import { findCategory } from '../values/categories';
import {
  createError,
  createWarning,
  type Draft,
  listCells,
  listValueCells,
  validateValue,
} from './draft';

type TextFieldName = 'manufacturer' | 'model' | 'seller' | 'warrantyNotes';

const FIELD_SCHEMAS = itemFieldsSchema.shape;

export function readTexts(drafts: Draft[], columns: ImportColumn[]): void {
  const notePrefixes = new Map(
    columns.map(column => [column, getNotePrefix(column.header)]),
  );
  for (const draft of drafts) {
    const { item } = draft;
    item.manufacturer = readText(draft, 'manufacturer') ?? '';
    item.model = readText(draft, 'model') ?? '';
    item.seller = readText(draft, 'seller');
    item.warrantyNotes = readText(draft, 'warrantyNotes');
    readName(draft);
    readCategory(draft);
    readKitNames(draft);
    readNotes(draft, notePrefixes);
  }
}

function readText(draft: Draft, field: TextFieldName): string | null {
  const [cell] = listCells(draft, field);
  if (!cell) {
    return null;
  }
  const text = field === 'warrantyNotes' ? cell.text : joinLines(cell.text);
  return validateValue(draft, FIELD_SCHEMAS[field], text, cell) ?? null;
}

function splitLines(text: string): string[] {
  return text.split('\n').flatMap(line => line.trim() || []);
}

function joinLines(text: string): string {
  return splitLines(text).join(' ');
}

function readName(draft: Draft): void {
  const { item } = draft;
  const [cell] = listCells(draft, 'name');
  let name = joinLines(cell?.text ?? `${item.manufacturer} ${item.model}`);
  if (name.length > MAX_LENGTH.itemName) {
    const start = name.slice(0, MAX_LENGTH.itemName - 1);
    name = `${start.replace(/\p{Surrogate}$/u, '')}…`;
    if (cell) {
      draft.problems.push(createWarning('nameShortened', cell));
    }
  }
  if (name === '') {
    draft.problems.push(createError('missingName'));
  } else {
    item.name = validateValue(draft, FIELD_SCHEMAS.name, name, cell) ?? '';
  }
}

function readCategory(draft: Draft): void {
  const [cell] = listValueCells(draft, 'category');
  const category = cell && findCategory(cell.text);
  if (cell && !category) {
    draft.problems.push(createWarning('unknownCategory', cell));
  }
  draft.item.category = category ?? findCategory(draft.item.name) ?? 'other';
}

function readKitNames(draft: Draft): void {
  const names = listValueCells(draft, 'kit').flatMap(cell =>
    splitLines(cell.text).flatMap(
      name => validateValue(draft, kitNameSchema, name, cell) ?? [],
    ),
  );
  draft.kitNames = uniq(names);
}

function getNotePrefix(header: string): string {
  const label = getHeaderLabel(header);
  return label === '' || isAnyHeader(header, KNOWN_HEADERS.notes)
    ? ''
    : `${label}: `;
}

/** A cell with a warning did not fit its field, so the notes keep it too. */
function readNotes(draft: Draft, prefixes: Map<ImportColumn, string>): void {
  const warnedIndexes = draft.problems
    .filter(problem => problem.severity === 'warning')
    .map(problem => problem.columnIndex);
  const cells = draft.cells.filter(
    ({ column }) =>
      column.target === 'notes' || warnedIndexes.includes(column.index),
  );
  const notes = cells
    .map(cell => `${prefixes.get(cell.column)}${cell.text}`)
    .join('\n');
  const longestCell = maxBy(cells, cell => cell.text.length);
  draft.item.notes =
    validateValue(draft, FIELD_SCHEMAS.notes, notes, longestCell) ?? null;
}
