import fc from 'fast-check';
import { Client } from 'pg';
import { packApi } from '@dustline/core/api/packs';
import { placeApi } from '@dustline/core/api/places';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { travel } from '@dustline/core/geo/point';
import { encodeLine } from '@dustline/core/geo/polyline';
import { cellAt } from '@dustline/core/map/cells';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { loadRegionPlaces, startPlaceLoader } from '../src/services/placeLoader.service';
import { eventually } from './support/live';
import { testServer } from './support/server';

const server = testServer();
let rider: TestRider;
beforeAll(async () => {
  rider = await server.signUp('Ana');
});

const names = (places) => places.map(({ name }) => name);
const nearby = (query) => rider.call(placeApi.nearby, { query: { kind: 'fuel', ...query } });
const search = (q, near = {}) => rider.call(placeApi.search, { query: { q, ...near } });
const corridor = (line, kind: any = 'fuel') =>
  rider.call(placeApi.corridor, {
    query: { kind, polyline: encodeLine(line) },
  });

it.each([
  ['camp', 'campsite', 'campLake', { hours: 'Apr-Oct 08:00-22:00', phone: '+44 1632 960123' }],
  ['lodging', 'hotel', 'hotelVallpols', { name: 'Hostal Tramuntana' }],
  ['water', 'drinking water', 'spring', {}],
  ['repair', 'tyre repair', 'workshop', { hours: 'Mo-Fr 09:00-19:00' }],
  ['shop', 'supermarket', 'grocer', { name: 'Queviures Mir' }],
  ['hospital', 'hospital', 'hospital', { name: 'Hospital Comarcal' }],
])('finds %s nearby, along a line and by asking', async (kind, asked, spot, facts) => {
  const { lat, lon } = spots[spot];
  const lists = [
    await nearby({ kind, lat, lon }),
    await corridor(
      [
        [lat, lon],
        [lat + 0.001, lon],
      ],
      kind,
    ),
    await search(asked, { lat, lon }),
  ];
  expect(lists.map(([first]) => first)).toMatchObject(Array(3).fill({ kind, ...facts }));
  // Where the dev GPS starts.
  expect(await nearby({ kind, ...spots.santGenis })).not.toEqual([]);
});

it('lists the towns and villages along a line, and no pumps', async () => {
  const polyline = encodeLine([spots.vallpols, spots.pass].map(({ lat, lon }) => [lat, lon]));
  const found = await rider.call(placeApi.overnights, { query: { polyline } });
  expect(found).toContainEqual({ kind: 'town', name: 'Vallpols', ...spots.vallpols });
  expect(names(found)).not.toContain('Benzinera Vallpols');
});

describe('nearby', () => {
  it('lists plain records of one kind within the radius, nearest first', async () => {
    const found = await nearby({ ...spots.vallpols, radius: 5000 });
    expect(names(found)).toEqual([
      'Benzinera Vallpols',
      'Benzinera del Pont',
      'Cooperativa del Mas',
    ]);
    expect(await nearby({ ...spots.vallpols, radius: 500 })).toEqual([
      { id: expect.any(String), kind: 'fuel', name: 'Benzinera Vallpols', ...spots.fuelVallpols },
    ]);
    expect(names(await nearby({ ...spots.pass, kind: 'food', radius: 500 }))).toEqual([
      'Bar del Coll',
    ]);
  });

  it.each([
    ['lat', ''],
    ['lat', undefined],
    ['lat', 91],
    ['lon', 'east'],
    ['radius', -1],
    ['radius', 1e9],
    ['kind', 'peak'],
  ])('refuses %s=%s by name', async (field, value) => {
    await expect(nearby({ ...spots.vallpols, [field]: value })).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringMatching(`^${field}: `),
    });
  });
});

