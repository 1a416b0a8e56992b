import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../store/account-context';
import { Meter } from '../common/meter';

/** Shows only while one of `fileKeys` is being uploaded. */
export function UploadMeter({
  fileKeys,
}: {
  fileKeys: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useSyncStatus(({ upload }) =>
    upload && fileKeys.includes(upload.fileKey) ? upload.fraction : null,
  );
  return fraction === null ? null : (
    <Meter label={t('files.uploading')} fraction={fraction} />
  );
}
