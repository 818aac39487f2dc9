import { setTimeout as sleep } from 'node:timers/promises';
import { encodePositions } from '@dustline/core/api/positionBatch';
import type { ServerMessage } from '@dustline/core/api/socket';
import { POSITION_LIFETIME_MS, type HeldPosition } from '@dustline/core/live/heldPosition';
import type { Membership } from '@dustline/core/schemas/scope';
import { SECOND_MS } from '@dustline/core/time';
import { pacing } from '../bulk/pacing';
import { frameOf } from './link';
import type { OnlineRiders } from './onlineRiders';

const BATCH_MS = SECOND_MS;
/** Taking a turn costs as much as sending a frame. */
const RIDERS_AT_ONCE = 25;

// Rooms write thousands of frames a second, which an SOS must not queue behind.
const paced = pacing();

/** A scope as this server knows it: who is in it, and where each of those who share is. */
export class Room {
  /** Whether each member is sharing. */
  readonly roster = new Map<string, boolean>();
  readonly positions = new Map<string, HeldPosition>();
  readonly openedAt = performance.now();
  private readonly movedIds = new Set<string>();
  private batchFrame?: Buffer;
  private isSending = false;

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
    if (!member?.sharing) this.removePosition(userId);
  }

  removePosition(userId: string): void {
    this.positions.delete(userId);
    this.movedIds.delete(userId);
    // The rest of a batch that is on its way out is encoded again, without them.
    this.batchFrame = undefined;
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
    this.movedIds.add(userId);
    if (!this.isSending) void this.sendBatches();
    return true;
  }

  allPositions(): ServerMessage {
    const now = this.now();
    for (const [userId, { ts }] of this.positions) {
      if (now - ts > POSITION_LIFETIME_MS) this.positions.delete(userId);
    }
    return { ...encodePositions(this.scopeId, [...this.positions.values()], now), complete: true };
  }

  broadcast(message: ServerMessage): Promise<void> {
    const frame = frameOf(message);
    return this.sendToAll(() => frame);
  }

  private async sendToAll(currentFrame: () => Buffer): Promise<void> {
    const onlineIds = [...this.roster.keys()].filter((userId) => this.riders.has(userId));
    const sendToSome = (first: number): void => {
      for (const userId of onlineIds.slice(first, first + RIDERS_AT_ONCE)) {
        if (this.roster.has(userId)) this.riders.sendFrame(userId, currentFrame());
      }
    };
    const length = Math.ceil(onlineIds.length / RIDERS_AT_ONCE);
    await Promise.all(
      Array.from({ length }, (_, i) => paced(() => sendToSome(i * RIDERS_AT_ONCE))),
    );
  }

  private async sendBatches(): Promise<void> {
    this.isSending = true;
    while (this.movedIds.size > 0) {
      const userIds = [...this.movedIds];
      this.movedIds.clear();
      const encode = (): Buffer => {
        const moved = userIds.flatMap((userId) => this.positions.get(userId) ?? []);
        return frameOf(encodePositions(this.scopeId, moved, this.now()));
      };
      this.batchFrame = undefined;
      await Promise.all([
        this.sendToAll(() => (this.batchFrame ??= encode())),
        sleep(BATCH_MS, undefined, { ref: false }),
      ]);
    }
    this.isSending = false;
  }
}