describe('corridor', () => {
  it('lists what lies within 1 km, in riding order', async () => {
    const line = practiceLine(
      'vallpols',
      'toClimb',
      'toTunnel',
      'tunnel',
      'fromTunnel',
      'toSantGenis',
    );
    const inOrder = ['Benzinera del Pont', 'Benzinera Vallpols', 'Estació Sant Genís'];
    expect(names(await corridor(line))).toEqual(inOrder);
    expect(names(await corridor(line.reverse()))).toEqual(inOrder.reverse());
  });

  it('draws the limit at 1 km, also round a single point', async () => {
    const from = (metres) => Object.values(travel(spots.fuelBordanova, 45, metres));
    expect(await corridor([from(995)])).toHaveLength(1);
    expect(await corridor([from(1005), from(1005)])).toEqual([]);
  });

  it('agrees with measuring every POI against the line', async () => {
    const all = await nearby({ ...spots.crossroads, kind: 'food', radius: 50_000 });
    const within = (middle) => fc.integer({ min: -9000, max: 9000 }).map((n) => middle + n / 1e5);
    const lines = fc.array(fc.tuple(within(42.55), within(1.55)), { minLength: 2, maxLength: 8 });
    const matches = fc.asyncProperty(lines, async (line) => {
      const index = new LineIndex(line);
      const expected = all.filter((poi) => index.nearest(poi).offsetM <= 1000);
      expect(names(await corridor(line, 'food')).sort()).toEqual(names(expected).sort());
    });
    await fc.assert(matches, { numRuns: 30 });
  });

  it('is worked out once, however many ask for it at a time', async () => {
    const query = jest.spyOn(Client.prototype, 'query');
    const line = practiceLine('vallpols', 'toClimb');
    const answers = await Promise.all(Array.from({ length: 60 }, () => corridor(line)));
    const lookUps = query.mock.calls.filter((call) => JSON.stringify(call).includes('LINESTRING'));
    query.mockRestore();
    expect(lookUps).toHaveLength(1);
    expect(answers.map(names)).toEqual(
      Array(60).fill(['Benzinera del Pont', 'Benzinera Vallpols']),
    );
  });

  it('copes with poles, antipodes and the antimeridian', async () => {
    const line = Array.from({ length: 4 }, (_, i) => [[90, -90, 0][i % 3], i % 2 ? 180 : -179]);
    expect(await corridor(line)).toEqual([]);
  });

  it('refuses a line that runs from pole to pole as often as a polyline can', async () => {
    const line = Array.from({ length: 2200 }, (_, i) => [i % 2 ? 90 : -90, 0]);
    await expect(corridor(line)).rejects.toMatchObject({ code: 'too_large' });
  });

  it.each(['', 'not a polyline', '_p~iF', '_p~iF~ps|', '~~~~~~~~~~~~??', encodeLine([[95, 0]])])(
    'refuses the polyline "%s"',
    async (polyline) => {
      const call = rider.call(placeApi.corridor, { query: { kind: 'fuel', polyline } });
      await expect(call).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );
});

describe('search', () => {
  it.each([
    ['SANT GENIS', 'Sant Genís', 'town'],
    ['  geni\u0301s ', 'Sant Genís', 'town'],
    ['vallp', 'Vallpols', 'town'],
    ['vent coll', 'Coll del Vent', 'pass'],
    ["pic de l'aliga", 'Pic de l’Àliga', 'peak'],
    ['laliga', 'Pic de l’Àliga', 'peak'],
    ['cafe placa', 'Cafè de la Plaça', 'food'],
    ['Vent pass', 'Coll del Vent', 'pass'],
    ['Col de Vent', 'Coll del Vent', 'pass'],
    ['St Genis', 'Sant Genís', 'town'],
    ['Valpols', 'Vallpols', 'town'],
    ['fuel near St Genis', 'Estació Sant Genís', 'fuel'],
  ])('finds "%s"', async (text, name, kind) => {
    expect((await search(text))[0]).toMatchObject({ name, kind });
  });

  it('puts the nearer of two equal matches first', async () => {
    expect((await search('benzinera', spots.fuelBridge))[0].name).toBe('Benzinera del Pont');
    expect((await search('benzinera', spots.santGenis))[0].name).toBe('Benzinera Vallpols');
  });

  it.each(['%%', "x':* | 'v", 'zz\\ & !(', '🏍️🏍️', 'zz\u0000zz', 'ﷺ'.repeat(100)])(
    'takes odd text %# as text',
    async (text) => expect(await search(text)).toEqual([]),
  );
});

describe('loading a region', () => {
  const withRegion = (version, placesOf) => {
    const { region } = server.context;
    const info = { ...region.info, version };
    async function* readPlaces() {
      yield await placesOf();
    }
    return { ...server.context, region: { ...region, info, readPlaces, placeBytes: 1e9 } };
  };
  const load = (version, placesOf) => loadRegionPlaces(withRegion(version, placesOf));
  afterEach(() => loadRegionPlaces(server.context));

  it('replaces the places once for each version, though servers start together', async () => {
    const pump = { id: 'n1', kind: 'fuel', ...spots.vallpols };
    const readPlaces = jest.fn(async () => [{ ...pump, otherNames: [] }]);
    await load('first', readPlaces);
    const readsOfOne = readPlaces.mock.calls.length;
    await Promise.all([1, 2, 3].map(() => load('next', readPlaces)));
    expect(readPlaces).toHaveBeenCalledTimes(2 * readsOfOne);
    expect(await nearby(spots.vallpols)).toEqual([pump]);
  });

  it('serves while a large region loads, and says so instead of answering from the old places', async () => {
    const pump = { id: 'n1', kind: 'fuel', ...spots.vallpols };
    let finishReading;
    const read = new Promise((resolve) => (finishReading = resolve));
    const loader = await startPlaceLoader(withRegion('large', () => read));
    const check = jest
      .spyOn(server.context.places, 'refuseUnlessLoaded')
      .mockImplementation(loader.refuseUnlessLoaded);
    await expect(nearby(spots.vallpols)).rejects.toThrow('loading its places');
    finishReading([{ ...pump, otherNames: [] }]);
    await eventually(async () => expect(await nearby(spots.vallpols)).toEqual([pump]));
    await loader.close();
    check.mockRestore();
  });

  it('searches a crowded region for the nearest and the greatest, and spans the antimeridian', async () => {
    const place = (id, kind, name, lat, lon) => ({ id, kind, name, lat, lon, otherNames: [] });
    const pumps = Array.from({ length: 1500 }, (_, i) =>
      place(`n${i}`, 'fuel', `Campsa ${i}`, 40, i / 500),
    );
    const far = [
      place('c', 'city', 'Campobasso', 41, 14),
      place('f', 'fuel', 'Taveuni', -16.8, -179.995),
    ];
    await load('crowded', async () => [...pumps, ...far]);
    const near = { lat: 40, lon: 3 };
    expect(names(await search('fuel', near)).slice(0, 2)).toEqual(['Campsa 1499', 'Campsa 1498']);
    expect(names(await search('camp', near)).slice(0, 2)).toEqual(['Campobasso', 'Campsa 1499']);
    expect(names(await search('campsa 77', near))[0]).toBe('Campsa 77');
    expect(names(await search('campsa', { lat: 40.1, lon: 0 }))).toEqual(names(pumps.slice(0, 20)));
    expect(await search('campsa', { lat: -30, lon: -70 })).toHaveLength(20);
    const [packed] = await rider.call(packApi.places, { body: { cells: [cellAt(pumps[0])] } });
    expect(packed.words).toEqual(['0', 'campsa', 'campsa0.']);
    expect(
      names(
        await corridor([
          [-16.8, 179.9],
          [-16.8, 179.999],
        ]),
      ),
    ).toEqual(['Taveuni']);
  });

  it('keeps the old places when the new ones cannot be stored', async () => {
    await expect(load('bad', async () => [{ id: 'n1', otherNames: [] }])).rejects.toThrow();
    expect(await nearby(spots.vallpols)).toHaveLength(3);
  });
});
