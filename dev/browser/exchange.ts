import { sourceOf } from '@dustline/core/importing/bytes';
import type { Exchange, IncomingFile } from '@dustline/mobile/src/platform/storage';
import { logSignal } from './signals';

const listeners = new Set<(file: IncomingFile) => void>();

const incoming = (file: File): IncomingFile => ({
  name: file.name,
  size: file.size,
  open: async () => ({ ...sourceOf(new Uint8Array(await file.arrayBuffer())), close() {} }),
});

export function openFileInApp(file: File): void {
  for (const listener of listeners) listener(incoming(file));
}

export const browserExchange: Exchange = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => resolve(input.files?.[0] && incoming(input.files[0]));
      input.oncancel = () => resolve(undefined);
      input.click();
    }),
  onFileOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async shareFile(name, content) {
    const href = URL.createObjectURL(new Blob([content as BlobPart]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async forgetSharedFiles() {},
  shareText: async (text) => logSignal('share', text),
};
