import type { CalendarDate } from '@kitwarden/contract/dates';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

/** An instant as `Date.prototype.toISOString` writes it. It sorts as text. */
export type Timestamp = string;

export interface Clock {
  getNow(): Timestamp;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

export function addTime(
  timestamp: Timestamp,
  amount: number,
  unit: 'second' | 'minute' | 'hour' | 'day',
): Timestamp {
  return dayjs.utc(timestamp).add(amount, unit).toISOString();
}

export function getZonedTime(
  timestamp: Timestamp,
  timeZone: string,
): { date: CalendarDate; hour: number } {
  const zoned = dayjs(timestamp).tz(timeZone);
  return { date: zoned.format('YYYY-MM-DD'), hour: zoned.hour() };
}

/** The date in the easternmost time zone. No user's "today" is later. */
export function getLatestDate(timestamp: Timestamp): CalendarDate {
  return getZonedTime(timestamp, 'Pacific/Kiritimati').date;
}
