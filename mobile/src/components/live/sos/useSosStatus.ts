import { listNames } from '@dustline/core/live/scopes';
import { deliveryOf, type SosCase } from '@dustline/core/live/sos';
import type { ColorName } from '../../../config/theme';
import { useFeature } from '../../../hooks/useSession';
import type { IconName } from '../../kit/Icon';
import { useSosAudience } from './useSosAudience';

interface SosStatus {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

const WAITING = { icon: 'hourglass', color: 'warning' } as const;

/** How far the rider's own alert has got. */
export function useSosStatus(sos: SosCase): SosStatus {
  const audience = useSosAudience();
  const isAlone = useFeature('scopes', ({ loaded }) => loaded && !audience);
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
          'You are in no group or live event with other riders. Call the emergency number. If you join one, it goes to them.',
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
