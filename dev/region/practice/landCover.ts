import type { Tags } from '@dustline/region/sources';
import { Grid } from './grid';
import { gapM, noise, ramp } from './plane';
import { centreOfTown, TOWNS } from './towns';
import { lakeReach } from './waters';

const CELL_M = 60;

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
    const fields = 1.3 - townM / 550 + 1.2 * ragged.at(x, y);
    return Math.max(fields, 3 - 2 * lakeReach(x, y) + ragged.at(x, y));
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
