import { CommunityTracker, type Encounter } from '@dustline/core/community/communityTracker';
import { communityCellOf } from '@dustline/core/community/neighbourhood';
import type { Sighting } from '@dustline/core/live/trail';
import { MINUTE_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { findVisibleAmong, savePresences, type Presence } from '../models/community.model';
import type { OnlineRider, OnlineRiders } from './onlineRiders';
import type { Rooms } from './rooms';

const REPORTS = 'community:reports';
const ENCOUNTERS = 'community:encounters';

interface Report {
  userId: string;
  sighting: Sighting;
  /** Riders in these scopes see the position themselves, and their phones warn them by name. */
  shownIn: string[];
}

/** Lists the community's riders by grid cell, and warns those who are about to meet. */
export class Community {
  private readonly tracker: CommunityTracker;
  private readonly shownIn = new Map<string, string[]>();
  private readonly unsaved = new Map<string, Presence>();

  constructor(
    private readonly context: ServerContext,
    private readonly riders: OnlineRiders,
    rooms: Rooms,
  ) {
    this.tracker = new CommunityTracker(
      context.region.roads.graph,
      (userId, strangerId) =>
        riders.has(userId) &&
        !this.shownIn.get(strangerId)?.some((id) => rooms.get(id)?.roster.has(userId)),
    );
    context.relay.subscribe(REPORTS, (report: Report) => void this.track(report));
    // Every server counts each warning, or connecting to another would earn more.
    context.relay.subscribe(ENCOUNTERS, (encounter: Encounter) => this.warn(encounter));
  }

  report(rider: OnlineRider, sighting: Sighting, shownIn: string[]): void {
    const { userId, listedAt = 0 } = rider;
    if (sighting.t - listedAt >= MINUTE_MS) {
      rider.listedAt = sighting.t;
      const seenAt = new Date(sighting.t);
      this.unsaved.set(userId, { userId, cell: communityCellOf(sighting), seenAt });
    }
    const report = { userId, sighting, shownIn };
    if (this.track(report)) this.context.relay.publish(REPORTS, report);
  }

  async save(): Promise<void> {
    const presences = [...this.unsaved.values()];
    this.unsaved.clear();
    if (presences.length) await savePresences(this.context.db, presences);
  }

  forgetSilent(): void {
    this.tracker.forgetOld(this.context.now());
    for (const userId of this.shownIn.keys()) {
      if (!this.tracker.has(userId)) this.shownIn.delete(userId);
    }
  }

  /** Says whether the report counted. */
  private track({ userId, sighting, shownIn }: Report): boolean {
    this.shownIn.set(userId, shownIn);
    const encounters = this.tracker.report(userId, sighting, this.context.now());
    for (const encounter of encounters ?? []) void this.warnUnlessBlocked(encounter);
    return encounters !== undefined;
  }

  private async warnUnlessBlocked({ userId, strangerIds }: Encounter): Promise<void> {
    // While blocks cannot be read, nobody is told of anybody.
    const visibleIds = await findVisibleAmong(this.context.db, userId, strangerIds).catch(() => []);
    if (visibleIds.length === 0) return;
    const encounter = { userId, strangerIds: visibleIds };
    this.context.relay.publish(ENCOUNTERS, encounter);
    this.warn(encounter);
  }

  private warn(encounter: Encounter): void {
    if (this.tracker.admit(encounter, this.context.now())) {
      this.riders.send(encounter.userId, { type: 'oncoming' });
    }
  }
}
