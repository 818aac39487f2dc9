import { unitsPerPoint, type Box } from '../featureTable';
import {
  baselineAt,
  curvedWidth,
  LABEL_REACH,
  labelBoxes,
  measurePath,
  overlaps,
  boxAround,
  textBlockSize,
  toPoints,
  type Label,
  type Point,
} from '../label';
import { LABEL_STYLES, textWidth, type LabelKind } from '../style/labelStyles';
import { SYMBOLS } from '../style/symbols';
import { appendTo } from './chains';
import type { Subject } from './subjects';

const CELL_POINTS = 128;
/** Cells very far apart share a key, which keeps keys small and so quick to look up. */
const CELL_BITS = 15;
const CELL_MASK = 2 ** CELL_BITS - 1;
const WRAP_POINTS = 88;
const GAP_POINTS = 2;
/** A line is tried this often along its length, and its label repeats no closer than this. */
const TRY_EVERY_POINTS = 24;
const REPEAT_POINTS = 200;

/** Labels that would crowd the map if they merely kept from touching keep this far from their like. */
const BREATHING_ROOM: Partial<Record<LabelKind, [family: string, points: number]>> = {
  peak: ['summit', 62],
  saddle: ['summit', 62],
  distantVillage: ['village', 36],
  locality: ['locality', 70],
  mainNumber: ['number', 60],
  minorNumber: ['number', 70],
  fuel: ['fuel', 26],
  gate: ['gate', 20],
  barrier: ['barrier', 20],
};

const familiesOf = (kind: LabelKind): [string, number][] =>
  [BREATHING_ROOM[kind]].filter((family) => family !== undefined);

const KEPT_CLEAR: LabelKind[] = ['distantCity', 'distantTown', 'pass'];

/** The room taken so far at one zoom. */
class Room {
  private readonly cells = new Map<number, Box[]>();

  private cellsOf(box: Box): number[] {
    const keys: number[] = [];
    for (let x = Math.floor(box[0] / CELL_POINTS); x <= box[2] / CELL_POINTS; x++) {
      for (let y = Math.floor(box[1] / CELL_POINTS); y <= box[3] / CELL_POINTS; y++)
        keys.push(((x & CELL_MASK) << CELL_BITS) | (y & CELL_MASK));
    }
    return keys;
  }

  isFree(box: Box): boolean {
    return !this.cellsOf(box).some((key) =>
      this.cells.get(key)?.some((taken) => overlaps(box, taken)),
    );
  }

  take(box: Box): void {
    for (const key of this.cellsOf(box)) appendTo(this.cells, key, box);
  }
}

function wrap(kind: LabelKind, name: string): string[] {
  const width = textWidth(kind, name);
  const evenWidth = width / Math.ceil(width / WRAP_POINTS);
  const lines: string[] = [];
  for (const word of name.split(/(?<=[ -])/)) {
    const last = lines.at(-1);
    if (last && textWidth(kind, last) + textWidth(kind, word) / 2 <= evenWidth)
      lines[lines.length - 1] += word;
    else lines.push(word);
  }
  return lines.map((line) => line.trim());
}

/** The ways to label a point, best first. */
function pointChoices({ kind, name, detail }: Subject, place: Point): Label[] {
  const text = [...wrap(kind, name), detail].filter(Boolean).join('\n');
  const [width, height] = textBlockSize(kind, text);
  if (width > LABEL_REACH * 1.9) return [];
  const { symbol } = LABEL_STYLES[kind];
  const clear = symbol ? SYMBOLS[symbol].radius + 1.5 : 0;
  const [side, end] = [clear + 1 + width / 2, clear + height / 2];
  const offsets = symbol
    ? [
        [0, -end],
        [0, end],
        [side, 0],
        [-side, 0],
      ]
    : [[0, 0]];
  return offsets.map(([x, y]) => ({ kind, text, points: [place, [place[0] + x, place[1] + y]] }));
}

export const isInside = ([x, y]: Point, box: Box): boolean =>
  x >= box[0] && x < box[2] && y >= box[1] && y < box[3];

