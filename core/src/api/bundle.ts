export const BUNDLE_TYPE = 'application/vnd.dustline.bundle';

const LENGTH_BYTES = 4;

/** Several files as one answer: each is its length, in four bytes with the highest first, and its bytes. */
export function writeBundle(files: Uint8Array[]): Uint8Array {
  const bundle = new Uint8Array(files.reduce((sum, { length }) => sum + LENGTH_BYTES + length, 0));
  const view = new DataView(bundle.buffer);
  let at = 0;
  for (const file of files) {
    view.setUint32(at, file.length);
    bundle.set(file, at + LENGTH_BYTES);
    at += LENGTH_BYTES + file.length;
  }
  return bundle;
}

/** The files that arrived whole. */
export function readBundle(bundle: Uint8Array): Uint8Array[] {
  const view = new DataView(bundle.buffer, bundle.byteOffset, bundle.length);
  const files: Uint8Array[] = [];
  for (let start = LENGTH_BYTES; start <= bundle.length;) {
    const end = start + view.getUint32(start - LENGTH_BYTES);
    if (end <= bundle.length) files.push(bundle.subarray(start, end));
    start = end + LENGTH_BYTES;
  }
  return files;
}
