import type { Notice } from '@kitwarden/contract/notices';
import type {
  NoticeHandler,
  NoticeSource,
  PushService,
} from '../../app/device/push-service';
import { clearBanners, showBanner } from './banner';

// A banner in the page needs no prompt. Blocking the site's notifications
// simulates a user who denied the permission.
async function hasPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({
    name: 'notifications',
  });
  return state !== 'denied';
}

export function createPushService(noticeSource: NoticeSource): PushService {
  const tapHandlers = new Set<NoticeHandler>();
  let unsubscribeFromNotices: (() => void) | undefined;

  async function displayNotice(notice: Notice): Promise<void> {
    if (await hasPermission()) {
      showBanner(notice.title, notice.body, () =>
        tapHandlers.forEach(handler => handler(notice)),
      );
    }
  }

  return {
    register: hasPermission,

    onMessage(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },

    async setEnabled(enabled) {
      if (enabled) {
        unsubscribeFromNotices ??= noticeSource(displayNotice);
      } else {
        unsubscribeFromNotices?.();
        unsubscribeFromNotices = undefined;
        clearBanners();
      }
    },
  };
}
