import { encodePositions } from '@dustline/core/api/positionBatch';
import type { ServerMessage } from '@dustline/core/api/socket';
import { POSITION_LIFETIME_MS, type HeldPosition } from '@dustline/core/live/heldPosition';
import type { Membership } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import { frameOf } from './link';
import type { OnlineRiders } from './onlineRiders';

const BATCH_MS = SECOND_MS;

/** A scope as this server knows it: who is in it, and where each of those who share is. */
export class Room {
  /** Whether each member is sharing. */
  readonly roster = new Map<string, boolean>();
  readonly positions = new Map<string, HeldPosition>();
  readonly openedAt = performance.now();
  private readonly unsent = new Map<string, HeldPosition>();
  private resting = false;

  constructor(
    readonly scopeId: string,
    private readonly riders: OnlineRiders,
    private readonly now: () => number,
  ) {}

  get isDeserted(): boolean {
    for (const userId of this.roster.keys()) if (this.riders.has(userId)) return false;
    return true;
  }

  setMember(userId: string, member: Membership | undefined): void {
    if (member) this.roster.set(userId, member.sharing);
    else this.roster.delete(userId);
    if (member?.sharing) return;
    this.positions.delete(userId);
    this.unsent.delete(userId);
  }

  setMembers(members: Membership[]): void {
    const byId = new Map(members.map((member) => [member.userId, member]));
    for (const userId of [...this.roster.keys(), ...byId.keys()]) {
      this.setMember(userId, byId.get(userId));
    }
  }

  /** False, with nothing done, unless the rider is sharing and this is their latest position. */
  place(position: HeldPosition): boolean {
    const { userId, ts } = position;
    if (!this.roster.get(userId) || ts < (this.positions.get(userId)?.ts ?? 0)) return false;
    this.positions.set(userId, position);
    this.unsent.set(userId, position);
    if (!this.resting) this.sendBatch();
    return true;
  }

  allPositions(): ServerMessage {
    const now = this.now();
    for (const [userId, { ts }] of this.positions) {
      if (now - ts > POSITION_LIFETIME_MS) this.positions.delete(userId);
    }
    return { ...encodePositions(this.scopeId, [...this.positions.values()], now), complete: true };
  }

  broadcast(message: ServerMessage): void {
    const frame = frameOf(message);
    for (const userId of this.roster.keys()) this.riders.sendFrame(userId, frame);
  }

  // Each room keeps its own time, so that the sending is spread out and no SOS queues behind it.
  private sendBatch(): void {
    this.resting = this.unsent.size > 0;
    if (!this.resting) return;
    setTimeout(() => this.sendBatch(), BATCH_MS).unref();
    this.broadcast(encodePositions(this.scopeId, [...this.unsent.values()], this.now()));
    this.unsent.clear();
  }
}
