import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { accountApi } from '@dustline/core/api/account';
import { eventsApi } from '@dustline/core/api/events';
import { routingApi } from '@dustline/core/api/routing';
import { scopesApi } from '@dustline/core/api/scopes';
import { sosApi } from '@dustline/core/api/sos';
import { tileAt } from '@dustline/core/map/mercator';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { spots } from '@dustline/dev/region/practiceSpots';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { freePort, startServerProcess } from '@dustline/dev/server/serverProcess';
import { migrate } from '../src/config/migrate';
import { builtServer, runSql } from './support/builtServer';
import { eventPlan, twoRiding } from './support/live';

const server = builtServer();

test('the build answers from each kind of worker thread', async () => {
  const { call } = await server.signUp('Ana');
  const leg = await call(routingApi.leg, { body: { from: spots.vallpols, to: spots.santGenis } });
  const { guide } = await call(routingApi.match, { body: leg });
  expect(guide.surfaces.at(-1)!.toM).toBeCloseTo(leg.distanceM, -1);

  const { z, x, y } = tileAt(spots.vallpols, 14);
  const tile = await (await fetch(`${server.url}/tiles/topo/${z}/${x}/${y}`)).blob();
  expect([tile.type, tile.size > 10_000]).toEqual(['image/jpeg', true]);

  const route = sampleRoute('Long', 5000);
  const { id, routeId } = await call(eventsApi.create, { body: eventPlan({ route }) });
  const copy = await call(scopesApi.route, { params: { id, routeId: routeId! } });
  expect(copy.geometry).toEqual(route.geometry);
  expect((await call(accountApi.exportData)).sharedRoutes).toEqual([{ scopeId: id, route: copy }]);
});

test('plain HTTP is understood, with no content type, a number for a code, and null fields', async () => {
  let token = '';
  async function post(path: string, body: object) {
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    const envelope: any = await response.json();
    expect(envelope).toMatchObject({ success: true });
    return envelope.data;
  }
  const email = 'plain@example.com';
  await post('/auth/request', { email });
  ({ token } = await post('/auth/verify', { email, code: Number(server.inbox.latestCode(email)) }));
  const group = await post('/groups', { name: 'Before Profile Setup' });
  await post('/route/leg', { from: spots.vallpols, to: spots.santGenis, profile: null });

  const id = '11111111-1111-1111-1111-111111111111';
  const nothing = { lat: null, lon: null, reason: null, fixAgoS: null };
  await post('/sos', { id });
  expect(await post('/sos', { id, ...nothing })).toMatchObject({
    ...nothing,
    version: 1,
    scopeId: group.id,
  });
});

test.each([
  ['SMTP_URL', async () => '', 'SMTP_URL is missing'],
  ['REGION_DIR', async () => __dirname, 'is not a region pack'],
  ['DATABASE_URL', async () => `postgres://127.0.0.1:${await freePort()}/x`, 'set DATABASE_URL'],
  ['PORT', async () => server.settings.PORT, 'Change PORT'],
])('a bad %s stops it with one line', async (name, badValue, advice) => {
  await expect(
    startServerProcess({ ...server.settings, [name]: await badValue() }),
  ).rejects.toThrow(new RegExp(`^Stopped with 1: .*${advice}.*\n$`));
});

test('a missing PostGIS and missing rights are each named, until it can migrate', async () => {
  const database = await throwAwayDatabase({ withPostgis: false });
  const url = new URL(database.url);
  const name = (url.username = url.password = url.pathname.slice(1));
  const migration = () => migrate(url.href, `${__dirname}/../migrations`);
  try {
    await runSql(database.url, `CREATE ROLE ${name} LOGIN PASSWORD '${name}'`);
    // An empty table hides the catalogue's list of extensions from this role.
    await runSql(
      database.url,
      `CREATE TABLE public.pg_available_extensions (name text);
       ALTER ROLE ${name} SET search_path = public, pg_catalog;
       GRANT SELECT ON public.pg_available_extensions TO ${name}`,
    );
    await expect(migration()).rejects.toThrow('Install PostGIS');
    await runSql(database.url, 'DROP TABLE public.pg_available_extensions');
    await runSql(database.url, 'REVOKE CREATE ON SCHEMA public FROM PUBLIC');
    await expect(migration()).rejects.toThrow('may not create tables');
    await runSql(database.url, `GRANT CREATE ON SCHEMA public TO ${name}`);
    await expect(migration()).rejects.toThrow('run "CREATE EXTENSION postgis"');
    await runSql(database.url, 'CREATE EXTENSION postgis');
    await migration();
  } finally {
    await database.drop();
    await runSql(server.settings.DATABASE_URL, `DROP ROLE ${name}`);
  }
});

test('on SIGTERM, even twice, it finishes its requests, saves positions, and exits', async () => {
  const { ana, group, anaLink } = await twoRiding(server);
  const headers = { authorization: `Bearer ${ana.token}`, expect: '100-continue' };
  const slowSos = request(`${server.url}/sos`, { method: 'POST', headers });
  await once(slowSos, 'continue');
  anaLink.report([group], { lat: 7 });
  await anaLink.settle();

  const exitCode = server.stop('SIGTERM');
  const goingAway = 1001;
  expect(await anaLink.closed).toBe(goingAway);
  server.child.kill('SIGTERM');
  const id = randomUUID();
  const [response] = await once(slowSos.end(JSON.stringify({ id })), 'response');
  expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);

  await server.restart();
  expect(await ana.call(sosApi.open)).toMatchObject([{ id }]);
  expect(await ana.call(accountApi.exportData)).toMatchObject({ lastPositions: [{ lat: 7 }] });
});
