import type {
  ImportFields,
  ImportPreview,
  ImportResult,
} from '@kitwarden/contract/imports';
import { countBy, pick } from 'es-toolkit';
import type { UserContext } from '../context';
import { runIdempotently } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { matchColumns } from './columns/match-columns';
import { planImport, type PlannedRow } from './plan-import';
import type { Draft } from './rows/draft';
import { readDrafts } from './rows/read-drafts';
import { saveRows } from './save-rows';
import { readTable } from './sheets/read-table';

type ParsedFile = Omit<ImportPreview, 'rows' | 'counts'> & { drafts: Draft[] };

export async function previewImport(
  { db, user }: UserContext,
  filePath: string,
  fields: ImportFields,
): Promise<ImportPreview> {
  const { drafts, ...layout } = await parseFile(filePath, fields);
  const rows = await planImport(db, user.id, drafts, fields.options);
  const unskippedRows = rows.filter(row => row.outcome !== 'skipped');
  return {
    ...layout,
    rows: rows.map(row =>
      pick(row, [
        'rowNumber',
        'outcome',
        'item',
        'kitNames',
        'needsOwnNumber',
        'problems',
      ]),
    ),
    counts: {
      ...countOutcomes(rows),
      withoutSerial: unskippedRows.filter(row => row.needsOwnNumber).length,
      withoutCurrency: unskippedRows.filter(row => row.needsCurrency).length,
      registered: rows.filter(row => row.isRegistered).length,
    },
  };
}

export async function importSpreadsheet(
  context: UserContext,
  filePath: string,
  fields: ImportFields,
): Promise<ImportResult> {
  const { user } = context;
  const { drafts, questions } = await parseFile(filePath, fields);
  const openQuestion = questions.find(question => question.answer === null);
  if (openQuestion) {
    throw new ApiError('required', {
      field: `options.answers.${openQuestion.columnIndex}`,
    });
  }

  // A request that repeats its Idempotency-Key keeps this result.
  let result: ImportResult = { added: 0, skipped: drafts.length, invalid: 0 };
  await runIdempotently(context, async tx => {
    // Planned under the user's lock, so that two imports cannot both add a row.
    const rows = await planImport(tx.db, user.id, drafts, fields.options);
    result = countOutcomes(rows);
    if (result.invalid > 0 && !fields.options.skipInvalidRows) {
      throw new ApiError('invalidRows');
    }
    const addedRows = rows.filter(row => row.outcome === 'added');
    await saveRows(tx, user, addedRows);
  });
  return result;
}

async function parseFile(
  filePath: string,
  fields: ImportFields,
): Promise<ParsedFile> {
  const table = await readTable(filePath, fields);
  const columns = matchColumns(table, fields.options.targets);
  return {
    ...table.location,
    columns,
    ...readDrafts(table, columns, fields.options),
  };
}

function countOutcomes(rows: PlannedRow[]): ImportResult {
  const {
    added = 0,
    skipped = 0,
    invalid = 0,
  } = countBy(rows, row => row.outcome);
  return { added, skipped, invalid };
}
