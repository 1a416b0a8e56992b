import { itemRoutes } from '@kitwarden/contract/routes/items';
import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { RequestError } from '../api/request-error';
import type { ChangeMatcher } from '../gear/change';
import { coalesceCalls } from './coalesce-calls';
import type { ConfirmedStore } from './confirmed-store';
import type { FileCache } from './file-cache';
import { createOutboxSender } from './outbox-sender';
import { filterByState, type OutboxStore } from './outbox-store';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncStatus {
  /** Why the outbox could not be sent the last time, or null. */
  sendError: unknown;
  /** Why the latest pull failed, or null. While it is set, the app counts as offline. */
  pullError: unknown;
  upload: { fileKey: string; fraction: number } | null;
}

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Sends the outbox and fetches what is new. Never rejects: a failure schedules a retry. */
  syncNow(): Promise<void>;
  /**
   * For requests that bypass the outbox, such as flagging. Sends the queued
   * changes that match `isPrerequisite` first, and pulls the request's effect after.
   */
  runOnline<Result>(
    request: () => Promise<Result>,
    isPrerequisite?: ChangeMatcher,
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
    sendError: null,
    pullError: null,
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

  /** Records the outcome of `step`, and schedules a retry if it failed. */
  async function runStep(
    errorName: 'sendError' | 'pullError',
    step: () => Promise<void>,
  ): Promise<boolean> {
    try {
      assertRunning();
      await step();
      statusStore.setState({ [errorName]: null });
      return true;
    } catch (error) {
      statusStore.setState({ [errorName]: error });
      clearTimeout(retryTimer);
      retryTimer = isRunning ? setTimeout(syncNow, retryDelayMs) : undefined;
      return false;
    }
  }

  const syncNow = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    const isSent = await runStep('sendError', sendOutbox);
    const isPulled = await runStep('pullError', pullPages);
    retryDelayMs =
      isSent && isPulled
        ? FIRST_RETRY_DELAY_MS
        : Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    if (isPulled) {
      onSynced();
    }
  });

  function countRefusals(matches: ChangeMatcher): number {
    return filterByState(outboxStore.getState().entries, 'refused').filter(
      entry => matches(entry.change),
    ).length;
  }

  return {
    statusStore,
    syncNow,
    sendOutbox,
    isRunning: () => isRunning,
    async runOnline(request, isPrerequisite = () => false) {
      const earlierRefusalCount = countRefusals(isPrerequisite);
      await sendEntries(isPrerequisite);
      if (countRefusals(isPrerequisite) > earlierRefusalCount) {
        throw new RequestError({ code: 'changeRefused' });
      }
      const result = await request();
      // The request succeeded, so a failed pull is not the caller's error.
      await runStep('pullError', pullPages);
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
