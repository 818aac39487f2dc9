import { randomBytes } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';
import { DAY_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { hashToken } from '../config/knownTokens';
import { deletePresence } from '../models/community.model';
import { deletePositionsOfSignedOut } from '../models/position.model';
import {
  deleteSession,
  extendSession,
  findSession,
  insertSession,
  type Session,
} from '../models/session.model';

// Long enough that a bike laid up for the winter does not cost its rider the session.
const IDLE_LIFETIME_MS = 365 * DAY_MS;

export const signedOutRefusal = (): Refusal => new Refusal('unauthorized', 'Sign in to continue.');

export async function beginSession(
  { db, knownTokens, now }: ServerContext,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, userId, hashToken(token), new Date(now() + IDLE_LIFETIME_MS));
  knownTokens.note(token, userId);
  return token;
}

export async function resumeSession(
  { db, knownTokens, now }: ServerContext,
  token: string,
): Promise<Session> {
  if (!token) throw signedOutRefusal();
  const stored = await (knownTokens.riderOf(token)
    ? findSession(db, hashToken(token))
    : knownTokens.lookUpUnknown(token));
  const found = stored && stored.expiresAtMs > now() ? stored : undefined;
  knownTokens.note(token, found?.userId);
  if (!found) throw signedOutRefusal();
  const renewedUntil = now() + IDLE_LIFETIME_MS;
  if (renewedUntil - found.expiresAtMs > DAY_MS) {
    await extendSession(db, found.sessionId, new Date(renewedUntil));
  }
  return { userId: found.userId, sessionId: found.sessionId };
}

export async function endSession(
  context: ServerContext,
  { userId, sessionId }: Session,
): Promise<void> {
  await context.changes.commit(async (tx) => {
    await deletePresence(tx, userId);
    await deleteSession(tx, sessionId);
    tx.announce({ kind: 'signedOut', sessionId });
    for (const { scopeId } of await deletePositionsOfSignedOut(tx, userId)) {
      tx.announce({ kind: 'positionRemoved', scopeId, userId });
    }
  });
}
