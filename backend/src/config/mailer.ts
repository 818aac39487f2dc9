import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same for each try, so that an inbox can drop a mail that came twice. */
  id?: string;
  /** Where a mail app's own Unsubscribe button posts to. */
  optOutUrl?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export function createMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // Otherwise whoever hides the offer of STARTTLS on the way reads the password and the code.
  if (!LOOPBACK.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport({
    url: url.href,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const domain = /@([\w.-]+)/.exec(from)?.[1] ?? 'localhost';
  return {
    async send({ id, optOutUrl, ...mail }) {
      const optOut = optOutUrl && {
        list: { unsubscribe: optOutUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
      };
      await transport.sendMail({ ...mail, ...optOut, from, messageId: id && `<${id}@${domain}>` });
    },
  };
}
