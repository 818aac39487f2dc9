import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { raiseConcerns } from '../src/crew/attention';
import { crewBoard, isStillOut, needsAttention, rollCallOf } from '../src/crew/board';
import {
  NOT_STARTED,
  trackProgress,
  withoutPosition,
  type RiderProgress,
} from '../src/crew/progress';
import { bearingDeg, toLinePoint, travel, type LinePoint } from '../src/geo/point';
import { holdPosition, type HeldPosition } from '../src/live/heldPosition';
import { PassFinder } from '../src/navigation/passes';
import { formatConcerns, formatProgress } from '../src/crew/wording';
import { MINUTE_MS } from '../src/time';
import { at } from './support/lines';
import { seededRandom } from './support/random';

const through = (...corners: [number, number][]) =>
  corners.map(([east, north]) => toLinePoint(at(east, north)));
const ONE_WAY = through([0, 0], [0, 20_000]);
const OUT_AND_BACK = through([0, 0], [0, 10_000], [0, 0]);
const LOOP = through([0, 0], [0, 5000], [5000, 5000], [5000, 0], [0, 0]);
const EIGHT = through([0, 0], [0, 3000], [3000, 0], [0, 0], [-3000, 0], [0, -3000], [0, 0]);
const SPEED_MPS = 15;

/**
 * An event as one phone follows it. A rider whose name begins with "sweeper" is one, and
 * one whose name ends with B has chosen the second option.
 */
function eventOn(line: LinePoint[], { everyS = 20, scatterM = 8, meeting = at(0, 0) } = {}) {
  const finder = new PassFinder(line);
  const random = seededRandom(everyS);
  const positions: Record<string, HeldPosition> = {};
  const progress: Record<string, RiderProgress> = {};
  const messages: any[] = [];
  const declared: Record<string, object> = {};
  let now = 0;

  function see(userId: string, atM: number, { way = 1, asideM = 0 } = {}) {
    now += 1000;
    const lineDeg = bearingDeg(finder.pointAt(atM - 1), finder.pointAt(atM + 1));
    const truly = travel(finder.pointAt(atM), lineDeg - 90, asideM);
    const sighting = {
      ...travel(truly, random() * 360, random() * scatterM),
      headingDeg: way ? (lineDeg + (way > 0 ? 0 : 180)) % 360 : null,
      speedKmh: way ? SPEED_MPS * 3.6 : 0,
      t: now,
    };
    positions[userId] = holdPosition({ userId, scopeId: 'event' }, sighting, positions[userId]);
    const tracked = trackProgress(finder, progress[userId] ?? NOT_STARTED, sighting);
    progress[userId] = JSON.parse(JSON.stringify(tracked));
  }
  function ride(userId: string, fromM: number, toM: number, onStep = (_atM: number) => {}) {
    const steps = Math.ceil(Math.abs(toM - fromM) / (SPEED_MPS * everyS));
    for (let step = 0; step <= steps; step++) {
      const atM = fromM + ((toM - fromM) * step) / steps;
      now += (everyS - 1) * 1000;
      see(userId, atM, { way: Math.sign(toM - fromM) });
      onStep(atM);
    }
  }
  function board(viewer = 'organizer') {
    const members = Object.keys(progress).map((userId) => ({
      userId,
      role: userId.startsWith('sweeper') ? 'sweeper' : 'member',
      displayName: userId,
      entries: [{ dayId: 'day', optionId: userId.endsWith('B') ? 'B' : null, ...declared[userId] }],
    }));
    const event: any = {
      members,
      meetLat: meeting.lat,
      meetLon: meeting.lon,
      dayIndex: 0,
      days: [
        {
          id: 'day',
          options: ['A', 'B'].map((id) => ({ id, route: { distanceM: finder.lengthM } })),
        },
      ],
    };
    return crewBoard(event, { positions, progress, messages }, viewer, now);
  }
  return {
    see,
    ride,
    board,
    say: (senderId: string, kind: string) => messages.push({ senderId, kind, tappedAt: ++now }),
    declare: (userId: string, status: string) =>
      (declared[userId] = { status, statusAt: new Date(++now).toISOString() }),
    now: () => now,
    lengthM: finder.lengthM,
    wait: (minutes: number) => (now += minutes * MINUTE_MS),
    of: (userId: string, viewer?: string) =>
      board(viewer).entries.find(({ member }) => member.userId === userId)!,
    stopSharing(userId: string) {
      delete positions[userId];
      return (progress[userId] = withoutPosition(progress[userId]));
    },
  };
}

