import type { ImportPreview } from '@kitwarden/contract/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ImportRequest,
  importSpreadsheet,
} from '../../api/import-queries';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useAccount } from '../../store/account-context';
import { showToast } from '../../store/toasts';
import { AppText } from '../common/app-text';
import { PillButton } from '../common/pill-button';

interface ImportButtonProps {
  request: ImportRequest;
  preview: ImportPreview;
  /** `preview` belongs to an earlier request. */
  isStale: boolean;
}

export function ImportButton({
  request,
  preview: { counts, questions },
  isStale,
}: ImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { api, syncEngine } = useAccount();
  const { openGearList } = useTabNavigation();

  function getDisabledReason(): string | null {
    if (questions.some(question => question.answer === null)) {
      return t('imports.answerFirst');
    }
    if (counts.withoutCurrency > 0 && !request.options.defaultCurrency) {
      return t('errors.currencyRequired');
    }
    if (counts.invalid > 0 && !request.options.skipInvalidRows) {
      return t('errors.invalidRows');
    }
    return counts.added === 0 ? t('imports.nothingToAdd') : null;
  }

  async function importRows(): Promise<void> {
    const { added } = await syncEngine.runOnline(() =>
      importSpreadsheet(api, request),
    );
    showToast(t('imports.done', { count: added }));
    openGearList();
  }

  const disabledReason = getDisabledReason();
  const omittedCount = counts.skipped + counts.invalid;
  const note =
    disabledReason ??
    (omittedCount > 0
      ? t('imports.omittedCount', { count: omittedCount })
      : null);
  return (
    <>
      {note !== null && (
        <AppText variant="caption" color="secondaryText" centered>
          {note}
        </AppText>
      )}
      <PillButton
        label={t('imports.submit', { count: counts.added })}
        disabled={isStale || disabledReason !== null}
        isBusy={isStale}
        onPress={importRows}
      />
    </>
  );
}
