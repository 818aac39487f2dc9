import { distanceM, type LatLon } from '../geo/point';
import { LANDMARK_KINDS, landmarkKind } from '../landmarks/kinds';
import { memoize } from '../memoize';
import type { Landmark } from '../schemas/route';
import { mapInSteps, type Steps } from '../steps';
import { nameWords } from './nameWords';
import { hasWordFor, mainWords, termOf } from './terms';

const LANDMARKS_AT_ONCE = 100;

const wordsOf = memoize((landmark: Landmark) => {
  const { name = '', note = '', symbol = '' } = landmark;
  const kind = landmarkKind(landmark);
  const all = nameWords(`${name} ${note} ${symbol} ${LANDMARK_KINDS[kind].label}`);
  return { kind, name: { words: nameWords(name) }, all: { words: all } };
});

/** The marked places that some text names or describes: the named first, and then the nearest. */
export function* searchLandmarks<Marked extends Landmark>(
  landmarks: readonly Marked[],
  text: string,
  near?: LatLon,
): Steps<Marked[]> {
  const terms = mainWords(nameWords(text)).map(termOf);
  if (terms.length === 0) return [];
  const isMeant = (landmark: Landmark): boolean => {
    const { kind, all } = wordsOf(landmark);
    return terms.every((term) => hasWordFor(all, term) || term.kinds.some((one) => one === kind));
  };
  const meant = yield* mapInSteps(landmarks, isMeant, LANDMARKS_AT_ONCE);
  return landmarks
    .filter((_, i) => meant[i])
    .map((landmark) => ({
      landmark,
      isNamed: terms.every((term) => hasWordFor(wordsOf(landmark).name, term)),
      awayM: near ? distanceM(near, landmark) : 0,
    }))
    .sort((a, b) => Number(b.isNamed) - Number(a.isNamed) || a.awayM - b.awayM)
    .map(({ landmark }) => landmark);
}
