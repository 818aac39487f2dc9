import { randomUUID } from 'node:crypto';
import { accountApi } from '@dustline/core/api/account';
import { authApi } from '@dustline/core/api/auth';
import { placeApi } from '@dustline/core/api/places';
import { safetyApi } from '@dustline/core/api/safety';
import { sosApi } from '@dustline/core/api/sos';
import { statusApi } from '@dustline/core/api/status';
import { apiClient } from '@dustline/dev/server/apiClient';
import { connectOnce } from '../src/config/migrate';
import { builtServer, runSql } from './support/builtServer';
import { confirmedContact, linkIn, mailsTo, nthMail } from './support/contacts';
import { byId, connect, eventually, raiseSos, signUpAll, twoRiding } from './support/live';

const server = builtServer();
const SPOT = { lat: 12.3456, lon: 65.4321 };

const isUnavailable = (call: Promise<unknown>) =>
  expect(call).rejects.toMatchObject({ code: 'unavailable' });
const requestCode = (email: string) =>
  apiClient(server.url)(authApi.requestCode, { body: { email } });

test('without PostgreSQL riders still see each other, and all recovers when it is back', async () => {
  const { ana, ben, group, anaLink, benLink } = await twoRiding(server);
  server.cables.database.pull();
  anaLink.report([group], SPOT);
  await benLink.sees(ana, SPOT);
  const id = randomUUID();
  anaLink.send({ type: 'sos', id, ...SPOT });
  await anaLink.take('refused', { id, code: 'unavailable' });
  await isUnavailable(raiseSos(ana, { id, ...SPOT }));
  await isUnavailable(ana.call(placeApi.nearby, { query: { kind: 'fuel', ...SPOT } }));
  await isUnavailable(connect(server, ben));
  await isUnavailable(ana.call(statusApi.health));
  expect(await ana.call(statusApi.alive)).toEqual({ status: 'alive' });
  await eventually(() => expect(server.log()).toMatch(/"cause":".+cannot connect to PostgreSQL/));
  await isUnavailable(requestCode('newcomer@example.com'));
  expect(() => server.inbox.latestCode('newcomer@example.com')).toThrow('No code');

  server.cables.database.plugIn();
  anaLink.send({ type: 'sos', id, ...SPOT });
  await benLink.take('sos', { alert: { id } });
  await eventually(
    async () =>
      expect(await ana.call(accountApi.exportData)).toMatchObject({ lastPositions: [SPOT] }),
    500,
  );
});

test('retrying without SMTP costs a rider neither the code that they have nor the next', async () => {
  const email = 'patient@example.com';
  await requestCode(email);
  server.cables.mail.pull();
  for (let retry = 0; retry < 8; retry++) await isUnavailable(requestCode(email));
  const body = { email, code: server.inbox.latestCode(email) };
  const { user } = await apiClient(server.url)(authApi.verifyCode, { body });

  server.cables.mail.plugIn();
  expect((await server.signIn(email)).user).toEqual(user);
});

test('when PostgreSQL or SMTP goes silent, calls are refused and not left waiting', async () => {
  const { ana, group, anaLink, benLink } = await twoRiding(server);
  const { database, mail } = server.cables;
  mail.goSilent();
  const mailing = isUnavailable(requestCode(ana.user.email));
  await mail.nextConnection();
  database.goSilent();
  const id = randomUUID();
  anaLink.send({ type: 'sos', id, ...SPOT });
  anaLink.report([group], SPOT);
  await Promise.all([
    mailing,
    benLink.sees(ana, SPOT),
    anaLink.take('refused', { id, code: 'unavailable' }),
    isUnavailable(ana.call(statusApi.health)),
  ]);

  for (const cable of [database, mail]) cable.plugIn();
  await eventually(() => raiseSos(ana, { id, ...SPOT }));
  await benLink.take('sos', { alert: { id } });
  await eventually(() => server.signIn(ana.user.email));
});

test('an SOS passes requests that hold every ordinary database connection', async () => {
  const { ana, benLink } = await twoRiding(server);
  const searchers = await signUpAll(server, ...Array(12).fill('Searcher'));
  const blocker = await connectOnce(server.settings.DATABASE_URL);
  await blocker.query('BEGIN; LOCK places');
  let answered = 0;
  // One rider, or one network, could not hold them all.
  const searches = searchers.map(({ token }, i) =>
    fetch(`${server.url}${placeApi.search.path}?q=Vall`, {
      headers: { authorization: `Bearer ${token}`, 'x-forwarded-for': `192.0.2.${i}` },
    }).finally(() => answered++),
  );
  await eventually(async () => {
    const waiting = `SELECT FROM pg_locks WHERE relation = 'places'::regclass AND NOT granted`;
    expect((await blocker.query(waiting)).rowCount).toBe(10);
  });

  const { id } = await raiseSos(ana);
  await benLink.take('sos', { alert: { id } });
  expect(answered).toBe(0);
  await Promise.all([blocker.end(), ...searches]);
});

test('an alert and its end wait out a mail outage and a restart, and come in order', async () => {
  const ana = await server.signUp('Ana');
  const email = await confirmedContact(server.inbox, ana);
  const contactIs = (fields: object) =>
    eventually(
      async () => expect((await ana.call(safetyApi.status)).contacts).toMatchObject([fields]),
      200,
    );
  server.cables.mail.pull();
  const sos = await raiseSos(ana, SPOT);
  await contactIs({ toldOf: ['sos'], mail: 'failing' });
  await ana.call(sosApi.resolve, byId(sos));
  await server.stop('SIGTERM');
  await server.restart();
  server.cables.mail.plugIn();

  await contactIs({ toldOf: [], mail: 'sent' });
  const subjects = mailsTo(server.inbox, email).map(({ subject }) => subject);
  expect(subjects.slice(1)).toEqual(['SOS from Ana', 'The SOS from Ana has ended']);
  const link = linkIn(await nthMail(server.inbox, email, 2), 'watch');
  const files = (await (await fetch(link)).text()).match(/\.\.\/page\/[^"]+/g)!;
  const answers = await Promise.all(files.map((file) => fetch(new URL(file, link))));
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
});

test('the log tells of faults, but holds no position, code, token or address', async () => {
  const { ana, group, anaLink } = await twoRiding(server);
  await runSql(
    server.settings.DATABASE_URL,
    `CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE ''%'', NEW; END';
     CREATE TRIGGER fault BEFORE INSERT ON sos_alerts FOR EACH ROW EXECUTE FUNCTION quote_row();
     CREATE TRIGGER fault BEFORE INSERT ON users FOR EACH ROW EXECUTE FUNCTION quote_row()`,
  );
  await expect(server.signUp('Cleo')).rejects.toThrow('Something went wrong');
  anaLink.send({ type: 'sos', id: randomUUID(), ...SPOT });
  await eventually(() => expect(server.log()).toContain('message failed'));

  expect(server.log()).toContain('"route":"/auth/verify"');
  const mailed = server.inbox.mails.flatMap(({ to, subject, text }) => [
    to,
    subject.slice(0, 6),
    ...(text.match(/\w{40}/g) ?? []),
  ]);
  for (const secret of [...mailed, ana.token, group.code, ...Object.values(SPOT)]) {
    expect(server.log()).not.toContain(String(secret));
  }
});
