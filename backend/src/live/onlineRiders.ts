import { Refusal } from '@dustline/core/api/errors';
import type { ServerMessage } from '@dustline/core/api/socket';
import { KeyedQueue } from '@dustline/core/queue';
import type { ServerContext } from '../config/context';
import { findAccountState, type Session } from '../models/session.model';
import { signedOutRefusal } from '../services/session.service';
import { frameOf, type Link } from './link';

const MAX_LINKS_PER_RIDER = 8;

export interface OnlineRider {
  userId: string;
  /** The session of each link, oldest first. */
  links: Map<Link, string>;
  /** All that the account is signed in with, online or not. */
  sessionIds: Set<string>;
  communityVisible: boolean;
  /** When the community list was last told of them. */
  listedAt?: number;
  /** The phone that last reported riding. */
  ridingSessionId?: string;
}

/** The riders who have a socket open to this server. */
export class OnlineRiders {
  private readonly riders = new Map<string, OnlineRider>();
  private readonly queue = new KeyedQueue();

  constructor(private readonly context: ServerContext) {}

  has(userId: string): boolean {
    return this.riders.has(userId);
  }

  enter(link: Link, { userId, sessionId }: Session): OnlineRider {
    const rider: OnlineRider = this.riders.get(userId) ?? {
      userId,
      links: new Map(),
      sessionIds: new Set(),
      communityVisible: false,
    };
    this.riders.set(userId, rider);
    rider.links.set(link, sessionId);
    link.onClose(() => {
      rider.links.delete(link);
      if (rider.links.size === 0) this.riders.delete(userId);
    });
    // The oldest are likely to be dead ones that patchy signal left behind.
    for (const surplus of [...rider.links.keys()].slice(0, -MAX_LINKS_PER_RIDER)) {
      surplus.dismiss(new Refusal('limit_reached', 'This account is open on too many phones.'));
    }
    return rider;
  }

  send(userId: string, message: ServerMessage): void {
    if (this.has(userId)) this.sendFrame(userId, frameOf(message));
  }

  sendFrame(userId: string, frame: Buffer): void {
    for (const link of this.riders.get(userId)?.links.keys() ?? []) {
      if (link.isReady) link.sendFrame(frame);
    }
  }

  signOut(sessionId: string): void {
    for (const rider of this.riders.values()) {
      rider.sessionIds.delete(sessionId);
      if (rider.ridingSessionId === sessionId) rider.ridingSessionId = undefined;
      for (const [link, id] of rider.links) if (id === sessionId) link.dismiss(signedOutRefusal());
    }
  }

  /** Reads the rider's visibility, and catches a session that ended as its socket signed in. */
  refresh(userId: string): Promise<void> {
    return this.queue.enqueue(userId, async () => {
      const rider = this.riders.get(userId);
      if (!rider) return;
      const links = [...rider.links];
      const { communityVisible, sessionIds } = await findAccountState(this.context.db, userId);
      rider.sessionIds = new Set(sessionIds);
      rider.communityVisible = communityVisible;
      rider.listedAt = undefined;
      for (const [link, sessionId] of links) {
        if (!sessionIds.includes(sessionId)) link.dismiss(signedOutRefusal());
      }
    });
  }
}
