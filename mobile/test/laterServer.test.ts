import { randomUUID } from 'node:crypto';
import { EVENTS_PAGE_SIZE } from '@dustline/core/api/events';
import { placeApi } from '@dustline/core/api/places';
import { safetyApi } from '@dustline/core/api/safety';
import { seededApp } from './support/seededApp';

async function sessionAnswered(data: unknown) {
  const { app, session } = await seededApp({ reportError() {} });
  app.phone.network.httpAdapter = async () => ({ data: { success: true, data } }) as any;
  session.net.store.setState({ token: 'token', expired: false });
  return session;
}

test('a list passes over an entry of an unknown kind', async () => {
  const town = { id: 'n1', kind: 'town', lat: 42.5, lon: 1.5 };
  const { net } = await sessionAnswered([{ ...town, kind: 'volcano' }, town]);
  expect(await net.api(placeApi.search, { query: { q: 'Or' } })).toEqual([town]);
});

test('so does a list inside an answer, and one inside an entry', async () => {
  const blank = { phone: null, email: null, consent: null };
  const contact = { ...blank, id: randomUUID(), name: 'Pau', toldOf: ['sos'], mail: 'sent' };
  const { net } = await sessionAnswered({
    contacts: [{ pager: 7 }, { ...contact, toldOf: ['crash', 'sos'] }],
    backBy: null,
  });
  expect(await net.api(safetyApi.status)).toEqual({ contacts: [contact], backBy: null });
});

test('upcoming events that cannot be read are left out, and do not hide the next page', async () => {
  const { scopeCalls } = await sessionAnswered(Array(EVENTS_PAGE_SIZE).fill({ state: 'delayed' }));
  expect(await scopeCalls.upcomingEvents(1)).toEqual({ events: [], hasMore: true });
});
