import { Refusal } from '../api/errors';
import { MAX_COLLECTION_ROUTES, type Collection } from '../schemas/collection';

type Members = Pick<Collection, 'routeIds' | 'moves'>;

/** A collection's routes after some were moved in, out or about. */
export function withRouteIds(before: Members, routeIds: string[]): Members {
  if (routeIds.length > MAX_COLLECTION_ROUTES)
    throw new Refusal('limit_reached', 'A collection holds up to 2,000 routes.');
  const [was, now] = [new Set(before.routeIds), new Set(routeIds)];
  const moves = { ...before.moves };
  for (const id of [...was, ...now]) {
    if (was.has(id) !== now.has(id)) moves[id] = (moves[id] ?? 0) + 1;
  }
  return { routeIds, moves };
}

/** Keeps the moves of two phones, in the order that the later gave. */
export function mergeMembers(earlier: Members, later: Members): Members {
  const movesIn = ({ moves }: Members, id: string): number => moves?.[id] ?? 0;
  const latest = (id: string): Members[] =>
    [earlier, later].filter((one, i, both) => movesIn(one, id) >= movesIn(both[1 - i], id));
  return {
    routeIds: [...new Set([...later.routeIds, ...earlier.routeIds])].filter((id) =>
      latest(id).some(({ routeIds }) => routeIds.includes(id)),
    ),
    moves: Object.fromEntries(
      Object.keys({ ...earlier.moves, ...later.moves }).map((id) => [
        id,
        movesIn(latest(id)[0], id),
      ]),
    ),
  };
}

export function mergeCollections(earlier: Collection, later: Collection): Collection {
  const importedAt = ({ edition }: Collection): string => edition?.importedAt ?? '';
  const { edition, landmarks } = importedAt(earlier) > importedAt(later) ? earlier : later;
  return { ...later, edition, landmarks, ...mergeMembers(earlier, later) };
}
