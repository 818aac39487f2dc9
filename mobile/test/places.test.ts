import { cumulativeM, lengthM, pointAt } from '@dustline/core/geo/line';
import { toLinePoint } from '@dustline/core/geo/point';
import { unknownM } from '@dustline/core/route/corridor';
import { fuelGaps } from '@dustline/core/route/fuelRange';
import { DAY_MS } from '@dustline/core/time';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { advanceClock } from './support/clock';
import { HeadlessPhone, phoneServer } from './support/headlessPhone';

const server = phoneServer();
const valley = practiceLine(
  'vallpols',
  'toClimb',
  'toTunnel',
  'tunnel',
  'fromTunnel',
  'toSantGenis',
);
const VALLEY_FUEL = ['Benzinera del Pont', 'Benzinera Vallpols', 'Estació Sant Genís'];
const names = ({ pois }) => pois.map(({ name }) => name);

let phone: HeadlessPhone;
const places = () => phone.session.places;

beforeEach(async () => {
  const { user } = await server.signUp('Ana');
  phone = await new HeadlessPhone(server.url).launch();
  await phone.signIn(server, user.email);
  await phone.session.map.refreshRegion();
});
afterEach(() => {
  phone.kill();
  jest.restoreAllMocks();
});

it('finds fuel along 50,000 points, and tells which part of them has no data', async () => {
  const distances = cumulativeM(valley);
  const inside = Array.from({ length: 25_000 }, (_, i) => pointAt(valley, distances, i / 2));
  const { lat, lon } = spots.outside;
  const abroad = inside.map((_, i) => [lat + Math.sin(i / 20) / 200, lon + i / 3000]);
  const found = await places().poisAlong([...inside, ...abroad], 'fuel');
  expect(names(found)).toEqual(VALLEY_FUEL);
  expect(found.unknown).toEqual([{ fromM: expect.closeTo(15_000, -4), toM: found.lengthM }]);
});

it('tells no fuel from no data', async () => {
  expect(await places().poisNear(spots.aiguaclara, 'fuel')).toMatchObject({
    pois: [],
    covered: true,
  });
  expect(await places().poisNear(spots.outside, 'fuel')).toMatchObject({
    pois: [],
    covered: false,
  });
});

it('does not answer a wide search from a narrower one', async () => {
  expect(names(await places().poisNear(spots.aiguaclara, 'fuel'))).toHaveLength(0);
  expect(names(await places().poisNear(spots.aiguaclara, 'fuel', 50_000))).toHaveLength(5);
});

it('answers from the cache for 7 days, through a restart, when the call fails', async () => {
  await places().poisAlong(valley, 'fuel');
  await phone.launch({ connected: false });
  advanceClock(6.9 * DAY_MS);

  expect(names(await places().poisAlong(valley, 'fuel'))).toEqual(VALLEY_FUEL);
  const nearby = await places().poisNear(spots.santGenis, 'fuel');
  expect(nearby).toMatchObject({ pois: [{ name: 'Estació Sant Genís' }], fromCache: true });
  await expect(places().poisAlong(valley, 'food')).rejects.toThrow('Cannot reach the server');

  advanceClock(0.2 * DAY_MS);
  await expect(places().poisAlong(valley, 'fuel')).rejects.toThrow('Cannot reach the server');
});

it('keeps the detours too, and counts on no station whose detour it could not learn', async () => {
  const { pois } = await places().poisAlong(valley, 'fuel');
  expect(pois.map(({ access }) => access)).toEqual(['road', 'road', 'road']);
  await phone.launch({ connected: false });
  expect((await places().poisAlong(valley, 'fuel')).pois).toEqual(pois);

  const back = await places().poisAlong([...valley].reverse(), 'fuel');
  expect(back).toMatchObject({ pois: { length: 3 }, fromCache: true });
  expect(fuelGaps(back)).toMatchObject([{ rideM: back.lengthM, uncertain: true }]);
});

it('does not take the part of a route that was never fetched for a part without fuel', async () => {
  await places().poisAlong(valley, 'fuel');
  phone.network.setConnected(false);
  const longer = [toLinePoint(spots.bordanova), ...valley];
  const found = await places().poisAlong(longer, 'fuel');
  expect(names(found)).toEqual(VALLEY_FUEL);
  expect(unknownM(found)).toBeCloseTo(lengthM(longer) - lengthM(valley), -3);
});

it('gives fresh answers on a phone that is too full to keep them', async () => {
  phone.freeBytes = 0;
  expect(names(await places().poisAlong(valley, 'fuel'))).toEqual(VALLEY_FUEL);
});

it('counts marked fuel outside the region and with no signal, and a mapped station once', async () => {
  const { outside } = spots;
  const line = [...valley, toLinePoint(outside), [outside.lat, outside.lon + 1]];
  const [mapped] = (await places().poisAlong(valley, 'fuel')).pois;
  const landmarks = [
    { lat: mapped.lat + 0.0003, lon: mapped.lon, name: 'Petrol' },
    { ...outside, name: 'Border', symbol: 'Gas Station' },
  ];
  const found = await places().poisAlong(line, 'fuel', landmarks);
  expect(names(found).filter((name) => /Petrol|Border/.test(name))).toEqual(['Border']);
  expect(fuelGaps(found).at(-1)?.from?.name).toBe('Border');

  await phone.launch({ connected: false });
  const abroad = await places().poisAlong(line.slice(-2), 'fuel', landmarks);
  expect(abroad.pois).toMatchObject([{ name: 'Border', access: 'road' }]);
});
