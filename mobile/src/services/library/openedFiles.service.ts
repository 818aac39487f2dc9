import { phone } from '../../platform/phone';
import type { IncomingFile } from '../../platform/storage';
import { useImportStore } from '../../stores/importStore';
import { newId } from '../../utils/ids';
import { createSerialQueue } from '../../utils/serialQueue';
import { storedValue } from '../storage.service';
import { bytesOf } from './gpx.service';

// Outside any account: a newcomer leaves the app for their sign-in code, and it may be killed.
const FOLDER = 'opened-files';
const stored = storedValue<{ path: string; name: string; size: number }[]>(FOLDER);
const inTurn = createSerialQueue();

/** Keeps a copy until a rider has signed in, since the other app lends its file only briefly. */
export const holdFile = (file: IncomingFile): Promise<void> =>
  inTurn(async () => {
    const { name, size } = file;
    const path = `${FOLDER}/${newId()}`;
    await phone().files.write(path, await bytesOf(file));
    const others = (await stored.load())?.filter(
      (held) => held.name !== name || held.size !== size,
    );
    await stored.save([...(others ?? []), { path, name, size }]);
    useImportStore.setState({ heldName: name });
  });

/** Hands each held file over once, so that one which stops the app cannot stop it at every start. */
export const takeHeldFiles = (take: (file: IncomingFile) => Promise<void>): Promise<void> =>
  inTurn(async () => {
    const { files } = phone();
    const held = await stored.load();
    await stored.remove();
    useImportStore.setState({ heldName: undefined });
    for (const { path, ...file } of held ?? []) {
      const bytes = await files.readBytes(path);
      if (bytes) await take({ ...file, readBytes: async () => bytes });
    }
    await files.remove(FOLDER);
  });
