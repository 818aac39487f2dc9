import { routingApi } from '@dustline/core/api/routing';
import { lengthM } from '@dustline/core/geo/line';
import { distanceM, toLatLon, toLinePoint, travel } from '@dustline/core/geo/point';
import { sourceOf } from '@dustline/core/importing/bytes';
import { EMPTY_GUIDE } from '@dustline/core/route/guide';
import { publishedTrail } from '@dustline/dev/files/publishedTrail';
import { rideFixes } from '@dustline/dev/phone/rideFixes';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { groupOf, signUpAll } from '../../backend/test/support/live';
import { northward } from '../../core/test/support/lines';
import { routeAlong } from '../../core/test/support/routes';
import { mostUrgent } from '../src/stores/alertStore';
import { advanceClock, clock } from './support/clock';
import { HeadlessPhone, phoneServer, until } from './support/headlessPhone';
import { redrawn } from './support/libraryPhone';
import { livePhones } from './support/livePhone';

const server = phoneServer();
const valley = practiceLine('toTunnel', 'tunnel', 'fromTunnel');
const climb = practiceLine('climb');

function aSecondLater(reading) {
  advanceClock(1000);
  return { ...reading, t: clock.now() };
}

class GuidedPhone extends HeadlessPhone {
  get guidance() {
    return this.session.guidance;
  }
  get guided() {
    return this.state('guidance');
  }
  get alerts() {
    return this.state('alerts');
  }
  get spoken() {
    return this.signals.filter(([name]) => name === 'speak').map(([, phrase]) => phrase);
  }

  async ride(line, { batch = 1, ...options } = {} as any) {
    const fixes = [...rideFixes(line, { speedKmh: 60, ...options })];
    while (fixes.length > 0) await this.receive(fixes.splice(0, batch).map(aSecondLater));
  }
  async standAt(place) {
    for (let i = 0; i < 3; i++) await this.receive([aSecondLater({ ...place, accuracyM: 5 })]);
  }
  /** Waits for a part of the state that comes from the server. */
  async learn(name) {
    while (!this.guided[name]) await new Promise((resolve) => setTimeout(resolve, 5));
    return this.guided[name];
  }
}

let phone: GuidedPhone;

beforeEach(async () => {
  const { user } = await server.signUp('Ana');
  phone = new GuidedPhone(server.url);
  await phone.launch();
  await phone.signIn(server, user.email);
});

afterEach(() => {
  phone.kill();
  expect(phone.reportedErrors).toEqual([]);
});

it('talks a rider along a routed leg with no screen, and lets go of the GPS on arrival', async () => {
  const rider = await server.signUp('Planner');
  const body = { from: spots.tunnelEast, to: spots.southRidge, profile: 'hard' };
  const { geometry, guide } = await rider.call(routingApi.leg, { body });
  await phone.guidance.startNavigation(routeAlong(geometry, { guide }));
  expect(phone.tracking).toBe(true);
  await phone.ride(geometry);

  const transcript = phone.spoken.join('\n');
  for (const phrase of [
    /^(Turn|Bear).* right in \d+ metres/m,
    /^Gravel in \d+ metres/m,
    /^Ford in 250 metres/m,
  ]) {
    expect(transcript).toMatch(phrase);
  }
  expect(transcript).not.toMatch(/^\d/m);
  expect(phone.spoken.at(-1)).toBe('You have arrived');
  expect(phone.tracking).toBe(false);
  expect((await phone.launch()).guided.journey).toBeUndefined();
});

it('counts a warning down, and takes up a new threshold mid-ride', async () => {
  await phone.guidance.startNavigation(routeAlong(climb));
  await phone.session.profile.updateProfile({ gradeThresholdPct: 20 });
  await phone.ride(climb, { toM: 450 });
  expect(phone.alerts.grade).toBeUndefined();
  await phone.session.profile.updateProfile({ gradeThresholdPct: 12 });
  await phone.ride(climb, { fromM: 450, toM: 580 });
  expect(phone.alerts.grade.title).toMatch(/^Steep climb in (9|1[0-2])0 m/);
  await phone.ride(climb, { fromM: 580, toM: 1000 });
  expect(phone.alerts.grade).toBeUndefined();
  expect(phone.spoken).toHaveLength(1);
});

