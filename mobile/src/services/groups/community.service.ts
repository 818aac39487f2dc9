import { communityApi, type NearbyRider, type RiderCard } from '@dustline/core/api/community';
import type { Basics } from '../basics';
import type { Position } from '../position/position.service';

export interface Community {
  nearbyRiders(): Promise<NearbyRider[]>;
  blockedRiders(): Promise<RiderCard[]>;
  setBlocked(id: string, blocked: boolean): Promise<unknown>;
}

export function createCommunity({ net, position }: Basics & { position: Position }): Community {
  const { api, requireServer } = net;
  return {
    async nearbyRiders() {
      await requireServer();
      const { fix } = position.store.getState();
      return fix ? api(communityApi.nearby, { body: { lat: fix.lat, lon: fix.lon } }) : [];
    },
    blockedRiders: () => requireServer().then(() => api(communityApi.blocked)),
    setBlocked: (id, blocked) =>
      api(blocked ? communityApi.block : communityApi.unblock, { params: { id } }),
  };
}
