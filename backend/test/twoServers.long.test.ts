import { authApi } from '@dustline/core/api/auth';
import { groupsApi } from '@dustline/core/api/groups';
import { scopesApi } from '@dustline/core/api/scopes';
import { sosApi } from '@dustline/core/api/sos';
import { practicePack } from '@dustline/dev/region/packs';
import { apiClient } from '@dustline/dev/server/apiClient';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { startInbox } from '@dustline/dev/server/inbox';
import {
  startRedis,
  startServerProcess,
  type RunningProcess,
} from '@dustline/dev/server/serverProcess';
import { testLogins, type TestRider } from '@dustline/dev/server/testLogins';
import { accountApi } from '@dustline/core/api/account';
import { at } from '../../core/test/support/lines';
import { describeWith } from '../../core/test/support/needs';
import {
  byId,
  connect,
  eventually,
  groupOf,
  memberOf,
  quickMessage,
  raiseSos,
} from './support/live';

describeWith('redis-server')('two servers that started and migrated at once', () => {
  let database: Awaited<ReturnType<typeof throwAwayDatabase>>;
  let inbox: Awaited<ReturnType<typeof startInbox>>;
  let redis: RunningProcess;
  let west: RunningProcess;
  let east: RunningProcess;

  beforeAll(async () => {
    const REGION_DIR = await practicePack();
    [database, inbox, redis] = await Promise.all([throwAwayDatabase(), startInbox(), startRedis()]);
    const settings = {
      REGION_DIR,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      REDIS_URL: redis.url,
    };
    await Promise.all([
      startServerProcess(settings).then((server) => (west = server)),
      startServerProcess(settings).then((server) => (east = server)),
    ]);
  }, 300_000);

  afterAll(async () => {
    await Promise.all([west, east, redis].map((running) => running?.stop()));
    await Promise.all([inbox.close(), database.drop()]);
  });

  /** Ana is on the western server and Ben on the eastern. */
  async function ridersApart(profile = {}) {
    const ana = await testLogins(west.url, inbox).signUp('Ana', profile);
    const ben = await testLogins(east.url, inbox).signUp('Ben', profile);
    const [anaLink, benLink] = await Promise.all([connect(west, ana), connect(east, ben)]);
    const group = await groupOf(ana, ben);
    await anaLink.take('member:update', { userId: ben.user.id });
    return { ana, ben, group, anaLink, benLink };
  }

  /** Only Redis carries the positions of strangers, so this shows that it is in use. */
  async function strangersAreWarned() {
    const { anaLink, benLink } = await ridersApart({ communityVisible: true });
    const start = Date.now();
    await eventually(() => {
      const riding = { community: true, speedKmh: 36 };
      const riddenM = (Date.now() - start) / 100;
      anaLink.report([], { ...riding, ...at(0, riddenM) });
      benLink.report([], { ...riding, ...at(0, 490 - riddenM), headingDeg: 180 });
      expect([anaLink, benLink].map((link) => link.all('oncoming').length)).toEqual([1, 1]);
    }, 200);
  }

  test('pass on positions, messages, an SOS and its ack, a removal and a sign-out', async () => {
    const { ana, ben, group, anaLink, benLink } = await ridersApart();
    anaLink.report([group], { lat: 1 });
    benLink.report([group], { lat: 2 });
    await Promise.all([benLink.sees(ana, { lat: 1 }), anaLink.sees(ben, { lat: 2 })]);
    anaLink.send(quickMessage(group));
    await benLink.take('quick');

    const { id } = await raiseSos(ana);
    await benLink.take('sos', { alert: { id } });
    benLink.send({ type: 'sos:ack', id });
    await anaLink.take('sos:ack', { alert: { acks: [ben.user.id] } });

    await ana.call(scopesApi.removeMember, memberOf(group, ben));
    await benLink.take('member:update', { member: null });
    anaLink.report([group], { lat: 3 });
    await anaLink.sees(ana, { lat: 3 });
    await apiClient(west.url, ben.token)(authApi.signOut);
    await benLink.closed;
    expect(benLink.positionsOf(ana)).toMatchObject([{ lat: 1 }]);
    expect(benLink.all('sos')).toEqual([]);
  });

  async function wrongCodesAllowed({ token }: TestRider) {
    let allowed = 0;
    for (let guess = 0; guess < 24; guess++) {
      await apiClient([west, east][guess % 2].url, token)(groupsApi.join, {
        body: { code: '000000' },
      }).catch(({ code }) => (allowed += Number(code === 'not_found')));
    }
    return allowed;
  }

  test('share rate limits', async () => {
    expect(await wrongCodesAllowed((await ridersApart()).ana)).toBe(10);
  });

  test('carry on through PostgreSQL while Redis is down, and go back to it', async () => {
    const { ana, ben, group, anaLink, benLink } = await ridersApart();
    await redis.stop();
    const { id } = await raiseSos(ana);
    await benLink.take('sos', { alert: { id } });
    anaLink.report([group], { lat: 1 });
    await benLink.sees(ana, { lat: 1 });
    expect(await wrongCodesAllowed(ana)).toBe(20);
    await apiClient(west.url, ben.token)(authApi.signOut);
    await benLink.closed;

    redis = await startRedis(redis);
    await strangersAreWarned();
    expect(await wrongCodesAllowed((await ridersApart()).ana)).toBe(10);
  });

  test('deliver an SOS while Redis hangs', async () => {
    const { ana, benLink } = await ridersApart();
    redis.child.kill('SIGSTOP');
    const { id } = await raiseSos(ana);
    expect((await benLink.take('sos')).alert.id).toBe(id);
    redis.child.kill('SIGCONT');
  });

  test('lose nothing when one is killed', async () => {
    const { ana, ben, group, anaLink, benLink } = await ridersApart();
    anaLink.report([group], { lat: 1 });
    await eventually(
      async () => expect((await ana.call(accountApi.exportData)).lastPositions).toHaveLength(1),
      300,
    );
    await redis.stop();
    const { id } = await raiseSos(ana);
    await west.stop();

    await benLink.take('sos', { alert: { id } });
    await ben.call(sosApi.ack, byId({ id }));
    const reconnected = await connect(east, ana);
    await reconnected.take('sos:open', { alerts: [{ id, state: 'acknowledged' }] });
    await reconnected.sees(ana, { lat: 1 });
  });

  test('log no address, token, code or position', () => {
    const log = west.log() + east.log();
    expect(log).toContain('redis is unreachable');
    expect(log).not.toMatch(/@example|[\w-]{43}|\b\d{6}\b|42\.5[,}]/);
  });
});
