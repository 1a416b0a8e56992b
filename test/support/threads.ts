import { threadRoutes } from '@kitwarden/contract/routes/threads';
import { createFlaggedItem } from './gear';

/** Resolves to the response, whatever its status. */
export function sendFirstMessage(checker, item, text = 'I saw it on sale') {
  return checker.sendRequest(threadRoutes.openThread, {
    body: { flagId: item.flag.id, text },
  });
}

/** Flags a new item of `owner`, and has `checker` write about it. */
export async function createThread(owner, checker, text = 'I saw it on sale') {
  const item = await createFlaggedItem(owner);
  const thread = await checker.callRoute(threadRoutes.openThread, {
    body: { flagId: item.flag.id, text },
  });
  return { item, thread };
}

/** Resolves to the response, whatever its status. */
export function sendMessage(user, thread, text = 'Any news?') {
  return user.sendRequest(threadRoutes.sendMessage, {
    params: { id: thread.id },
    body: { text },
  });
}

export function getThread(user, thread) {
  return user.callRoute(threadRoutes.getThread, { params: { id: thread.id } });
}

export function markThreadRead(user, thread, message = thread.lastMessage) {
  return user.callRoute(threadRoutes.markThreadRead, {
    params: { id: thread.id },
    body: { messageId: message.id },
  });
}

export function blockChecker(owner, thread) {
  return owner.callRoute(threadRoutes.blockChecker, {
    params: { id: thread.id },
  });
}
