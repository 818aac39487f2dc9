import type { Tags } from '@dustline/region/sources';
import { curveThrough, gapM, mix, noise, type Xy, type Xyz } from './plane';

export const ROUNDABOUT = { centre: [-5000, -3000], radiusM: 22 } as const;

export const JUNCTIONS = {
  westEnd: [-9800, -4200, 905],
  roundaboutWest: [-5022, -3000, 1020],
  roundaboutEast: [-4978, -3000, 1020],
  roundaboutNorth: [-5000, -2978, 1020],
  roundaboutSouth: [-5000, -3022, 1020],
  vallpolsEast: [-4150, -3020, 1040],
  climbTurn: [-3000, -3150, 1070],
  viewpoint: [-3050, -1600, 1190],
  tunnelWest: [-1200, -2950, 1112],
  tunnelEast: [-300, -2850, 1135],
  gravelTurn: [1500, -2600, 1180],
  santGenisWest: [3300, -2150, 1225],
  santGenisEast: [4100, -2050, 1245],
  quarryTurn: [6500, -2300, 1305],
  quarry: [7700, -900, 1450],
  eastEnd: [9800, -3100, 1390],
  hairpinsFoot: [4700, -900, 1330],
  hairpinsTop: [5100, 50, 1690],
  pass: [5500, 1800, 1820],
  passCairn: [7600, 2700, 2300],
  aiguaclaraEast: [4000, 4200, 1600],
  aiguaclaraWest: [3500, 4280, 1585],
  lakeside: [200, 4600, 1540],
  bordanovaEast: [-5000, 3300, 1400],
  bordanovaWest: [-5450, 3050, 1385],
  refuge: [-8800, 6000, 2050],
  forestTurn: [-6100, 200, 1220],
  pasture: [-2500, 500, 1420],
  crossroads: [500, 900, 1570],
  bridgeNorth: [-5000, -3370, 1008],
  bridgeSouth: [-5000, -3430, 1008],
  masPerdutWest: [-3250, -4900, 1140],
  masPerdutEast: [-2900, -5080, 1155],
  southRidge: [-500, -5100, 1330],
  ford: [1500, -2950, 1162],
  portella: [-9500, -600, 1180],
  northShore: [100, 5750, 1535],
} satisfies Record<string, Xyz>;

type Junction = keyof typeof JUNCTIONS;

export interface Road {
  tags: Tags;
  points: Xyz[];
  /** The distance from the start to each point. */
  distances: number[];
}

/** A stretch of fixed grade. The rest of its road shares the remaining rise evenly. */
interface Pitch {
  fromM: number;
  toM: number;
  gradePct: number;
}

const NO_PITCH: Pitch = { fromM: 0, toM: 0, gradePct: 0 };
export const PAVED_CLIMB: Pitch = { fromM: 700, toM: 1300, gradePct: 15 };
export const TRACK_PITCH: Pitch = { fromM: 1200, toM: 1350, gradePct: 20 };

/** Reads bends written as in SVG: "x,y x,y". */
export const bends = (text: string): Xy[] =>
  Array.from(text.matchAll(/(\S+),(\S+)/g), ([, x, y]) => [Number(x), Number(y)]);

function road(
  tags: Tags,
  from: Junction | Xyz,
  via: string | Xy[],
  to: Junction | Xyz,
  pitch = NO_PITCH,
): Road {
  const [start, end] = [from, to].map((at) => (typeof at === 'string' ? JUNCTIONS[at] : at));
  const wanderM = tags.surface === 'asphalt' ? 18 : 70;
  const line = curveThrough([start, ...(typeof via === 'string' ? bends(via) : via), end], wanderM);
  let lengthM = 0;
  const distances = line.map((point, i) => (lengthM += gapM(line[i - 1] ?? point, point)));
  const steepM = (atM: number): number => Math.max(0, Math.min(atM, pitch.toM) - pitch.fromM);
  const steepSlope = pitch.gradePct / 100;
  const slope = (end[2] - start[2] - steepM(lengthM) * steepSlope) / (lengthM - steepM(lengthM));
  const points = distances.map((atM, i): Xyz => {
    const height = start[2] + steepM(atM) * steepSlope + (atM - steepM(atM)) * slope;
    return [line[i][0], line[i][1], height];
  });
  return { tags, points, distances };
}

export const indexAt = ({ distances }: Road, atM: number): number =>
  distances.findIndex((distance) => distance >= atM);

