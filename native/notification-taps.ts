import { type Notice, noticeSchema } from '@kitwarden/contract/notices';
import notifee, { type Event, EventType } from '@notifee/react-native';
import type { NoticeHandler, NoticeSource } from '../app/device/push-service';

function getTappedNotice({ type, detail }: Event): Notice | undefined {
  const json = detail.notification?.data?.notice;
  if (type !== EventType.PRESS || typeof json !== 'string') {
    return undefined;
  }
  // A notification can outlive the app version that displayed it.
  return noticeSchema.safeParse(JSON.parse(json)).data;
}

/**
 * Call at startup: the tap that launches the app arrives before any screen has
 * subscribed, and is held for the first subscriber. `getInitialNotification`
 * relies on launch options, which are empty under the scene life cycle.
 */
export function listenForNotificationTaps(): NoticeSource {
  const handlers = new Set<NoticeHandler>();
  let pendingNotice: Notice | undefined;

  async function handleEvent(event: Event): Promise<void> {
    const notice = getTappedNotice(event);
    if (!notice) {
      return;
    }
    if (handlers.size === 0) {
      pendingNotice = notice;
    }
    handlers.forEach(handler => handler(notice));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return handler => {
    handlers.add(handler);
    if (pendingNotice) {
      handler(pendingNotice);
      pendingNotice = undefined;
    }
    return () => handlers.delete(handler);
  };
}
