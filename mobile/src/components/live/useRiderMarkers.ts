import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { presenceOf } from '@dustline/core/live/presence';
import { currentMessages } from '@dustline/core/live/quickMessages';
import { placedRiders } from '@dustline/core/live/roster';
import { memberOf } from '@dustline/core/live/scopes';
import { formatRiderState } from '@dustline/core/crew/gapWording';
import { useNow } from '../../hooks/useNow';
import { useActiveScopes, useShownCases } from '../../hooks/useScopes';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import { ROLE_TAGS } from './looks';
import { messageMarker, ownBadgeMarker, riderMarker, sosMarker } from './riderMarkers';

const CROWD_SIZE = 12;

/**
 * The riders and quick messages of one group or event, or of them all, and every open SOS.
 * `soughtId` is a rider who stays on the map however long they have been silent.
 */
export function useRiderMarkers(scopeId?: string, soughtId?: string): SceneMarker[] {
  const session = useSession();
  const now = useNow();
  const focused = useIsFocused();
  const riderId = useRider().id;
  const active = useActiveScopes();
  const scopes = useMemo(
    () => active.filter(({ id }) => id === (scopeId ?? id)),
    [active, scopeId],
  );
  const positions = useFeature('live', (state) => (focused ? state.positions : undefined));
  const messages = useFeature('quickMessages', (state) => state.messages);
  const cases = useShownCases();
  const ownBadge = scopes
    .map((scope) => ROLE_TAGS[memberOf(scope, riderId)?.role ?? 'member'])
    .find(Boolean);
  const fix = useFeature('position', (state) => (focused && ownBadge ? state.fix : undefined));

  return useMemo(() => {
    const riders = placedRiders(scopes, positions ?? {}).filter(
      ({ position: { userId, ts } }) =>
        userId !== riderId && (userId === soughtId || presenceOf(ts, now) !== 'hidden'),
    );
    return [
      ...riders.map(({ member, position }) =>
        riderMarker(member, position, {
          silent: presenceOf(position.ts, now) !== 'live',
          crowded: riders.length > CROWD_SIZE,
          sought: member.userId === soughtId,
          onPress() {
            const from = session.position.store.getState().fix;
            const state = formatRiderState(
              { position, aheadM: session.gaps.store.getState().aheadM[member.userId] },
              from,
              session.rider().units,
              session.phone.clock.now(),
            );
            session.notices.showNotice(`${member.displayName}\n${state}`);
          },
        }),
      ),
      ...currentMessages(messages).flatMap((message) =>
        message.position && scopes.some(({ id }) => id === message.scopeId)
          ? messageMarker(session, message, message.position)
          : [],
      ),
      ...cases.flatMap((sos) => (sos.place ? sosMarker(session, sos, sos.place) : [])),
      ...(fix && ownBadge ? [ownBadgeMarker(fix, ownBadge)] : []),
    ];
  }, [scopes, positions, riderId, soughtId, now, messages, cases, fix, ownBadge, session]);
}
