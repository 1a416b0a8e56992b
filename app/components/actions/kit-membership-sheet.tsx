import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useGear, useKits } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { ActionRow } from '../common/action-row';
import { AppText } from '../common/app-text';
import { PillButton } from '../common/pill-button';
import { SwitchRow } from '../common/switch-row';
import { Sheet } from '../sheets/sheet';
import { useSheet } from '../sheets/sheet-context';
import { KitNameSheet } from './kit-name-sheet';

export function KitMembershipSheet({
  itemIds,
}: {
  itemIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { saveChanges } = useAccount();
  const kits = useKits();
  const items = useGear(gear => gear.items);

  function setMembership(kitId: string, isMember: boolean): Promise<void> {
    return saveChanges([
      {
        kind: 'saveKit',
        kitId,
        fields: isMember ? { addItemIds: itemIds } : { removeItemIds: itemIds },
      },
    ]);
  }

  return (
    <Sheet
      title={t('kits.title')}
      footer={<PillButton label={t('common.done')} onPress={close} />}
    >
      <AppText color="secondaryText">{t('kits.explanation')}</AppText>
      {kits.map(kit => (
        <SwitchRow
          key={kit.id}
          icon="suitcase"
          label={kit.name}
          value={itemIds.every(id => items.get(id)?.kitIds.includes(kit.id))}
          onChange={isMember => setMembership(kit.id, isMember)}
        />
      ))}
      <ActionRow
        icon="plus"
        label={t('kits.create')}
        onPress={() => openSheet(<KitNameSheet addItemIds={itemIds} />)}
      />
    </Sheet>
  );
}
