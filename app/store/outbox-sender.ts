import { PDF_MIME } from '@kitwarden/contract/files';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode, RequestError } from '../api/request-error';
import { sendChange } from '../api/send-change';
import type { Change, ChangeMatcher } from '../gear/change';
import type { FileCache } from './file-cache';
import type { Delivery, OutboxEntry, OutboxStore } from './outbox-store';

/** After this many, the server is taken to be down and not the changes at fault. */
const MAX_FAILURES_PER_PASS = 10;

interface SenderOptions {
  api: ApiClient;
  outboxStore: OutboxStore;
  fileCache: FileCache;
  /** Throws once the account has been closed, after which nothing may be stored. */
  assertRunning(): void;
  /** `fraction` is null when the upload has ended. */
  onUploadProgress(fileKey: string, fraction: number | null): void;
}

/**
 * Sends the matching waiting entries in order, and rejects if any is still waiting
 * afterwards. A server error holds back only the later entries of the same item.
 */
type SendEntries = (matches: ChangeMatcher) => Promise<void>;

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
      if (change.kind === 'addDocument' && change.file.mime !== PDF_MIME) {
        // The picked image may hold a location, which the server's copy does not.
        await fileCache.replaceWithServerCopy(change.file);
      }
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
    const failures: { change: Change; error: unknown }[] = [];
    const findNextEntry = (): OutboxEntry | undefined =>
      outboxStore
        .getState()
        .entries.find(
          ({ change, delivery }) =>
            delivery.state === 'waiting' &&
            matches(change) &&
            !failures.some(failure => mayDependOn(change, failure.change)),
        );

    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      assertRunning();
      if (!requestsInFlight.has(entry.id)) {
        requestsInFlight.set(entry.id, sendEntry(entry));
      }
      try {
        await requestsInFlight.get(entry.id);
      } catch (error) {
        failures.push({ change: entry.change, error });
        if (
          hasErrorCode(error, 'offline') ||
          failures.length === MAX_FAILURES_PER_PASS
        ) {
          break;
        }
      }
    }
    if (failures[0]) {
      throw failures[0].error;
    }
  };
}

/** A kit can name any item, so its changes wait for every earlier one. */
function mayDependOn(change: Change, earlierChange: Change): boolean {
  return (
    'kitId' in change ||
    ('itemId' in earlierChange && earlierChange.itemId === change.itemId)
  );
}
