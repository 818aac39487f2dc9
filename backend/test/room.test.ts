import { setImmediate as nextTurn } from 'node:timers/promises';
import { holdPosition } from '@dustline/core/live/heldPosition';
import { ORIGIN } from '../../core/test/support/lines';
import { Room } from '../src/live/room';

test('a batch goes out in slices, and what changes between them holds for the rest', async () => {
  const frames = new Map<string, string>();
  const slowSockets: any = {
    has: () => true,
    sendFrame(userId: string, frame: Buffer) {
      frames.set(userId, String(frame));
      if (frames.size === 1) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 3);
    },
  };
  const room = new Room('ride', slowSockets, () => 0);
  const first = Array.from({ length: 25 }, (_, i) => `rider ${i}`);
  for (const userId of [...first, 'removed', 'last', 'mover']) {
    room.setMember(userId, { sharing: true } as any);
  }
  const sighting = { ...ORIGIN, headingDeg: 0, speedKmh: 50, t: 0 };
  room.place(holdPosition({ userId: 'mover', scopeId: 'ride' }, sighting, undefined));

  await nextTurn();
  expect([...frames]).toEqual(first.map((userId) => [userId, expect.stringContaining('mover')]));
  room.setMember('removed', undefined);
  room.setMember('mover', { sharing: false } as any);
  while (!frames.has('mover')) await nextTurn();
  expect([...frames.keys()]).toEqual([...first, 'last', 'mover']);
  expect(frames.get('last')).not.toContain('mover');
});
