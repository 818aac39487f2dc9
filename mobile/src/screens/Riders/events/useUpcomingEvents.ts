import { useState } from 'react';
import { EVENTS_PAGE_SIZE, eventsApi } from '@dustline/core/api/events';
import type { RideEvent } from '@dustline/core/schemas/scope';
import type { Loaded } from '../../../hooks/useLoaded';
import { api } from '../../../services/api.service';
import { useFetched } from '../shared/useFetched';

async function fetchPages(count: number, after?: RideEvent): Promise<RideEvent[]> {
  const query = after ? { afterStartAt: after.startAt, afterId: after.id } : {};
  const page = await api(eventsApi.upcoming, { query });
  const isLast = count === 1 || page.length < EVENTS_PAGE_SIZE;
  return isLast ? page : page.concat(await fetchPages(count - 1, page.at(-1)));
}

/** The listed events. `showMore` is there while the server may have more. */
export function useUpcomingEvents(): Loaded<RideEvent[]> & { showMore?: () => void } {
  const [pages, setPages] = useState(1);
  const loaded = useFetched(() => fetchPages(pages), String(pages));
  const isFull = loaded.value?.length === pages * EVENTS_PAGE_SIZE;
  return { ...loaded, showMore: isFull ? () => setPages(pages + 1) : undefined };
}
