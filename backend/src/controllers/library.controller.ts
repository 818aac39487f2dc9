import type { libraryApi } from '@dustline/core/api/library';
import { readChanges, readPiece, takeOffer } from '../services/library.service';
import type { Controllers } from './controller';

export const libraryController: Controllers<typeof libraryApi> = {
  changes: (context, { userId, query }) => readChanges(context, userId, query.after),
  offer: (context, { userId, body }) => takeOffer(context, userId, body.version, body.piece),
  piece: (context, { userId, params }) =>
    readPiece(context, { ownerId: userId, ...params }, params.index),
};
