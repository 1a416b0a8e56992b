import type { Item } from '@kitwarden/contract/items';
import { DELETED_ITEM_RETENTION_DAYS } from '@kitwarden/contract/limits';
import { findOpenLoan } from '@kitwarden/contract/loans';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Change } from '../../gear/change';
import { useAccount } from '../../store/account-context';
import { showToast } from '../../store/toasts';
import { confirmAction } from '../sheets/confirm-sheet';

/** The actions that need no form. Each skips the items that it does not apply to. */
interface ItemActions {
  recoverItems(items: Item[]): Promise<void>;
  returnItems(items: Item[]): Promise<void>;
  /** Resolves to whether the user confirmed. */
  deleteItem(item: Item): Promise<boolean>;
}

export function useItemActions(): ItemActions {
  const { t } = useTranslation();
  const { api, syncEngine, saveChanges } = useAccount();

  return {
    async recoverItems(items) {
      const flaggedItems = items.filter(item => item.flag);
      const itemIds = flaggedItems.map(item => item.id);
      const closesLoan = flaggedItems.some(item => findOpenLoan(item.loans));
      const isConfirmed = await confirmAction({
        title: t('flag.recoverTitle', { count: itemIds.length }),
        message: compact([
          t('flag.recoverMessage'),
          closesLoan && t('flag.recoverClosesLoan'),
        ]).join(' '),
        confirmLabel: t('flag.recover'),
      });
      if (isConfirmed) {
        await syncEngine.runOnline(() =>
          api.callRoute(flagRoutes.recoverItems, { body: { itemIds } }),
        );
        showToast(t('flag.recovered'));
      }
    },

    async returnItems(items) {
      const fields = { returnedAt: new Date().toISOString() };
      const changes = items.flatMap((item): Change[] => {
        const loan = findOpenLoan(item.loans);
        return loan
          ? [{ kind: 'editLoan', itemId: item.id, loanId: loan.id, fields }]
          : [];
      });
      await saveChanges(changes);
      showToast(t('loans.closed', { count: changes.length }));
    },

    async deleteItem(item) {
      const isConfirmed = await confirmAction({
        title: t('item.deleteTitle'),
        message: compact([
          t('item.deleteMessage', {
            name: item.name,
            days: DELETED_ITEM_RETENTION_DAYS,
          }),
          item.flag && t('item.deleteEndsReport'),
        ]).join(' '),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await saveChanges([
          {
            kind: 'deleteItem',
            itemId: item.id,
            wasFlagged: item.flag !== null,
          },
        ]);
      }
      return isConfirmed;
    },
  };
}
