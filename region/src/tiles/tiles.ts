import type { RegionInfo } from '@dustline/core/schemas/region';
import type { RegionOptions, RegionSources } from '../sources';

export interface Tiles {
  close(): Promise<void>;
}

// SLOT
export async function buildTiles(_sources: RegionSources, _packDir: string): Promise<void> {}

export async function openTiles(
  _packDir: string,
  _info: RegionInfo,
  _options: RegionOptions,
): Promise<Tiles> {
  return { close: async () => {} };
}
