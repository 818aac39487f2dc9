import { decodeLine } from '../src/geo/polyline';
import {
  describeHearing,
  extended,
  isUnheard,
  reminderTimes,
  withServerCopy,
} from '../src/live/backBy';
import { emergencyNumberAt } from '../src/live/emergencyNumber';
import { plannedRouteOf } from '../src/live/plannedRoute';
import { sosText } from '../src/live/sosText';
import { plannedRouteSchema } from '../src/schemas/watch';
import { formatMoment } from '../src/text/moment';
import { HOUR_MS, MINUTE_MS } from '../src/time';

const NOON = Date.UTC(2027, 0, 8, 12);

test.each([
  ['Andorra', 42.55, 1.55, '112'],
  ['Wales', 52.3, -3.7, '999'],
  ['Serbia', 43.7, 20.7, '194'],
  ['Morocco', 31.5, -6, '150'],
  ['Western Sahara', 23.9, -15.6, '150'],
  ['Algeria', 32.5, 3.7, '14'],
  ['Kyrgyzstan', 41.8, 75.1, '103'],
  ['Pakistan', 33.7, 73, '1122'],
  ['Sri Lanka', 7.3, 80.6, '1990'],
  ['South Korea', 37, 128, '119'],
  ['Norway', 61, 9, '113'],
  ['Bolivia', -20, -67, '118'],
  ['Hong Kong', 22.4, 114.1, '999'],
  ['Utah', 38.6, -109.5, '911'],
  ['Alaska', 65, -148, '911'],
  ['Tasmania', -42, 146.5, '000'],
  ['the Atlantic', 30, -40, '112'],
])('the emergency number in %s', (_place, lat, lon, number) => {
  expect(emergencyNumberAt({ lat, lon })).toBe(number);
});

test.each([
  [60, 45],
  [15, 7.5],
  [4, 2],
])('a time %d minutes ahead is reminded of after %d', (aheadMin, afterMin) => {
  const copy = { id: 'a', revision: 1, scopeId: null, routeName: null };
  const set = { ...copy, setAt: NOON, dueAt: NOON + aheadMin * MINUTE_MS };
  const plan = withServerCopy(set, { ...copy, dueInS: aheadMin * 60, overdue: false }, NOON, set);
  expect(reminderTimes(plan!)).toEqual([NOON + afterMin * MINUTE_MS, set.dueAt]);
});

test('a moment names its time zone', () => {
  expect([0, 780, -210].map((offset) => formatMoment(NOON, offset))).toEqual([
    '12:00 (UTC) on Fri 8 Jan',
    '01:00 (UTC+13) on Sat 9 Jan',
    '08:30 (UTC-3:30) on Fri 8 Jan',
  ]);
});

test('an SOS fits one text, and says when its position is older or missing', () => {
  const rider = { name: 'Anna Puig', utcOffsetMin: 60 };
  const sos = { heldAt: NOON, reason: 'crash' as const };
  const place = { lat: 42.55, lon: -1.5, t: NOON };
  const text = sosText({ ...sos, place }, rider);
  expect(text).toBe(
    'SOS from Anna Puig (Crash) at 13:00 (UTC+1) on Fri 8 Jan. Position: 42.55000 N, 1.50000 W https://osm.org/?mlat=42.55000&mlon=-1.50000',
  );
  expect(text).toMatch(/^[ -Za-z]{1,160}$/);
  expect(sosText({ ...sos, place: { ...place, t: NOON - HOUR_MS } }, rider)).toContain(
    'Position at 12:00',
  );
  expect(sosText(sos, rider)).toContain('no position');
});

test('a planned route of any length fits a request, and keeps its ends', () => {
  const geometry = Array.from({ length: 40_000 }, (_, i) => [40 + i / 2000, Math.sin(i) / 1000]);
  const route = { name: 'Long', color: '#06B6D4', distanceM: 3e6, geometry };
  const line = decodeLine(plannedRouteSchema.parse(plannedRouteOf(route as never)).polyline);
  expect([line[0][0], line.at(-1)![0]]).toEqual([40, 59.9995]);
});

describe('a time to be back by', () => {
  const copy = {
    id: 'a',
    revision: 1,
    dueInS: 3598,
    scopeId: null,
    routeName: null,
    overdue: false,
  };
  const set = { id: 'a', revision: 1, dueAt: NOON + HOUR_MS, scopeId: null, routeName: null };
  const heard = withServerCopy(set, copy, NOON, set)!;
  const says = (plan = heard, now = NOON) =>
    describeHearing(plan, now, (moment) => formatMoment(moment, 0).slice(0, 5));

  test('says what the server has heard, and what it will do', () => {
    expect(says(set)).toContain('nobody will be told');
    expect([heard.dueAt, says()]).toEqual([set.dueAt, expect.stringContaining('has this time')]);
    expect(says(extended(heard, NOON))).toContain('the alarm goes out at 13:00');
    expect(says({ ...heard, checkedIn: true }, NOON + 2 * HOUR_MS)).toContain(
      'overdue since 13:00',
    );
  });

  test('keeps a change until the server has answered it', () => {
    const later = extended(heard, NOON);
    expect(withServerCopy(later, copy, NOON, heard)).toMatchObject({ dueAt: NOON + 2 * HOUR_MS });
    expect(withServerCopy(set, null, NOON)).toBe(set);
    const fromOtherPhone = { ...copy, revision: 2, dueInS: 9000 };
    expect(isUnheard(withServerCopy(later, fromOtherPhone, NOON)!)).toBe(true);
    const checkedIn = { ...heard, checkedIn: true };
    expect(withServerCopy(checkedIn, copy, NOON)).toMatchObject({ checkedIn: true });
    expect(withServerCopy(checkedIn, null, NOON, checkedIn)).toBeUndefined();
  });

  test('follows another phone, and is extended from now once it has passed', () => {
    expect(withServerCopy(heard, null, NOON)).toBeUndefined();
    const moved = withServerCopy(heard, { ...copy, revision: 2, dueInS: 7199 }, NOON)!;
    expect([moved.dueAt, isUnheard(moved)]).toEqual([NOON + 2 * HOUR_MS, false]);
    expect(extended(heard, NOON + 5 * HOUR_MS).dueAt).toBe(NOON + 6 * HOUR_MS);
  });
});
