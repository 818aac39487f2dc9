import { authApi } from '@dustline/core/api/auth';
import type { Refusal } from '@dustline/core/api/errors';
import { phone } from '../../platform/phone';
import { createSerialQueue } from '../../utils/serialQueue';
import { api } from '../api.service';
import { createErrand } from '../errand.service';
import { storedValue } from '../storage.service';

// The vault holds tokens, newest first. While a rider is named here the first is theirs; every
// other one was signed out with no signal, or outlived an earlier install, and awaits revoking.
const signedInRiderId = storedValue<string>('signed-in-rider');
const inTurn = createSerialQueue();

const readTokens = async (): Promise<string[]> => (await phone().token.read())?.split(' ') ?? [];
/** A locked phone's vault cannot be read. */
const readableTokens = (): Promise<string[]> => readTokens().catch(() => []);
const writeTokens = (tokens: string[]): Promise<void> =>
  tokens.length > 0 ? phone().token.write(tokens.join(' ')) : phone().token.clear();

export const readSignedInRiderId = signedInRiderId.load;

/** Rejects while the vault is locked. */
export const readCurrentToken = async (): Promise<string | undefined> =>
  (await inTurn(readTokens))[0];

const addToken = async (token: string): Promise<void> =>
  writeTokens([token, ...(await readableTokens())]);

export const keepCredentials = (riderId: string, token: string): Promise<void> =>
  inTurn(async () => {
    // Or a kill between the next two lines would leave an earlier rider with this one's token.
    await signedInRiderId.remove();
    await addToken(token);
    await signedInRiderId.save(riderId);
  });

export const renewToken = (token: string): Promise<void> => inTurn(() => addToken(token));

export const dropCredentials = (): Promise<void> => inTurn(signedInRiderId.remove);

export const revocation = createErrand(async () => {
  const spent = await inTurn(async () =>
    (await readableTokens()).slice((await signedInRiderId.load()) ? 1 : 0),
  );
  for (const token of spent) {
    await api(authApi.signOut, undefined, { token }).catch((error: Refusal) => {
      if (error.code !== 'unauthorized') throw error;
    });
    await inTurn(async () => writeTokens((await readTokens()).filter((kept) => kept !== token)));
  }
});
