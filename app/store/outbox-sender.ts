import type { ApiClient } from '../api/api-client';
import { RequestError } from '../api/request-error';
import { sendChange } from '../api/send-change';
import type { Change } from '../gear/change';
import type { FileCache } from './file-cache';
import type { Delivery, OutboxEntry, OutboxStore } from './outbox-store';

interface SenderOptions {
  api: ApiClient;
  outboxStore: OutboxStore;
  fileCache: FileCache;
  /** Throws once the account has been closed, after which nothing may be stored. */
  assertRunning(): void;
  /** `fraction` is null when the upload has ended. */
  onUploadProgress(fileKey: string, fraction: number | null): void;
}

/** Sends the matching waiting entries in order. Rejects at the first temporary failure. */
type SendEntries = (matches: (change: Change) => boolean) => Promise<void>;

export function createOutboxSender({
  api,
  outboxStore,
  fileCache,
  assertRunning,
  onUploadProgress,
}: SenderOptions): SendEntries {
  // Concurrent callers wait for the same request, which keeps each item's order.
  const requestsInFlight = new Map<string, Promise<void>>();

  async function deliverChange({ id, change }: OutboxEntry): Promise<Delivery> {
    const file = 'file' in change ? change.file : undefined;
    const reportProgress = (fraction: number | null): void =>
      file && onUploadProgress(file.fileKey, fraction);
    try {
      await sendChange(api, change, {
        idempotencyKey: id,
        file: file && {
          path: fileCache.getPath(file, 'original'),
          name: file.fileKey,
          mime: file.mime,
        },
        onUploadProgress: reportProgress,
      });
      return { state: 'accepted' };
    } catch (error) {
      if (error instanceof RequestError && error.isPermanent) {
        return { state: 'refused', problem: error.problem };
      }
      throw error;
    } finally {
      reportProgress(null);
    }
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      const delivery = await deliverChange(entry);
      assertRunning();
      outboxStore.getState().setDelivery(entry.id, delivery);
    } finally {
      requestsInFlight.delete(entry.id);
    }
  }

  return async function sendEntries(matches) {
    const findNextEntry = (): OutboxEntry | undefined =>
      outboxStore
        .getState()
        .entries.find(
          entry => entry.delivery.state === 'waiting' && matches(entry.change),
        );

    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      if (!requestsInFlight.has(entry.id)) {
        requestsInFlight.set(entry.id, sendEntry(entry));
      }
      await requestsInFlight.get(entry.id);
    }
  };
}
