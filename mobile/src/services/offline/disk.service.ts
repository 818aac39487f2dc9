import { Refusal } from '@dustline/core/api/errors';
import { createQueue } from '@dustline/core/queue';
import { formatBytes, MEGABYTE } from '@dustline/core/text/bytes';
import type { Basics } from '../basics';

const RECORDING_RESERVE_BYTES = 100 * MEGABYTE;
const DRAFT_PATH = 'incoming';

export type Disk = ReturnType<typeof createDisk>;

export function createDisk({ phone: { files } }: Basics) {
  const enqueue = createQueue();
  const disk = {
    /** How much more of the disk maps may take. Below zero, they should give some back. */
    spareBytes: async () => (await files.freeBytes()) - RECORDING_RESERVE_BYTES,
    async requireRoom(bytes: number): Promise<void> {
      if (bytes <= (await disk.spareBytes())) return;
      throw new Refusal(
        'limit_reached',
        `This phone is too full for the pack. Free some space: the last ${formatBytes(RECORDING_RESERVE_BYTES)} are kept for recording.`,
      );
    },
    /** The map may read a file at any moment, so it is written aside and moved into place. */
    writeWhole: (path: string, bytes: Uint8Array): Promise<void> =>
      enqueue(async () => {
        await disk.requireRoom(bytes.length);
        await files.write(DRAFT_PATH, bytes);
        await files.move(DRAFT_PATH, path);
      }),
    /** Waits for the writes under way, and removes one that a kill cut short. */
    discardDraft: () => enqueue(() => files.remove(DRAFT_PATH)),
  };
  return disk;
}
