import { curveThrough, mix, noise, ringAround, type Xy, type Xyz } from './plane';
import { bends } from './roads';

const course = (points: string): Xy[] => curveThrough(bends(points), 60);

/** It runs through the ford and under the bridge. */
export const RIVER = course(
  `10400,-3550 8800,-3000 7600,-3100 6500,-2620 5200,-2680 3800,-2520 2500,-2620 1500,-2950
   500,-3000 -200,-3550 -800,-3800 -1500,-3500 -2200,-3200 -3100,-3450 -4150,-3500 -5000,-3400
   -6200,-3520 -7400,-4080 -8600,-4000 -10400,-4650`,
).map(([x, y]): Xyz => [x, y, mix(880, 1370, (x + 10_000) / 20_000)]);

export const STREAMS: Record<string, Xy[]> = {
  'Riu de l’Estany': course(
    `-200,5150 -1200,4600 -2400,4750 -3900,4080 -5400,3500 -6350,2300 -6080,1200 -6350,200
     -5780,-950 -5900,-2000 -6200,-3520`,
  ),
  'Riu Clar': course('8600,6200 6900,5100 5200,4650 3800,4620 2500,4950 1300,4900 300,5150'),
  'Torrent del Refugi': course('-9300,5200 -8100,4500 -7300,3200 -6350,2300'),
  'Torrent Fosc': course('-9600,900 -8500,300 -7400,600 -6350,200'),
  'Torrent dels Pastors': course('2900,300 2500,-700 2700,-1700 2500,-2620'),
  'Torrent de la Guineu': course('-1000,-300 -1600,-1200 -1900,-2200 -2200,-3200'),
  'Torrent de la Pedrera': course('9500,1200 8700,0 8300,-1500 7600,-3100'),
  'Torrent de l’Obaga': course('6400,-6700 5500,-5400 5700,-4000 5200,-2680'),
  'Torrent Fred': course('2500,-6800 3200,-5400 2900,-3900 2500,-2620'),
  'Torrent del Mas': course('-5600,-6900 -6500,-5900 -6700,-4900 -7400,-4080'),
};

export const LAKE = { centre: [0, 5150], halfWidthM: 800, halfHeightM: 320, level: 1528 } as const;

/** How far a point is from the middle of the lake, with its shore at 1. */
export function lakeReach(x: number, y: number): number {
  const east = (x - LAKE.centre[0]) / LAKE.halfWidthM;
  const north = (y - LAKE.centre[1]) / LAKE.halfHeightM;
  const reach = Math.sqrt(east * east + north * north);
  return reach > 3 ? reach : reach / (0.85 + 0.2 * noise(east / reach, north / reach, 1.3));
}

export const LAKE_SHORE = ringAround(
  LAKE.centre,
  180,
  (east, north) => 1 / lakeReach(LAKE.centre[0] + east, LAKE.centre[1] + north),
);
