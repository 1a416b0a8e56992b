import { isPlaceholderSerial } from '@kitwarden/contract/serials';
import type { Cell } from '../sheets/sheet';

// "1,23457E+19" and "1E+15", but not "12E45", which can be a serial.
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+E[+-]?|E\+)\d+$/i;
// "#####" and "#REF!".
const ERROR_VALUE = /^#(?:#+|N\/A|[\p{L}/0]+[!?])$/u;
/** A spreadsheet keeps 15 digits of a number, and turns the rest into zeros. */
const INTACT_NUMBER = /^\d{1,15}$/;

// ="0030" and '0030 are how a CSV protects leading zeros.
const TEXT_MARKER = /^="(.*)"$|^'(.*)$/;
const FORMATTED_NUMBER = /^(\d+|\d{1,3}(?:[,.\s]\d{3})+)(?:[.,]00?)?$/;
const SERIAL_SEPARATOR = /[,;|\n]|\s\/\s/;
const LABEL = /^\s*(?:s\/n:?|sn:)/i;

export function isDamagedSerial({ text, type }: Cell): boolean {
  return type === 'text'
    ? SCIENTIFIC_NOTATION.test(text) || ERROR_VALUE.test(text)
    : !INTACT_NUMBER.test(text);
}

/** The serials in a cell, not yet normalised. Placeholders are left out. */
export function splitSerials(text: string): string[] {
  return text
    .replace(TEXT_MARKER, '$1$2')
    .replace(FORMATTED_NUMBER, (_match, integerPart: string) =>
      integerPart.replace(/\D/g, ''),
    )
    .split(SERIAL_SEPARATOR)
    .map(serial => serial.replace(LABEL, '').trim())
    .filter(serial => serial !== '' && !isPlaceholderSerial(serial));
}
