import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { range } from 'es-toolkit';
import { runConcurrently } from '../../support/concurrency';
import {
  checkSerial,
  createFlaggedItem,
  createItem,
  flagItem,
  generateSerial,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

// These tests use fixed serials, which an earlier test may have flagged.
test.beforeEach(({ server }) => server.runQuery('delete from incidents'));

test('a flagged serial shows the display fields and nothing else', async ({
  owner,
  checker,
}) => {
  const item = await flagItem(
    owner,
    await createItem(owner, { serials: ['ab-1234 x'] }),
    { place: 'Station', reportRef: '01/2025', publicNote: 'Red strap' },
  );

  expect(await checkSerial(checker, 'ab 1234x')).toEqual({
    flagged: true,
    matches: [
      {
        flagId: item.flag.id,
        serialNorm: 'AB1234X',
        category: 'camera',
        manufacturer: 'Canon',
        model: 'EOS R5',
        type: 'stolen',
        date: '2025-01-03',
        publicNote: 'Red strap',
        manufacturerDiffers: false,
      },
    ],
    similar: [],
  });
});

test('a registered serial without a flag is not flagged', async ({
  owner,
  checker,
}) => {
  const item = await createItem(owner);

  expect(await checkSerial(checker, item.serials[0])).toEqual({
    flagged: false,
    matches: [],
    similar: [],
  });
});

test('every serial of an item is published', async ({ owner, checker }) => {
  const serials = range(5).map(generateSerial);
  await createFlaggedItem(owner, { serials });

  for (const serial of serials) {
    expect((await checkSerial(checker, serial)).flagged).toBe(true);
  }
});

for (const [description, typedSerial] of [
  ['no-break spaces', '48\u00a0217\u00a0730'],
  ['an en dash', '4821–7730'],
  ['dots and slashes', '48.21/77.30'],
  ['invisible characters', '\u200e4821\u200b7730\ufeff'],
  ['full-width digits', '４８２１７７３０'],
]) {
  test(`a serial typed with ${description} is flagged`, async ({
    owner,
    checker,
  }) => {
    await createFlaggedItem(owner, { serials: ['4821 7730'] });

    expect((await checkSerial(checker, typedSerial)).flagged).toBe(true);
  });
}

for (const typedSerial of [
  '4B2I773O',
  '0048217730',
  'S/N 48217730',
  'No. 48217730',
]) {
  test(`${typedSerial} is similar to 48217730`, async ({ owner, checker }) => {
    const { flag } = await createFlaggedItem(owner, { serials: ['48217730'] });

    expect(await checkSerial(checker, typedSerial)).toMatchObject({
      flagged: false,
      matches: [],
      similar: [{ flagId: flag.id }],
    });
  });
}

for (const [flaggedSerial, typedSerial] of [
  ['SDMPX41K7JF8J', 'DMPX41K7JF8J'],
  ['DMPX42K7JF8J', 'SDMPX42K7JF8J'],
  ['S/Nr. 0073610944', '73610944'],
  ['73610955', 'S/Nr. 73610955'],
  ['S73610966', 'S/Nr. 73610966'],
  ['S73610977', '573610977'],
]) {
  test(`${typedSerial} is similar to the flagged ${flaggedSerial}`, async ({
    owner,
    checker,
  }) => {
    const { flag } = await createFlaggedItem(owner, {
      serials: [flaggedSerial],
    });

    expect(await checkSerial(checker, typedSerial)).toMatchObject({
      flagged: false,
      similar: [{ flagId: flag.id }],
    });
  });
}

test('a leading 5 is a digit and never a label', async ({ owner, checker }) => {
  await createFlaggedItem(owner, { serials: ['573610988'] });

  expect((await checkSerial(checker, '73610988')).similar).toEqual([]);
});

test('a neighbouring number is never shown', async ({ owner, checker }) => {
  await createFlaggedItem(owner, { serials: ['48217730'] });

  expect(await checkSerial(checker, '48217731')).toEqual({
    flagged: false,
    matches: [],
    similar: [],
  });
});

test('another manufacturer does not hide a flag', async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner, { manufacturer: 'Sigma' });

  expect(await checkSerial(checker, item.serials[0], 'Canon')).toMatchObject({
    flagged: true,
    matches: [{ manufacturer: 'Sigma', manufacturerDiffers: true }],
  });
});

test("all matching flags are listed, the requested manufacturer's first", async ({
  owner,
  recipient,
  checker,
}) => {
  const serials = [generateSerial()];
  await createFlaggedItem(owner, { serials, manufacturer: 'Sigma' });
  await createFlaggedItem(recipient, { serials, manufacturer: 'Nikon' });
  await createFlaggedItem(owner, { serials, manufacturer: 'Sony' });

  const { matches } = await checkSerial(
    checker,
    serials[0],
    'NIKON CORPORATION',
  );

  expect(matches).toMatchObject([
    { manufacturer: 'Nikon', manufacturerDiffers: false },
    { manufacturerDiffers: true },
    { manufacturerDiffers: true },
  ]);
});

test('more similar serials than a reply holds cannot hide an equal one', async ({
  owner,
  checker,
}) => {
  const getLookalike = index =>
    `7${index.toString(2).padStart(8, '0').replaceAll('0', 'I')}`;
  await runConcurrently(41, itemIndex =>
    createFlaggedItem(owner, {
      serials: range(5).map(index => getLookalike(itemIndex * 5 + index)),
    }),
  );
  await flagItem(owner, await createItem(owner, { serials: ['711111111'] }), {
    date: '2020-01-01',
  });

  const result = await checkSerial(checker, '711111111');

  expect(result.similar).toHaveLength(199);
  expect(result.flagged).toBe(true);
});

test('a check must not be cached', async ({ checker }) => {
  const { headers } = await checker.sendRequest(flagRoutes.checkSerial, {
    query: { serialNorm: 'AB123' },
  });

  expect(headers.get('Cache-Control')).toBe('no-store');
});
