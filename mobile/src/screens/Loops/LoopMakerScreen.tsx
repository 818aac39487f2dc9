import { useMemo, useState, type ReactElement } from 'react';
import { toLatLon, type LatLon } from '@dustline/core/geo/point';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Panel, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { FailureBanner } from '../../components/kit/States';
import { SosButton } from '../../components/live/SosButton';
import { CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { discMarker } from '../../components/map/discMarker';
import { LayerButton } from '../../components/map/LayerButton';
import { MapHeader } from '../../components/map/MapHeader';
import { MapOverlay } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { outlinedLines, routeLines } from '../../components/map/sceneLines';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { mayReplaceDraft } from '../../components/route/draftQuestions';
import { colors, markerLayers, sizes, space } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useHeight } from '../../hooks/useHeight';
import { useLoaded } from '../../hooks/useLoaded';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { wishesSummary } from './loopChoices';
import { LoopFacts } from './LoopFacts';
import { LoopWishesSheet } from './LoopWishesSheet';
import { useLoopStart } from './useLoopStart';

/** At the scale of a whole loop they would hide its line. */
const NO_STEEP_MARKS = Infinity;

export function LoopMakerScreen({ navigation }: ScreenProps<'LoopMaker'>): ReactElement {
  const session = useSession();
  const units = useUnits();
  const wishes = useFeature('loops');
  const start = useLoopStart();
  const [showsWishes, setShowsWishes] = useState(true);
  const [asked, setAsked] = useState<{ from: LatLon; seed: number }>();
  const [chosen, choose] = useState(0);
  const [panelHeight, measurePanel] = useHeight();
  const [opening] = useState(() => session.map.store.getState().viewport);

  const found = useLoaded(
    JSON.stringify(asked),
    async () => asked && session.loops.findLoops(asked.from, asked.seed),
  );
  const isBusy = !!asked && found.loading;
  // The last loops would stand under a title that they were not found for.
  const offer = found.error ? undefined : found.value;
  const loop = offer?.loops.at(chosen);
  const route = useMemo(
    () => offer && loop && session.loops.loopAsRoute(loop, offer.request),
    [session, offer, loop],
  );
  const lines = useMemo(() => {
    const all = (offer?.loops ?? []).map(({ geometry }, i) => ({
      id: `loop-${i}`,
      points: geometry,
    }));
    return [
      ...outlinedLines(all, colors.secondary, 'track'),
      ...(route ? routeLines(route, NO_STEEP_MARKS) : []),
    ];
  }, [offer, route]);
  const camera = useMemo(() => {
    const padding = {
      ...CONTROLS_PADDING,
      top: 2 * sizes.control,
      bottom: panelHeight + sizes.control + space.sm,
    };
    return loop
      ? fitLine(loop.geometry, padding)
      : opening && { ...opening, centre: asked?.from ?? opening.centre };
  }, [loop, panelHeight, opening, asked]);
  const startAt = loop && !isBusy ? toLatLon(loop.geometry[0]) : asked?.from;
  const markers = startAt && [
    discMarker(
      { id: 'loop-start', at: startAt, label: 'Start and finish', zIndex: markerLayers.waypoint },
      { icon: 'flag' },
    ),
  ];

  function ask(from = start.place()): void {
    choose(0);
    setShowsWishes(false);
    if (from) setAsked({ from, seed: asked ? asked.seed + 1 : 0 });
  }
  const ride = useAction(async () => {
    if (!route) return;
    await session.guidance.startNavigation(route);
    navigation.replace('Navigation');
  });
  async function edit(): Promise<void> {
    if (!offer || !loop || !(await mayReplaceDraft(session))) return;
    session.loops.editLoop(loop, offer.request);
    navigation.navigate('Planner');
  }

  return (
    <>
      <RideMap
        lines={lines}
        markers={markers}
        camera={camera}
        onPress={loop ? undefined : (at) => ask(start.moveTo(at))}
      />
      <MapOverlay
        header={
          <MapHeader title={wishesSummary(wishes, units)}>
            <RoundButton
              small
              icon="options"
              label="Length, profile and direction"
              onPress={() => setShowsWishes(true)}
            />
          </MapHeader>
        }
        notices={<OfflineIndicator />}
        controls={
          <>
            <LayerButton />
            <SosButton />
          </>
        }
      >
        <Panel gap="sm" onLayout={measurePanel}>
          <FailureBanner tone="error" {...found} />
          <FailureBanner tone="error" {...ride} retry={ride.run} />
          {offer && loop ? (
            <>
              {offer.loops.length > 1 && (
                <Chips
                  label="Loops"
                  options={offer.loops.map((_, value) => ({ value, label: `Loop ${value + 1}` }))}
                  value={chosen}
                  onChange={choose}
                />
              )}
              <LoopFacts loop={loop} offer={offer} />
              <Row gap="sm">
                <Button
                  tone="secondary"
                  label="Again"
                  icon="refresh"
                  busy={isBusy}
                  onPress={() => ask()}
                />
                <Button tone="secondary" label="Edit" disabled={isBusy} onPress={edit} />
                <Button
                  grow
                  label="Ride"
                  icon="navigate"
                  busy={ride.busy}
                  disabled={isBusy}
                  onPress={ride.run}
                />
              </Row>
            </>
          ) : (
            <>
              {offer && !isBusy && !found.error && (
                <AppText role="status" variant="row" centred>
                  {offer.isFromPack
                    ? 'Your pack holds no loop of this length from here'
                    : 'No loop of this length was found from here'}
                </AppText>
              )}
              <AppText color="secondary" centred>
                Tap the map to choose a start.
              </AppText>
              <Button
                icon="options"
                label={isBusy ? 'Finding loops…' : 'Choose a length'}
                busy={isBusy}
                onPress={() => setShowsWishes(true)}
              />
            </>
          )}
        </Panel>
      </MapOverlay>
      {showsWishes && (
        <LoopWishesSheet
          onClose={() => setShowsWishes(false)}
          onFind={({ avoid, ...next }) => {
            session.routing.store.setState({ avoid });
            session.loops.store.setState(next);
            ask();
          }}
        >
          {start.chips}
        </LoopWishesSheet>
      )}
    </>
  );
}