it('shows each hill first, though a turn, a gate and another hill are counting down', async () => {
  const line = northward([0, 0], [1000, 0], [1120, 18], [1240, 0], [2000, 0]);
  const guide = {
    surfaces: [],
    cues: [{ atM: 1050, turn: 'left' }],
    cautions: [{ atM: 940, kind: 'gate' }],
  };
  await phone.guidance.startNavigation(routeAlong(line, { guide }));
  const shownAfter = async (fromM, toM) => {
    await phone.ride(line, { fromM, toM });
    return mostUrgent(phone.alerts).title;
  };
  expect(await shownAfter(0, 740)).toMatch(/^Steep climb/);
  expect(await shownAfter(740, 860)).toMatch(/^Steep descent/);
  expect(await shownAfter(860, 960)).toMatch(/^Turn left/);
});

it('knows that GPS is lost after ten seconds without a usable fix', async () => {
  await phone.guidance.startNavigation(routeAlong(valley));
  await phone.ride(valley, { toM: 100 });
  await phone.tick(5000);
  expect(phone.guided.signalLost).toBe(false);
  await phone.tick(11_000);
  expect(phone.guided.signalLost).toBe(true);
  await phone.ride(valley, { fromM: 300, toM: 320 });
  expect(phone.guided.signalLost).toBe(false);
  expect(phone.spoken).toEqual(['No GPS signal', 'GPS signal is back']);
});

it('says nothing of a hill that a late batch of fixes has already passed', async () => {
  await phone.guidance.startNavigation(routeAlong(climb));
  await phone.ride(climb, { toM: 1350, batch: 1000 });
  expect(phone.spoken).toEqual([]);
});

it('passes no verdict on fuel before it has looked along each new route', async () => {
  await phone.guidance.startNavigation(routeAlong(valley));
  await until([phone], () => phone.guided.hasSoughtFuel);
  await phone.guidance.endNavigation();
  expect(phone.guided.hasSoughtFuel).toBeUndefined();
});

describe('a restart in mid-ride', () => {
  const route = routeAlong(valley);
  /** As with the screen off, when no timer fires. */
  async function restart() {
    await phone.session.library.saveItem(route);
    await phone.guidance.startNavigation(route);
    await phone.ride(valley, { toM: 300 });
    phone.signals.length = 0;
    const timerless = { ...clock, after: () => () => {} };
    await phone.launch({ isWhole: false, prepare: (adapters) => (adapters.clock = timerless) });
  }

  it('starts before the route is read, says so, keeps the GPS and loses no fix', async () => {
    await restart();
    expect(phone.state('routes').held).toEqual({});
    expect([phone.alerts.guidance.title, phone.tracking]).toEqual(['Resuming navigation…', true]);

    const rest = [...rideFixes(valley, { speedKmh: 60, fromM: 300 })];
    await phone.receive(rest.map((fix, i) => ({ ...fix, t: clock.now() + 1000 * (i + 1) })));
    expect(phone.guided.journey).toBeUndefined();
    await phone.tick(1000);
    expect([phone.guided.journey.arrived, phone.alerts.guidance]).toEqual([true, undefined]);
  });

  it('leaves a collection on the map beside the route', async () => {
    await restart();
    phone.session.collections.showCollection('trail');
    await phone.session.runtime.finishLoading();
    expect(phone.state('collections').shownId).toBe('trail');
  });

  it('takes in an edit or a stop that comes meanwhile', async () => {
    await restart();
    await phone.session.library.editItem('route', route.id, () => ({
      ...routeAlong(climb),
      id: route.id,
    }));
    await phone.guidance.navigateTo({ ...spots.portella, name: 'Portella' });
    const { journey } = phone.guided;
    expect([journey.route.course.finder.lengthM, journey.detour.to.name]).toEqual([
      lengthM(climb),
      'Portella',
    ]);
  });

  it('says once that navigation has ended, if its route cannot be read', async () => {
    await phone.guidance.startNavigation(route);
    await phone.session.storage.erase(`shared-routes/${route.id}`);
    await phone.launch();
    expect([phone.alerts.guidance.title, phone.tracking]).toEqual(['Navigation ended', false]);
    await phone.launch();
    expect(phone.alerts.guidance).toBeUndefined();
  });

  it('does not undo an end or a sign-out that comes meanwhile', async () => {
    await restart();
    await phone.guidance.endNavigation();
    await phone.tick(1000);
    expect([phone.guided.journey, phone.tracking]).toEqual([undefined, false]);

    await restart();
    const { guidance, runtime } = phone.session;
    await phone.app.signOut();
    await runtime.finishLoading();
    expect([guidance.store.getState().journey, phone.tracking]).toEqual([undefined, false]);
  });
});

