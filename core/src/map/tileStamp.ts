const IMAGE_START = [0xff, 0xd8];
const IMAGE_END = [0xff, 0xd9];
/** The start of the image, the marker of a comment, and the high byte of the comment's length. */
const STAMP_START = [...IMAGE_START, 0xff, 0xfe, 0];
/** A comment's length counts its own two bytes. */
const LENGTH_BYTES = 2;

/**
 * Writes the region's version into a JPEG as a comment. A phone's map stores tiles as bare files,
 * so only their content can tell a current one from a stale one, or from an error page.
 */
export function stampTile(jpeg: Uint8Array, version: string): Uint8Array {
  const text = Array.from(version, (letter) => letter.charCodeAt(0));
  const stamp = [...STAMP_START, LENGTH_BYTES + text.length, ...text];
  const rest = jpeg.subarray(IMAGE_START.length);
  const tile = new Uint8Array(stamp.length + rest.length);
  tile.set(stamp);
  tile.set(rest, stamp.length);
  return tile;
}

/** The version of the region that drew a tile; nothing, if the bytes are not a whole tile. */
export function tileVersion(bytes: Uint8Array): string | undefined {
  const has = (marker: number[], at: number): boolean =>
    marker.every((byte, i) => bytes[at + i] === byte);
  if (!has(STAMP_START, 0) || !has(IMAGE_END, bytes.length - IMAGE_END.length)) return undefined;
  const textAt = STAMP_START.length + 1;
  return String.fromCharCode(...bytes.subarray(textAt, textAt + bytes[textAt - 1] - LENGTH_BYTES));
}
