import { Refusal } from '@dustline/core/api/errors';
import { libraryApi } from '@dustline/core/api/library';
import { fromPieces } from '@dustline/core/library/pieces';
import type { SentVersion, Version } from '@dustline/core/schemas/library';
import { MINUTE_MS } from '@dustline/core/time';
import type { Api } from '../net/server.service';

const PIECE_TIMEOUT_MS = MINUTE_MS;

/** Offers a version, and resolves to the one that the server holds afterwards. */
export async function upload(
  api: Api,
  offered: Version,
  pieces: string[],
  signal: AbortSignal,
): Promise<SentVersion> {
  const version = { ...offered, pieceCount: pieces.length };
  // A long item first asks how far the last try got.
  let piece = pieces.length === 1 ? { index: 0, text: pieces[0] } : undefined;
  for (;;) {
    const answer = await api(
      libraryApi.offer,
      { body: { version, piece } },
      { signal, gzip: true, timeoutMs: PIECE_TIMEOUT_MS },
    );
    if ('held' in answer) return answer.held;
    piece = { index: answer.nextPiece, text: pieces[answer.nextPiece] };
  }
}

/** A download that was cut off carries on from the pieces that it had. */
export function createDownload(api: Api) {
  const unfinished = new Map<string, string[]>();
  // It gives nothing for a version that has no content on the server, or no longer has.
  return async ({ id, kind, contentId, pieceCount }: SentVersion, signal: AbortSignal) => {
    if (!contentId) return undefined;
    const pieces = unfinished.get(contentId) ?? [];
    unfinished.delete(contentId);
    try {
      while (pieces.length < pieceCount) {
        const params = { id, contentId, index: pieces.length };
        const options = { signal, timeoutMs: PIECE_TIMEOUT_MS };
        pieces.push((await api(libraryApi.piece, { params }, options)).text);
      }
    } catch (error) {
      if (error instanceof Refusal && error.code === 'not_found') return undefined;
      unfinished.set(contentId, pieces);
      throw error;
    }
    return fromPieces(pieces, kind);
  };
}
