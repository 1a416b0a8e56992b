import { type CalendarDate, countDaysBetween } from './dates';
import { WARRANTY_WARNING_DAYS } from './limits';

export interface WarrantyState {
  kind: 'valid' | 'expiring' | 'expired';
  /** Zero on the end date, through which the warranty still holds. */
  daysRemaining: number;
}

export function getWarrantyState(
  warrantyEnd: CalendarDate,
  today: CalendarDate,
): WarrantyState {
  const daysRemaining = countDaysBetween(today, warrantyEnd);
  if (daysRemaining < 0) {
    return { kind: 'expired', daysRemaining };
  }
  return {
    kind: daysRemaining <= WARRANTY_WARNING_DAYS ? 'expiring' : 'valid',
    daysRemaining,
  };
}
