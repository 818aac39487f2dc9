import { strToU8 } from 'fflate';
import { Refusal } from '@dustline/core/api/errors';
import { routingApi } from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import { packReaches } from '@dustline/core/offline/centreline';
import { readGraph, type Graph } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import type { Pack } from '../../stores/packStore';
import type { Basics } from '../basics';
import type { OfflineRoads } from '../routing/routing.service';
import type { Disk } from './disk.service';
import { packCentreline, packFolder, type PackList } from './packList.service';

interface Roads {
  graph: Graph;
  router: Router;
  size: number;
}

export interface PackRoads extends OfflineRoads {
  download(pack: Pack, signal: AbortSignal): Promise<void>;
  /** Gives nothing if the graph is missing, damaged or in another version's format. */
  read(pack: Pack): Promise<Roads | undefined>;
  /** Like `read`, but it keeps the last pack's roads, which is all that a phone should hold. */
  open(pack: Pack): Promise<Roads | undefined>;
  graphAt(point: LatLon): Promise<Graph | undefined>;
}

export function createPackRoads({
  phone,
  net,
  storage,
  disk,
  packList,
}: Basics & { disk: Disk; packList: PackList }): PackRoads {
  const graphPath = (pack: Pack): string => storage.pathOf(`${packFolder(pack)}/graph`);
  const packsReaching = (points: LatLon[]): Pack[] =>
    packList
      .packs()
      .filter(
        (pack) => pack.regionVersion && points.every((at) => packReaches(packCentreline(pack), at)),
      );
  let opened: { pack: Pack; roads: Promise<Roads | undefined> } | undefined;

  const packRoads: PackRoads = {
    async download(pack, signal) {
      const body = { geometry: packCentreline(pack) };
      const { graph } = await net.api(routingApi.graph, { body }, { signal });
      await disk.writeWhole(graphPath(pack), strToU8(atob(graph), true));
    },
    async read(pack) {
      const bytes = new Uint8Array((await phone.files.readBytes(graphPath(pack))) ?? []);
      try {
        const graph = readGraph(bytes.buffer);
        return { graph, router: new Router(graph, { covers: () => true }), size: bytes.length };
      } catch {
        return undefined;
      }
    },
    async open(pack) {
      if (opened?.pack !== pack) opened = { pack, roads: packRoads.read(pack) };
      const roads = await opened.roads;
      if (!roads) opened = undefined;
      return roads;
    },
    async graphAt(point) {
      const [pack] = packsReaching([point]);
      return pack && (await packRoads.open(pack))?.graph;
    },
    reaches: (points) => packsReaching(points).length > 0,
    async route(points, find) {
      for (const pack of packsReaching(points)) {
        const roads = await packRoads.open(pack);
        try {
          if (roads) return find(roads.router);
        } catch (error) {
          if (!(error instanceof Refusal && error.code === 'no_path')) throw error;
        }
      }
      throw new Refusal('no_path', 'You are offline, and your ride pack holds no way there.');
    },
  };
  return packRoads;
}
