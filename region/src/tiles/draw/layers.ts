import { TILE_SIZE_PX } from '@dustline/core/schemas/region';
import type { Box } from '../featureTable';
import { labelBoxes, overlaps, toPoints, type Label } from '../label';
import {
  atZoom,
  BORDER_STYLES,
  BUILDING,
  COVER_TONES,
  RELIEF,
  WATER,
  WATERWAY_STYLES,
  WAY_STYLES,
  type Tones,
} from '../style/shapeStyles';
import type { TileContent } from './content';
import { contourLabels, drawContours } from './contours';
import { fillRings } from './fill';
import { drawLabels } from './labels';
import { drawImagery } from './photo';
import { drawHillshade, sampleRelief, type Relief } from './relief';
import { cellsPerTile } from './resample';
import { drawLines, partsOf, type Shape } from './shapes';
import { inkOf, mix } from './ink';
import { packPixels, type Sheet } from './sheet';
import { strokeLines } from './stroke';

const SIDE = TILE_SIZE_PX;
const SHARP_CELLS_PER_TILE = 64;
const ROAD_WEIGHT_ON_PHOTO = 0.62;
const GRID = { ink: inkOf('#8A857A24'), everyPx: 128, widthPx: 2 };
const TUNNEL_OPACITY = 0.38;
const FIRST_LEVELS_ZOOM = 12;
const FIRST_BUILDING_EDGE_ZOOM = 15;

// Kept from tile to tile: fresh memory costs as much as filling it.
const sheetPixels = new Int32Array(SIDE * SIDE);
const barePixels = new Int32Array(SIDE * SIDE);

type Tone = keyof Tones;

function drawGround(sheet: Sheet, shapes: Shape[], tone: Tone): void {
  sheet.pixels.fill(inkOf(WATER[tone]).rgb);
  for (const [kind, tones] of Object.entries(COVER_TONES)) {
    fillRings(sheet, partsOf(shapes, kind), inkOf(tones[tone]));
  }
}

function drawGridOnLand({ pixels }: Sheet, tone: Tone): void {
  const land = inkOf(COVER_TONES.land[tone]).rgb;
  const ruled = mix(land, GRID.ink.rgb, GRID.ink.share);
  for (let line = 0; line < SIDE; line++) {
    if ((line + GRID.everyPx / 2) % GRID.everyPx >= GRID.widthPx) continue;
    for (let along = 0; along < SIDE; along++) {
      for (const at of [line * SIDE + along, along * SIDE + line])
        if (pixels[at] === land) pixels[at] = ruled;
    }
  }
}

function drawTerrain(sheet: Sheet, { layer, terrain, imagery }: TileContent): Relief | undefined {
  // Only past the imagery's resolution is a photo shaded, which gives the blur its shape back.
  const isSharp = imagery.some(
    (raster) => cellsPerTile(raster, sheet.address.z) >= SHARP_CELLS_PER_TILE,
  );
  if (isSharp || terrain.length === 0) return undefined;
  const relief = sampleRelief(sheet, terrain, layer === 'topo');
  drawHillshade(sheet, relief, atZoom(RELIEF.strength[layer], sheet.zoom), RELIEF.sunShare[layer]);
  if (layer === 'topo') drawContours(sheet, relief);
  return relief;
}

function drawWater(sheet: Sheet, shapes: Shape[], tone: Tone): void {
  const opacity = tone === 'dark' ? 0.55 : 1;
  const inTheOpen = shapes.filter(({ level }) => level >= 0);
  drawLines(sheet, inTheOpen, WATERWAY_STYLES, { opacity });
  fillRings(sheet, partsOf(shapes, 'water'), inkOf(WATER[tone], opacity));
}

function drawBuildings(sheet: Sheet, shapes: Shape[], tone: Tone): void {
  const rings = partsOf(shapes, 'building');
  fillRings(sheet, rings, inkOf(BUILDING.fill[tone]));
  if (sheet.zoom < FIRST_BUILDING_EDGE_ZOOM) return;
  strokeLines(sheet, rings, inkOf(BUILDING.edge[tone]), { width: BUILDING.edgeWidth });
}

function drawWays(sheet: Sheet, shapes: Shape[], roadWeight: number): void {
  const ways = shapes.filter(({ kind }) => kind in WAY_STYLES);
  if (sheet.zoom < FIRST_LEVELS_ZOOM) return drawLines(sheet, ways, WAY_STYLES, { roadWeight });
  for (const level of [-1, 0, 1]) {
    const onLevel = ways.filter((way) => way.level === level);
    const opacity = level < 0 ? TUNNEL_OPACITY : 1;
    drawLines(sheet, onLevel, WAY_STYLES, { roadWeight, opacity, cutCasings: level !== 0 });
  }
}

/** Tells whether a box has no label in it, and nothing drawn on the bare ground. */
function clearGround({ pixels, size }: Sheet, labels: Label[]): (box: Box) => boolean {
  const taken = labels.flatMap(labelBoxes);
  return (box) => {
    const [left, top, right, bottom] = box.map((edge) => Math.round((edge * SIDE) / size));
    for (let row = top; row < bottom; row += 2) {
      for (let at = row * SIDE + left; at < row * SIDE + right; at += 2)
        if (pixels[at] !== barePixels[at]) return false;
    }
    return !taken.some((other) => overlaps(box, other));
  };
}

/** Leaves the tile in `rgb`, at three bytes a pixel. */
export function drawTile(content: TileContent, rgb: ArrayBufferLike): void {
  const { layer, frame, shapes } = content;
  const sheet = { ...frame, pixels: sheetPixels };
  const tone = layer === 'satellite' ? 'dark' : 'bright';
  const labels = content.labels.map(({ kind, text, parts }): Label => ({
    kind,
    text,
    points: toPoints(parts[0], frame.unitsPerPoint, frame.left, frame.top),
  }));
  drawGround(sheet, shapes, tone);
  if (content.needsGrid) drawGridOnLand(sheet, tone);
  drawImagery(sheet, content.imagery);
  const relief = drawTerrain(sheet, content);
  const hasContours = layer === 'topo' && relief !== undefined;
  if (hasContours) barePixels.set(sheetPixels);
  drawWater(sheet, shapes, tone);
  drawBuildings(sheet, shapes, tone);
  drawLines(sheet, shapes, BORDER_STYLES, { cutCasings: true });
  drawWays(sheet, shapes, layer === 'satellite' ? ROAD_WEIGHT_ON_PHOTO : 1);
  if (hasContours) labels.push(...contourLabels(sheet, relief, clearGround(sheet, labels)));
  drawLabels(sheet, labels, tone);
  packPixels(sheet, new Int32Array(rgb));
}
