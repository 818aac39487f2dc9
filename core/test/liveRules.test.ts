import fc from 'fast-check';
import { clockLeadMs, readClock, reconnectWaitMs } from '../src/live/link';
import { fixAgeMs, isReportDue, presenceOf, trustedFix } from '../src/live/presence';
import { listNames } from '../src/live/scopes';
import {
  deliveryOf,
  isOpen,
  unsentMessage,
  withAlert,
  withPlace,
  type SosCase,
} from '../src/live/sos';
import type { SosAlert } from '../src/schemas/sos';
import { formatHemispheres } from '../src/live/whereabouts';
import { formatRiderState } from '../src/crew/gapWording';
import { MINUTE_MS } from '../src/time';
import { at, ORIGIN } from './support/lines';

test('a rider is greyed after 2 minutes and hidden after 10', () => {
  const after = [119_999, 120_000, 599_999, 600_000].map((ms) => presenceOf(0, ms));
  expect(after).toEqual(['live', 'silent', 'silent', 'hidden']);
});

test.each([
  ['riding', 50, 50, 5],
  ['stopped', 0, 0, 30],
  ['coming to a stop', 50, 0, 5],
  ['moving off', 0, 20, 5],
])('a position is due in time while %s', (_, wasKmh, isKmh, dueS) => {
  const seen = (speedKmh: number, t: number) => ({ ...ORIGIN, headingDeg: 0, speedKmh, t });
  const due = (s: number) =>
    isReportDue(seen(isKmh, s * 1000), { sighting: seen(wasKmh, 0), sentAt: 0 }, s * 1000);
  expect([due(dueS - 1), due(dueS)]).toEqual([false, true]);
});

test('a fix from cell masts does not move a rider off a good one, unless it rules that out', () => {
  const good = { ...ORIGIN, headingDeg: null, speedKmh: 0, t: 0 };
  const rough = (northM: number, t: number) =>
    trustedFix({ ...at(0, northM), t, accuracyM: 1500 }, good, t);
  expect(rough(1200, 5000)).toBeUndefined();
  expect(rough(1200, 60_000)).toMatchObject({ ...ORIGIN, t: 60_000 });
  expect(rough(9000, 600_000)).toMatchObject(at(0, 9000));
});

test.each([180, -180])('a fix has its true age on a phone that is %i minutes out', (minutes) => {
  const phoneNow = minutes * MINUTE_MS;
  const ages = [phoneNow, 0].map((stampedBy) =>
    fixAgeMs({ ...ORIGIN, accuracyM: 5, t: stampedBy - 5 * MINUTE_MS }, phoneNow, 0),
  );
  expect(ages).toEqual([5 * MINUTE_MS, 5 * MINUTE_MS]);
});

test('reconnection backs off to 10 s, however long it has failed', () => {
  expect([0, 1, 3, 4, 5000].map((failures) => reconnectWaitMs(failures, 0))).toEqual([
    1000, 2000, 8000, 10_000, 10_000,
  ]);
});

test('a heartbeat that was held up does not shift the clock', () => {
  expect(clockLeadMs(readClock(readClock([], 0, 500), 10_000, 29_000))).toBe(500);
});

test('riders and places are put into words', () => {
  const position = {
    ...at(1200, 1200),
    userId: '',
    scopeId: '',
    headingDeg: null,
    speedKmh: 0,
    ts: 12 * MINUTE_MS,
    stillSince: 0,
  };
  expect(formatRiderState({ position }, ORIGIN, 'km', position.ts)).toBe(
    'Stopped for 12 min · 1.7 km north-east',
  );
  expect(formatRiderState({ position }, ORIGIN, 'mi', 95 * MINUTE_MS)).toBe(
    'Last seen 1 h 23 min ago · 1.1 mi north-east',
  );
  expect(formatHemispheres({ lat: -33.4, lon: -70.666666 })).toEqual([
    '33.40000° S',
    '70.66667° W',
  ]);
  expect([1, 2, 3, 5].map((count) => listNames([...'ABCDE'].slice(0, count)))).toEqual([
    'A',
    'A and B',
    'A, B and C',
    'A, B and 3 more',
  ]);
});

describe('an SOS on the phone', () => {
  const held: SosCase = { id: 'sos', mine: true, heldHere: true, heldAt: 0, reason: null };
  const copy = (version: number, fields: Partial<SosAlert> = {}) =>
    ({
      id: 'sos',
      version,
      senderId: 'anna',
      ...ORIGIN,
      reason: null,
      state: 'active',
      heldAgoS: 0,
      acks: [],
      receiverCount: 2,
      receivedCount: 0,
      ...fields,
    }) as SosAlert;

  test('ends the same in whatever order the copies come', () => {
    const copies = [
      copy(1),
      copy(2, { receivedCount: 1 }),
      copy(2, { receivedCount: 1 }),
      copy(3, { state: 'resolved' }),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(copies, { minLength: 4 }), (order) => {
        expect(isOpen(order.reduce((sos, alert) => withAlert(sos, alert, 'anna', 0), held))).toBe(
          false,
        );
      }),
    );
  });

  test('is sent until the server has its latest reason and place', () => {
    const sos = withPlace({ ...held, reason: 'lost' }, { ...ORIGIN, t: -60_000 });
    const unsent = (fields: Partial<SosAlert>) =>
      unsentMessage(withAlert(sos, copy(1, fields), 'anna', 0), 'anna', 5000);
    expect(unsent({})).toEqual({
      type: 'sos',
      id: 'sos',
      ...ORIGIN,
      reason: 'lost',
      heldAgoS: 5,
      fixAgoS: 65,
    });
    expect(unsent({ reason: 'lost', lat: null, lon: null })).toBeDefined();
    expect(unsent({ reason: 'lost' })).toBeUndefined();
  });

  test('is never called delivered when it has no receivers', () => {
    expect(deliveryOf(withAlert(held, copy(1, { receiverCount: 0 }), 'anna', 0))).toBe('nobody');
  });
});
