import { useMemo, useState, type ReactElement } from 'react';
import { toLinePoint, type LatLon } from '@dustline/core/geo/point';
import { plannedLineOf } from '@dustline/core/planner/plannedLine';
import { addBend, insertStop, type PassedPoint } from '@dustline/core/planner/edits';
import { legsOf } from '@dustline/core/planner/plan';
import { RoundButton } from '../../components/kit/RoundButton';
import { closeUp, CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { CoverageNotice } from '../../components/map/CoverageNotice';
import { LayerButton } from '../../components/map/LayerButton';
import { MapHeader } from '../../components/map/MapHeader';
import { MapOverlay } from '../../components/map/MapOverlay';
import { RideMap } from '../../components/map/RideMap';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { PoiButton } from '../../components/places/PoiButton';
import { SearchButton } from '../../components/places/SearchButton';
import { usePlaceMarkers } from '../../components/places/usePlaceMarkers';
import { askToSave } from '../../components/route/draftQuestions';
import { FailedLegsBanner } from '../../components/route/FailedLegsBanner';
import { SosButton } from '../../components/live/SosButton';
import { sizes } from '../../config/theme';
import { useFeature, useRider, useSession, type Session } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import type { SceneCamera } from '../../platform/mapScene';
import { draftLines } from './draftLines';
import { moveSelected, plannerMarkers, type Selection } from './plannerMarkers';
import { PlanPanel } from './PlanPanel';
import { SelectionPanel } from './SelectionPanel';
import { usePlannerLandmarks } from './usePlannerLandmarks';
import { directionArrows } from '../../components/map/directionArrows';
import { dirtMarks } from '../../components/map/sceneLines';
import { suggestName } from '@dustline/core/planner/suggestedName';
import { useLoaded } from '../../hooks/useLoaded';

const PADDING = { ...CONTROLS_PADDING, bottom: 5.25 * sizes.control };

function cameraOnDraft(session: Session): SceneCamera | undefined {
  const { plan, shapes } = session.planner.store.getState();
  const { stops } = plan;
  if (stops.length < 2) return stops[0] ? closeUp(stops[0]) : session.map.store.getState().viewport;
  const line = legsOf(plan, shapes).flatMap(({ shape }) => shape.geometry);
  return fitLine([...line, ...stops.map(toLinePoint)], PADDING);
}

export function PlannerScreen({ navigation }: ScreenProps<'Planner'>): ReactElement {
  const session = useSession();
  const { defaultColor, gradeThresholdPct } = useRider();
  const { plan, shapes, name, color = defaultColor } = useFeature('planner');
  const [camera, setCamera] = useState(() => cameraOnDraft(session));
  const [selection, select] = useState<Selection>();

  const legs = useMemo(() => legsOf(plan, shapes), [plan, shapes]);
  const planned = useMemo(() => plannedLineOf(plan, shapes), [plan, shapes]);
  const lines = useMemo(
    () => [
      ...draftLines({ ...planned, color }, gradeThresholdPct),
      dirtMarks(planned.geometry, planned.guide),
    ],
    [planned, color, gradeThresholdPct],
  );
  const places = usePlaceMarkers();
  const landmarks = usePlannerLandmarks();
  const arrows = useMemo(() => directionArrows(planned.geometry, color), [planned, color]);
  const markers = useMemo(
    () => [
      arrows,
      landmarks,
      ...places,
      ...plannerMarkers(session, plan.stops, legs, selection, select),
    ],
    [arrows, landmarks, places, plan, legs, selection, session],
  );

  const onMapPress = (at: LatLon): void => {
    if (!selection) return session.planner.appendStop(at);
    const { index, bend, awaiting } = selection;
    if (awaiting === 'bend') return session.planner.editStops((stops) => addBend(stops, index, at));
    if (awaiting === 'move') moveSelected(session, selection, at);
    if (awaiting === 'insert')
      session.planner.editStops((stops) => insertStop(stops, legs, index, at));
    select(awaiting && { index, bend });
  };
  const placeActions = {
    onShow: (place: LatLon) => setCamera(closeUp(place)),
    onAddWaypoint(place: PassedPoint) {
      session.planner.visitPlace(place);
      select(undefined);
      setCamera(cameraOnDraft(session));
    },
  };
  const suggested = useLoaded(plan.stops.map(({ lat, name }) => [lat, name]).join(), () =>
    suggestName(name ? [] : plan.stops, (at) =>
      session.places.searchPlaces('town', at).catch(() => []),
    ),
  );
  const save = async (): Promise<void> => {
    if (await askToSave(session, suggested.loading ? undefined : suggested.value))
      navigation.popTo('Tabs', { screen: 'Routes' });
  };

  return (
    <>
      <RideMap lines={lines} markers={markers} camera={camera} onPress={onMapPress} />
      <MapOverlay
        header={
          <MapHeader title={name || 'Plan a route'}>
            <SearchButton small {...placeActions} />
          </MapHeader>
        }
        notices={
          <>
            <OfflineIndicator />
            <CoverageNotice />
          </>
        }
        corner={
          plan.stops.length > 1 &&
          !selection && (
            <RoundButton
              icon="list"
              label="Waypoints"
              onPress={() => navigation.navigate('Waypoints')}
            />
          )
        }
        controls={
          <>
            <LayerButton />
            <PoiButton line={legs.length > 0 ? planned.geometry : undefined} {...placeActions} />
            <SosButton />
          </>
        }
      >
        <FailedLegsBanner
          legs={legs.map(({ shape }) => shape)}
          onRetry={session.planner.retryFailedLegs}
        />
        {selection ? (
          <SelectionPanel plan={plan} selection={selection} select={select} />
        ) : (
          <PlanPanel line={planned} settling={legs.some(({ settled }) => !settled)} onSave={save} />
        )}
      </MapOverlay>
    </>
  );
}
