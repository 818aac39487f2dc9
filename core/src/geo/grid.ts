import { METRES_PER_DEGREE, RADIANS, type LatLon } from './point';

const ROW_STRIDE = 100_000;

/** A fixed grid of roughly square cells over the globe, each known by a number. */
export class Grid {
  private readonly rows: number;

  constructor(cellM: number) {
    this.rows = Math.round((180 * METRES_PER_DEGREE) / cellM);
  }

  cellOf({ lat, lon }: LatLon): number {
    const row = this.rowOf(lat);
    return this.cellAt(row, this.columnOf(row, lon));
  }

  centreOf(cell: number): LatLon {
    const row = Math.floor(cell / ROW_STRIDE);
    const lon = (((cell % ROW_STRIDE) + 0.5) / this.columnsIn(row)) * 360 - 180;
    return { lat: this.latOf(row), lon };
  }

  /** Every cell that comes within `radiusM` of the point, and a few that nearly do. */
  cellsNear({ lat, lon }: LatLon, radiusM: number): number[] {
    const latReach = radiusM / METRES_PER_DEGREE;
    const lonReach = latReach / Math.cos(Math.min(90, Math.abs(lat) + latReach) * RADIANS);
    const cells: number[] = [];
    for (let row = this.rowOf(lat - latReach); row <= this.rowOf(lat + latReach); row++) {
      const first = this.columnOf(row, lon - Math.min(180, lonReach));
      const last = Math.min(this.columnOf(row, lon + lonReach), first + this.columnsIn(row) - 1);
      for (let column = first; column <= last; column++) cells.push(this.cellAt(row, column));
    }
    return cells;
  }

  private rowOf(lat: number): number {
    return Math.max(0, Math.min(this.rows - 1, Math.floor(((lat + 90) / 180) * this.rows)));
  }

  private latOf(row: number): number {
    return ((row + 0.5) / this.rows) * 180 - 90;
  }

  private columnsIn(row: number): number {
    return Math.round(2 * this.rows * Math.cos(this.latOf(row) * RADIANS));
  }

  private columnOf(row: number, lon: number): number {
    return Math.floor(((lon + 180) / 360) * this.columnsIn(row));
  }

  private cellAt(row: number, column: number): number {
    const columns = this.columnsIn(row);
    return row * ROW_STRIDE + ((column + columns) % columns);
  }
}
