import { randomUUID } from 'node:crypto';
import { libraryApi } from '@dustline/core/api/library';
import { piecesInSteps } from '@dustline/core/library/pieces';
import { finish } from '@dustline/core/steps';
import { afterEdit } from '@dustline/core/library/versions';
import type { SentVersion } from '@dustline/core/schemas/library';
import { DAY_MS } from '@dustline/core/time';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { removeExpired } from '../src/services/housekeeping.service';
import { eventually } from './support/live';
import { testServer } from './support/server';

const server = testServer();

function offerOf(route = sampleRoute('Ridge'), earlier?: SentVersion) {
  const pieces = finish(piecesInSteps(route)).map((text, index) => ({ text, index }));
  const version: SentVersion = {
    id: route.id,
    kind: 'route',
    ...afterEdit(earlier, randomUUID()),
    contentId: randomUUID(),
    pieceCount: pieces.length,
  };
  return { route, version, pieces, piece: pieces[0] };
}
const deletionOf = (version: SentVersion) => ({
  version: { ...version, ...afterEdit(version, randomUUID()), contentId: null, pieceCount: 0 },
});
const offer = (rider: TestRider, { version, piece }: any) =>
  rider.call(libraryApi.offer, { body: { version, piece } });
const changes = (rider: TestRider, after = 0) =>
  rider.call(libraryApi.changes, { query: { after } });
/** Sends the pieces that the server asks for, as a phone does. */
async function upload(rider: TestRider, { version, pieces }: ReturnType<typeof offerOf>) {
  let receipt = await offer(rider, { version });
  while ('nextPiece' in receipt) {
    receipt = await offer(rider, { version, piece: pieces[receipt.nextPiece] });
  }
  return receipt;
}
/** Has this happen after a last piece has come, while it waits for its turn to be read. */
function beforeNextReading(happening: () => Promise<unknown>): void {
  const { finishedUploads } = server.context.queues;
  const spy = jest.spyOn(finishedUploads, 'runOnce').mockImplementation(async (...job) => {
    spy.mockRestore();
    await happening();
    return finishedUploads.runOnce(...job);
  });
}
const firstPiece = (rider: TestRider, { id, contentId }: SentVersion) =>
  rider.call(libraryApi.piece, { params: { id, contentId: contentId!, index: 0 } });

test('a repeated write changes nothing, and a late one does not undo a deletion', async () => {
  const rider = await server.signUp('Marta');
  const first = offerOf();
  await Promise.all([offer(rider, first), offer(rider, first)]);
  const { versions, cursor } = await changes(rider);
  expect(versions).toEqual([first.version]);
  await offer(rider, first);
  expect((await changes(rider, cursor)).versions).toEqual([]);

  const deletion = deletionOf(first.version);
  await offer(rider, deletion);
  expect(await offer(rider, first)).toEqual({ held: deletion.version });
  await expect(firstPiece(rider, first.version)).rejects.toMatchObject({ code: 'not_found' });
});

test('a reader that follows the cursor misses none of many parallel writes', async () => {
  const rider = await server.signUp('Marta');
  const offers = Array.from({ length: 60 }, () => offerOf());
  let written = false;
  void Promise.all(offers.map((each) => offer(rider, each))).finally(() => (written = true));
  const seen: string[] = [];
  for (let cursor = 0, last = false; !last;) {
    last = written;
    const page = await changes(rider, cursor);
    seen.push(...page.versions.map(({ id }) => id));
    cursor = page.cursor;
  }
  expect(seen.sort()).toEqual(offers.map(({ route }) => route.id).sort());
});

test('another rider can neither read nor replace an item, even knowing its ids', async () => {
  const [owner, other] = [await server.signUp('Marta'), await server.signUp('Nil')];
  const { version, piece } = offerOf();
  await offer(owner, { version, piece });
  expect((await changes(other)).versions).toEqual([]);
  await expect(firstPiece(other, version)).rejects.toMatchObject({ code: 'not_found' });
  await offer(other, deletionOf(version));
  expect(await firstPiece(owner, version)).toEqual({ text: piece.text });
});

test('half an upload is in no feed, resumes where it stopped, and goes after 14 days', async () => {
  const rider = await server.signUp('Marta');
  const { version, pieces } = offerOf(sampleRoute('Long', 5000));
  for (const index of [0, 0, 2]) {
    expect(await offer(rider, { version, piece: pieces[index] })).toEqual({ nextPiece: 1 });
  }
  expect((await changes(rider)).versions).toEqual([]);

  const whole = offerOf();
  await offer(rider, whole);
  server.advanceClock(14 * DAY_MS);
  await removeExpired(server.context);
  expect(await offer(rider, { version })).toEqual({ nextPiece: 0 });
  expect(await firstPiece(rider, whole.version)).toEqual({ text: whole.piece.text });
});

