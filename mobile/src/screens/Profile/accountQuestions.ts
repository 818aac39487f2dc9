import { ask } from '../../components/kit/prompts';
import type { Session } from '../../hooks/useSession';

export function askToSignOut(session: Session, signOut: () => Promise<void>): Promise<boolean> {
  const calling = session.sos.openCases().some(({ heldHere, resolving }) => heldHere && !resolving);
  const lingers = session.sharing.sharedScopes().length > 0 && !session.net.isOnline();
  const lastPosition = lingers
    ? ' With no signal, your last position stays on your riders’ maps until Dustline next reaches the server.'
    : '';
  const { backBy } = session.safety.store.getState();
  const backByWarning = backBy?.heard
    ? 'Your “Back by” time still stands on the server. The alarm will go out with no reminder and no position, so check in first. '
    : '';
  return ask(session, {
    title: calling ? 'Sign out with your SOS open?' : 'Sign out?',
    message:
      backByWarning +
      (calling
        ? 'This phone stops sending it and your position, and you will not see who answers. If it is not delivered yet, nobody gets it until you sign in again.'
        : `Recording and navigation stop. Until you sign in again this phone shares no position and gets no SOS, and anything not synced waits on it.${lastPosition}`),
    confirmLabel: 'Sign out',
    danger: calling || !!backByWarning,
    onConfirm: signOut,
  });
}

export const askToDeleteAccount = (
  session: Session,
  deleteAccount: () => Promise<void>,
): Promise<boolean> =>
  ask(session, {
    title: 'Delete your account?',
    message:
      'Your routes, trips, memberships, contacts, links and positions are removed from the server and this phone at once. Your groups pass to another member and your events end. This cannot be undone, so export your data first if you want to keep it.',
    confirmLabel: 'Delete',
    danger: true,
    onConfirm: deleteAccount,
  });
