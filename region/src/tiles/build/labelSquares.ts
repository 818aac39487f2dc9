import { serialize } from 'node:v8';
import { TILE_POINTS, type TileAddress } from '@dustline/core/map/mercator';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import { readValue, spillEach, spillValue, type Scratch, type Span } from '../../building/scratch';
import type { Builder, Workplace } from '../../building/task';
import { boxOf, newPart, unitsPerPoint, WORLD_UNITS, type Box } from '../featureTable';
import { boxAround, type Label } from '../label';
import { appendTo, chainsOf } from './chains';
import { FeatureWriter, type SpilledChunks } from './featureFile';
import { partOf, simplifyPart } from './parts';
import { isInside, placeLabels, placeOf } from './placeLabels';
import type { Subject } from './subjects';

/*
 * Labels are laid out in squares, in four rounds, so that no two squares of a round touch. A square
 * keeps clear of what its neighbours have placed, and leaves room for what they have yet to place.
 */

/** A square is a tile of the zoom `z`. */
const TIERS = [
  { z: 0, first: 0, last: 9 },
  { z: 5, first: 10, last: 12 },
  { z: 9, first: 13, last: MAX_TILE_ZOOM },
];
const ROUNDS = 4;
/** Labels further apart than this never touch. */
const EDGE_POINTS = 320;
const TOLERANCE_POINTS = 0.35;

type Tier = (typeof TIERS)[number];

/** Some of the subjects in or near a square. */
export type SquarePart = [square: string, subjects: Span];

const keyOf = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}`;
const roundOf = (x: number, y: number): number => (x & 1) + 2 * (y & 1);

function addressOf(key: string): TileAddress {
  const [z, x, y] = key.split('/').map(Number);
  return { z, x, y };
}

function* squaresUnder({ part }: Subject, { z, first }: Tier): Generator<string> {
  const margin = part.length === 2 ? EDGE_POINTS * unitsPerPoint(first) : 0;
  const [left, top, right, bottom] = boxOf([part]).map((side, i) =>
    Math.floor(((side + (i < 2 ? -margin : margin)) / WORLD_UNITS) * 2 ** z),
  );
  for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) yield keyOf({ z, x, y });
}

export function spillSubjects(scratch: Scratch, subjects: Subject[]): SquarePart[] {
  const squares = new Map<string, Subject[]>();
  for (const subject of subjects) {
    let { part } = subject;
    for (const tier of TIERS.toReversed()) {
      if (subject.minZoom > tier.last || (subject.maxZoom ?? Infinity) < tier.first) continue;
      part = simplifyPart(part, TOLERANCE_POINTS * unitsPerPoint(tier.last));
      for (const key of squaresUnder(subject, tier)) appendTo(squares, key, { ...subject, part });
    }
  }
  const spans = spillEach(scratch, Array.from(squares.values(), serialize));
  return Array.from(squares.keys(), (key, i) => [key, spans[i]]);
}

/** A road is mapped as many ways, most of them too short for its name. */
function joinLines(subjects: Subject[]): Subject[] {
  const joined = subjects.filter(({ part }) => part.length === 2);
  const alike = new Map<string, Subject[]>();
  for (const subject of subjects) {
    const { kind, name, rank, minZoom, part } = subject;
    if (part.length > 2) appendTo(alike, [kind, rank, minZoom, name].join(), subject);
  }
  const endsOf = ({ part }: Subject): string[] =>
    [0, part.length - 2].map((i) => `${part[i]} ${part[i + 1]}`);
  for (const group of alike.values()) {
    for (const chain of chainsOf(group, endsOf)) {
      const numbers: number[] = [];
      for (const [{ part }, isForward] of chain) {
        for (let step = numbers.length > 0 ? 2 : 0; step < part.length; step += 2) {
          const i = isForward ? step : part.length - 2 - step;
          numbers.push(part[i], part[i + 1]);
        }
      }
      joined.push({ ...group[0], part: partOf(numbers) });
    }
  }
  return joined;
}

interface Square {
  address: TileAddress;
  subjects: Span[];
  /** Of the neighbours in earlier rounds. */
  edgeLabels: Span[];
}

export function labelSquare(
  { scratch }: Workplace,
  { address: { z, x, y }, ...square }: Square,
): { chunks: SpilledChunks; edgeLabels: Span } {
  const [{ first, last }] = TIERS.filter((tier) => tier.z === z);
  const squareOf = (units: number): number => Math.floor((units / WORLD_UNITS) * 2 ** z);
  const subjects = joinLines(
    square.subjects.flatMap((span) => readValue<Subject[]>(scratch, span)),
  ).filter(
    ({ part }) => part.length > 2 || roundOf(squareOf(part[0]), squareOf(part[1])) >= roundOf(x, y),
  );
  const neighbours = square.edgeLabels.map((span) => readValue<Label[][]>(scratch, span));

  const features = new FeatureWriter();
  const edgeLabels: Label[][] = [];
  for (let zoom = first; zoom <= last; zoom++) {
    const size = TILE_POINTS * 2 ** (zoom - z);
    const [box, inner, outer] = [0, -2 * EDGE_POINTS, 2 * EDGE_POINTS].map((more): Box =>
      boxAround([(x + 0.5) * size, (y + 0.5) * size], size + more),
    );
    const placed = neighbours.flatMap((byZoom) =>
      byZoom[zoom - first].filter((label) => isInside(placeOf(label), outer)),
    );
    const labels = [...placeLabels(subjects, zoom, { box, placed })];
    const scale = unitsPerPoint(zoom);
    for (const { kind, text, points } of labels) {
      const part = newPart(2 * points.length);
      for (let i = 0; i < part.length; i++) part[i] = points[i >> 1][i & 1] * scale;
      features.add(`labels-${zoom}`, { kind, text, minZoom: zoom, level: 0, parts: [part] });
    }
    edgeLabels.push(labels.filter((label) => !isInside(placeOf(label), inner)));
  }
  return { chunks: features.spillTo(scratch), edgeLabels: spillValue(scratch, edgeLabels) };
}

export async function labelSquares(
  builder: Builder,
  parts: SquarePart[],
): Promise<SpilledChunks[]> {
  const subjects = new Map<string, Span[]>();
  for (const [key, span] of parts) appendTo(subjects, key, span);
  const edges = new Map<string, Span>();
  const edgesAround = ({ z, x, y }: TileAddress): Span[] =>
    [-1, 0, 1]
      .flatMap((dx) => [-1, 0, 1].map((dy) => edges.get(keyOf({ z, x: x + dx, y: y + dy }))))
      .filter((span) => span !== undefined);

  const addresses = [...subjects.keys()].sort().map(addressOf);
  const chunks: SpilledChunks[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    const squares = addresses
      .filter(({ x, y }) => roundOf(x, y) === round)
      .map((address) => ({
        address,
        subjects: subjects.get(keyOf(address)) ?? [],
        edgeLabels: edgesAround(address),
      }));
    const labelled = await builder.run('labels', labelSquare, squares, 1 / ROUNDS);
    labelled.forEach((square, i) => {
      edges.set(keyOf(squares[i].address), square.edgeLabels);
      chunks.push(square.chunks);
    });
  }
  return chunks;
}