test('an upload whose first pieces have expired is asked for those again', async () => {
  const rider = await server.signUp('Marta');
  const long = offerOf(sampleRoute('Long', 20_000));
  const { version, pieces } = long;
  expect(pieces.length).toBeGreaterThan(5);
  await offer(rider, { version, piece: pieces[0] });
  server.advanceClock(7 * DAY_MS);
  for (const piece of pieces.slice(1, -1)) await offer(rider, { version, piece });
  server.advanceClock(7 * DAY_MS);
  await removeExpired(server.context);
  expect(await offer(rider, { version })).toEqual({ nextPiece: 0 });
  expect(await upload(rider, long)).toEqual({ held: version });
});

test('an upload that expires just before it is read is asked for again, not refused', async () => {
  const rider = await server.signUp('Marta');
  const long = offerOf(sampleRoute('Long', 5000));
  beforeNextReading(() => {
    server.advanceClock(14 * DAY_MS);
    return removeExpired(server.context);
  });
  expect(await upload(rider, long)).toEqual({ held: long.version });
  expect(await firstPiece(rider, long.version)).toEqual({ text: long.piece.text });
});

test("an upload that another phone's overtakes is told of that version, not refused", async () => {
  const rider = await server.signUp('Marta');
  const long = offerOf(sampleRoute('Long', 5000));
  const rival = offerOf({ ...sampleRoute('Short'), id: long.route.id });
  beforeNextReading(() => offer(rider, rival));
  expect(await upload(rider, long)).toEqual({ held: rival.version });
});

test('content that is not the route it claims to be is refused', async () => {
  const rider = await server.signUp('Marta');
  const { version, route } = offerOf();
  const offTheGlobe = JSON.stringify(route).replace('[42.5,', '[91,');
  for (const text of ['{"id":', 'null', '\u0000', offTheGlobe, offerOf().piece.text]) {
    await expect(offer(rider, { version, piece: { index: 0, text } })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  }
  await expect(offer(rider, { version: { ...version, pieceCount: 401 } })).rejects.toThrow(
    'too large to sync',
  );
});

test('a full account refuses new items, but can still edit and make room', async () => {
  const rider = await server.signUp('Marta');
  const first = offerOf();
  await offer(rider, first);
  await server.context.db.rows(
    `INSERT INTO library_items
       (owner_id, id, kind, edits, enrichments, content_id, piece_count, change_number)
     SELECT $1, gen_random_uuid(), 'route', '{00000000}', 0, gen_random_uuid(), 1, n
     FROM generate_series(1, 9999) n`,
    [rider.user.id],
  );
  const extra = offerOf();
  await expect(offer(rider, extra)).rejects.toThrow('up to 10,000 routes and trips');
  const edit = offerOf(first.route, first.version);
  expect(await offer(rider, edit)).toEqual({ held: edit.version });
  await offer(rider, deletionOf(edit.version));
  expect(await offer(rider, extra)).toEqual({ held: extra.version });
});

test('a long item is read with no lock held, and once for sixty repeats of its last piece', async () => {
  const rider = await server.signUp('Marta');
  const { version, pieces } = offerOf(sampleRoute('Long', 5000));
  const last = pieces.pop()!;
  for (const piece of pieces) await offer(rider, { version, piece });
  const offerBroken = () => offer(rider, { version, piece: { ...last, text: '}' } });
  await expect(offerBroken()).rejects.toThrow('cannot read');

  const { bulk, queues } = server.context;
  let finishReading = (_isReadable: boolean) => {};
  const run = jest.fn((): any => new Promise((resolve) => (finishReading = resolve)));
  jest.spyOn(bulk, 'for').mockReturnValue({ ...bulk, run });
  await expect(offerBroken()).rejects.toThrow('cannot read');
  expect(run).not.toHaveBeenCalled();

  const arrivals = jest.spyOn(queues.finishedUploads, 'runOnce');
  const repeats = Array.from({ length: 60 }, () => offer(rider, { version, piece: last }));
  // Each has had the rider's lock on its way there. The others wait for their turn.
  await eventually(() =>
    expect([arrivals.mock.calls.length, run.mock.calls.length]).toEqual([16, 1]),
  );
  finishReading(true);
  expect(await Promise.all(repeats)).toEqual(Array(60).fill({ held: version }));
  expect(run).toHaveBeenCalledTimes(1);
  jest.restoreAllMocks();
});
