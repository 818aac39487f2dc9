import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// SLOT
export async function buildPack(_sourcesDir: string, packDir: string): Promise<void> {
  await mkdir(packDir, { recursive: true });
  const info = {
    name: 'Empty',
    version: '0',
    bounds: { south: 42.4, west: 1.4, north: 42.7, east: 1.8 },
    hasElevation: false,
    hasImagery: false,
    credits: { map: '© OpenStreetMap contributors' },
  };
  await writeFile(join(packDir, 'manifest.json'), JSON.stringify(info));
}
