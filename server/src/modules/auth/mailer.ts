import { createTransport } from 'nodemailer';

import { type Config, isLoopbackHost } from '../../config.js';
import { SECOND_MS } from '../../durations.js';

/** Shorter than the app's request timeout, so that the user sees the real cause. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
  /** Connects and authenticates without sending anything. */
  verifyConnection(): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const url = new URL(smtpUrl);
  const isLocalRelay = isLoopbackHost(url.hostname);
  const transport = createTransport({
    host: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    // Without requireTLS, a server that offers no STARTTLS would get the code in clear text.
    requireTLS: !isLocalRelay,
    ignoreTLS: isLocalRelay,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ from: { name: 'Mildair', address: mailFrom }, ...mail });
    },
    async verifyConnection() {
      await transport.verify();
    },
  };
}
