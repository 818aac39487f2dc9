import { scopeNameSchema, type Scope } from '@dustline/core/schemas/scope';
import { pastedCodeSchema, type Invitation } from '@dustline/core/text/invitation';
import type { Session } from '../../hooks/useSession';
import { ask } from '../kit/prompts';
import type { OpenScope } from './useOpenScope';

const WHAT_IS_SHARED = {
  group: 'Everyone in the group will see where you are. You can switch that off at any time.',
  event:
    'If the event is live, its riders will see where you are. If not, you are asked when it starts.',
};

export function askToCreateGroup(session: Session, open: OpenScope): Promise<boolean> {
  const id = session.runtime.newId();
  return ask(session, {
    title: 'Create group',
    message: WHAT_IS_SHARED.group,
    confirmLabel: 'Create',
    field: { label: 'Group name', schema: scopeNameSchema },
    onConfirm: (name) => session.scopeCalls.createGroup(id, name).then(open),
  });
}

export const askForCode = (
  session: Session,
  type: Scope['type'],
  open: OpenScope,
): Promise<boolean> =>
  ask(session, {
    title: 'Join by code',
    message: WHAT_IS_SHARED[type],
    confirmLabel: 'Join',
    field: { label: '6-character code', schema: pastedCodeSchema, code: true },
    onConfirm: (code) => session.scopeCalls.joinByCode({ type, code }).then(open),
  });

export const askToAccept = (
  session: Session,
  invitation: Invitation,
  open: OpenScope,
): Promise<boolean> =>
  ask(session, {
    title: `Join this ${invitation.type}?`,
    message: `You opened an invitation with the code ${invitation.code}. ${WHAT_IS_SHARED[invitation.type]}`,
    confirmLabel: 'Join',
    cancelLabel: 'Not now',
    onConfirm: () => session.scopeCalls.joinByCode(invitation).then(open),
  });
