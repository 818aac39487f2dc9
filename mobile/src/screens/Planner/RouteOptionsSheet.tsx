import type { ReactElement } from 'react';
import type { Course } from '@dustline/core/planner/course';
import { reverseStops } from '@dustline/core/planner/edits';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Row } from '../../components/kit/Layout';
import { Sheet } from '../../components/kit/Sheet';
import { SwatchPicker } from '../../components/kit/SwatchPicker';
import { mayReplaceDraft } from '../../components/route/draftQuestions';
import { SurfaceCard } from '../../components/route/SurfaceCard';
import {
  appendStop,
  changePlan,
  editStops,
  startDraft,
} from '../../services/planner/planner.service';
import { usePlannerStore } from '../../stores/plannerStore';
import { useRider } from '../../stores/sessionStore';
import { PROFILES } from './choices';

interface RouteOptionsSheetProps {
  course: Course;
  onClose: () => void;
}

export function RouteOptionsSheet({ course, onClose }: RouteOptionsSheetProps): ReactElement {
  const { defaultColor } = useRider();
  const color = usePlannerStore((state) => state.color ?? defaultColor);
  const hasLine = course.waypoints.length > 1;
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
        onChange={(profile) => changePlan({ profile })}
      />
      <AppText color="secondary">
        {PROFILES.find(({ value }) => value === course.profile)?.detail}
      </AppText>
      <AppText variant="label" color="quiet">
        Colour
      </AppText>
      <SwatchPicker
        value={color}
        onChange={(next) => usePlannerStore.setState({ color: next, changed: true })}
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
              onPress={closeAnd(() => appendStop(course.waypoints[0]))}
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
