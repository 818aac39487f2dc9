import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../../config/theme';
import { useFeature, useSession, type Session } from '../../../hooks/useSession';
import { AppText } from '../../kit/AppText';
import { HoldRing } from './HoldRing';
import { useSosAudience } from './useSosAudience';
import { useSosHold } from './useSosHold';

export const SOS_SIZE = sizes.control + space.sm;

interface SosHoldButtonProps {
  /** Ignores short presses, which under a touch lock may be rain. */
  holdOnly?: boolean;
  /** Another has taken its place. It stays mounted, so that a hold under way goes on. */
  hidden?: boolean;
}

function openSosPage(session: Session): void {
  const own = session.sos.openCases().find(({ mine }) => mine);
  if (own) session.sos.showCase(own.id);
  else session.sosPrompt.store.setState({ briefing: true });
}

export function SosHoldButton({ holdOnly, hidden }: SosHoldButtonProps): ReactElement {
  const session = useSession();
  const progress = useFeature('sosPrompt', (state) => state.holdProgress ?? 0);
  const audience = useSosAudience();
  return (
    <Pressable
      role="button"
      aria-label="SOS"
      aria-hidden={hidden}
      accessibilityHint={
        audience ? `Hold for 3 seconds to alert ${audience}` : 'Nobody would receive it'
      }
      pressRetentionOffset={sizes.control}
      onPress={holdOnly ? undefined : () => openSosPage(session)}
      {...useSosHold()}
      style={[styles.button, hidden && styles.hidden]}
    >
      <HoldRing size={SOS_SIZE} progress={progress}>
        <AppText variant="section" allowFontScaling={false} selectable={false}>
          SOS
        </AppText>
      </HoldRing>
      {!audience && (
        <AppText
          variant="tag"
          allowFontScaling={false}
          selectable={false}
          centred
          style={styles.alone}
        >
          No riders
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, backgroundColor: colors.sos },
  hidden: { opacity: 0, pointerEvents: 'none' },
  alone: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -space.hair,
    borderRadius: radius.tag,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
});
