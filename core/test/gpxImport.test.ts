import fc from 'fast-check';
import { importGpxBytes } from '@dustline/dev/commands/gpxFiles';
import { Refusal } from '../src/api/errors';
import { asImported } from '../src/route/ownHeights';
import { routeSchema } from '../src/schemas/route';
import { routeAlong } from './support/routes';

const read = (text: string, name = 'Ridge run.GPX') => importGpxBytes(Buffer.from(text), name);
const gpx = (content: string) => `<?xml version="1.0"?>\n<gpx version="1.1">${content}</gpx>`;
const repeat = (count: number, part: (i: number) => string) =>
  Array.from({ length: count }, (_, i) => part(i)).join('\n');
const points = (tag: string, count: number, from = 0, content = '') =>
  repeat(count, (i) => `<${tag} lat="${(from + i) / 1000}" lon="1">${content}</${tag}>`);
const segment = (count: number, from = 0) => `<trkseg>${points('trkpt', count, from)}</trkseg>`;
const track = (heading = '') => `<trk>${heading}${segment(2)}</trk>`;

test.each([
  ['007', '007'],
  ['1e3', '1e3'],
  ['&#268;ez &amp;amp; &lt;b&gt;', 'Čez &amp; <b>'],
  ['Up <![CDATA[&amp; <over>]]> it', 'Up &amp; <over> it'],
  ['\n  Two\r\n\tlines ', 'Two lines'],
  ['🏍'.repeat(40), `${'🏍'.repeat(29)}…`],
  [' ', 'Ridge run'],
])('the name %j reads as %j', (written, name) => {
  expect(read(gpx(track(`<name>${written}</name>`))).routes[0].name).toBe(name);
});

test('a missing name comes from the metadata of either version', () => {
  for (const heading of ['<metadata><name>Tour</name></metadata>', '<name>Tour</name>'])
    expect(read(gpx(heading + track())).routes[0].name).toBe('Tour');
});

test.each([
  ['<x:TrackExtension><x:DisplayColor>Magenta</x:DisplayColor></x:TrackExtension>', '#9333EA'],
  ['<line><color>00FF55</color></line>', '#4ADE80'],
  ['<osmand:color>#b4ff7800</osmand:color>', '#FF9900'],
  ['<DisplayColor>Transparent</DisplayColor>', '#06B6D4'],
])('the colour %s becomes %s', (extension, color) => {
  expect(read(gpx(track(`<extensions>${extension}</extensions>`))).routes[0].color).toBe(color);
});

test('a height that is empty or absurd is unknown, and zero is kept as written', () => {
  const heights = ['<ele/>', '<ele> </ele>', '<ele>NaN</ele>', '<ele>1e25</ele>', '<ele> 0 </ele>'];
  const { routes } = read(gpx(`<rte>${repeat(5, (i) => points('rtept', 1, i, heights[i]))}</rte>`));
  expect(asImported(routes[0]).geometry.map((point) => point[2] ?? 'unknown')).toEqual([
    ...Array(4).fill('unknown'),
    0,
  ]);
});

test('the named points of an rte are its waypoints, unless nearly all are named', () => {
  const named = (count: number) =>
    read(
      gpx(
        `<rte>${points('rtept', 50)}${points('rtept', count, 50, '<name>Col</name>')}${points('rtept', 50, 900)}</rte>`,
      ),
    ).routes[0].waypoints;
  expect(named(1)).toMatchObject([
    { index: 0 },
    { index: 50, name: 'Col', exact: true },
    { index: 100 },
  ]);
  expect(named(800)).toHaveLength(2);
});

test('a long file is read in pieces that leave no seam, even at a comment', () => {
  const text = gpx(
    `<trk>${segment(5000)}${segment(5000, 6000)}<!--${segment(3000)}--></trk><rte>${points('rtept', 9)}</rte>`,
  );
  const [trk, rte] = read(text).routes;
  expect([trk.geometry.length, rte.geometry.length]).toEqual([10_000, 9]);
  expect(trk.waypoints.map(({ index, dashed }) => dashed ?? index)).toEqual([0, 4999, 'gap', 9999]);
});

test('thousands of segments do not become thousands of markers', () => {
  const [route] = read(
    gpx(`<trk>${repeat(3000, (i) => segment(2, 2 * i))}${segment(2, 9000)}</trk>`),
  ).routes;
  expect(route.waypoints.length).toBeLessThanOrEqual(502);
  expect(route.waypoints.at(-2)).toMatchObject({ index: 6000, dashed: 'gap' });
});

test('a waypoint keeps its name, symbol, type and both its notes, and is stored once', () => {
  const fuel =
    '<name>Repsol</name><cmt>Shut at 8</cmt><desc>Cash only</desc><sym>Pin</sym><type>Fuel</type>';
  const { routes, landmarks } = read(gpx(points('wpt', 1, 0, fuel) + track() + track()));
  expect(landmarks).toEqual([
    { lat: 0, lon: 1, name: 'Repsol', note: 'Cash only · Shut at 8', symbol: 'Pin', type: 'Fuel' },
  ]);
  expect(routes.map((route) => route.landmarks)).toEqual([[], []]);
});

