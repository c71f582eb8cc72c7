import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../src/modules/auth/mailer.js';

/** Starts an SMTP server on loopback that keeps what it receives, newest first. */
export async function startSmtpSink(onMail?: (mail: Mail) => void, port = 0) {
  const receivedMail: Mail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: session.envelope.rcptTo[0]?.address ?? '', subject, text };
        receivedMail.unshift(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    receivedMail,
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
