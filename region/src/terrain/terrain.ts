import type { HeightAt, RegionSources } from '../sources';

// SLOT
export async function buildTerrain(_sources: RegionSources, _packDir: string): Promise<void> {}

export async function openTerrain(_packDir: string): Promise<{ heightAt: HeightAt }> {
  return { heightAt: () => undefined };
}
