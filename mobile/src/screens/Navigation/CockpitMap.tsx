import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import { toLinePoint } from '@dustline/core/geo/point';
import { spotsOf, type Block } from '@dustline/core/navigation/blocks';
import { fitLine } from '../../components/map/cameras';
import { discMarker } from '../../components/map/discMarker';
import { RideMap } from '../../components/map/RideMap';
import { outlinedLines } from '../../components/map/sceneLines';
import { useRouteScene } from '../../components/map/useRouteScene';
import { useControlsPadding } from '../../components/map/useSidePanel';
import { useTrackLines } from '../../components/recording/useTrackLines';
import { useRiderMarkers } from '../../components/live/useRiderMarkers';
import { colors, markerLayers } from '../../config/theme';
import { useFollowedRoute } from '../../hooks/useRoutes';
import { useFeature } from '../../hooks/useSession';
import type { SceneCamera, SceneLine, SceneMarker } from '../../platform/mapScene';
import { lacksCloseUp, packsWith } from '../../services/offline/packList.service';
import { cockpitCamera } from './cockpitCamera';
import { isSunDown } from '@dustline/core/map/daylight';
import { usePlaceMarkers } from '../../components/places/usePlaceMarkers';
import type { CockpitView } from './useCockpitView';

interface CockpitMapProps {
  screen?: LayoutRectangle;
  opening?: LayoutRectangle;
  view: CockpitView;
}

const blockMarker = (block: Block): SceneMarker =>
  discMarker(
    {
      id: `block-${block.id}`,
      at: spotsOf(block)[0],
      label: 'Blocked',
      zIndex: markerLayers.waypoint,
    },
    { icon: 'close', ground: 'warning', ink: 'ink' },
  );

/** The detour's way and its end, and a dashed line to wherever the rider is being pointed. */
function useDetourScene(): { lines: SceneLine[]; markers: SceneMarker[] } {
  const { journey, outlook, leg } = useFeature('guidance');
  const to = journey?.detour?.to;
  const way = useMemo(
    () => outlinedLines(leg ? [{ id: 'detour', points: leg.geometry }] : [], colors.live, 'route'),
    [leg],
  );
  const ends = useMemo(() => {
    const marker = to && {
      id: 'destination',
      at: to,
      label: to.name,
      zIndex: markerLayers.waypoint,
    };
    return marker
      ? [
          discMarker(marker, {
            icon: to.purpose === 'fuel' ? 'fuel' : 'flag',
            ground: 'live',
            ink: 'ink',
          }),
        ]
      : [];
  }, [to]);
  const blocks = journey?.blocks;
  const markers = useMemo(() => [...ends, ...(blocks ?? []).map(blockMarker)], [ends, blocks]);
  if (!journey?.fix || !outlook || !('to' in outlook.instruction)) return { lines: way, markers };
  const points = [journey.fix, outlook.instruction.to].map(toLinePoint);
  const pointer = outlinedLines([{ id: 'pointer', points, dashed: true }], colors.warning, 'track');
  return { lines: [...way, ...pointer], markers };
}

function useCamera({ screen, opening, view }: CockpitMapProps): SceneCamera | undefined {
  const { following, zoomBy, sent, noteHeading } = view;
  const { journey, outlook, northUp } = useFeature('guidance');
  const freeFix = useFeature('position', ({ fix }) => (journey ? undefined : fix));
  const at = journey?.fix ?? freeFix;
  const motion = (journey ?? freeFix)?.motion;
  const route = useFollowedRoute();
  const isFocused = useIsFocused();
  const layer = useFeature('map', (state) => state.layer);
  const isMapCoarse = useFeature(
    'packs',
    ({ packs }) => !!at && lacksCloseUp(packsWith(packs, layer), at),
  );
  const padding = useControlsPadding();
  const wanted = useMemo(
    () =>
      at && motion && screen && opening
        ? cockpitCamera({
            at,
            motion,
            instruction: outlook?.instruction,
            zoomBy,
            isMapCoarse,
            northUp,
            screen,
            opening,
          })
        : route && fitLine(route.geometry, padding),
    [at, motion, outlook, route, zoomBy, isMapCoarse, northUp, screen, opening, padding],
  );
  const [held, setHeld] = useState(wanted);
  if (following && isFocused && held !== wanted) setHeld(wanted);
  const headingDeg = (held && 'centre' in held && held.headingDeg) || 0;
  useEffect(() => noteHeading(headingDeg), [headingDeg, noteHeading]);
  return sent ?? held;
}

export function CockpitMap(props: CockpitMapProps): ReactElement {
  const followed = useFollowedRoute();
  const route = useRouteScene(followed);
  const detour = useDetourScene();
  const track = useTrackLines();
  const riders = useRiderMarkers();
  const ownPlaces = usePlaceMarkers();
  const places = followed ? route.markers : ownPlaces;
  const isNight = useFeature('position', ({ fix }) => !!fix && isSunDown(fix));
  const lines = useMemo(
    () => [...track, ...route.lines, ...detour.lines],
    [route.lines, detour.lines, track],
  );
  const markers = useMemo(
    () => [...places, ...detour.markers, ...riders],
    [places, detour.markers, riders],
  );
  return (
    <RideMap
      lines={lines}
      markers={markers}
      camera={useCamera(props)}
      dimmed={isNight}
      onPan={props.view.release}
    />
  );
}
