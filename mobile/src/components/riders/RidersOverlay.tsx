import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { invitationIn, type Invitation } from '@dustline/core/text/invitation';
import { useApp } from '../../hooks/useApp';
import { useSession } from '../../hooks/useSession';
import { askToAccept } from './joinQuestions';
import { useOpenScope } from './useOpenScope';

/** Takes join links at any stage. */
export function useJoinLinks(): void {
  const app = useApp();
  useEffect(() => {
    const { holdInvitation, restoreInvitation, phone } = app;
    function take(url: string): Promise<void> {
      // The process can outlive its screens, and the next set of them must not ask again.
      if (invitationIn(url)) Linking.clearInitialURL();
      return holdInvitation(url);
    }
    take(Linking.getLinkingURL() ?? '')
      .then(restoreInvitation)
      .catch(phone.reportError);
    const subscription = Linking.addEventListener('url', ({ url, nativeEvent }) => {
      // In a browser any window message repeats the page's address, and only those carry an event.
      if (!nativeEvent) take(url).catch(phone.reportError);
    });
    return () => subscription.remove();
  }, [app]);
}

/** Asks about a join link once the rider is signed in. */
export function RidersOverlay(): null {
  const app = useApp();
  const session = useSession();
  const open = useOpenScope();
  const answer = useEffectEvent(async (invitation: Invitation) => {
    const scopes = Object.values(session.scopes.store.getState().scopes);
    const joined = scopes.find(({ code }) => code === invitation.code);
    if (joined) {
      const action = { label: 'Open', onPress: () => open(joined) };
      app.notices.showNotice(`You are already in ${joined.name}.`, { action });
    } else await askToAccept(session, invitation, open);
    await app.dropInvitation();
  });

  const pending = useStore(app.store, (state) => state.invitation);
  useEffect(() => void (pending && answer(pending).catch(app.phone.reportError)), [pending, app]);
  return null;
}
