import { Refusal } from '@dustline/core/api/errors';
import { decodeLine } from '@dustline/core/geo/polyline';
import { routeCopies, successorOf } from '@dustline/core/live/sharedRoutes';
import { hasCentreline } from '@dustline/core/offline/centreline';
import { centrePolyline, shapeAlong } from '@dustline/core/offline/packShape';
import type { Route } from '@dustline/core/schemas/route';
import type { Pack, PackPlan, PackSubject, RouteVersion } from '../../stores/packStore';
import type { ScopeState } from '../../stores/scopeStore';
import type { Basics } from '../basics';
import type { Library } from '../library/library.service';
import type { Routes } from '../library/routes.service';
import { finishInSlices, inSlices } from '../runtime/inSlices';
import { createJob } from '../runtime/job.service';
import type { PackList } from './packList.service';

/** Past this, the closest zooms would take gigabytes, so they are left for the rider to ask for. */
const MAX_CLOSE_UP_M = 1_000_000;

export interface SubjectNeeds extends Basics {
  packList: PackList;
  library: Library;
  routes: Routes;
  scopeState(): ScopeState;
  loadSharedRoute(scopeId: string, routeId: string): Promise<Route>;
}

interface Found {
  subject: PackSubject;
  versions: (RouteVersion & { scopeId?: string })[];
}

export const subjectOf = ({
  id,
  name,
  color,
}: Pick<Route, 'id' | 'name' | 'color'>): PackSubject => ({ kind: 'route', id, name, color });

export function planAlong(subject: PackSubject, routes: Route[]): PackPlan {
  const totalM = routes.reduce((sum, { distanceM }) => sum + distanceM, 0);
  const lines = routes.map(({ geometry }) => geometry);
  return {
    subject,
    shape: shapeAlong(lines, totalM <= MAX_CLOSE_UP_M),
    routes: routes.map(({ id, updatedAt }) => ({ id, updatedAt })),
  };
}

/** Keeps each pack's name in step with its subject, and notes when a route has left its lines. */
export function createPackSubjects({
  runtime,
  packList,
  library,
  routes,
  scopeState,
  loadSharedRoute,
}: SubjectNeeds) {
  function find(subject: PackSubject): Found | undefined {
    const { kind, id } = subject;
    const { routes: listed, collections } = library.store.getState();
    const own = kind === 'route' && listed.find((route) => route.id === id);
    if (own) return { subject: subjectOf(own), versions: [own] };
    const collection = collections.find((each) => each.id === id);
    if (collection) {
      const ids = new Set(collection.routeIds);
      return {
        subject: { kind, id, name: collection.name },
        versions: listed.filter((route) => ids.has(route.id)),
      };
    }

    const latestId = successorOf(id, scopeState())?.route.id ?? id;
    const copies = routeCopies(scopeState().scopes).filter(({ scope, route }) =>
      [scope.id, route.id, route.collection?.id].includes(latestId),
    );
    if (copies.length === 0) return undefined;
    const [{ scope, route }] = copies;
    return {
      subject:
        kind === 'route'
          ? subjectOf(route)
          : { kind, id, name: (kind === 'collection' && route.collection?.name) || scope.name },
      versions: copies.map((copy) => ({ id: copy.route.id, scopeId: copy.scope.id })),
    };
  }

  async function follow(pack: Pack): Promise<void> {
    const found = find(pack.subject);
    if (!found || 'box' in pack.shape) return;
    const { polylines } = pack.shape;
    const fitting: RouteVersion[] = [];
    for (const { id, updatedAt } of found.versions) {
      const verdict = `${pack.id} ${id} ${updatedAt}`;
      const known = pack.routes.find(
        (each) => each.id === id && (!updatedAt || each.updatedAt === updatedAt),
      );
      const route = !known && !strayed.has(verdict) && (await routes.loadRoute(id));
      const fits =
        route && polylines.some((line) => hasCentreline(route.geometry, decodeLine(line)));
      if (known || fits) fitting.push(known ?? { id, updatedAt });
      else if (route) strayed.add(verdict);
    }
    const patch = {
      subject: found.subject,
      routes: fitting,
      routeChanged: fitting.length < found.versions.length,
    };
    const { subject, routeChanged } = pack;
    if (JSON.stringify(patch) !== JSON.stringify({ subject, routes: pack.routes, routeChanged })) {
      await packList.changePack(pack.id, patch);
    }
  }

  /** The versions of routes that were found off a pack's lines, so that each is read only once. */
  const strayed = new Set<string>();
  const inputs = (): unknown[] => [
    packList.packs().length,
    library.store.getState(),
    routes.store.getState(),
    scopeState().scopes,
  ];
  let followed: unknown[] = [];
  createJob(
    runtime,
    async () => {
      const seen = inputs();
      for (const pack of packList.packs()) await follow(pack);
      followed = seen;
    },
    {
      isWanted: () =>
        packList.packs().length > 0 && inputs().some((input, i) => input !== followed[i]),
      restMs: () => 0,
    },
  );

  return {
    /**
     * What a pack would now cover. For an area, or a subject that is gone, it is what its pack
     * covers.
     */
    async planPack(asked: PackSubject): Promise<PackPlan> {
      const found = find(asked);
      const held = packList.packs().find(({ subject }) => subject.id === asked.id);
      if (!found && held) return { subject: asked, shape: held.shape, routes: held.routes };
      const loaded: Route[] = [];
      const wanted = found?.versions ?? [{ id: asked.id, scopeId: undefined }];
      await inSlices(runtime, wanted, async ({ id, scopeId }) => {
        const route = await (scopeId ? loadSharedRoute(scopeId, id) : routes.loadRoute(id));
        if (!route) return;
        // Worked out now, so that the plan does not do all of a trail's at once.
        await finishInSlices(runtime, centrePolyline.inSteps(route.geometry));
        loaded.push(route);
      });
      if (loaded.length === 0)
        throw new Refusal('not_found', 'There is no route here to download yet.');
      return planAlong(found?.subject ?? asked, loaded);
    },
    isGone: (subject: PackSubject) => subject.kind !== 'area' && !find(subject),
  };
}
