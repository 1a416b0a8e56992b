import { itemFieldNameSchema } from '@kitwarden/contract/item-fields';
import type { Item } from '@kitwarden/contract/items';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKits } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { KitMembershipSheet } from '../actions/kit-membership-sheet';
import { ActionRow } from '../common/action-row';
import { Block } from '../common/block';
import { ProofPackSheet } from '../exports/proof-pack-sheet';

export function MoreBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kitNames = useKits()
    .filter(kit => item.kitIds.includes(kit.id))
    .map(kit => kit.name);

  function duplicateItem(): void {
    const fields = { ...pick(item, itemFieldNameSchema.options), serials: [] };
    navigation.navigate('ItemEditor', { draft: { fields } });
  }

  return (
    <Block title={t('item.more')}>
      <ActionRow
        icon="suitcase"
        label={t('kits.title')}
        description={kitNames.join(', ') || t('kits.none')}
        onPress={() => openSheet(<KitMembershipSheet itemIds={[item.id]} />)}
      />
      <ActionRow
        icon="file-shield"
        label={t('exporting.proofPack')}
        description={t('exporting.proofPackHint')}
        onPress={() => openSheet(<ProofPackSheet itemIds={[item.id]} />)}
      />
      <ActionRow
        icon="clone"
        label={t('item.duplicate')}
        description={t('item.duplicateHint')}
        onPress={duplicateItem}
      />
    </Block>
  );
}
