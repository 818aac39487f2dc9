import { distanceM } from '@dustline/core/geo/point';
import {
  acceptWayRound,
  blockOnOffer,
  declineWayRound,
  hearOfBlock,
  lastTurnOffM,
  markBlocked,
  skipWaypoint,
  waypointToSkip,
} from '@dustline/core/navigation/bypasses';
import { cancelDetour, findWay } from '@dustline/core/navigation/detours';
import { GuidedRider, plannedCourse } from './support/guidedRider';
import { sketch } from './support/sketch';

// X is the gate, 3.5 km from A. T is a dead end, with its own gate at Y.
const map = sketch(
  `
  A  p  B X   C   D     Z
                  Y
        E     F
                  T`,
  { ABCDZ: {}, BEFC: {}, DT: {} },
  { scaleM: 437.5 },
);
const GATE_M = 3500;

const riderOn = (stops: string, noiseM = 0) =>
  new GuidedRider(
    map.router,
    plannedCourse(
      map.router,
      [...stops].map((name) => map.places[name]),
    ),
    { mps: 12, seed: 3, noiseM },
  );

/** The places that a rider came to, in order. */
const visited = ({ track }: GuidedRider) =>
  track
    .map((spot) => Object.keys(map.places).find((name) => distanceM(map.places[name], spot) < 14))
    .join('')
    .replace(/(.)\1+/g, '$1');

async function finish(rider: GuidedRider) {
  await rider.getBack();
  rider.rideRoute(rider.state.progressM);
  rider.stand();
  expect(rider.journey.arrived).toBe(true);
}

function stopAtGate(rider: GuidedRider, atM = GATE_M, furtherM = 1000) {
  rider.rideRoute(0, atM - 30);
  rider.stand();
  rider.journey = markBlocked(rider.journey, 'gate', furtherM);
}

describe('blocked ahead', () => {
  test.each([1000, 5000, 10_000])(
    'to %i m on, goes round and meets the route going its way',
    async (furtherM) => {
      const rider = riderOn('AZ', 5);
      stopAtGate(rider, GATE_M, furtherM);
      rider.stand(rider.here, 120);
      await finish(rider);
      expect(visited(rider)).toBe('ApBEFCDZ');
      expect(rider.kinds).not.toContain('skipped');
    },
  );

  test('a rider who says so early and rolls up to the gate is still not sent through it', async () => {
    const rider = riderOn('AZ');
    stopAtGate(rider, GATE_M - 120);
    rider.rideRoute(GATE_M - 150, GATE_M - 20);
    await finish(rider);
    expect(visited(rider)).toBe('ApBEFCDZ');
  });

  test('a rider who has already turned round marks the gate, and not the road back', async () => {
    const rider = riderOn('AZ');
    rider.rideRoute(0, GATE_M - 30);
    rider.rideRoute(GATE_M - 30, 2400);
    rider.journey = markBlocked(rider.journey, 'gate');
    await finish(rider);
    expect(visited(rider)).toBe('ApBEFCDZ');
  });

  test('a block that is ridden through, or cancelled on the spot, is forgotten', async () => {
    const [bold, mistaken] = [riderOn('AZ'), riderOn('AZ')];
    for (const rider of [bold, mistaken]) {
      stopAtGate(rider);
      await rider.routeDetour();
    }
    bold.rideRoute(GATE_M - 30, GATE_M + 500);
    mistaken.journey = cancelDetour(mistaken.journey);
    for (const { journey, state } of [bold, mistaken])
      expect([journey.detour, journey.blocks, state.status]).toEqual([undefined, [], 'on-route']);
  });

  test('a stop for fuel in the midst of it does not use the gate either', async () => {
    const rider = riderOn('AZ');
    stopAtGate(rider);
    rider.chooseFuel(map.places.C);
    await finish(rider);
    expect(visited(rider)).toBe('ApBEFCDZ');
  });

  test('up a dead end, it takes up the way home', async () => {
    const rider = riderOn('CTZ');
    stopAtGate(rider, 5 * 437.5);
    await finish(rider);
    expect(visited(rider)).toBe('CDZ');
  });

  test('a loop with no other road ends at its finish', async () => {
    const rider = riderOn('BXCFEB');
    stopAtGate(rider, 875);
    await finish(rider);
    expect(visited(rider)).toBe('B');
  });

  test('in a one-way beside the way round, the rider is sent to its start and not onward', async () => {
    const { router, places } = sketch(
      `
      A    B                   X    C                                                  Z
            E                      F`,
      { AB: {}, BXC: { oneway: 'yes' }, CZ: {}, BEFC: {} },
      { scaleM: 25 },
    );
    const rider = new GuidedRider(router, plannedCourse(router, [places.A, places.Z]));
    stopAtGate(rider, 625);
    await rider.routeDetour();
    rider.stand(rider.here, 30);
    expect(rider.outlook.instruction).toMatchObject({
      inM: expect.closeTo(470, -2),
      bearingDeg: expect.closeTo(270, -1),
    });
    rider.rideRoute(625, 300);
    expect(rider.outlook.instruction.kind).toBe('approaching');
    rider.rideRoute(300, 125);
    await finish(rider);
  });

  test('it is offered again when the route comes back by the gate', async () => {
    const rider = riderOn('AZA');
    stopAtGate(rider);
    await rider.getBack();
    expect(blockOnOffer(rider.journey).atM).toBeCloseTo(rider.course.finder.lengthM - GATE_M, -2);
  });
});

