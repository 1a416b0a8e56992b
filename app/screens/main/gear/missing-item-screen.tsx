import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/empty-state';
import { PillButton } from '../../../components/common/pill-button';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { RefusalAlert } from '../../../components/sync/refusal-alert';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';

/** Replaces a screen whose item was transferred or deleted while it was open. */
export function MissingItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { openGearList } = useTabNavigation();
  return (
    <Screen header={<StackHeader title={t('tabs.gear')} />}>
      <RefusalAlert />
      <EmptyState
        icon="box-open"
        title={t('item.missingTitle')}
        message={t('item.missingMessage')}
      >
        <PillButton
          label={t('item.backToList')}
          onPress={() => openGearList()}
        />
      </EmptyState>
    </Screen>
  );
}
