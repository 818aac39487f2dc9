import { ask } from '../../components/kit/prompts';
import { deleteAccount } from '../../services/account/account.service';
import { signOut } from '../../services/account/session.service';
import { showNotice } from '../../stores/noticeStore';
import { openCases } from '../../stores/sosStore';

export function askToSignOut(): Promise<boolean> {
  const calling = openCases().some(({ heldHere, resolving }) => heldHere && !resolving);
  return ask({
    title: calling ? 'Sign out with your SOS open?' : 'Sign out?',
    message: calling
      ? 'This phone stops sending it and your position, and you will not see who answers. If it is not delivered yet, nobody gets it until you sign in again.'
      : 'Recording and navigation stop. Until you sign in again you share no position, no SOS reaches you, and anything not synced waits on this phone.',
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
