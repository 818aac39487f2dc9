import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import type { UnsavedRoute } from '@dustline/core/gpx/import';
import { checkGpxLimit } from '@dustline/core/gpx/limits';
import type { GpxLine } from '@dustline/core/gpx/read';
import { sourceOf } from '@dustline/core/importing/bytes';
import { readFile } from '@dustline/core/importing/readFile';
import { routesIn, surveyFile } from '@dustline/core/importing/survey';
import type { Landmark } from '@dustline/core/schemas/route';
import { SWATCHES } from '@dustline/core/schemas/swatch';
import { finish } from '@dustline/core/steps';

interface WholeFile {
  name: string;
  routes: UnsavedRoute[];
  landmarks: Landmark[];
}

/** npm runs a script in the project's root, wherever it was called from. */
export const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

function bytesOf(file: string): Uint8Array {
  const path = fromCaller(file);
  checkGpxLimit('bytes', statSync(path).size);
  return readFileSync(path);
}

/** Every track of any file that the app imports. */
export function importGpxBytes(bytes: Uint8Array, fileName: string): WholeFile {
  const survey = finish(surveyFile(sourceOf(bytes), fileName, SWATCHES[0]));
  const routes: UnsavedRoute[] = [];
  for (const track of routesIn(survey)) if (track) routes[track.index] = track.route;
  return { name: survey.name, routes, landmarks: survey.landmarks };
}

export const importGpxFile = (file: string): WholeFile =>
  importGpxBytes(bytesOf(file), basename(file));

export const readGpxFile = (file: string): { lines: GpxLine[] } => ({
  lines: [...readFile(sourceOf(bytesOf(file)))].flatMap((batch) => batch?.lines ?? []),
});
