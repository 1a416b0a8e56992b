import type { Notice } from '@kitwarden/contract/notices';

export type NoticeHandler = (notice: Notice) => void;

/** Subscribes to the notices that the server sends. Returns the unsubscribe function. */
export type NoticeSource = (handler: NoticeHandler) => () => void;

export interface PushService {
  /** Asks for permission on first use, and resolves to whether it is granted. */
  register(): Promise<boolean>;
  /** Calls `handler` when the user taps a notification. Returns the unsubscribe function. */
  onMessage(handler: NoticeHandler): () => void;
  /** Starts or stops displaying notices. Stopping also clears those on display. */
  setEnabled(enabled: boolean): Promise<void>;
}