it('is on the way back of an out-and-back after a restart with no signal', async () => {
  const line = [...valley, ...[...valley].reverse()];
  const lunchM = lengthM(line) * 0.7;
  await phone.guidance.startNavigation(routeAlong(line));
  await phone.ride(line, { toM: lunchM, batch: 20 });
  await phone.launch({ connected: false });
  await phone.ride(line, { fromM: lunchM, toM: lunchM });
  expect(phone.guided.outlook.remainingM).toBeCloseTo(lengthM(line) * 0.3, -1);

  await phone.guidance.endNavigation();
  expect(phone.tracking).toBe(false);
  expect((await phone.launch()).guided.journey).toBeUndefined();
});

it('keeps its place when the route gains its cues, and starts over when it is reversed', async () => {
  const route = routeAlong(valley);
  const { putCopy } = phone.session.routes;
  await phone.guidance.startNavigation(route);
  await phone.ride(valley, { toM: 500 });
  await putCopy({
    ...route,
    guide: { cues: [{ atM: 2000, turn: 'left' }], surfaces: [], cautions: [] },
  });
  expect(phone.guided.outlook.instruction).toMatchObject({
    turn: 'left',
    inM: expect.closeTo(1500, -1),
  });

  await putCopy({ ...route, geometry: [...valley].reverse() });
  await phone.ride(valley, { fromM: 500, toM: 500 });
  expect(phone.guided.outlook.remainingM).toBeCloseTo(500, -1);
});

describe('the route in hand', () => {
  const copies = () =>
    [...phone.disk.values()].filter(({ bytes }) => Buffer.from(bytes).includes('"waypoints"'));

  it('is stored once, takes an edit with the map showing another, and outlives its deletion', async () => {
    const route = sampleRoute('Ridge', 50);
    const { library, activeRoute } = phone.session;
    await library.saveItem(route);
    await phone.guidance.startNavigation(route);
    expect(copies()).toHaveLength(1);

    await activeRoute.setActiveRoute(routeAlong(climb));
    await library.saveItem(redrawn(route, 'Crest'));
    const { name, distanceM } = phone.guidance.followedRoute()!;
    expect([name, phone.guided.journey.route.course.finder.lengthM]).toEqual([
      'Crest',
      expect.closeTo(distanceM, -1),
    ]);

    await library.deleteItem(route.id);
    await phone.tick();
    await phone.launch({ connected: false });
    expect(phone.guidance.followedRoute()?.name).toBe('Crest');
  });

  it('may be unsaved, survives a restart, and goes when nothing holds it', async () => {
    const route = routeAlong(valley);
    await phone.guidance.startNavigation(route);
    await phone.launch({ connected: false });
    expect([phone.guidance.followedRoute(), phone.state('library').routes]).toEqual([route, []]);

    await phone.guidance.endNavigation();
    expect(copies()).toHaveLength(1);
    await phone.session.activeRoute.setActiveRoute(undefined);
    expect(copies()).toEqual([]);
  });

  it('is followed by the cues that this release knows', async () => {
    const guide = {
      cues: [
        { atM: 200, turn: 'hairpin' },
        { atM: 600, turn: 'left' },
      ],
      cautions: [{ atM: 250, kind: 'avalanche' }],
      surfaces: [{ fromM: 150, toM: 900, surface: 'lava', durationS: 60 }],
    };
    await phone.guidance.startNavigation(routeAlong(valley, { guide }));
    await phone.ride(valley, { toM: 560 });
    expect(phone.spoken.join()).toMatch(/Turn left/);
    expect(phone.spoken.join()).not.toMatch(/undefined|hairpin|avalanche|lava/i);
  });
});

