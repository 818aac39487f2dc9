import { strToU8 } from 'fflate';
import { Refusal } from '@dustline/core/api/errors';
import { routingApi } from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import { packReaches } from '@dustline/core/offline/centreline';
import { readGraph, type Graph } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import { phone } from '../../platform/phone';
import { usePackStore, type Pack } from '../../stores/packStore';
import { api } from '../api.service';
import { writeWhole } from './disk.service';
import { changePack, packFolder, packCentreline } from './packList.service';

interface Roads {
  graph: Graph;
  router: Router;
  size: number;
}

const graphPath = (pack: Pack): string => `${packFolder(pack)}/graph`;

/** The roads last routed on. One pack's at a time is all that a phone should hold in memory. */
let opened: { pack: Pack; roads: Promise<Roads | undefined> } | undefined;

export function closeRoads(): void {
  opened = undefined;
}

export async function downloadRoads(pack: Pack, signal: AbortSignal): Promise<void> {
  const body = { geometry: packCentreline(pack) };
  const { graph } = await api(routingApi.graph, { body }, { signal });
  await writeWhole(graphPath(pack), strToU8(atob(graph), true));
}

/** Gives nothing if the graph is missing, damaged or in another version's format. */
export async function readRoads(pack: Pack): Promise<Roads | undefined> {
  const bytes = new Uint8Array((await phone().files.readBytes(graphPath(pack))) ?? []);
  try {
    const graph = readGraph(bytes.buffer);
    return { graph, router: new Router(graph, { covers: () => true }), size: bytes.length };
  } catch {
    return undefined;
  }
}

/** Sends a pack whose roads cannot be read back to be downloaded, before a ride relies on it. */
export async function checkRoads(): Promise<void> {
  for (const pack of usePackStore.getState().packs) {
    if (pack.complete && !(await readRoads(pack))) await changePack(pack.id, { complete: false });
  }
}

/** The packs that hold the roads at all of these points, newest first. */
export const packsReaching = (points: LatLon[]): Pack[] =>
  usePackStore
    .getState()
    .packs.filter(
      (pack) => pack.regionVersion && points.every((at) => packReaches(packCentreline(pack), at)),
    );

export async function openRoads(pack: Pack): Promise<Roads | undefined> {
  if (opened?.pack !== pack) opened = { pack, roads: readRoads(pack) };
  const roads = await opened.roads;
  if (!roads) closeRoads();
  return roads;
}

/** The first answer that one of the packs can give. */
export async function routeInPacks<Answer>(
  packs: Pack[],
  find: (router: Router) => Answer,
): Promise<Answer> {
  for (const pack of packs) {
    const roads = await openRoads(pack);
    try {
      if (roads) return find(roads.router);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'no_path')) throw error;
    }
  }
  throw new Refusal('no_path', 'You are offline, and your ride pack holds no way there.');
}
