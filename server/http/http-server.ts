import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerContext } from '../context';
import { createApp } from '../create-app';

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when requests in flight have ended. */
  stop(): Promise<void>;
}

export async function startHttpServer(
  context: ServerContext,
): Promise<HttpServer> {
  const server = createServer(createApp(context));
  const closeSockets = context.live.attachTo(server);
  server.listen(context.settings.PORT, context.settings.HOST);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // `close` ends only the connections that are idle at this moment. The others
      // must end once they are idle, or with their next response if they never are.
      server.keepAliveTimeout = 1;
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      server.close();
      closeSockets();
      await once(server, 'close');
    },
  };
}
