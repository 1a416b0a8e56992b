import type { Notice } from '@kitwarden/contract/notices';
import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import type { NoticeSource, PushService } from '../app/device/push-service';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function displayNotice(notice: Notice): Promise<void> {
  try {
    if (isAuthorized(await notifee.getNotificationSettings())) {
      await notifee.displayNotification({
        id: notice.id,
        title: notice.title,
        body: notice.body,
        // iOS stores `data` as a property list, which cannot hold null.
        data: { notice: JSON.stringify(notice) },
        ios: { sound: 'default', threadId: notice.threadId ?? notice.kind },
      });
    }
  } catch (error) {
    console.warn(`Displaying notice ${notice.id} failed.`, error);
  }
}

export function createPushService(
  noticeSource: NoticeSource,
  tapSource: NoticeSource,
): PushService {
  let unsubscribeFromNotices: (() => void) | undefined;

  return {
    register: async () => isAuthorized(await notifee.requestPermission()),

    onMessage: tapSource,

    async setEnabled(enabled) {
      if (enabled) {
        unsubscribeFromNotices ??= noticeSource(displayNotice);
      } else {
        unsubscribeFromNotices?.();
        unsubscribeFromNotices = undefined;
        await notifee.cancelAllNotifications();
      }
    },
  };
}
