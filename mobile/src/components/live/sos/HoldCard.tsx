import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SOS_HOLD_MS } from '@dustline/core/live/sos';
import { SOS_DISCLAIMER } from '@dustline/core/live/sosWording';
import { SECOND_MS } from '@dustline/core/time';
import { colors, sizes, space, surfaces } from '../../../config/theme';
import { useFeature } from '../../../hooks/useSession';
import { AppText } from '../../kit/AppText';
import { HoldRing } from './HoldRing';
import { useSosAudience } from './useSosAudience';

// A tap, or a drop of rain, is over before this much of the hold.
const SHOWN_FROM = 0.08;

/** The count of a hold, drawn large, since the glove hides the button's own ring. */
export function HoldCard(): ReactElement | null {
  const progress = useFeature('sosPrompt', (state) => state.holdProgress ?? 0);
  const audience = useSosAudience();
  if (progress < SHOWN_FROM) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={styles.card}>
        <HoldRing size={sizes.emblem} progress={progress}>
          <AppText variant="rideFigure">
            {Math.ceil(((1 - progress) * SOS_HOLD_MS) / SECOND_MS)}
          </AppText>
        </HoldRing>
        <AppText variant="heading" centred>
          Keep holding for SOS
        </AppText>
        <AppText variant="row" centred>
          {audience ? `It goes to ${audience}` : 'Nobody would receive it'}
        </AppText>
        <AppText variant="ride" centred>
          {SOS_DISCLAIMER}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  card: {
    ...surfaces.card,
    width: '100%',
    maxWidth: sizes.dialog,
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    backgroundColor: colors.sos,
  },
});
