import { create } from 'zustand';

interface NotificationState {
  /** The system refuses to display this app's notifications. */
  isPermissionDenied: boolean;
  /** The thread that the user is reading, whose messages need no notification. */
  visibleThreadId: string | null;
}

export const useNotificationStore = create<NotificationState>(() => ({
  isPermissionDenied: false,
  visibleThreadId: null,
}));
