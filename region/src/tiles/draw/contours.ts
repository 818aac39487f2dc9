import contour from 'maplibre-contour';
import type { Box } from '../featureTable';
import {
  baselineAt,
  boxAround,
  curvedWidth,
  labelBoxes,
  measurePath,
  overlaps,
  toPoints,
  type Label,
} from '../label';
import type { Relief } from './relief';
import { LATTICE_MARGIN, type Sheet } from './sheet';

const CONTOUR_COLOR = '#A9773F';
/** Every fifth contour is heavier and carries its height. */
const INDEX_EVERY = 5;
const INTERVALS_M: Record<number, number | undefined> = {
  10: 200,
  11: 200,
  12: 100,
  13: 50,
  14: 20,
  15: 10,
  16: 10,
  17: 10,
};
/** The tracer rounds to whole numbers, so it works on a much finer grid than the tile's. */
const EXTENT = 16_384;
const LEAST_STEP_POINTS = 1.8;
const TRY_EVERY_POINTS = 20;
const LABELS_APART_POINTS = 62;

export interface Contour {
  heightM: number;
  isIndex: boolean;
  line: number[];
}

export function traceContours({ zoom }: Sheet, { steps, side, heights }: Relief): Contour[] {
  const interval = INTERVALS_M[zoom];
  if (!interval) return [];
  const tile = new contour.HeightTile(
    steps + 1,
    steps + 1,
    (x, y) => heights[(y + LATTICE_MARGIN) * side + x + LATTICE_MARGIN],
  );
  return Object.entries(contour.generateIsolines(interval, tile, EXTENT)).flatMap(
    ([height, lines]) => {
      const heightM = Number(height);
      const isIndex = heightM % (interval * INDEX_EVERY) === 0;
      return heightM === 0 ? [] : lines.map((line) => ({ heightM, isIndex, line }));
    },
  );
}

export function drawContours({ pen, size }: Sheet, contours: Contour[]): void {
  const scale = size / EXTENT;
  pen.strokeStyle = CONTOUR_COLOR;
  pen.lineJoin = 'bevel';
  for (const { isIndex, line } of contours) {
    pen.beginPath();
    for (let i = 0, drawn = 0; i < line.length; i += 2) {
      const step = Math.abs(line[i] - line[drawn]) + Math.abs(line[i + 1] - line[drawn + 1]);
      if (i > 0 && i < line.length - 2 && step * scale < LEAST_STEP_POINTS) continue;
      pen.lineTo(line[i] * scale, line[i + 1] * scale);
      drawn = i;
    }
    pen.lineWidth = isIndex ? 0.85 : 0.5;
    pen.globalAlpha = isIndex ? 0.62 : 0.42;
    pen.stroke();
  }
  pen.globalAlpha = 1;
}

/** Heights for the index contours. They stay inside the tile, so its neighbours need not know. */
export function contourLabels({ size }: Sheet, contours: Contour[], obstacles: Box[]): Label[] {
  const taken = [...obstacles];
  const isFree = (box: Box): boolean =>
    box.every((edge) => edge > 12 && edge < size - 12) &&
    !taken.some((other) => overlaps(box, other));
  const labels: Label[] = [];
  for (const { heightM, line } of contours.filter(({ isIndex }) => isIndex)) {
    const path = measurePath(toPoints(line, EXTENT / size));
    const text = String(heightM);
    for (let along = path.length / 3; along < path.length; along += TRY_EVERY_POINTS) {
      const points = baselineAt(path, along, curvedWidth('contour', text));
      if (!points || !labelBoxes({ kind: 'contour', text, points }).every(isFree)) continue;
      labels.push({ kind: 'contour', text, points });
      taken.push(boxAround(points[0], 2 * LABELS_APART_POINTS));
      break;
    }
  }
  return labels;
}
