import { gzipSync } from 'node:zlib';
import { authApi } from '@dustline/core/api/auth';
import { groupsApi } from '@dustline/core/api/groups';
import { statusApi } from '@dustline/core/api/status';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { builtServer, runSql } from './support/builtServer';
import { byId, eventPlan, groupOf, shortRoute } from './support/live';

// A thread that needs more memory dies, and a refusal that needs more time counts as none.
const server = builtServer({ NODE_OPTIONS: '--max-old-space-size=192' });
const TIME_CAP_MS = 20_000;

let rider: TestRider;
beforeAll(async () => void (rider = await server.signUp('Ana')));

async function refusalOf(path: string, body: string | Buffer) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${rider.token}`,
      ...(Buffer.isBuffer(body) && { 'content-encoding': 'gzip' }),
    },
    body,
    signal: AbortSignal.timeout(TIME_CAP_MS),
  });
  const { code, error }: any = await response.json();
  return `${code}: ${error}`;
}

/** Gzip members may follow each other, so a gigabyte takes no time to make. */
const gigabyteOfBlanks = () => Buffer.concat(Array(1000).fill(gzipSync(' '.repeat(1e6))));
const line = (count: number, point: unknown) => ({ geometry: Array(count).fill(point) });
const planWith = (changes: object) =>
  JSON.stringify(eventPlan({ route: { ...shortRoute(), ...changes } }));
const junkBends = { ...shortRoute().waypoints[0], bends: Array(1000).fill({ lat: 99, lon: 999 }) };

test.each([
  ['a long body', '/auth/request', () => ' '.repeat(300_000), 'too_large'],
  ['a long body', '/route/match', () => ' '.repeat(17e6), 'too_large'],
  ['a body that inflates', '/auth/request', gigabyteOfBlanks, 'too_large'],
  ['a body that inflates', '/events', gigabyteOfBlanks, 'too_large'],
  ['broken compression', '/sos', () => Buffer.from('{}'), 'not properly encoded'],
  ['deep nesting', '/sos', () => '['.repeat(1e5) + ']'.repeat(1e5), 'expected object'],
  ['deep nesting', '/route/match', () => '['.repeat(8e6) + ']'.repeat(8e6), 'too_large'],
  ['millions of values', '/events', () => `[${'{},'.repeat(5e6)}0]`, 'too_large'],
  ['too many points', '/route/match', () => JSON.stringify(line(100_001, [0, 0])), '100000'],
  [
    'junk points',
    '/route/elevation',
    () => JSON.stringify(line(99_999, [99, 999])),
    'geometry.0.0',
  ],
  [
    'junk bends',
    '/events',
    () => planWith({ waypoints: Array(600).fill(junkBends) }),
    'bends.0.lat',
  ],
])('%s at %s is refused', async (_what, path, body, refusal) => {
  expect(await refusalOf(path, body())).toContain(refusal);
});

test('calls past the rate are refused, for that rider and endpoint only', async () => {
  const answers = [];
  for (let round = 0; round < 31; round++) {
    answers.push(
      ...(await Promise.allSettled(Array.from({ length: 10 }, () => rider.call(statusApi.region)))),
    );
  }
  expect(answers.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(10).fill({ reason: { code: 'rate_limited' } }),
  );
  await Promise.all([rider.call(authApi.me), (await server.signUp('Ben')).call(statusApi.region)]);
});

test('a rider whose shared routes take 100 MB must remove one to share another', async () => {
  const group = await groupOf(rider);
  const share = () =>
    rider.call(groupsApi.shareRoute, { ...byId(group), body: { route: sampleRoute('Ridge') } });
  const [{ id: routeId }] = (await share()).routes;
  await runSql(
    server.settings.DATABASE_URL,
    `UPDATE shared_routes SET route = repeat('[0,0],    ', 1e7::int)`,
  );
  await expect(share()).rejects.toMatchObject({ code: 'limit_reached' });
  await rider.call(groupsApi.unshareRoute, { params: { id: group.id, routeId } });
  expect((await share()).routes).toHaveLength(1);
});
