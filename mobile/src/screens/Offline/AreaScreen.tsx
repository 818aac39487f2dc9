import { useMemo, useState, type ReactElement } from 'react';
import { boundsAround, type Bounds } from '@dustline/core/geo/bounds';
import { distanceM, toLinePoint, travel, type LatLon } from '@dustline/core/geo/point';
import { middleOf } from '@dustline/core/map/regionView';
import { cornersOf, withCornerAt } from '@dustline/core/offline/box';
import { isTooLarge } from '@dustline/core/offline/packShape';
import { formatDistance } from '@dustline/core/text/units';
import { useAppFrame } from '../../components/kit/AppFrame';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Card, Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { SosButton } from '../../components/live/SosButton';
import { discMarker } from '../../components/map/discMarker';
import { MapHeader } from '../../components/map/MapHeader';
import { MapOverlay } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { outlinedLines } from '../../components/map/sceneLines';
import { useSidePanel } from '../../components/map/useSidePanel';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { colors, sizes } from '../../config/theme';
import { useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { metresPerPointIn } from '../../platform/mapScene';
import type { MapState } from '../../stores/mapStore';
import { AreaSheet } from './AreaSheet';

const CORNER_NAMES = ['North-west', 'North-east', 'South-east', 'South-west'];
/** From the middle of a first box to its sides: room for a day's riding, and not a whole country. */
const FIRST_REACH_M = { least: 10_000, most: 100_000 };

/** The map that the controls leave clear. They stand below it, or in landscape to its left. */
function openMapOf({ width, height }: { width: number; height: number }, side?: number) {
  const { control } = sizes;
  const right = control;
  const [top, bottom, left] = side
    ? [control, control, side + control]
    : [2 * control, 5 * control, control];
  return {
    padding: { top, right, bottom, left },
    /** Half the width of the square that fits. */
    reachPoints: Math.max(control, Math.min(width - left - right, height - top - bottom) / 2),
  };
}

function firstBox({ viewport, region }: MapState, reachPoints: number): Bounds {
  const { least, most } = FIRST_REACH_M;
  const reachM = viewport ? reachPoints * metresPerPointIn(viewport) : least;
  const centre = viewport?.centre ?? (region ? middleOf(region) : { lat: 0, lon: 0 });
  return boundsAround(centre, Math.max(least, Math.min(most, reachM)));
}

/** Draws the box of an area to download. */
export function AreaScreen({ navigation }: ScreenProps<'Area'>): ReactElement {
  const { map } = useSession();
  const units = useUnits();
  const side = useSidePanel();
  const { padding, reachPoints } = openMapOf(useAppFrame(), side);
  const [box, setBox] = useState(() => firstBox(map.store.getState(), reachPoints));
  const [camera] = useState({ bounds: box, padding });
  const [name, setName] = useState('');
  const [choosing, setChoosing] = useState(false);

  const scene = useMemo(() => {
    const corners = cornersOf(box);
    const points = [...corners, corners[0]].map(toLinePoint);
    return {
      lines: outlinedLines([{ id: 'area', points }], colors.accent, 'track'),
      markers: corners.map((at, i) => {
        const onDragEnd = (to: LatLon): void => setBox(withCornerAt(box, to, i));
        const marker = { id: `corner-${i}`, at, label: `${CORNER_NAMES[i]} corner`, onDragEnd };
        return discMarker(marker, { icon: 'move', ground: 'accent', ink: 'ink' });
      }),
    };
  }, [box]);

  function boxTheView(): void {
    const { viewport } = map.store.getState();
    if (!viewport) return;
    const pointM = metresPerPointIn(viewport);
    const above = travel(viewport.centre, 0, (pointM * (padding.bottom - padding.top)) / 2);
    const middle = travel(above, 90, (pointM * (padding.left - padding.right)) / 2);
    setBox(boundsAround(middle, pointM * reachPoints));
  }

  const [northWest, northEast, southEast] = cornersOf(box);
  const sides = [northWest, southEast].map((corner) =>
    formatDistance(distanceM(corner, northEast), units),
  );
  const tooLarge = isTooLarge(box);
  return (
    <>
      <RideMap
        {...scene}
        showsCoverage
        camera={camera}
        onPress={(at) => setBox(withCornerAt(box, at))}
      />
      <MapOverlay
        header={
          <>
            <MapHeader title="Download an area" />
            {!!side && (
              <Column>
                <OfflineIndicator />
              </Column>
            )}
          </>
        }
        notices={!side && <OfflineIndicator />}
      >
        <Column gap="sm">
          <Row>
            <RoundButton captioned icon="scan" label="Box this view" onPress={boxTheView} />
            <Column grow />
            <SosButton />
          </Row>
          <Card gap="sm">
            <AppText variant="row" color={tooLarge ? 'warning' : 'text'} aria-live="polite">
              {tooLarge ? 'Too large for one area' : sides.join(' × ')}
            </AppText>
            <AppText variant="caption" color="secondary">
              Tap to place a corner, or hold it and drag.
            </AppText>
            <Button label="See the size" disabled={tooLarge} onPress={() => setChoosing(true)} />
          </Card>
        </Column>
      </MapOverlay>
      {choosing && (
        <AreaSheet
          box={box}
          name={name}
          onTyped={setName}
          onClose={() => setChoosing(false)}
          onStarted={() => navigation.popTo('Storage')}
        />
      )}
    </>
  );
}
