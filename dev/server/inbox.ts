import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: Mail[];
  latestCode(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server that keeps what it is sent. */
export async function startInbox(port = 0): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) mails.unshift({ to: address, subject, text });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    latestCode(email) {
      const code = mails.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
