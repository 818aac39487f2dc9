import type { ServerContext } from '../config/context';
import { deleteExpiredSessions } from '../models/session.model';
import { deleteExpiredCodes } from '../models/signInCode.model';

export async function removeExpired({ db, now }: ServerContext): Promise<void> {
  const moment = new Date(now());
  await deleteExpiredCodes(db, moment);
  await deleteExpiredSessions(db, moment);
}
