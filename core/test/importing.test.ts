import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { importGpxBytes } from '@dustline/dev/commands/gpxFiles';
import { publishedTrail } from '@dustline/dev/files/publishedTrail';
import { sourceOf } from '../src/importing/bytes';
import { routesIn, surveyFile } from '../src/importing/survey';
import { finish } from '../src/steps';
import { parseCoordinates } from '../src/text/coordinates';
import { parseDirections } from '../src/text/directions';

const read = (file: string | Uint8Array, name = 'Tour.zip') =>
  importGpxBytes(Buffer.from(file), name);
const survey = (file: string) =>
  finish(surveyFile(sourceOf(Buffer.from(file)), 'E.gpx', '#06B6D4'));
const zip = (files: Record<string, string>) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, [strToU8(text), {}]])),
  );
const gpx = (count: number, before = '') =>
  `<gpx>${before}<trk><trkseg>${Array.from({ length: count }, (_, i) => `<trkpt lat="${i / 1e4}" lon="1"/>`).join('')}</trkseg></trk></gpx>`;
const kml = (content: string) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"><Document><name>Weekend.kmz</name>${content}</Document></kml>`;

describe('a large file', () => {
  test('lists its tracks without keeping them, and gives those that are ticked', () => {
    const found = survey(publishedTrail({ tracks: 12, points: 51_000, waypoints: 40 }));
    expect(found).toMatchObject({ name: 'E', pointCount: 51_000, lines: undefined });
    expect([found.tracks.length, found.landmarks.length]).toEqual([12, 40]);
    const imported = [...routesIn(found, [11, 1])].flatMap((track) => track ?? []);
    expect(imported.map(({ index }) => index)).toEqual([1, 11]);
    for (const { index, route } of imported) {
      const { name, color, distanceM, pointCount } = found.tracks[index];
      expect(route).toMatchObject({ name, color, distanceM: expect.closeTo(distanceM) });
      expect(route.geometry).toHaveLength(pointCount);
    }
  });

  test('has a track of more than 50,000 points cut into parts that meet', () => {
    const { tracks } = survey(gpx(50_001));
    expect(tracks).toMatchObject([
      { name: 'E (1/2)', pointCount: 25_001, distanceM: expect.closeTo(277_988, 0) },
      { name: 'E (2/2)', pointCount: 25_001, distanceM: expect.closeTo(277_988, 0) },
    ]);
    expect(survey(gpx(50_000)).lines).toHaveLength(1);
  });

  test('is refused past 500,000 points, and unread past 50 MB', () => {
    const points = '<rtept lat="1" lon="1"/>'.repeat(500_001);
    expect(() => survey(`<gpx><rte>${points}</rte></gpx>`)).toThrow('more than 500,000 points');
    const source = { size: 53e6, read: jest.fn() };
    expect(() => finish(surveyFile(source, '', '#06B6D4'))).toThrow('larger than 50 MB');
    expect(source.read).not.toHaveBeenCalled();
  });
});

describe('KML', () => {
  const map = kml(`
    <Style id="a"><LineStyle><color>ff0078ff</color></LineStyle></Style>
    <StyleMap id="line"><Pair><key>normal</key><styleUrl>#a</styleUrl></Pair></StyleMap>
    <Style id="pump"><IconStyle><Icon><href>http://x/shapes/gas_stations.png</href></Icon></IconStyle></Style>
    <Folder><name>Layer</name>${'<Placemark><name>Nowhere</name></Placemark>'.repeat(400)}
      <Placemark><name>Repsol</name><styleUrl>#pump</styleUrl>
        <description><![CDATA[<b>Cash</b> &amp; card<br>Open late]]></description>
        <Point><coordinates>1.5,42.5,0</coordinates></Point></Placemark>
      <Placemark><name>Drawn</name><styleUrl>#line</styleUrl>
        <LineString><coordinates>1.5,42.5,0 1.5, 42.51, 0\n1.5,42.52,0</coordinates></LineString></Placemark>
      <Placemark><gx:MultiTrack>
        <gx:Track><gx:coord>1 42 900</gx:coord><gx:coord>1 42.01 950</gx:coord></gx:Track>
        <gx:Track><gx:coord>1 42.02 960</gx:coord><gx:coord>1 42.03 1000</gx:coord></gx:Track>
      </gx:MultiTrack></Placemark>
    </Folder>`);

  test('gives its lines with their colours, gaps and heights, and its places with their kinds', () => {
    const { name, routes, landmarks } = read(map);
    expect(name).toBe('Weekend');
    expect(routes).toMatchObject([
      { name: 'Drawn', color: '#FF9900', distanceM: expect.closeTo(2224, 0), hasElevation: false },
      { name: 'Weekend', ascentM: 100, waypoints: [{}, {}, { dashed: 'gap' }, {}] },
    ]);
    expect(routes[0].geometry).toHaveLength(3);
    expect(landmarks).toEqual([
      { lat: 42.5, lon: 1.5, name: 'Repsol', symbol: 'Gas Station', note: 'Cash & card Open late' },
    ]);
  });

  test('reads the same from a KMZ', () => {
    expect(read(zip({ 'images/icon.png': 'PNG', 'doc.kml': map }))).toEqual(read(map));
  });

  test.each([
    ['Not a valid KML file\nThe file is cut off', map.slice(0, -40)],
    ['nested too deeply', kml('<Folder>'.repeat(1e5))],
    ['“95” is not a latitude', map.replace('1.5,42.52', '1.5,95')],
    ['only links to a map', kml('<NetworkLink><Link><href>https://x</href></Link></NetworkLink>')],
  ])('is refused with “%s”', (message, text) => expect(() => read(text)).toThrow(message));
});

