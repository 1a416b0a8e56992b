import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { createItem, getItem } from './gear';

/** Resolves to the transfer code. */
export async function offerItem(owner, item, keepPrivate = false) {
  const { code } = await owner.callRoute(transferRoutes.createTransfer, {
    params: { id: item.id },
    body: { keepPrivate },
  });
  return code;
}

export async function createOfferedItem(owner) {
  const item = await createItem(owner);
  return { item, code: await offerItem(owner, item) };
}

/** Resolves to the response, whatever its status. */
export function sendAcceptance(recipient, code) {
  return recipient.sendRequest(transferRoutes.acceptTransfer, {
    body: { code },
  });
}

/** Resolves to the item as the recipient has it. */
export async function transferItem(
  owner,
  recipient,
  item,
  { keepPrivate = false } = {},
) {
  const code = await offerItem(owner, item, keepPrivate);
  await recipient.callRoute(transferRoutes.acceptTransfer, { body: { code } });
  return getItem(recipient, item.id);
}
