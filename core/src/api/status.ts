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
  region: { method: 'get', path: '/region', response: regionInfoSchema },
} satisfies Record<string, Endpoint>;
