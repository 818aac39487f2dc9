import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { Box } from '../featureTable';
import { boxAround, curvedWidth, labelBoxes, overlaps, type Label, type Point } from '../label';
import { CONTOURS } from '../style/shapeStyles';
import { LATTICE_MARGIN, valueAt } from './lattice';
import type { Relief } from './relief';
import * as inks from './ink';
import type { Sheet } from './sheet';

const { inkOf, mix } = inks;

const SIDE = TILE_SIZE_PX;
const { indexEvery, plain, index } = CONTOURS;
const COLOR = inkOf(CONTOURS.color).rgb;
const TRY_EVERY_POINTS = 26;
const LABELS_APART_POINTS = 84;
const SAME_HEIGHT_APART_POINTS = 170;
const EDGE_POINTS = 12;
/** A height is written only where its contour keeps this close to a straight line. */
const MAX_BOW_POINTS = 1.2;

/**
 * Inks each pixel by how far it is from a contour: its height above the nearest, over the slope.
 * That needs no tracing, and takes the same time however many contours there are.
 */
function inkContours(
  pixels: Int32Array,
  { steps, side, heights, presence }: Relief,
  intervalM: number,
  pxPerPoint: number,
): void {
  const perStep = (SIDE / steps) | 0;
  const perPixel = steps / SIDE;
  const perMetre = 1 / intervalM;
  const plainReach = (plain.width * pxPerPoint + 1) / 2;
  const indexReach = (index.width * pxPerPoint + 1) / 2;
  for (let row = 0; row < steps; row++) {
    for (
      let column = 0, point = (row + LATTICE_MARGIN) * side + LATTICE_MARGIN;
      column < steps;
      column++, point++
    ) {
      // Heights are counted in contours from here on.
      const corner = heights[point] * perMetre;
      const east = heights[point + 1] * perMetre - corner;
      const south = heights[point + side] * perMetre - corner;
      const twist = heights[point + side + 1] * perMetre - corner - east - south;
      const pxApart = perStep / Math.sqrt((east + twist / 2) ** 2 + (south + twist / 2) ** 2);
      const centre = corner + (east + south) / 2 + twist / 4;
      const centreGap = Math.abs(centre - Math.floor(centre + 0.5)) * pxApart;
      if (!(centreGap < indexReach + 0.71 * (perStep - 1))) continue;
      // On a cliff they would run together into a blot.
      const plainInk = 256 * presence[point] * plain.opacity * Math.min(1, pxApart / 5);
      const indexInk = 256 * presence[point] * index.opacity;
      for (let y = 0; y < perStep; y++) {
        const down = (y + 0.5) * perPixel;
        const rise = (east + twist * down) * perPixel;
        let height = corner + south * down + rise / 2;
        let at = (row * perStep + y) * SIDE + column * perStep;
        for (let x = 0; x < perStep; x++, at++, height += rise) {
          const nearest = Math.floor(height + 0.5) | 0;
          const gap = Math.abs(height - nearest) * pxApart;
          if (gap >= indexReach || nearest === 0) continue;
          const share =
            Math.abs(nearest) % indexEvery === 0
              ? indexInk * Math.min(1, indexReach - gap)
              : plainInk * Math.min(1, plainReach - gap);
          if (share > 0) pixels[at] = mix(pixels[at], COLOR, share | 0);
        }
      }
    }
  }
}

export function drawContours({ pixels, zoom, size }: Sheet, relief: Relief): void {
  const intervalM = CONTOURS.intervalsM[zoom];
  if (intervalM) inkContours(pixels, relief, intervalM, SIDE / size);
}

/** A height on the index contour that is nearest to a point, if that runs straight enough there. */
function labelNear(
  start: Point,
  intervalM: number,
  heightAt: (point: Point) => number,
): Label | undefined {
  const heightM = Math.round(heightAt(start) / intervalM) * intervalM;
  let [x, y] = start;
  let [east, south, slope] = [0, 0, 0];
  for (let step = 0; step < 3; step++) {
    east = (heightAt([x + 2, y]) - heightAt([x - 2, y])) / 4;
    south = (heightAt([x, y + 2]) - heightAt([x, y - 2])) / 4;
    slope = Math.hypot(east, south);
    const gap = (heightM - heightAt([x, y])) / slope;
    if (!heightM || !(Math.abs(gap) < TRY_EVERY_POINTS)) return undefined;
    x += (gap * east) / slope;
    y += (gap * south) / slope;
  }
  const text = String(heightM);
  const half = ((south < 0 ? -0.5 : 0.5) * curvedWidth('contour', text)) / slope;
  const points = [-half, 0, half].map((along): Point => [x + along * south, y - along * east]);
  const isStraight = points.every(
    (point) => Math.abs(heightAt(point) - heightM) < MAX_BOW_POINTS * slope,
  );
  return isStraight ? { kind: 'contour', text, points } : undefined;
}

/** Heights for the index contours. They stay inside the tile, so its neighbours need not know. */
export function contourLabels(
  { zoom, size }: Sheet,
  relief: Relief,
  isClear: (box: Box) => boolean,
): Label[] {
  const intervalM = CONTOURS.intervalsM[zoom];
  if (!intervalM) return [];
  const heightAt = ([x, y]: Point): number => valueAt(relief, relief.heights, x / size, y / size);
  const isInside = (edge: number): boolean => edge > EDGE_POINTS && edge < size - EDGE_POINTS;
  const labels: Label[] = [];
  const isCrowded = (at: Point, text?: string): boolean =>
    labels.some((other) => {
      const apart = other.text === text ? SAME_HEIGHT_APART_POINTS : LABELS_APART_POINTS;
      return overlaps(boxAround(other.points[1], apart), boxAround(at, apart));
    });
  for (let y = 1.5 * TRY_EVERY_POINTS; y < size - TRY_EVERY_POINTS; y += TRY_EVERY_POINTS) {
    for (let x = 1.5 * TRY_EVERY_POINTS; x < size - TRY_EVERY_POINTS; x += TRY_EVERY_POINTS) {
      const label = !isCrowded([x, y]) && labelNear([x, y], intervalM * indexEvery, heightAt);
      if (!label || isCrowded(label.points[1], label.text)) continue;
      const [atX, atY] = label.points[1];
      const isFaded = valueAt(relief, relief.presence, atX / size, atY / size) < 0.9;
      if (!isFaded && labelBoxes(label).every((box) => box.every(isInside) && isClear(box)))
        labels.push(label);
    }
  }
  return labels;
}
