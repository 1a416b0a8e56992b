import type {
  ImportColumn,
  ImportOptions,
  ImportProblem,
  ImportQuestion,
} from '@kitwarden/contract/imports';
import type { Currency } from '@kitwarden/contract/money';
import { sortBy } from 'es-toolkit';
import { findHeaderCurrency } from '../columns/match-header';
import { type Reading, settleColumn } from '../columns/settle-column';
import {
  parseAmountCell,
  parseCurrency,
  hasCurrencySign,
} from '../values/amounts';
import {
  createError,
  type Draft,
  type DraftCell,
  listValueCells,
} from './draft';

/** A price's currency comes from its cell, its row, its header or the options. */
export function readPrices(
  drafts: Draft[],
  columns: ImportColumn[],
  options: ImportOptions,
): ImportQuestion | null {
  const defaultCurrency = options.defaultCurrency ?? null;
  drafts.forEach(draft => readRowCurrency(draft, defaultCurrency));
  const column = columns.find(({ target }) => target === 'price');
  if (!column) {
    return null;
  }

  const headerCurrency = findHeaderCurrency(column.header, defaultCurrency);
  const cells = drafts.flatMap(draft =>
    listValueCells(draft, 'price').map(cell => {
      const expected = draft.item.currency ?? headerCurrency ?? defaultCurrency;
      return { ...cell, draft, ...parseAmountCell(cell, expected) };
    }),
  );
  const { question, pickValue } = settleColumn(
    cells,
    options.answers?.[column.index],
  );

  for (const { draft, readings, currency, ...cell } of cells) {
    if (readings.length === 0) {
      draft.problems.push(createError('invalidAmount', cell));
      continue;
    }
    draft.item.price = pickValue(readings);
    if (draft.item.price === null) {
      draft.problems.push(createAmbiguityError(cell, readings));
    }
    draft.needsCurrency =
      !draft.item.currency && !headerCurrency && !hasCurrencySign(cell.text);
    setPriceCurrency(draft, cell, currency);
  }
  return (
    question && { columnIndex: column.index, kind: 'decimalMark', ...question }
  );
}

function readRowCurrency(draft: Draft, expected: Currency | null): void {
  const [cell] = listValueCells(draft, 'currency');
  if (cell) {
    draft.item.currency = parseCurrency(cell.text, expected);
    if (draft.item.currency === null) {
      draft.problems.push(createError('unknownCurrency', cell));
    }
  }
}

function setPriceCurrency(
  draft: Draft,
  cell: DraftCell,
  priceCurrency: Currency | null,
): void {
  const rowCurrency = draft.item.currency;
  draft.item.currency = priceCurrency;
  if (priceCurrency === null) {
    const code = hasCurrencySign(cell.text)
      ? 'unknownCurrency'
      : 'currencyRequired';
    draft.problems.push(createError(code, cell));
  } else if (rowCurrency !== null && rowCurrency !== priceCurrency) {
    draft.problems.push(
      createError('currencyConflict', cell, { priceCurrency, rowCurrency }),
    );
  }
}

function createAmbiguityError(
  cell: DraftCell,
  readings: Reading[],
): ImportProblem {
  const [fractional = '', grouped = ''] = sortBy(readings, [
    reading => Number(reading.value),
  ]).map(reading => reading.value);
  return createError('ambiguousAmount', cell, { grouped, fractional });
}
