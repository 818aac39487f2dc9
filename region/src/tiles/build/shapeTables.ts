import type { LinePoint } from '@dustline/core/geo/point';
import { metresPerPoint } from '@dustline/core/map/mercator';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import { toWorld, unitsPerPoint } from '../featureTable';
import { SHAPE_ZOOMS, type TableName } from '../packFiles';
import type { ShapeKind } from '../style/shapeStyles';
import { detailZoomOf, FeatureWriter } from './featureFile';
import { areaOf, cutArea, simplifyPart } from './parts';

const CLOSEST_FIRST = SHAPE_ZOOMS.toReversed().map((zoom) => [zoom, `shapes-${zoom}`] as const);
const TOLERANCE_POINTS = 0.35;
const SMALLEST_RING_POINTS = 1.2;
/** Shapes are stored in pieces of so many points, so that a tile reads little beyond its edges. */
const LINE_PIECE_POINTS = 96;
const AREA_PIECE_POINTS = 400;
/** Across, on screen. */
const LEAST_PIECE_POINTS = 256;

/** The first zoom at which something `sizeM` across is drawn at least `points` across. */
export const zoomToShow = (sizeM: number, points: number, lat: number): number =>
  Math.ceil(Math.log2((metresPerPoint(0, lat) * points) / sizeM));

interface Shape {
  kind: ShapeKind;
  minZoom: number;
  level?: number;
  /** The one table for a shape that is already as simple as it should be at all its zooms. */
  onlyIn?: TableName;
}

/** Stores each shape once for every run of zooms that shows it, with just the detail that it needs. */
export class ShapeTables extends FeatureWriter {
  private addShape(
    { kind, minZoom, level = 0, onlyIn }: Shape,
    original: LinePoint[][],
    intoPieces: (parts: Int32Array[], point: number) => Int32Array[][],
  ): void {
    let parts = original.map(toWorld);
    const addTo = (table: TableName, zoom: number): void => {
      for (const piece of intoPieces(parts, unitsPerPoint(zoom)))
        this.add(table, { kind, text: '', minZoom, level, parts: piece });
    };
    if (onlyIn) return addTo(onlyIn, detailZoomOf(onlyIn));
    for (const [zoom, table] of CLOSEST_FIRST) {
      if (zoom < minZoom) break;
      if (zoom < MAX_TILE_ZOOM)
        parts = parts.map((part) => simplifyPart(part, unitsPerPoint(zoom) * TOLERANCE_POINTS));
      addTo(table, zoom);
    }
  }

  addArea(shape: Shape, rings: LinePoint[][]): void {
    // A building has an outline, which would show a cut.
    const maxPoints = shape.kind === 'building' ? Infinity : AREA_PIECE_POINTS;
    this.addShape(shape, rings, (parts, point) => {
      const visible = parts.filter((ring) => areaOf(ring) >= (point * SMALLEST_RING_POINTS) ** 2);
      return cutArea(visible, maxPoints, point * LEAST_PIECE_POINTS);
    });
  }

  addLine(shape: Shape, wholeLine: LinePoint[]): void {
    this.addShape(shape, [wholeLine], ([line], point) => {
      const isDot =
        line.length === 4 &&
        Math.hypot(line[2] - line[0], line[3] - line[1]) < point * TOLERANCE_POINTS;
      const pieces: Int32Array[][] = [];
      for (let first = 0; !isDot && first < line.length - 2; first += 2 * LINE_PIECE_POINTS)
        pieces.push([line.subarray(first, first + 2 * LINE_PIECE_POINTS + 2)]);
      return pieces;
    });
  }
}
