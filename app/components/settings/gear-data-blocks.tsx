import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sortItems } from '../../gear/item-search';
import { useOutboxCount, useOwnedItems } from '../../store/account-context';
import { ActionRow } from '../common/action-row';
import { Block } from '../common/block';
import { useExports } from '../exports/use-exports';

export function GearDataBlocks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useOwnedItems();
  const unsentCount = useOutboxCount('waiting', 'refused');
  const { exportSummary, exportSpreadsheet, exportArchive } = useExports();
  return (
    <>
      <Block title={t('tabs.gear')}>
        <ActionRow
          icon="arrows-rotate"
          label={t('sync.title')}
          description={
            unsentCount > 0
              ? t('sync.unsentCount', { count: unsentCount })
              : t('sync.allSynced')
          }
          onPress={() => navigation.navigate('SyncQueue')}
        />
        <ActionRow
          icon="qrcode"
          label={t('transfer.receive')}
          onPress={() => navigation.navigate('TransferAccept')}
        />
        <ActionRow
          icon="box-archive"
          label={t('settings.archived.title')}
          onPress={() => navigation.navigate('ArchivedItems')}
        />
        <ActionRow
          icon="trash-arrow-up"
          label={t('settings.deleted.title')}
          onPress={() => navigation.navigate('DeletedItems')}
        />
      </Block>
      <Block title={t('exporting.export')}>
        <ActionRow
          icon="file-pdf"
          label={t('exporting.summary')}
          description={t('exporting.summaryHint')}
          onPress={() => exportSummary(sortItems(items, 'name'))}
        />
        <ActionRow
          icon="table"
          label={t('exporting.spreadsheet')}
          description={t('exporting.spreadsheetHint')}
          onPress={exportSpreadsheet}
        />
        <ActionRow
          icon="file-zipper"
          label={t('exporting.archive')}
          description={t('exporting.archiveHint')}
          onPress={exportArchive}
        />
      </Block>
    </>
  );
}
