import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { recordFiles } from '../phone/recordFiles';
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
