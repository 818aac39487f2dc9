import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import type { Invitation } from '@dustline/core/text/invitation';
import { useStage } from '../../navigation/useStage';
import { phone } from '../../platform/phone';
import {
  dropInvitation,
  holdInvitation,
  restoreInvitation,
} from '../../services/riders/invitation.service';
import { useInvitationStore } from '../../stores/invitationStore';
import { showNotice } from '../../stores/noticeStore';
import { useRidersStore } from '../../stores/ridersStore';
import { askToAccept } from './joinQuestions';
import { useOpenScope } from './useOpenScope';

/** Takes join links at any stage, and asks about them once the rider is signed in. */
export function RidersOverlay(): null {
  useEffect(() => {
    const { reportError } = phone();
    holdInvitation(Linking.getLinkingURL() ?? '')
      .then(restoreInvitation)
      .catch(reportError);
    const subscription = Linking.addEventListener('url', ({ url, nativeEvent }) => {
      // In a browser any window message repeats the page's address, and only those carry an event.
      if (!nativeEvent) holdInvitation(url).catch(reportError);
    });
    return () => subscription.remove();
  }, []);

  const open = useOpenScope();
  const answer = useEffectEvent(async (invitation: Invitation) => {
    const scopes = Object.values(useRidersStore.getState().scopes);
    const joined = scopes.find(({ code }) => code === invitation.code);
    if (joined) {
      const action = { label: 'Open', onPress: () => open(joined) };
      showNotice(`You are already in ${joined.name}.`, { action });
    } else await askToAccept(invitation, open);
    await dropInvitation();
  });
  const pending = useInvitationStore((state) => state.pending);
  const riding = useStage() === 'riding';
  useEffect(() => {
    if (pending && riding) answer(pending).catch(phone().reportError);
  }, [pending, riding]);
  return null;
}