/** The way into, round and out of each bend of a stack of hairpins. */
function hairpins(foot: Xy, top: Xy, count: number): Xy[] {
  return Array.from({ length: count }, (_, bend): Xy[] => {
    const outward = bend % 2 === 0 ? 1 : -1;
    const y = mix(foot[1], top[1], (bend + 1) / (count + 1));
    const x = (outward > 0 ? top[0] : foot[0]) + 70 * noise(outward * 900, y, 400);
    return bends('-45,-22 0,-18 13,-13 18,0 13,13 0,18 -45,22').map(([out, up]) => [
      x + outward * out,
      y + up,
    ]);
  }).flat();
}

const paved = (highway: string, name: string, ref?: string): Tags => ({
  highway,
  name,
  surface: 'asphalt',
  ...(ref && { ref }),
});
const track = (name: string, grade: number, surface: string): Tags => ({
  highway: 'track',
  name,
  tracktype: `grade${grade}`,
  surface,
});

const VALLEY = paved('primary', 'Carretera de la Vall', 'V-1');
const PASS = paved('secondary', 'Carretera del Coll', 'V-2');
const LAKE = paved('secondary', 'Carretera de l’Estany', 'V-3');
const FARM = paved('tertiary', 'Carretera del Mas', 'V-10');
const CLIMB = paved('unclassified', 'Pujada del Mirador');
const TUNNEL = { ...VALLEY, name: 'Túnel de la Roca', tunnel: 'yes', layer: '-1' };
const FORD = track('Camí del Gual', 2, 'gravel');
const GRADE_1 = track('Pista de l’Estany', 1, 'compacted');
const GRADE_2 = track('Pista dels Pastors', 2, 'gravel');
const GRADE_3 = track('Pista del Bosc', 3, 'gravel');
const GRADE_4 = track('Camí de les Roderes', 4, 'dirt');
const GRADE_5 = track('Camí de la Tartera', 5, 'rock');
const BANNED = { ...track('Camí de la Reserva', 2, 'gravel'), motor_vehicle: 'no' };
const TRAIL = {
  highway: 'path',
  name: 'Corriol de la Guineu',
  motorcycle: 'yes',
  surface: 'ground',
};

const HAIRPINS = hairpins(JUNCTIONS.hairpinsFoot, JUNCTIONS.hairpinsTop, 12);

// prettier-ignore
const DIRECT_ROADS = {
  valleyWest: road(VALLEY, 'westEnd', '-8600,-3700 -7400,-3800 -6200,-3200', 'roundaboutWest'),
  vallpols: road(VALLEY, 'roundaboutEast', '-4600,-2950', 'vallpolsEast'),
  toClimb: road(VALLEY, 'vallpolsEast', '-3600,-3150', 'climbTurn'),
  toTunnel: road(VALLEY, 'climbTurn', '-2100,-2880 -1500,-2960', 'tunnelWest'),
  tunnel: road(TUNNEL, 'tunnelWest', '', 'tunnelEast'),
  fromTunnel: road(VALLEY, 'tunnelEast', '600,-2580', 'gravelTurn'),
  toSantGenis: road(VALLEY, 'gravelTurn', '2400,-2300', 'santGenisWest'),
  santGenis: road(VALLEY, 'santGenisWest', '3700,-2050', 'santGenisEast'),
  toQuarry: road(VALLEY, 'santGenisEast', '5200,-2350', 'quarryTurn'),
  valleyEast: road(VALLEY, 'quarryTurn', '7600,-2800 8800,-2700', 'eastEnd'),

  toHairpins: road(PASS, 'santGenisEast', '4250,-1500 4400,-1050', 'hairpinsFoot'),
  hairpins: road(PASS, 'hairpinsFoot', HAIRPINS, 'hairpinsTop'),
  toPass: road(PASS, 'hairpinsTop', '5350,200 5500,650 5300,1200', 'pass'),
  fromPass: road(PASS, 'pass', '5900,2500 5300,3000 5400,3700 4700,4100', 'aiguaclaraEast'),
  aiguaclara: road(LAKE, 'aiguaclaraEast', '', 'aiguaclaraWest'),
  toLake: road(LAKE, 'aiguaclaraWest', '2500,4700 1400,4500', 'lakeside'),
  fromLake: road(LAKE, 'lakeside', '-1200,4300 -2400,4500 -3800,3800', 'bordanovaEast'),
  bordanova: road(LAKE, 'bordanovaEast', '', 'bordanovaWest'),
  toForest: road(LAKE, 'bordanovaWest', '-6100,2200 -5800,1200', 'forestTurn'),
  fromForest: road(LAKE, 'forestTurn', '-5500,-900 -5600,-1900 -5050,-2600', 'roundaboutNorth'),

  climb: road(CLIMB, 'climbTurn', '-3080,-2650 -2900,-2100', 'viewpoint', PAVED_CLIMB),
  toBridge: road(FARM, 'roundaboutSouth', '', 'bridgeNorth'),
  bridge: road({ ...FARM, bridge: 'yes', layer: '1' }, 'bridgeNorth', '', 'bridgeSouth'),
  toMasPerdut: road(FARM, 'bridgeSouth', '-4800,-4100 -3900,-4500', 'masPerdutWest'),
  masPerdut: road(FARM, 'masPerdutWest', '', 'masPerdutEast'),

  toSouthRidge: road(FORD, 'masPerdutEast', '-1800,-5500', 'southRidge'),
  toFord: road(FORD, 'southRidge', '700,-4700 1400,-3800', 'ford'),
  fromFord: road(FORD, 'ford', '', 'gravelTurn'),
  grade1: road(GRADE_1, 'crossroads', '800,1800 200,2700 700,3700', 'lakeside'),
  grade2: road(GRADE_2, 'gravelTurn', '1700,-1800 900,-1300 1500,-500 700,100', 'crossroads'),
  grade3: road(GRADE_3, 'forestTurn', '-5100,500 -4300,0 -3400,600', 'pasture', TRACK_PITCH),
  grade4: road(GRADE_4, 'pasture', '-1500,1100 -600,600', 'crossroads'),
  grade5: road(GRADE_5, 'pasture', '-2900,1600 -3900,2100 -4400,2800', 'bordanovaEast'),
  untagged: road({ highway: 'track' }, 'crossroads', '1900,700 3100,1400 4300,1300', 'pass'),
  banned: road(BANNED, 'crossroads', '1700,1600 2500,2600 3200,3300', 'aiguaclaraWest'),
  quarry: road(track('Camí de la Pedrera', 2, 'gravel'), 'quarryTurn', '7000,-1500', 'quarry'),
  trail: road(TRAIL, 'viewpoint', '-2400,-1000 -2900,-300', 'pasture'),
  cairnPath: road({ highway: 'path' }, 'pass', '6400,1700 6900,2400', 'passCairn'),
  refugePath: road({ highway: 'path' }, 'bordanovaWest', '-6500,3900 -7200,5100', 'refuge'),
};

