import { threadRoutes } from '@kitwarden/contract/routes/threads';
import { createEndpoint } from '../http/endpoint';
import { blockChecker, deleteBlock, listBlocks } from './blocks';
import { markThreadRead } from './mark-read';
import { getThread, listMessages, listThreads } from './read-threads';
import { openThread, sendMessage } from './send-message';

export const threadEndpoints = [
  createEndpoint(threadRoutes.openThread, (context, { body }) =>
    openThread(context, body.flagId, body.text),
  ),
  createEndpoint(threadRoutes.listThreads, (context, { query }) =>
    listThreads(context, query),
  ),
  createEndpoint(threadRoutes.getThread, (context, { params }) =>
    getThread(context, params.id),
  ),
  createEndpoint(threadRoutes.listMessages, (context, { params, query }) =>
    listMessages(context, params.id, query.cursor),
  ),
  createEndpoint(threadRoutes.sendMessage, (context, { params, body }) =>
    sendMessage(context, params.id, body.text),
  ),
  createEndpoint(threadRoutes.markThreadRead, (context, { params, body }) =>
    markThreadRead(context, params.id, body.messageId),
  ),
  createEndpoint(threadRoutes.blockChecker, (context, { params }) =>
    blockChecker(context, params.id),
  ),
  createEndpoint(threadRoutes.listBlocks, (context, { query }) =>
    listBlocks(context, query.cursor),
  ),
  createEndpoint(threadRoutes.deleteBlock, (context, { params }) =>
    deleteBlock(context, params.id),
  ),
];
