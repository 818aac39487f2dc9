import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { partColor } from '@dustline/core/collection/days';
import { cutPlace, tappedCuts } from '@dustline/core/collection/trail';
import type { LatLon } from '@dustline/core/geo/point';
import { withSuffix } from '@dustline/core/library/versions';
import { hasLength } from '@dustline/core/planner/plannedLine';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Column, Panel, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { AwaitedScreen } from '../../components/kit/States';
import { SosButton } from '../../components/live/SosButton';
import { CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { discMarker } from '../../components/map/discMarker';
import { LayerButton } from '../../components/map/LayerButton';
import { MapHeader } from '../../components/map/MapHeader';
import { MapOverlay } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { colors, markerLayers, sizes } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import type { Source } from '../../services/planner/days.service';
import { placeOn, stretchLines } from './trailScene';

const PADDING = { ...CONTROLS_PADDING, bottom: 5.25 * sizes.control };
const NUDGES_PER_ROUTE = 50;
const SHORTEST_NUDGE_M = 40;
const CUTS = [
  { value: 'split', label: 'Split', prompt: 'Tap the line where it should be split' },
  { value: 'start', label: 'Trim start', prompt: 'Tap the line where it should start' },
  { value: 'end', label: 'Trim end', prompt: 'Tap the line where it should end' },
] as const;
type Cut = (typeof CUTS)[number]['value'];

function CutRoute({ source }: { source: Source }): ReactElement {
  const navigation = useNavigation<ScreenProps<'CutRoute'>['navigation']>();
  const { days, notices } = useSession();
  const units = useUnits();
  const { route, trail } = source;
  const { lengthM } = trail.line;
  const [camera] = useState(() => fitLine(route.geometry, PADDING));
  const [cut, setCut] = useState<Cut>('split');
  const [cutsM, setCutsM] = useState<Partial<Record<Cut, number>>>({});
  /** Where the line comes by the last tap. */
  const [passesM, setPassesM] = useState<number[]>([]);

  const { split: splitM = 0, start: startM = 0, end: endM = lengthM } = cutsM;
  const isSplit = cut === 'split';
  const keptM = isSplit ? [splitM, lengthM - splitM] : [endM - startM];
  const isChosen = isSplit ? cutsM.split !== undefined : keptM[0] < lengthM;
  const isSound = isChosen && keptM.every((distanceM) => hasLength({ distanceM }));
  const atM = cutsM[cut] ?? { split: lengthM / 2, start: 0, end: lengthM }[cut];
  const moveTo = (toM: number): void => setCutsM({ ...cutsM, [cut]: toM });
  const nudge = (way: number): void =>
    moveTo(cutPlace(trail, atM + way * Math.max(SHORTEST_NUDGE_M, lengthM / NUDGES_PER_ROUTE)));
  const onPress = (at: LatLon): void => {
    const found = tappedCuts(trail, at);
    setPassesM(found);
    moveTo(found[cut === 'end' ? found.length - 1 : 0]);
  };

  const lines = useMemo(() => {
    const stretches = isSplit
      ? [
          { fromM: splitM, toM: lengthM, color: partColor(route.color, splitM && 1) },
          { fromM: 0, toM: splitM, color: route.color },
        ]
      : [
          { fromM: 0, toM: lengthM, color: colors.quiet },
          { fromM: startM, toM: endM, color: route.color },
        ];
    return stretchLines(trail, stretches, 'route');
  }, [trail, route, isSplit, splitM, startM, endM, lengthM]);
  const markers = useMemo(() => {
    const marks = [
      { label: 'Start', atM: isSplit ? 0 : startM, icon: 'play' },
      { label: 'Finish', atM: isSplit ? lengthM : endM, icon: 'flag' },
      ...(isSplit && splitM ? ([{ label: 'Split', atM: splitM, icon: 'cut' }] as const) : []),
    ] as const;
    return marks.map(({ label, atM, icon }) =>
      discMarker(
        { id: label, label, at: placeOn(trail, atM), zIndex: markerLayers.waypoint },
        { icon },
      ),
    );
  }, [trail, isSplit, splitM, startM, endM, lengthM]);

  const save = useAction(async () => {
    if (isSplit) {
      navigation.replace('Collection', { collectionId: await days.saveSplit(source, splitM) });
    } else {
      const name = withSuffix(route.name, ' (trimmed)');
      navigation.replace('RouteDetail', {
        routeId: await days.savePart(source, name, startM, endM),
      });
    }
    notices.showNotice('Saved. The original stays as it was.', { tone: 'success' });
  });

  const lengths = keptM.map((metres) => formatDistance(metres, units));
  const outcome = isSplit
    ? lengths.join(', then ')
    : `Keeps ${lengths[0]} of ${formatDistance(lengthM, units)}`;
  const pass = passesM.indexOf(atM);
  return (
    <>
      <RideMap lines={lines} markers={markers} camera={camera} onPress={onPress} />
      <MapOverlay
        header={<MapHeader title={route.name} />}
        notices={
          passesM.length > 1 &&
          pass >= 0 && (
            <Banner
              text={`The route comes by here ${passesM.length} times.`}
              action={{
                label: 'Other pass',
                onPress: () => moveTo(passesM[(pass + 1) % passesM.length]),
              }}
            />
          )
        }
        controls={
          <>
            <LayerButton />
            <SosButton />
          </>
        }
      >
        {save.error && <Banner tone="error" text={save.error} />}
        <Panel>
          <Chips label="What to do" options={CUTS} value={cut} onChange={setCut} />
          <Row gap="sm">
            <RoundButton
              small
              repeats
              icon="chevron-back"
              label="Towards the start"
              onPress={() => nudge(-1)}
            />
            <Column grow>
              <AppText role="status" variant="row" color={isSound ? 'text' : 'highlight'} centred>
                {isSound
                  ? outcome
                  : isChosen
                    ? 'That leaves nothing to ride'
                    : CUTS.find(({ value }) => value === cut)?.prompt}
              </AppText>
            </Column>
            <RoundButton
              small
              repeats
              icon="chevron-forward"
              label="Towards the finish"
              onPress={() => nudge(1)}
            />
          </Row>
          <Button
            icon="cut"
            label={isSplit ? 'Split here' : 'Save trimmed route'}
            disabled={!isSound}
            busy={save.busy}
            onPress={save.run}
          />
        </Panel>
      </MapOverlay>
    </>
  );
}

export function CutRouteScreen({ route: { params } }: ScreenProps<'CutRoute'>): ReactElement {
  const { loadSource } = useSession().days;
  const source = useLoaded(params.routeId, () => loadSource([{ id: params.routeId }]));
  if (!source.value) return <AwaitedScreen title="Split or trim" {...source} />;
  return <CutRoute source={source.value} />;
}