it('finds the nearest fuel with the phone’s clock 40 s ahead of the GPS', async () => {
  await phone.guidance.startNavigation(routeAlong(valley));
  for (const reading of rideFixes(valley, { speedKmh: 60, toM: 50 }))
    await phone.receive([{ ...aSecondLater(reading), t: clock.now() - 40_000 }]);
  await phone.guidance.detourToFuel();
  expect(phone.guided.journey.detour.to.purpose).toBe('fuel');
});

describe('a detour', () => {
  const surfaces = [{ fromM: 0, toM: lengthM(valley), surface: 'paved', durationS: 300 }];
  const route = routeAlong(valley, { profile: 'hard', guide: { ...EMPTY_GUIDE, surfaces } });
  const rideDetour = async () => phone.ride((await phone.learn('leg')).geometry);
  beforeEach(() => phone.guidance.startNavigation(route));

  function expectHandedBack() {
    expect(phone.guided.journey).toMatchObject({ detour: undefined, arrived: false });
    expect(phone.guided.outlook.instruction.kind).toBe('follow');
    expect(phone.session.activeRoute.getActiveRoute()).toEqual(route);
  }

  it('leads a rider from far away to the start', async () => {
    await phone.standAt(spots.vallpols);
    expect(phone.guided.outlook.instruction.kind).toBe('approaching');
    await phone.guidance.detourToStart();
    await rideDetour();
    expectHandedBack();
    expect(phone.guided.outlook.remainingM).toBeCloseTo(route.distanceM, -2);
  });

  it('leads back to the route', async () => {
    await phone.ride(climb, { toM: 600 });
    expect(phone.spoken).toEqual([
      expect.stringMatching(/^Off route\. The route is \d+ metres south/),
    ]);
    await phone.guidance.detourToRoute();
    expect(phone.alerts['off-route']).toBeUndefined();
    await rideDetour();
    await phone.ride(valley, { toM: 100 });
    expectHandedBack();
    expect(phone.spoken.filter((phrase) => phrase === 'Back on the route')).toHaveLength(1);
  });

  it('leads to the nearest fuel, through a restart, and then back by itself', async () => {
    await phone.ride(valley, { toM: 300 });
    await phone.guidance.detourToFuel();
    expect(distanceM(phone.guided.journey.detour.to, spots.fuelVallpols)).toBeLessThan(40);
    await phone.launch();
    await rideDetour();
    await phone.standAt(spots.fuelVallpols);
    expect(phone.spoken).toContainEqual(expect.stringMatching(/^You have reached/));
    await rideDetour();
    await phone.ride(valley, { toM: 100 });
    expectHandedBack();
  });

  it('leads to fuel after the finish, with the GPS running again', async () => {
    await phone.ride(valley, { batch: 50 });
    expect([phone.guided.journey.arrived, phone.tracking]).toEqual([true, false]);
    expect(JSON.stringify(phone.alerts)).toContain('You have arrived');
    await phone.guidance.detourToFuel();
    expect(phone.tracking).toBe(true);
    expect(JSON.stringify(phone.alerts)).not.toContain('You have arrived');
    await rideDetour();
    await phone.standAt(phone.guided.journey.detour.to);
    expect([phone.guided.journey.arrived, phone.tracking]).toEqual([true, false]);
  });

  it('goes on to the start after a stop for fuel and a restart', async () => {
    await phone.standAt(spots.viewpoint);
    await phone.guidance.detourToStart();
    const { distanceM: toStartM } = await phone.learn('leg');
    expect(phone.guided.outlook.remainingM).toBeCloseTo(toStartM + route.distanceM, -2);
    await phone.guidance.detourToFuel();
    await phone.launch();
    await rideDetour();
    await phone.standAt(spots.fuelVallpols);
    expect(phone.guided.journey.detour.to.purpose).toBe('start');
    await rideDetour();
    expectHandedBack();
    expect(phone.spoken.join()).not.toMatch(/wrong way/i);
  });

  it('to the start is taken up from storage format 1', async () => {
    const key = phone.session.storage.pathOf('navigation');
    const { waiting: _waiting, ...progress } = JSON.parse(phone.values.get(key)!).value;
    const to = { ...toLatLon(valley[0]), name: 'the start', purpose: 'start' };
    phone.values.set(key, JSON.stringify({ format: 1, value: { ...progress, detour: { to } } }));
    await phone.launch();
    expect(phone.guided.journey.detour.to).toEqual({ ...to, atM: 0 });
  });

  it('takes its notice down when the rider goes the wrong way', async () => {
    await phone.ride(valley, { toM: 900, batch: 50 });
    phone.session.alerts.raise({ kind: 'progress', title: 'You have reached tarmac' });
    const fromM = route.distanceM - 900;
    await phone.ride([...valley].reverse(), { fromM, toM: fromM + 200 });
    expect([phone.alerts['off-route'].title, phone.alerts.progress]).toEqual([
      'Wrong way',
      undefined,
    ]);
  });

  it('leads out to tarmac', async () => {
    await phone.standAt(spots.ford);
    await phone.guidance.detourToTarmac();
    expect(distanceM(phone.guided.journey.detour.to, spots.gravelTurn)).toBeLessThan(30);
    await phone.standAt(spots.vallpols);
    await phone.guidance.detourToTarmac();
    expect(phone.alerts.progress.title).toBe('You are already on tarmac');
  });

  it('points at the route’s own tarmac when nothing can be routed', async () => {
    phone.network.setConnected(false);
    await phone.standAt(spots.wilderness);
    await phone.guidance.detourToTarmac();
    expect(phone.guided.outlook.instruction).toMatchObject({ kind: 'direct', to: spots.climbTurn });
  });

  it('is routed afresh when the rider leaves it', async () => {
    await phone.standAt(spots.vallpols);
    await phone.guidance.navigateTo({ ...spots.santGenis, name: 'Ben' });
    await phone.learn('leg');
    await phone.standAt(spots.viewpoint);
    const { leg } = phone.guided;
    await phone.tick(16_000);
    while (phone.guided.leg === leg) await new Promise((resolve) => setTimeout(resolve, 5));
    expect(distanceM(toLatLon(phone.guided.leg.geometry[0]), spots.viewpoint)).toBeLessThan(30);
  });
});

