import { authApi } from '@dustline/core/api/auth';
import { DAY_MS, MINUTE_MS } from '@dustline/core/time';
import { apiClient } from '@dustline/dev/server/apiClient';
import { readSettings } from '../src/config/env';
import { testServer } from './support/server';

const server = testServer();

async function askForCode(email: string) {
  await apiClient(server.url)(authApi.requestCode, { body: { email } });
  return server.inbox.latestCode(email);
}
const verify = (email: string, code: string) =>
  apiClient(server.url)(authApi.verifyCode, { body: { email, code } });
const otherThan = (code: string, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');
const wrongCode = { code: 'invalid_code' };

test('a mailed code signs in once, however the address and code are typed', async () => {
  await apiClient(server.url)(authApi.requestCode, { body: { email: ' Ana <Ana@Example.com> ' } });
  const code = server.inbox.latestCode('ana@example.com');
  const { user } = await verify('ANA@example.com\u200B', ` ${code.slice(0, 3)}-${code.slice(3)}\n`);
  expect(user).toMatchObject({ email: 'ana@example.com', communityVisible: false });
  await expect(verify('ana@example.com', code)).rejects.toMatchObject(wrongCode);
});

test('a code dies after ten minutes', async () => {
  const code = await askForCode('late@example.com');
  server.advanceClock(10 * MINUTE_MS);
  await expect(verify('late@example.com', code)).rejects.toMatchObject(wrongCode);
});

test('parallel guesses get five tries between them, and then the right code is dead', async () => {
  const email = 'guess@example.com';
  const code = await askForCode(email);
  await Promise.allSettled(
    Array.from({ length: 40 }, (_, i) => verify(email, otherThan(code, i + 1))),
  );
  const { db } = server.context;
  expect(await db.row('SELECT tries FROM sign_in_codes WHERE email = $1', [email])).toEqual({
    tries: 5,
  });
  await expect(verify(email, code)).rejects.toMatchObject(wrongCode);
});

test('a refusal tells a wrong code from one that is used up, and from none', async () => {
  const email = 'told@example.com';
  await expect(verify(email, '123456')).rejects.toThrow('expired or was used');
  const code = await askForCode(email);
  for (let i = 0; i < 4; i++)
    await expect(verify(email, otherThan(code))).rejects.toThrow('is wrong');
  for (const typed of [otherThan(code), code]) {
    await expect(verify(email, typed)).rejects.toThrow('Five wrong tries');
  }
});

describe('from two networks', () => {
  const from = (network: string, email: string) => {
    const call = apiClient(server.url, undefined, { 'x-forwarded-for': network });
    return {
      ask: () =>
        call(authApi.requestCode, { body: { email } }).then(() => server.inbox.latestCode(email)),
      verify: (code: string) => call(authApi.verifyCode, { body: { email, code } }),
    };
  };

  test("a stranger who asks and mistypes, before and after, does not spoil the owner's code", async () => {
    const [owner, stranger] = ['192.0.2.1', '192.0.2.2'].map((at) => from(at, 'owner@example.com'));
    async function pester(codeCount: number) {
      for (let asked = 0; asked < codeCount; asked++) {
        const wrong = otherThan(await stranger.ask());
        await Promise.allSettled(Array.from({ length: 6 }, () => stranger.verify(wrong)));
      }
    }
    await pester(4);
    const code = await owner.ask();
    await Promise.allSettled(Array.from({ length: 6 }, () => stranger.verify(otherThan(code))));
    await expect(stranger.verify(code)).rejects.toMatchObject(wrongCode);
    await pester(1);
    // A sixth is mailed only because the fifth is used up.
    await stranger.ask();
    await expect(stranger.ask()).rejects.toMatchObject({ code: 'rate_limited' });
    const { user } = await owner.verify(code);
    expect(await owner.verify(await owner.ask())).toMatchObject({ user });
  });

  test('a code asked for on Wi-Fi works on mobile data, and ends the one before it', async () => {
    const [wifi, data] = ['192.0.2.1', '192.0.2.2'].map((at) => from(at, 'moving@example.com'));
    const earlier = await data.ask();
    expect((await data.verify(await wifi.ask())).user.email).toBe('moving@example.com');
    await expect(data.verify(earlier)).rejects.toMatchObject(wrongCode);
  });
});

describe('with a stranger on the same network', () => {
  const mailsTo = (email: string) => server.inbox.mails.filter(({ to }) => to === email);
  const longCodeOf = (email: string) => /(\d{4} ){3}\d{4}/.exec(mailsTo(email)[0].text)![0];
  const mistype = (email: string, code: string) =>
    Promise.allSettled(Array.from({ length: 5 }, () => verify(email, otherThan(code))));

  test('who asks for five codes and mistypes five times, the owner gets a new one', async () => {
    const email = 'hotel@example.com';
    for (let i = 0; i < 4; i++) await askForCode(email);
    await mistype(email, await askForCode(email));
    expect((await verify(email, await askForCode(email))).user.email).toBe(email);
    await expect(verify(email, longCodeOf(email))).rejects.toMatchObject(wrongCode);
  });

  test('who goes on, the long code outlasts wrong tries and later mails, for its own address', async () => {
    const email = 'pestered@example.com';
    await mistype(email, await askForCode(email));
    const longCode = longCodeOf(email);
    await mistype(email, await askForCode(email));
    for (let i = 0; i < 6; i++)
      await expect(verify(email, String(i).repeat(16))).rejects.toMatchObject(wrongCode);
    await expect(verify('other@example.com', longCode)).rejects.toMatchObject(wrongCode);
    expect((await verify(email, longCode)).user.email).toBe(email);
    await expect(verify(email, longCode)).rejects.toMatchObject(wrongCode);
  });

  test("who uses up the day's twenty, guessing ends and the owner is mailed a long code", async () => {
    const email = 'besieged@example.com';
    for (let i = 0; i < 20; i++) {
      await askForCode(email);
      await server.context.db.rows('UPDATE sign_in_codes SET tries = 5 WHERE email = $1', [email]);
    }
    const expired = longCodeOf(email);
    server.advanceClock(10 * MINUTE_MS);
    await expect(verify(email, expired)).rejects.toMatchObject(wrongCode);
    await Promise.all([1, 2, 3].map(() => expect(askForCode(email)).rejects.toThrow('long code')));
    expect(mailsTo(email)).toHaveLength(21);
    expect(mailsTo(email)[0].text).not.toMatch(/\d{6}/);
    expect((await verify(email, longCodeOf(email))).user.email).toBe(email);
  });
});

test('the right code still works after four wrong ones', async () => {
  const email = 'clumsy@example.com';
  const code = await askForCode(email);
  for (let i = 0; i < 4; i++)
    await expect(verify(email, otherThan(code))).rejects.toMatchObject(wrongCode);
  expect((await verify(email, code)).user.email).toBe(email);
});

test('a code sent twice at once gives one session', async () => {
  const code = await askForCode('twice@example.com');
  const results = await Promise.allSettled([1, 2, 3].map(() => verify('twice@example.com', code)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('replies are the same with and without an account', async () => {
  const { user } = await server.signUp('Known');
  const ask = (email: string) => apiClient(server.url)(authApi.requestCode, { body: { email } });
  expect(await ask(user.email)).toEqual(await ask('unknown@example.com'));
});

test('one address is limited without holding up others on its network', async () => {
  for (let i = 0; i < 5; i++) await askForCode('eager@example.com');
  await expect(askForCode('eager@example.com')).rejects.toMatchObject({ code: 'rate_limited' });
  const codes = await Promise.all(
    Array.from({ length: 100 }, (_, i) => askForCode(`guest${i}@example.com`)),
  );
  expect(new Set(codes).size).toBeGreaterThan(95);
});

test('neither codes nor tokens are stored in the clear', async () => {
  const { token } = await server.signUp('Secret');
  const code = await askForCode('hash@example.com');
  const stored = await server.context.db.rows(
    'SELECT token_hash AS hash FROM sessions UNION SELECT code_hash FROM sign_in_codes',
  );
  expect(stored.filter(({ hash }) => hash.includes(token) || hash.includes(code))).toEqual([]);
});

test('signing out ends that session only', async () => {
  const phone = await server.signUp('Two phones');
  const tablet = await server.signIn(phone.user.email);
  await phone.call(authApi.signOut);
  await expect(phone.call(authApi.me)).rejects.toMatchObject({ code: 'unauthorized' });
  expect((await tablet.call(authApi.me)).displayName).toBe('Two phones');
});

test('a session lives while it is used, and expires after an idle year', async () => {
  const rider = await server.signUp('Seasonal');
  for (const days of [300, 300]) {
    server.advanceClock(days * DAY_MS);
    expect((await rider.call(authApi.me)).id).toBe(rider.user.id);
  }
  server.advanceClock(366 * DAY_MS);
  await expect(rider.call(authApi.me)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('profile text stays text, and a bad field is named', async () => {
  const rider = await server.signUp('Bobby');
  const displayName = "x'); DROP TABLE users;-- 🏍";
  const saved = await rider.call(authApi.updateMe, { body: { displayName: `${displayName}\0` } });
  expect(saved.displayName).toBe(displayName);
  await expect(rider.call(authApi.updateMe, { body: { defaultColor: '#123456' } })).rejects.toThrow(
    'defaultColor: Choose one of the eight route colours',
  );
});

test.each([
  ['{"email":', 400, 'invalid_input'],
  [JSON.stringify({ email: 'a'.repeat(300_000) }), 413, 'too_large'],
])('a bad body gets the error envelope (%#)', async (body, status, code) => {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/auth/request`, { method: 'POST', headers, body });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ success: false, code, error: expect.any(String) });
});

test('a missing setting is named', () => {
  const settings = { DATABASE_URL: 'postgres://db', REGION_DIR: 'pack', MAIL_FROM: 'a@b.c' };
  expect(() => readSettings(settings)).toThrow(/^SMTP_URL is missing/);
});

test('TRUST_PROXY is a count of proxies or their addresses, and nothing else', () => {
  const required = {
    DATABASE_URL: 'postgres://db',
    REGION_DIR: 'pack',
    SMTP_URL: 'smtps://mail',
    MAIL_FROM: 'a@b.c',
  };
  const trusted = (TRUST_PROXY: string) => readSettings({ ...required, TRUST_PROXY }).TRUST_PROXY;
  expect(trusted('1')).toBe(1);
  expect(trusted('loopback, 10.0.0.0/24,::1')).toEqual(['loopback', '10.0.0.0/24', '::1']);
  for (const wrong of ['true', '10', '10.1', 'proxy.example.com']) {
    expect(() => trusted(wrong)).toThrow(/^TRUST_PROXY is missing or wrong/);
  }
});
