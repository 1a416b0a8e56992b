import { itemRoutes } from '@kitwarden/contract/routes/items';
import {
  createItem,
  flagItem,
  getItem,
  lendItem,
  recoverItem,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

const RETURNED_AT = '2025-02-01T10:00:00.000Z';

function changeLoan(user, item, loanId, body) {
  return user.callRoute(itemRoutes.saveLoan, {
    params: { id: item.id, loanId },
    body,
  });
}

test('an open loan makes the item lent', async ({ owner }) => {
  const item = await createItem(owner);

  await lendItem(owner, item);

  expect((await getItem(owner, item.id)).status).toBe('lent');
});

test('a return makes the item active and keeps the loan', async ({ owner }) => {
  const item = await createItem(owner);
  const loanId = await lendItem(owner, item);

  await changeLoan(owner, item, loanId, { returnedAt: RETURNED_AT });

  expect(await getItem(owner, item.id)).toMatchObject({
    status: 'active',
    loans: [{ id: loanId, returnedAt: RETURNED_AT }],
    history: [{ kind: 'returned' }, { kind: 'lent' }, { kind: 'created' }],
  });
});

test('concurrent edits of different loan fields both win', async ({
  owner,
}) => {
  const item = await createItem(owner);
  const loanId = await lendItem(owner, item);

  await Promise.all([
    changeLoan(owner, item, loanId, { due: '2190-03-01' }),
    changeLoan(owner, item, loanId, { contactNote: 'Studio 4' }),
  ]);

  expect((await getItem(owner, item.id)).loans).toMatchObject([
    { due: '2190-03-01', contactNote: 'Studio 4' },
  ]);
});

test('an item has at most one open loan', async ({ owner }) => {
  const item = await createItem(owner);
  await lendItem(owner, item);

  await expect(lendItem(owner, item)).rejects.toThrow('alreadyLent');
});

test('a due date before the start is refused', async ({ owner }) => {
  await expect(
    lendItem(owner, await createItem(owner), {
      start: '2025-01-02',
      due: '2025-01-01',
    }),
  ).rejects.toThrow('dueBeforeStart');
});

test('flagging a lent item leaves its loan open', async ({ owner }) => {
  const item = await createItem(owner);
  await lendItem(owner, item);

  expect(await flagItem(owner, item)).toMatchObject({
    status: 'stolen',
    loans: [{ returnedAt: null }],
  });
});

test('a return never clears stolen', async ({ owner }) => {
  const item = await createItem(owner);
  const loanId = await lendItem(owner, item);
  await flagItem(owner, item);

  await changeLoan(owner, item, loanId, { returnedAt: RETURNED_AT });

  expect((await getItem(owner, item.id)).status).toBe('stolen');
});

test('a recovery closes the open loan', async ({ owner }) => {
  const item = await createItem(owner);
  await lendItem(owner, item);
  await flagItem(owner, item);

  await recoverItem(owner, item);

  expect(await getItem(owner, item.id)).toMatchObject({
    status: 'active',
    loans: [{ returnedAt: expect.any(String) }],
  });
});

test('recovering an item that is not flagged leaves its loan open', async ({
  owner,
}) => {
  const item = await createItem(owner);
  await lendItem(owner, item);

  await recoverItem(owner, item);

  expect((await getItem(owner, item.id)).status).toBe('lent');
});
