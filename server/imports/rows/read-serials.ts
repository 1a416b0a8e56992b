import { serialListSchema } from '@kitwarden/contract/serials';
import { isDamagedSerial, splitSerials } from '../values/serials';
import { createError, type Draft, listCells, validateValue } from './draft';

export function readSerials(draft: Draft): void {
  const { item } = draft;
  // An own number must not hide a serial that could not be read.
  draft.needsOwnNumber = !draft.cells.some(
    cell => cell.column.target === 'serials' && cell.type === 'error',
  );
  for (const cell of listCells(draft, 'serials')) {
    const cellSerials = splitSerials(cell);
    if (isDamagedSerial(cell)) {
      draft.needsOwnNumber = false;
      draft.problems.push(createError('damagedSerial', cell));
    } else if (cellSerials.length > 0) {
      draft.needsOwnNumber = false;
      const serials = [...item.serials, ...cellSerials];
      item.serials =
        validateValue(draft, serialListSchema, serials, cell) ?? item.serials;
    }
  }
}
