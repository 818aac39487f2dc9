import type { Group } from '@dustline/core/schemas/scope';
import { ask } from '../../../components/kit/prompts';
import type { Session } from '../../../hooks/useSession';

export const askToUnshare = (
  session: Session,
  from: Group,
  unshare: () => unknown,
): Promise<boolean> =>
  ask(session, {
    title: `Remove from ${from.name}?`,
    message: 'The copies that members have saved stay theirs.',
    confirmLabel: 'Remove',
    danger: true,
    onConfirm: unshare,
  });
