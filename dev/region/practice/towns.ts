import type { Tags } from '@dustline/region/sources';
import { beside, curveThrough, gapM, noise, STEP_M, type Xy } from './plane';
import { ROADS, type Road } from './roads';
import type { Sketch } from './sketch';

export interface Town {
  name: string;
  place: string;
  highStreet: Road;
  /** The streets that run beside the high street, by how many blocks to its left they lie. */
  backStreets: Record<number, Tags>;
}

const BLOCK_M = 75;
const POINTS_PER_BLOCK = 7;
const LANE_NAMES = ['del Forn', 'de la Font', 'del Molí', 'de l’Era', 'del Pou', 'dels Horts'];

export const TOWNS = {
  vallpols: {
    name: 'Vallpols',
    place: 'town',
    highStreet: ROADS.vallpols,
    backStreets: {
      3: { name: 'Carrer del Castell' },
      2: { name: 'Carrer de Dalt' },
      1: { name: 'Carrer Estret', oneway: 'yes' },
      [-1]: { name: 'Carrer del Mercat' },
      [-2]: { name: 'Passeig del Riu' },
    },
  },
  santGenis: {
    name: 'Sant Genís',
    place: 'town',
    highStreet: ROADS.santGenis,
    backStreets: {
      2: { name: 'Carrer del Solà' },
      1: { name: 'Carrer de l’Església' },
      [-1]: { name: 'Carrer de la Farga' },
      [-2]: { name: 'Carrer de Baix' },
    },
  },
  aiguaclara: {
    name: 'Aiguaclara',
    place: 'village',
    highStreet: ROADS.aiguaclara,
    backStreets: { 1: { name: 'Carrer Nou' }, [-1]: { name: 'Carrer Vell' } },
  },
  bordanova: {
    name: 'Bordanova',
    place: 'village',
    highStreet: ROADS.bordanova,
    backStreets: { 1: { name: 'Carrer de les Bordes' } },
  },
  masPerdut: { name: 'Mas Perdut', place: 'hamlet', highStreet: ROADS.masPerdut, backStreets: {} },
} satisfies Record<string, Town>;

export const centreOfTown = ({ highStreet: { points } }: Town): Xy => points[points.length >> 1];

/** The corners of a row of streets, by lane. Rows grow shorter away from the high street. */
export function cornersOf({ highStreet: { points } }: Town, row: number): Map<number, Xy> {
  const inset = Math.max(1, Math.abs(row));
  const lanes = Math.round(points.length / POINTS_PER_BLOCK);
  const corners = new Map<number, Xy>();
  for (let lane = inset; lane <= lanes - inset; lane++) {
    const index = lane * POINTS_PER_BLOCK;
    const [x, y] = beside(points, index, row * BLOCK_M);
    const [leftM, aheadM] = [BLOCK_M + 12 * noise(x, y, 310), 14 * noise(x, y, 260)];
    corners.set(lane, beside(points, index, row * leftM, row * aheadM));
  }
  return corners;
}

function drawStreets(sketch: Sketch, town: Town): Xy[][] {
  const streets: Xy[][] = [];
  const draw = (corners: Xy[], tags: Tags): void => {
    const line = curveThrough(corners, 6);
    sketch.way(line, { highway: 'residential', surface: 'asphalt', ...tags });
    streets.push(line);
  };
  for (const [key, tags] of Object.entries(town.backStreets)) {
    const row = Number(key);
    const corners = cornersOf(town, row);
    draw([...corners.values()], tags);
    for (const [lane, inner] of cornersOf(town, row - Math.sign(row))) {
      const [outer, name] = [corners.get(lane), LANE_NAMES[lane - 1]];
      if (outer) draw([inner, outer], name ? { name: `Carrer ${name}` } : {});
    }
  }
  return streets;
}

function drawHouses(sketch: Sketch, streets: Xy[][], centre: Xy): void {
  const roads = Object.values(ROADS).flatMap(({ points }) => points);
  const taken = [...streets.flat(), ...roads.filter((point) => gapM(point, centre) < 600)];
  for (const street of streets) {
    for (let i = 1; i < street.length; i++) {
      for (const setBackM of [-17, 17]) {
        const plot = beside(street, i, setBackM);
        const luck = noise(plot[0], plot[1], 7);
        const isGarden = luck < gapM(plot, centre) / 500 - 1;
        if (isGarden || taken.some((point) => gapM(point, plot) < STEP_M + 1)) continue;
        const [deep, wide] = [6 + 2 * luck, 7.5 + 2.5 * noise(plot[0], plot[1], 5)];
        const corner = (side: number, end: number): Xy =>
          beside(street, i, setBackM + side * deep, end * wide);
        const walls = [corner(1, 1), corner(1, -1), corner(-1, -1), corner(-1, 1), corner(1, 1)];
        sketch.way(walls, { building: 'yes' });
        taken.push(plot);
      }
    }
  }
}

function outskirts({ highStreet: { points }, backStreets }: Town): Xy[] {
  const rows = [0, ...Object.keys(backStreets).map(Number)];
  const edge = (blocks: number): Xy[] =>
    [0.04, 0.18, 0.35, 0.5, 0.65, 0.82, 0.96].map((share) => {
      const leftM = blocks * BLOCK_M * Math.sin(Math.PI * share) ** 0.6;
      return beside(points, Math.floor(share * points.length), leftM);
    });
  const ring = [...edge(Math.min(...rows) - 0.9), ...edge(Math.max(...rows) + 0.9).reverse()];
  return curveThrough([...ring, ring[0]], 10);
}

export function drawTown(sketch: Sketch, town: Town): void {
  const centre = centreOfTown(town);
  sketch.node(centre, { place: town.place, name: town.name });
  sketch.way(outskirts(town), { landuse: 'residential' });
  drawHouses(sketch, [town.highStreet.points, ...drawStreets(sketch, town)], centre);
}
