import type { statusApi } from '@dustline/core/api/status';
import type { Controllers } from './controller';

export const statusController: Controllers<typeof statusApi> = {
  async health({ db }) {
    await db.rows('SELECT');
    return { status: 'ready' as const };
  },
  region: ({ region }) => region.info,
};
