import { measureGaps } from '../src/crew/gaps';
import { gapLine, lapseWording } from '../src/crew/gapWording';
import { watchMates, type MateWatch } from '../src/crew/mateWatch';
import { trackRiders, type ProgressByRider } from '../src/crew/progress';
import { RiddenTrack } from '../src/crew/riddenTrack';
import { bearingDeg, toLinePoint, travel } from '../src/geo/point';
import { holdPosition, type HeldPosition } from '../src/live/heldPosition';
import { PassFinder } from '../src/navigation/passes';
import { at } from './support/lines';
import { seededRandom } from './support/random';

const road = (...corners: number[][]) =>
  new PassFinder(corners.map(([east, north]) => toLinePoint(at(east, north))));
const STRAIGHT = road([0, 0], [0, 40_000]);
const VALLEY = road([0, 0], [0, 6000], [500, 6000], [500, -9000]);
const OUT_AND_BACK = road([0, 0], [0, 6000], [0, 0]);
const HAIRPINS = road(
  ...Array.from({ length: 80 }, (_, i) => [((i + 1) & 2) * 150, (i >> 1) * 40]),
);

type Rider = { atM: number; mps?: number; silent?: boolean; on?: PassFinder };

/** A ride as the phone of "me" follows it. Everyone rides at 10 m/s until told otherwise. */
function rideOn(
  way: PassFinder,
  starts: Record<string, number>,
  { withRoute = false, type = 'group' as 'group' | 'event' } = {},
) {
  const random = seededRandom(1);
  const names = Object.keys(starts);
  const riders: Record<string, Rider> = Object.fromEntries(
    names.map((name) => [name, { atM: starts[name] }]),
  );
  const tracks = new Map(names.map((name) => [name, new RiddenTrack(4000)]));
  const positions: Record<string, HeldPosition> = {};
  const phone = { linkedSince: 0 as number | undefined, now: 0, spoken: [] as string[] };
  let progress: ProgressByRider = {};
  let watch: MateWatch = {};

  function step() {
    const now = (phone.now += 5000);
    const { linkedSince } = phone;
    const linked = linkedSince !== undefined;
    for (const [userId, rider] of Object.entries(riders)) {
      const { mps = 10, on = way } = rider;
      const atM = (rider.atM += mps * 5);
      if (userId !== 'me' && (rider.silent || !linked)) continue;
      const place = travel(on.pointAt(atM), random() * 360, random() * 5);
      const headingDeg = bearingDeg(on.pointAt(atM - 1), on.pointAt(atM + 1));
      const seen = { ...place, headingDeg, speedKmh: mps * 3.6, t: now };
      positions[userId] = holdPosition({ userId, scopeId: '' }, seen, positions[userId]);
      tracks.get(userId)!.extend(place);
    }
    if (withRoute) progress = trackRiders(way, progress, names, positions);
    const here = { ...positions.me, t: now };
    const mates: any[] = names
      .filter((name) => name !== 'me')
      .map((userId) => ({ member: { userId, displayName: userId }, position: positions[userId] }));
    const gaps = measureGaps(mates, 'me', here, {
      tracks,
      route: { lengthM: way.lengthM, progress },
    });
    const watched = watchMates(watch, gaps, { type, here, linkedSince, now });
    watch = watched.watch;
    const view = { here, units: 'km', linked, now } as const;
    phone.spoken.push(...watched.lapses.map((lapse) => lapseWording(lapse, view).speech));
    return { line: gapLine(gaps, watch, view)?.text, gaps };
  }
  const after = (seconds: number) => Array.from({ length: seconds / 5 }, step).at(-1)!;
  return { riders, phone, after };
}

