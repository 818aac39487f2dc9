import {
  earlierEdition,
  isUntouched,
  orderAfterUpdate,
  pairTracks,
  updateTrack,
  withoutCopyMark,
  type FileNames,
} from '@dustline/core/collection/edition';
import type { ImportedTrack } from '@dustline/core/importing/survey';
import { digestFieldsInSteps } from '@dustline/core/library/merge';
import type { Collection, FileTrack } from '@dustline/core/schemas/collection';
import type { Landmark, Route } from '@dustline/core/schemas/route';
import type { Listed } from '../../stores/libraryStore';
import type { Basics } from '../basics';
import { finishInSlices } from '../runtime/inSlices';
import type { Library } from './library.service';

export interface ImportedFile extends FileNames, Pick<Collection, 'days'> {
  landmarks: Landmark[];
}

type ImportedTracks = Iterable<ImportedTrack> | AsyncIterable<ImportedTrack>;

export interface SavedImport {
  /** Absent for a file of one track. */
  collectionId?: string;
  /** The routes that were added or brought up to date. */
  routeIds: string[];
  /** How many of those went beside a route whose line the rider had changed. */
  besideCount: number;
  removedCount: number;
}

export type CollectionImport = ReturnType<typeof createCollectionImport>;

export function createCollectionImport({ runtime, library }: Basics & { library: Library }) {
  function droppedTracks(
    held: Pick<Collection, 'edition' | 'routeIds'>,
    file: FileNames,
  ): FileTrack[] {
    const earlier = held.edition?.tracks ?? [];
    const paired = pairTracks(earlier, file.trackNames);
    const { routes } = library.store.getState();
    return earlier.filter(
      (track) =>
        !paired.includes(track) &&
        held.routeIds.includes(track.routeId) &&
        routes.some(({ id }) => id === track.routeId),
    );
  }

  /** Gives every track its place first, so that an import that is cut short can be taken up again. */
  function withEdition(held: Collection, file: ImportedFile): Collection {
    const earlier = held.edition?.tracks ?? [];
    const paired = pairTracks(earlier, file.trackNames);
    const tracks = file.trackNames.map((name, i) => ({
      ...(paired[i] ?? { routeId: library.newIdentity().id, digests: {} }),
      name,
    }));
    const name = withoutCopyMark(file.name);
    const idsOf = (some: FileTrack[]): string[] => some.map(({ routeId }) => routeId);
    const wanted = idsOf(tracks).filter((id, i) => !paired[i] || held.routeIds.includes(id));
    return {
      ...held,
      name: held.name === held.edition?.name ? name : held.name,
      landmarks: file.landmarks,
      routeIds: orderAfterUpdate(held.routeIds, idsOf(earlier), wanted),
      edition: {
        name,
        importedAt: library.newIdentity().updatedAt,
        tracks: [...tracks, ...droppedTracks(held, file)],
      },
    };
  }

  async function saveInto(
    { id, routeIds, edition }: Collection,
    file: ImportedFile,
    imported: ImportedTracks,
  ): Promise<SavedImport> {
    const saved: SavedImport = { collectionId: id, routeIds: [], besideCount: 0, removedCount: 0 };
    const tracks = [...(edition?.tracks ?? [])];
    const besides = new Map<string, string>();
    try {
      for await (const { index, route } of imported) {
        const { name, routeId, digests: base } = tracks[index];
        if (!routeIds.includes(routeId) || library.wasDeleted(routeId)) continue;
        const fresh: Route = { ...route, ...library.newIdentity() };
        const digests = await finishInSlices(runtime, digestFieldsInSteps(fresh));
        // Saving a long track takes a slice of its own.
        await runtime.pause();
        const held = await library.loadItem('route', routeId);
        const update = held
          ? updateTrack(held, base, fresh, digests)
          : { route: { ...fresh, id: routeId } };
        if (update.route) {
          await library.saveItem(update.route);
          saved.routeIds.push(update.route.id);
        }
        if (update.beside) besides.set(routeId, fresh.id);
        tracks[index] = { name, routeId: besides.get(routeId) ?? routeId, digests };
      }
      for (const track of tracks.splice(file.trackNames.length)) {
        const held = await library.loadItem('route', track.routeId);
        if (!held || !isUntouched(held, track)) continue;
        await library.deleteItem(held.id);
        saved.removedCount++;
      }
      return { ...saved, besideCount: besides.size };
    } finally {
      await library.editItem('collection', id, (held) => ({
        routeIds: held.routeIds.flatMap((one) => [one, besides.get(one) ?? []].flat()),
        edition: edition && { ...edition, tracks },
      }));
    }
  }

  return {
    /** The collection that came from another edition of a file, and the tracks that this one lacks. */
    findEarlierEdition(
      file: FileNames,
    ): { collection: Listed<'collection'>; dropped: FileTrack[] } | undefined {
      // An update would leave an emptied collection empty, since it keeps the rider's deletions.
      const inUse = library.store
        .getState()
        .collections.filter(({ routeIds }) => !routeIds.every(library.wasDeleted));
      const collection = earlierEdition(inUse, file);
      return collection && { collection, dropped: droppedTracks(collection, file) };
    },

    /**
     * Saves a file's tracks one at a time, as a new collection or into an earlier edition. If
     * `tracks` throws, a new collection is taken back, and an update stays as far as it had come.
     */
    async saveImport(
      file: ImportedFile,
      tracks: ImportedTracks,
      earlierId?: string,
    ): Promise<SavedImport> {
      const { days, landmarks, trackNames } = file;
      const name = withoutCopyMark(file.name);
      const earlier =
        earlierId &&
        (await library.editItem('collection', earlierId, (held) => withEdition(held, file)));
      if (earlier) return saveInto(earlier, file, tracks);

      if (trackNames.length <= 1) {
        const routeIds: string[] = [];
        for await (const { route } of tracks)
          routeIds.push((await library.saveCopy({ ...route, landmarks })).id);
        return { routeIds, besideCount: 0, removedCount: 0 };
      }
      const collection = withEdition(
        { ...library.newIdentity(), kind: 'collection', name, days, landmarks, routeIds: [] },
        file,
      );
      const takeBack = (): Promise<void> =>
        library.deleteItem(collection.id, ...collection.routeIds);
      await library.saveItem(collection);
      const saved = await saveInto(collection, file, tracks).catch(async (error) => {
        await takeBack();
        throw error;
      });
      if (saved.routeIds.length > 0) return saved;
      await takeBack();
      return { ...saved, collectionId: undefined };
    },
  };
}