export const placeOf = ({ kind, points }: Label): Point =>
  points[LABEL_STYLES[kind].form === 'curved' ? points.length >> 1 : 0];

interface Surroundings {
  /** A point outside this is given its room, but its label is left for another to place. */
  box: Box;
  /** Labels nearby that cannot move any more. */
  placed: Label[];
}

const EVERYWHERE: Surroundings = { box: [-Infinity, -Infinity, Infinity, Infinity], placed: [] };

/**
 * Lays out one zoom's labels. Tiles only draw the result, so that neighbours always agree on a
 * label that crosses their edge.
 */
export function* placeLabels(
  subjects: Subject[],
  zoom: number,
  { box: ownBox, placed } = EVERYWHERE,
): Generator<Label> {
  const room = new Room();
  const familyRooms = new Map<string, Room>();
  const roomOf = (family: string): Room => {
    const found = familyRooms.get(family) ?? new Room();
    familyRooms.set(family, found);
    return found;
  };

  function take(boxes: Box[], place: Point, families: [string, number][]): void {
    for (const [left, top, right, bottom] of boxes)
      room.take([left - GAP_POINTS, top - GAP_POINTS, right + GAP_POINTS, bottom + GAP_POINTS]);
    for (const [family] of families) roomOf(family).take(boxAround(place, 1));
  }

  function claim(label: Label, place: Point, families: [string, number][]): boolean {
    if (families.some(([family, apart]) => !roomOf(family).isFree(boxAround(place, 2 * apart))))
      return false;
    const boxes = labelBoxes(label);
    if (!boxes.every((box) => room.isFree(box))) return false;
    take(boxes, place, families);
    return true;
  }

  function* alongLine(
    { kind, name: text }: Subject,
    line: Point[],
    own: [string, number][],
  ): Generator<Label> {
    const path = measurePath(line);
    const width = curvedWidth(kind, text);
    const families = own.concat([[kind + text, REPEAT_POINTS]]);
    const { form, lift } = LABEL_STYLES[kind];
    const slack = path.length - width;
    // Starting part-way in puts the label of a short street near its middle.
    let along = width / 2 + Math.min(slack * 0.3, REPEAT_POINTS / 3);
    for (; slack > 0 && along <= path.length - width / 2; along += TRY_EVERY_POINTS) {
      const place = path.at(along);
      if (!isInside(place, ownBox)) continue;
      const points = form === 'curved' ? baselineAt(path, along, width, lift) : [place, place];
      if (!points || !claim({ kind, text, points }, place, families)) continue;
      yield { kind, text, points };
      along += REPEAT_POINTS * 1.5;
    }
  }

  for (const label of placed) {
    const repeats: [string, number] = [label.kind + label.text, REPEAT_POINTS];
    take(labelBoxes(label), placeOf(label), [...familiesOf(label.kind), repeats]);
  }

  const shown = subjects.filter(
    ({ minZoom, maxZoom = Infinity }) => minZoom <= zoom && zoom <= maxZoom,
  );
  // A name steps aside, if it can, from the spot that a town or a pass will need later.
  const spokenFor = new Room();
  for (const { kind, part } of shown) {
    if (KEPT_CLEAR.includes(kind))
      spokenFor.take(boxAround(toPoints(part, unitsPerPoint(zoom))[0], 8));
  }
  const intrusion = (choice: Label): number => Number(!spokenFor.isFree(labelBoxes(choice)[0]));

  for (const subject of shown.sort((a, b) => a.rank - b.rank)) {
    const points = toPoints(subject.part, unitsPerPoint(zoom));
    const families = familiesOf(subject.kind);
    if (points.length > 1) yield* alongLine(subject, points, families);
    else {
      const label = pointChoices(subject, points[0])
        .sort((a, b) => intrusion(a) - intrusion(b))
        .find((choice) => claim(choice, points[0], families));
      if (label && isInside(points[0], ownBox)) yield label;
    }
  }
}
