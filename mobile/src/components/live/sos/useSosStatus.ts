import { listNames } from '@dustline/core/live/scopes';
import { deliveryOf, type SosCase } from '@dustline/core/live/sos';
import type { ColorName } from '../../../config/theme';
import { useFeature } from '../../../hooks/useSession';
import { confirmedContacts } from '../../../stores/safetyStore';
import type { IconName } from '../../kit/Icon';
import { useSosRiders } from './useSosAudience';

interface SosStatus {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

const WAITING = { icon: 'hourglass', color: 'warning' } as const;

function statusAmongRiders(sos: SosCase, isAlone: boolean): SosStatus {
  if (sos.resolving) {
    const detail = 'The others are told as soon as the server is in reach.';
    return { ...WAITING, title: 'Resolving', detail };
  }
  const { receivedCount, receiverCount, ackNames = [] } = sos.alert ?? {};
  const received = `Received by ${receivedCount} of ${receiverCount}.`;
  switch (deliveryOf(sos, { isAlone })) {
    case 'on-phone':
      return {
        ...WAITING,
        title: 'Not delivered yet',
        detail:
          'The server does not have it yet. Dustline tries again every 10 seconds, so leave it running.',
      };
    case 'on-server':
      return {
        ...WAITING,
        title: 'Not delivered yet',
        detail: 'The server has it, and passes it on as soon as another rider is in reach.',
      };
    case 'nobody':
      return {
        icon: 'close-circle',
        color: 'error',
        title: 'Nobody will receive this',
        detail:
          'You are in no group or live event with other riders, and have no confirmed contact. Call the emergency number.',
      };
    case 'delivered':
      return {
        icon: 'checkmark-circle',
        color: 'highlight',
        title: 'Delivered',
        detail: `${received} Nobody has acknowledged it yet.`,
      };
    case 'acknowledged':
      return {
        icon: 'checkmark-done-circle',
        color: 'live',
        title: 'Acknowledged',
        detail: `By ${listNames(ackNames, 6)}. ${received}`,
      };
  }
}

/** How far the rider's own alert has got. */
export function useSosStatus(sos: SosCase): SosStatus {
  const riders = useSosRiders();
  const contacts = confirmedContacts(useFeature('safety'));
  const isAlone = useFeature('scopes', ({ loaded }) => loaded && !riders);
  const status = statusAmongRiders(sos, isAlone && contacts.length === 0);
  if (contacts.length === 0 || !sos.alert || sos.resolving) return status;

  const mailed = contacts.filter(({ toldOf, mail }) => toldOf.includes('sos') && mail === 'sent');
  const names = listNames((mailed.length > 0 ? mailed : contacts).map(({ name }) => name));
  const mailing = mailed.length > 0 ? `Mailed to ${names}` : `Not mailed to ${names} yet`;
  if (deliveryOf(sos) !== 'nobody') return { ...status, detail: `${status.detail} ${mailing}.` };
  return mailed.length > 0
    ? {
        icon: 'mail',
        color: 'highlight',
        title: mailing,
        detail: 'Mail can lie unread, and no other rider gets this. Call or text if you can.',
      }
    : { ...WAITING, title: 'Not delivered yet', detail: `The server has it. ${mailing}.` };
}
