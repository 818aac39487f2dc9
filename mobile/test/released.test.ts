import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { toLatLon } from '@dustline/core/geo/point';
import { practicePack } from '@dustline/dev/region/packs';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { startStack, type Stack } from '@dustline/dev/server/stack';
import { runSql } from '../../backend/test/support/builtServer';
import { advanceClock, clock } from './support/clock';
import { until } from './support/headlessPhone';
import { LivePhone } from './support/livePhone';

// Commit 3a06fe2 wrote these in the practice valley. One picture stands in for all of the tiles.
const released = (name: string) =>
  brotliDecompressSync(readFileSync(`${__dirname}/released/3a06fe2-${name}.br`)).toString();

const ROUTES = ['Climb', 'Renamed offline', 'Wild height', 'Čez 🏔 unsynced'];
const TRIPS = ['Synced trip', 'Unsynced trip'];

let database: Awaited<ReturnType<typeof throwAwayDatabase>>;
let server: Stack;
let phone: LivePhone;

beforeAll(async () => {
  const { writtenAt, token, values, files } = JSON.parse(released('phone.json'));
  advanceClock(writtenAt - clock.now());
  database = await throwAwayDatabase();
  await runSql(database.url, released('database.sql'));
  server = await startStack(await practicePack(), { databaseUrl: database.url, now: clock.now });
  phone = Object.assign(new LivePhone(server.url), { token });
  for (const [key, value] of Object.entries<string>(values)) phone.values.set(key, value);
  for (const [path, text] of Object.entries<string>(files))
    phone.disk.set(path, {
      bytes: new Uint8Array(Buffer.from(text, 'latin1')),
      modifiedAt: writtenAt,
    });
  await phone.launch({ connected: false });
}, 300_000);

afterAll(async () => {
  phone.kill();
  await server.close();
  await database.drop();
  expect(phone.reportedErrors).toEqual([]);
});

const listed = (on: LivePhone, name: string) =>
  [...on.state('library').routes, ...on.state('library').trips].find((item) => item.name === name);

describe('with no signal, a phone that release 1.0 left in mid-ride', () => {
  it('has its routes and trips, with true figures', async () => {
    expect(phone.routeNames()).toEqual(ROUTES);
    for (const name of TRIPS)
      expect((await phone.library.loadItem('trip', listed(phone, name).id))!.points).toHaveLength(
        60,
      );
    await until([phone], () => expect(listed(phone, 'Wild height').ascentM).toBeCloseTo(100, -1));
  });

  it('has its paused recording and its draft', () => {
    expect(phone.state('recording').recording).toMatchObject({
      state: 'paused',
      distanceM: expect.closeTo(1500, 0),
    });
    expect(phone.state('planner')).toMatchObject({ name: 'Climb', plan: { stops: { length: 3 } } });
  });

  it('guides on from where the rider was', () => {
    const { journey } = phone.state('guidance');
    const route = phone.session.guidance.followedRoute()!;
    expect([route.name, journey.route.state.progressM]).toEqual(['Climb', expect.closeTo(1480, 0)]);
  });

  it('routes in its ride pack', async () => {
    expect(phone.state('packs').packs).toMatchObject([{ complete: true }]);
    const { geometry, distanceM } = (await phone.library.loadItem(
      'route',
      listed(phone, 'Climb').id,
    ))!;
    const [from, to] = [geometry[0], geometry.at(-1)!].map(toLatLon);
    const leg = await phone.session.routing.findLeg({ from, to, profile: 'road' });
    expect(leg.distanceM).toBeCloseTo(distanceM, -1);
    expect((await phone.session.places.searchPlaces('benzinera pont'))[0].name).toBe(
      'Benzinera del Pont',
    );
  });
});

describe('once it reaches the upgraded server', () => {
  beforeAll(() => phone.sync());

  it('delivers the queued SOS and message, and still shows the alert that was open', async () => {
    const [{ email }] = await server.context.db.rows<any>(
      `SELECT email FROM users WHERE display_name = 'Pau'`,
    );
    const mate = await LivePhone.of(server, await server.signIn(email));
    await until([phone, mate], () => {
      expect(mate.cases().filter(({ mine }) => !mine)).toMatchObject([{ reason: 'crash' }]);
      expect(mate.messages()).toMatchObject([{ kind: 'puncture' }]);
      expect(phone.cases()).toHaveLength(2);
    }).finally(() => mate.kill());
  });

  it('gives a second phone everything, synced before or not', async () => {
    const second = await LivePhone.signedIn(server, phone.state('profile').rider.email);
    second.kill();
    expect(second.routeNames()).toEqual(ROUTES);
    expect(
      second
        .state('library')
        .trips.map(({ name }: any) => name)
        .sort(),
    ).toEqual(TRIPS);
    expect(second.state('profile').rider).toMatchObject({ vehicle: 'Ténéré 700', units: 'mi' });
  });
});