it('gives a bearing with no signal, a way when it returns, and a bearing beyond the last way', async () => {
  const casualty = travel(spots.climbStart, 90, 200);
  phone.network.setConnected(false);
  await phone.standAt(spots.climbTurn);
  await phone.guidance.navigateTo({ ...casualty, name: 'Ben' });
  expect(await phone.learn('wayProblem')).toBeTruthy();
  expect(phone.guided.outlook.instruction).toMatchObject({
    kind: 'direct',
    inM: distanceM(spots.climbTurn, casualty),
  });

  phone.network.setConnected(true);
  await phone.tick(16_000);
  const { geometry } = await phone.learn('leg');
  await phone.ride(geometry);
  expect(phone.guided.outlook.instruction.kind).toBe('direct');
  await phone.ride([geometry.at(-1), toLinePoint(casualty)], { speedKmh: 20 });
  expect(phone.guided.outlook.instruction.kind).toBe('arrived');
});

describe('guidance to a person', () => {
  const phonesOf = livePhones(server);
  async function pair() {
    const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
    const group = await groupOf(anna, biel);
    const [sought, seeker] = await phonesOf(anna, biel);
    const journey = () => seeker.state('guidance').journey;
    return { sought, seeker, both: [sought, seeker], group, journey };
  }

  it('follows a rider, owns up to an old position, and ends when they stop sharing', async () => {
    const { sought, seeker, both, group, journey } = await pair();
    sought.sharing.startSharing(group.id);
    await sought.fixAt(spots.vallpols);
    await until(both, () => expect(seeker.positionOf(sought.rider, group)).toBeDefined());
    await seeker.session.guidance.navigateTo(
      { ...spots.vallpols, name: 'Anna' },
      { purpose: 'rider', id: sought.rider.user.id },
    );

    advanceClock(5 * 60_000);
    await seeker.tick();
    expect(journey().detour.to.lastKnown).toBe(true);
    await sought.fixAt(spots.santGenis);
    await until(both, () =>
      expect(distanceM(journey().detour.to, spots.santGenis)).toBeLessThan(5),
    );
    await seeker.fixAt(spots.vallpols);
    expect(journey().arrived).toBe(false);

    sought.sharing.stopAllSharing();
    await until(both, () => expect(journey()).toBeUndefined());
  });

  it('hands back to the route when the SOS is resolved, and says why', async () => {
    const { sought, seeker, both, journey } = await pair();
    await sought.fixAt(spots.viewpoint);
    await sought.sos.raiseSos();
    await until(both, () => expect(seeker.cases()).toHaveLength(1));
    await seeker.session.guidance.startNavigation(routeAlong(valley));
    await seeker.fixAt(toLatLon(valley[0]));
    await seeker.session.rescue.rideToSos(seeker.cases()[0]);
    expect(journey().detour.to.name).toBe('Anna');

    await sought.sos.resolveSos(sought.cases()[0].id);
    await until(both, () =>
      expect(seeker.signalled('speak')).toContain(
        'The SOS is resolved. Guidance to Anna has ended',
      ),
    );
    expect(journey()).toMatchObject({
      detour: undefined,
      route: { state: { status: 'on-route' } },
    });
  });
});

