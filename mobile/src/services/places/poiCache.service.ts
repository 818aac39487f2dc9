import type { Poi, PoiKind } from '@dustline/core/schemas/place';
import { DAY_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { useSessionStore } from '../../stores/sessionStore';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath, storedDocument } from '../storage.service';

const KEPT_MS = 7 * DAY_MS;
const MAX_AREAS = 600;
const MAX_POIS = 25_000;

/** One answer of the server: the POIs of a kind within `radiusM` of a line or a point. */
export interface PoiArea {
  polyline: string;
  radiusM: number;
  pois: Poi[];
  fetchedAt: number;
  regionVersion: string;
}

interface PoiCache {
  /** Newest first. */
  load(): Promise<PoiArea[]>;
  add(areas: PoiArea[]): Promise<void>;
}

const inTurn = createSerialQueue();

/** The signed-in rider's answers of the last 7 days. A fault in it never costs a fresh answer. */
export function poiCache(kind: PoiKind): PoiCache {
  const { token } = useSessionStore.getState();
  const stored = storedDocument<PoiArea[]>(riderPath(`pois/${kind}`));

  async function load(): Promise<PoiArea[]> {
    const areas = (await stored.load().catch(phone().reportError)) || [];
    return areas.filter(({ fetchedAt }) => Math.abs(Date.now() - fetchedAt) <= KEPT_MS);
  }

  async function add(fresh: PoiArea[]): Promise<void> {
    const replaced = new Set(fresh.map(({ polyline }) => polyline));
    const older = (await load()).filter(({ polyline }) => !replaced.has(polyline));
    let poiCount = 0;
    const areas = [...fresh, ...older].filter(({ pois }) => (poiCount += pois.length) <= MAX_POIS);
    // A late answer must not bring back the files of an account that has just been deleted.
    if (useSessionStore.getState().token === token) await stored.save(areas.slice(0, MAX_AREAS));
  }

  return { load, add: (fresh) => inTurn(() => add(fresh)).catch(phone().reportError) };
}
