import { hash as digest } from 'node:crypto';
import { batching } from '../live/batching';
import { findSessions, type FoundSession } from '../models/session.model';
import type { Queryable } from './database';

const MAX_TOKENS = 200_000;

export const hashToken = (token: string): Buffer => digest('sha256', token, 'buffer');

const keyOf = (token: string): string => digest('sha256', token, 'base64');

interface LookUp {
  token: string;
  found?: FoundSession;
}

/**
 * Whose each token was when it last worked here. That lets nobody in. It only gives the token's
 * look-up the rider's own turn, so that it does not queue behind made-up ones from their network.
 */
export class KnownTokens {
  private readonly riderIds = new Map<string, string>();
  private readonly lookUpInBatch = batching<LookUp>(async (_key, lookUps) => {
    const hashes = lookUps.map(({ token }) => hashToken(token));
    const sessions = await findSessions(this.db, hashes);
    const byKey = new Map(sessions.map((found) => [found.tokenHash.toString('base64'), found]));
    for (const lookUp of lookUps) lookUp.found = byKey.get(keyOf(lookUp.token));
  }, 0);

  constructor(private readonly db: Queryable) {}

  /** Those that are not known share a query, so a real one waits for two at most, in any crowd. */
  async lookUpUnknown(token: string): Promise<FoundSession | undefined> {
    const lookUp: LookUp = { token };
    await this.lookUpInBatch('', lookUp);
    return lookUp.found;
  }

  riderOf(token: string): string | undefined {
    return token ? this.riderIds.get(keyOf(token)) : undefined;
  }

  /** With no rider, the token is forgotten. */
  note(token: string, riderId: string | undefined): void {
    const key = keyOf(token);
    this.riderIds.delete(key);
    if (riderId) this.riderIds.set(key, riderId);
    if (this.riderIds.size <= MAX_TOKENS) return;
    const [leastRecent] = this.riderIds.keys();
    this.riderIds.delete(leastRecent);
  }
}
