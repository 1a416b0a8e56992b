import { threadRoutes } from '@kitwarden/contract/routes/threads';
import type { Thread } from '@kitwarden/contract/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshThreads } from '../../api/thread-queries';
import { useAccount } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { RoundButton } from '../common/round-button';
import { confirmAction } from '../sheets/confirm-sheet';
import { showMenu } from '../sheets/menu-sheet';
import { getCounterpartAlias } from './counterpart-alias';
import { ModeratorReportSheet } from './moderator-report-sheet';

export function ThreadMenuButton({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const alias = getCounterpartAlias(thread);
  const canBlock =
    thread.role === 'owner' && !thread.blocked && thread.checkerAlias !== null;

  async function blockChecker(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('inbox.blockTitle'),
      message: t('inbox.blockMessage', { alias }),
      confirmLabel: t('inbox.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.callRoute(threadRoutes.blockChecker, {
        params: { id: thread.id },
      });
      await refreshThreads(queryClient);
    }
  }

  function showThreadMenu(): Promise<unknown> {
    return showMenu<unknown>(alias, [
      {
        icon: 'flag',
        label: t('moderation.thread.title'),
        onSelect: () =>
          openSheet(
            <ModeratorReportSheet subject="thread" subjectId={thread.id} />,
          ),
      },
      canBlock && {
        icon: 'ban',
        label: t('inbox.block'),
        isDestructive: true,
        onSelect: blockChecker,
      },
    ]);
  }

  return (
    <RoundButton
      icon="ellipsis-vertical"
      label={t('common.options')}
      onPress={showThreadMenu}
    />
  );
}
