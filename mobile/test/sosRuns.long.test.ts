import { setTimeout as sleep } from 'node:timers/promises';
import { deliveryOf } from '@dustline/core/live/sos';
import { practicePack } from '@dustline/dev/region/packs';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { startStack, type Stack } from '@dustline/dev/server/stack';
import { groupOf, signUpAll } from '../../backend/test/support/live';
import { at } from '../../core/test/support/lines';
import { seededRandom } from '../../core/test/support/random';
import { advanceClock, clock } from './support/clock';
import { LivePhone } from './support/livePhone';

const RUNS = 1000;
const PAIRS = 8;
const RUNS_BETWEEN_SERVER_RESTARTS = 220;

const random = seededRandom(5);
const chance = (odds: number) => random() < odds;
const phones: LivePhone[] = [];
let database: Awaited<ReturnType<typeof throwAwayDatabase>>;
let server: Stack;

async function startServer(port = 0) {
  server = await startStack(await practicePack(), {
    databaseUrl: database.url,
    port,
    now: clock.now,
  });
}

beforeAll(async () => {
  database = await throwAwayDatabase();
  await startServer();
  for (let pair = 0; pair < PAIRS; pair++) {
    const [anna, biel] = await signUpAll(server, 'Anna', 'Biel');
    await groupOf(anna, biel);
    phones.push(await LivePhone.of(server, anna), await LivePhone.of(server, biel));
  }
}, 300_000);

afterAll(async () => {
  for (const phone of phones) phone.kill();
  await server.close();
  await database.drop();
});

test('of 1,000 alerts sent through faults and restarts, none is lost and none shown twice', async () => {
  const raised = phones.map((): string[] => []);
  const faults = { socket: 0, http: 0, phoneRestarts: 0, serverRestarts: 0 };
  for (const phone of phones) {
    phone.socketFault = () =>
      chance(0.02) && ++faults.socket ? (chance(0.5) ? 'closed' : 'stalled') : 'none';
    phone.httpFault = ({ url }) => {
      // Syncing, which would be most of the traffic, is left waiting.
      if (!/\/(sos|scopes|region)/.test(url)) return new Promise(() => {});
      return chance(0.2) && ++faults.http ? (chance(0.5) ? 'answer lost' : 'request lost') : 'none';
    };
  }

  async function restart(phone: LivePhone) {
    faults.phoneRestarts++;
    await phone.launch();
  }

  /** Each rider raises an alert, waits for their mate's answer, resolves it, and raises the next. */
  async function play(phone: LivePhone, index: number) {
    const mate = phones[index ^ 1];
    for (const { id } of phone.cases().filter(({ mine, noticed }) => !mine && !noticed)) {
      if (chance(0.015)) await restart(phone);
      await phone.sos.acknowledgeSos(id);
    }
    const own = phone.cases().find(({ mine }) => mine);
    if (own && ['delivered', 'acknowledged'].includes(deliveryOf(own))) {
      expect([...mate.values.values()].some((saved) => saved.includes(own.id))).toBe(true);
    }
    if (own && !own.resolving && deliveryOf(own) === 'acknowledged')
      await phone.sos.resolveSos(own.id);
    if (!own && raised.flat().length < RUNS) {
      if (chance(0.1)) phone.goOffline();
      await phone.fixAt(at(index, raised[index].length));
      await phone.sos.raiseSos();
      raised[index].push(phone.cases().find(({ mine }) => mine)!.id);
      if (chance(0.035)) await restart(chance(0.6) ? phone : mate);
    } else if (chance(0.3)) {
      phone.network.setConnected(true);
    }
    void phone.tick();
  }

  while (raised.flat().length < RUNS || phones.some((phone) => phone.cases().length > 0)) {
    for (const [index, phone] of phones.entries()) await play(phone, index);
    if (raised.flat().length > (faults.serverRestarts + 1) * RUNS_BETWEEN_SERVER_RESTARTS) {
      faults.serverRestarts++;
      await server.close();
      await startServer(Number(new URL(server.url).port));
    }
    // The clock moves on only as fast as the server works, or a slow machine would drown in retries.
    await sleep(5);
    for (let turn = 0; turn < 12; turn++) await server.context.db.rows('SELECT 1');
    advanceClock(900);
  }

  for (const [index, phone] of phones.entries()) {
    const alarms = phone.signalled('notify').filter(({ urgent }) => urgent);
    expect(alarms.map(({ id }) => id)).toEqual(raised[index ^ 1]);
    expect(phone.reportedErrors).toEqual([]);
  }
  const stored = await server.context.db.rows<{ id: string }>('SELECT id FROM sos_alerts');
  expect(stored.map(({ id }) => id).sort()).toEqual(raised.flat().sort());
  expect(stored).toHaveLength(RUNS);
  expect(Math.min(faults.socket, faults.http, faults.phoneRestarts)).toBeGreaterThan(20);
}, 400_000);