describe('a mate’s word of a block', () => {
  const hear = (rider: GuidedRider, id = 'word', at = map.places.X) =>
    (rider.journey = hearOfBlock(rider.journey, id, at, 'Ana'));

  test('is offered once, and only to those whom it lies ahead of', () => {
    const [behind, past] = [riderOn('AZ'), riderOn('AZ')];
    behind.rideRoute(0, 500);
    past.rideRoute(0, 4000);
    expect(blockOnOffer(hear(past))).toBeUndefined();
    expect(blockOnOffer(hear(behind, 'elsewhere', map.places.E))).toBeUndefined();
    const offer = blockOnOffer(hear(behind));
    expect([offer.block.toldBy, offer.inM]).toEqual(['Ana', expect.closeTo(3000, -2)]);
    behind.journey = declineWayRound(behind.journey, offer);
    expect(blockOnOffer(hear(behind, 'second mate'))).toBeUndefined();
  });

  test('keeps them on the route until the last turn-off', async () => {
    const rider = riderOn('AZ');
    rider.rideRoute(0, 500);
    const offer = blockOnOffer(hear(rider));
    const turnOffM = await lastTurnOffM(rider.journey, offer, (journey, end, from) =>
      findWay(journey, end, from, async (to) => rider.legTo(to, from)),
    );
    expect(turnOffM).toBeCloseTo(2625, -2);
    rider.journey = acceptWayRound(rider.journey, offer, turnOffM);
    rider.rideRoute(500, 1900);
    expect(rider.journey.detour).toBeUndefined();
    rider.rideRoute(1900, 2100);
    await finish(rider);
    expect(visited(rider)).toBe('ApBEFCDZ');
  });
});

describe('skip waypoint', () => {
  test('leaves out the ride to the next one, and a second tap the one after', async () => {
    const [once, twice] = [riderOn('AETZ'), riderOn('AETZ')];
    for (const rider of [once, twice]) {
      rider.rideRoute(0, 500);
      rider.journey = skipWaypoint(rider.journey);
    }
    twice.journey = skipWaypoint(twice.journey);
    expect(waypointToSkip(twice.journey)).toBeUndefined();
    for (const rider of [once, twice]) await finish(rider);
    expect([visited(once), visited(twice)]).toEqual([
      expect.stringMatching(/^ApBXCDYT?Y?DZ$/),
      'ApBXCDZ',
    ]);
    expect(once.kinds).not.toContain('skipped');
  });
});
