import { LANGUAGES } from '@kitwarden/contract/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortItems } from '../../gear/item-search';
import { getLanguage } from '../../i18n/i18n';
import { useGear } from '../../store/account-context';
import { AppText } from '../common/app-text';
import { Callout } from '../common/callout';
import { ChoiceChips } from '../common/choice-chips';
import { PillButton } from '../common/pill-button';
import { Sheet } from '../sheets/sheet';
import { useSheet } from '../sheets/sheet-context';
import { useExports } from './use-exports';

interface ProofPackSheetProps {
  itemIds: string[];
  /** Confirms the report that led here. */
  successMessage?: string;
}

export function ProofPackSheet({
  itemIds,
  successMessage,
}: ProofPackSheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { exportProofPack } = useExports();
  const items = useGear(gear => gear.items);
  const [language, setLanguage] = useState(getLanguage);

  function shareProofPack(): Promise<void> {
    close();
    return exportProofPack(
      sortItems(
        itemIds.flatMap(id => items.get(id) ?? []),
        'name',
      ),
      language,
    );
  }

  return (
    <Sheet
      title={t('exporting.proofPack')}
      footer={
        <PillButton
          icon="upload"
          label={t('exporting.shareProofPack')}
          onPress={shareProofPack}
        />
      }
    >
      {successMessage !== undefined && (
        <Callout tone="success" message={successMessage} />
      )}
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
