import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { recordFiles, type FileRecord } from '../phone/recordFiles';
import { useDeviceStore } from './deviceStore';

const table = createStore('dustline-files', 'files');

export const browserFiles = recordFiles(
  {
    get: (path) => get(path, table),
    set: (path, record) => set(path, record, table),
    delete: (paths) => delMany(paths, table),
    pathsStartingWith: (prefix) =>
      table('readonly', async (files) =>
        (
          await promisifyRequest(files.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uFFFF`)))
        ).map(String),
      ),
  },
  () => useDeviceStore.getState().freeBytes,
);

/** Reads a file and touches its time, as a phone's map does with each tile that it shows. */
export const readAndTouch = (path: string): Promise<Uint8Array | undefined> =>
  table('readwrite', async (files) => {
    const record = await promisifyRequest<FileRecord | undefined>(files.get(path));
    if (record) files.put({ ...record, modifiedAt: Date.now() }, path);
    return record?.bytes;
  });
