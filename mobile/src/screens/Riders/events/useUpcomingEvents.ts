import { useState } from 'react';
import { EVENTS_PAGE_SIZE } from '@dustline/core/api/events';
import type { RideEvent } from '@dustline/core/schemas/scope';
import type { Loaded } from '../../../hooks/useLoaded';
import { useSession } from '../../../hooks/useSession';
import { useFetched } from '../shared/useFetched';

/** The listed events. `showMore` is there while the server may have more. */
export function useUpcomingEvents(): Loaded<RideEvent[]> & { showMore?: () => void } {
  const [pages, setPages] = useState(1);
  const { upcomingEvents } = useSession().scopeCalls;
  const loaded = useFetched(() => upcomingEvents(pages), String(pages));
  const isFull = loaded.value?.length === pages * EVENTS_PAGE_SIZE;
  return { ...loaded, showMore: isFull ? () => setPages(pages + 1) : undefined };
}
