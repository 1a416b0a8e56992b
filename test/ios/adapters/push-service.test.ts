import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Notice } from '@kitwarden/contract/notices';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';
import type {
  NoticeHandler,
  PushService,
} from '../../../app/device/push-service';
import { listenForNotificationTaps } from '../../../native/notification-taps';
import { createPushService } from '../../../native/push-service';
import { createNativeError, notifeeModule } from '../native-modules/mocks';

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

const notice: Notice = {
  id: '0b0e7c7e-6a0f-4a52-9d55-0c1f4a3b2c10',
  kind: 'message',
  title: 'Új üzenet',
  body: 'Mavic 3 Pro',
  threadId: '5d1c2f0a-3b7e-4c11-8a64-7e9d0b6f4a21',
  itemId: null,
};

let noticeHandlers: NoticeHandler[];
let pushService: PushService;

function subscribeToNotices(handler: NoticeHandler) {
  noticeHandlers.push(handler);
  return () => noticeHandlers.splice(noticeHandlers.indexOf(handler), 1);
}

async function sendNotice() {
  noticeHandlers.forEach(handler => handler(notice));
  await flushPromises();
}

function emitNotificationEvent(eventName: string, type: EventType) {
  const [notification] = notifeeModule.displayNotification.mock.lastCall;
  DeviceEventEmitter.emit(eventName, { type, detail: { notification } });
}

function mockAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus, ios: { authorizationStatus } };
  notifeeModule.requestPermission.mockResolvedValue(settings);
  notifeeModule.getNotificationSettings.mockResolvedValue(settings);
}

beforeEach(async () => {
  noticeHandlers = [];
  mockAuthorization(AuthorizationStatus.AUTHORIZED);
  pushService = createPushService(
    subscribeToNotices,
    listenForNotificationTaps(),
  );
  await pushService.setEnabled(true);
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
] as const)('register maps the status %s to %s', async (status, expected) => {
  mockAuthorization(AuthorizationStatus[status]);

  expect(await pushService.register()).toBe(expected);
});

describe('display', () => {
  test('shows the title and body of a notice', async () => {
    await sendNotice();

    expect(notifeeModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notice.id,
        title: notice.title,
        body: notice.body,
      }),
    );
  });

  test('shows a notice once after enabling twice', async () => {
    await pushService.setEnabled(true);

    await sendNotice();

    expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('shows nothing when permission is denied', async () => {
    mockAuthorization(AuthorizationStatus.DENIED);

    await sendNotice();

    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('shows nothing after disabling', async () => {
    await pushService.setEnabled(false);

    await sendNotice();

    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('disabling clears the displayed notifications', async () => {
    await pushService.setEnabled(false);

    expect(notifeeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });

  test('logs a native failure', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const error = createNativeError('unknown', 'The request failed.');
    notifeeModule.displayNotification.mockRejectedValueOnce(error);

    await sendNotice();

    expect(warn).toHaveBeenCalledWith(
      expect.stringContaining(notice.id),
      error,
    );
  });
});

describe('onMessage', () => {
  let handler: jest.Mock;

  beforeEach(async () => {
    handler = jest.fn();
    await sendNotice();
  });

  test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
    'reports a tap delivered as %s',
    eventName => {
      pushService.onMessage(handler);

      emitNotificationEvent(eventName, EventType.PRESS);

      expect(handler.mock.calls).toEqual([[notice]]);
    },
  );

  test('ignores a dismissal', () => {
    pushService.onMessage(handler);

    emitNotificationEvent(FOREGROUND_EVENT, EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });

  test('stops reporting after unsubscribing', () => {
    const unsubscribe = pushService.onMessage(handler);
    unsubscribe();

    emitNotificationEvent(FOREGROUND_EVENT, EventType.PRESS);

    expect(handler).not.toHaveBeenCalled();
  });

  test('delivers the tap that launched the app to the first subscriber only', () => {
    const secondHandler = jest.fn();
    emitNotificationEvent(FOREGROUND_EVENT, EventType.PRESS);

    pushService.onMessage(handler);
    pushService.onMessage(secondHandler);

    expect(handler.mock.calls).toEqual([[notice]]);
    expect(secondHandler).not.toHaveBeenCalled();
  });
});