test('points give the same route however they are written', () => {
  const written = (point: (lat: number, ele: number, i: number) => string) =>
    read(gpx(`<trk><trkseg>${repeat(1500, (i) => point(i / 1000, i % 7, i))}</trkseg></trk>`));
  const forms = [
    (lat: number, ele: number) => `<trkpt lat="${lat}" lon="1"><ele>${ele}</ele></trkpt>`,
    (lat: number, ele: number) => `<trkpt lon="1" lat="${lat}" >\r\n<ele>${ele}</ele></trkpt>`,
    (lat: number, ele: number) =>
      `<trkpt lat="${lat}" lon="1"><ele>${ele}</ele><extensions><a:b><a:c>9</a:c></a:b></extensions></trkpt>`,
    (lat: number, ele: number) =>
      `<trkpt lat="${lat}" lon="1"><sat>4</sat><ele>${ele}</ele></trkpt><wpt lat="9" lon="9"/>`,
  ];
  const parsed = written((lat, ele) => `<trkpt lat='${lat}' lon='1'><ele> ${ele} </ele></trkpt>`);
  for (const form of forms) expect(written(form)).toEqual(parsed);
  expect(written((lat, ele, i) => forms[(i >> 2) % 4](lat, ele))).toEqual(parsed);
});

test.each([
  ['plain text', 'Meet at nine'],
  ['nothing', ''],
  ['other XML', '<svg><gpx/></svg>'],
  ['a cut-off file', gpx(track()).slice(0, -3)],
  ['a long cut-off file', gpx(`<trk>${segment(4000)}</trk>`).slice(0, -6)],
  ['crossed tags', gpx(`<trk>${segment(2)}</rte>`)],
  ['its own entities', `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>${track()}</gpx>`],
  ['deep nesting', gpx(track('<a>'.repeat(500) + '</a>'.repeat(500)))],
])('%s is not a valid GPX file', (_, text) => {
  expect(() => read(text)).toThrow(/^Not a valid GPX file$/m);
});

test.each([
  ['is empty', ' '],
  ['is a PDF', '%PDF-1.7 <<>>'],
  ['is a web page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
  ['is cut off', gpx(`<trk>${segment(4000)}</trk>`).slice(0, -900)],
  ['Line 2 has an “&”', gpx(track('<name>Up & down</name>'))],
  ['Line 9001 has an “&”', gpx(`<trk>${segment(9000)}<name>&</name></trk>`)],
  ['damaged at line 3', gpx(`<trk>${segment(2)}</rte>`)],
])('a second line names the cause: %s', (cause, text) => {
  expect(() => read(text)).toThrow(new RegExp(`^Not a valid GPX file\n.*${cause}`));
});

test('an OsmAnd rte that points into a track is no route of its own, unless the track is gone', () => {
  const stub = `<rte>${points('rtept', 3, 0, '<extensions><osmand:trkpt_idx>0</osmand:trkpt_idx></extensions>')}</rte>`;
  const pointCounts = (content: string) =>
    read(gpx(content)).routes.map(({ geometry }) => geometry.length);
  expect(pointCounts(stub + track() + stub + `<rte>${points('rtept', 4)}</rte>`)).toEqual([2, 4]);
  expect(pointCounts(stub)).toEqual([3]);
});

test('minutes with no fix inside one segment are a gap, but a slow logger’s steps are not', () => {
  const gapsOf = (secondOf: (i: number) => number) => {
    const point = (i: number) =>
      points(
        'trkpt',
        1,
        secondOf(i) / 10,
        `<time>${new Date(secondOf(i) * 1000).toISOString()}</time>`,
      );
    const [{ waypoints }] = read(gpx(`<trk><trkseg>${repeat(10, point)}</trkseg></trk>`)).routes;
    return waypoints.filter(({ dashed }) => dashed).map(({ index }) => index);
  };
  expect(gapsOf((i) => (i < 5 ? i : i + 480))).toEqual([5]);
  expect(gapsOf((i) => i * 480)).toEqual([]);
});

test.each([
  ['more than 5,000 waypoints', () => points('wpt', 5001)],
  ['more than 1,000 tracks', () => track().repeat(1001)],
  ['has no points', () => '<trk/>'],
  ['too few points', () => `<trk>${segment(1)}${segment(1)}</trk>`],
  ['“42,5” is not a latitude', () => '<wpt lat="42,5" lon="1"/>'],
  ['“181” is not a longitude', () => '<wpt lat="42" lon="181"/>'],
  ['A point has no latitude', () => '<wpt lat="" lon="1"/>'],
])('a file is refused with “%s”', (message, content) => {
  expect(() => read(gpx(content()))).toThrow(message);
});

test('a damaged file gives valid routes or a refusal', () => {
  const own =
    '<extensions><legEnd lat="1" lon="1" legMode="smart"/><rpt lat="2" lon="1"/></extensions>';
  const sound = gpx(
    `${points('wpt', 2, 0, '<name>A &amp; B</name>')}<rte>${points('rtept', 3, 0, `<ele>5</ele>${own}`)}</rte>${track('<name><![CDATA[C]]></name>')}`,
  );
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('', '9', '&#0;', '&#xD800;', '<a/>', '<constructor/>'),
  );
  const damage = fc.array(fc.tuple(fc.nat(sound.length), fc.nat(3), junk), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(damage, (edits) => {
      const text = edits.reduce(
        (all, [at, length, put]) => all.slice(0, at) + put + all.slice(at + length),
        sound,
      );
      try {
        for (const route of read(text).routes) routeSchema.parse(routeAlong(route.geometry, route));
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
    }),
    { numRuns: 1000 },
  );
});
