import { createTransport } from 'nodemailer';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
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
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
