import type { Map as LeafletMap } from 'leaflet';

export const openMaps = new Set<LeafletMap>();

/** The map that the rider is looking at: screens under it keep theirs mounted. */
export function frontMap(): LeafletMap {
  const maps = [...openMaps].reverse();
  return maps.find((map) => !map.getContainer().closest('[aria-hidden=true]')) ?? maps[0];
}
