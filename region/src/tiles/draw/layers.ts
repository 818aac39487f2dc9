import type { TileAddress } from '@dustline/core/map/mercator';
import type { MapLayer } from '@dustline/core/schemas/region';
import { readRasters } from '../../raster/rasterStore';
import { HEIGHTS, PIXELS } from '../../raster/cellKinds';
import { featureSearch } from '../featureTable';
import { LABEL_REACH, toPoints, type Label } from '../label';
import { SHAPE_ZOOMS, type MapData } from '../packFiles';
import type { LabelKind } from '../style/labelStyles';
import {
  atZoom,
  BORDER_STYLES,
  BUILDING,
  COVER_TONES,
  WATER,
  WATERWAY_STYLES,
  WAY_STYLES,
  type ShapeKind,
  type Tones,
} from '../style/shapeStyles';
import { contourLabels, drawContours, traceContours, type Contour } from './contours';
import { drawLabel } from './labels';
import { drawImagery } from './photo';
import { drawHillshade, fadeBeyondRegion, sampleRelief } from './relief';
import { drawLines, fillShapes, SHAPE_MARGIN, type Shape } from './shapes';
import { createSheet, searchBox, type Sheet } from './sheet';

const SHADE_STRENGTH = {
  street: { 12: 0.26, 14: 0.2, 17: 0.1 },
  topo: { 12: 0.52, 14: 0.44, 17: 0.3 },
};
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

function drawWays(sheet: Sheet, shapes: Shape[]): void {
  if (sheet.zoom < FIRST_LEVELS_ZOOM) return drawLines(sheet, shapes, WAY_STYLES);
  for (const level of [-1, 0, 1]) {
    sheet.pen.globalAlpha = level < 0 ? TUNNEL_OPACITY : 1;
    const onLevel = shapes.filter((shape) => shape.level === level);
    drawLines(sheet, onLevel, WAY_STYLES, level === 0 ? 'round' : 'butt');
  }
}

/** Returns a function that draws any tile of any layer, as RGBA pixels. */
export function tileDrawer(data: MapData): (request: TileRequest) => Uint8Array {
  const shapeSearches = data.shapes.map(featureSearch<ShapeKind>);
  const labelSearches = data.labels.map(featureSearch<LabelKind>);
  const terrain = readRasters(data.terrain, HEIGHTS);
  const imagery = readRasters(data.imagery, PIXELS);

  function findShapes(sheet: Sheet): Shape[] {
    const search = shapeSearches[SHAPE_ZOOMS.findIndex((closest) => closest >= sheet.zoom)];
    return search(searchBox(sheet, SHAPE_MARGIN)).filter(({ minZoom }) => minZoom <= sheet.zoom);
  }

  const findLabels = (sheet: Sheet): Label[] =>
    labelSearches[sheet.zoom](searchBox(sheet, LABEL_REACH)).map(({ kind, text, parts }) => ({
      kind,
      text,
      points: toPoints(parts[0], sheet.unitsPerPoint, sheet.left, sheet.top),
    }));

  function drawTerrain(sheet: Sheet, layer: keyof typeof SHADE_STRENGTH): Contour[] {
    const relief = sampleRelief(sheet, terrain);
    if (!relief) return [];
    const overlay = createSheet(sheet.address);
    const contours = layer === 'topo' ? traceContours(sheet, relief) : [];
    drawHillshade(overlay, relief, atZoom(SHADE_STRENGTH[layer], sheet.zoom));
    drawContours(overlay, contours);
    fadeBeyondRegion(overlay, data.bounds, terrain);
    sheet.pen.drawImage(overlay.pen.canvas, 0, 0, sheet.size, sheet.size);
    return contours;
  }

  return ({ layer, ...address }) => {
    const sheet = createSheet(address);
    const tone = layer === 'satellite' ? 'dark' : 'bright';
    const shapes = findShapes(sheet);
    const labels = findLabels(sheet);
    drawGround(sheet, shapes, tone);
    if (layer === 'satellite') drawImagery(sheet, imagery);
    else
      for (const label of contourLabels(sheet, drawTerrain(sheet, layer), labels))
        drawLabel(sheet.pen, label, tone);
    drawWater(sheet, shapes, tone);
    drawBuildings(sheet, shapes, tone);
    drawLines(sheet, shapes, BORDER_STYLES, 'butt');
    drawWays(sheet, shapes);
    for (const label of labels) drawLabel(sheet.pen, label, tone);
    return sheet.pen.canvas.data();
  };
}
