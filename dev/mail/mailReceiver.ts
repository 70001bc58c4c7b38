import type { Mail } from '@bargemark/server/src/mail/mailQueue';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface MailReceiver {
  smtpUrl: string;
  close(): Promise<void>;
}

/** Starts a loopback SMTP server that delivers nothing and passes each message to `onMail`. */
export async function startMailReceiver(
  onMail: (mail: Mail) => void,
  port = 0,
): Promise<MailReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  smtpServer.on('error', () => undefined);

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
