import type { Grid } from './grid';
import { mix, type Xy } from './plane';

/** The closed rings round the cells above zero, by marching squares. Holes run clockwise. */
export function outlinesOf(grid: Grid): Xy[][] {
  const { width, height } = grid;
  const centres: Xy[] = [];
  grid.eachCell((x, y) => centres.push([x, y]));
  // An empty rim closes the rings that would run off the region.
  const values = grid.values.map((value, cell) =>
    (cell + 1) % width < 2 || (Math.floor(cell / width) + 1) % height < 2 ? -1 : value,
  );

  const crossings = new Map<string, { point: Xy; next: string }>();
  for (let cell = 0; cell < values.length - width - 1; cell++) {
    const square = [cell, cell + width, cell + width + 1, cell + 1];
    for (let side = 0; side < 4; side++) {
      const [inside, outside] = [square[side], square[(side + 1) % 4]];
      if (values[inside] <= 0 || values[outside] > 0) continue;
      let back = side + 2;
      while (values[square[back % 4]] <= 0) back++;
      const share = values[inside] / (values[inside] - values[outside]);
      const [x, y] = [0, 1].map((axis) =>
        mix(centres[inside][axis], centres[outside][axis], share),
      );
      const next = `${square[back % 4]} ${square[(back - 1) % 4]}`;
      crossings.set(`${inside} ${outside}`, { point: [x, y], next });
    }
  }

  const rings: Xy[][] = [];
  for (const first of crossings.values()) {
    const ring = [first.point];
    for (let key = first.next, crossing; (crossing = crossings.get(key)); key = crossing.next) {
      ring.push(crossing.point);
      crossings.delete(key);
    }
    rings.push(ring);
  }
  return rings;
}
