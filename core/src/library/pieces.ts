import { PIECE_CHARS, type ItemKind, type LibraryItem } from '../schemas/library';
import type { Steps } from '../steps';
import { asciiJson } from '../text/asciiJson';
import { jsonInSteps } from '../text/jsonInSteps';

export function* piecesInSteps(item: LibraryItem): Steps<string[]> {
  const text = yield* jsonInSteps(item, asciiJson);
  return Array.from({ length: Math.ceil(text.length / PIECE_CHARS) }, (_, index) =>
    text.slice(index * PIECE_CHARS, (index + 1) * PIECE_CHARS),
  );
}

/** An item that release 1.0 sent does not say its kind, but its version does. */
export const fromPieces = (pieces: string[], kind: ItemKind): LibraryItem => ({
  ...JSON.parse(pieces.join('')),
  kind,
});
