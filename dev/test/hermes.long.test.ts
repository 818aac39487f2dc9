import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@swc/core';
import { zipSync } from 'fflate';
import { routingApi } from '@dustline/core/api/routing';
import { boundsOf } from '@dustline/core/geo/bounds';
import { cumulativeM } from '@dustline/core/geo/line';
import { shapeAlong } from '@dustline/core/offline/packShape';
import { extractCorridor } from '@dustline/core/routing/extract';
import { graphOf } from '@dustline/core/routing/graph';
import { readGraphFile } from '@dustline/region/roads/graphFile';
import { describeWith } from '../../core/test/support/needs';
import { routeAlong } from '../../core/test/support/routes';
import { fixesOf } from '../commands/replay';
import { spawnExpo } from '../expo';
import { PROJECT_DIR, SHARED_DIR } from '../paths';
import { practicePack } from '../region/packs';
import { practiceLine } from '../region/practiceSpots';
import { workloads } from './hermes/workloads';

const machine = `${process.platform}-${process.arch}`;
const binaries = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
}[machine];
if (!binaries)
  process.stderr.write(`Skipping Hermes: hermes-engine-cli has no binary for ${machine}.\n`);

const line = practiceLine('toClimb', 'climb');
const fixes = Array.from(cumulativeM(line), (alongM, i) => ({
  lat: line[i][0],
  // It strays from the route for a while.
  lon: line[i][1] + 0.003 * Math.max(0, 1 - Math.abs(alongM - 1500) / 600),
  ele: 900 + alongM / 20,
  t: Date.UTC(2027, 4, 1) + Math.round(alongM * 100),
  accuracyM: 5,
}));
const gpx = `<gpx><wpt lat="${line[0][0]}" lon="${line[0][1]}"><name>Càmping &#268; ⛺ 🏍</name></wpt><trk><name>Coll d’Ordino</name><trkseg>${fixes
  .map(
    ({ lat, lon, ele, t }) =>
      `<trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele><time>${new Date(t).toISOString()}</time></trkpt>`,
  )
  .join('')}</trkseg></trk></gpx>`;

/** Engines differ in the last digits of a sine. */
const parseRounded = (json: string) =>
  JSON.parse(json, (_, value) =>
    typeof value === 'number' ? Number(value.toFixed(6)) + 0 : value,
  );

const kindsIn = (steps: any[]) =>
  steps.flatMap(({ events }) => events.map(({ kind }: any) => kind));

test.each(['core/src/geo', 'mobile/src/services/net', 'mobile/src/screens'])(
  'ESLint refuses what Hermes lacks in %s',
  (folder) => {
    const lacking = [
      'list.toSorted()',
      'Object.groupBy(list, String)',
      'set.union(other)',
      'Array.fromAsync(list)',
      'map.values().filter(Boolean)',
      'signal.throwIfAborted()',
      'crypto.randomUUID()',
    ];
    const { stdout } = spawnSync(
      process.execPath,
      [
        'node_modules/eslint/bin/eslint.js',
        '--format=json',
        '--stdin',
        `--stdin-filename=${folder}/sample.ts`,
      ],
      { cwd: PROJECT_DIR, input: [...lacking, 'Object.values(map).filter(Boolean)'].join(';\n') },
    );
    const [{ messages }] = JSON.parse(String(stdout));
    expect(messages.map(({ line }: any) => lacking[line - 1])).toEqual(lacking);
  },
);

(binaries ? describe : describe.skip)('Hermes gives the results that Node does', () => {
  let folder: string;
  let program: string;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'dustline-hermes-'));
    const bundle = join(folder, 'bundle.js');
    const bundler = spawnExpo('dev', [
      'export:embed',
      ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', join(__dirname, 'hermes/entry.ts'), '--bundle-output', bundle],
    ]);
    expect(await once(bundler, 'exit')).toEqual([0, null]);
    // This engine predates classes and block scope.
    program = transformSync(readFileSync(bundle, 'utf8'), {
      isModule: false,
      jsc: { target: 'es5' },
    }).code;
  }, 300_000);
  afterAll(() => rmSync(folder, { recursive: true }));

  function onBoth(name: keyof typeof workloads, input: unknown) {
    const [script, json] = [join(folder, `${name}.js`), JSON.stringify(input)];
    writeFileSync(
      script,
      `${program}\nprint(JSON.stringify(workloads.${name}(JSON.parse(${JSON.stringify(json)}))));`,
    );
    const hermes = join(PROJECT_DIR, 'node_modules/hermes-engine-cli', binaries!, 'hermes');
    const result = parseRounded(
      execFileSync(hermes, ['-w', '-O0', script], { encoding: 'utf8', maxBuffer: Infinity }),
    );
    expect(result).toEqual(parseRounded(JSON.stringify(workloads[name](JSON.parse(json)))));
    return result;
  }

  test.each([
    ['GPX', Buffer.from(gpx)],
    [
      'zipped UTF-16 GPX',
      zipSync({ 'Día 1.gpx': Uint8Array.from(Buffer.from(`\ufeff${gpx}`, 'utf16le')) }),
    ],
  ])('importing a %s file', (_, bytes) => {
    expect(onBoth('importFile', [...bytes])).toMatchObject({
      landmarks: [{ name: 'Càmping Č ⛺ 🏍' }],
      tracks: [{ route: { name: 'Coll d’Ordino' } }],
    });
  });

  test('recording and guiding a ride', () => {
    const { distanceM, steps } = onBoth('replay', { route: routeAlong(line), fixes });
    expect(distanceM).toBeGreaterThan(2000);
    expect(kindsIn(steps)).toContain('off-route');
  });

  describeWith('shared data')('a recorded ride', () => {
    test('imported, and then replayed against its own line', () => {
      const file = join(SHARED_DIR, 'gpx/files/replay-bmw-motorcycle-out-and-back.gpx');
      const [{ route }] = onBoth('importFile', [...readFileSync(file)]).tracks;
      const { distanceM, steps } = onBoth('replay', { route, fixes: fixesOf(file) });
      expect(distanceM / route.distanceM).toBeCloseTo(1, 1);
      expect(kindsIn(steps)).toContain('arrived');
    });
  });

  test.each([
    ['a route', shapeAlong([line], true)],
    ['an area', { box: boundsOf(line), closeUp: true }],
  ])('listing the tiles and blocks for %s', (_, shape) => {
    const { tiles, blocks } = onBoth('pack', shape);
    expect(Math.min(tiles.length, blocks.length)).toBeGreaterThan(0);
  });

  test('routing and matching on the joined roads of two packs', async () => {
    const roads = graphOf(await readGraphFile(await practicePack()));
    const { leg, loops } = onBoth('roads', {
      extracts: [line.slice(0, 2), line].map((part) => [
        ...new Uint8Array(extractCorridor(roads, part)),
      ]),
      leg: routingApi.leg.body.parse({ from: fixes[0], to: fixes.at(-1) }),
      loops: routingApi.loops.body.parse({ from: fixes[0], distanceM: 20_000 }),
      line,
    });
    expect(leg.geometry.length).toBeGreaterThan(50);
    expect(loops.length).toBeGreaterThan(0);
  });
});