const near = (metres: number) => expect.closeTo(metres, -2);

test('behind means more than 2 km along the route, and the rearmost is listed first', () => {
  const { see, board, of } = eventOn(ONE_WAY);
  for (const [name, atM] of Object.entries({
    sweeper: 9000,
    close: 7050,
    late: 6950,
    last: 1000,
    ahead: 15_000,
  }))
    see(name, atM);
  const behind = board().entries.filter(({ status }) => status === 'behind');
  expect(behind.map(({ member }) => member.userId)).toEqual(['last', 'late']);
  expect(formatProgress(of('last'), 'you', 'km')).toBe('8.0 km behind you');
  expect(formatProgress(of('ahead'), 'the sweeper', 'mi')).toBe('3.7 mi ahead of the sweeper');
});

test('a sweeper measures from themselves, and the organizer from the last one who is heard', () => {
  const { see, wait, board, of } = eventOn(ONE_WAY);
  see('rider', 5000);
  expect(of('rider')).toMatchObject({ status: 'riding', behindM: undefined });
  see('sweeper lost', 500);
  wait(3);
  for (const [name, atM] of Object.entries({
    rider: 5000,
    'sweeper mid': 12_000,
    'sweeper rear': 6000,
  }))
    see(name, atM);
  expect(board().sweepers.A?.userId).toBe('sweeper rear');
  expect(of('rider').status).toBe('riding');
  expect(of('rider', 'sweeper mid')).toMatchObject({ status: 'behind', behindM: near(7000) });
});

test('it lists who is off route, stopped for long or silent, however long the silence', () => {
  const { see, wait, of } = eventOn(ONE_WAY);
  see('crashed', 4000);
  wait(180);
  see('strayed', 3000);
  see('parked', 5000, { way: 0, asideM: 80 });
  wait(2);
  see('pausing', 6000, { way: 0 });
  wait(3);
  see('strayed', 3500, { asideM: 400 });
  see('parked', 5000, { way: 0, asideM: 80 });
  see('pausing', 6000, { way: 0 });
  expect(of('crashed')).toMatchObject({ status: 'silent', atM: near(4000) });
  expect(of('strayed')).toMatchObject({
    status: 'off-route',
    atM: near(3000),
    offRouteM: near(400),
  });
  expect(of('parked')).toMatchObject({ status: 'stopped', atM: near(5000) });
  expect(of('pausing').status).toBe('riding');
});

test('a rider left at a meeting point beside the route is behind, and not off route', () => {
  const { see, of } = eventOn(ONE_WAY, { meeting: at(-600, 0) });
  see('left', 0, { way: 0, asideM: 600 });
  see('sweeper', 2500);
  expect(of('left').status).toBe('behind');
});

describe.each([5, 20])('followed every %i s', (everyS) => {
  test.each([
    ['a loop', LOOP],
    ['an out-and-back', OUT_AND_BACK],
  ])(
    'of riders side by side where %s starts, only the one who went round has finished',
    (_, line) => {
      const { ride, see, of, lengthM } = eventOn(line, { everyS });
      ride('round', 0, lengthM);
      ride('came by the last stretch', lengthM - 3000, lengthM);
      ride('forgot gloves', 0, 600);
      ride('forgot gloves', 600, 0);
      ride('sweeper', 0, 8000);
      for (const name of ['round', 'never left', 'came by the last stretch', 'forgot gloves']) {
        see(name, 0, { way: 0 });
        expect([name, of(name).status]).toEqual([name, name === 'round' ? 'finished' : 'behind']);
      }
    },
  );

  test('riders who pass each other on an out-and-back are far apart along it', () => {
    const { ride, see, of } = eventOn(OUT_AND_BACK, { everyS });
    ride('sweeper', 0, 12_000);
    ride('slow', 0, 8000);
    see('sweeper', 12_000, { way: 0 });
    expect(of('slow')).toMatchObject({ status: 'behind', behindM: near(4000) });
  });

  test('turning back early on an out-and-back is falling behind', () => {
    const { ride, see, of } = eventOn(OUT_AND_BACK, { everyS });
    ride('rider', 0, 5000);
    ride('rider', 5000, 2000);
    see('sweeper', 5000);
    expect(of('rider')).toMatchObject({ status: 'behind', atM: near(2000) });
  });

  test('crossing the start halfway round a figure of eight is not finishing', () => {
    const { ride, of, lengthM } = eventOn(EIGHT, { everyS });
    ride('rider', 0, lengthM - 400, () => expect(of('rider').finished).toBe(false));
    ride('rider', lengthM - 400, lengthM);
    expect(of('rider').finished).toBe(true);
  });

  test('a noisy ride up twelve hairpins and down again is never far misplaced', () => {
    const up = practiceLine('toHairpins', 'hairpins', 'toPass');
    const { ride, of, lengthM } = eventOn([...up, ...[...up].reverse()], { everyS, scatterM: 20 });
    ride('rider', 0, lengthM, (atM) => expect(Math.abs(of('rider').atM! - atM)).toBeLessThan(300));
    expect(of('rider').finished).toBe(true);
  });
});

