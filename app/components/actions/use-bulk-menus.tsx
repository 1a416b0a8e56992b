import type { Item } from '@kitwarden/contract/items';
import type { Kit } from '@kitwarden/contract/kits';
import { findOpenLoan } from '@kitwarden/contract/loans';
import { getFlagError } from '@kitwarden/contract/status';
import { useTranslation } from 'react-i18next';
import { sortItems } from '../../gear/item-search';
import { useAccount } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { ProofPackSheet } from '../exports/proof-pack-sheet';
import { useExports } from '../exports/use-exports';
import { confirmAction } from '../sheets/confirm-sheet';
import { type MenuOption, showMenu } from '../sheets/menu-sheet';
import { FlagSheet } from './flag-sheet';
import { KitMembershipSheet } from './kit-membership-sheet';
import { KitNameSheet } from './kit-name-sheet';
import { LoanSheet } from './loan-sheet';
import { useItemActions } from './use-item-actions';

interface BulkMenus {
  showSelectionMenu(items: Item[]): Promise<void>;
  showKitMenu(kit: Kit): Promise<void>;
}

export function useBulkMenus(): BulkMenus {
  const { t } = useTranslation();
  const { gearStore, gearListStore, saveChanges } = useAccount();
  const { recoverItems, returnItems } = useItemActions();
  const { exportSummary } = useExports();

  /** Only the actions that apply to at least one of `items`. */
  function getItemOptions(items: Item[]): (MenuOption | false)[] {
    const itemIds = items.map(item => item.id);
    return [
      items.some(item => getFlagError(item) === null) && {
        icon: 'triangle-exclamation',
        label: t('flag.report'),
        isDestructive: true,
        onSelect: () => openSheet(<FlagSheet candidateIds={itemIds} />),
      },
      items.some(item => item.flag) && {
        icon: 'circle-check',
        label: t('flag.recover'),
        onSelect: () => recoverItems(items),
      },
      items.some(item => item.status === 'active') && {
        icon: 'handshake',
        label: t('loans.lend'),
        onSelect: () => openSheet(<LoanSheet itemIds={itemIds} />),
      },
      items.some(item => findOpenLoan(item.loans)) && {
        icon: 'rotate-left',
        label: t('loans.returned'),
        onSelect: () => returnItems(items),
      },
      {
        icon: 'suitcase',
        label: t('kits.addTo'),
        onSelect: () => openSheet(<KitMembershipSheet itemIds={itemIds} />),
      },
      {
        icon: 'file-shield',
        label: t('exporting.proofPack'),
        onSelect: () => openSheet(<ProofPackSheet itemIds={itemIds} />),
      },
      {
        icon: 'file-pdf',
        label: t('exporting.summary'),
        onSelect: () => exportSummary(sortItems(items, 'name')),
      },
    ];
  }

  async function deleteKit(kit: Kit): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('kits.delete'),
      message: t('kits.deleteMessage', { name: kit.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      gearListStore.getState().updateFilter({ kitId: null });
      await saveChanges([{ kind: 'deleteKit', kitId: kit.id }]);
    }
  }

  return {
    async showSelectionMenu(items) {
      await showMenu(
        t('common.itemCount', { count: items.length }),
        getItemOptions(items),
      );
    },
    async showKitMenu(kit) {
      // All members, whatever else the list is filtered by.
      const items = [...gearStore.getState().items.values()].filter(item =>
        item.kitIds.includes(kit.id),
      );
      await showMenu(kit.name, [
        ...(items.length > 0 ? getItemOptions(items) : []),
        {
          icon: 'pen',
          label: t('kits.rename'),
          onSelect: () => openSheet(<KitNameSheet kit={kit} />),
        },
        {
          icon: 'trash',
          label: t('kits.delete'),
          isDestructive: true,
          onSelect: () => deleteKit(kit),
        },
      ]);
    },
  };
}
