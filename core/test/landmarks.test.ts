import { METRES_PER_DEGREE, toLinePoint, type LatLon } from '../src/geo/point';
import { isHazard, LANDMARK_KINDS, landmarkKind } from '../src/landmarks/kinds';
import { dueCalls, type Called } from '../src/navigation/calls';
import { buildCourse, cueSheetOf, withFuel, type Course } from '../src/navigation/course';
import { signDetail, signTitle, spokenCall } from '../src/navigation/phrases';
import { fuelGaps } from '../src/route/fuelRange';
import { markedPasses, markedPois, takenOnTrust, apartFrom } from '../src/route/markedPois';
import { searchLandmarks } from '../src/search/landmarkSearch';
import { finish } from '../src/steps';

const at = (northM: number, eastM = 0) => ({
  lat: northM / METRES_PER_DEGREE,
  lon: eastM / METRES_PER_DEGREE,
});
const lineThrough = (...places: LatLon[]) => places.map(toLinePoint);

test.each([
  ['fuel', { symbol: 'Gas Station', name: 'Repsol' }],
  ['fuel', { symbol: 'Flag, Blue', type: 'fuel' }],
  ['fuel', { symbol: 'gas_stations' }],
  ['fuel', { symbol: 'Information', name: 'Last petrol' }],
  ['fuel', { symbol: 'Gas Station', name: 'Cepsa', note: 'Closed on Sundays' }],
  ['fuel', { symbol: 'Gas Station', name: 'WARNING no fuel for 200 km' }],
  ['fuel', { name: 'FUEL_23', note: 'No gas after this' }],
  ['information', { name: 'No fuel for 200 km' }],
  ['information', { symbol: 'Gas Station', name: 'Galp (CLOSED)' }],
  ['information', { symbol: 'Gas Station', note: 'Diesel only' }],
  ['information', { symbol: 'Gas Station', note: 'No petrol in 2025' }],
  ['other', { name: 'Gas pipeline' }],
  ['other', { name: 'Gasthof Oxford', symbol: 'Navaid, Red' }],
  ['other', { name: 'Ledge', note: 'Not dangerous' }],
  ['hazard', { symbol: 'Flag, Blue', name: 'DANGER washout' }],
  ['hazard', { name: 'Danger: fuel spill' }],
  ['hazard', { symbol: 'Skull and Crossbones' }],
  ['hazard', { symbol: 'Information', name: '014', note: 'Bridge out since May' }],
  ['hazard', { symbol: 'Scenic Area', name: '¡Atención! Barranco' }],
  ['hazard', { name: 'Water crossing' }],
  ['hazard', { name: 'Washout below the camp' }],
  ['lodging', { name: 'Hôtel du Ford' }],
  ['lodging', { symbol: 'Lodge' }],
  ['camp', { name: 'Càmping Valira', note: 'Past the ford' }],
])('a waypoint is %s: %j', (kind, landmark) => {
  expect(landmarkKind(landmark)).toBe(kind);
});

test('each kind is known again by the symbol that it is exported with', () => {
  for (const [kind, { symbol }] of Object.entries(LANDMARK_KINDS))
    expect(landmarkKind({ symbol })).toBe(kind);
});

test('a place of another kind can carry a warning', () => {
  expect(isHazard({ symbol: 'Scenic Area', note: 'Careful, no barrier' })).toBe(true);
  expect(isHazard({ symbol: 'Scenic Area', note: 'Worth the stop' })).toBe(false);
});

function spokenAlong(course: Course) {
  const spoken: [number, string][] = [];
  let called: Called = {};
  for (let progressM = 5; progressM < course.finder.lengthM; progressM += 10) {
    const due = dueCalls(course, called, progressM, 40);
    called = due.called;
    for (const call of due.calls) spoken.push([progressM, spokenCall(call, 'km')]);
  }
  return spoken;
}

test('a hazard is spoken ahead with its note, on the way out and on the way back', () => {
  const landmarks = [
    { ...at(1000, 20), name: 'DANGER_washout', note: 'Keep left https://example.org/a' },
    { ...at(1500, 900), name: 'Landslide on the other road' },
    { ...at(1200), name: 'Camp' },
  ];
  const geometry = lineThrough(at(0), at(2000), at(0));
  expect(spokenAlong(buildCourse({ geometry, landmarks }))).toEqual([
    [705, 'Hazard in 300 metres. DANGER washout. Keep left'],
    [2705, 'Hazard in 300 metres. DANGER washout. Keep left'],
  ]);
});

test('a hazard at the start is spoken, and one on a hairpin only for its own bend', () => {
  const geometry = lineThrough(at(0), at(2000), at(2000, 60), at(500, 60));
  const landmarks = [
    { ...at(-20), name: 'Ford' },
    { ...at(1000, 58), name: 'Rockfall' },
  ];
  expect(spokenAlong(buildCourse({ geometry, landmarks }))).toEqual([
    [5, 'Hazard. Ford'],
    [2765, 'Hazard in 300 metres. Rockfall'],
  ]);
});

test('marked fuel counts towards range where no roads are known, and all is in the cue sheet', () => {
  const geometry = lineThrough(at(0), at(300_000));
  const landmarks = [
    { ...at(100_000, 2000), symbol: 'Gas Station', name: 'Village pump', note: 'Cash only' },
    { ...at(150_000, 400), symbol: 'Campground', name: 'Pines' },
    { ...at(200_000, 9000), symbol: 'Gas Station', name: 'On another section' },
  ];
  const passes = finish(markedPasses(geometry, markedPois(landmarks, 'fuel')));
  const fuel = { lengthM: 300_000, pois: passes.map(takenOnTrust), unknown: [] };
  expect(fuelGaps(fuel).map(({ rideM }) => Math.round(rideM))).toEqual([103_000, 203_000]);
  expect(
    cueSheetOf(withFuel(buildCourse({ geometry, landmarks }), fuel, 150)).map(
      (sign) => `${signTitle(sign)}: ${signDetail(sign, 'km')}`,
    ),
  ).toEqual([
    'Last fuel: Village pump · Off the route by 3.0 km · Then none for 203 km · Cash only',
    'Camp: Pines · Off the route by 400 m',
  ]);
  expect(takenOnTrust({ ...passes[0], access: 'none' }).access).toBe('none');
  expect(apartFrom(markedPois(landmarks, 'fuel'), [at(100_050, 2000)])).toHaveLength(1);
});

test('search finds a waypoint by its name, its kind or its note, nearest first', () => {
  const landmarks = [
    { ...at(9000), symbol: 'Gas Station', name: 'Estació Sud' },
    { ...at(1000), symbol: 'Gas Station', name: 'Repsol' },
    { ...at(10), symbol: 'Lodging', name: 'Casa', note: 'By the estacio' },
  ];
  const found = (text: string) =>
    finish(searchLandmarks(landmarks, text, at(0))).map(({ name }) => name);
  expect(found('petrol')).toEqual(['Repsol', 'Estació Sud']);
  expect(found('estac')).toEqual(['Estació Sud', 'Casa']);
  expect(found('?')).toEqual([]);
});
