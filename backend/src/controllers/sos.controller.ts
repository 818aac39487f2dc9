import type { sosApi } from '@dustline/core/api/sos';
import {
  acknowledgeSos,
  raiseSos,
  readAlert,
  readOpenAlerts,
  recordReceipts,
  resolveSos,
} from '../services/sos.service';
import type { Controllers } from './controller';

export const sosController: Controllers<typeof sosApi> = {
  raise: (context, { userId, body }) => raiseSos(context, userId, body),
  open: (context, { userId }) => readOpenAlerts(context, userId),
  async received(context, { userId, params }) {
    const { id } = await readAlert(context, userId, params.id);
    await recordReceipts(context, id, [userId]);
    return null;
  },
  ack: (context, { userId, params }) => acknowledgeSos(context, userId, params.id),
  resolve: (context, { userId, params }) => resolveSos(context, userId, params.id),
};
