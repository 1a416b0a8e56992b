import {
  addToDate,
  type CalendarDate,
  isCalendarDate,
} from '@kitwarden/contract/dates';
import { DATE_ORDERS, type DateOrder } from '@kitwarden/contract/imports';
import { foldText } from '@kitwarden/contract/text';
import type { Reading } from '../columns/settle-column';

type DateParts = [year: string, month: string, day: string];

const MONTHS = [
  { numeral: 'i', names: ['january', 'januar'] },
  { numeral: 'ii', names: ['february', 'februar'] },
  { numeral: 'iii', names: ['march', 'marcius'] },
  { numeral: 'iv', names: ['april', 'aprilis'] },
  { numeral: 'v', names: ['may', 'majus'] },
  { numeral: 'vi', names: ['june', 'junius'] },
  { numeral: 'vii', names: ['july', 'julius'] },
  { numeral: 'viii', names: ['august', 'augusztus'] },
  { numeral: 'ix', names: ['september', 'szeptember'] },
  { numeral: 'x', names: ['october', 'oktober'] },
  { numeral: 'xi', names: ['november'] },
  { numeral: 'xii', names: ['december'] },
];
const MIN_MONTH_NAME_LENGTH = 3;
const MAX_TEXT_LENGTH = 64;
/** As in POSIX: "68" is 2068, and "69" is 1969. */
const CENTURY_PIVOT = 69;
/** Day 0 of a spreadsheet, which shows a date as 45382 once it loses its format. */
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_OF_DAY = /[t\s]\d{1,2}:\d{2}.*$/;
const WEEKDAY =
  /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|hetfo|kedd|szerda|csutortok|pentek|szombat|vasarnap)\b/;
// "31st", "31-én", "2-án" and "31-ig".
const DAY_SUFFIX = /(?<=\d)(?:st|nd|rd|th|\.?-(?:j?en|an|ig))\b/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const DAY_NUMBER = /^([2-6]\d{4})(?:[.,]\d+)?$/;

/** The date under each order that makes it valid. A time of day is dropped. */
export function listDateReadings(text: string): Reading[] {
  const tokens = text.length <= MAX_TEXT_LENGTH ? splitDate(text) : [];
  if (tokens.length !== 3) {
    return [];
  }
  return DATE_ORDERS.flatMap(order => {
    // A date that shows its own order says nothing about the rest of its column.
    const value = formatDate(orderParts(tokens, findOwnOrder(tokens) ?? order));
    return value ? { answer: order, value } : [];
  });
}

function splitDate(text: string): string[] {
  const dateText = foldText(text)
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(DAY_SUFFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .replace(DAY_NUMBER, (_match, dayCount: string) =>
      addToDate(SPREADSHEET_EPOCH, Number(dayCount), 'day'),
    );
  return dateText.match(/\d+|\p{L}+/gu) ?? [];
}

function findOwnOrder([
  first = '',
  second = '',
  third = '',
]: string[]): DateOrder | null {
  if (findMonthNumber(first)) {
    return 'monthFirst';
  }
  if (first.length === 4) {
    return 'yearFirst';
  }
  return findMonthNumber(second) && third.length === 4 ? 'dayFirst' : null;
}

function orderParts(
  [first = '', second = '', third = '']: string[],
  order: DateOrder,
): DateParts {
  switch (order) {
    case 'dayFirst':
      return [third, second, first];
    case 'monthFirst':
      return [third, first, second];
    case 'yearFirst':
      return [first, second, third];
  }
}

function findMonthNumber(word: string): number | null {
  const index = MONTHS.findIndex(
    ({ numeral, names }) =>
      word === numeral ||
      (word.length >= MIN_MONTH_NAME_LENGTH &&
        names.some(name => name.startsWith(word))),
  );
  return index === -1 ? null : index + 1;
}

function formatDate([year, month, day]: DateParts): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const date = [
    year.length === 2 ? century + year : year,
    String(findMonthNumber(month) ?? month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isCalendarDate(date) ? date : null;
}
