import {
  IMPORT_ENCODINGS,
  type ImportEncoding,
  type ImportOptions,
} from '@kitwarden/contract/imports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/error-text';
import { useImportPreviewQuery } from '../../api/import-queries';
import { hasErrorCode, RequestError } from '../../api/request-error';
import type { LocalFile } from '../../device/file-storage';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { ActionRow } from '../common/action-row';
import { Callout } from '../common/callout';
import { ChoiceChips } from '../common/choice-chips';
import { LoadState } from '../common/load-state';
import { Screen } from '../common/screen';
import { ScrollColumn } from '../common/scroll-column';
import { StackHeader } from '../common/stack-header';
import { ImportButton } from './import-button';
import { ImportPreviewList } from './import-preview-list';

interface ImportReviewProps {
  file: LocalFile;
  onChangeFile: AsyncHandler;
}

export function ImportReview({
  file,
  onChangeFile,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const [encoding, setEncoding] = useState<ImportEncoding>('utf-8');
  const [options, setOptions] = useState<ImportOptions>({});
  const request = { file, encoding, options };
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useImportPreviewQuery(request);
  const isFileRefused = error instanceof RequestError && error.isPermanent;

  const fileControls = (
    <>
      <ActionRow
        icon="table"
        label={file.name}
        description={t('imports.changeFile')}
        onPress={onChangeFile}
      />
      {isFileRefused && <Callout tone="error" message={describeError(error)} />}
      {(encoding !== 'utf-8' || hasErrorCode(error, 'wrongEncoding')) && (
        <ChoiceChips
          label={t('imports.encoding')}
          options={IMPORT_ENCODINGS}
          getOptionLabel={option => t(`imports.encodings.${option}`)}
          value={encoding}
          onChange={setEncoding}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('imports.title')} />}
      footer={
        preview && (
          <ImportButton
            request={request}
            preview={preview}
            isStale={isFetching}
          />
        )
      }
    >
      {preview ? (
        <ImportPreviewList
          header={fileControls}
          preview={preview}
          options={options}
          onChange={changes => setOptions({ ...options, ...changes })}
        />
      ) : (
        <ScrollColumn>
          {fileControls}
          {!isFileRefused && <LoadState error={error} onRetry={refetch} />}
        </ScrollColumn>
      )}
    </Screen>
  );
}
