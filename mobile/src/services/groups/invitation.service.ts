import type { StoreApi } from 'zustand';
import { invitationIn, type Invitation } from '@dustline/core/text/invitation';
import type { AppState } from '../../stores/appStore';
import type { Storage } from '../storage/storage.service';

/** Outside any account: a newcomer leaves the app for their sign-in code, and it may be killed. */
export function createInvitations(storage: Storage, store: StoreApi<AppState>) {
  const stored = storage.document<Invitation>('invitation', { medium: 'key' });
  return {
    async holdInvitation(url: string): Promise<void> {
      const invitation = invitationIn(url);
      if (!invitation) return;
      store.setState({ invitation });
      await stored.save(invitation);
    },
    async restoreInvitation(): Promise<void> {
      const earlier = await stored.load();
      store.setState(({ invitation = earlier }) => ({ invitation }));
    },
    dropInvitation(): Promise<void> {
      store.setState({ invitation: undefined });
      return stored.remove();
    },
  };
}
