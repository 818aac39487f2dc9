import type { eventsApi } from '@dustline/core/api/events';
import {
  cancelEvent,
  createEvent,
  editEvent,
  listUpcomingEvents,
  replaceEventCode,
  setEventAdmission,
  setEventRole,
  setEventState,
} from '../services/event.service';
import { joinByCode, joinListedEvent } from '../services/membership.service';
import { readEvent } from '../services/scopeView.service';
import type { Controllers } from './controller';
import { callerOf } from './scope.controller';

export const eventController: Controllers<typeof eventsApi> = {
  upcoming: (context, { userId, query }) => listUpcomingEvents(context, userId, query),
  read: ({ db }, { userId, params }) => readEvent(db, userId, params.id),
  async join(context, call) {
    await joinListedEvent(context, callerOf(call));
    return readEvent(context.db, call.userId, call.params.id);
  },
  joinByCode: async (context, { userId, body }) =>
    readEvent(context.db, userId, await joinByCode(context, userId, 'event', body.code)),
  create: async (context, { userId, body }) =>
    readEvent(context.db, userId, await createEvent(context, userId, body)),
  async edit(context, call) {
    await editEvent(context, callerOf(call), call.body);
    return readEvent(context.db, call.userId, call.params.id);
  },
  async setState(context, call) {
    await setEventState(context, callerOf(call), call.body.state);
    return readEvent(context.db, call.userId, call.params.id);
  },
  async setRole(context, call) {
    await setEventRole(context, callerOf(call), call.params.userId, call.body.role);
    return readEvent(context.db, call.userId, call.params.id);
  },
  async replaceCode(context, call) {
    await replaceEventCode(context, callerOf(call));
    return readEvent(context.db, call.userId, call.params.id);
  },
  async setEntries(context, call) {
    await setEventAdmission(context, callerOf(call), { entriesClosed: call.body.closed });
    return readEvent(context.db, call.userId, call.params.id);
  },
  async cancel(context, call) {
    await cancelEvent(context, callerOf(call));
    return null;
  },
};
