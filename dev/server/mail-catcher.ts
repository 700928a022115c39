import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The one-time code in it, if any. */
  code: string | null;
}

export interface MailCatcher {
  port: number;
  /** Newest first: all mail, or that of one address. */
  to(address?: string): CaughtMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. With `tls`, it speaks only TLS. */
export async function startMailCatcher(
  port = 0,
  tls?: { key: string; cert: string },
): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    ...tls,
    secure: tls !== undefined,
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /^\d{6}$/m.exec(text)?.[0] ?? null;
        for (const { address } of envelope.rcptTo)
          caught.push({ to: address, subject, text, code });
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no fault of the catcher's.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    to(address) {
      const wanted = address?.trim().toLowerCase();
      return caught.filter((mail) => !wanted || mail.to === wanted).reverse();
    },
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
