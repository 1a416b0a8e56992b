import { z } from 'zod';
import { idParamsSchema, idSchema } from '../ids';
import { pageQuerySchema, pageSchema } from '../pagination';
import type { Route } from '../route';
import {
  blockSchema,
  messageSchema,
  messageTextSchema,
  threadSchema,
} from '../threads';

export const threadRoutes = {
  openThread: {
    method: 'post',
    path: '/threads',
    summary:
      "Write to a flag's owner, in the checker's one thread for that flag",
    body: z.object({ flagId: idSchema, text: messageTextSchema }),
    response: threadSchema,
  },
  listThreads: {
    method: 'get',
    path: '/threads',
    summary: "Page through the user's threads, latest message first",
    query: pageQuerySchema.extend({ flagId: idSchema.optional() }),
    response: pageSchema.extend({
      threads: z.array(threadSchema),
      /** Over all of the user's threads, not only this page. */
      unreadCount: z.int(),
    }),
  },
  getThread: {
    method: 'get',
    path: '/threads/:id',
    summary: 'Read one thread',
    params: idParamsSchema,
    response: threadSchema,
  },
  listMessages: {
    method: 'get',
    path: '/threads/:id/messages',
    summary: "Page through a thread's messages, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageSchema.extend({ messages: z.array(messageSchema) }),
  },
  sendMessage: {
    method: 'post',
    path: '/threads/:id/messages',
    summary: 'Send a message',
    params: idParamsSchema,
    body: z.object({ text: messageTextSchema }),
    response: messageSchema,
  },
  markThreadRead: {
    method: 'post',
    path: '/threads/:id/read',
    summary: 'Mark a message and all earlier ones as read',
    params: idParamsSchema,
    body: z.object({ messageId: idSchema }),
  },
  blockChecker: {
    method: 'post',
    path: '/threads/:id/block',
    summary: "Block a thread's checker across all of the owner's flags",
    params: idParamsSchema,
  },
  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'Page through the people whom the user has blocked',
    query: pageQuerySchema,
    response: pageSchema.extend({ blocks: z.array(blockSchema) }),
  },
  deleteBlock: {
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Lift a block',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Route>;