test('one report places a moving rider on the right pass', () => {
  const { see, of } = eventOn(OUT_AND_BACK);
  see('outward', 4000);
  see('homeward', 16_000);
  expect([of('outward').atM, of('homeward').atM]).toEqual([near(4000), near(16_000)]);
});

test.each([
  { minutes: 30, atM: 18_000, way: 1 },
  { minutes: 30, atM: 6000, way: 1 },
  { minutes: 3, atM: 2000, way: -1 },
])('a rider last heard at 3 km is found again: %j', ({ minutes, atM, way }) => {
  const { ride, wait, see, of } = eventOn(OUT_AND_BACK);
  ride('rider', 0, 3000);
  wait(minutes);
  see('rider', atM, { way });
  expect(of('rider').atM).toEqual(near(atM));
});

test('one who comes out of a dead zone parked on the way home is placed once they ride on', () => {
  const { ride, wait, see, of } = eventOn(OUT_AND_BACK);
  ride('rider', 0, 3000);
  wait(30);
  for (let i = 0; i < 20; i++) {
    wait(0.5);
    see('rider', 15_000, { way: 0 });
  }
  ride('rider', 15_000, 15_300);
  expect(of('rider').atM).toEqual(near(15_300));
});

test('a finisher stays finished at the hotel and after sharing stops, but not on a second lap', () => {
  const { ride, see, wait, of, board, stopSharing, lengthM } = eventOn(LOOP);
  for (const name of ['hotel', 'private', 'again']) ride(name, 0, lengthM);
  see('hotel', 100, { asideM: 3000 });
  expect(JSON.stringify(stopSharing('private'))).not.toContain('lat');
  wait(30);
  ride('again', 0, 3000);
  expect(board().entries.filter(isStillOut)).toEqual([of('again')]);
  expect([of('hotel').status, of('private').status]).toEqual(['finished', 'finished']);
});

describe('finishing takes the route ridden forwards', () => {
  const LONG_LOOP = through([0, 0], [0, 8750], [8750, 8750], [8750, 0], [0, 0]);

  test('one who came to the meeting backwards, and then fell silent, is to be checked', () => {
    const { ride, of, board } = eventOn(LONG_LOOP);
    ride('rider', 5400, 0);
    expect(of('rider').status).toBe('waiting');
    ride('rider', 0, 1500);
    ride('sweeper', 0, 4200);
    expect(of('rider')).toMatchObject({ status: 'silent', behindM: near(2700) });
    expect(board().entries.filter(isStillOut)).toContainEqual(of('rider'));
  });

  test('being at the finish when the event goes live is not finishing', () => {
    const { see, wait, of, lengthM } = eventOn(ONE_WAY);
    see('rider', lengthM - 5, { way: 0 });
    wait(5);
    expect(of('rider').status).toBe('silent');
  });

  test('nor is a lap the wrong way, or turning back, seen or unseen', () => {
    const { ride, see, wait, of, lengthM } = eventOn(LONG_LOOP);
    ride('wrong way', lengthM, 0);
    ride('turned back', 0, 15_000);
    ride('turned back', 15_000, 0);
    ride('unseen', 0, 9000);
    wait(60);
    see('unseen', 0, { way: 0 });
    expect(['wrong way', 'turned back', 'unseen'].filter((name) => of(name).finished)).toEqual([]);
  });

  test('a dead zone of half the route does not cost the finish', () => {
    const { ride, wait, of, lengthM } = eventOn(LONG_LOOP);
    ride('rider', 0, 8000);
    wait(40);
    ride('rider', 26_000, lengthM);
    expect(of('rider').finished).toBe(true);
  });

  test('a finisher who rides back to help is out until they return', () => {
    const { ride, wait, of, lengthM } = eventOn(ONE_WAY);
    ride('rider', 0, lengthM);
    ride('rider', lengthM, lengthM - 1000);
    wait(5);
    expect(of('rider').status).toBe('silent');
    ride('rider', lengthM - 1000, lengthM);
    expect(of('rider').finished).toBe(true);
  });
});

