import type { HeightAt, OsmData, RegionOptions } from '../sources';

export interface Roads {
  close(): Promise<void>;
}

// SLOT
export async function buildRoads(
  _osm: OsmData,
  _heightAt: HeightAt,
  _packDir: string,
): Promise<void> {}

export async function openRoads(
  _packDir: string,
  _heightAt: HeightAt,
  _options: RegionOptions,
): Promise<Roads> {
  return { close: async () => {} };
}
