import { invitationIn, type Invitation } from '@dustline/core/text/invitation';
import { useInvitationStore } from '../../stores/invitationStore';
import { storedValue } from '../storage.service';

// Outside any account: a newcomer leaves the app for their sign-in code, and it may be killed.
const stored = storedValue<Invitation>('invitation');

export async function holdInvitation(url: string): Promise<void> {
  const pending = invitationIn(url);
  if (!pending) return;
  useInvitationStore.setState({ pending });
  await stored.save(pending);
}

export async function restoreInvitation(): Promise<void> {
  const earlier = await stored.load();
  useInvitationStore.setState(({ pending = earlier }) => ({ pending }));
}

export function dropInvitation(): Promise<void> {
  useInvitationStore.setState({ pending: undefined });
  return stored.remove();
}
