import { useState, type ReactElement } from 'react';
import { isCrew, memberOf } from '@dustline/core/live/scopes';
import {
  OUTCOME_LABELS,
  resultsByDay,
  resultsCsv,
  type DayResults,
  type Outcome,
} from '@dustline/core/rally/results';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { safeFileName } from '@dustline/core/text/fileName';
import { ActionButton } from '../../../components/kit/ActionButton';
import { Avatar } from '../../../components/kit/Avatar';
import { Chips } from '../../../components/kit/Chips';
import { Figures } from '../../../components/kit/Figures';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { Screen, Section } from '../../../components/kit/Screen';
import { Sheet } from '../../../components/kit/Sheet';
import { Awaited, EmptyState } from '../../../components/kit/States';
import { useAction } from '../../../hooks/useAction';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FoldedList } from '../shared/FoldedList';
import { GoneScreen, LastSeenBanner } from '../shared/states';
import { useFetched } from '../shared/useFetched';
import { useEvent } from './useEvent';

const OUTCOMES = Object.entries(OUTCOME_LABELS) as [Outcome, string][];

function DayTable({
  event,
  results: { day, riders },
}: {
  event: RideEvent;
  results: DayResults;
}): ReactElement {
  const { setStatus } = useSession().dayEntries;
  const canCorrect = isCrew(memberOf(event, useRider().id)?.role);
  const [chosen, setChosen] = useState<DayResults['riders'][number]>();
  const having = (wanted: Outcome): DayResults['riders'] =>
    riders.filter(({ outcome }) => outcome === wanted);
  const counts = {
    Started: riders.length - having('absent').length,
    Finished: having('finished').length,
    Retired: having('retired').length,
  };
  return (
    <>
      <Figures
        figures={Object.entries(counts).map(([label, count]) => ({ label, value: String(count) }))}
      />
      {OUTCOMES.filter(([outcome]) => having(outcome).length > 0).map(([outcome, title]) => (
        <Section key={outcome} title={`${title} · ${having(outcome).length}`}>
          <Card role="group" aria-label={title} gap="xs">
            <FoldedList>
              {having(outcome).map((rider) => (
                <ListRow
                  key={rider.userId}
                  title={rider.displayName}
                  detail={day.options.length > 1 ? rider.optionName : undefined}
                  leading={<Avatar name={rider.displayName} />}
                  onPress={
                    canCorrect && memberOf(event, rider.userId) ? () => setChosen(rider) : undefined
                  }
                />
              ))}
            </FoldedList>
          </Card>
        </Section>
      ))}
      {chosen && (
        <Sheet title={chosen.displayName} onClose={() => setChosen(undefined)}>
          <Chips
            label="Result"
            value={chosen.outcome}
            options={OUTCOMES.map(([value, label]) => ({ value, label }))}
            onChange={(outcome) => {
              setStatus(event, chosen.userId, outcome === 'absent' ? null : outcome, day.id);
              setChosen(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function Results({ event }: { event: RideEvent }): ReactElement {
  const { phone, scopeCalls } = useSession();
  const unsent = useFeature('dayEntries', (state) => state.unsent.length);
  const { value, ...load } = useFetched(
    () => scopeCalls.readResults(event.id),
    `${unsent} ${event.dayIndex} ${event.state}`,
  );
  const [number, setNumber] = useState<number>();
  const days = value ? resultsByDay(event, value) : [];
  const shown = days.find((day) => day.number === number) ?? days.at(-1);
  const share = useAction(() =>
    phone.exchange.shareFile(safeFileName(`${event.name} results`, 'csv'), resultsCsv(days), 'csv'),
  );
  return (
    <Screen
      title="Results"
      footer={shown && <ActionButton icon="share" label="Export CSV" action={share} />}
    >
      {value ? <LastSeenBanner /> : <Awaited {...load} />}
      {value && !shown && <EmptyState icon="trophy" title="Nobody started this event" />}
      {shown && event.days.length > 1 && (
        <Chips
          label="Day"
          value={shown?.number}
          onChange={setNumber}
          options={days.map((day) => ({ value: day.number, label: `Day ${day.number}` }))}
        />
      )}
      {shown && <DayTable key={shown.number} event={event} results={shown} />}
    </Screen>
  );
}

export function EventResultsScreen({
  route: { params },
}: ScreenProps<'EventResults'>): ReactElement {
  const event = useEvent(params.eventId);
  return event ? (
    <Results event={event} />
  ) : (
    <GoneScreen title="Results" why="You are no longer in this event" />
  );
}
