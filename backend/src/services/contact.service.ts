import { Refusal } from '@dustline/core/api/errors';
import type { ContactDetails } from '@dustline/core/api/safety';
import { MAX_CONTACTS } from '@dustline/core/schemas/contact';
import type { ServerContext } from '../config/context';
import {
  deleteContact,
  findConsentToken,
  findContacts,
  updateUtcOffset,
  upsertContact,
  type OwnKey,
} from '../models/contact.model';
import { lockUser } from '../models/user.model';
import { askForConsent, cutOffContact } from './consent.service';
import { readProfile } from './profile.service';

export async function saveContact(
  context: ServerContext,
  key: OwnKey,
  { utcOffsetMin, ...details }: ContactDetails & { utcOffsetMin?: number },
): Promise<void> {
  const { userId } = key;
  const { email } = details;
  const rider = await readProfile(context, userId);
  await context.changes.commit(async (tx) => {
    await lockUser(tx, userId);
    const others = (await findContacts(tx, userId)).filter(({ id }) => id !== key.id);
    if (others.length >= MAX_CONTACTS) {
      throw new Refusal('limit_reached', `You have ${MAX_CONTACTS} contacts. Remove one first.`);
    }
    const twin = email && others.find((other) => other.email === email);
    if (twin) throw new Refusal('conflict', `${twin.name} has this address already.`);
    const earlierToken = await findConsentToken(tx, key);
    const token = email && (await askForConsent(context, tx, { rider, email }));
    if (earlierToken && earlierToken !== token)
      await cutOffContact(tx, earlierToken, context.now());
    await upsertContact(tx, key, details, token);
    await updateUtcOffset(tx, userId, utcOffsetMin);
    tx.announce({ kind: 'safety', userId });
  });
}

export async function askContactAgain(context: ServerContext, key: OwnKey): Promise<void> {
  const rider = await readProfile(context, key.userId);
  const email = (await findContacts(context.db, key.userId)).find(({ id }) => id === key.id)?.email;
  if (!email) throw new Refusal('not_found', 'This contact is gone, or has no email address.');
  await context.db.transaction((tx) => askForConsent(context, tx, { rider, email, again: true }));
}

export const removeContact = ({ changes, now }: ServerContext, key: OwnKey): Promise<void> =>
  changes.commit(async (tx) => {
    await lockUser(tx, key.userId);
    const token = await findConsentToken(tx, key);
    await deleteContact(tx, key);
    if (token) await cutOffContact(tx, token, now());
    tx.announce({ kind: 'safety', userId: key.userId });
  });
