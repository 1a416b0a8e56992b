import type { LiveEvents, LiveTopic } from '@kitwarden/contract/live-events';
import { io, type Socket } from 'socket.io-client';

const ORIGIN_AND_PATH = /^(\w+:\/\/[^/]+)(.*?)\/?$/;

export interface LiveConnection {
  connect(): void;
  disconnect(): void;
  /**
   * Calls `listener` when `topic` changes, and on every connect, since events may
   * have been missed. Returns the unsubscribe function.
   */
  subscribe(topic: LiveTopic, listener: () => void): () => void;
}

/** `onInterrupted` is called when the network or the server ends the connection. */
export function createLiveConnection(
  apiUrl: string,
  token: string,
  onInterrupted: () => void,
): LiveConnection {
  const [, origin, basePath] = ORIGIN_AND_PATH.exec(apiUrl) ?? [];
  const socket: Socket<LiveEvents> = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
  });
  socket.on('disconnect', reason => {
    if (reason !== 'io client disconnect') {
      onInterrupted();
    }
  });

  return {
    connect: () => socket.connect(),
    disconnect: () => socket.disconnect(),
    subscribe(topic, listener) {
      function handleChange(changedTopic: LiveTopic): void {
        if (changedTopic === topic) {
          listener();
        }
      }
      socket.on('connect', listener).on('changed', handleChange);
      return () => {
        socket.off('connect', listener).off('changed', handleChange);
      };
    },
  };
}
