import { serialListSchema } from '@kitwarden/contract/serials';
import { isDamagedSerial, splitSerials } from '../values/serials';
import { createError, type Draft, listCells, validateValue } from './draft';

export function readSerials(draft: Draft): void {
  const { item } = draft;
  draft.needsOwnNumber = true;
  for (const cell of listCells(draft, 'serials')) {
    const cellSerials = splitSerials(cell.text);
    // An own number must not hide a serial that could not be read.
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
