import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { boundsAround, type Bounds } from '@dustline/core/geo/bounds';
import { distanceM, toLinePoint, type LatLon } from '@dustline/core/geo/point';
import { cornersOf, withCornerAt } from '@dustline/core/offline/box';
import { isTooLarge } from '@dustline/core/offline/packShape';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Card, Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { Sheet } from '../../components/kit/Sheet';
import { SosButton } from '../../components/live/SosButton';
import { CoverageNotice } from '../../components/map/CoverageNotice';
import { discMarker } from '../../components/map/discMarker';
import { MapOverlay, MapTitle, TitleCapsule } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { outlinedLines } from '../../components/map/sceneLines';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { colors, sizes } from '../../config/theme';
import { useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { metresPerPointIn } from '../../platform/mapScene';
import type { MapState } from '../../stores/mapStore';
import { AreaForm } from './AreaForm';

const CORNER_NAMES = ['North-west', 'North-east', 'South-east', 'South-west'];
/** From the middle of a first box to its sides: room for a day's riding, and not a whole country. */
const FIRST_REACH_M = { least: 10_000, most: 100_000 };
const SHARE_OF_VIEW = 0.75;
const PADDING = {
  top: 2 * sizes.control,
  right: sizes.control,
  bottom: 5 * sizes.control,
  left: sizes.control,
};

function boxInView(
  { viewport = { centre: { lat: 0, lon: 0 }, zoom: 0 } }: MapState,
  acrossPoints: number,
  { least, most } = { least: 0, most: Infinity },
): Bounds {
  const reachM = (SHARE_OF_VIEW * acrossPoints * metresPerPointIn(viewport)) / 2;
  return boundsAround(viewport.centre, Math.max(least, Math.min(most, reachM)));
}

/** Draws the box of an area to download. */
export function AreaScreen({ navigation }: ScreenProps<'Area'>): ReactElement {
  const { map } = useSession();
  const units = useUnits();
  const { width, height } = useWindowDimensions();
  const across = Math.min(width, height / 2);
  const [box, setBox] = useState(() => boxInView(map.store.getState(), across, FIRST_REACH_M));
  const [camera, setCamera] = useState({ bounds: box, padding: PADDING });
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
    const bounds = boxInView(map.store.getState(), across);
    setBox(bounds);
    if (!isTooLarge(bounds)) setCamera({ bounds, padding: PADDING });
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
            <RoundButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
            <TitleCapsule>
              <MapTitle>Download an area</MapTitle>
            </TitleCapsule>
          </>
        }
        notices={
          <>
            <OfflineIndicator />
            <CoverageNotice />
          </>
        }
      >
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
            Hold and drag a corner, or tap where it should go.
          </AppText>
          <Button label="See the size" disabled={tooLarge} onPress={() => setChoosing(true)} />
        </Card>
      </MapOverlay>
      {choosing && (
        <Sheet title="Offline area" onClose={() => setChoosing(false)}>
          <AreaForm
            box={box}
            typedName={name}
            onTyped={setName}
            onStarted={() => navigation.popTo('Storage')}
          />
        </Sheet>
      )}
    </>
  );
}
