import { syncAll } from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import {
  createXlsx,
  importFile,
  listFieldValues,
  listProblemCodes,
  previewImport,
} from '../../support/spreadsheets';

function createSerialCsv(values) {
  return ['Name\tSerial', ...values.map(value => `Flash\t${value}`)].join('\n');
}

test('serials are read through the marks that spreadsheets add', async ({
  owner,
}) => {
  const expected = {
    '003021000450': ['003021000450'],
    '12345678901234567891': ['12345678901234567891'],
    '="0030"': ['0030'],
    "'0031": ['0031'],
    '6114168.0': ['6114168'],
    '6,114,169': ['6114169'],
    '12E45': ['12E45'],
    'S/N: ab-1234 x': ['AB1234X'],
    'AB123, CD456 / EF/789': ['AB123', 'CD456', 'EF789'],
  };

  const preview = await previewImport(
    owner,
    createSerialCsv(Object.keys(expected)),
  );

  expect(listFieldValues(preview, 'serials')).toEqual(Object.values(expected));
});

test('a damaged serial is refused with its cause, and gets no own number', async ({
  owner,
}) => {
  const values = ['1,23457E+19', '1.23457E+19', '1E+15'];

  const { rows } = await previewImport(owner, createSerialCsv(values), {
    assignOwnNumbers: true,
  });

  expect(rows).toMatchObject(
    values.map(value => ({
      outcome: 'invalid',
      needsOwnNumber: false,
      problems: [{ code: 'damagedSerial', columnIndex: 1, value }],
    })),
  );
});

test('a serial in a date cell, or a number cell past 15 digits, is refused', async ({
  owner,
}) => {
  const file = await createXlsx({
    Gear: [
      ['Name', 'Serial'],
      ['Flash', 1234567890123450],
      ['Lens', new Date('2024-12-01')],
    ],
  });

  const preview = await previewImport(owner, file);

  expect(listProblemCodes(preview)).toEqual([
    ['damagedSerial'],
    ['damagedSerial'],
  ]);
});

test('a serial that is too short is an error', async ({ owner }) => {
  const preview = await previewImport(owner, createSerialCsv(['a-1']), {
    assignOwnNumbers: true,
  });

  expect(listProblemCodes(preview)).toEqual([['serialLength']]);
});

test('a placeholder counts as a missing serial', async ({ owner }) => {
  const values = ['', 'TBD', 'none', 'nincs', 'ismeretlen', 'N/A'];

  const preview = await previewImport(owner, createSerialCsv(values));

  expect(listProblemCodes(preview)).toEqual(
    values.map(() => ['missingSerial']),
  );
  expect(preview.counts.withoutSerial).toBe(values.length);
});

test('identical rows without a serial become items with different own numbers', async ({
  owner,
}) => {
  await importFile(owner, createSerialCsv(['', '']), {
    assignOwnNumbers: true,
  });

  const { items } = await syncAll(owner);
  const ownNumber = expect.stringMatching(/^KW\w{8}$/);
  expect([...new Set(items.flatMap(item => item.serials))]).toEqual([
    ownNumber,
    ownNumber,
  ]);
});
