import type { OsmDraft } from '../encodeOsm';
import type { Grid } from './grid';
import type { Cover } from './landCover';
import { LANDMARKS, PEAKS } from './landmarks';
import { outlinesOf } from './outlines';
import { ringAround, type Xy, type Xyz } from './plane';
import { ROADS, ROUNDABOUT } from './roads';
import { Sketch } from './sketch';
import { drawTown, TOWNS } from './towns';
import { LAKE_SHORE, RIVER, STREAMS } from './waters';

const SUMMIT_SEARCH_M = 700;

function summitNear(ground: Grid, point: Xy): Xyz {
  let summit: Xyz = [0, 0, -Infinity];
  const climb = (x: number, y: number, cell: number): void => {
    if (ground.values[cell] > summit[2]) summit = [x, y, ground.values[cell]];
  };
  ground.eachCell(climb, point, SUMMIT_SEARCH_M);
  return summit;
}

export function drawMap(ground: Grid, covers: Cover[]): OsmDraft {
  const sketch = new Sketch();
  for (const { points, tags } of Object.values(ROADS)) sketch.way(points, tags);
  const roundabout = ringAround(ROUNDABOUT.centre, 16, () => ROUNDABOUT.radiusM);
  sketch.way(roundabout, { highway: 'primary', junction: 'roundabout', surface: 'asphalt' });
  for (const town of Object.values(TOWNS)) drawTown(sketch, town);
  for (const { at, tags } of Object.values(LANDMARKS)) sketch.node(at, tags);
  for (const [name, near] of Object.entries(PEAKS)) {
    const summit = summitNear(ground, near);
    sketch.node(summit, { natural: 'peak', name, ele: summit[2].toFixed(0) });
  }
  sketch.way(RIVER, { waterway: 'river', name: 'Riu de la Pols' });
  for (const [name, line] of Object.entries(STREAMS))
    sketch.way(line, { waterway: 'stream', name });
  sketch.way(LAKE_SHORE, { natural: 'water', water: 'lake', name: 'Estany Llarg' });
  for (const { strength, tags } of covers) sketch.multipolygon(outlinesOf(strength), tags);
  return sketch.finish();
}
