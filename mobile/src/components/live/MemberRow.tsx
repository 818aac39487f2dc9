import type { ReactElement } from 'react';
import type { LivePosition } from '@dustline/core/api/positionBatch';
import { presenceOf } from '@dustline/core/live/presence';
import type { Membership } from '@dustline/core/schemas/scope';
import { formatRiderState } from '@dustline/core/crew/gapWording';
import { sizes } from '../../config/theme';
import { useFeature, useRider } from '../../hooks/useSession';
import { Avatar } from '../kit/Avatar';
import { Badge } from '../kit/Badge';
import { ListRow, type ListRowProps } from '../kit/ListRow';
import { ROLE_TAGS } from './looks';

interface MemberRowProps extends Pick<ListRowProps, 'onPress' | 'bare' | 'trailing' | 'children'> {
  member: Membership;
  position?: LivePosition;
  now: number;
  /** Its children say where the rider is. */
  hidesGap?: boolean;
}

/** A rider with their role, and where and when they were last seen. */
export function MemberRow({
  member,
  position,
  now,
  hidesGap,
  children,
  ...row
}: MemberRowProps): ReactElement {
  const { id, units } = useRider();
  const isSelf = member.userId === id;
  const aheadM = useFeature('gaps', (gaps) => gaps.aheadM[member.userId]);
  const state = useFeature(
    'position',
    ({ fix }) =>
      position &&
      formatRiderState({ position, aheadM }, isSelf || hidesGap ? undefined : fix, units, now),
  );
  const live = !!position && presenceOf(position.ts, now) === 'live';
  const badge = ROLE_TAGS[member.role];
  return (
    <ListRow
      {...row}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      detail={state ?? (member.sharing ? 'No position yet' : 'Not sharing')}
      leading={
        <Avatar
          name={member.displayName}
          size={sizes.touch}
          live={live}
          greyed={position && !live}
        />
      }
    >
      {badge && <Badge {...badge} />}
      {children}
    </ListRow>
  );
}
