import { useMemo, useState } from 'react';
import { membersOf } from '@dustline/core/collection/listing';
import type { Landmark, Route } from '@dustline/core/schemas/route';
import type { Listed } from '../stores/libraryStore';
import { useLoaded, type Loaded } from './useLoaded';
import { useFeature, useSession } from './useSession';

const NO_LANDMARKS: Landmark[] = [];

/** A collection, and those of its routes that are on the phone, in riding order. */
export function useCollection(id: string | undefined): {
  collection?: Listed<'collection'>;
  members: Listed<'route'>[];
} {
  const collection = useFeature('library', (state) =>
    state.collections.find((one) => one.id === id),
  );
  const routes = useFeature('library', (state) => collection && state.routes);
  const members = useMemo(
    () => (collection && routes ? membersOf(collection, routes) : []),
    [collection, routes],
  );
  return { collection, members };
}

/** The content of some routes. Only one whose `version` has changed is read again. */
export function useRouteContents(
  wanted: readonly { id: string; version: string }[],
): Loaded<Route[]> {
  const { routes, runtime } = useSession();
  const [read] = useState(() => new Map<string, { version: string; route: Route }>());
  return useLoaded(JSON.stringify(wanted), async () => {
    for (const id of read.keys()) if (!wanted.some((one) => one.id === id)) read.delete(id);
    for (const { id, version } of wanted) {
      if (read.get(id)?.version === version) continue;
      const route = await routes.loadRoute(id);
      if (route) read.set(id, { version, route });
      await runtime.pause();
    }
    return wanted.flatMap(({ id }) => read.get(id)?.route ?? []);
  });
}

/** The places that are stored on a collection, as opposed to on its routes. */
export function useCollectionLandmarks(collection: Listed<'collection'> | undefined): Landmark[] {
  const { library } = useSession();
  const { value } = useLoaded(
    `${collection?.id} ${collection?.edition?.importedAt}`,
    async () => collection && library.loadItem('collection', collection.id),
  );
  return value?.landmarks ?? NO_LANDMARKS;
}
