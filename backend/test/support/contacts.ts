import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { safetyApi } from '@dustline/core/api/safety';
import type { Inbox, Mail } from '@dustline/dev/server/inbox';
import type { TestRider } from '@dustline/dev/server/testLogins';

export const newAddress = () => `home-${randomUUID().slice(0, 8)}@example.com`;

/** Oldest first. */
export const mailsTo = ({ mails }: Inbox, email: string) =>
  mails.filter(({ to }) => to === email).reverse();

/** Waits for an address's mail of this number, counting from 1. */
export async function nthMail(inbox: Inbox, email: string, number: number) {
  while (mailsTo(inbox, email).length < number) await sleep(25, undefined, { ref: false });
  return mailsTo(inbox, email)[number - 1];
}

export const linkIn = ({ text }: Mail, page: 'contact' | 'watch') =>
  text.match(new RegExp(`http\\S+/${page}/\\w+`))![0];

export const answerMail = (mail: Mail, answer: string) =>
  fetch(`${linkIn(mail, 'contact')}?answer=${answer}`, { method: 'POST' });

export const addContact = (rider: TestRider, details: object, id: string = randomUUID()) =>
  rider.call(safetyApi.saveContact, { params: { id }, body: { name: 'Marta', ...details } });

export async function confirmedContact(inbox: Inbox, rider: TestRider, details: object = {}) {
  const email = newAddress();
  await addContact(rider, { email, ...details });
  await answerMail(await nthMail(inbox, email, 1), 'confirm');
  return email;
}
