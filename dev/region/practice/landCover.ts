import type { Tags } from '@dustline/region/sources';
import { Grid } from './grid';
import { gapM, HALF_HEIGHT_M, HALF_WIDTH_M, noise, ramp, ringAround, type Xy } from './plane';
import type { Sketch } from './sketch';
import { centreOfTown, TOWNS } from './towns';
import { lakeReach } from './waters';

const CELL_M = 50;
const PATCH_SPACING_M = 300;
const PATCH_REACH_M = 450;
const PATCH_STEP_M = 10;

export interface Cover {
  tags: Tags;
  rgb: number[];
  /** Above zero where it grows. */
  strength: Grid;
}

/** Meadows round the towns, forest up to a ragged tree line, and rock on the tops. */
export function growCover(ground: Grid): Cover[] {
  const towns = Object.values(TOWNS).map(centreOfTown);
  const ragged = new Grid(CELL_M, (x, y) => 0.5 * noise(x, y, 700) + 0.2 * noise(x, y, 240));
  const meadow = new Grid(CELL_M, (x, y) => {
    const townM = Math.min(...towns.map((town) => gapM(town, [x, y])));
    return Math.max(2.4 - townM / 350, 3 - 2 * lakeReach(x, y)) + ragged.at(x, y);
  });
  const forest = new Grid(CELL_M, (x, y) => {
    const vigour = 0.45 + 0.6 * noise(x, y, 2300) - 2.2 * ramp(ground.at(x, y), 1650, 2250);
    return Math.min(vigour + ragged.at(x, y), -meadow.at(x, y));
  });
  const rock = new Grid(CELL_M, (x, y) => (ground.at(x, y) - 2200) / 200 + ragged.at(x, y));
  return [
    { tags: { landuse: 'meadow' }, rgb: [122, 146, 82], strength: meadow },
    { tags: { landuse: 'forest' }, rgb: [44, 74, 44], strength: forest },
    { tags: { natural: 'bare_rock' }, rgb: [156, 150, 140], strength: rock },
  ];
}

/** Maps a cover as overlapping patches, each spreading from a seed as far as the cover grows. */
export function drawCover(sketch: Sketch, { tags, strength }: Cover): void {
  const grows = ([x, y]: Xy): boolean =>
    Math.abs(x) < HALF_WIDTH_M && Math.abs(y) < HALF_HEIGHT_M && strength.at(x, y) > 0;
  new Grid(PATCH_SPACING_M).eachCell((x, y) => {
    if (!grows([x, y])) return;
    const patch = ringAround([x, y], 32, (east, north) => {
      let reachM = PATCH_STEP_M;
      while (reachM < PATCH_REACH_M && grows([x + east * reachM, y + north * reachM])) {
        reachM += PATCH_STEP_M;
      }
      return reachM;
    });
    sketch.way(patch, tags);
  });
}
