import type { ServerMessage } from '@dustline/core/api/socket';
import type { Membership, Scope } from '@dustline/core/schemas/scope';
import type { ServerContext } from '../config/context';
import { findAnnouncements } from '../models/announcement.model';
import { findCrew, findMember, type MemberKey } from '../models/membership.model';
import { deletePosition } from '../models/position.model';
import { findQuickMessages } from '../models/quickMessage.model';
import { loadScopes } from '../services/scopeView.service';
import type { OnlineRiders } from './onlineRiders';
import type { Rooms } from './rooms';

const wholeScope = (scope: Scope): ServerMessage =>
  scope.type === 'group'
    ? { type: 'group:update', group: scope }
    : { type: 'event:state', event: scope };

const memberUpdate = (key: MemberKey, member: Membership | null = null): ServerMessage => ({
  type: 'member:update',
  ...key,
  member,
});

/** Brings a room up to date with a change to its scope, and tells its riders. */
export class ScopeBroadcaster {
  constructor(
    private readonly context: ServerContext,
    private readonly riders: OnlineRiders,
    private readonly rooms: Rooms,
  ) {}

  scopeChanged(scopeId: string): Promise<void> {
    return this.rooms.queue.enqueue(scopeId, async () => {
      const room = this.rooms.get(scopeId);
      if (!room) return;
      const [scope] = await loadScopes(this.context.db, [scopeId]);
      const before = [...room.roster.keys()];
      room.setMembers(scope?.members ?? []);
      for (const userId of before.filter((id) => !room.roster.has(id))) {
        this.riders.send(userId, memberUpdate({ scopeId, userId }));
        await room.broadcast(memberUpdate({ scopeId, userId }));
      }
      if (scope) await room.broadcast(wholeScope(scope));
    });
  }

  memberChanged({ scopeId, userId }: MemberKey, hasJoined: boolean): Promise<void> {
    return this.rooms.queue.enqueue(scopeId, async () => {
      const room = this.rooms.get(scopeId);
      if (!room && !this.riders.has(userId)) return;
      const member = await findMember(this.context.db, { scopeId, userId });
      room?.setMember(userId, member);
      if (!member) this.riders.send(userId, memberUpdate({ scopeId, userId }));
      else if (hasJoined && this.riders.has(userId)) await this.welcome(member);
      await room?.broadcast(memberUpdate({ scopeId, userId }, member));
    });
  }

  positionRemoved({ scopeId, userId }: MemberKey): Promise<void> {
    return this.rooms.queue.enqueue(scopeId, async () => {
      const room = this.rooms.get(scopeId);
      if (!room?.positions.has(userId)) return;
      room.removePosition(userId);
      await room.broadcast(room.allPositions());
      // This server may have saved it again before it heard.
      await deletePosition(this.context.db, { scopeId, userId });
    });
  }

  quickMessageSent(scopeId: string, messageId: string): Promise<void> {
    return this.rooms.queue.enqueue(scopeId, async () => {
      const room = this.rooms.get(scopeId);
      if (!room) return;
      const messages = await findQuickMessages(this.context.db, [scopeId], this.context.now());
      const message = messages.find(({ id }) => id === messageId);
      if (message) await room.broadcast({ type: 'quick', message });
    });
  }

  announcementMade(scopeId: string, announcementId: string): Promise<void> {
    return this.rooms.queue.enqueue(scopeId, async () => {
      const room = this.rooms.get(scopeId);
      if (!room) return;
      const announcements = await findAnnouncements(this.context.db, [scopeId]);
      const announcement = announcements.find(({ id }) => id === announcementId);
      if (announcement) await room.broadcast({ type: 'announcement', announcement });
    });
  }

  async cardsChanged(scopeId: string): Promise<void> {
    if (!this.rooms.get(scopeId)) return;
    for (const { userId } of await findCrew(this.context.db, scopeId)) {
      this.riders.send(userId, { type: 'cards:changed', scopeId });
    }
  }

  /** Sends what is going on in these open rooms: everyone's position, and the quick messages. */
  async brief(
    scopeIds: string[],
    userId: string,
    send: (message: ServerMessage) => void,
  ): Promise<void> {
    const messages = await findQuickMessages(this.context.db, scopeIds, this.context.now());
    for (const scopeId of scopeIds) {
      const room = this.rooms.get(scopeId);
      if (!room?.roster.has(userId)) continue;
      send(room.allPositions());
      for (const message of messages) {
        if (message.scopeId === scopeId) send({ type: 'quick', message });
      }
    }
  }

  private async welcome({ scopeId, userId }: MemberKey): Promise<void> {
    await this.rooms.open(scopeId);
    const [scope] = await loadScopes(this.context.db, [scopeId]);
    if (!scope) return;
    this.riders.send(userId, wholeScope(scope));
    await this.brief([scopeId], userId, (message) => this.riders.send(userId, message));
  }
}
