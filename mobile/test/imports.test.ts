import { sourceOf } from '@dustline/core/importing/bytes';
import { publishedTrail } from '@dustline/dev/files/publishedTrail';
import { seededApp } from './support/seededApp';

function incoming(gpx: string) {
  const bytes = Buffer.from(gpx);
  const close = jest.fn();
  return {
    name: 'E.gpx',
    size: bytes.length,
    close,
    open: async () => ({ ...sourceOf(bytes), close }),
  };
}

const trail = publishedTrail({ tracks: 3, points: 1500, waypoints: 30 });
const largeTrail = publishedTrail({ points: 51_000, waypoints: 30 });
const large = () => incoming(largeTrail);

test('a large file offers its tracks, and those ticked are saved with its waypoints', async () => {
  const { imports, library, landmarkSearch } = (await seededApp()).session;
  imports.store.subscribe(({ offer }) => offer && imports.chooseTracks([2, 0]));
  await imports.importFile(large());
  const { routes, collections } = library.store.getState();
  expect(routes.map(({ name }) => name.slice(0, 8)).sort()).toEqual(['XYZ_E-01', 'XYZ_E-03']);
  expect(collections).toMatchObject([{ name: 'E' }]);
  expect(await landmarkSearch.findLandmarks('washout')).toMatchObject([
    { note: 'Keep to the left' },
  ]);
});

test.each([
  ['at the offer', ({ offer }) => offer],
  ['half-way', ({ progress }) => progress?.track?.number === 2],
])('an import that is cancelled %s keeps nothing, and the next one works', async (_, isTime) => {
  const { imports, library } = (await seededApp()).session;
  const stop = imports.store.subscribe((state: any) => {
    if (isTime(state)) queueMicrotask(imports.cancelImport);
    else if (state.offer) imports.chooseTracks([0, 1, 2]);
    if (isTime(state)) stop();
  });
  const file = large();
  expect(await imports.importFile(file)).toBeUndefined();
  expect(library.store.getState()).toMatchObject({ routes: [], collections: [] });
  expect(imports.store.getState()).toEqual({});
  expect(file.close).toHaveBeenCalled();
  expect((await imports.importFile(incoming(trail)))?.routeIds).toHaveLength(3);
});

test('an oversized file is refused unread', async () => {
  const { imports } = (await seededApp()).session;
  const file = { name: 'film.mp4', size: 2e9, open: jest.fn() };
  await expect(imports.importFile(file)).rejects.toThrow('larger than 50 MB');
  expect(file.open).not.toHaveBeenCalled();
});
