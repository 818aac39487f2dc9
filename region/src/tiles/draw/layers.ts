import type { Bounds } from '@dustline/core/geo/bounds';
import type { TileAddress } from '@dustline/core/map/mercator';
import type { MapLayer } from '@dustline/core/schemas/region';
import { readRasters } from '../../raster/rasterStore';
import { HEIGHTS, PIXELS } from '../../raster/cellKinds';
import type { Box, Feature } from '../featureTable';
import { findLabels, findShapes } from '../findFeatures';
import { LABEL_REACH, labelBoxes, toPoints, type Label, type Point } from '../label';
import type { MapData } from '../packFiles';
import {
  atZoom,
  BORDER_STYLES,
  BUILDING,
  COVER_TONES,
  WATER,
  WATERWAY_STYLES,
  WAY_STYLES,
  type Tones,
} from '../style/shapeStyles';
import { contourLabels, drawContours, traceContours, type Contour } from './contours';
import { drawLabel } from './labels';
import { drawImagery } from './photo';
import { drawHillshade, fadeBeyondRegion, sampleRelief } from './relief';
import { cellsPerTile, touchesTile } from './resample';
import { drawLines, fillShapes, SHAPE_MARGIN, type Shape } from './shapes';
import { createSheet, drawOverlay, searchBox, type Sheet } from './sheet';

const SHADE_STRENGTH = {
  street: { 12: 0.3, 14: 0.27, 17: 0.12 },
  topo: { 12: 0.5, 14: 0.46, 17: 0.34 },
  satellite: { 12: 0.5 },
};
/** Sunlit slopes against shaded ones: a bright ground needs far more light to show it. */
const SUN_SHARE = { street: 3, topo: 3, satellite: 0.9 };
const SHARP_CELLS_PER_TILE = 64;
const WAYS_ON_PHOTO = { opacity: 0.82, roadWeight: 0.62 };
/** Before this zoom only the topo layer names peaks. */
const FIRST_PEAK_ZOOM = 12;
const GRID_COLOR = '#8A857A24';
const GRID_POINTS = 64;
const FIRST_GRID_ZOOM = 12;
const TUNNEL_OPACITY = 0.38;
const FIRST_LEVELS_ZOOM = 12;

export interface TileRequest extends TileAddress {
  layer: MapLayer;
}

const ofKind = (shapes: Shape[], kind: string): Shape[] =>
  shapes.filter((shape) => shape.kind === kind);

function drawGround(sheet: Sheet, shapes: Shape[], tone: keyof Tones): void {
  sheet.pen.fillStyle = WATER[tone];
  sheet.pen.fillRect(0, 0, sheet.size, sheet.size);
  for (const [kind, tones] of Object.entries(COVER_TONES))
    fillShapes(sheet, ofKind(shapes, kind), tones[tone]);
}

/** Plain land far from the region would look like a map that failed to load, and never seem to move. */
function drawGridOutside({ pen, size, address, zoom }: Sheet, bounds: Bounds): void {
  if (zoom < FIRST_GRID_ZOOM || touchesTile(bounds, address)) return;
  pen.fillStyle = GRID_COLOR;
  for (let at = GRID_POINTS / 2; at < size; at += GRID_POINTS) {
    pen.fillRect(at, 0, 1, size);
    pen.fillRect(0, at, size, 1);
  }
}

function drawWater(sheet: Sheet, shapes: Shape[], tone: keyof Tones): void {
  sheet.pen.globalAlpha = tone === 'dark' ? 0.55 : 1;
  drawLines(
    sheet,
    shapes.filter(({ level }) => level >= 0),
    WATERWAY_STYLES,
  );
  fillShapes(sheet, ofKind(shapes, 'water'), WATER[tone]);
  sheet.pen.globalAlpha = 1;
}

function drawBuildings(sheet: Sheet, shapes: Shape[], tone: keyof Tones): void {
  fillShapes(sheet, ofKind(shapes, 'building'), BUILDING.fill[tone]);
  sheet.pen.strokeStyle = BUILDING.edge[tone];
  sheet.pen.lineWidth = 0.5;
  sheet.pen.stroke();
}

