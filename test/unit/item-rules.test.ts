import { addToDate, isCalendarDate } from '@kitwarden/contract/dates';
import { isLoanOverdue } from '@kitwarden/contract/loans';
import { deriveStatus } from '@kitwarden/contract/status';
import { getWarrantyState } from '@kitwarden/contract/warranty';

test.each([
  ['stolen', true, true, 'stolen'],
  [null, true, true, 'transferPending'],
  [null, false, true, 'lent'],
  [null, false, false, 'active'],
])(
  'flag %s, transfer %s and loan %s give the status %s',
  (activeFlagType, hasOpenTransfer, hasOpenLoan, expected) => {
    expect(deriveStatus({ activeFlagType, hasOpenTransfer, hasOpenLoan })).toBe(
      expected,
    );
  },
);

test.each([
  ['2027-03-31', false],
  ['2027-04-01', true],
])('on %s, a loan due on 31 March is overdue: %s', (today, expected) => {
  expect(isLoanOverdue({ due: '2027-03-31', returnedAt: null }, today)).toBe(
    expected,
  );
});

test.each([
  ['2027-02-28', 'valid', 31],
  ['2027-03-01', 'expiring', 30],
  ['2027-03-31', 'expiring', 0],
  ['2027-04-01', 'expired', -1],
])(
  'on %s, a warranty that ends on 31 March is %s',
  (today, kind, daysRemaining) => {
    expect(getWarrantyState('2027-03-31', today)).toEqual({
      kind,
      daysRemaining,
    });
  },
);

test('a year after 29 February is 28 February', () => {
  expect(addToDate('2024-02-29', 1, 'year')).toBe('2025-02-28');
});

test.each(['2027-02-31', '2023-02-29', '0000-01-01', '2027-1-8'])(
  '%s is not a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
