import { importGpxFile } from './gpxFiles';

function inspect(file: string): object {
  try {
    const { routes, landmarks } = importGpxFile(file);
    return {
      file,
      routes: routes.map(({ name, distanceM, geometry }) => ({
        name,
        distanceM,
        pointCount: geometry.length,
      })),
      waypointCount: landmarks.length,
    };
  } catch (error) {
    process.exitCode = 1;
    return { file, error: (error as Error).message };
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s gpx:inspect -- FILE...');
  process.exitCode = 1;
}
for (const file of files) console.log(JSON.stringify(inspect(file)));
