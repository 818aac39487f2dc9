import { z } from 'zod';
import { regionInfoSchema } from '../schemas/region';
import type { Endpoint } from './endpoint';

export const statusApi = {
  health: {
    method: 'get',
    path: '/health',
    public: true,
    response: z.object({ status: z.literal('ready') }),
  },
  /** For a proxy: a server without PostgreSQL still serves tiles and positions. */
  alive: {
    method: 'get',
    path: '/health/alive',
    public: true,
    response: z.object({ status: z.literal('alive') }),
  },
  region: { method: 'get', path: '/region', response: regionInfoSchema },
} satisfies Record<string, Endpoint>;
