import { startInbox, type Inbox } from '@dustline/dev/server/inbox';
import { createMailer } from '../src/config/mailer';

let inbox: Inbox;
beforeEach(async () => void (inbox = await startInbox()));
afterEach(() => inbox.close());

/** The inbox offers no STARTTLS. */
const sendVia = (host: string, options = '') =>
  createMailer(inbox.smtpUrl.replace('127.0.0.1', host) + options, 'codes@example.com').send({
    to: 'ana@example.com',
    subject: 'Your code',
    text: '123456',
  });

test.each(['127.0.0.1', 'LocalHost'])('mail to %s needs no TLS', async (host) => {
  await sendVia(host);
  expect(inbox.latestCode('ana@example.com')).toBe('123456');
});

// 0.0.0.0 reaches the same inbox, by an address that is not a loopback one.
test.each(['', '?ignoreTLS=true', '?requireTLS=false'])(
  'mail to any other address is never sent in clear (%s)',
  async (options) => {
    await expect(sendVia('user:secret@0.0.0.0', options)).rejects.toMatchObject({ code: 'ETLS' });
    expect(inbox.mails).toEqual([]);
  },
);
