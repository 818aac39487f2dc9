import { Refusal } from '@dustline/core/api/errors';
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
import type { CollectionImport, ImportedFile, SavedImport } from './collectionImport.service';

/** A shorter file is in before its progress could be read. */
const LONG_FILE_BYTES = 100_000;

interface FinishedImport extends SavedImport {
  file: ImportedFile;
  isUpdate: boolean;
}

/** Says which collection a file is to update, if any. Nothing cancels the import. */
type EditionChoice = (file: ImportedFile) => Promise<{ earlierId?: string } | undefined>;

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

export function createImports({
  runtime,
  rider,
  collections,
}: Basics & { collections: CollectionImport }) {
  const store = createImportStore();
  const enqueue = createQueue();
  let isCancelled = false;
  let answerOffer: typeof chooseTracks | undefined;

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
      await runtime.pause();
      if (track) yield track;
      await runtime.pause();
      beforePause();
    }
  }

  async function importFile(
    incoming: IncomingFile,
    chooseEdition: EditionChoice = async () => ({}),
  ): Promise<FinishedImport | undefined> {
    isCancelled = runtime.signal.aborted;
    const opened = await openFile(incoming);
    try {
      const survey = await read(incoming.name, opened);
      report(undefined);
      const chosen = await choose(survey);
      report(undefined);
      const { name, landmarks, tracks } = survey;
      const file = { name, landmarks, trackNames: tracks.map((track) => track.name) };
      const edition = await chooseEdition(file);
      if (!edition) return undefined;
      const saved = await collections.saveImport(file, tracksOf(survey, chosen), edition.earlierId);
      return { ...saved, file, isUpdate: !!edition.earlierId };
    } catch (error) {
      if (isCancelled) return undefined;
      throw error;
    } finally {
      store.setState({ progress: undefined });
      opened.close();
    }
  }

  runtime.add({ stop: cancelImport });

  return {
    store,
    /**
     * Gives nothing if it was cancelled, and then adds no collection. A file that is too large for
     * one import waits in the store's `offer` for `chooseTracks`.
     */
    importFile: (...given: Parameters<typeof importFile>) => enqueue(() => importFile(...given)),
    chooseTracks,
    cancelImport,
  };
}
