import type { ApiClient } from '../api/api-client';
import type { Device } from '../device/device';
import type { Change, QueuedFile } from '../gear/change';
import { coalesceCalls } from './coalesce-calls';
import { createConfirmedStore } from './confirmed-store';
import { createFileCache, type FileCache } from './file-cache';
import { createGearStore, type GearStore } from './gear-store';
import { createOutboxStore, type OutboxStore } from './outbox-store';
import { createSyncEngine, type SyncEngine } from './sync-engine';

/** A picked file that has been given a file key, but is not saved yet. */
export interface Attachment {
  file: QueuedFile;
  pickedPath: string;
  pickedName: string;
}

/** One account's offline copy of its gear. It has no dependency on React. */
export interface GearReplica {
  gearStore: GearStore;
  outboxStore: OutboxStore;
  fileCache: FileCache;
  syncEngine: SyncEngine;
  /** Resolves once the changes and their files are on disk. Syncing follows. */
  saveChanges(changes: Change[], attachments?: Attachment[]): Promise<void>;
  /** Stops syncing and erases everything that the server can send again. */
  eraseCache(): Promise<void>;
}

export function createGearReplica(
  { storage, files }: Pick<Device, 'storage' | 'files'>,
  api: ApiClient,
  userId: string,
): GearReplica {
  const confirmedStore = createConfirmedStore(storage, userId);
  const outboxStore = createOutboxStore(storage, userId);
  const gearStore = createGearStore(confirmedStore, outboxStore);
  const fileCache = createFileCache(files, api, userId);
  /** Files that are in the cache while their change is not yet in the outbox. */
  const unqueuedFileKeys = new Set<string>();

  function listQueuedFileKeys(): string[] {
    return outboxStore
      .getState()
      .entries.flatMap(({ change }) =>
        'file' in change ? change.file.fileKey : [],
      );
  }

  function getFileKeysInUse(): Set<string> {
    const items = [...confirmedStore.getState().items.values()];
    const confirmedKeys = items.flatMap(item => [
      ...item.photoKeys,
      ...item.documents.map(({ fileKey }) => fileKey),
    ]);
    return new Set([
      ...confirmedKeys,
      ...listQueuedFileKeys(),
      ...unqueuedFileKeys,
    ]);
  }

  const reconcileFiles = coalesceCalls(async () => {
    // A stopped replica no longer knows which files its successor has queued.
    if (!syncEngine.isRunning()) {
      return;
    }
    try {
      await fileCache.removeUnusedFiles(getFileKeysInUse);
      const photoKeys = [...confirmedStore.getState().items.values()].flatMap(
        item => item.photoKeys,
      );
      await fileCache.prefetchThumbnails(photoKeys, syncEngine.isRunning);
    } catch (error) {
      console.warn('Reconciling the file cache failed.', error);
    }
  });

  const syncEngine = createSyncEngine({
    api,
    confirmedStore,
    outboxStore,
    fileCache,
    onSynced: reconcileFiles,
  });

  function getSubjectName(change: Change, batch: Change[]): string {
    const { items, kits } = gearStore.getState();
    if ('kitId' in change) {
      const newName =
        change.kind === 'saveKit' ? change.fields.name : undefined;
      return newName ?? kits.find(kit => kit.id === change.kitId)?.name ?? '';
    }
    return (
      (
        items.get(change.itemId) ??
        batch.find(other => other.kind === 'createItem')?.fields
      )?.name ?? ''
    );
  }

  return {
    gearStore,
    outboxStore,
    fileCache,
    syncEngine,

    async saveChanges(changes, attachments = []) {
      for (const { file, pickedPath } of attachments) {
        unqueuedFileKeys.add(file.fileKey);
        await fileCache.moveIntoCache(file, pickedPath);
      }
      const effectiveChanges = changes.filter(
        change =>
          !('fields' in change) || Object.keys(change.fields).length > 0,
      );
      outboxStore.getState().addEntries(
        effectiveChanges.map(change => ({
          change,
          subjectName: getSubjectName(change, changes),
        })),
      );
      attachments.forEach(({ file }) => unqueuedFileKeys.delete(file.fileKey));
      syncEngine.syncNow();
    },

    async eraseCache() {
      syncEngine.stop();
      confirmedStore.getState().eraseStorage();
      await fileCache.removeUnusedFiles(() => new Set(listQueuedFileKeys()));
    },
  };
}
