import type { ReactElement } from 'react';
import { setLegMode, setLegProfile } from '@dustline/core/planner/edits';
import type { Plan } from '@dustline/core/planner/plan';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Column, Panel, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { useSession } from '../../hooks/useSession';
import { LEG_MODES, PROFILE_CHOICES } from './choices';
import { deleteSelected, takesBends, type Selection } from './plannerMarkers';

const PROMPTS = {
  move: 'Tap its new place on the map',
  insert: 'Tap where the new waypoint goes',
  bend: 'Tap the map to bend this leg',
};

interface SelectionPanelProps {
  plan: Plan;
  selection: Selection;
  select: (selection?: Selection) => void;
}

export function SelectionPanel({ plan, selection, select }: SelectionPanelProps): ReactElement {
  const session = useSession();
  const { index, bend, awaiting } = selection;
  const stop = plan.stops[index];
  const hasLeg = bend === undefined && index > 0;
  const legNote = `${stop.exact ? 'Exact line' : 'Leg'} from waypoint ${index}`;
  const tool = (label: string, tap: Selection['awaiting']): ReactElement => (
    <Button
      grow
      tone="secondary"
      label={label}
      onPress={() => select({ ...selection, awaiting: tap })}
    />
  );
  return (
    <Panel gap="sm">
      <Row>
        <Column grow gap="hair">
          <AppText variant="section" numberOfLines={1}>
            {bend === undefined ? (stop.name ?? `Waypoint ${index + 1}`) : 'Bend'}
          </AppText>
          {(awaiting || hasLeg) && (
            <AppText color={awaiting ? 'highlight' : 'secondary'}>
              {awaiting ? PROMPTS[awaiting] : legNote}
            </AppText>
          )}
        </Column>
        <RoundButton small icon="checkmark" label="Done" onPress={select} />
      </Row>
      {!awaiting && hasLeg && (
        <Chips
          label="Mode of this leg"
          options={LEG_MODES}
          value={stop.legMode}
          onChange={(mode) => session.planner.editStops((stops) => setLegMode(stops, index, mode))}
        />
      )}
      {!awaiting && hasLeg && stop.legMode === 'smart' && (
        <Chips
          label="Riding profile of this leg"
          options={PROFILE_CHOICES}
          value={stop.profile ?? plan.profile}
          onChange={(profile) =>
            session.planner.editStops((stops) =>
              setLegProfile(stops, index, profile === plan.profile ? undefined : profile),
            )
          }
        />
      )}
      {!awaiting && (
        <Row gap="sm">
          {tool('Move', 'move')}
          {hasLeg && tool('Insert', 'insert')}
          {hasLeg && takesBends(stop) && tool('Bend', 'bend')}
          <RoundButton
            icon="trash"
            label="Delete"
            onPress={() => {
              select();
              deleteSelected(session, selection);
            }}
          />
        </Row>
      )}
    </Panel>
  );
}
