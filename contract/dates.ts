import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { z } from 'zod';
import { withErrorCode } from './validation';

dayjs.extend(utc);

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';
const EARLIEST_DATE = '1800-01-01';
const LATEST_DATE = '2199-12-31';
const isoDateSchema = z.iso.date();

export function isCalendarDate(text: string): boolean {
  return (
    isoDateSchema.safeParse(text).success &&
    text >= EARLIEST_DATE &&
    text <= LATEST_DATE
  );
}

export const calendarDateSchema = z
  .string()
  .refine(isCalendarDate, withErrorCode('invalidDate'))
  .meta({ format: 'date' });

/** An instant. The output is in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(
    text => isCalendarDate(text.slice(0, DATE_FORMAT.length)),
    withErrorCode('invalidDate'),
  )
  .overwrite(text => new Date(text).toISOString());

/** The day that `instant` falls on in the runtime's own time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  return dayjs(instant).format(DATE_FORMAT);
}

export function addToDate(
  date: CalendarDate,
  amount: number,
  unit: 'day' | 'year',
): CalendarDate {
  return dayjs.utc(date).add(amount, unit).format(DATE_FORMAT);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return dayjs.utc(end).diff(dayjs.utc(start), 'day');
}
