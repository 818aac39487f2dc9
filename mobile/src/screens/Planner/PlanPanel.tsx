import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasLength, type PlannedLine } from '@dustline/core/planner/plannedLine';
import { surfaceReport } from '@dustline/core/route/guide';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Figures } from '../../components/kit/Figures';
import { Column, Panel, Row } from '../../components/kit/Layout';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { colors, radius, sizes, space } from '../../config/theme';
import { RoundButton } from '../../components/kit/RoundButton';
import { routeFigures } from '../../components/route/routeFigures';
import { SurfaceBar } from '../../components/route/SurfaceCard';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { LEG_MODES, PROFILE_CHOICES } from './choices';
import { planSummary, planWarning } from './planSummary';
import { RouteOptionsSheet } from './RouteOptionsSheet';
import { StartHereButton } from './StartHereButton';

interface PlanPanelProps {
  line: PlannedLine;
  settling: boolean;
  onSave: () => void;
}

export function PlanPanel({ line, settling, onSave }: PlanPanelProps): ReactElement {
  const session = useSession();
  const units = useUnits();
  const { mode, undoable, redoable } = useFeature('planner');
  const { params } = useRoute<ScreenProps<'Planner'>['route']>();
  const [showsOptions, setShowsOptions] = useState(!!params?.opensOptions);
  const stopCount = line.waypoints.length;
  const { shares, durationS } = surfaceReport(line.guide, line.distanceM);
  const warning = stopCount > 1 && !settling && planWarning(line, units);
  return (
    <Panel gap="sm">
      {stopCount < 2 ? (
        <AppText variant="row" centred>
          {stopCount === 0 ? 'Tap the map to set the start' : 'Tap where you want to go'}
        </AppText>
      ) : (
        <Column gap="xs">
          <Figures look="bar" figures={routeFigures(line, units)} />
          <SurfaceBar shares={shares} />
          <AppText variant="caption" color={settling ? 'highlight' : 'secondary'} centred>
            {settling ? 'Finding the way…' : planSummary(line, durationS)}
          </AppText>
          {warning && (
            <AppText variant="caption" color="warning" centred>
              {warning}
            </AppText>
          )}
        </Column>
      )}
      {stopCount < 2 && <StartHereButton />}
      <Chips
        label="Mode of the next leg"
        options={LEG_MODES}
        value={mode}
        onChange={(next) => session.planner.store.setState({ mode: next })}
      />
      <Row gap="sm">
        <RoundButton
          small
          icon="arrow-undo"
          label="Undo"
          repeats
          disabled={undoable.length === 0}
          onPress={session.planner.undoEdit}
        />
        <RoundButton
          small
          icon="arrow-redo"
          label="Redo"
          repeats
          disabled={redoable.length === 0}
          onPress={session.planner.redoEdit}
        />
        <Touchable
          label="Profile, colour and more"
          onPress={() => setShowsOptions(true)}
          style={styles.profile}
        >
          <Icon name="options" size={sizes.smallIcon} color="highlight" />
          <AppText variant="chip">
            {PROFILE_CHOICES.find(({ value }) => value === line.profile)?.label}
          </AppText>
        </Touchable>
        <Button grow label="Save" disabled={!hasLength(line)} onPress={onSave} />
      </Row>
      {showsOptions && <RouteOptionsSheet line={line} onClose={() => setShowsOptions(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  profile: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
