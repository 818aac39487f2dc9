import { Refusal } from '@dustline/core/api/errors';
import { formatBytes, MEGABYTE } from '@dustline/core/text/bytes';
import { phone } from '../../platform/phone';
import { createSerialQueue } from '../../utils/serialQueue';

const RECORDING_RESERVE_BYTES = 100 * MEGABYTE;
const DRAFT_PATH = 'incoming';

const inTurn = createSerialQueue();

/** How much more of the disk maps may take. Below zero, they should give some back. */
export const spareBytes = async (): Promise<number> =>
  (await phone().files.freeBytes()) - RECORDING_RESERVE_BYTES;

export async function requireRoom(bytes: number): Promise<void> {
  if (bytes <= (await spareBytes())) return;
  throw new Refusal(
    'limit_reached',
    `This phone is too full for the pack. Free some space: the last ${formatBytes(RECORDING_RESERVE_BYTES)} are kept for recording.`,
  );
}

/** The map may read a file at any moment, so it is written aside and moved into place. */
export const writeWhole = (path: string, bytes: Uint8Array): Promise<void> =>
  inTurn(async () => {
    await requireRoom(bytes.length);
    await phone().files.write(DRAFT_PATH, bytes);
    await phone().files.move(DRAFT_PATH, path);
  });

/** Waits for the writes under way, and removes one that a kill cut short. */
export const discardDraft = (): Promise<void> => inTurn(() => phone().files.remove(DRAFT_PATH));
