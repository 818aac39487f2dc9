import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withBuilder } from '../building/builder';
import type { Builder } from '../building/task';
import { bytesOf } from '../readSources';
import type { RegionSources } from '../sources';
import { readExtracts } from './readExtracts';
import type { SortedMap } from './sortedMap';

/** Reads the map of some sources as a build does, for a question that needs no pack. */
export async function withMap<T>(
  sources: RegionSources,
  ask: (builder: Builder, map: SortedMap) => T | Promise<T>,
): Promise<T> {
  const workDir = await mkdtemp(join(tmpdir(), 'dustline-map-'));
  return withBuilder(workDir, bytesOf(sources), {}, async (builder) =>
    ask(builder, await readExtracts(builder, sources.mapFiles)),
  ).finally(() => rm(workDir, { recursive: true }));
}
