import { EventEmitter, once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { LiveEvents, LiveTopic } from '@kitwarden/contract/live-events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { findSession } from '../auth/sessions';
import type { Database } from '../db/connection';
import { createPool } from '../db/pool';

const MAX_PACKET_BYTES = 1024;

/** Reaches the open apps of a user, whichever process they are connected to. */
export interface LiveServer {
  /** Returns a function that closes this process's sockets; their apps reconnect. */
  attachTo(httpServer: HttpServer): () => void;
  publishChange(userId: string, topic: LiveTopic): void;
  disconnectSession(sessionId: string): void;
  close(): Promise<void>;
}

/** Emits 'listening' whenever the adapter completes a LISTEN, for which it has no event. */
function watchSubscription(pool: Pool): EventEmitter {
  const subscription = new EventEmitter();
  pool.on('connect', client => {
    client.on('drain', () => {
      if (client.listenerCount('notification') > 0) {
        subscription.emit('listening');
      }
    });
  });
  return subscription;
}

export async function createLiveServer(
  db: Database,
  databaseUrl: string,
  logger: Logger,
): Promise<LiveServer> {
  const pool = createPool(databaseUrl, logger);
  const subscription = watchSubscription(pool);
  const io = new Server<Record<string, never>, LiveEvents>({
    // Without long polling, several processes need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: error => logger.warn({ error }, 'live event not published'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const session =
        typeof token === 'string' && (await findSession(db, token));
      if (session) {
        await socket.join([session.user.id, session.sessionId]);
      }
      next(session ? undefined : new Error('unauthorized'));
    } catch (error) {
      logger.warn({ error }, 'socket authentication failed');
      // A closed transport makes the client retry; a middleware error would not.
      socket.conn.close();
    }
  });

  // Closed any earlier, the adapter keeps its client and `pool.end` would hang.
  await once(subscription, 'listening');
  // Events were missed while the database was away. An app that reconnects refetches.
  subscription.on('listening', () => {
    io.of('/').sockets.forEach(socket => socket.conn.close());
  });

  return {
    attachTo(httpServer) {
      io.attach(httpServer);
      return () => io.engine.close();
    },
    publishChange: (userId, topic) => io.to(userId).emit('changed', topic),
    disconnectSession: sessionId => io.in(sessionId).disconnectSockets(true),
    async close() {
      await io.of('/').adapter.close();
      // `end` drops the queries that wait for a client, and with them their events.
      while (pool.waitingCount > 0) {
        await once(pool, 'release');
      }
      await pool.end();
    },
  };
}
