import type { ReactElement } from 'react';
import { distanceM } from '@dustline/core/geo/point';
import type { PlannedLine } from '@dustline/core/planner/plannedLine';
import { reverseStops } from '@dustline/core/planner/edits';
import { tidyOptions, type RouteOptions } from '@dustline/core/schemas/routeOptions';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Row } from '../../components/kit/Layout';
import { Sheet } from '../../components/kit/Sheet';
import { SwatchPicker } from '../../components/kit/SwatchPicker';
import { mayReplaceDraft } from '../../components/route/draftQuestions';
import { RoadChoices } from '../../components/route/RoadChoices';
import { SurfaceCard } from '../../components/route/SurfaceCard';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import { PROFILE_CHOICES } from './choices';
import { RideDateField } from './RideDateField';

interface RouteOptionsSheetProps {
  line: PlannedLine;
  onClose: () => void;
}

export function RouteOptionsSheet({ line, onClose }: RouteOptionsSheetProps): ReactElement {
  const session = useSession();
  const { defaultColor } = useRider();
  const color = useFeature('planner', (state) => state.color ?? defaultColor);
  const hasLine = line.waypoints.length > 1;
  const [start, ...rest] = line.waypoints;
  const ownCount = rest.filter(
    ({ legMode, profile = line.profile }) => legMode === 'smart' && profile !== line.profile,
  ).length;
  const changeOptions = (changes: RouteOptions): void =>
    session.planner.changePlan({ options: tidyOptions({ ...line.options, ...changes }) });
  const closeAnd = (act: () => unknown) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title="Route options" onClose={onClose}>
      <AppText variant="label">Smart legs</AppText>
      <Chips
        label="Riding profile"
        options={PROFILE_CHOICES}
        value={line.profile}
        onChange={(profile) => profile !== line.profile && session.planner.changePlan({ profile })}
      />
      <AppText color="secondary">
        {PROFILE_CHOICES.find(({ value }) => value === line.profile)?.detail}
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
              session.planner.editStops((stops) =>
                stops.map((stop) => ({ ...stop, profile: undefined })),
              ),
          }}
        />
      )}
      <RoadChoices options={line.options ?? {}} onChange={changeOptions} />
      <RideDateField date={line.options?.date} onChange={(date) => changeOptions({ date })} />
      <AppText variant="label">Colour</AppText>
      <SwatchPicker
        value={color}
        onChange={(next) => next !== color && session.planner.changeDraft({ color: next })}
      />
      {hasLine && (
        <>
          <Row gap="sm">
            <Button
              grow
              tone="secondary"
              icon="swap-vertical"
              label="Reverse"
              onPress={closeAnd(() => session.planner.editStops(reverseStops))}
            />
            <Button
              grow
              tone="secondary"
              icon="repeat"
              label="Close loop"
              disabled={distanceM(start, rest[rest.length - 1]) === 0}
              onPress={closeAnd(() => session.planner.appendStop(start))}
            />
          </Row>
          <SurfaceCard route={line} />
        </>
      )}
      {line.waypoints.length > 0 && (
        <Button
          tone="plainDanger"
          icon="trash"
          label="Start again"
          onPress={closeAnd(
            async () => (await mayReplaceDraft(session)) && session.planner.startDraft(),
          )}
        />
      )}
    </Sheet>
  );
}