test('riders who wait at the start or the meeting point need no checking', () => {
  const { see, wait, board } = eventOn(LOOP, { meeting: at(-600, 40) });
  see('at the meeting', 40);
  for (const minutes of [0, 20]) {
    wait(minutes);
    see('sweeper', 10, { way: 0 });
    see('at the meeting', 40, { way: 0, asideM: 600 });
  }
  expect(board().entries.map(({ status }) => status)).toEqual(['waiting', 'waiting']);
  expect(board().entries.filter(needsAttention)).toEqual([]);
});

test('a puncture marks its rider, silent or not, until they say that all is well', () => {
  const { see, say, wait, of } = eventOn(ONE_WAY);
  see('rider', 4000, { way: 0 });
  say('rider', 'puncture');
  say('rider', 'track-blocked');
  expect([of('rider').status, needsAttention(of('rider'))]).toEqual(['needs-help', true]);
  wait(3);
  expect(of('rider')).toMatchObject({ status: 'silent', trouble: { kind: 'puncture' } });
  say('rider', 'all-ok');
  see('rider', 4200);
  expect(of('rider')).toMatchObject({ status: 'riding', trouble: undefined });
});

test('a rider is behind only the sweeper of their own option', () => {
  const { see, of } = eventOn(ONE_WAY);
  see('sweeper', 9000);
  for (const name of ['rider', 'riderB']) see(name, 3000);
  expect([of('rider').status, of('riderB').status]).toEqual(['behind', 'riding']);
  see('sweeperB', 6000);
  expect(of('riderB', 'sweeper')).toMatchObject({ status: 'behind', behindM: near(3000) });
});

describe('what is said of a rider', () => {
  it('takes a silent one off the list, until they ask for help', () => {
    const { see, wait, say, declare, of, board } = eventOn(ONE_WAY);
    for (const name of ['retired', 'finished']) {
      see(name, 5000);
      say(name, 'puncture');
      declare(name, name);
    }
    wait(20);
    expect(board().entries.map(({ status }) => status)).toEqual(['finished', 'retired']);
    expect(board().entries.filter(isStillOut)).toEqual([]);
    say('retired', 'need-fuel');
    expect(needsAttention(of('retired'))).toBe(true);
  });

  it('does not finish one who rides on, or lose one who checked in and shares nothing', () => {
    const { see, ride, declare, stopSharing, board } = eventOn(ONE_WAY);
    declare('slipped', 'finished');
    ride('slipped', 2000, 6000);
    for (const name of ['checked in', 'absent']) see(name, 0);
    declare('checked in', 'started');
    ride('went private', 0, 5000);
    for (const name of ['checked in', 'absent', 'went private']) stopSharing(name);
    const out = board().entries.filter(isStillOut);
    expect(out.map(({ member }) => member.userId)).toEqual([
      'slipped',
      'checked in',
      'went private',
    ]);
    expect(rollCallOf(board())).toEqual({
      startedIds: ['slipped', 'went private'],
      finishedIds: [],
    });
  });
});

test('the board speaks once of each new worry, and not of its own lost signal', () => {
  const { see, ride, wait, board, now } = eventOn(ONE_WAY);
  let concerns = {};
  function spoken(linkedSince?: number) {
    const next = raiseConcerns(concerns, board().entries, {
      viewerId: 'me',
      linkedSince,
      now: now(),
    });
    concerns = next.concerns;
    return formatConcerns(next.raised);
  }
  ride('Ana', 0, 1000);
  see('Ana', 1000, { asideM: 300 });
  see('Ben', 3000, { asideM: 5000 });
  expect([spoken(0), spoken(0)]).toEqual(['Ana has left the route.', '']);
  for (const asideM of [0, 300]) {
    see('Ana', 1000, { asideM });
    expect(spoken(0)).toBe('');
  }
  wait(10);
  const back = now();
  expect([spoken(undefined), spoken(back)]).toEqual(['', '']);
  wait(2);
  expect([spoken(back), spoken(back)]).toEqual(['Ben and Ana have gone silent.', '']);
});
