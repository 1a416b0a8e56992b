import { io } from 'socket.io-client';

/**
 * Connects as an open app does. `events` collects each event's name and
 * arguments, and `disconnection` resolves to socket.io's reason.
 */
export async function connectLiveClient(serverUrl, token) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((...event) => events.push(event));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });
  const disconnection = new Promise(resolve =>
    socket.once('disconnect', resolve),
  );
  return { events, disconnection };
}
