import { z } from 'zod';
import { idParams } from '../schemas/common';
import { userSchema } from '../schemas/user';
import type { Endpoint } from './endpoint';

export const accountApi = {
  /** All that the server holds about the rider, except the library, which the phone syncs. */
  exportData: { method: 'get', path: '/me/export', response: z.looseObject({ user: userSchema }) },
  remove: { method: 'delete', path: '/me', response: z.null() },
  /** Lets a phone whose token has stopped working tell a deleted account from an ended session. */
  exists: {
    method: 'get',
    path: '/accounts/:id/exists',
    public: true,
    params: idParams,
    response: z.boolean(),
  },
} satisfies Record<string, Endpoint>;
