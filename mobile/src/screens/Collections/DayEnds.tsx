import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { dayFigures } from '@dustline/core/collection/dayFigures';
import { isWorkable, usualLength } from '@dustline/core/collection/dayLength';
import {
  dayEndAt,
  partColor,
  proposeDayEnds,
  shiftedDayEnd,
  type DayEnd,
  type DayLength,
} from '@dustline/core/collection/days';
import { tappedCuts } from '@dustline/core/collection/trail';
import { sliceLine } from '@dustline/core/geo/line';
import type { LatLon } from '@dustline/core/geo/point';
import { formatCount } from '@dustline/core/text/count';
import { ActionButton } from '../../components/kit/ActionButton';
import { Banner } from '../../components/kit/Banner';
import { Column } from '../../components/kit/Layout';
import { useDiscardGuard } from '../../components/kit/useDiscardGuard';
import { fitLine } from '../../components/map/cameras';
import { discMarker } from '../../components/map/discMarker';
import { MapPage, mapPageContent, useMapPagePadding } from '../../components/map/MapPage';
import { markerLayers, sizes } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession, useUnits } from '../../hooks/useSession';
import type { Source } from '../../services/planner/days.service';
import { DayLengthPicker } from './DayLengthPicker';
import { DayRow } from './DayRow';
import { NightRow } from './NightRow';
import { placeOn, stretchLines } from './trailScene';

interface DayEndsProps {
  name: string;
  source: Source;
  overnights: Required<DayEnd>[];
  fromRegion: boolean;
  onRetry: () => void;
  onSaved: (collectionId: string) => void;
  children?: ReactNode;
}

/** Proposes where each day ends, and lets the rider shift that in the list or on the map. */
export function DayEnds(props: DayEndsProps): ReactElement {
  const { name, source, overnights, fromRegion, onRetry, onSaved, children } = props;
  const { trail, route, landmarks, failedGaps } = source;
  const { line, distances, lengthM } = trail.line;
  const { days, notices } = useSession();
  const units = useUnits();
  const padding = useMapPagePadding();
  const [camera, setCamera] = useState(() => fitLine(line, padding));
  const [length, setLength] = useState(() => usualLength(trail, 'distance', units));
  const [shifted, setShifted] = useState<DayEnd[]>();
  const proposed = useMemo(
    () => proposeDayEnds(trail, length, overnights),
    [trail, length, overnights],
  );
  const ends = shifted ?? proposed;
  const endsM = useMemo(() => [...ends.map(({ atM }) => atM), lengthM], [ends, lengthM]);
  const saving = useDiscardGuard(!!shifted);
  const save = useAction(async () => onSaved(await saving(days.saveDays(source, name, ends))));
  // Looking along a whole trail would slow its saving, so what was found stays as it is meanwhile.
  const fuel = useLoaded(`${lengthM.toFixed()} ${fromRegion} ${save.busy}`, (signal) =>
    save.busy ? new Promise<never>(() => {}) : days.findFuel(trail.sections, landmarks, signal),
  ).value;
  const figures = useMemo(() => dayFigures(trail.guide, endsM, fuel), [trail, endsM, fuel]);

  const changeLength = (next: DayLength): void => {
    if (!isWorkable(trail, next)) return notices.showNotice('That would make too many days.');
    setLength(next);
    setShifted(undefined);
  };
  const setEnd = (day: number, end: DayEnd | undefined): void =>
    end
      ? setShifted(ends.map((one, i) => (i === day ? end : one)))
      : notices.showNotice('A day must end between the nights before and after it.');
  const moveNearestEnd = (at: LatLon): void => {
    const [nearest] = tappedCuts(trail, at)
      .flatMap((cutM) => ends.map(({ atM }, day) => ({ day, cutM, apartM: Math.abs(atM - cutM) })))
      .sort((a, b) => a.apartM - b.apartM);
    if (nearest)
      setEnd(nearest.day, dayEndAt(trail, ends, nearest.day, [nearest.cutM], overnights));
  };

  const lines = useMemo(() => {
    const stretches = endsM.map((toM, day) => ({
      fromM: endsM[day - 1] ?? 0,
      toM,
      color: partColor(route.color, day),
    }));
    return stretchLines(trail, stretches, 'track');
  }, [trail, route, endsM]);
  const markers = useMemo(
    () =>
      ends.map(({ atM }, day) =>
        discMarker(
          {
            id: `night-${day}`,
            label: `End of day ${day + 1}`,
            at: placeOn(trail, atM),
            zIndex: markerLayers.waypoint,
          },
          { text: String(day + 1), size: sizes.icon },
        ),
      ),
    [trail, ends],
  );

  const retry = { label: 'Retry', onPress: onRetry };
  return (
    <MapPage
      title={name}
      map={{ lines, markers, camera, onPress: moveNearestEnd }}
      footer={
        <ActionButton
          icon="calendar"
          label={ends.length > 0 ? `Save ${endsM.length} days` : 'It fits in one day'}
          disabled={ends.length === 0}
          action={save}
        />
      }
    >
      <FlatList
        data={figures}
        contentContainerStyle={mapPageContent}
        ListHeaderComponent={
          <Column gap="sm">
            <DayLengthPicker
              length={length}
              onChange={changeLength}
              onMeasure={(measure) => changeLength(usualLength(trail, measure, units))}
            />
            {children}
            {!fromRegion && (
              <Banner
                text="The server’s places did not load, so days end only at marked places and those in your packs."
                action={retry}
              />
            )}
            {failedGaps > 0 && (
              <Banner
                tone="warning"
                text={`No way was found across ${formatCount(failedGaps, 'gap')} between the routes. A dashed line stands in.`}
              />
            )}
          </Column>
        }
        renderItem={({ item, index: day }) => (
          <Column gap="hair">
            <DayRow
              number={day + 1}
              title={`Day ${day + 1}`}
              color={partColor(route.color, day)}
              figures={item}
              onPress={() =>
                setCamera(
                  fitLine(sliceLine(line, distances, endsM[day - 1] ?? 0, endsM[day]), padding),
                )
              }
            />
            {ends[day] && (
              <NightRow
                number={day + 1}
                end={ends[day]}
                onShift={(way) => setEnd(day, shiftedDayEnd(trail, ends, day, way, overnights))}
              />
            )}
          </Column>
        )}
      />
    </MapPage>
  );
}
