import {
  DELETED_ITEM_RETENTION_DAYS,
  MODERATION_RETENTION_DAYS,
} from '@kitwarden/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Block } from '../../../components/common/block';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';

const SECTIONS = [
  'storage',
  'reports',
  'checks',
  'messages',
  'transfers',
  'deletion',
] as const;
const RETENTION = {
  itemDays: DELETED_ITEM_RETENTION_DAYS,
  moderationDays: MODERATION_RETENTION_DAYS,
};

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <ScrollColumn>
        {SECTIONS.map(section => (
          <Block
            key={section}
            title={t(`privacy.${section}.title`)}
            note={t(`privacy.${section}.text`, RETENTION)}
          />
        ))}
      </ScrollColumn>
    </Screen>
  );
}
