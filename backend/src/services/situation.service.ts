import type { LatLon } from '@dustline/core/geo/point';
import type { HeldPosition } from '@dustline/core/live/heldPosition';
import { presenceOf } from '@dustline/core/live/presence';
import type { Queryable } from '../config/database';
import { findOpenSosOf, type OwnSos } from '../models/contactAlert.model';
import { findOpenDeadline, type Deadline } from '../models/deadline.model';
import { findLatestSharing } from '../models/position.model';

/** What is known of a rider, for those who look out for them from home. */
export interface Situation {
  isSharing: boolean;
  /** The position last shared, or that of the SOS if it is later. */
  place?: LatLon & { ts: number; batteryPct?: number };
  sos?: OwnSos;
  deadline?: Deadline;
}

function latestPlace(
  shared: HeldPosition | undefined,
  sos: OwnSos | undefined,
): Situation['place'] {
  if (!sos?.fixAt || sos.lat === null || sos.lon === null) return shared;
  const ts = Date.parse(sos.fixAt);
  if (shared && shared.ts > ts) return shared;
  const isBatteryCurrent = shared && presenceOf(shared.ts, ts) === 'live';
  return {
    lat: sos.lat,
    lon: sos.lon,
    ts,
    ...(isBatteryCurrent && { batteryPct: shared.batteryPct }),
  };
}

/** With what the rider shares in one group or event, or else in any. */
export async function readSituation(
  tx: Queryable,
  userId: string,
  scopeId?: string,
): Promise<Situation> {
  const [sharing, sos, deadline] = await Promise.all([
    findLatestSharing(tx, userId, scopeId),
    findOpenSosOf(tx, userId),
    findOpenDeadline(tx, userId),
  ]);
  const shared = sharing?.position ?? undefined;
  const kept = !scopeId && deadline?.overdue && deadline.keptPosition;
  const place = latestPlace(kept && kept.ts > (shared?.ts ?? 0) ? kept : shared, sos);
  return { isSharing: !!sharing, place, sos, deadline };
}
