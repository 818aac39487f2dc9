import { useState, type ReactElement } from 'react';
import {
  BEHIND_M,
  isStillOut,
  LONG_STOP_MS,
  needsAttention,
  CREW_STATUSES,
  type CrewStatus,
} from '@dustline/core/crew/board';
import { isCrew, memberOf } from '@dustline/core/live/scopes';
import type { RideEvent } from '@dustline/core/schemas/scope';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance } from '@dustline/core/text/units';
import { MINUTE_MS } from '@dustline/core/time';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { FailureBanner } from '../../../components/kit/States';
import { Button } from '../../../components/kit/Button';
import { Figures } from '../../../components/kit/Figures';
import { Card } from '../../../components/kit/Layout';
import { Screen, Section } from '../../../components/kit/Screen';
import { OpenAlerts } from '../../../components/live/OpenAlerts';
import { useScope } from '../../../hooks/useScopes';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FoldedList } from '../shared/FoldedList';
import { MemberSheet } from '../shared/MemberSheet';
import { GoneScreen } from '../shared/states';
import { useSharedRoute } from '../shared/useSharedRoute';
import { EntryRow } from './boardRows';
import { askToEnd } from './EndEventDialog';
import { useCrewBoard } from './useCrewBoard';

const titlesIn = (units: Units): Record<CrewStatus, string> => ({
  silent: 'Silent',
  'needs-help': 'Asked for help',
  'off-route': 'Off route',
  behind: `More than ${formatDistance(BEHIND_M, units)} behind`,
  stopped: `Stopped for ${LONG_STOP_MS / MINUTE_MS} min or more`,
  riding: 'On the route',
  waiting: 'Waiting to start',
  unseen: 'No position',
  finished: 'Finished',
});

function CrewBoard({ event }: { event: RideEvent }): ReactElement {
  const session = useSession();
  const { id: riderId, units } = useRider();
  const [chosenId, setChosenId] = useState<string>();
  const linked = useFeature('net', (state) => state.linked);
  const route = useSharedRoute(event.id, event.routeId);
  const { entries, sweeper, alerts, now } = useCrewBoard(event);
  const counts = {
    Out: entries.filter(isStillOut),
    'To check': entries.filter(needsAttention),
    Finished: entries.filter(({ finished }) => finished),
  };
  return (
    <Screen title="Crew board">
      <OpenAlerts alerts={alerts} now={now} />
      {!linked && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          text="You have no signal. Riders show as last heard, so they all turn silent."
        />
      )}
      {route.error && (
        <FailureBanner
          tone="error"
          error="The route did not load, so nobody can be placed on it."
          remedy={route.remedy}
          onRetry={route.retry}
        />
      )}
      <Figures
        figures={Object.entries(counts).map(([label, { length }]) => ({
          label,
          value: String(length),
        }))}
      />
      <AppText variant="ride" color="secondary">
        {sweeper
          ? `Gaps are measured along the route from ${sweeper.userId === riderId ? 'you' : sweeper.displayName}.`
          : 'No sweeper is on the route, so nobody counts as behind.'}
      </AppText>
      {CREW_STATUSES.map((status) => {
        const listed = entries.filter((entry) => entry.status === status);
        const title = titlesIn(units)[status];
        return (
          listed.length > 0 && (
            <Section key={status} title={`${title} · ${listed.length}`}>
              <Card role="group" aria-label={title}>
                <FoldedList>
                  {listed.map((entry) => (
                    <EntryRow
                      key={entry.member.userId}
                      entry={entry}
                      sweeperId={sweeper?.userId}
                      now={now}
                      onPress={() => setChosenId(entry.member.userId)}
                    />
                  ))}
                </FoldedList>
              </Card>
            </Section>
          )
        );
      })}
      {event.organizerId === riderId && (
        <Button
          tone="secondary"
          icon="flag"
          label="End event"
          onPress={() => askToEnd(session, event, 'finish')}
        />
      )}
      <MemberSheet scope={event} userId={chosenId} onClose={() => setChosenId(undefined)} />
    </Screen>
  );
}

export function CrewBoardScreen({ route: { params } }: ScreenProps<'CrewBoard'>): ReactElement {
  const event = useScope(params.eventId);
  const role = memberOf(event, useRider().id)?.role;
  const gone = (why: string): ReactElement => <GoneScreen title="Crew board" why={why} />;
  if (event?.type !== 'event') return gone('You are no longer in this event');
  if (event.state !== 'live') return gone('This event has ended');
  return isCrew(role) ? <CrewBoard event={event} /> : gone('You are no longer a sweeper');
}
