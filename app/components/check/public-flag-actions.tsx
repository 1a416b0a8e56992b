import type { PublicFlag } from '@kitwarden/contract/flags';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useOwnedItems } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { AppText } from '../common/app-text';
import { PillButton } from '../common/pill-button';
import { TextButton } from '../common/text-button';
import { ModeratorReportSheet } from '../inbox/moderator-report-sheet';

export function PublicFlagActions({
  flag,
}: {
  flag: PublicFlag;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openItem } = useTabNavigation();
  const ownItem = useOwnedItems().find(item => item.flag?.id === flag.flagId);

  if (ownItem) {
    return (
      <PillButton
        label={t('check.openOwnItem')}
        onPress={() => openItem(ownItem.id)}
      />
    );
  }
  return (
    <>
      <PillButton
        icon="message"
        label={t('check.messageOwner')}
        onPress={() => navigation.navigate('Thread', flag)}
      />
      <AppText variant="caption" color="secondaryText" centered>
        {t('check.aliasOnly')}
      </AppText>
      <TextButton
        label={t('moderation.flag.title')}
        color="secondaryText"
        onPress={() =>
          openSheet(
            <ModeratorReportSheet subject="flag" subjectId={flag.flagId} />,
          )
        }
      />
    </>
  );
}
