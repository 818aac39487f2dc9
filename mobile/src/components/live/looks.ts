import type { QuickKind } from '@dustline/core/schemas/quickMessage';
import type { RiderStatus, Role } from '@dustline/core/schemas/scope';
import type { ColorName } from '../../config/theme';
import type { IconName } from '../kit/Icon';

export interface Tag {
  label: string;
  icon?: IconName;
  color: ColorName;
}

export const ROLE_TAGS: Record<Role, Tag | undefined> = {
  organizer: { label: 'Organizer', icon: 'star', color: 'live' },
  sweeper: { label: 'Sweeper', icon: 'shield', color: 'warning' },
  member: undefined,
};

export const STATUS_TAGS: Record<RiderStatus, Tag> = {
  started: { label: 'Checked in', icon: 'checkmark-circle', color: 'highlight' },
  finished: { label: 'Finished', icon: 'flag', color: 'live' },
  retired: { label: 'Retired, safe', icon: 'home', color: 'secondary' },
};

export const QUICK_ICONS: Record<QuickKind, IconName> = {
  'need-fuel': 'fuel',
  puncture: 'construct',
  regroup: 'people',
  'track-blocked': 'remove-circle',
  'all-ok': 'thumbs-up',
};
