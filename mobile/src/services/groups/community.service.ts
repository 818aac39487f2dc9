import { communityApi, type NearbyRider } from '@dustline/core/api/community';
import type { Basics } from '../basics';
import type { Position } from '../position/position.service';

export function createCommunity({ net, position }: Basics & { position: Position }) {
  const { api, onlineApi, requireServer } = net;
  return {
    async nearbyRiders(): Promise<NearbyRider[]> {
      await requireServer();
      const { fix } = position.store.getState();
      return fix ? api(communityApi.nearby, { body: { lat: fix.lat, lon: fix.lon } }) : [];
    },
    blockedRiders: () => onlineApi(communityApi.blocked),
    setBlocked: (id: string, blocked: boolean) =>
      api(blocked ? communityApi.block : communityApi.unblock, { params: { id } }),
  };
}
