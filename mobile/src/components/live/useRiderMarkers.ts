import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { LatLon } from '@dustline/core/geo/point';
import { presenceOf } from '@dustline/core/live/presence';
import { currentMessages } from '@dustline/core/live/quickMessages';
import { placedRiders, type PlacedRider } from '@dustline/core/live/roster';
import { isCrew, memberOf } from '@dustline/core/live/scopes';
import { formatRiderState } from '@dustline/core/crew/gapWording';
import { useNow } from '../../hooks/useNow';
import { useActiveScopes, useShownCases } from '../../hooks/useScopes';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import { clustered, type MarkerGroup } from '../map/clusters';
import { useOpenPlace } from '../places/useOpenPlace';
import { ROLE_TAGS } from './looks';
import {
  messageMarker,
  ownBadgeMarker,
  riderClusterMarker,
  riderMarker,
  sosMarker,
} from './riderMarkers';

const CROWD_SIZE = 12;
// A crowd merges widely enough for the route to show between. A few merge only where they overlap.
const CLUSTERING = {
  crowd: { radius: 110, maxZoom: 16 },
  few: { radius: 40, maxZoom: 15, minPoints: 3 },
};

type RiderMarker = SceneMarker | (MarkerGroup & { places: LatLon[] });

/**
 * The riders and quick messages of one group or event, or of them all, and every open SOS.
 * `soughtId` is a rider who stays on the map however long they have been silent.
 */
export function useRiderMarkers(scopeId?: string, soughtId?: string): RiderMarker[] {
  const openPlace = useOpenPlace();
  const session = useSession();
  const now = useNow();
  const focused = useIsFocused();
  const riderId = useRider().id;
  const active = useActiveScopes();
  const scopes = useMemo(
    () => active.filter(({ id }) => id === (scopeId ?? id)),
    [active, scopeId],
  );
  const positions = useFeature('live', (state) => (focused ? state.positions : undefined));
  const messages = useFeature('quickMessages', (state) => state.messages);
  const cases = useShownCases();
  const ownBadge = scopes
    .map((scope) => ROLE_TAGS[memberOf(scope, riderId)?.role ?? 'member'])
    .find(Boolean);
  const fix = useFeature('position', (state) => (focused && ownBadge ? state.fix : undefined));

  return useMemo(() => {
    const riders = placedRiders(scopes, positions ?? {}).filter(
      ({ position: { userId, ts } }) =>
        userId !== riderId && (userId === soughtId || presenceOf(ts, now) !== 'hidden'),
    );
    const crowded = riders.length > CROWD_SIZE;
    const isSilent = ({ position }: PlacedRider): boolean =>
      presenceOf(position.ts, now) !== 'live';
    const standsAlone = ({ member: { userId, role } }: PlacedRider): boolean =>
      isCrew(role) || userId === soughtId || cases.some(({ alert }) => alert?.senderId === userId);

    function open({ member, position }: PlacedRider): void {
      const { userId: id, lat, lon } = position;
      const gap = { position, aheadM: session.gaps.store.getState().aheadM[id] };
      const here = session.position.store.getState().fix;
      const note = formatRiderState(gap, here, session.rider().units, session.runtime.now());
      openPlace({ id, kind: 'rider', name: member.displayName, lat, lon, note });
    }
    const markerOf = (rider: PlacedRider): SceneMarker =>
      riderMarker(rider.member, rider.position, {
        silent: isSilent(rider),
        crowded,
        sought: rider.member.userId === soughtId,
        onPress: () => open(rider),
      });
    // Apart, so that no silent rider is lost in a count of live ones.
    const groups = [false, true].map((silent) => {
      const alike = riders.filter((rider) => !standsAlone(rider) && isSilent(rider) === silent);
      const places = alike.map(({ position }) => position);
      const group = clustered(
        places,
        {
          markerOf: (_, index) => markerOf(alike[index]),
          clusterOf: (cluster) => riderClusterMarker(cluster, silent),
        },
        crowded ? CLUSTERING.crowd : CLUSTERING.few,
      );
      return { ...group, places };
    });
    return [
      ...groups,
      ...riders.filter(standsAlone).map(markerOf),
      ...currentMessages(messages).flatMap((message) =>
        message.position && scopes.some(({ id }) => id === message.scopeId)
          ? messageMarker(session, message, message.position)
          : [],
      ),
      ...cases.flatMap((sos) => (sos.place ? sosMarker(session, sos, sos.place) : [])),
      ...(fix && ownBadge ? [ownBadgeMarker(fix, ownBadge)] : []),
    ];
  }, [
    scopes,
    positions,
    riderId,
    soughtId,
    now,
    messages,
    cases,
    fix,
    ownBadge,
    session,
    openPlace,
  ]);
}
