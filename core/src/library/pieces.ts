import { PIECE_CHARS, type LibraryItem } from '../schemas/library';

const escaped = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** An item's JSON, in ASCII so that no cut can fall inside a character. */
export function toPieces(item: LibraryItem): string[] {
  const text = JSON.stringify(item).replace(/[^ -~]/g, escaped);
  return Array.from({ length: Math.ceil(text.length / PIECE_CHARS) }, (_, index) =>
    text.slice(index * PIECE_CHARS, (index + 1) * PIECE_CHARS),
  );
}

export const fromPieces = (pieces: string[]): LibraryItem =>
  JSON.parse(pieces.join('')) as LibraryItem;
