import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { importGpx, type GpxImport } from '@dustline/core/gpx/import';
import { checkGpxLimit } from '@dustline/core/gpx/limits';
import { readGpx, type GpxFile } from '@dustline/core/gpx/read';
import { SWATCHES } from '@dustline/core/schemas/swatch';

function finish<Result>(steps: Generator<number, Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** npm runs a script in the project's root, wherever it was called from. */
export const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

function bytesOf(file: string): Uint8Array {
  const path = fromCaller(file);
  checkGpxLimit('bytes', statSync(path).size);
  return readFileSync(path);
}

export const importGpxBytes = (bytes: Uint8Array, name: string): GpxImport =>
  finish(importGpx(bytes, name, SWATCHES[0]));

export const importGpxFile = (file: string): GpxImport =>
  importGpxBytes(bytesOf(file), basename(file));

export const readGpxFile = (file: string): GpxFile => finish(readGpx(bytesOf(file)));
