import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import { toLinePoint } from '@dustline/core/geo/point';
import { spotsOf, type Block } from '@dustline/core/navigation/blocks';
import { CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { discMarker } from '../../components/map/discMarker';
import { RideMap } from '../../components/map/RideMap';
import { outlinedLines } from '../../components/map/sceneLines';
import { useRouteScene } from '../../components/map/useRouteScene';
import { useTrackLines } from '../../components/recording/useTrackLines';
import { useRiderMarkers } from '../../components/live/useRiderMarkers';
import { colors, markerLayers } from '../../config/theme';
import { useFollowedRoute } from '../../hooks/useRoutes';
import { useFeature } from '../../hooks/useSession';
import type { SceneCamera, SceneLine, SceneMarker } from '../../platform/mapScene';
import { cockpitCamera } from './cockpitCamera';

interface CockpitMapProps {
  screen?: LayoutRectangle;
  opening?: LayoutRectangle;
  following: boolean;
  onPan: () => void;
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

function useCamera({ screen, opening, following }: CockpitMapProps): SceneCamera | undefined {
  const { journey, outlook, northUp } = useFeature('guidance');
  const route = useFollowedRoute();
  const isFocused = useIsFocused();
  const wanted = useMemo(
    () =>
      journey?.fix && outlook && screen && opening
        ? cockpitCamera({
            at: journey.fix,
            motion: journey.motion,
            instruction: outlook.instruction,
            northUp,
            screen,
            opening,
          })
        : route && fitLine(route.geometry, CONTROLS_PADDING),
    [journey, outlook, route, northUp, screen, opening],
  );
  const [held, setHeld] = useState(wanted);
  if (following && isFocused && held !== wanted) setHeld(wanted);
  return held;
}

export function CockpitMap(props: CockpitMapProps): ReactElement {
  const route = useRouteScene(useFollowedRoute());
  const detour = useDetourScene();
  const track = useTrackLines();
  const riders = useRiderMarkers();
  const lines = useMemo(
    () => [...track, ...route.lines, ...detour.lines],
    [route.lines, detour.lines, track],
  );
  const markers = useMemo(
    () => [...route.markers, ...detour.markers, ...riders],
    [route.markers, detour.markers, riders],
  );
  return <RideMap lines={lines} markers={markers} camera={useCamera(props)} onPan={props.onPan} />;
}
