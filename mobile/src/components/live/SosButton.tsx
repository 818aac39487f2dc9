import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { openCases, showCase, useSosPromptStore } from '../../stores/sosStore';
import { AppText } from '../kit/AppText';
import { HoldRing } from './sos/HoldRing';
import { useSosAudience } from './sos/useSosAudience';
import { useSosHold } from './sos/useSosHold';

interface SosButtonProps {
  /** Ignores short presses, which under a touch lock may be rain. */
  holdOnly?: boolean;
}

function openSosPage(): void {
  const own = openCases().find(({ mine }) => mine);
  if (own) showCase(own.id);
  else useSosPromptStore.setState({ briefing: true });
}

export function SosButton({ holdOnly }: SosButtonProps): ReactElement {
  const progress = useSosPromptStore((state) => state.holdProgress ?? 0);
  const audience = useSosAudience();
  return (
    <Pressable
      role="button"
      aria-label="SOS"
      accessibilityHint={
        audience ? `Hold for 3 seconds to alert ${audience}` : 'Nobody would receive it'
      }
      pressRetentionOffset={sizes.control}
      onPress={holdOnly ? undefined : openSosPage}
      {...useSosHold()}
      style={styles.button}
    >
      <HoldRing size={sizes.control + space.sm} progress={progress}>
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
