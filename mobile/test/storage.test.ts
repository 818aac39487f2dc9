import { Device, memoryPhone } from '@dustline/dev/phone/memoryPhone';
import { createStorage } from '../src/services/storage/storage.service';

const file = (text: string) => ({ bytes: new TextEncoder().encode(text), modifiedAt: 0 });
let device: Device;
let reportError: jest.Mock;
const relaunch = () => createStorage(memoryPhone('', device, { reportError }));

beforeEach(() => {
  device = new Device();
  reportError = jest.fn();
});

test('a save that was cut off leaves the last whole version', async () => {
  await relaunch().document('note').save('first');
  await relaunch().document('note').save('second');
  device.disk.set('note/next', file('{"format":1,"val'));
  const note = relaunch().document('note');
  expect(await note.load()).toBe('second');
  await note.save('third');
  expect([...device.disk.keys()]).toEqual(['note/3.json']);
});

test('a full disk fails the save and keeps what was there', async () => {
  const note = relaunch().document('note');
  await note.save('kept');
  device.freeBytes = 0;
  await expect(note.save('lost')).rejects.toThrow('No space left');
  expect(await note.load()).toBe('kept');
});

test('each kind is brought up from whichever format it was saved in', async () => {
  const migrations = [(text: string) => `${text} two`, (text: string) => `${text} three`];
  for (const count of [0, 1, 2]) {
    await relaunch()
      .document(`note${count}`, { migrations: migrations.slice(0, count) })
      .save('a');
  }
  const loads = [0, 1, 2].map((count) =>
    relaunch().document(`note${count}`, { migrations }).load(),
  );
  expect(await Promise.all(loads)).toEqual(['a two three', 'a three', 'a']);
});

test.each([
  ['of a later format', '{"format":2,"value":"?"}', 'needs a newer Dustline'],
  ['that is torn', '{"form', 'JSON'],
])(
  'a document %s is neither misread nor written over, and can be saved beside',
  async (_, text, why) => {
    device.disk.set('note/1.json', file(text));
    await relaunch().document('note').save('unseen');
    const note = relaunch().document('note');
    expect([await note.load(), note.isDamaged()]).toEqual(['unseen', true]);
    await note.remove();
    expect(await note.load()).toBeUndefined();
    expect([...device.disk]).toEqual([['note/1.json', file(text)]]);
    expect(reportError.mock.lastCall[0].message).toContain(why);
  },
);

test('once it can be read again, it is joined with what was saved beside it', async () => {
  const merge = (older: string[], newer: string[]) => [...older, ...newer];
  const later = { merge, migrations: [(list: string[]) => list] };
  await relaunch().document('list', later).save(['old']);
  await relaunch().document('list').save(['new']);
  await relaunch().document('list', later).load();
  expect(await relaunch().document('list', later).load()).toEqual(['old', 'new']);
});

test('a log holds only ASCII, so that a cut never leaves half of a character', async () => {
  const log = relaunch().log('log');
  await log.append(['Vršič 🏍']);
  expect(Math.max(...device.disk.get('log')!.bytes)).toBeLessThan(128);
  expect(await log.load()).toEqual(['Vršič 🏍']);
});

test('a log cut at any byte gives all but the line that was being written, and takes more', async () => {
  const rows = [
    [1, 'trip', 5],
    [1, 42.5, 1.5],
    [2, 'paused', 9],
  ];
  const log = relaunch().log('log', { bare: true });
  await log.append(rows);
  const whole = new TextDecoder().decode(device.disk.get('log')!.bytes);
  for (let length = 0; length <= whole.length; length++) {
    const cut = whole.slice(0, length);
    device.disk.set('log', file(cut));
    await log.append([[3]]);
    expect(await log.load()).toEqual([...rows.slice(0, cut.split(']').length - 1), [3]]);
  }
});

test('a log’s line of a later format is passed over, and keeps the log from being removed', async () => {
  device.disk.set('log', file('{"format":2,"value":"?"}\n{"format":1,"value":"known"}'));
  const log = relaunch().log('log');
  expect(await log.load()).toEqual(['known']);
  await log.remove();
  expect(device.disk.has('log')).toBe(true);
});
