import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreadQuery } from '../../../api/thread-queries';
import { Callout } from '../../../components/common/callout';
import { LoadState } from '../../../components/common/load-state';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { getCounterpartAlias } from '../../../components/inbox/counterpart-alias';
import { MessageComposer } from '../../../components/inbox/message-composer';
import { MessageList } from '../../../components/inbox/message-list';
import { ThreadMenuButton } from '../../../components/inbox/thread-menu-button';
import { ThreadSubject } from '../../../components/inbox/thread-subject';
import { useIsShortWindow } from '../../../hooks/use-layout';
import type { ScreenProps } from '../../../types/navigation';

export function ThreadScreen({
  route: { params },
}: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const {
    data: thread = null,
    isSuccess,
    error,
    refetch,
  } = useThreadQuery(params);
  const isShortWindow = useIsShortWindow();
  const subject = thread?.subject ?? ('flagId' in params ? params : null);

  return (
    <Screen
      // On an iPad this screen stays mounted while the user switches threads.
      key={'flagId' in params ? params.flagId : params.threadId}
      header={
        <StackHeader
          title={thread ? getCounterpartAlias(thread) : t('inbox.message')}
          trailing={thread && <ThreadMenuButton thread={thread} />}
        />
      }
      footer={
        <>
          {thread?.blocked && (
            <Callout tone="info" message={t('inbox.blocked')} />
          )}
          {thread?.readOnly ? (
            <Callout tone="info" message={t('inbox.readOnly')} />
          ) : (
            <MessageComposer recipient={params} />
          )}
        </>
      }
    >
      {subject && !isShortWindow && (
        <ThreadSubject subject={subject} thread={thread} />
      )}
      {thread ? (
        <MessageList thread={thread} />
      ) : (
        <ScrollColumn>
          {isSuccess ? (
            <Callout tone="info" message={t('inbox.firstMessageHint')} />
          ) : (
            <LoadState error={error} onRetry={refetch} />
          )}
        </ScrollColumn>
      )}
    </Screen>
  );
}
