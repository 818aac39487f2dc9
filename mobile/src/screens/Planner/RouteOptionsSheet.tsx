import type { ReactElement } from 'react';
import { distanceM } from '@dustline/core/geo/point';
import type { PlannedLine } from '@dustline/core/planner/plannedLine';
import { reverseStops } from '@dustline/core/planner/edits';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Row } from '../../components/kit/Layout';
import { Sheet } from '../../components/kit/Sheet';
import { SwatchPicker } from '../../components/kit/SwatchPicker';
import { mayReplaceDraft } from '../../components/route/draftQuestions';
import { SurfaceCard } from '../../components/route/SurfaceCard';
import {
  appendStop,
  changeDraft,
  changePlan,
  editStops,
  startDraft,
} from '../../services/planner/planner.service';
import { usePlannerStore } from '../../stores/plannerStore';
import { useRider } from '../../stores/sessionStore';
import { PROFILES } from './choices';

interface RouteOptionsSheetProps {
  course: PlannedLine;
  onClose: () => void;
}

export function RouteOptionsSheet({ course, onClose }: RouteOptionsSheetProps): ReactElement {
  const { defaultColor } = useRider();
  const color = usePlannerStore((state) => state.color ?? defaultColor);
  const hasLine = course.waypoints.length > 1;
  const [start, ...rest] = course.waypoints;
  const ownCount = rest.filter(
    ({ legMode, profile = course.profile }) => legMode === 'smart' && profile !== course.profile,
  ).length;
  const closeAnd = (act: () => unknown) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title="Route options" onClose={onClose}>
      <AppText variant="label" color="quiet">
        Smart legs
      </AppText>
      <Chips
        label="Riding profile"
        options={PROFILES}
        value={course.profile}
        onChange={(profile) => profile !== course.profile && changePlan({ profile })}
      />
      <AppText color="secondary">
        {PROFILES.find(({ value }) => value === course.profile)?.detail}
      </AppText>
      {ownCount > 0 && (
        <Banner
          text={
            ownCount === 1
              ? 'One leg has a profile of its own.'
              : `${ownCount} legs have profiles of their own.`
          }
          action={{
            label: 'Reset',
            onPress: () =>
              editStops((stops) => stops.map((stop) => ({ ...stop, profile: undefined }))),
          }}
        />
      )}
      <AppText variant="label" color="quiet">
        Colour
      </AppText>
      <SwatchPicker
        value={color}
        onChange={(next) => next !== color && changeDraft({ color: next })}
      />
      {hasLine && (
        <>
          <Row gap="sm">
            <Button
              grow
              tone="secondary"
              icon="swap-vertical"
              label="Reverse"
              onPress={closeAnd(() => editStops(reverseStops))}
            />
            <Button
              grow
              tone="secondary"
              icon="repeat"
              label="Close loop"
              disabled={distanceM(start, rest[rest.length - 1]) === 0}
              onPress={closeAnd(() => appendStop(start))}
            />
          </Row>
          <SurfaceCard route={course} />
        </>
      )}
      {course.waypoints.length > 0 && (
        <Button
          tone="plainDanger"
          icon="trash"
          label="Start again"
          onPress={closeAnd(async () => (await mayReplaceDraft()) && startDraft())}
        />
      )}
    </Sheet>
  );
}
