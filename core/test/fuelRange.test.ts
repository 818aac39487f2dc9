import { LineIndex } from '../src/geo/lineIndex';
import { METRES_PER_DEGREE, toLatLon, type LinePoint } from '../src/geo/point';
import { encodeLine } from '../src/geo/polyline';
import { corridorPieces, PIECE_RADIUS_M, placeAlong, unknownM } from '../src/route/corridor';
import { measureDetours } from '../src/route/detourLengths';
import { exceedsRange, fuelGaps, longestGap } from '../src/route/fuelRange';
import { POI_CORRIDOR_M, type Poi } from '../src/schemas/place';
import { finish } from '../src/steps';

const KM = 1000 / METRES_PER_DEGREE;
const at = (eastKm, northKm = 0): LinePoint => [northKm * KM, eastKm * KM];
const station = (id, eastKm, northKm = 0): Poi => ({
  id,
  kind: 'fuel',
  ...toLatLon(at(eastKm, northKm)),
});
const everywhere = () => true;
const km = (metres) => Math.round(metres / 100) / 10;
const passes = ({ pois }) => pois.map(({ id, atM, offsetM }) => [id, km(atM), km(offsetM)]);

describe('the corridor', () => {
  it('keeps what is within 1 km, in riding order', () => {
    const candidates = [station('late', 80, 0.99), station('far', 50, 1.01), station('early', 10)];
    expect(passes(finish(placeAlong([at(0), at(100)], candidates, everywhere)))).toEqual([
      ['early', 10, 0],
      ['late', 80, 1],
    ]);
  });

  it('lists a station on the way out and on the way back, but not for every hairpin', async () => {
    expect(
      passes(finish(placeAlong([at(0), at(50), at(0)], [station('a', 10)], everywhere))),
    ).toEqual([
      ['a', 10, 0],
      ['a', 90, 0],
    ]);
    const hairpins = Array.from({ length: 14 }, (_, i) => at(i % 2 ? 0.4 : 0, i * 0.06));
    const { pois } = finish(placeAlong(hairpins, [station('a', 0, 0.3)], everywhere));
    expect(await measureDetours(hairpins, pois, async () => [])).toHaveLength(1);
  });

  it('cuts 50,000 points into short addresses that miss none of the corridor', () => {
    const line = Array.from({ length: 50_000 }, (_, i) => at(i / 30, Math.sin(i / 20) / 2));
    const pieces = corridorPieces(line);
    const thinned = new LineIndex(pieces.flat());
    const strayM = line
      .filter((_, i) => i % 11 === 0)
      .map((point) => thinned.nearest(toLatLon(point)).offsetM);
    expect(Math.max(...strayM)).toBeLessThan(PIECE_RADIUS_M - POI_CORRIDOR_M);
    for (const [i, piece] of pieces.entries()) {
      expect(encodeURIComponent(encodeLine(piece)).length).toBeLessThan(7500);
      expect(piece.at(-1)).toEqual(pieces[i + 1]?.[0] ?? line.at(-1));
    }
  });
});

describe('fuel range', () => {
  const stations = [station('a', 20), station('b', 230), station('c', 260)];
  /** Stations are at the roadside, but for those with a ride in `ridesKm` or another access. */
  function measured(lengthKm, ridesKm = {}, hasData: any = everywhere) {
    const found = finish(placeAlong([at(0), at(lengthKm)], stations, hasData));
    const pois = found.pois.map((poi): any => {
      const ride = ridesKm[poi.id] ?? 0;
      if (typeof ride === 'string') return { ...poi, access: ride };
      return { ...poi, access: 'road', thereM: ride * 1000, backM: ride * 1000 };
    });
    return { ...found, pois };
  }
  const stretchesKm = (fuel) => fuelGaps(fuel).map(({ rideM }) => km(rideM));

  it('counts the ride to a station and back', () => {
    expect(stretchesKm(measured(300, { b: 7 }))).toEqual([20, 217, 37, 40]);
  });

  it('passes over a station that another, or the finish, comes sooner than', () => {
    expect(stretchesKm(measured(300, { b: 31 }))).toEqual([20, 240, 40]);
    expect(stretchesKm(measured(300, { c: 31 }))).toEqual([20, 210, 70]);
    expect(stretchesKm(measured(265, { c: 6 }))).toEqual([20, 210, 35]);
  });

  it.each([
    ['none', false],
    ['unknown', true],
  ])('does not count on a station whose access is %s', (b, uncertain) => {
    expect(fuelGaps(measured(300, { b }))[1]).toMatchObject({ to: { id: 'c' }, uncertain });
  });

  it('finds the longest stretch, and holds it against the range', () => {
    const gap = longestGap(fuelGaps(measured(300)));
    expect(gap).toMatchObject({ from: { id: 'a' }, to: { id: 'b' }, uncertain: false });
    expect([209, 211, null].map((range) => exceedsRange(gap, range))).toEqual([true, false, false]);
  });

  it('counts a route without stations as one stretch', () => {
    const gaps = fuelGaps(measured(15));
    expect(gaps.map(({ fromM, toM }) => [fromM, km(toM)])).toEqual([[0, 15]]);
  });

  it('is uncertain only of the stretches that leave the data', () => {
    const fuel = measured(600, {}, ({ lon }) => lon < 300 * KM);
    expect(unknownM(fuel)).toBeCloseTo(300_000, -3);
    expect(fuelGaps(fuel).map(({ uncertain }) => uncertain)).toEqual([false, false, false, true]);
  });
});
