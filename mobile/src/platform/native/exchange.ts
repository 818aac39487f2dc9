import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Exchange, IncomingFile, OpenFile } from '../storage';

const SHARED_TYPES = {
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Android gives no handle on a file that another app lends, so a copy is read. */
async function readable(file: File): Promise<File> {
  if (!file.uri.startsWith('content:')) return file;
  const copy = new File(Paths.cache, 'incoming');
  await file.copy(copy, { overwrite: true });
  return copy;
}

function open(file: File): OpenFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      // The picker, and iOS when it hands a file over, leave a copy of their own with the app.
      const { uri } = file;
      if (uri.startsWith(Paths.cache.uri) || uri.includes('/Documents/Inbox/')) file.delete();
    },
  };
}

/** The address of a file that Android lends often ends in a number, which is no name for a route. */
const nameOf = ({ name }: File): string =>
  /[^:/]+\.(gpx|km[lz]|xml|zip)$/i.exec(name)?.[0] ?? 'Shared file';

function incoming(uri: string, name?: string): IncomingFile {
  const file = new File(uri);
  return { name: name ?? nameOf(file), size: file.size, open: () => readable(file).then(open) };
}

const outgoingFolder = (): Directory => new Directory(Paths.cache, 'outgoing');

async function forgetSharedFiles(): Promise<void> {
  if (outgoingFolder().exists) outgoingFolder().delete();
}

export const nativeExchange: Exchange = {
  async pickFile() {
    // Phones disagree on the type of a GPX file, so its content decides.
    const [picked] =
      (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
    return picked && incoming(picked.uri, picked.name);
  },
  onFileOpened(listener) {
    const offer = (url: string | null): void => {
      if (!url || !/^(file|content):/.test(url)) return;
      // The process can outlive its screens, and each new set of them must find only a new file.
      Linking.clearInitialURL();
      listener(incoming(url));
    };
    offer(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => offer(url));
    return () => subscription.remove();
  },
  async shareFile(name, content, type) {
    // The receiving app may read the file long after the sheet closes, so it stays until the next.
    await forgetSharedFiles();
    outgoingFolder().create();
    // These go unescaped into the file's address, which Android then refuses.
    const file = new File(outgoingFolder(), name.replace(/[[\]^]/g, '_'));
    file.write(content);
    await shareAsync(file.uri, SHARED_TYPES[type]);
  },
  forgetSharedFiles,
  shareText: async (message) => void (await Share.share({ message })),
};