function drawWays(sheet: Sheet, shapes: Shape[], roadWeight = 1): void {
  if (sheet.zoom < FIRST_LEVELS_ZOOM) return drawLines(sheet, shapes, WAY_STYLES, { roadWeight });
  for (const level of [-1, 0, 1]) {
    sheet.pen.globalAlpha = level < 0 ? TUNNEL_OPACITY : 1;
    const onLevel = shapes.filter((shape) => shape.level === level);
    drawLines(sheet, onLevel, WAY_STYLES, {
      roadWeight,
      casingCap: level === 0 ? 'round' : 'butt',
    });
  }
}

const pointsOf = ({ unitsPerPoint, left, top }: Sheet, { parts }: Feature<string>): Point[] =>
  toPoints(parts[0], unitsPerPoint, left, top);

const wayBoxes = (sheet: Sheet, shapes: Shape[]): Box[] =>
  shapes
    .filter(({ kind }) => kind in WAY_STYLES)
    .flatMap((way) =>
      pointsOf(sheet, way).map(([x, y], i, points): Box => {
        const [toX, toY] = points[i + 1] ?? [x, y];
        return [Math.min(x, toX), Math.min(y, toY), Math.max(x, toX), Math.max(y, toY)];
      }),
    );

/** Returns a function that draws any tile of any layer, as RGBA pixels. */
export function tileDrawer(data: MapData): (request: TileRequest) => Uint8Array {
  const terrain = readRasters(data.terrain, HEIGHTS);
  const imagery = readRasters(data.imagery, PIXELS);

  const labelsOn = (sheet: Sheet, layer: MapLayer): Label[] =>
    findLabels(data, sheet.zoom, searchBox(sheet, LABEL_REACH))
      .filter(({ kind }) => kind !== 'peak' || layer === 'topo' || sheet.zoom >= FIRST_PEAK_ZOOM)
      .map((label) => ({ ...label, points: pointsOf(sheet, label) }));

  function drawTerrain(sheet: Sheet, layer: MapLayer): Contour[] {
    const relief = sampleRelief(sheet, terrain);
    if (!relief) return [];
    const contours = layer === 'topo' ? traceContours(sheet, relief) : [];
    drawOverlay(sheet, 1, (overlay) => {
      drawHillshade(overlay, relief, atZoom(SHADE_STRENGTH[layer], sheet.zoom), SUN_SHARE[layer]);
      drawContours(overlay, contours);
      fadeBeyondRegion(overlay, data.bounds, terrain);
    });
    return contours;
  }

  /** Past the imagery's resolution, shading gives the blur its shape back. */
  const hasSharpImagery = ({ address }: Sheet): boolean =>
    imagery.some((raster) => cellsPerTile(raster, address.z) >= SHARP_CELLS_PER_TILE);

  return ({ layer, ...address }) => {
    const sheet = createSheet(address);
    const isPhoto = layer === 'satellite';
    const tone = isPhoto ? 'dark' : 'bright';
    const shapes = findShapes(data, sheet.zoom, searchBox(sheet, SHAPE_MARGIN));
    const labels = labelsOn(sheet, layer);
    drawGround(sheet, shapes, tone);
    drawGridOutside(sheet, data.bounds);
    if (isPhoto) drawImagery(sheet, imagery);
    const contours = isPhoto && hasSharpImagery(sheet) ? [] : drawTerrain(sheet, layer);
    drawWater(sheet, shapes, tone);
    drawBuildings(sheet, shapes, tone);
    drawLines(sheet, shapes, BORDER_STYLES, { casingCap: 'butt' });
    if (isPhoto)
      drawOverlay(sheet, WAYS_ON_PHOTO.opacity, (overlay) =>
        drawWays(overlay, shapes, WAYS_ON_PHOTO.roadWeight),
      );
    else drawWays(sheet, shapes);
    if (contours.length > 0) {
      const obstacles = [...labels.flatMap(labelBoxes), ...wayBoxes(sheet, shapes)];
      labels.push(...contourLabels(sheet, contours, obstacles));
    }
    for (const label of labels) drawLabel(sheet.pen, label, tone);
    return sheet.pen.canvas.data();
  };
}
