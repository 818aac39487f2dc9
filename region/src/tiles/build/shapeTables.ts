import { lengthM } from '@dustline/core/geo/line';
import type { LinePoint } from '@dustline/core/geo/point';
import { simplifyLine } from '@dustline/core/geo/simplify';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import { metresPerPoint } from '@dustline/core/map/mercator';
import { FeatureWriter, toWorld } from '../featureTable';
import { SHAPE_ZOOMS, shapesPath } from '../packFiles';
import type { ShapeKind } from '../style/shapeStyles';
import { ringAreaM2 } from './chains';

const TOLERANCE_POINTS = 0.35;
const SMALLEST_RING_POINTS = 1.2;
/** Lines are stored in pieces this long, so that a tile reads little beyond its edges. */
const PIECE_POINTS = 96;

/** The first zoom at which something `sizeM` across is drawn at least `points` across. */
export const zoomToShow = (sizeM: number, points: number, lat: number): number =>
  Math.ceil(Math.log2((metresPerPoint(0, lat) * points) / sizeM));

interface Shape {
  kind: ShapeKind;
  minZoom: number;
  maxZoom?: number;
  level?: number;
  /** Already as simple as it should be at each of its zooms. */
  generalised?: boolean;
}

/** Stores each shape once for every run of zooms that shows it, with just the detail that it needs. */
export class ShapeTables {
  private readonly closestFirst = SHAPE_ZOOMS.toReversed().map((zoom) => ({
    zoom,
    table: new FeatureWriter<ShapeKind>(),
  }));

  private add(
    { kind, minZoom, maxZoom = MAX_TILE_ZOOM, level = 0, generalised }: Shape,
    original: LinePoint[][],
    intoFeatures: (parts: LinePoint[][], pointM: number) => LinePoint[][][],
  ): void {
    let parts = original;
    // A part that needs no simplifying is projected once for all its zooms.
    const projected = new Map(generalised ? original.map((part) => [part, toWorld(part)]) : []);
    for (const { zoom, table } of this.closestFirst) {
      if (zoom < minZoom || zoom > maxZoom) continue;
      const pointM = metresPerPoint(zoom, original[0][0][0]);
      if (zoom < MAX_TILE_ZOOM && !generalised)
        parts = parts.map((part) => simplifyLine(part, pointM * TOLERANCE_POINTS));
      for (const feature of intoFeatures(parts, pointM)) {
        const worldParts = feature.map((part) => projected.get(part) ?? toWorld(part));
        table.add({ kind, minZoom, level, text: '', parts: worldParts });
      }
    }
  }

  addArea(shape: Shape, rings: LinePoint[][]): void {
    this.add(shape, rings, (parts, pointM) => {
      const leastM2 = (pointM * SMALLEST_RING_POINTS) ** 2;
      const visible = parts.filter((ring) => Math.abs(ringAreaM2(ring)) >= leastM2);
      return visible.length > 0 ? [visible] : [];
    });
  }

  addLine(shape: Shape, wholeLine: LinePoint[]): void {
    this.add(shape, [wholeLine], ([line], pointM) => {
      if (line.length === 2 && lengthM(line) < pointM * TOLERANCE_POINTS) return [];
      return Array.from({ length: Math.ceil((line.length - 1) / PIECE_POINTS) }, (_, i) => [
        line.slice(i * PIECE_POINTS, (i + 1) * PIECE_POINTS + 1),
      ]);
    });
  }

  async save(packDir: string): Promise<void> {
    for (const { zoom, table } of this.closestFirst) await table.save(shapesPath(packDir, zoom));
  }
}
