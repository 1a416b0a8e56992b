/** What changed. An event carries no data: the app fetches it over HTTP. */
export type LiveTopic = 'account' | 'gear' | 'notices' | 'threads';

/** The socket.io events that the server emits. The handshake is `{ token }`. */
export interface LiveEvents {
  changed: (topic: LiveTopic) => void;
}
