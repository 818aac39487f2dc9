import { readCells, wholeTheme } from '@dustline/region/osm/sortedMap';
import { withMap } from '@dustline/region/osm/withMap';
import { readSources } from '@dustline/region/readSources';
import type { OsmWay } from '@dustline/region/sources';

/** The roads, tracks and paths of a small region's sources, all in memory. */
export const sourceRoads = async (sourcesDir: string): Promise<OsmWay[]> =>
  withMap(await readSources(sourcesDir), ({ scratch }, map) =>
    [...readCells(scratch, wholeTheme(map, 'roads'))]
      .flatMap(({ ways }) => ways)
      .sort((a, b) => a.id - b.id),
  );