describe.each([true, false])('with a route: %s', (withRoute) => {
  test('a mate across the valley is as far back as the road is long', () => {
    const { riders, after } = rideOn(VALLEY, { me: 500, Ana: 300, Ben: 900 }, { withRoute });
    after(50);
    riders.Ana.mps = 0;
    const { line, gaps } = after(980);
    expect(line).toBe('Tail 10.0 km behind, stopped 16 min');
    expect(gaps).toMatchObject([
      { member: { userId: 'Ben' }, aheadM: expect.closeTo(400, -2) },
      {},
    ]);
  });

  test('the riding order holds on every hairpin, and nothing is said', () => {
    const { after, phone } = rideOn(
      HAIRPINS,
      { me: 700, Cai: 0, Ana: 1100, Ben: 400 },
      { withRoute },
    );
    after(90);
    for (let step = 0; step < 200; step++) {
      const sides = after(5).gaps.map(({ member, aheadM }) => member.userId + Math.sign(aheadM!));
      expect(sides).toEqual(['Ana1', 'Ben-1', 'Cai-1']);
    }
    expect(phone.spoken).toEqual([]);
  });

  test('a mate who takes another turn is spoken of once, and takes the line', () => {
    const { riders, after, phone } = rideOn(STRAIGHT, { me: 300, Ana: 0, Ben: 200 }, { withRoute });
    riders.Ana.on = road([0, 0], [0, 2000], [9000, 2000]);
    expect(after(410).line).toBe(
      withRoute ? 'Tail 2.4 km behind, off route' : 'Ana 3.2 km south-east',
    );
    expect(phone.spoken).toEqual([
      expect.stringMatching(/^Ana has gone another way. 1.\d kilometres away/),
    ]);
  });
});

test('with no route, a rider who turns back for a mate closes the gap', () => {
  const { riders, after } = rideOn(OUT_AND_BACK, { me: 200, Ana: 0 });
  after(200);
  riders.Ana.mps = 0;
  expect(after(660).line).toBe('Next rider 1.2 km ahead, stopped 11 min');
});

test('each lapse is said once, and again only after riding together', () => {
  const { riders, after, phone } = rideOn(STRAIGHT, { me: 220, Ana: 0, Home: 0 });
  riders.Home.mps = 0;
  const ana = (changes: Partial<Rider>, seconds: number) => {
    Object.assign(riders.Ana, changes);
    after(seconds);
    return phone.spoken.splice(0);
  };
  expect(ana({}, 60)).toEqual([]);
  expect(ana({ mps: 5 }, 400)).toEqual(['Ana has dropped back. 1.5 kilometres behind.']);
  expect(ana({ mps: 20 }, 200)).toEqual([]);
  expect(ana({ mps: 0 }, 300)).toEqual([expect.stringMatching(/^Ana has stopped. 1.4 kil/)]);
  expect(ana({ mps: 5 }, 100)).toEqual([]);
  expect(ana({ silent: true }, 600)).toEqual([
    'Ana has gone silent. Last heard 4.9 kilometres behind.',
  ]);
});

test('a stop that everyone makes is no news', () => {
  const { riders, after, phone } = rideOn(STRAIGHT, { me: 30, Ana: 0 });
  after(60);
  riders.me.mps = riders.Ana.mps = 0;
  expect([after(600).line, phone.spoken]).toEqual(['Tail with you', []]);
});

test("the rider's own lost signal is not a mate's silence", () => {
  const { riders, after, phone } = rideOn(STRAIGHT, { me: 600, Ana: 0 });
  after(120);
  phone.linkedSince = undefined;
  expect(after(600).line).toBe('No signal. Tail heard 10 min ago');
  // She comes out of the same dead zone a minute later.
  phone.linkedSince = phone.now;
  riders.Ana.silent = true;
  after(60);
  riders.Ana.silent = false;
  after(300);
  expect(phone.spoken).toEqual([]);
});

test('in an event, a rider who was only overtaken is no mate', () => {
  const { riders, after, phone } = rideOn(
    STRAIGHT,
    { me: 100, Ana: 0, Slow: 2000 },
    { type: 'event', withRoute: true },
  );
  riders.me.mps = riders.Ana.mps = 20;
  riders.Slow.mps = 5;
  after(400);
  riders.Ana.mps = 0;
  after(200);
  expect(phone.spoken).toEqual([expect.stringMatching(/^Ana has stopped/)]);
});

test('a long name leaves the line room for the distance', () => {
  const { riders, after } = rideOn(STRAIGHT, { me: 0, Wolfeschlegelsteinhausen: 0 });
  riders.Wolfeschlegelsteinhausen.on = road([2000, 0], [2000, 9000]);
  expect(after(20).line).toBe('Wolfeschl… 2.0 km east');
});
