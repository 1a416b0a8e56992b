import { PDF_MIME } from '@kitwarden/contract/files';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileUri } from '../../hooks/use-file-uri';
import { useDevice } from '../../store/app-context';
import type { FileReference } from '../../store/file-cache';
import { EmptyState } from '../common/empty-state';
import { LoadState } from '../common/load-state';
import { ZoomableImage } from './zoomable-image';

interface FileViewerProps {
  file: FileReference;
  label: string;
}

export function FileViewer({ file, label }: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice().pdf;
  const { data: uri, error, refetch } = useFileUri(file, 'original');
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = useCallback(() => setIsUnreadable(true), []);

  if (!uri) {
    return <LoadState error={error} onRetry={refetch} />;
  }
  if (isUnreadable) {
    return (
      <EmptyState
        icon="file-circle-exclamation"
        title={t('files.unreadableTitle')}
        message={t('files.unreadableMessage')}
      />
    );
  }
  const Viewer = file.mime === PDF_MIME ? PdfViewer : ZoomableImage;
  return <Viewer uri={uri} accessibilityLabel={label} onError={handleError} />;
}
