import type { SharedRoute } from '../schemas/scope';

/** Names a collection within its group, where anyone could send another's id. */
export const collectionKey = ({ id, ownerId, collection }: SharedRoute): string =>
  collection ? `${ownerId}/${collection.id}` : id;

/** A group's routes: each collection's in riding order, and every other route on its own. */
export function byCollection(routes: readonly SharedRoute[]): SharedRoute[][] {
  return [...new Set(routes.map(collectionKey))].map((key) =>
    routes
      .filter((route) => collectionKey(route) === key)
      .sort((a, b) => (a.collection?.position ?? 0) - (b.collection?.position ?? 0)),
  );
}
