import { randomBytes } from 'node:crypto';
import { Refusal } from '@dustline/core/api/errors';

// In hex, since a chat or mail app may leave a last dash or underscore out of a link.
export const newLinkToken = (): string => randomBytes(20).toString('hex');

/** What a link leads to. It is the same refusal whether the link is dead or never lived. */
export async function followLink<Found>(
  token: string,
  find: () => Promise<Found | undefined>,
): Promise<Found> {
  const found = /^[0-9a-f]{40}$/.test(token) ? await find() : undefined;
  if (!found) throw new Refusal('not_found', 'This link has expired or was withdrawn.');
  return found;
}
