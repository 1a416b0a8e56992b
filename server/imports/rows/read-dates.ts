import type {
  ImportColumn,
  ImportOptions,
  ImportQuestion,
} from '@kitwarden/contract/imports';
import { settleColumn } from '../columns/settle-column';
import { getUnformattedText } from '../sheets/sheet';
import { listDateReadings } from '../values/dates';
import { createError, type Draft, listValueCells } from './draft';

// Homebox and MySQL write a missing date as a day of the year 1 or 0.
const ZERO_DATE = /^000[01]-/;

export function readDates(
  drafts: Draft[],
  columns: ImportColumn[],
  field: 'purchaseDate' | 'warrantyEnd',
  { answers }: ImportOptions,
): ImportQuestion | null {
  const column = columns.find(({ target }) => target === field);
  if (!column) {
    return null;
  }
  const cells = drafts.flatMap(draft =>
    listValueCells(draft, field)
      .filter(cell => !ZERO_DATE.test(cell.text))
      .map(cell => ({
        ...cell,
        draft,
        readings: listDateReadings(getUnformattedText(cell)),
      })),
  );
  const { question, pickValue } = settleColumn(cells, answers?.[column.index]);

  for (const { draft, readings, ...cell } of cells) {
    draft.item[field] = pickValue(readings);
    if (draft.item[field] === null) {
      const code = readings.length === 0 ? 'invalidDate' : 'ambiguousDate';
      draft.problems.push(createError(code, cell));
    }
  }
  return (
    question && { columnIndex: column.index, kind: 'dateOrder', ...question }
  );
}
