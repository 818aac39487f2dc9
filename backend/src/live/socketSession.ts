import { Refusal } from '@dustline/core/api/errors';
import type {
  CheckedClientMessage,
  PositionReport,
  ServerMessage,
} from '@dustline/core/api/socket';
import { sightingOf } from '@dustline/core/live/heldPosition';
import { isRiding } from '@dustline/core/live/standstill';
import type { Caller } from '@dustline/region/fairQueue';
import { KeyedQueue } from '@dustline/core/queue';
import { contextFor, type ServerContext } from '../config/context';
import { loggable } from '../config/logger';
import { findScopeIdsOf } from '../models/membership.model';
import { sendQuickMessage } from '../services/quickMessage.service';
import { resumeSession, signedOutRefusal } from '../services/session.service';
import { acknowledgeSos, raiseSos, resolveSos } from '../services/sos.service';
import type { Link } from './link';
import type { LiveState } from './liveState';
import type { OnlineRider } from './onlineRiders';

type Request = Exclude<CheckedClientMessage, { type: 'auth' | 'position' | 'sos:received' }>;

async function authenticate(
  live: LiveState,
  link: Link,
  token: string,
  caller: Caller,
): Promise<OnlineRider> {
  const { context, riders, rooms } = live;
  const session = link.isOpen && (await resumeSession(contextFor(context, caller), token));
  if (!session || !link.isOpen) throw new Refusal('unavailable', 'The connection was lost.');
  const { userId } = session;
  // Online first, then read: a change is thus either in what is read, or applied after it.
  const rider = riders.enter(link, session);
  const [scopeIds] = await Promise.all([
    findScopeIdsOf(context.db, userId, 'unended'),
    riders.refresh(userId),
  ]);
  // An open room's turn is not waited for: as a large event goes live, its queue is long.
  for (const scopeId of scopeIds) {
    if (!rooms.get(scopeId)) await rooms.queue.enqueue(scopeId, () => rooms.open(scopeId));
  }

  const send = (message: ServerMessage): void => link.send(message);
  link.isReady = true;
  send({ type: 'ready', now: context.now() });
  await live.alertBroadcaster.sendOpenAlerts(userId, send);
  await live.scopeBroadcaster.brief(scopeIds, userId, send);
  context.push
    ?.register(session)
    .catch((error) => context.logger.warn('push registration failed', loggable(error)));
  return rider;
}

function takePosition(
  { context, rooms, community }: LiveState,
  rider: OnlineRider,
  link: Link,
  report: PositionReport,
): void {
  const now = context.now();
  const sighting = sightingOf(report, now);
  // A tablet left on at home must not pull its owner off the mountain.
  const sessionId = rider.links.get(link);
  rider.ridingSessionId = isRiding(sighting, now)
    ? sessionId
    : (rooms.ridingSessionOf(rider, report.scopeIds) ?? rider.ridingSessionId);
  if ((rider.ridingSessionId ?? sessionId) !== sessionId) return;

  const shownIn = rooms.report(rider, sighting, report.scopeIds);
  if (report.community && rider.communityVisible) community.report(rider, sighting, shownIn);
}

async function answer(
  context: ServerContext,
  userId: string,
  link: Link,
  request: Request,
): Promise<void> {
  const { type, id } = request;
  switch (type) {
    case 'sos':
      return link.send({ type, alert: await raiseSos(context, userId, request) });
    case 'sos:ack':
      return link.send({ type, alert: await acknowledgeSos(context, userId, id) });
    case 'sos:resolve':
      return link.send({ type: 'sos', alert: await resolveSos(context, userId, id) });
    case 'quick':
      return sendQuickMessage(context, userId, request);
  }
}

/** Serves one socket. Who sent a message is always the rider whose token opened it. */
export function runSocketSession(live: LiveState, link: Link, network: string): void {
  const { queues, knownTokens } = live.context;
  const gone = new AbortController();
  link.onClose(() => gone.abort());
  let authenticated: Promise<OnlineRider> | undefined;
  const lanes = new KeyedQueue();

  async function authenticateInTurn(token: string): Promise<OnlineRider> {
    const riderId = knownTokens.riderOf(token) ?? (await resumeSession(live.context, token)).userId;
    const caller = { network, riderId, signal: gone.signal };
    return queues.newSockets.run(caller, () => authenticate(live, link, token, caller));
  }

  link.onMessage(async (message) => {
    if (message.type === 'auth' && !authenticated) {
      authenticated = authenticateInTurn(message.token);
      // A phone that was not told everything must connect again.
      await authenticated.catch((error) => link.dismiss(error));
      return;
    }
    const rider = await authenticated;
    if (!rider) throw signedOutRefusal();
    if (message.type === 'auth') throw new Refusal('conflict', 'You are signed in already.');
    if (message.type === 'position') return takePosition(live, rider, link, message);
    const caller = { network, riderId: rider.userId };
    if (message.type === 'sos:received') {
      return queues.receipts.run(caller, () => live.recordReceipt(message.id, rider.userId));
    }
    // An alert waits for nothing else, and is raised before anything that was sent after it.
    const respond = (): Promise<void> =>
      answer(contextFor(live.context, caller), rider.userId, link, message);
    if (message.type === 'sos') return lanes.enqueue('alerts', respond);
    await lanes.enqueue('alerts', () => {});
    return lanes.enqueue('others', respond);
  });
}
