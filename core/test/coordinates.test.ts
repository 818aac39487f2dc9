import fc from 'fast-check';
import { formatCoordinates, parseCoordinates, unwrapLink } from '../src/text/coordinates';

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });

it.each([
  '42.5562, 1.5332',
  '42.5562,1.5332',
  '\u200E 42.5562\t1.5332\n',
  '(42.5562, +1.5332).',
  '42,5562; 1,5332',
  '42,5562, 1,5332',
  '42,5562,1,5332',
  '42.5562° N, 1.5332° E',
  '42.5562n 1.5332e',
  'E1.5332 N42.5562',
  'N42 33.372 E1 31.992',
  'N 42° 33.372’ E 001° 31.992’',
  'N42º33,372´ E1º31,992´',
  '42 33.372, 1 31.992',
  `42°33'22.3"N 1°31'59.5"E`,
  '42°33′22.3″N 1°31.992′E',
  'Lat: 42.5562 Long: 1.5332',
  '{"lng": 1.5332, "lat": 42.5562}',
  'geo:42.5562,1.5332?z=15',
  'geo:0,0?q=42.5562,1.5332(Ordino)',
  'geo:0,0?q=42.5562, 1.5332 (Ordino)',
  'geo:0,0?q=Ordino@42.5562,1.5332',
  'geo:0,0?q=N42%2033.372%20E1%2031.992',
  'GEO:42.5562,1.5332,1300;u=35',
  'geo:42.5562,1.5332?q=Ordino',
  'https://www.google.com/maps/@42.5562,1.5332,15z',
  'https://www.google.com/maps/place/Ordino/@42.5,1.4,12z/data=!4m5!3d42.5562!4d1.5332',
  'Meet here: https://maps.apple.com/?ll=42.5562%2C1.5332',
  'https://www.openstreetmap.org/?mlat=42.5562&mlon=1.5332#map=9/42.1/1.1',
  'https://www.openstreetmap.org/#map=15/42.5562/1.5332',
])('reads %s', (text) => expect(parseCoordinates(text)).toEqual(near(42.5562, 1.5332)));

it.each(['-0.5 -78.25', '−0.5, –78.25', '0.5S 78.25W', 'S0 30 W78 15', '-0 30 -78 15'])(
  'reads %s as south and west',
  (text) => expect(parseCoordinates(text)).toEqual(near(-0.5, -78.25)),
);

it.each(['', 'Ordino', 'N 260', 'Cafe 42 1', '42.5562', 'News', 'F208'])(
  'leaves "%s" to be searched for by name',
  (text) => expect(parseCoordinates(text)).toBeUndefined(),
);

it.each([
  '95.1, 1.5',
  '42.5, 181',
  'N42 61.0 E1 30.0',
  'N42.5 S1.5',
  '4.2.5 1.5',
  'https://example.com/x',
  'geo:0,0',
  'geo:0.0,0.0?z=3&q=',
])('finds no position in "%s"', (text) => expect(parseCoordinates(text)).toBe('invalid'));

it.each([
  ['geo:0,0?q=Ordino', 'Ordino'],
  ['geo:0.0,0.0?z=12&q=Sant+Juli%C3%A0%20de+L%C3%B2ria', 'Sant Julià de Lòria'],
  ['geo:?q=100% Bar', '100% Bar'],
  ['https://maps.apple.com/?ll=0,0&q=Ordino', 'Ordino'],
  ['https://www.google.com/maps/search/?api=1&query=Ordino%2C+Andorra', 'Ordino, Andorra'],
  ['https://www.google.com/maps/place/La+Massana/', 'La Massana'],
])('searches for the name in %s', (link, name) => {
  expect([parseCoordinates(link), unwrapLink(link)]).toEqual([undefined, name]);
});

it('reads back whatever it writes', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual(near(lat, lon));
    }),
  );
});
