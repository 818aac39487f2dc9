import { z } from 'zod';
import { idParams } from '../schemas/common';
import {
  plannedRouteSchema,
  WATCH_HOURS,
  watchLinkSchema,
  watchStateSchema,
} from '../schemas/watch';
import type { Endpoint } from './endpoint';

/** The page that a link opens, under a server's address. */
export const watchUrl = (serverUrl: string, token: string): string => `${serverUrl}/watch/${token}`;

export const watchApi = {
  /** The rider has one link in each scope. Asking again gives the same, with the fields given changed. */
  open: {
    method: 'post',
    path: '/scopes/:id/watch',
    params: idParams,
    body: z.object({
      hours: z.number().positive().max(WATCH_HOURS.longest).nullish(),
      route: plannedRouteSchema.nullish(),
    }),
    response: watchLinkSchema,
  },
  revoke: { method: 'delete', path: '/scopes/:id/watch', params: idParams, response: z.null() },
  state: {
    method: 'get',
    path: '/watch/:token/state',
    public: true,
    params: z.object({ token: z.string() }),
    query: z.object({ knownRouteId: z.string().optional() }),
    response: watchStateSchema,
  },
} satisfies Record<string, Endpoint>;
