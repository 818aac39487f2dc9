import { randomUUID } from 'node:crypto';
import { Device, memoryPhone } from '@dustline/dev/phone/memoryPhone';
import { sessionValues } from '@dustline/dev/phone/seededSession';
import type { Phone } from '../../src/platform/phone';
import { createApp } from '../../src/services/session/app.service';
import { clock } from './clock';

/** An app that is signed in and has no server, for tests of one feature or hook. */
export async function seededApp(adapters: Partial<Phone> = {}, profile: object = {}) {
  const device = new Device();
  const rider: any = {
    id: randomUUID(),
    displayName: 'Ana',
    units: 'km',
    voice: 'all',
    ...profile,
  };
  device.values = new Map(sessionValues(rider));
  const phone = memoryPhone('', device, { clock });
  phone.network.setConnected(false);
  const app = createApp({ ...phone, ...adapters });
  await app.start();
  return { app, device, session: app.current.getState().session! };
}
