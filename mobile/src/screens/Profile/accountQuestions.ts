import { ask } from '../../components/kit/prompts';
import { deleteAccount } from '../../services/account/account.service';
import { signOut } from '../../services/account/session.service';
import { useNetworkStore } from '../../stores/networkStore';
import { showNotice } from '../../stores/noticeStore';
import { sharedScopes } from '../../stores/sharingStore';
import { openCases } from '../../stores/sosStore';

export function askToSignOut(): Promise<boolean> {
  const calling = openCases().some(({ heldHere, resolving }) => heldHere && !resolving);
  const lingers = sharedScopes().length > 0 && !useNetworkStore.getState().online;
  const lastPosition = lingers
    ? ' With no signal, your last position stays on your riders’ maps until Dustline next reaches the server.'
    : '';
  return ask({
    title: calling ? 'Sign out with your SOS open?' : 'Sign out?',
    message: calling
      ? 'This phone stops sending it and your position, and you will not see who answers. If it is not delivered yet, nobody gets it until you sign in again.'
      : `Recording and navigation stop. Until you sign in again this phone shares no position and gets no SOS, and anything not synced waits on it.${lastPosition}`,
    confirmLabel: 'Sign out',
    danger: calling,
    onConfirm: signOut,
  });
}

export async function askToDeleteAccount(): Promise<void> {
  const deleted = await ask({
    title: 'Delete your account?',
    message:
      'Your routes, trips, memberships and positions are removed from the server and this phone at once. Your groups pass to another member and your events end. This cannot be undone, so export your data first if you want to keep it.',
    confirmLabel: 'Delete',
    danger: true,
    onConfirm: deleteAccount,
  });
  if (deleted) showNotice('Your account has been deleted.', { tone: 'success' });
}
