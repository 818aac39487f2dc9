import { authApi } from '@dustline/core/api/auth';
import type { Refusal } from '@dustline/core/api/errors';
import { createQueue } from '@dustline/core/queue';
import type { Basics } from '../basics';
import type { Server } from '../net/server.service';
import { createJob } from '../runtime/job.service';

/**
 * The vault holds tokens, newest first. While a rider is signed in the first is theirs; every other
 * one was signed out with no signal, or outlived an earlier install, and awaits revoking.
 */
export function createCredentials(
  { phone, runtime, phoneStorage }: Pick<Basics, 'phone' | 'runtime' | 'phoneStorage'>,
  server: Server,
) {
  const riderId = phoneStorage.document<string>('signed-in-rider', { medium: 'key' });
  /** An unreadable name must not come back later, beside another rider's token. */
  const forgetRider = (): Promise<void> =>
    riderId.isDamaged() ? riderId.save('') : riderId.remove();
  const enqueue = createQueue();
  const readTokens = async (): Promise<string[]> => (await phone.token.read())?.split(' ') ?? [];
  /** A locked phone's vault cannot be read. */
  const readableTokens = (): Promise<string[]> => readTokens().catch(() => []);
  const writeTokens = (tokens: string[]): Promise<void> =>
    tokens.length > 0 ? phone.token.write(tokens.join(' ')) : phone.token.clear();
  const addToken = async (token: string): Promise<void> =>
    writeTokens([token, ...(await readableTokens())]);

  const revocation = createJob(runtime, async () => {
    const spent = await enqueue(async () =>
      (await readableTokens()).slice((await riderId.load()) || riderId.isDamaged() ? 1 : 0),
    );
    for (const token of spent) {
      await server.api(authApi.signOut, undefined, { token }).catch((error: Refusal) => {
        if (error.code !== 'unauthorized') throw error;
      });
      await enqueue(async () => writeTokens((await readTokens()).filter((kept) => kept !== token)));
    }
  });

  return {
    signedInRiderId: riderId.load,
    /** Rejects while the vault is locked. */
    currentToken: async () => (await enqueue(readTokens))[0],
    keep: (id: string, token: string) =>
      enqueue(async () => {
        // Or a kill between the next two lines would leave an earlier rider with this one's token.
        await forgetRider();
        await addToken(token);
        await riderId.save(id);
      }),
    renew: (token: string) => enqueue(() => addToken(token)),
    drop: () => enqueue(forgetRider),
    revokeSpent: revocation.run,
  };
}
