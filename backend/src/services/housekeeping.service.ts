import type { ServerContext } from '../config/context';
import { deleteAbandonedPieces } from '../models/library.model';
import { deleteExpiredSessions } from '../models/session.model';
import { deleteExpiredCodes } from '../models/signInCode.model';

export async function removeExpired({ db, now }: ServerContext): Promise<void> {
  const moment = new Date(now());
  await deleteExpiredCodes(db, moment);
  await deleteAbandonedPieces(db, moment);
  await deleteExpiredSessions(db, moment);
}
