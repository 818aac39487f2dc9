import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { isActive } from '@dustline/core/live/scopes';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { Button } from '../../../components/kit/Button';
import { pageContent, Section } from '../../../components/kit/Screen';
import { Awaited, EmptyState } from '../../../components/kit/States';
import { useOnline } from '../../../hooks/useApp';
import { useFeature, useSession } from '../../../hooks/useSession';
import { JoinOrCreate } from '../shared/JoinOrCreate';
import { LastSeenBanner } from '../shared/states';
import { useFetched } from '../shared/useFetched';
import { EventRow } from './EventRow';

const liveThenSoonest = (a: RideEvent, b: RideEvent): number =>
  Number(isActive(b)) - Number(isActive(a)) || Date.parse(a.startAt) - Date.parse(b.startAt);

function EventSection({
  title,
  events,
}: {
  title: string;
  events: RideEvent[];
}): ReactElement | null {
  if (events.length === 0) return null;
  return (
    <Section title={title}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </Section>
  );
}

export function EventList(): ReactElement {
  const navigation = useNavigation();
  const scopes = useFeature('scopes', (state) => state.scopes);
  const [pages, setPages] = useState(1);
  const { upcomingEvents } = useSession().scopeCalls;
  const upcoming = useFetched(() => upcomingEvents(pages), String(pages));
  const showMore = (): void => setPages(pages + 1);
  const joined = Object.values(scopes)
    .filter((scope) => scope.type === 'event')
    .sort(liveThenSoonest);
  const current = joined.filter(({ state }) => state !== 'ended');
  const past = joined.filter(({ state }) => state === 'ended').reverse();
  const others = upcoming.value?.events.filter(({ id }) => !scopes[id]) ?? [];
  const showsLastSeen = !useOnline() && joined.length + others.length > 0;
  const answered = upcoming.value && !upcoming.error;
  return (
    <ScrollView contentContainerStyle={pageContent}>
      <JoinOrCreate type="event" onCreate={() => navigation.navigate('EventEditor', {})} />
      {showsLastSeen && <LastSeenBanner />}
      <EventSection title="Your events" events={current} />
      <EventSection title="Upcoming" events={others} />
      {upcoming.value?.hasMore && (
        <Button tone="plain" icon="chevron-down" label="Show more" onPress={showMore} />
      )}
      {!answered && !showsLastSeen && <Awaited {...upcoming} />}
      {answered && current.length + others.length === 0 && (
        <EmptyState
          icon="flag"
          title="No upcoming events"
          detail="Organize a ride of your own, or join an unlisted one by its code."
        />
      )}
      <EventSection title="Past" events={past} />
    </ScrollView>
  );
}
