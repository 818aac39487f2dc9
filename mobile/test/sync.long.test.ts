import { sampleRoute, sampleTrip } from '@dustline/dev/phone/sampleItems';
import { phoneServer } from './support/headlessPhone';
import { phonesOfOneRider } from './support/libraryPhone';

const server = phoneServer();

test('a 12-hour trip and a 50,000-point route cross a link that drops every fifth call', async () => {
  const [a, b] = await phonesOfOneRider(server, 2);
  const trip = sampleTrip('Long day', 12 * 3600);
  const route = sampleRoute('Long way', 50_000);
  const sentBytes: number[] = [];
  for (const phone of [a, b]) {
    phone.spoilLink(({ data }) => {
      const count = sentBytes.push(data?.byteLength ?? 0);
      return count % 5 ? 'none' : count % 10 ? 'answer lost' : 'request lost';
    });
  }
  await a.library.saveItem(trip);
  await a.library.saveItem(route);
  for (const phone of [a, b]) while (!(await phone.library.syncLibrary()));

  const arrived = [
    await b.library.loadItem('trip', trip.id),
    await b.library.loadItem('route', route.id),
  ];
  const whole = JSON.stringify([trip, route]);
  expect(JSON.stringify(arrived) === whole).toBe(true);
  expect(Math.max(...sentBytes)).toBeLessThan(50_000);
  expect(sentBytes.reduce((sum, bytes) => sum + bytes)).toBeLessThan(whole.length / 2);
}, 120_000);