it('speaks an imported trail’s hazard and counts its fuel, after a restart with no signal', async () => {
  const file = sourceOf(Buffer.from(publishedTrail({ tracks: 2, points: 600, waypoints: 5 })));
  const open = async () => ({ ...file, close() {} });
  const imported = await phone.session.imports.importFile({ ...file, name: 'E.gpx', open });
  await phone.guidance.startNavigation(await phone.session.routes.loadRoute(imported.routeIds[0]));
  await phone.launch({ connected: false });
  await phone.ride(practiceLine('vallpols'));
  expect(phone.spoken).toContainEqual(
    expect.stringMatching(/Hazard in \d+ metres. DANGER washout. Keep to the left/),
  );
  expect((await phone.learn('fuel')).pois).toContainEqual(
    expect.objectContaining({ name: 'Estació 1', access: 'road' }),
  );
});

describe('Go', () => {
  const goal = { ...toLatLon(valley.at(-1)!), name: 'the east portal' };

  it('finds the way afresh when the rider strays, also after a restart, and saves nothing', async () => {
    const shown = routeAlong(climb);
    await phone.session.library.saveItem(shown);
    await phone.session.activeRoute.setActiveRoute(shown);
    await phone.standAt(toLatLon(valley[0]));
    const [quick] = await phone.session.go.findWays(goal);
    await phone.session.go.goTo(goal, quick);
    await phone.launch();

    await phone.ride(climb, { toM: 600 });
    await until([phone], () => expect(phone.spoken).toContain('New route'));
    const { geometry } = phone.guidance.followedRoute()!;
    expect(distanceM(toLatLon(geometry[0]), toLatLon(valley[0]))).toBeGreaterThan(50);
    await phone.ride(geometry);
    expect(phone.spoken).toContain('You have arrived');

    await phone.guidance.endNavigation();
    await until([phone], () => expect(phone.state('activeRoute').id).toBe(shown.id));
    expect(phone.state('library').routes).toHaveLength(1);
  });

  it('avoids what the rider avoids, also after a restart and on the way to a mate', async () => {
    const portella = { ...spots.portella, name: 'Portella' };
    await phone.standAt(spots.westEnd);
    const [tolled] = await phone.session.go.findWays(portella);
    expect(tolled.line.guide!.cautions).toMatchObject([{ kind: 'toll' }]);
    phone.session.routing.store.setState({ avoid: ['toll'] });
    await phone.tick(1000);
    await phone.launch();
    await phone.standAt(spots.westEnd);
    const { findWays, findDetour } = phone.session.go;
    for (const { line } of [(await findWays(portella))[0], await findDetour(portella)])
      expect(line).toMatchObject({ options: { avoid: ['toll'] }, guide: { cautions: [] } });
  });

  it('becomes a prepared route once a place is added to it and it is saved', async () => {
    const { go, planner, activeRoute } = phone.session;
    await phone.standAt(toLatLon(valley[0]));
    await go.goTo(goal, (await go.findWays(goal))[0]);
    planner.editRoute(activeRoute.getActiveRoute()!);
    planner.visitPlace({ ...spots.tunnelWest, name: 'Café' });
    const { id } = await planner.saveDraft('By the café');
    await phone.ride(climb, { toM: 600 });
    expect([go.isOnRoute(), phone.guided.routeId, phone.state('activeRoute').id]).toEqual([
      true,
      id,
      id,
    ]);
    expect(phone.guidance.followedRoute()!.waypoints).toHaveLength(3);
  });

  it('only interrupts a prepared route', async () => {
    const route = routeAlong(climb);
    await phone.guidance.startNavigation(route);
    await phone.ride(climb, { toM: 300 });
    await phone.session.go.goTo(goal, (await phone.session.go.findWays(goal))[0]);
    expect(phone.guided).toMatchObject({ routeId: route.id, journey: { detour: { to: goal } } });
  });
});

