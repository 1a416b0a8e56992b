import type { Block, Message, Thread } from '@kitwarden/contract/threads';
import { groupBy } from 'es-toolkit';
import type { UserContext } from '../context';
import { isAnyOf } from '../db/columns';
import { listBlocks } from '../threads/blocks';
import { listThreads, toMessage } from '../threads/read-threads';
import { messages } from '../threads/tables';

type ArchiveThread = Omit<Thread, 'lastMessage'> & { messages: Message[] };

async function readAllPages<Page extends { nextCursor: string | null }>(
  readPage: (cursor: string | undefined) => Promise<Page>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return pages;
}

/** As the Inbox shows them: the other participant is only an alias. */
export async function readAllThreads(
  context: UserContext,
): Promise<ArchiveThread[]> {
  const pages = await readAllPages(cursor => listThreads(context, { cursor }));
  const threads = pages.flatMap(page => page.threads);
  const threadIds = threads.map(thread => thread.id);
  const rows = await context.db
    .select()
    .from(messages)
    .where(isAnyOf(messages.threadId, threadIds))
    .orderBy(messages.sequence);
  const rowsByThreadId = groupBy(rows, row => row.threadId);
  return threads.map(({ lastMessage: _lastMessage, ...thread }) => ({
    ...thread,
    messages: (rowsByThreadId[thread.id] ?? []).map(row =>
      toMessage(row, thread.role),
    ),
  }));
}

export async function readAllBlocks(context: UserContext): Promise<Block[]> {
  const pages = await readAllPages(cursor => listBlocks(context, cursor));
  return pages.flatMap(page => page.blocks);
}
