import { isPlaceholderSerial } from '@kitwarden/contract/serials';
import { type Cell, getUnformattedText } from '../sheets/sheet';

// "1,23457E+19" and "1E+15", but not "12E45", which can be a serial.
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+E[+-]?|E\+)\d+$/i;
/** A spreadsheet keeps 15 digits of a number, and turns the rest into zeros. */
const INTACT_NUMBER = /^\d{1,15}$/;

// ="0030" and '0030 are how a CSV protects leading zeros.
const TEXT_MARKER = /^="(.*)"$|^'(.*)$/;
const FORMATTED_NUMBER = /^(\d+|\d{1,3}(?:[,.\s]\d{3})+)(?:[.,]00?)?$/;
// "6,114,169.00 Ft", but not "003021000450" or "SN-4821 7730".
const AMOUNT_FORMAT = /^\D*[1-9]\d*[.,’\u00a0\u202f]\d/;
const SERIAL_SEPARATOR = /[,;|\n]|\s\/\s/;
const LABEL = /^\s*(?:s\/n:?|sn:)/i;

export function isDamagedSerial(cell: Cell): boolean {
  return cell.type === 'text'
    ? SCIENTIFIC_NOTATION.test(cell.text)
    : !INTACT_NUMBER.test(getUnformattedText(cell));
}

/** The serials in a cell, not yet normalised. Placeholders are left out. */
export function splitSerials(cell: Cell): string[] {
  const text = AMOUNT_FORMAT.test(cell.text)
    ? getUnformattedText(cell)
    : cell.text;
  return text
    .replace(TEXT_MARKER, '$1$2')
    .replace(FORMATTED_NUMBER, (_match, integerPart: string) =>
      integerPart.replace(/\D/g, ''),
    )
    .split(SERIAL_SEPARATOR)
    .map(serial => serial.replace(LABEL, '').trim())
    .filter(serial => serial !== '' && !isPlaceholderSerial(serial));
}
