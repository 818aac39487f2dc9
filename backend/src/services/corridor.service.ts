import { LRUCache } from 'lru-cache';
import { Refusal } from '@dustline/core/api/errors';
import { lengthM } from '@dustline/core/geo/line';
import type { LinePoint } from '@dustline/core/geo/point';
import { encodeLine } from '@dustline/core/geo/polyline';
import { memoize } from '@dustline/core/memoize';
import { HOUR_MS } from '@dustline/core/time';
import { JsonText } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import { findPoisAlong } from '../models/corridor.model';

const MAX_POIS = 20_000;
const MAX_LINE_KM = 50_000;

/** The recent answers about a region, as JSON. */
const answersOf = memoize(
  () =>
    new LRUCache<string, string>({
      max: 5000,
      maxSize: 32e6,
      sizeCalculation: (json, key) => json.length + key.length,
      ttl: HOUR_MS,
      ttlAutopurge: true,
    }),
);

/** Every rider of an event asks about the same line, so each answer is worked out once. */
export async function listPoisAlong(
  { db, region, queues, caller }: ServerContext,
  kinds: readonly string[],
  line: LinePoint[],
  radiusM: number,
): Promise<JsonText> {
  if (lengthM(line) > MAX_LINE_KM * 1000) {
    throw new Refusal('too_large', 'This line is too long. Ask about it in parts.');
  }
  const answers = answersOf(region.info);
  const key = `${kinds} ${radiusM} ${encodeLine(line)}`;
  async function lookUp(): Promise<string> {
    // Others may be waiting for it, so it goes on if this caller hangs up.
    const shared = db.for(caller && { ...caller, signal: undefined });
    const { count, json } = await findPoisAlong(shared, kinds, line, radiusM, MAX_POIS + 1);
    // A list cut short would read as a stretch with nothing on it.
    if (count > MAX_POIS) {
      throw new Refusal('too_large', 'Too many places lie along this line. Ask for a shorter one.');
    }
    answers.set(key, json);
    return json;
  }
  return new JsonText(answers.get(key) ?? (await queues.corridors.runOnce(caller, key, lookUp)));
}
