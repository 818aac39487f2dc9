import { covers } from '../geo/coverage';
import { pointAt } from '../geo/line';
import type { LineIndex } from '../geo/lineIndex';
import { toLatLon } from '../geo/point';
import { encodeLine } from '../geo/polyline';
import { kindsOf } from '../landmarks/kinds';
import type { Overnight } from '../schemas/overnight';
import type { Coverage } from '../schemas/region';
import type { Landmark } from '../schemas/route';
import type { Steps } from '../steps';
import { shorten } from '../text/shorten';

/** The server looks 5 km to either side, which takes in what such a step cuts off. */
const STEP_M = 2000;
const PIECE_POINTS = 200;
const SYMBOLS = { camp: 'Campground', lodging: 'Lodging' };

/** Polylines that are short enough to ask about, of those parts of a line that a region reaches. */
export function* overnightPieces(
  { line, distances, lengthM }: LineIndex,
  coverage: Coverage,
): Steps<string[]> {
  const points = Array.from({ length: Math.ceil(lengthM / STEP_M) + 1 }, (_, i) =>
    pointAt(line, distances, i * STEP_M),
  );
  const pieces: string[] = [];
  for (let first = 0; first < points.length - 1; first += PIECE_POINTS - 1) {
    yield;
    const piece = points.slice(first, first + PIECE_POINTS);
    if (piece.some((point) => covers(coverage, toLatLon(point)))) pieces.push(encodeLine(piece));
  }
  return pieces;
}

export function* markedOvernights(landmarks: readonly Landmark[]): Steps<Overnight[]> {
  const kinds = yield* kindsOf(landmarks);
  return landmarks.flatMap(({ lat, lon, name }, i) => {
    const kind = kinds[i];
    return kind === 'camp' || kind === 'lodging' ? { lat, lon, name, kind } : [];
  });
}

/** A day ends on the line, so a bed beside it needs a mark, unless it has one. */
export function landmarkOf(
  { kind, lat, lon, name }: Overnight,
  marked: readonly Landmark[],
): Landmark | undefined {
  if (kind !== 'camp' && kind !== 'lodging') return undefined;
  if (marked.some((one) => one.lat === lat && one.lon === lon)) return undefined;
  return { lat, lon, name: name && shorten(name, 120), symbol: SYMBOLS[kind] };
}
