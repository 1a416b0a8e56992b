import { importRoutes } from '@kitwarden/contract/routes/imports';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import {
  createItem,
  createKit,
  deleteItem,
  sendItemChanges,
  syncAll,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import {
  buildImportInput,
  createColumnCsv,
  importFile,
  listProblemCodes,
  previewImport,
  sendImport,
} from '../../support/spreadsheets';
import { transferItem } from '../../support/transfers';

const CSV_WITH_ERROR = 'Name,Serial\nFlash,FL2201\nLens,1';
const CSV_WITHOUT_SERIAL = 'Name,Brand\nTripod,Gitzo';
const OWN_NUMBERS = { assignOwnNumbers: true };

async function listItems(user) {
  return (await syncAll(user)).items;
}

async function importItemWithoutSerial(user) {
  await importFile(user, CSV_WITHOUT_SERIAL, OWN_NUMBERS);
  const [item] = await listItems(user);
  return item;
}

test('a preview saves nothing', async ({ owner }) => {
  await previewImport(owner, createColumnCsv('Kit', ['Wedding bag']));

  expect(await syncAll(owner)).toMatchObject({ items: [], kits: [] });
});

test('an import saves the item that its preview showed', async ({ owner }) => {
  const file =
    'Név;Gyártó;Sorozatszám;Vásárlás;Ár\nVaku;Godox;FL-2201;2024. 03. 31.;89 990 Ft';
  const { rows } = await previewImport(owner, file);

  await importFile(owner, file);

  expect(await listItems(owner)).toMatchObject([
    { ...rows[0].item, history: [{ kind: 'created' }] },
  ]);
});

test('one invalid row refuses the whole import', async ({ owner }) => {
  expect(await sendImport(owner, CSV_WITH_ERROR)).toBeApiError('invalidRows');
  expect(await listItems(owner)).toEqual([]);
});

test('skipInvalidRows adds the other rows', async ({ owner }) => {
  const result = await importFile(owner, CSV_WITH_ERROR, {
    skipInvalidRows: true,
  });

  expect(result).toEqual({ added: 1, skipped: 0, invalid: 1 });
  expect(await listItems(owner)).toMatchObject([{ name: 'Flash' }]);
});

test('a registered serial is skipped only for the same manufacturer', async ({
  owner,
}) => {
  await createItem(owner, {
    name: 'Main body',
    manufacturer: 'Nikon',
    serials: ['6114168'],
  });

  const { rows } = await previewImport(
    owner,
    'Name,Make,Serial\nBody,NIKON CORPORATION,611 4168\nLens,Sigma,6114168',
  );

  expect(rows).toMatchObject([
    {
      outcome: 'skipped',
      problems: [{ code: 'alreadyRegistered', values: { name: 'Main body' } }],
    },
    { outcome: 'added' },
  ]);
});

test('a serial that an earlier row has is skipped', async ({ owner }) => {
  const { rows } = await previewImport(
    owner,
    'Name,Serial\nFlash,FL2201\nVaku,fl-2201',
  );

  expect(rows[1]).toMatchObject({
    outcome: 'skipped',
    problems: [{ code: 'duplicateRow', values: { row: 2 } }],
  });
});

test('includeRegistered adds a registered serial, but only once', async ({
  owner,
}) => {
  await createItem(owner, { manufacturer: '', serials: ['FL2201'] });
  const file = 'Name,Serial\nFlash,FL2201';

  await importFile(owner, file, { includeRegistered: true });
  await importFile(owner, file, { includeRegistered: true });

  expect(await listItems(owner)).toHaveLength(2);
});

test('simultaneous imports of one file add each row once', async ({
  owner,
}) => {
  const results = await Promise.all(
    range(4).map(() => importFile(owner, CSV_WITHOUT_SERIAL, OWN_NUMBERS)),
  );

  expect(results.map(result => result.added).sort()).toEqual([0, 0, 0, 1]);
});

test('two users can import the same file', async ({ owner, checker }) => {
  await importItemWithoutSerial(owner);

  expect(await importItemWithoutSerial(checker)).toMatchObject({
    name: 'Tripod',
  });
});

test('a repeated request does not bring back an item deleted since', async ({
  owner,
}) => {
  const input = {
    ...buildImportInput(CSV_WITHOUT_SERIAL, {
      ...OWN_NUMBERS,
      includeRegistered: true,
    }),
    idempotencyKey: 'import-1',
  };
  await owner.callRoute(importRoutes.importSpreadsheet, input);
  await deleteItem(owner, (await listItems(owner))[0]);

  const result = await owner.callRoute(importRoutes.importSpreadsheet, input);

  expect(result.added).toBe(0);
  expect(await listItems(owner)).toEqual([]);
});

test.describe('a row without a serial that is imported again', () => {
  test('is recognised after rows are added and columns are moved', async ({
    owner,
  }) => {
    await importItemWithoutSerial(owner);

    const preview = await previewImport(
      owner,
      'Brand;Name\nBenro;Monopod\nGitzo;Tripod\nGitzo;Tripod',
      OWN_NUMBERS,
    );

    expect(listProblemCodes(preview)).toEqual([[], ['alreadyImported'], []]);
  });

  test('leaves its edited item alone', async ({ owner }) => {
    const item = await importItemWithoutSerial(owner);
    await sendItemChanges(owner, item, { name: 'Renamed', serials: ['GT123'] });

    await importFile(owner, CSV_WITHOUT_SERIAL, OWN_NUMBERS);

    expect(await listItems(owner)).toMatchObject([{ name: 'Renamed' }]);
  });

  test('is skipped after its item was deleted', async ({ owner }) => {
    await deleteItem(owner, await importItemWithoutSerial(owner));

    const { rows } = await previewImport(
      owner,
      CSV_WITHOUT_SERIAL,
      OWN_NUMBERS,
    );

    expect(rows).toMatchObject([
      { outcome: 'skipped', problems: [{ code: 'itemDeleted' }] },
    ]);
  });

  test('is skipped after its item was transferred', async ({
    owner,
    recipient,
  }) => {
    await transferItem(owner, recipient, await importItemWithoutSerial(owner));

    const { rows } = await previewImport(
      owner,
      CSV_WITHOUT_SERIAL,
      OWN_NUMBERS,
    );

    expect(rows).toMatchObject([
      { outcome: 'skipped', problems: [{ code: 'itemTransferred' }] },
    ]);
  });

  test('replaces its deleted item once with includeRegistered', async ({
    owner,
  }) => {
    await deleteItem(owner, await importItemWithoutSerial(owner));
    const options = { ...OWN_NUMBERS, includeRegistered: true };

    await importFile(owner, CSV_WITHOUT_SERIAL, options);
    await importFile(owner, CSV_WITHOUT_SERIAL, options);

    expect(await listItems(owner)).toHaveLength(1);
  });
});

test('rows join an existing kit of the same name', async ({ owner }) => {
  const kitId = await createKit(owner, [], 'Wedding bag');

  await importFile(owner, createColumnCsv('Kit', ['wedding BAG']));

  expect(await syncAll(owner)).toMatchObject({
    items: [{ kitIds: [kitId] }],
    kits: [{ id: kitId, name: 'Wedding bag' }],
  });
});

test('the preview marks the row whose kit would pass the limit', async ({
  owner,
}) => {
  const kitNames = range(501).map(index => `Kit ${index}`);

  const { rows } = await previewImport(owner, createColumnCsv('Kit', kitNames));

  expect(rows.filter(row => row.outcome === 'invalid')).toMatchObject([
    { rowNumber: 502, problems: [{ code: 'limitReached' }] },
  ]);
});

test('arbitrary cells are saved or reported, and every row is counted', async ({
  owner,
}) => {
  const headers = [
    'Notes',
    'Name',
    'Serial',
    'Category',
    'Model',
    'Date',
    'Price',
    'Currency',
    'Kit',
  ];
  const cells = fc.oneof(
    fc.constant(''),
    fc.string(),
    fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' }),
  );
  const rows = fc
    .array(cells, { maxLength: 8 })
    .map(values => ['note', ...values]);

  await fc.assert(
    fc.asyncProperty(fc.array(rows, { minLength: 1 }), async table => {
      const { added, skipped, invalid } = await importFile(
        owner,
        Papa.unparse([headers, ...table]),
        { ...OWN_NUMBERS, skipInvalidRows: true },
      );

      expect(added + skipped + invalid).toBe(table.length);
    }),
    { seed: 1, numRuns: 50 },
  );
});
