import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `target`, which holds the options of `net.connect`. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  const server = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  return {
    port,
    /** Drops every connection and refuses new ones. */
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
