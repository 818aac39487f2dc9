import type { SosCase } from './sos';
import type { SosReason } from '../schemas/sos';

export const SOS_DISCLAIMER = 'This does not contact emergency services';

export const SOS_REASONS: Record<SosReason, string> = {
  crash: 'Crash',
  breakdown: 'Breakdown',
  medical: 'Medical',
  lost: 'Lost',
};

export const sosTitle = ({ mine, alert }: SosCase): string =>
  mine ? 'Your SOS' : `SOS from ${alert?.senderName}`;
