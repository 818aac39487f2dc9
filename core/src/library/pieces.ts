import { PIECE_CHARS, type LibraryItem } from '../schemas/library';
import { asciiJson } from '../text/asciiJson';

export function toPieces(item: LibraryItem): string[] {
  const text = asciiJson(JSON.stringify(item));
  return Array.from({ length: Math.ceil(text.length / PIECE_CHARS) }, (_, index) =>
    text.slice(index * PIECE_CHARS, (index + 1) * PIECE_CHARS),
  );
}

export const fromPieces = (pieces: string[]): LibraryItem =>
  JSON.parse(pieces.join('')) as LibraryItem;
