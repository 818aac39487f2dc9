import type { StoreApi } from 'zustand';
import { sourceOf } from '@dustline/core/importing/bytes';
import { createQueue } from '@dustline/core/queue';
import type { IncomingFile } from '../../platform/storage';
import type { AppState } from '../../stores/appStore';
import type { Basics } from '../basics';
import { openFile } from './imports.service';

const FOLDER = 'opened-files';

/** Outside any account: a newcomer leaves the app for their sign-in code, and it may be killed. */
export function createOpenedFiles(
  { phone: { files }, runtime, phoneStorage }: Pick<Basics, 'phone' | 'runtime' | 'phoneStorage'>,
  store: StoreApi<AppState>,
) {
  const stored = phoneStorage.document<{ path: string; name: string; size: number }[]>(FOLDER, {
    medium: 'key',
  });
  const enqueue = createQueue();

  return {
    /** Keeps a copy until a rider has signed in, since the other app lends its file only briefly. */
    holdFile: (file: IncomingFile) =>
      enqueue(async () => {
        const { name, size } = file;
        const path = `${FOLDER}/${runtime.newId()}`;
        const opened = await openFile(file);
        await files.write(path, opened.read(0, opened.size)).finally(opened.close);
        const others = (await stored.load())?.filter(
          (held) => held.name !== name || held.size !== size,
        );
        await stored.save([...(others ?? []), { path, name, size }]);
        store.setState({ heldFileName: name });
      }),
    /** Hands each held file over once, so that one which stops the app cannot stop it at every start. */
    takeHeldFiles: (take: (file: IncomingFile) => Promise<void>) =>
      enqueue(async () => {
        const held = await stored.load();
        await stored.remove();
        store.setState({ heldFileName: undefined });
        for (const { path, ...file } of held ?? []) {
          const bytes = await files.readBytes(path);
          if (bytes)
            await take({ ...file, open: async () => ({ ...sourceOf(bytes), close() {} }) });
        }
        await files.remove(FOLDER);
      }),
  };
}
