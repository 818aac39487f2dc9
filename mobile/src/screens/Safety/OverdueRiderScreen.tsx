import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLinePoint } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import type { OverdueCase } from '@dustline/core/live/overdue';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/States';
import { CoordinatesCard } from '../../components/live/sos/CoordinatesCard';
import { closeUp, fitLine } from '../../components/map/cameras';
import { discMarker } from '../../components/map/discMarker';
import { RideMap } from '../../components/map/RideMap';
import { outlinedLines } from '../../components/map/sceneLines';
import { markerLayers, radius, sizes } from '../../config/theme';
import { useNow } from '../../hooks/useNow';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import { useCockpit } from '../Riders/shared/useCockpit';

function SearchMap({ name, route, place }: OverdueCase): ReactElement {
  const scene = useMemo(() => {
    const points = decodeLine(route?.polyline ?? '');
    const marker = { id: 'overdue', label: `${name}, last position`, zIndex: markerLayers.rider };
    return {
      lines: route ? outlinedLines([{ id: 'planned', points }], route.color, 'route') : [],
      markers: place
        ? [discMarker({ ...marker, at: place }, { icon: 'alarm', ground: 'warning', ink: 'ink' })]
        : [],
      camera:
        place && !route
          ? closeUp(place)
          : fitLine(place ? [...points, toLinePoint(place)] : points),
    };
  }, [name, route, place]);
  return (
    <View aria-hidden style={styles.map}>
      <RideMap preview {...scene} />
    </View>
  );
}

function Search({ rider }: { rider: OverdueCase }): ReactElement {
  const { guidance } = useSession();
  const { userId, scopeId, name, dueAt, route } = rider;
  const now = useNow();
  const units = useUnits();
  const openCockpit = useCockpit();
  const linked = useFeature('net', (state) => state.linked);
  const live = useFeature('live', ({ positions }) => positions[scopeId]?.[userId]);
  const place = useMemo(
    () => (live ? { ...live, t: live.ts, batteryPct: live.batteryPct ?? null } : rider.place),
    [live, rider.place],
  );
  return (
    <Screen
      title="Overdue"
      footer={
        place && (
          <Button
            icon="navigate"
            label="Navigate to last position"
            onPress={() =>
              openCockpit(guidance.navigateTo({ ...place, name: `${name}’s last position` }))
            }
          />
        )
      }
    >
      <Banner
        tone="warning"
        text={`${name} meant to be back by ${formatTimeOfDay(dueAt, now)}, and has not checked in.`}
      />
      {!linked && <Banner text="You have no signal, so they may have turned up since." />}
      {(place ?? route) && <SearchMap {...rider} place={place} />}
      {place ? (
        <CoordinatesCard name={name} place={place} />
      ) : (
        <ListRow icon="help" title="No position" detail="They have shared none with your riders." />
      )}
      {typeof place?.batteryPct === 'number' && (
        <ListRow icon="battery-half" title="Phone battery then" detail={`${place.batteryPct}%`} />
      )}
      {route && (
        <ListRow
          icon="trail-sign"
          title="Planned route"
          detail={`${route.name} · ${formatDistance(route.distanceM, units)}`}
        />
      )}
      <AppText color="quiet">
        Dustline does not contact emergency services. Try to reach them, and if you cannot, call the
        emergency number.
      </AppText>
    </Screen>
  );
}

export function OverdueRiderScreen({ route }: ScreenProps<'OverdueRider'>): ReactElement {
  const rider = useFeature('safety', ({ overdueRiders }) =>
    overdueRiders.find(({ userId }) => userId === route.params.userId),
  );
  if (rider) return <Search rider={rider} />;
  return (
    <Screen title="Overdue">
      <EmptyState
        icon="information-circle"
        title="This alert is over"
        detail="They have checked in, set a later time, or no longer share a group with you."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    height: sizes.mapPreview,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
