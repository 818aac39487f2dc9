import { replayRide } from './replay';

const [rideFile, routeFile] = process.argv.slice(2);

try {
  if (!rideFile) throw new Error('Usage: npm run -s ride:replay -- RIDE.gpx [ROUTE.gpx]');
  console.log(JSON.stringify(replayRide(rideFile, routeFile)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
