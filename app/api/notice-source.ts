import { noticeRoutes } from '@kitwarden/contract/routes/notices';
import { noop } from 'es-toolkit';
import type { NoticeHandler } from '../device/push-service';
import type { ApiClient } from './api-client';
import type { LiveConnection } from './live-connection';

/** Claims each notice as the server announces it. Returns the unsubscribe function. */
export function subscribeToNotices(
  api: ApiClient,
  live: LiveConnection,
  handler: NoticeHandler,
): () => void {
  async function claimNotices(): Promise<void> {
    const { notices, more } = await api.callRoute(
      noticeRoutes.claimNotices,
      {},
    );
    if (notices.length > 0) {
      notices.forEach(handler);
      await api.callRoute(noticeRoutes.acknowledgeNotices, {
        body: { ids: notices.map(notice => notice.id) },
      });
    }
    if (more) {
      await claimNotices();
    }
  }
  // A failure loses nothing: the server mails whatever stays unacknowledged.
  function startClaiming(): void {
    claimNotices().catch(noop);
  }

  startClaiming();
  return live.subscribe('notices', startClaiming);
}
