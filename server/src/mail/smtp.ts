import { createTransport } from 'nodemailer';

import type { SendMail } from './mailQueue';

// Well below a mail job's expiry, after which another worker would send the message again.
const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpSender(smtpUrl: string, from: string): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return (mail) => transport.sendMail({ ...mail, from });
}
