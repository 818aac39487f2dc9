import type { TurnOff } from '@dustline/core/api/routing';
import type { Poi, PoiKind } from '@dustline/core/schemas/place';
import { DAY_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { useSessionStore } from '../../stores/sessionStore';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath, storedDocument } from '../storage.service';

const KEPT_MS = 7 * DAY_MS;
const MAX_ANSWERS = 600;
const MAX_POIS = 25_000;
const MAX_QUESTION_CHARS = 500_000;

interface Answer {
  fetchedAt: number;
  /** Absent if a ride pack gave the answer, which the server may better. */
  regionVersion?: string;
}

/** One answer of the server: the POIs of a kind within `radiusM` of a line or a point. */
export interface PoiArea extends Answer {
  polyline: string;
  radiusM: number;
  pois: Poi[];
}

export interface TurnOffAnswer extends Answer {
  /** As JSON. */
  question: string;
  turnOffs: TurnOff[][];
}

interface Cache<Kept> {
  /** Newest first. */
  load(): Promise<Kept[]>;
  add(answers: Kept[]): Promise<void>;
}

const inTurn = createSerialQueue();

/** The signed-in rider's answers of the last 7 days. A fault in it never costs a fresh answer. */
function answerCache<Kept extends Answer>(
  name: string,
  keyOf: (answer: Kept) => string,
  shareOfRoom: (answer: Kept) => number,
): Cache<Kept> {
  const { token } = useSessionStore.getState();
  const stored = storedDocument<Kept[]>(riderPath(`pois/${name}`));

  async function load(): Promise<Kept[]> {
    const answers = (await stored.load().catch(phone().reportError)) || [];
    return answers.filter(({ fetchedAt }) => Math.abs(Date.now() - fetchedAt) <= KEPT_MS);
  }

  async function add(fresh: Kept[]): Promise<void> {
    const replaced = new Set(fresh.map(keyOf));
    const older = (await load()).filter((answer) => !replaced.has(keyOf(answer)));
    let used = 0;
    const kept = [...fresh, ...older].filter((answer) => (used += shareOfRoom(answer)) <= 1);
    // A late answer must not bring back the files of an account that has just been deleted.
    if (useSessionStore.getState().token === token) await stored.save(kept.slice(0, MAX_ANSWERS));
  }

  return { load, add: (fresh) => inTurn(() => add(fresh)).catch(phone().reportError) };
}

export const poiCache = (kind: PoiKind): Cache<PoiArea> =>
  answerCache(
    kind,
    ({ polyline }) => polyline,
    ({ pois }) => pois.length / MAX_POIS,
  );

export const turnOffCache = (kind: PoiKind): Cache<TurnOffAnswer> =>
  answerCache(
    `${kind}-turn-offs`,
    ({ question }) => question,
    ({ question }) => question.length / MAX_QUESTION_CHARS,
  );
