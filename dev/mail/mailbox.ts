import type { Mail } from '@bargemark/server/src/mail/mailQueue';
import { EventEmitter, once } from 'node:events';

const WAIT_TIMEOUT_MS = 30_000;

export interface Mailbox {
  addMail: (mail: Mail) => void;
  /** Removes and returns the oldest matching message, and waits for one if there is none. */
  waitForMail: (address: string, subjectPattern?: RegExp) => Promise<Mail>;
}

export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);

  return {
    addMail(mail) {
      mails.push(mail);
      arrivals.emit('mail');
    },
    async waitForMail(address, subjectPattern = /^/) {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      while (!signal.aborted) {
        const mail = mails.find(
          ({ to, subject }) => to === address.toLowerCase() && subjectPattern.test(subject),
        );
        if (mail) {
          mails.splice(mails.indexOf(mail), 1);
          return mail;
        }
        await once(arrivals, 'mail', { signal }).catch(() => undefined);
      }
      throw new Error(`No mail to ${address} matched ${subjectPattern} in ${WAIT_TIMEOUT_MS} ms`);
    },
  };
}
