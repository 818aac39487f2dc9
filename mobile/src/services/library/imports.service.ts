import type { StoreApi } from 'zustand';
import { Refusal } from '@dustline/core/api/errors';
import { landmarksAlong } from '@dustline/core/collection/landmarks';
import { checkGpxLimit } from '@dustline/core/gpx/limits';
import type { ByteSource } from '@dustline/core/importing/bytes';
import {
  routesIn,
  surveyFile,
  type FileSurvey,
  type ImportedTrack,
} from '@dustline/core/importing/survey';
import { createQueue } from '@dustline/core/queue';
import type { Steps } from '@dustline/core/steps';
import type { IncomingFile, OpenFile } from '../../platform/storage';
import { createImportStore, type ImportState } from '../../stores/importStore';
import type { Basics } from '../basics';
import { finishInSlices } from '../runtime/inSlices';
import type { Library } from './library.service';

/** A shorter file is in before its progress could be read. */
const LONG_FILE_BYTES = 100_000;

export interface FinishedImport {
  survey: FileSurvey;
  routeIds: string[];
}

export interface Imports {
  store: StoreApi<ImportState>;
  /**
   * Gives nothing if it was cancelled, and then keeps nothing. A file that is too large for one
   * import waits in the store's `offer` for `chooseTracks`.
   */
  importFile(file: IncomingFile): Promise<FinishedImport | undefined>;
  chooseTracks(indices: number[]): void;
  cancelImport(): void;
}

export async function openFile(file: IncomingFile): Promise<OpenFile> {
  checkGpxLimit('bytes', file.size);
  return file.open().catch(() => {
    throw new Refusal('unavailable', 'That file would not open. Save it to the phone first.');
  });
}

function* nextTrack(tracks: ReturnType<typeof routesIn>): Steps<ImportedTrack | void> {
  for (;;) {
    const { done, value } = tracks.next();
    if (done || value) return value;
    yield;
  }
}

export function createImports({ runtime, rider, library }: Basics & { library: Library }): Imports {
  const store = createImportStore();
  const enqueue = createQueue();
  let isCancelled = false;
  let answerOffer: Imports['chooseTracks'] | undefined;

  function chooseTracks(indices: number[]): void {
    store.setState({ offer: undefined });
    answerOffer?.(indices);
  }

  function cancelImport(): void {
    isCancelled = true;
    chooseTracks([]);
  }

  /** Also where a cancelled import stops. */
  function report(progress: ImportState['progress']): void {
    if (isCancelled) throw new Error('The import was cancelled.');
    const shown = store.getState().progress;
    if (shown?.fraction !== progress?.fraction || shown?.track !== progress?.track)
      store.setState({ progress });
  }

  function read(fileName: string, file: ByteSource): Promise<FileSurvey> {
    let fraction = 0;
    const source: ByteSource = {
      size: file.size,
      read(start, length) {
        fraction = Math.floor((50 * start) / file.size) / 50;
        return file.read(start, length);
      },
    };
    return finishInSlices(runtime, surveyFile(source, fileName, rider().defaultColor), () =>
      report(file.size > LONG_FILE_BYTES ? { fileName, fraction } : undefined),
    );
  }

  async function choose(survey: FileSurvey): Promise<number[]> {
    if (survey.lines || survey.tracks.length === 0) return [...survey.tracks.keys()];
    return new Promise((resolve) => {
      answerOffer = resolve;
      store.setState({ offer: survey });
    });
  }

  async function* tracksOf(survey: FileSurvey, chosen: number[]): AsyncGenerator<ImportedTrack> {
    const tracks = routesIn(survey, chosen);
    const isLong = !survey.lines || survey.source.size > LONG_FILE_BYTES;
    const count = chosen.length;
    for (let number = 1; number <= count; number++) {
      const fraction = (number - 0.5) / count;
      const progress = { fileName: survey.name, fraction, track: { number, count } };
      const beforePause = (): void => report(isLong ? progress : undefined);
      const track = await finishInSlices(runtime, nextTrack(tracks), beforePause);
      // Saving a long track takes a slice of its own.
      await runtime.pause();
      if (track) yield track;
      await runtime.pause();
      beforePause();
    }
  }

  async function save(survey: FileSurvey, tracks: AsyncIterable<ImportedTrack>): Promise<string[]> {
    const routeIds: string[] = [];
    try {
      for await (const { route } of tracks) {
        const { landmarks: all, tracks: siblings } = survey;
        const landmarks = siblings.length > 1 ? landmarksAlong(route, all) : all;
        routeIds.push((await library.saveCopy({ ...route, landmarks })).id);
      }
      return routeIds;
    } catch (error) {
      for (const id of routeIds) await library.deleteItem(id);
      throw error;
    }
  }

  async function importFile(incoming: IncomingFile): Promise<FinishedImport | undefined> {
    isCancelled = runtime.signal.aborted;
    const file = await openFile(incoming);
    try {
      const survey = await read(incoming.name, file);
      report(undefined);
      const chosen = await choose(survey);
      report(undefined);
      return { survey, routeIds: await save(survey, tracksOf(survey, chosen)) };
    } catch (error) {
      if (isCancelled) return undefined;
      throw error;
    } finally {
      store.setState({ progress: undefined });
      file.close();
    }
  }

  runtime.add({
    stop() {
      cancelImport();
      return enqueue(() => {});
    },
  });

  return {
    store,
    importFile: (file) => enqueue(() => importFile(file)),
    chooseTracks,
    cancelImport,
  };
}
