import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/mail/mailer';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  /** While false, connections are refused as by a mail server that is down. */
  isAccepting: boolean;
  stop(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startMailbox(
  onMail?: (mail: Mail) => void,
): Promise<Mailbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      callback(
        mailbox.isAccepting
          ? null
          : Object.assign(new Error('Unavailable'), { responseCode: 421 }),
      );
    },
    async onData(stream, session, callback) {
      const { subject = '', text = '' } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        const mail = { to: address, subject, text };
        mailbox.mails.push(mail);
        onMail?.(mail);
      }
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails: [],
    isAccepting: true,
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
  return mailbox;
}

export function readSignInCode(mailbox: Mailbox, email: string): string {
  const codes = mailbox.mails
    .filter(mail => mail.to === email)
    .flatMap(mail => mail.text.match(/\b\d{6}$/m) ?? []);
  const latestCode = codes.at(-1);
  if (!latestCode) {
    throw new Error(`No sign-in code was mailed to ${email}`);
  }
  return latestCode;
}
