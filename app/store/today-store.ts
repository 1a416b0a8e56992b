import { type CalendarDate, getLocalDate } from '@kitwarden/contract/dates';
import { create } from 'zustand';

/** The device's date, so that overdue loans and warranties change at midnight. */
export const useToday = create<CalendarDate>(() => getLocalDate(new Date()));

export function refreshToday(): void {
  useToday.setState(getLocalDate(new Date()));
}
