import type { rallyApi } from '@dustline/core/api/rally';
import type { EntryKey } from '../models/dayEntry.model';
import { confirmReceipt, makeAnnouncement, readReceipts } from '../services/announcement.service';
import { chooseOption, endDay, readResults, setRiderStatus } from '../services/eventDay.service';
import { readCards, readOwnCard, setOwnCard } from '../services/riderCard.service';
import { readEvent } from '../services/scopeView.service';
import type { Controllers } from './controller';
import { callerOf } from './scope.controller';

const callerOnDay = (call: {
  userId: string;
  params: { id: string; dayId: string };
}): EntryKey => ({
  ...callerOf(call),
  dayId: call.params.dayId,
});

export const rallyController: Controllers<typeof rallyApi> = {
  chooseOption: (context, call) => chooseOption(context, callerOnDay(call), call.body.optionId),
  setStatus: (context, call) =>
    setRiderStatus(context, callerOnDay(call), call.params.userId, call.body),
  async endDay(context, call) {
    await endDay(context, callerOnDay(call), call.body);
    return readEvent(context.db, call.userId, call.params.id);
  },
  results: (context, call) => readResults(context, callerOf(call)),
  announce: (context, call) => makeAnnouncement(context, callerOf(call), call.body),
  async confirmReceipt(context, call) {
    await confirmReceipt(context, callerOf(call), call.body.serial);
    return null;
  },
  receipts: (context, call) => readReceipts(context, callerOf(call)),
  card: (context, call) => readOwnCard(context, callerOf(call)),
  async giveCard(context, call) {
    await setOwnCard(context, callerOf(call), call.body);
    return null;
  },
  async withdrawCard(context, call) {
    await setOwnCard(context, callerOf(call), null);
    return null;
  },
  cards: (context, call) => readCards(context, callerOf(call)),
};