describe('a zip', () => {
  const camp = '<wpt lat="0" lon="1"><name>Camp</name></wpt>';
  const tour = zip({
    'Tour/Day 10.gpx': gpx(3, camp),
    '__MACOSX/Tour/._Day 10.gpx': '\0\u0005',
    'Tour/Day 2.GPX': gpx(4000, camp),
    'Tour/Read me.txt': 'Have fun',
  });

  test('gives the tracks of its files in order, and the waypoints that they share once', () => {
    const { name, routes, landmarks } = read(tour);
    expect([name, landmarks.length]).toEqual(['Tour', 1]);
    expect(routes.map((route) => [route.name, route.geometry.length])).toEqual([
      ['Day 2', 4000],
      ['Day 10', 3],
    ]);
  });

  test.each([
    ['holds no GPX or KML file', zip({ 'a.txt': 'a' })],
    ['Not a valid zip file', tour.subarray(0, tour.length >> 1)],
    ['Not a valid GPX file\nThis is “b.gpx”', zip({ 'a.gpx': gpx(2), 'b.gpx': 'Hello' })],
  ])('is refused with “%s”', (message, bytes) => expect(() => read(bytes)).toThrow(message));

  test('that is a bomb is refused in its first block, whatever size it declares', () => {
    const declared = Buffer.from(zip({ 'a.gpx': gpx(2) }));
    declared.writeUInt32LE(60e6, 22);
    expect(() => read(declared)).toThrow('unpacks to more than 50 MB');

    const parts: Uint8Array[] = [];
    const entry = new ZipDeflate('a.gpx');
    new Zip((_, part) => parts.push(part)).add(entry);
    entry.push(strToU8(`<gpx>${' '.repeat(8e6)}`));
    const source = { size: 40e6, read: jest.fn(sourceOf(Buffer.concat(parts)).read) };
    expect(() => finish(surveyFile(source, '', '#06B6D4'))).toThrow('far more than tracks would');
    expect(source.read).toHaveBeenLastCalledWith(0, 4096);
  });
});

describe('a directions link', () => {
  test.each([
    'https://www.google.com/maps/dir/42.5,1.5/42.6,+1.6/42.7,-1.7/@42.1,1.1,12z/data=!4m2!4m1!3e0',
    'https://www.google.com/maps/dir/?api=1&destination=42.7,-1.7&origin=42.5%2C1.5&waypoints=42.6,1.6',
    'Ride this: https://maps.google.com/maps?saddr=42.5,1.5&daddr=42.6,1.6+to:42.7,-1.7 ok?',
    'https://maps.apple.com/directions?source=42.5,1.5&waypoint=42.6,1.6&destination=42.7,-1.7',
    'https://www.openstreetmap.org/directions?route=42.5%2C1.5%3B42.6%2C1.6%3B42.7%2C-1.7#map=9/42/1',
    'https://graphhopper.com/maps/?point=42.5%2C1.5&point=42.6%2C1.6&point=42.7%2C-1.7&profile=car',
    'https://brouter.de/brouter-web/#map=9/42/1/standard&lonlats=1.5,42.5;1.6,42.6;-1.7,42.7',
    'https://www.bing.com/maps?rtp=pos.42.5_1.5~pos.42.6_1.6~pos.42.7_-1.7',
  ])('gives all its stops: %s', (link) => {
    expect(parseDirections(link)).toEqual({
      stops: [
        { lat: 42.5, lon: 1.5 },
        { lat: 42.6, lon: 1.6 },
        { lat: 42.7, lon: -1.7 },
      ],
      unplaced: [],
    });
  });

  test('from Google places its named stops and dragged points, and tells which it cannot', () => {
    const data =
      '!3m1!4b1!4m20!4m19!1m10!1m1!1s0x1:0x2!2m2!1d1.53!2d42.55!3m4!1m2!1d1.57!2d42.56!3s0x3!1m0!1m5!1m1!1s0x4!2m2!1d1.66!2d42.57!3e0';
    expect(
      parseDirections(
        `https://www.google.com/maps/dir/Ordino,+Andorra/Home/L%27Aldosa/@42.1,1.1,12z/data=${data}?entry=ttu`,
      ),
    ).toEqual({
      stops: [
        { lat: 42.55, lon: 1.53, name: 'Ordino' },
        { lat: 42.56, lon: 1.57 },
        { lat: 42.57, lon: 1.66, name: "L'Aldosa" },
      ],
      unplaced: ['Home'],
    });
  });

  test('to one place gives that place, and not the middle of the view', () => {
    const link =
      'https://www.google.com/maps/dir//Ordino/@42.1,1.1,12z/data=!4m8!4m7!1m0!1m5!1m1!1s0x1!2m2!1d1.53!2d42.55';
    expect(parseCoordinates(link)).toEqual({ lat: 42.55, lon: 1.53 });
    expect(parseDirections('https://www.google.com/maps/@42.1,1.1,12z')).toBeUndefined();
  });
});
