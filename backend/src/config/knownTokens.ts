import { createHash } from 'node:crypto';

const MAX_TOKENS = 200_000;

export const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();

const keyOf = (token: string): string => hashToken(token).toString('latin1');

/**
 * Whose each token was when it last worked here. That lets nobody in. It only gives the token's
 * look-up the rider's own turn, so that it does not queue behind made-up ones from their network.
 */
export class KnownTokens {
  private readonly riderIds = new Map<string, string>();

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
