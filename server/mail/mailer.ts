import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Leaves out the SMTP server's own text, which often quotes the address. */
export class MailError extends Error {
  readonly isRecipientRejected: boolean;

  constructor({ code, command, responseCode = 0 }: SmtpFailure) {
    super(`SMTP delivery failed: code ${code}, response code ${responseCode}`);
    this.isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  }
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw new MailError(error as SmtpFailure);
      }
    },
  };
}
