import type { Notice } from '@kitwarden/contract/notices';
import type { KeyValueStorage } from '../../app/device/key-value-storage';
import type {
  NoticeHandler,
  NoticeSource,
  PushService,
} from '../../app/device/push-service';
import { useToday } from '../../app/store/today-store';
import { clearBanners, showBanner } from './banner';
import {
  subscribeToFakeNotices,
  subscribeToLoanReminders,
} from './local-notices';

// A banner in the page needs no prompt. Blocking the site's notifications
// simulates a user who denied the permission.
async function hasPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({
    name: 'notifications',
  });
  return state !== 'denied';
}

/** Displays the server's notices, device-local loan reminders and fake events. */
export function createPushService(
  noticeSource: NoticeSource,
  storage: KeyValueStorage,
): PushService {
  const tapHandlers = new Set<NoticeHandler>();
  const displayedKeys = new Set<string>();
  let unsubscribeFunctions: (() => void)[] | undefined;

  async function displayNotice(notice: Notice): Promise<void> {
    // The device and the server can both remind of one loan.
    const key =
      notice.kind === 'loanDue'
        ? `${notice.itemId}/${useToday.getState()}`
        : notice.id;
    if ((await hasPermission()) && !displayedKeys.has(key)) {
      displayedKeys.add(key);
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
        unsubscribeFunctions ??= [
          noticeSource(displayNotice),
          subscribeToLoanReminders(storage, displayNotice),
          subscribeToFakeNotices(displayNotice),
        ];
      } else {
        unsubscribeFunctions?.forEach(unsubscribe => unsubscribe());
        unsubscribeFunctions = undefined;
        clearBanners();
      }
    },
  };
}
