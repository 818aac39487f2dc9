import { z } from 'zod';
import { idParams, knownEntries } from '../schemas/common';
import { sosAlertSchema, sosRequestSchema } from '../schemas/sos';
import type { Endpoint } from './endpoint';

export const sosApi = {
  raise: { method: 'post', path: '/sos', body: sosRequestSchema, response: sosAlertSchema },
  /** The unresolved alerts that the rider sent or is meant to receive, oldest first. */
  open: { method: 'get', path: '/sos', response: knownEntries(sosAlertSchema) },
  /** A receiver's phone says that it has the alert. */
  received: { method: 'post', path: '/sos/:id/received', params: idParams, response: z.null() },
  ack: { method: 'post', path: '/sos/:id/ack', params: idParams, response: sosAlertSchema },
  /** Its sender ends it for all. An owner or crew closes it for their own groups and events. */
  resolve: { method: 'post', path: '/sos/:id/resolve', params: idParams, response: sosAlertSchema },
} satisfies Record<string, Endpoint>;
