import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Mailbox } from './mailbox';

const REFRESH_SECONDS = 3;

/** Serves the mailbox as a plain-text page, newest mail first. Resolves to its URL. */
export async function serveMailboxPage(mailbox: Mailbox): Promise<string> {
  const server = createServer((_request, response) => {
    const mails = mailbox.mails
      .toReversed()
      .map(
        ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`,
      );
    response.writeHead(200, {
      'Content-Type': 'text/plain; charset=utf-8',
      Refresh: REFRESH_SECONDS,
    });
    response.end(mails.join(`\n${'-'.repeat(60)}\n\n`) || 'No mail yet.');
  });
  server.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}
