import type { statusApi } from '@dustline/core/api/status';
import { requireDatabase } from '../config/database';
import type { Controllers } from './controller';

export const statusController: Controllers<typeof statusApi> = {
  async health({ db }) {
    await requireDatabase(db);
    return { status: 'ready' as const };
  },
  alive: () => ({ status: 'alive' as const }),
  region: ({ region }) => region.info,
};
