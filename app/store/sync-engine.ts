import { itemRoutes } from '@kitwarden/contract/routes/items';
import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { coalesceCalls } from './coalesce-calls';
import type { ConfirmedStore } from './confirmed-store';
import type { FileCache } from './file-cache';
import { createOutboxSender } from './outbox-sender';
import { filterByState, type OutboxStore } from './outbox-store';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncStatus {
  /** Why the latest sync failed, or null if it succeeded. */
  error: unknown;
  upload: { fileKey: string; fraction: number } | null;
}

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Sends the outbox and fetches what is new. Never rejects: a failure schedules a retry. */
  syncNow(): Promise<void>;
  /**
   * For requests that bypass the outbox, such as flagging. Sends the queued
   * changes of `itemIds` first, and fetches the request's effect afterwards.
   */
  runOnline<Result>(
    itemIds: string[],
    request: () => Promise<Result>,
  ): Promise<Result>;
  /** Rejects if a waiting change could not be sent. */
  sendOutbox(): Promise<void>;
  start(): Promise<void>;
  stop(): void;
  isRunning(): boolean;
}

interface SyncEngineOptions {
  api: ApiClient;
  confirmedStore: ConfirmedStore;
  outboxStore: OutboxStore;
  fileCache: FileCache;
  onSynced(): void;
}

export function createSyncEngine({
  api,
  confirmedStore,
  outboxStore,
  fileCache,
  onSynced,
}: SyncEngineOptions): SyncEngine {
  const statusStore = createStore<SyncStatus>(() => ({
    error: null,
    upload: null,
  }));
  const pullMutex = new Mutex();
  let isRunning = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function assertRunning(): void {
    if (!isRunning) {
      throw new Error('The sync engine is stopped');
    }
  }

  const sendEntries = createOutboxSender({
    api,
    outboxStore,
    fileCache,
    assertRunning,
    onUploadProgress: (fileKey, fraction) =>
      statusStore.setState({
        upload: fraction === null ? null : { fileKey, fraction },
      }),
  });

  function sendOutbox(): Promise<void> {
    return sendEntries(() => true);
  }

  async function pullPages(): Promise<void> {
    await pullMutex.acquire();
    try {
      // Only entries accepted before this pull began are certain to be in it.
      const acceptedEntries = filterByState(
        outboxStore.getState().entries,
        'accepted',
      );
      let hasMorePages = true;
      while (hasMorePages) {
        const since = confirmedStore.getState().cursor ?? undefined;
        const page = await api.callRoute(itemRoutes.getSyncPage, {
          query: { since },
        });
        assertRunning();
        confirmedStore.getState().applyPage(page);
        hasMorePages = page.more;
      }
      outboxStore
        .getState()
        .removeEntries(acceptedEntries.map(entry => entry.id));
    } finally {
      pullMutex.release();
    }
  }

  function scheduleRetry(error: unknown): void {
    clearTimeout(retryTimer);
    if (isRunning) {
      statusStore.setState({ error });
      retryTimer = setTimeout(syncNow, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  const syncNow = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    try {
      assertRunning();
      // A change that keeps failing must not stop other devices' edits from arriving.
      await sendOutbox().finally(pullPages);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      statusStore.setState({ error: null });
      onSynced();
    } catch (error) {
      scheduleRetry(error);
    }
  });

  return {
    statusStore,
    syncNow,
    sendOutbox,
    isRunning: () => isRunning,
    async runOnline(itemIds, request) {
      const affectedIds = new Set(itemIds);
      await sendEntries(
        change => 'itemId' in change && affectedIds.has(change.itemId),
      );
      const result = await request();
      // The request succeeded, so a failed pull is not the caller's error.
      await pullPages().catch(scheduleRetry);
      return result;
    },
    start() {
      isRunning = true;
      return syncNow();
    },
    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
