import { Refusal } from '@dustline/core/api/errors';
import type { UnsavedRoute } from '@dustline/core/gpx/import';
import { steepStretches } from '@dustline/core/route/grade';
import { correctHeights } from '@dustline/core/route/heights';
import { readRegionInfo } from '@dustline/region/manifest';
import { roadAnswers } from '@dustline/region/roads/answers';
import { readGraphFile } from '@dustline/region/roads/graphFile';
import { openTerrain } from '@dustline/region/terrain/terrain';
import { fromCaller, importGpxFile } from './gpxFiles';

const STEEP_PCT = 12;

type Match = ReturnType<typeof roadAnswers>['match'];

async function openMatcher(packDir: string): Promise<Match> {
  const { coverage, version } = await readRegionInfo(packDir);
  const [columns, terrain] = await Promise.all([readGraphFile(packDir), openTerrain(packDir)]);
  return roadAnswers({ packDir, columns, coverage, version }, terrain.heightAt).match;
}

/** As in the app, a line that the server refuses to match keeps its own heights. */
function matched(route: UnsavedRoute, match: Match): UnsavedRoute {
  try {
    return correctHeights(route, match(route));
  } catch (error) {
    if (error instanceof Refusal) return route;
    throw error;
  }
}

function inspect(file: string, match?: Match): object {
  try {
    const { routes, landmarks } = importGpxFile(file);
    return {
      file,
      routes: routes.map((imported) => {
        const route = match ? matched(imported, match) : imported;
        const { name, distanceM, geometry, ascentM, maxGradePct, hasElevation } = route;
        const steepCount = steepStretches(geometry, STEEP_PCT).length;
        const pointCount = imported.geometry.length;
        return { name, distanceM, pointCount, ascentM, maxGradePct, hasElevation, steepCount };
      }),
      waypointCount: landmarks.length,
    };
  } catch (error) {
    process.exitCode = 1;
    return { file, error: (error as Error).message };
  }
}

async function inspectAll(files: string[], packDir?: string): Promise<void> {
  if (files.length === 0) throw new Error('Usage: npm run -s gpx:inspect -- FILE...');
  const match = packDir ? await openMatcher(fromCaller(packDir)) : undefined;
  for (const file of files) console.log(JSON.stringify(inspect(file, match)));
}

inspectAll(process.argv.slice(2), process.env.REGION_DIR).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
