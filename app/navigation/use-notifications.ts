import type { Notice } from '@kitwarden/contract/notices';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { subscribeToNotices } from '../api/notice-source';
import { useTabNavigation } from '../hooks/use-tab-navigation';
import { useAccount } from '../store/account-context';
import { useDevice, useSession } from '../store/app-context';
import { useNotificationStore } from '../store/notification-store';
import { logUnexpectedError } from '../store/toasts';

/** Displays the server's notices while they are switched on, and opens the one that is tapped. */
export function useNotifications(): void {
  const device = useDevice();
  const { api, live } = useAccount();
  const { openGearList, openItem, openThread } = useTabNavigation();
  const isEnabled = useSession(state => state.session?.user.pushEnabled);

  const pushService = useMemo(
    () =>
      device.createPushService(displayNotice =>
        subscribeToNotices(api, live, notice => {
          const isOnScreen =
            notice.threadId !== null &&
            notice.threadId === useNotificationStore.getState().visibleThreadId;
          if (!isOnScreen) {
            displayNotice(notice);
          }
        }),
      ),
    [device, api, live],
  );

  useEffect(() => {
    function openNotice({ threadId, itemId }: Notice): void {
      if (threadId) {
        openThread(threadId);
      } else if (itemId) {
        openItem(itemId);
      } else {
        openGearList();
      }
    }
    return pushService.onMessage(openNotice);
  }, [pushService, openGearList, openItem, openThread]);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    // Repeated on return to the app, because the user may have changed it in Settings.
    function refreshPermission(): void {
      pushService
        .register()
        .then(
          isGranted =>
            useNotificationStore.setState({ isPermissionDenied: !isGranted }),
          logUnexpectedError,
        );
    }
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && refreshPermission(),
    );
    refreshPermission();
    pushService.setEnabled(true).catch(logUnexpectedError);
    return () => {
      appStateSubscription.remove();
      pushService.setEnabled(false).catch(logUnexpectedError);
    };
  }, [pushService, isEnabled]);
}