const on = (name: keyof typeof DIRECT_ROADS, atM: number): Xyz =>
  DIRECT_ROADS[name].points[indexAt(DIRECT_ROADS[name], atM)];

const MOTORWAY = {
  ...paved('motorway', 'Autopista de la Portella', 'A-1'),
  oneway: 'no',
  toll: 'yes',
};
const OLD_ROAD = paved('tertiary', 'Revolts de la Portella');
const ROCK_ROAD = paved('unclassified', 'Revolts de la Roca');
const SUMMER_TRACK = {
  ...track('Pista d’Estiu', 2, 'gravel'),
  motor_vehicle: 'no',
  'motor_vehicle:conditional': 'yes @ (Jun 01-Oct 31)',
};
const SNOW_TRACK = {
  ...track('Pista de les Neus', 2, 'gravel'),
  'access:conditional': 'no @ (Nov 01-May 15)',
};
const FERRY = { route: 'ferry', name: 'Barca del Nord', motor_vehicle: 'yes' };

/** Loops, ways round, and things to avoid. None is the best way between two places on the roads above. */
// prettier-ignore
const BYWAYS = {
  motorway: road(MOTORWAY, 'westEnd', '-10050,-3300 -9950,-1600', 'portella'),
  oldRoad: road(OLD_ROAD, on('valleyWest', 900), hairpins([-9350, -3400], [-8950, -900], 10), 'portella'),
  roundTunnel: road(ROCK_ROAD, on('toTunnel', 1450), '-1600,-2500 -1300,-2350 -1400,-2050 -900,-1850 -600,-2050 -200,-1950 -150,-2300 150,-2400', on('fromTunnel', 400)),
  summerTrack: road(SUMMER_TRACK, 'portella', '-8800,-100 -7900,-400 -7000,0', on('fromForest', 500)),
  snowTrack: road(SNOW_TRACK, on('toForest', 1100), '-7000,2300 -7700,1500 -7300,900 -6700,1200', on('toForest', 1700)),
  eastRing: road(track('Volta de les Comes', 2, 'gravel'), on('fromPass', 1300), '6500,3200 7400,4100 7900,5200 7000,5900 6100,5300 6000,4400', on('fromPass', 2400)),
  eastShore: road(track('Volta de la Riba', 2, 'gravel'), on('toLake', 2300), '1600,5300 1900,6100 1000,6400', 'northShore'),
  westShore: road(track('Volta de la Riba', 3, 'gravel'), 'northShore', '-700,6500 -1900,6300 -1700,5400 -1300,4900', on('fromLake', 1000)),
  ferry: road(FERRY, on('toLake', 3350), '', 'northShore'),
};

export const ROADS = { ...DIRECT_ROADS, ...BYWAYS };
