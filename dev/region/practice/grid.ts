import { HALF_HEIGHT_M, HALF_WIDTH_M, mix, type Xy } from './plane';

/** A value for each square cell of the region, in rows from north to south. */
export class Grid {
  readonly width: number;
  readonly height: number;
  readonly values: Float32Array;

  constructor(
    readonly cellM: number,
    valueAt: (x: number, y: number, cell: number) => number = () => 0,
  ) {
    this.width = (2 * HALF_WIDTH_M) / cellM;
    this.height = (2 * HALF_HEIGHT_M) / cellM;
    this.values = new Float32Array(this.width * this.height);
    this.eachCell((x, y, cell) => (this.values[cell] = valueAt(x, y, cell)));
  }

  /** Visits every cell, or those of the square that reaches `reachM` from a centre. */
  eachCell(
    visit: (x: number, y: number, cell: number) => void,
    [x, y]: Xy = [0, 0],
    reachM = Infinity,
  ): void {
    const [left, right] = [Math.ceil(this.column(x - reachM)), this.column(x + reachM)];
    for (let row = Math.ceil(this.row(y + reachM)); row <= this.row(y - reachM); row++) {
      const north = HALF_HEIGHT_M - (row + 0.5) * this.cellM;
      for (let column = left; column <= right; column++) {
        visit((column + 0.5) * this.cellM - HALF_WIDTH_M, north, row * this.width + column);
      }
    }
  }

  at(x: number, y: number): number {
    const { values, width, height } = this;
    const column = this.column(x);
    const row = this.row(y);
    const left = Math.min(Math.floor(column), width - 2);
    const top = Math.min(Math.floor(row), height - 2);
    const cell = top * width + left;
    return mix(
      mix(values[cell], values[cell + 1], column - left),
      mix(values[cell + width], values[cell + width + 1], column - left),
      row - top,
    );
  }

  private column(x: number): number {
    return Math.max(0, Math.min(this.width - 1, (x + HALF_WIDTH_M) / this.cellM - 0.5));
  }

  private row(y: number): number {
    return Math.max(0, Math.min(this.height - 1, (HALF_HEIGHT_M - y) / this.cellM - 0.5));
  }
}
