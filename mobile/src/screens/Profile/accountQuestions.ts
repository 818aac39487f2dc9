import { ask } from '../../components/kit/prompts';
import { deleteAccount } from '../../services/account.service';
import { signOut } from '../../services/session.service';
import { showNotice } from '../../stores/noticeStore';

export const askToSignOut = (): Promise<boolean> =>
  ask({
    title: 'Sign out?',
    message:
      'Recording, navigation and sharing stop, and no SOS will reach you. Anything not synced yet waits on this phone until you sign in again.',
    confirmLabel: 'Sign out',
    onConfirm: signOut,
  });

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
