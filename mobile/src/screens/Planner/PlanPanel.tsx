import { useState, type ReactElement } from 'react';
import { hasLength, type PlannedLine } from '@dustline/core/planner/plannedLine';
import { surfaceReport } from '@dustline/core/route/guide';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Figures } from '../../components/kit/Figures';
import { Column, Panel, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { routeFigures } from '../../components/route/routeFigures';
import { SurfaceBar } from '../../components/route/SurfaceCard';
import { redoEdit, undoEdit } from '../../services/planner/planner.service';
import { usePlannerStore } from '../../stores/plannerStore';
import { useUnits } from '../../stores/sessionStore';
import { LEG_MODES } from './choices';
import { planSummary, planWarning } from './planSummary';
import { RouteOptionsSheet } from './RouteOptionsSheet';

interface PlanPanelProps {
  course: PlannedLine;
  settling: boolean;
  onSave: () => void;
}

export function PlanPanel({ course, settling, onSave }: PlanPanelProps): ReactElement {
  const units = useUnits();
  const { mode, undoable, redoable } = usePlannerStore();
  const [showsOptions, setShowsOptions] = useState(false);
  const stopCount = course.waypoints.length;
  const { shares, durationS } = surfaceReport(course.guide, course.distanceM);
  const warning = stopCount > 1 && !settling && planWarning(course, units);
  return (
    <Panel gap="sm">
      {stopCount < 2 ? (
        <AppText variant="row" centred>
          {stopCount === 0 ? 'Tap the map to set the start' : 'Tap where you want to go'}
        </AppText>
      ) : (
        <Column gap="xs">
          <Figures look="bar" figures={routeFigures(course, units)} />
          <SurfaceBar shares={shares} />
          <AppText variant="caption" color={settling ? 'highlight' : 'secondary'} centred>
            {settling ? 'Finding the way…' : planSummary(course, durationS)}
          </AppText>
          {warning && (
            <AppText variant="caption" color="warning" centred>
              {warning}
            </AppText>
          )}
        </Column>
      )}
      <Chips
        label="Mode of the next leg"
        options={LEG_MODES}
        value={mode}
        onChange={(next) => usePlannerStore.setState({ mode: next })}
      />
      <Row gap="sm">
        <RoundButton
          small
          icon="arrow-undo"
          label="Undo"
          repeats
          disabled={undoable.length === 0}
          onPress={undoEdit}
        />
        <RoundButton
          small
          icon="arrow-redo"
          label="Redo"
          repeats
          disabled={redoable.length === 0}
          onPress={redoEdit}
        />
        <RoundButton
          small
          icon="options"
          label="Profile, colour and more"
          onPress={() => setShowsOptions(true)}
        />
        <Button grow label="Save" disabled={!hasLength(course)} onPress={onSave} />
      </Row>
      {showsOptions && <RouteOptionsSheet course={course} onClose={() => setShowsOptions(false)} />}
    </Panel>
  );
}