it('speaks a saved hazard with its note, and marks a spot once however often it is tapped', async () => {
  const { myPlaces } = phone.session;
  const at = toLatLon(climb[Math.floor(climb.length / 2)]);
  await phone.guidance.startNavigation(routeAlong(climb));
  await myPlaces.savePlace({ ...at, name: 'Ruts', symbol: 'Danger Area', note: 'Keep left' });
  await phone.ride(climb, { toM: 1200 });
  expect(phone.spoken).toContainEqual(expect.stringMatching(/Ruts.*Keep left/));

  await myPlaces.markSpot();
  await myPlaces.markSpot();
  await myPlaces.exportPlaces();
  const [, , gpx] = phone.signals.findLast(([name]) => name === 'shareFile')!;
  expect(gpx.match(/<wpt /g)).toHaveLength(2);
  await until([phone], () => expect(phone.state('library').unsyncedCount).toBe(0));
});

it.each(['no route', 'a detour'])(
  'speaks a saved hazard once on %s, and none behind',
  async (kind) => {
    const hazardAt = (at, name) =>
      phone.session.myPlaces.savePlace({ ...at, name, symbol: 'Danger Area', note: 'Keep left' });
    await hazardAt(spots.tunnelWest, 'Ice');
    await hazardAt(toLatLon(valley[0]), 'Ruts');
    await phone.session.freeRide.startRide();
    await phone.ride(valley, { fromM: 200, toM: 250 });
    if (kind === 'a detour') {
      await phone.guidance.navigateTo({ ...toLatLon(valley.at(-1)!), name: 'the east portal' });
      await until([phone], () => expect(phone.guided.leg).toBeDefined());
    }
    await phone.ride(valley, { fromM: 250 });
    expect(phone.spoken.filter((phrase) => phrase.startsWith('Hazard'))).toEqual([
      expect.stringMatching(/^Hazard in \d\d\d metres. Ice. Keep left$/),
    ]);
  },
);

it('rides with no route through a restart and a fuel stop, and leads back along the track', async () => {
  await phone.session.freeRide.startRide();
  await phone.ride(valley, { toM: 500 });
  await phone.launch();
  await phone.ride(valley, { fromM: 500, toM: 1000 });
  await until([phone], () => expect(phone.state('freeRide').fuel?.byRoad).toBe(true));
  expect(phone.state('freeRide').track.at(-1)!.riddenM).toBeCloseTo(1000, -2);

  await phone.guidance.detourToFuel();
  expect(phone.guided.journey!.detour!.to.purpose).toBe('fuel');
  await phone.guidance.endNavigation();
  expect(phone.tracking).toBe(true);

  await phone.session.freeRide.trackBack();
  await until([phone], () => expect(phone.guidance.followedRoute()!.guide).toBeDefined());
  await phone.ride(phone.guidance.followedRoute()!.geometry);
  expect(distanceM(phone.guided.journey!.fix!, toLatLon(valley[0]))).toBeLessThan(50);
  expect(phone.spoken).toContain('You have arrived');
  await phone.session.freeRide.endRide();
  expect(phone.tracking).toBe(false);
});
