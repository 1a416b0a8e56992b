import { MAX_LOANS_PER_ITEM } from '@kitwarden/contract/limits';
import {
  completeLoanSchema,
  LOAN_DEFAULTS,
  type LoanFields,
} from '@kitwarden/contract/loans';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { UserContext } from '../context';
import { isAnyOf } from '../db/columns';
import type { Transaction } from '../db/transaction';
import { ApiError, assertBelowLimit, parseInput } from '../http/api-error';
import { editItem } from './edit-item';
import { type Actor, recordEntryEdit, recordHistory } from './history';
import { loans } from './tables';

export function saveLoan(
  context: UserContext,
  itemId: string,
  loanId: string,
  changes: Partial<LoanFields>,
): Promise<void> {
  return editItem(context, itemId, async tx => {
    const { db } = tx;
    const isOfItem = eq(loans.itemId, itemId);
    const [storedLoan] = await db
      .select()
      .from(loans)
      .where(and(isOfItem, eq(loans.id, loanId)));
    const loan = parseInput(completeLoanSchema, {
      ...LOAN_DEFAULTS,
      ...storedLoan,
      ...changes,
    });

    const isOtherOpenLoan = and(
      isOfItem,
      ne(loans.id, loanId),
      isNull(loans.returnedAt),
    );
    if (
      loan.returnedAt === null &&
      (await db.$count(loans, isOtherOpenLoan)) > 0
    ) {
      throw new ApiError('alreadyLent');
    }

    const details = { summary: loan.borrowerName };
    if (storedLoan) {
      // A return has an event of its own. Only undoing one counts as an edit.
      const edits =
        loan.returnedAt === null ? loan : omit(loan, ['returnedAt']);
      await recordEntryEdit(tx, context.user, storedLoan, edits);
    } else {
      assertBelowLimit(await db.$count(loans, isOfItem), MAX_LOANS_PER_ITEM);
      await recordHistory(tx, context.user, [itemId], {
        kind: 'lent',
        details,
      });
    }
    if (loan.returnedAt !== null && !storedLoan?.returnedAt) {
      await recordHistory(tx, context.user, [itemId], {
        kind: 'returned',
        details,
      });
    }
    await db
      .insert(loans)
      .values({ ...loan, itemId, id: loanId })
      .onConflictDoUpdate({ target: [loans.itemId, loans.id], set: loan });
  });
}

export async function closeOpenLoans(
  tx: Transaction,
  actor: Actor,
  itemIds: string[],
): Promise<void> {
  const closedLoans = await tx.db
    .update(loans)
    .set({ returnedAt: tx.now })
    .where(and(isAnyOf(loans.itemId, itemIds), isNull(loans.returnedAt)))
    .returning({ itemId: loans.itemId });
  await recordHistory(
    tx,
    actor,
    closedLoans.map(loan => loan.itemId),
    { kind: 'returned' },
  );
}
