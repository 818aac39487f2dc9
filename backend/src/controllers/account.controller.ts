import type { accountApi } from '@dustline/core/api/account';
import { accountExists, deleteAccount, gatherAccountData } from '../services/account.service';
import type { Controllers } from './controller';

export const accountController: Controllers<typeof accountApi> = {
  exportData: (context, { userId }) => gatherAccountData(context, userId),
  async remove(context, { userId }) {
    await deleteAccount(context, userId);
    return null;
  },
  exists: (context, { params }) => accountExists(context, params.id),
};
