import type { Tags } from '@dustline/region/sources';
import { beside, type Xy } from './plane';
import { indexAt, JUNCTIONS, ROADS, type Road } from './roads';

interface Landmark {
  at: Xy;
  tags: Tags;
}

const along = (road: Road, atM: number, leftM: number, tags: Tags): Landmark => ({
  at: beside(road.points, indexAt(road, atM), leftM),
  tags,
});
const fuel = (road: Road, atM: number, name: string): Landmark =>
  along(road, atM, -20, { amenity: 'fuel', name });
const food = (road: Road, atM: number, amenity: string, name: string): Landmark =>
  along(road, atM, 18, { amenity, name });

export const LANDMARKS = {
  fuelVallpols: fuel(ROADS.vallpols, 780, 'Benzinera Vallpols'),
  fuelSantGenis: fuel(ROADS.santGenis, 40, 'Estació Sant Genís'),
  fuelBridge: fuel(ROADS.toMasPerdut, 250, 'Benzinera del Pont'),
  fuelMasPerdut: fuel(ROADS.toMasPerdut, 1150, 'Cooperativa del Mas'),
  fuelBordanova: fuel(ROADS.bordanova, 250, 'Garatge Bordanova'),
  cafeVallpols: food(ROADS.vallpols, 470, 'cafe', 'Cafè de la Plaça'),
  innVallpols: food(ROADS.vallpols, 260, 'restaurant', 'Fonda del Traginer'),
  innSantGenis: food(ROADS.santGenis, 360, 'restaurant', 'Cal Ferrer'),
  cafePass: food(ROADS.fromPass, 60, 'cafe', 'Bar del Coll'),
  innLake: food(ROADS.toLake, 3200, 'restaurant', 'La Truita'),
  campLake: along(ROADS.toLake, 2900, 30, {
    tourism: 'camp_site',
    name: 'Càmping de l’Estany',
    opening_hours: 'Apr-Oct 08:00-22:00',
    phone: '+44 1632 960123',
  }),
  campMasPerdut: along(ROADS.toMasPerdut, 700, 30, { tourism: 'camp_site', name: 'El Prat' }),
  hotelVallpols: along(ROADS.vallpols, 600, 18, {
    tourism: 'hotel',
    name: 'Hostal Tramuntana',
    phone: '+44 1632 960456',
  }),
  spring: along(ROADS.fromPass, 500, 10, { amenity: 'drinking_water' }),
  workshop: along(ROADS.bordanova, 120, 18, {
    shop: 'motorcycle_repair',
    name: 'Motos Roca',
    opening_hours: 'Mo-Fr 09:00-19:00',
  }),
  grocer: along(ROADS.santGenis, 220, -18, { shop: 'convenience', name: 'Queviures Mir' }),
  hospital: along(ROADS.vallpols, 120, -30, { amenity: 'hospital', name: 'Hospital Comarcal' }),
  // The dev GPS starts in Sant Genís, so every kind of place is found near it.
  campSantGenis: along(ROADS.toQuarry, 600, -30, { tourism: 'camp_site', name: 'Els Pollancres' }),
  hotelSantGenis: along(ROADS.santGenis, 560, 18, { tourism: 'hotel', name: 'Cal Batlle' }),
  workshopSantGenis: along(ROADS.toQuarry, 150, 18, {
    shop: 'motorcycle_repair',
    name: 'Tallers Puig',
  }),
  hospitalSantGenis: along(ROADS.santGenis, 700, -30, {
    amenity: 'hospital',
    name: 'Clínica del Coll',
  }),
  gate: along(ROADS.untagged, 2500, 0, { barrier: 'gate' }),
  lockedGate: along(ROADS.quarry, 400, 0, { barrier: 'gate', access: 'private' }),
  ford: { at: JUNCTIONS.ford, tags: { ford: 'yes' } },
  viewpoint: { at: JUNCTIONS.viewpoint, tags: { tourism: 'viewpoint', name: 'El Mirador' } },
  refuge: { at: JUNCTIONS.refuge, tags: { tourism: 'alpine_hut', name: 'Refugi de l’Isard' } },
  pass: {
    at: JUNCTIONS.pass,
    tags: { mountain_pass: 'yes', name: 'Coll del Vent', ele: String(JUNCTIONS.pass[2]) },
  },
} satisfies Record<string, Landmark>;

/** Each peak stands on the highest ground near its position here. */
export const PEAKS: Record<string, Xy> = {
  'Pic de l’Àliga': [8700, 3600],
  'Tossal Negre': [-8600, 2300],
  'Pic de la Boira': [-3500, 6200],
  'Cap del Llop': [4200, 6300],
  'Roc de Migdia': [8200, -5900],
  'Puig Pelat': [-1200, 2700],
  'Serra Plana': [-8400, -1500],
  'Pic de les Bruixes': [-8600, -6200],
  'Turó del Gual': [800, -6400],
};
