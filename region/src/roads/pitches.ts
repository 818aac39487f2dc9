import type { Columns } from '@dustline/core/routing/graph';
import { steepCost } from '@dustline/core/routing/profiles';

/** A grade is judged this far to each side, since terrain data cannot show a shorter pitch. */
const REACH_M = 40;

export type HeightShapes = Pick<Columns, 'edgeFirstPoint' | 'pointAtM' | 'pointHeightDm'>;

/** What the steep parts of an edge add to its cost. A track up a ski slope is tagged like any other. */
export function pitchCost(shapes: HeightShapes, edge: number, easyGradePct: number): number {
  const { edgeFirstPoint, pointAtM, pointHeightDm } = shapes;
  const [first, last] = [edgeFirstPoint[edge], edgeFirstPoint[edge + 1] - 1];
  let cost = 0;
  for (let point = first, from = first, to = first + 1; point < last; point++) {
    const middleM = (pointAtM[point] + pointAtM[point + 1]) / 2;
    while (pointAtM[from + 1] < middleM - REACH_M) from++;
    while (to < last && pointAtM[to] < middleM + REACH_M) to++;
    const riseDm = Math.abs(pointHeightDm[to] - pointHeightDm[from]) || 0;
    const gradePct = (10 * riseDm) / Math.max(REACH_M, pointAtM[to] - pointAtM[from]);
    cost += (pointAtM[point + 1] - pointAtM[point]) * steepCost(gradePct - easyGradePct);
  }
  return cost;
}
