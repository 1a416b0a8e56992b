import { LANGUAGES } from '@kitwarden/contract/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortItems } from '../../gear/item-search';
import { getLanguage } from '../../i18n/i18n';
import {
  useAccount,
  useItems,
  useSyncStatus,
} from '../../store/account-context';
import { AppText } from '../common/app-text';
import { Callout } from '../common/callout';
import { ChoiceChips } from '../common/choice-chips';
import { LoadState } from '../common/load-state';
import { PillButton } from '../common/pill-button';
import { Sheet } from '../sheets/sheet';
import { useSheet } from '../sheets/sheet-context';
import { useExports } from './use-exports';

interface ProofPackSheetProps {
  itemIds: string[];
  /** The items have just been reported. */
  followsReport?: boolean;
}

export function ProofPackSheet({
  itemIds,
  followsReport,
}: ProofPackSheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { exportProofPack } = useExports();
  const { syncEngine } = useAccount();
  const pullError = useSyncStatus(status => status.pullError);
  const items = useItems(itemIds);
  // Until the new flags have been pulled, the PDF would lack the incident.
  const isReady = !followsReport || items.some(item => item.flag);
  const [language, setLanguage] = useState(getLanguage);

  function shareProofPack(): Promise<void> {
    close();
    return exportProofPack(sortItems(items, 'name'), language);
  }

  return (
    <Sheet
      title={t('exporting.proofPack')}
      footer={
        <PillButton
          icon="upload"
          label={t('exporting.shareProofPack')}
          disabled={!isReady}
          onPress={shareProofPack}
        />
      }
    >
      {followsReport && (
        <Callout
          tone="success"
          message={t('flag.published', { count: itemIds.length })}
        />
      )}
      {!isReady && <LoadState error={pullError} onRetry={syncEngine.syncNow} />}
      <AppText color="secondaryText">
        {t('exporting.proofPackExplanation')}
      </AppText>
      <ChoiceChips
        label={t('exporting.pdfLanguage')}
        options={LANGUAGES}
        getOptionLabel={option => t(`languages.${option}`)}
        value={language}
        onChange={setLanguage}
      />
    </Sheet>
  );
}
