import { holdPosition, type HeldPosition } from '@dustline/core/live/heldPosition';
import type { Sighting } from '@dustline/core/live/trail';
import { SECOND_MS } from '@dustline/core/time';
import { KeyedQueue } from '@dustline/core/queue';
import type { ServerContext } from '../config/context';
import { findMembers } from '../models/membership.model';
import { findPositionsIn, savePositions } from '../models/position.model';
import type { OnlineRider, OnlineRiders } from './onlineRiders';
import { Room } from './room';

/** For this long a new room may lack positions that a server had heard but not yet saved. */
const NEW_ROOM_MS = 3 * SECOND_MS;

/** The scopes of the riders who are online here, and the positions that pass through them. */
export class Rooms {
  /** Whatever reads a scope from the database takes its turn, so no older reading wins. */
  readonly queue = new KeyedQueue();
  private readonly rooms = new Map<string, Room>();
  private readonly unsaved = new Map<string, HeldPosition>();
  private relayWasDown = false;

  constructor(
    private readonly context: ServerContext,
    private readonly riders: OnlineRiders,
  ) {}

  get(scopeId: string): Room | undefined {
    return this.rooms.get(scopeId);
  }

  /** To be called in the scope's turn. */
  async open(scopeId: string): Promise<void> {
    if (this.rooms.has(scopeId)) return;
    const { db, now, relay } = this.context;
    const room = new Room(scopeId, this.riders, now);
    const [members, positions] = await Promise.all([
      findMembers(db, [scopeId]),
      findPositionsIn(db, [scopeId]),
    ]);
    room.setMembers(members);
    for (const held of positions) {
      if (room.roster.get(held.userId)) room.positions.set(held.userId, held);
    }
    relay.subscribe(scopeId, (position: HeldPosition) => room.place(position));
    this.rooms.set(scopeId, room);
  }

  /** As the rider's positions have it, which outlast a socket and reach every server. */
  ridingSessionOf({ userId, sessionIds }: OnlineRider, scopeIds: string[]): string | undefined {
    return scopeIds
      .map((scopeId) => this.get(scopeId)?.positions.get(userId)?.ridingSessionId)
      .find((sessionId) => sessionId && sessionIds.has(sessionId));
  }

  /** Shows a rider in those of the scopes in which they are sharing, and returns these. */
  report(
    { userId, ridingSessionId }: OnlineRider,
    sighting: Sighting,
    scopeIds: string[],
  ): string[] {
    return scopeIds.filter((scopeId) => {
      const room = this.get(scopeId);
      const previous = room?.positions.get(userId);
      const position = holdPosition({ userId, scopeId }, sighting, previous);
      position.ridingSessionId = ridingSessionId;
      if (!room?.place(position)) return false;
      this.unsaved.set(scopeId + userId, position);
      this.context.relay.publish(scopeId, position);
      return true;
    });
  }

  async save(): Promise<void> {
    const batch = [...this.unsaved];
    const stillShared = batch
      .map(([, position]) => position)
      .filter((position) => this.get(position.scopeId)?.positions.has(position.userId));
    if (stillShared.length) await savePositions(this.context.db, stillShared);
    for (const [key, position] of batch) {
      if (this.unsaved.get(key) === position) this.unsaved.delete(key);
    }
  }

  /** Fetches from the database the positions that the relay cannot have brought. */
  async fetchMissed(): Promise<void> {
    const { db, relay } = this.context;
    const cutOff = this.relayWasDown || relay.isDown();
    this.relayWasDown = relay.isDown();
    const scopeIds = [...this.rooms.values()]
      .filter(({ openedAt }) => cutOff || performance.now() - openedAt < NEW_ROOM_MS)
      .map(({ scopeId }) => scopeId);
    if (scopeIds.length === 0) return;
    for (const position of await findPositionsIn(db, scopeIds)) {
      const room = this.get(position.scopeId);
      if (room?.positions.get(position.userId)?.ts !== position.ts) room?.place(position);
    }
  }

  closeDeserted(): void {
    const unsavedIds = new Set([...this.unsaved.values()].map(({ scopeId }) => scopeId));
    for (const [scopeId, room] of this.rooms) {
      if (unsavedIds.has(scopeId) || this.queue.isBusy(scopeId) || !room.isDeserted) continue;
      this.context.relay.unsubscribe(scopeId);
      this.rooms.delete(scopeId);
      room.setMembers([]);
    }
  }
}
