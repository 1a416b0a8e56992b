import type { Item } from '@kitwarden/contract/items';
import { isLoanOverdue, type Loan } from '@kitwarden/contract/loans';
import { getEditError } from '@kitwarden/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { openSheet } from '../../store/sheet-store';
import { useToday } from '../../store/today-store';
import { LoanSheet } from '../actions/loan-sheet';
import { AccentRow } from '../common/accent-row';
import { AppText } from '../common/app-text';
import { Block } from '../common/block';
import { ExpandableRows } from '../common/expandable-rows';

function LoanRow({ item, loan }: { item: Item; loan: Loan }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimestampDate } = useFormatters();
  const isOverdue = isLoanOverdue(loan, useToday());
  const rowProps = {
    value: loan.borrowerName,
    detail: loan.contactNote,
    onPress:
      getEditError(item) === null
        ? () => openSheet(<LoanSheet itemIds={[item.id]} loan={loan} />)
        : undefined,
  };

  if (loan.returnedAt !== null) {
    return (
      <AccentRow
        {...rowProps}
        icon="rotate-left"
        color="secondaryText"
        label={`${formatDate(loan.start)} – ${formatTimestampDate(loan.returnedAt)}`}
      />
    );
  }
  const color = isOverdue ? 'danger' : 'info';
  return (
    <AccentRow
      {...rowProps}
      icon={isOverdue ? 'clock' : 'handshake'}
      color={color}
      label={t('loans.since', { date: formatDate(loan.start) })}
    >
      {loan.due !== null && (
        <AppText variant="chip" color={color}>
          {joinDetails(
            isOverdue && t('loans.overdue'),
            t('loans.due', { date: formatDate(loan.due) }),
          )}
        </AppText>
      )}
    </AccentRow>
  );
}

export function LoansBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  return (
    <Block
      title={t('loans.title')}
      note={item.loans.length === 0 && t('loans.none')}
    >
      <ExpandableRows
        entries={item.loans}
        renderEntry={loan => <LoanRow key={loan.id} item={item} loan={loan} />}
      />
    </Block>
  );
}
