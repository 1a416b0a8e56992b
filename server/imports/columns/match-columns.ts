import {
  REPEATABLE_TARGETS,
  type ImportColumn,
  type ImportOptions,
} from '@kitwarden/contract/imports';
import { minBy, range } from 'es-toolkit';
import type { Table } from '../sheets/read-table';
import { listDateReadings } from '../values/dates';
import { GENERAL_WARRANTY_HEADERS } from './known-headers';
import { type HeaderMatch, isAnyHeader, matchHeader } from './match-header';

const CHOSEN_RANK = -1;
const LAST_RANK = Number.MAX_SAFE_INTEGER;

/** A column that fits no field goes to the notes, so that nothing is lost. */
export function matchColumns(
  { headerCells, rows }: Table,
  chosenTargets: ImportOptions['targets'] = {},
): ImportColumn[] {
  const columnCount = Math.max(
    headerCells.length,
    ...rows.map(row => row.cells.length),
  );
  const candidates = range(columnCount).flatMap(index => {
    const header = headerCells[index]?.text ?? '';
    const values = rows.flatMap(row => row.cells[index]?.text || []);
    if (header === '' && values.length === 0) {
      return [];
    }
    const chosenTarget = chosenTargets[index];
    const match = chosenTarget
      ? { target: chosenTarget, rank: CHOSEN_RANK }
      : matchColumn(header, values);
    return { index, header, sample: values[0] ?? null, ...match };
  });

  return candidates.map(({ rank: _rank, ...column }) => {
    const bestCandidate = minBy(
      candidates.filter(candidate => candidate.target === column.target),
      candidate => candidate.rank,
    );
    const keepsTarget =
      bestCandidate?.index === column.index ||
      REPEATABLE_TARGETS.includes(column.target);
    return keepsTarget ? column : { ...column, target: 'notes' };
  });
}

function matchColumn(header: string, values: string[]): HeaderMatch {
  const match = matchHeader(header) ?? { target: 'notes', rank: LAST_RANK };
  if (values.length === 0) {
    return { target: match.target, rank: LAST_RANK };
  }
  if (
    isAnyHeader(header, GENERAL_WARRANTY_HEADERS) &&
    values.every(value => listDateReadings(value).length === 0)
  ) {
    return { ...match, target: 'warrantyNotes' };
  }
  // "Készlet" also means the quantity in stock.
  if (
    isAnyHeader(header, ['készlet']) &&
    values.every(value => /^\d+(?: db)?$/.test(value))
  ) {
    return { ...match, target: 'notes' };
  }
  return match;
}
