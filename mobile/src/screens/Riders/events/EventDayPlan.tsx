import { useMemo, useState, type ReactElement } from 'react';
import { memberOf } from '@dustline/core/live/scopes';
import { formatHemispheres } from '@dustline/core/live/whereabouts';
import { chosenOption, optionOf, presentDay } from '@dustline/core/rally/days';
import type { EventDay, RideEvent } from '@dustline/core/schemas/scope';
import { formatDistance } from '@dustline/core/text/units';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Chips } from '../../../components/kit/Chips';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { RoundButton } from '../../../components/kit/RoundButton';
import { Section } from '../../../components/kit/Screen';
import { Awaited } from '../../../components/kit/States';
import { FuelRangeCard } from '../../../components/places/FuelRangeCard';
import { formatStart } from '../../../components/riders/wording';
import { RouteOverview } from '../../../components/route/RouteOverview';
import { useRider, useSession } from '../../../hooks/useSession';
import { KeepRouteRows } from '../shared/KeepRouteRows';
import { useCockpit } from '../shared/useCockpit';
import { useSharedRoute } from '../shared/useSharedRoute';
import { meetingMarker } from './meetingMarker';

function DayRoutes({ event, day }: { event: RideEvent; day: EventDay }): ReactElement | null {
  const { guidance, dayEntries } = useSession();
  const { id: riderId, units } = useRider();
  const openCockpit = useCockpit();
  const member = memberOf(event, riderId);
  const [shownId, setShownId] = useState<string>();
  const shown = day.options.find(({ id }) => id === shownId) ?? optionOf(day, member);
  const { value: route, ...load } = useSharedRoute(event.id, shown.route?.id ?? null);
  const { meetLat: lat, meetLon: lon } = day;
  const markers = useMemo(() => [meetingMarker({ lat, lon })], [lat, lon]);
  const hasChoice = day.options.length > 1;
  const isOver = event.state === 'ended' || event.days.indexOf(day) < event.dayIndex;
  if (!shown.route) return null;
  return (
    <Section title={hasChoice ? 'Route options' : shown.route.name}>
      {hasChoice && (
        <Chips
          label="Route option"
          value={shown.id}
          onChange={setShownId}
          options={day.options.map((option) => ({
            value: option.id,
            label: `${option.name} · ${formatDistance(option.route?.distanceM ?? 0, units)}`,
            icon: option === chosenOption(day, member) ? 'checkmark-circle' : undefined,
          }))}
        />
      )}
      {hasChoice &&
        member &&
        !isOver &&
        (shown === chosenOption(day, member) ? (
          <Banner tone="success" text={`You ride ${shown.name}.`} />
        ) : (
          <Button
            tone="secondary"
            icon="checkmark"
            label={`Choose ${shown.name}`}
            onPress={() => dayEntries.chooseOption(event.id, day.id, shown.id)}
          />
        ))}
      {route ? (
        <>
          <RouteOverview route={route} markers={markers} />
          <FuelRangeCard route={route} />
        </>
      ) : (
        <Awaited {...load} />
      )}
      {member && route && (
        <Card gap="sm">
          {event.state !== 'live' && (
            <ListRow
              icon="navigate"
              title="Navigate"
              onPress={() => {
                if (hasChoice && !isOver) dayEntries.chooseOption(event.id, day.id, shown.id);
                openCockpit(guidance.startNavigation(route));
              }}
            />
          )}
          <KeepRouteRows route={route} />
        </Card>
      )}
    </Section>
  );
}

/** When and where each day starts, and its routes. */
export function EventDayPlan({ event }: { event: RideEvent }): ReactElement {
  const { guidance } = useSession();
  const openCockpit = useCockpit();
  const [shownId, setShownId] = useState<string>();
  const day = event.days.find(({ id }) => id === shownId) ?? presentDay(event);
  const meeting = { lat: day.meetLat, lon: day.meetLon, name: day.meetName || 'Meeting point' };
  return (
    <>
      {event.days.length > 1 && (
        <Chips
          label="Day"
          value={day.id}
          onChange={setShownId}
          options={event.days.map(({ id }, index) => ({
            value: id,
            label: `Day ${index + 1}`,
            icon: index < event.dayIndex ? 'flag' : undefined,
          }))}
        />
      )}
      <Card gap="sm">
        <ListRow
          icon="calendar"
          title={formatStart(day.startAt)}
          detail="Start, in this phone’s time zone"
        />
        {event.organizerName && (
          <ListRow icon="star" title={event.organizerName} detail="Organizer" />
        )}
        <ListRow
          icon="location"
          title={meeting.name}
          detail={formatHemispheres(meeting).join(', ')}
          trailing={
            <RoundButton
              small
              icon="navigate"
              label="Navigate to the meeting point"
              onPress={() => openCockpit(guidance.navigateTo(meeting))}
            />
          }
        />
      </Card>
      <DayRoutes key={day.id} event={event} day={day} />
    </>
  );
}
