import {
  MAX_FILE_BYTES,
  MAX_ITEMS_PER_REQUEST,
} from '@kitwarden/contract/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/empty-state';
import { PillButton } from '../../../components/common/pill-button';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { ImportReview } from '../../../components/import/import-review';
import type { LocalFile } from '../../../device/file-storage';
import { useDevice } from '../../../store/app-context';
import { showToast } from '../../../store/toasts';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useDevice();
  const [file, setFile] = useState<LocalFile | null>(null);

  async function pickSpreadsheet(): Promise<void> {
    const picked = await filePicker.pickFile('spreadsheet');
    if (picked && picked.sizeBytes > MAX_FILE_BYTES) {
      showToast(t('errors.fileTooLarge'), 'error');
    } else if (picked) {
      setFile(picked);
    }
  }

  if (file) {
    return (
      <ImportReview
        key={file.path}
        file={file}
        onChangeFile={pickSpreadsheet}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('imports.title')} />}>
      <ScrollColumn>
        <EmptyState
          icon="table"
          title={t('imports.formats')}
          message={t('imports.explanation', { max: MAX_ITEMS_PER_REQUEST })}
        >
          <PillButton
            icon="folder-open"
            label={t('imports.chooseFile')}
            onPress={pickSpreadsheet}
          />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
