import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventsApi } from '@dustline/core/api/events';
import { groupsApi } from '@dustline/core/api/groups';
import { decodePositions } from '@dustline/core/api/positionBatch';
import type { ServerMessage } from '@dustline/core/api/socket';
import { sosApi } from '@dustline/core/api/sos';
import { eventStateSchema, type EventState, type RideEvent } from '@dustline/core/schemas/scope';
import { LiveClient } from '@dustline/dev/riders/liveClient';
import type { TestLogins, TestRider } from '@dustline/dev/server/testLogins';
import { northward, ORIGIN } from '../../../core/test/support/lines';
import { routeAlong } from '../../../core/test/support/routes';

/** Tries a check until it passes. */
export async function eventually<Result>(
  check: () => Result | Promise<Result>,
  everyMs = 25,
): Promise<Result> {
  for (const deadline = performance.now() + 20_000; ; await sleep(everyMs)) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
  }
}

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

/** A live link that remembers what it is sent. */
export class TestLink extends LiveClient {
  messages: ServerMessage[] = [];
  closed = new Promise<number>((resolve) => this.socket.on('close', resolve));

  constructor(serverUrl: string) {
    super(serverUrl);
    this.on('message', (message) => this.messages.push(message));
  }

  all<Type extends ServerMessage['type']>(type: Type) {
    return this.messages.filter((message): message is MessageOf<Type> => message.type === type);
  }

  /** Waits for a message with these fields, and takes it from those remembered. */
  take<Type extends ServerMessage['type']>(type: Type, fields: object = {}) {
    return eventually(() => {
      let mismatch: unknown = new Error(`No ${type} message came`);
      for (const message of this.all(type)) {
        try {
          expect(message).toMatchObject(fields);
          this.messages.splice(this.messages.indexOf(message), 1);
          return message;
        } catch (error) {
          mismatch = error;
        }
      }
      throw mismatch;
    });
  }

  /** Resolves once the server has dealt with all sent so far, and all that it sent has come. */
  async settle() {
    const id = randomUUID();
    this.send({ type: 'sos:ack', id });
    await this.take('refused', { id });
    return this;
  }

  report(scopes: { id: string }[], fields: object = {}) {
    const scopeIds = scopes.map(({ id }) => id);
    this.send({ type: 'position', ...ORIGIN, headingDeg: 0, speedKmh: 50, scopeIds, ...fields });
  }

  /** Each position of this rider that has come, oldest first. */
  positionsOf({ user }: TestRider) {
    return this.all('position')
      .flatMap((batch) => decodePositions(batch, batch.now))
      .filter(({ userId }) => userId === user.id);
  }

  sees(rider: TestRider, fields: object = {}) {
    return eventually(() => {
      const latest = this.positionsOf(rider).at(-1)!;
      expect(latest).toMatchObject(fields);
      return latest;
    });
  }
}

export const connect = async ({ url }: { url: string }, { token }: TestRider) =>
  (await new TestLink(url).signIn(token)).settle();

export const byId = ({ id }: { id: string }) => ({ params: { id } });

export const memberOf = ({ id }: { id: string }, { user }: TestRider) => ({
  params: { id, userId: user.id },
});

export const onDay = ({ id, days }: RideEvent, index = 0, rider?: TestRider) => ({
  params: { id, dayId: days[index].id, userId: rider?.user.id ?? id },
});

export const RIDER_CARD = {
  phone: '+376123456',
  contactName: 'Mum',
  contactPhone: '',
  medicalNote: 'Allergic to penicillin',
};

export const shortRoute = (name = 'Ridge') => routeAlong(northward([0, 900], [800, 950]), { name });

export const eventPlan = (changes: object = {}) => ({
  name: 'Three passes',
  route: shortRoute(),
  startAt: '2999-06-01T08:00:00.000Z',
  meetLat: ORIGIN.lat,
  meetLon: ORIGIN.lon,
  listed: true,
  ...changes,
});

export async function groupOf(owner: TestRider, ...others: TestRider[]) {
  let group = await owner.call(groupsApi.create, { body: { name: 'Sunday crew' } });
  for (const rider of others)
    group = await rider.call(groupsApi.join, { body: { code: group.code } });
  return group;
}

export const moveEvent = (organizer: TestRider, event: { id: string }, state: EventState) =>
  organizer.call(eventsApi.setState, { ...byId(event), body: { state } });

/** The others join while it is live if it gets that far, so they are sharing. */
export async function eventOf(
  { state, ...changes }: { state: EventState; [field: string]: unknown },
  organizer: TestRider,
  ...others: TestRider[]
) {
  const event = await organizer.call(eventsApi.create, { body: eventPlan(changes) });
  const states = eventStateSchema.options;
  for (const step of states.slice(1, states.indexOf(state) + 1)) {
    await moveEvent(organizer, event, step);
    if (step !== (state === 'scheduled' ? state : 'live')) continue;
    for (const rider of others)
      await rider.call(eventsApi.joinByCode, { body: { code: event.code! } });
  }
  return organizer.call(eventsApi.read, byId(event));
}

export const raiseSos = (rider: TestRider, fields: object = {}) =>
  rider.call(sosApi.raise, { body: { id: randomUUID(), ...ORIGIN, ...fields } });

export const quickMessage = (scope: { id: string }, fields: object = {}) =>
  ({
    type: 'quick',
    id: randomUUID(),
    scopeId: scope.id,
    kind: 'puncture',
    position: ORIGIN,
    ...fields,
  }) as const;

export const signUpAll = (server: TestLogins, ...names: string[]) =>
  Promise.all(names.map((name) => server.signUp(name)));

export async function twoRiding(server: TestLogins & { url: string }) {
  const [ana, ben] = await signUpAll(server, 'Ana', 'Ben');
  const group = await groupOf(ana, ben);
  const [anaLink, benLink] = await Promise.all([connect(server, ana), connect(server, ben)]);
  return { ana, ben, group, anaLink, benLink };
}
