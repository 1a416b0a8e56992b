import type { CalendarDate } from '@kitwarden/contract/dates';
import type { Item } from '@kitwarden/contract/items';
import { isLoanOverdue } from '@kitwarden/contract/loans';
import { getWarrantyState } from '@kitwarden/contract/warranty';

export const ATTENTION_REASONS = [
  'loanOverdue',
  'warrantyExpiring',
  'noPhoto',
  'noInvoice',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export function needsAttention(
  item: Item,
  reason: AttentionReason,
  today: CalendarDate,
): boolean {
  switch (reason) {
    case 'loanOverdue':
      return item.loans.some(loan => isLoanOverdue(loan, today));
    case 'warrantyExpiring':
      return (
        item.warrantyEnd !== null &&
        getWarrantyState(item.warrantyEnd, today).kind === 'expiring'
      );
    case 'noPhoto':
      return item.photoKeys.length === 0;
    case 'noInvoice':
      return !item.documents.some(({ type }) => type === 'invoice');
  }
}
