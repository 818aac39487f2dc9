import { useState } from 'react';
import type { RideEvent } from '@dustline/core/schemas/scope';
import type { Loaded } from '../../../hooks/useLoaded';
import { useSession } from '../../../hooks/useSession';
import { useFetched } from '../shared/useFetched';

/** The listed events. `showMore` is there while the server may have more. */
export function useUpcomingEvents(): Loaded<RideEvent[]> & { showMore?: () => void } {
  const [pages, setPages] = useState(1);
  const { upcomingEvents } = useSession().scopeCalls;
  const loaded = useFetched(() => upcomingEvents(pages), String(pages));
  const { events, hasMore } = loaded.value ?? {};
  return { ...loaded, value: events, showMore: hasMore ? () => setPages(pages + 1) : undefined };
}
