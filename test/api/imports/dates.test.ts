import dayjs from 'dayjs';
import fc from 'fast-check';
import { expect, test } from '../../support/server-fixtures';
import { startServerProcess } from '../../support/server-process';
import {
  createColumnCsv,
  createXlsx,
  listFieldValues,
  listProblemCodes,
  previewImport,
  sendImport,
} from '../../support/spreadsheets';
import { createTestClient } from '../../support/test-client';

function previewDates(user, values, settings = {}) {
  return previewImport(
    user,
    createColumnCsv('Purchase date', values),
    settings,
  );
}

test('dates that show their own order are read in any mix', async ({
  owner,
}) => {
  const values = [
    '2024-03-31',
    '2024. 03. 31.',
    '2024.3.31',
    '2024. márc. 31.',
    '2024. március 31-én',
    '2024. III. 31.',
    '31 March 2024',
    'Sunday, March 31st, 2024',
    '2024-03-31T23:30:00-08:00',
    '20240331',
    '45382',
  ];

  const preview = await previewDates(owner, values);

  expect(listFieldValues(preview, 'purchaseDate')).toEqual(
    values.map(() => '2024-03-31'),
  );
});

test('one date settles the order of its whole column', async ({ owner }) => {
  const preview = await previewDates(owner, ['3/1/23', '1/23/23']);

  expect(listFieldValues(preview, 'purchaseDate')).toEqual([
    '2023-03-01',
    '2023-01-23',
  ]);
});

test('a column that settles no order raises a question', async ({ owner }) => {
  const preview = await previewDates(owner, ['05/05/2024', '01/02/2024']);

  expect(preview.questions).toEqual([
    {
      columnIndex: 2,
      kind: 'dateOrder',
      example: '01/02/2024',
      readings: [
        { answer: 'dayFirst', value: '2024-02-01' },
        { answer: 'monthFirst', value: '2024-01-02' },
      ],
      answer: null,
    },
  ]);
  expect(listProblemCodes(preview)).toEqual([[], ['ambiguousDate']]);
});

test('a column that mixes two orders asks about the dates that fit both', async ({
  owner,
}) => {
  const preview = await previewDates(owner, [
    '31/03/2024',
    '03/31/2024',
    '01/02/2024',
  ]);

  expect(listFieldValues(preview, 'purchaseDate')).toEqual([
    '2024-03-31',
    '2024-03-31',
    null,
  ]);
  expect(preview.questions).toMatchObject([{ example: '01/02/2024' }]);
});

test('an open question refuses the import, even with skipInvalidRows', async ({
  owner,
}) => {
  const response = await sendImport(
    owner,
    createColumnCsv('Warranty end', ['01/02/2024']),
    { skipInvalidRows: true },
  );

  expect(response).toBeApiError('required', 'options.answers.2');
});

test('an impossible or incomplete date is an error', async ({ owner }) => {
  const values = ['2023-02-29', '2021', 'March 2024', 'last spring'];

  const preview = await previewDates(owner, values);

  expect(listProblemCodes(preview)).toEqual(values.map(() => ['invalidDate']));
});

test('a placeholder is an empty date', async ({ owner }) => {
  const values = ['-', 'n/a', '0001-01-01'];

  const { rows } = await previewDates(owner, values);

  expect(rows).toMatchObject(
    values.map(() => ({ item: { purchaseDate: null }, problems: [] })),
  );
});

test('a date does not shift on a server in Los Angeles', async ({
  server,
  owner,
}) => {
  const files = [
    createColumnCsv('Purchase date', ['2023-01-01']),
    await createXlsx({
      Gear: [
        ['Name', 'Purchase date'],
        ['Flash', new Date('2023-01-01')],
      ],
    }),
  ];
  const zonedServer = await startServerProcess({
    ...server.variables,
    TZ: 'America/Los_Angeles',
  });
  const client = createTestClient(zonedServer.url, owner.token);

  const previews = await Promise.all(
    files.map(file => previewImport(client, file)),
  ).finally(() => zonedServer.stop('SIGTERM'));

  expect(
    previews.flatMap(preview => listFieldValues(preview, 'purchaseDate')),
  ).toEqual(['2023-01-01', '2023-01-01']);
});

test('a column in one format is never misread, and is read whole once answered', async ({
  owner,
}) => {
  const formats = fc.constantFrom(
    ['D/M/YYYY', 'dayFirst'],
    ['DD.MM.YY', 'dayFirst'],
    ['DD-MMM-YY', 'dayFirst'],
    ['M/D/YY', 'monthFirst'],
    ['MM-DD-YYYY h:mm A', 'monthFirst'],
    ['YY. MM. DD.', 'yearFirst'],
  );
  const days = fc
    .nat(20_000)
    .map(dayCount => dayjs('1980-01-01').add(dayCount, 'day'));
  const columns = fc.array(days, { minLength: 1, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(formats, columns, async ([format, order], dates) => {
      const values = dates.map(date => date.format(format));
      const expected = dates.map(date => date.format('YYYY-MM-DD'));

      const unanswered = await previewDates(owner, values);
      const answered = await previewDates(owner, values, {
        answers: { 2: order },
      });

      listFieldValues(unanswered, 'purchaseDate').forEach((date, index) =>
        expect([expected[index], null]).toContain(date),
      );
      expect(listFieldValues(answered, 'purchaseDate')).toEqual(expected);
    }),
    { seed: 1, numRuns: 60 },
  );
});
