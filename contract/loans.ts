import { z } from 'zod';
import {
  type CalendarDate,
  calendarDateSchema,
  timestampSchema,
} from './dates';
import { idSchema } from './ids';
import { MAX_LENGTH } from './limits';
import { createNullableTextSchema, createTextSchema } from './text';
import { withErrorCode } from './validation';

export const loanFieldsSchema = z.object({
  borrowerName: createTextSchema(MAX_LENGTH.borrowerName).min(1),
  contactNote: createNullableTextSchema(MAX_LENGTH.contactNote),
  start: calendarDateSchema,
  due: calendarDateSchema.nullable(),
  returnedAt: timestampSchema.nullable(),
});
export type LoanFields = z.infer<typeof loanFieldsSchema>;

export const LOAN_DEFAULTS = {
  contactNote: null,
  due: null,
  returnedAt: null,
} satisfies Partial<LoanFields>;

/** All fields of a loan, with the rule that spans two of them. */
export const completeLoanSchema = loanFieldsSchema.refine(
  loan => loan.due === null || loan.due >= loan.start,
  { ...withErrorCode('dueBeforeStart'), path: ['due'] },
);

export const loanSchema = loanFieldsSchema.extend({ id: idSchema });
export type Loan = z.infer<typeof loanSchema>;

export function findOpenLoan(loans: readonly Loan[]): Loan | null {
  return loans.find(loan => loan.returnedAt === null) ?? null;
}

/** A loan is overdue from the day after its due date. */
export function isLoanOverdue(loan: LoanFields, today: CalendarDate): boolean {
  return loan.returnedAt === null && loan.due !== null && loan.due < today;
}
