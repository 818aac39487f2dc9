import { z } from 'zod';
import type { LatLon } from '../geo/point';
import { SECOND_MS } from '../time';

/** A rider's latest position in one scope. Its times are epoch milliseconds. */
export interface LivePosition extends LatLon {
  userId: string;
  scopeId: string;
  headingDeg: number | null;
  speedKmh: number;
  /** When the fix was taken. */
  ts: number;
  /** Since when the rider has been at this spot. It keeps up with `ts` while they ride. */
  stillSince: number;
  /** The phone's charge, if it told it. */
  batteryPct?: number;
}

const rowSchema = z.tuple([
  z.string(), // userId
  z.number(), // lat
  z.number(), // lon
  z.number().nullable(), // headingDeg
  z.number(), // speedKmh
  z.number(), // seconds since the fix
  z.number(), // seconds at this spot before the fix
]);

/** Positions are nearly all of the traffic, so they travel as rows, to the metre. */
export const positionBatchSchema = z.object({
  type: z.literal('position'),
  scopeId: z.string(),
  /** The server's clock as the batch left. Beside the heartbeats', it shows a batch held up. */
  now: z.number(),
  /** These are all the scope's positions, and replace any that the phone holds. */
  complete: z.literal(true).optional(),
  riders: z.array(rowSchema),
  /** One for each row. Not in the rows, since released phones refuse a longer one. */
  batteries: z.array(z.number().nullable()).optional(),
});

type PositionBatch = z.infer<typeof positionBatchSchema>;

const rounded = (value: number, steps: number): number => Math.round(value * steps) / steps;

export const encodePositions = (
  scopeId: string,
  positions: readonly LivePosition[],
  now: number,
): PositionBatch => ({
  type: 'position',
  scopeId,
  now,
  riders: positions.map(({ userId, lat, lon, headingDeg, speedKmh, ts, stillSince }) => [
    userId,
    rounded(lat, 1e5),
    rounded(lon, 1e5),
    headingDeg === null ? null : Math.round(headingDeg) % 360,
    Math.round(speedKmh),
    rounded(Math.max(0, now - ts) / SECOND_MS, 10),
    Math.round((ts - stillSince) / SECOND_MS),
  ]),
  ...(positions.some(({ batteryPct }) => batteryPct !== undefined) && {
    batteries: positions.map(({ batteryPct }) => batteryPct ?? null),
  }),
});

/** Rows hold only ages, so the times come out on the clock by which the batch left at `sentAt`. */
export const decodePositions = (
  { scopeId, riders, batteries }: PositionBatch,
  sentAt: number,
): LivePosition[] =>
  riders.map(([userId, lat, lon, headingDeg, speedKmh, fixAgoS, stillForS], row) => {
    const ts = sentAt - fixAgoS * SECOND_MS;
    const stillSince = ts - stillForS * SECOND_MS;
    const batteryPct = batteries?.[row] ?? undefined;
    return { userId, scopeId, lat, lon, headingDeg, speedKmh, ts, stillSince, batteryPct };
  });
