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
import { presentDay } from '@dustline/core/rally/days';
import type { Membership, RideEvent, RouteOption } from '@dustline/core/schemas/scope';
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
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FoldedList } from '../shared/FoldedList';
import { MemberSheet } from '../shared/MemberSheet';
import { GoneScreen } from '../shared/states';
import { useSharedRoute } from '../shared/useSharedRoute';
import { EntryRow } from './boardRows';
import { askToEnd, endingLabel, usualEnding } from './EndEventDialog';
import { useCrewBoard } from './useCrewBoard';
import { useEvent } from './useEvent';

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
  retired: 'Retired, safe',
});

interface OptionNoteProps {
  event: RideEvent;
  option: RouteOption;
  sweeper?: Membership;
}

function OptionNote({ event, option, sweeper }: OptionNoteProps): ReactElement {
  const riderId = useRider().id;
  const route = useSharedRoute(event.id, option.route?.id ?? null);
  const which = presentDay(event).options.length > 1 ? `${option.name}: ` : '';
  return route.error ? (
    <FailureBanner
      tone="error"
      {...route}
      text={`${which}The route did not load, so nobody can be placed on it.`}
    />
  ) : (
    <AppText variant="ride" color="secondary" tight>
      {which}
      {sweeper
        ? `Gaps are measured along the route from ${sweeper.userId === riderId ? 'you' : sweeper.displayName}.`
        : 'No sweeper is on the route, so nobody counts as behind.'}
    </AppText>
  );
}

function CrewBoard({ event }: { event: RideEvent }): ReactElement {
  const session = useSession();
  const { id: riderId, units } = useRider();
  const [chosenId, setChosenId] = useState<string>();
  const linked = useFeature('net', (state) => state.linked);
  const { options } = presentDay(event);
  const { entries, sweepers, alerts, now } = useCrewBoard(event);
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
      <Figures
        figures={Object.entries(counts).map(([label, { length }]) => ({
          label,
          value: String(length),
        }))}
      />
      {options.map((option) => (
        <OptionNote key={option.id} event={event} option={option} sweeper={sweepers[option.id]} />
      ))}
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
                      sweeperId={sweepers[entry.option.id]?.userId}
                      showsOption={options.length > 1}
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
          label={endingLabel(event, usualEnding(event))}
          onPress={() => askToEnd(session, event, usualEnding(event))}
        />
      )}
      <MemberSheet scope={event} userId={chosenId} onClose={() => setChosenId(undefined)} />
    </Screen>
  );
}

export function CrewBoardScreen({
  route: { params },
  navigation,
}: ScreenProps<'CrewBoard'>): ReactElement {
  const event = useEvent(params.eventId);
  const role = memberOf(event, useRider().id)?.role;
  const gone = (why: string, instead?: ReactElement): ReactElement => (
    <GoneScreen title="Crew board" why={why}>
      {instead}
    </GoneScreen>
  );
  if (!event) return gone('You are no longer in this event');
  if (event.state !== 'live')
    return gone(
      event.state === 'ended' ? 'This event has ended' : `Day ${event.dayIndex} has ended`,
      <Button
        icon="trophy"
        label="Results"
        onPress={() => navigation.replace('EventResults', params)}
      />,
    );
  return isCrew(role) ? <CrewBoard event={event} /> : gone('You are no longer a sweeper');
}
