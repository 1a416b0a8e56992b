import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../api/error-text';
import { type Change, matchItemChanges } from '../../gear/change';
import { describeFields } from '../../gear/field-text';
import { useFormatters } from '../../hooks/use-formatters';
import { useShareStoredFile } from '../../hooks/use-share-stored-file';
import { useAccount } from '../../store/account-context';
import type { OutboxEntry } from '../../store/outbox-store';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { Callout } from '../common/callout';
import { Chip } from '../common/chip';
import { ChipRow } from '../common/chip-row';
import { UploadMeter } from '../files/upload-meter';
import { confirmAction } from '../sheets/confirm-sheet';

/** In these an empty value clears a field, so it is worth showing. */
const EDIT_KINDS: Change['kind'][] = ['editItem', 'editLoan', 'editService'];

export function OutboxEntryBlock({
  entry,
}: {
  entry: OutboxEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { outboxStore, syncEngine } = useAccount();
  const shareStoredFile = useShareStoredFile();
  const { id, change, delivery, subjectName } = entry;
  const file = 'file' in change ? change.file : null;
  const isRefused = delivery.state === 'refused';

  const content = describeFields('fields' in change ? change.fields : {})
    .filter(({ value }) => value !== null || EDIT_KINDS.includes(change.kind))
    .map(({ label, value }) => `${label}: ${value ?? t('common.notSet')}`)
    .join('\n');

  function retryEntry(): Promise<void> {
    outboxStore.getState().setDelivery(id, { state: 'waiting' });
    return syncEngine.syncNow();
  }

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.discardTitle'),
      message:
        change.kind === 'createItem'
          ? t('sync.discardItemMessage')
          : t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { entries, removeEntries } = outboxStore.getState();
      const dependents =
        change.kind === 'createItem'
          ? entries.filter(other =>
              matchItemChanges(change.itemId)(other.change),
            )
          : [];
      removeEntries([id, ...dependents.map(other => other.id)]);
    }
  }

  return (
    <Block title={subjectName || t('sync.removedItem')}>
      <AccentRow
        icon={isRefused ? 'circle-xmark' : 'arrows-rotate'}
        color={isRefused ? 'danger' : 'info'}
        label={formatDateTime(entry.queuedAt)}
        value={t(`sync.changes.${change.kind}`)}
        detail={content}
      >
        {file && <UploadMeter fileKeys={[file.fileKey]} />}
      </AccentRow>
      {isRefused && (
        <Callout tone="error" message={describeProblem(delivery.problem)} />
      )}
      <ChipRow>
        <Chip
          icon="rotate-right"
          label={t('common.retry')}
          onPress={retryEntry}
        />
        {file && (
          <Chip
            icon="upload"
            label={t('common.share')}
            onPress={() => shareStoredFile(file, subjectName)}
          />
        )}
        <Chip icon="trash" label={t('common.discard')} onPress={discardEntry} />
      </ChipRow>
    </Block>
  );
}
