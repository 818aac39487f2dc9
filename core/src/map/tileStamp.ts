const IMAGE_START = [0xff, 0xd8];
const IMAGE_END = [0xff, 0xd9];
/** The marker of a comment, and the high byte of its length. */
const COMMENT_START = [0xff, 0xfe, 0];
/** A comment's length counts its own two bytes. */
const LENGTH_BYTES = 2;

export interface TileStamp {
  /** Of the region for which the tile is known to be right. */
  version: string;
  /** Stays the same for as long as the tile looks the same. The first release's tiles have none. */
  digest?: string;
}

const hasAt = (bytes: Uint8Array, marker: number[], at: number): boolean =>
  marker.every((byte, i) => bytes[at + i] === byte);

function leadingComments(jpeg: Uint8Array): { texts: string[]; end: number } {
  const texts: string[] = [];
  let end = IMAGE_START.length;
  while (hasAt(jpeg, COMMENT_START, end)) {
    const textAt = end + COMMENT_START.length + 1;
    end = textAt + jpeg[textAt - 1] - LENGTH_BYTES;
    texts.push(String.fromCharCode(...jpeg.subarray(textAt, end)));
  }
  return { texts, end };
}

/**
 * Writes a stamp into a JPEG as comments, or renews the version of one. A phone's map stores tiles as
 * bare files, so only their content can tell a current one from a stale one, or from an error page.
 */
export function stampTile(jpeg: Uint8Array, version: string, digest?: string): Uint8Array {
  const { texts, end } = leadingComments(jpeg);
  const comments = [version, digest ?? texts[1] ?? ''].flatMap((text) => [
    ...COMMENT_START,
    LENGTH_BYTES + text.length,
    ...Array.from(text, (letter) => letter.charCodeAt(0)),
  ]);
  const stamp = [...IMAGE_START, ...comments];
  const rest = jpeg.subarray(end);
  const tile = new Uint8Array(stamp.length + rest.length);
  tile.set(stamp);
  tile.set(rest, stamp.length);
  return tile;
}

/** Gives nothing if the bytes are not a whole tile. */
export function readStamp(bytes: Uint8Array): TileStamp | undefined {
  const isWhole =
    hasAt(bytes, IMAGE_START, 0) && hasAt(bytes, IMAGE_END, bytes.length - IMAGE_END.length);
  const [version, digest] = isWhole ? leadingComments(bytes).texts : [];
  return version ? { version, digest } : undefined;
}
