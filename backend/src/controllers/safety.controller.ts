import type { safetyApi, SafetyStatus } from '@dustline/core/api/safety';
import type { ServerContext } from '../config/context';
import type { OwnKey } from '../models/contact.model';
import { checkIn, setBackBy } from '../services/backBy.service';
import { askContactAgain, removeContact, saveContact } from '../services/contact.service';
import { readSafetyStatus } from '../services/safety.service';
import type { Controllers } from './controller';

const answeringWithStatus =
  <Body>(change: (context: ServerContext, key: OwnKey, body: Body) => Promise<void>) =>
  async (
    context: ServerContext,
    { userId, params, body }: { userId: string; params: { id: string }; body?: Body },
  ): Promise<SafetyStatus> => {
    await change(context, { userId, id: params.id }, body as Body);
    return readSafetyStatus(context, userId);
  };

export const safetyController: Controllers<typeof safetyApi> = {
  status: (context, { userId }) => readSafetyStatus(context, userId),
  saveContact: answeringWithStatus(saveContact),
  askContactAgain: answeringWithStatus(askContactAgain),
  removeContact: answeringWithStatus(removeContact),
  setBackBy: answeringWithStatus(setBackBy),
  checkIn: answeringWithStatus(checkIn),
};
