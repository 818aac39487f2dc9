import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLon } from '@dustline/core/geo/point';
import type { Instruction } from '@dustline/core/navigation/outlook';
import { keepsLeft } from '@dustline/core/navigation/trafficSide';
import { TurnArrow } from '../../components/alerts/TurnArrow';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Panel, Row } from '../../components/kit/Layout';
import { colors, sizes, space, type ColorName } from '../../config/theme';
import { useFollowedRoute } from '../../hooks/useRoutes';
import { useFeature, useUnits } from '../../hooks/useSession';
import { mostUrgent } from '../../stores/alertStore';
import { cueWording } from './cueWording';
import { NextStops } from './NextStops';

const SYMBOL_SIZES = { full: 2 * sizes.largeIcon, compact: sizes.control + space.xs };

interface CueSymbolProps {
  instruction: Instruction;
  /** The compass direction of the top of the screen. */
  upDeg: number;
  at?: LatLon;
  color: ColorName;
  size: number;
}

function CueSymbol({ instruction, upDeg, at, ...look }: CueSymbolProps): ReactElement {
  switch (instruction.kind) {
    case 'waiting':
      return <Icon name="locate" {...look} />;
    case 'arrived':
      return <Icon name="flag" {...look} />;
    case 'wrong-way':
      return <TurnArrow turn="u-turn" clockwise={at && keepsLeft(at)} {...look} />;
    case 'follow':
      return <TurnArrow turn="straight" {...look} />;
    case 'turn':
      return <TurnArrow {...instruction} {...look} />;
    default:
      return <TurnArrow turn="straight" turnedDeg={instruction.bearingDeg - upDeg} {...look} />;
  }
}

/** The one thing to do next, large enough for half a second's glance. */
export function CuePanel({ compact }: { compact: boolean }): ReactElement | null {
  const guidance = { ...useFeature('guidance'), route: useFollowedRoute() };
  const units = useUnits();
  const isAlarm = useFeature('alerts', (alerts) => mostUrgent(alerts)?.kind === 'off-route');
  const { journey, outlook, northUp } = guidance;
  if (!journey || !outlook) return null;

  const { instruction } = outlook;
  const { figure, title, detail } = cueWording(instruction, guidance, units);
  const color = isAlarm ? 'ink' : 'text';
  const hasStopsBeside = compact && !!figure && !journey.detour;
  return (
    <Panel
      role="region"
      aria-label="Next cue"
      gap="xs"
      style={[styles.panel, compact && styles.compact, isAlarm && styles.alarm]}
    >
      <Row
        role={isAlarm ? 'alert' : undefined}
        gap={compact ? 'sm' : 'md'}
        style={[!compact && styles.cue, (!compact || !!figure) && styles.threeLines]}
      >
        <CueSymbol
          instruction={instruction}
          at={journey.fix}
          upDeg={northUp ? 0 : (journey.motion.headingDeg ?? 0)}
          color={isAlarm ? 'ink' : 'highlight'}
          size={SYMBOL_SIZES[compact ? 'compact' : 'full']}
        />
        <View style={styles.words}>
          {figure && (
            <Row gap="xs" style={styles.distances}>
              <AppText variant="cueFigure" color={color} numberOfLines={1}>
                {figure.value}
                <AppText variant="heading" color={color}>{` ${figure.unit}`}</AppText>
              </AppText>
              {hasStopsBeside && <NextStops stacked />}
            </Row>
          )}
          <AppText
            variant={figure ? 'heading' : 'figure'}
            color={color}
            numberOfLines={1}
            allowFontScaling={!!figure}
          >
            {title}
          </AppText>
          {detail && (
            <AppText variant="ride" color={isAlarm ? 'ink' : 'secondary'} numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
      </Row>
      {!hasStopsBeside && <NextStops />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.sm, paddingTop: space.xs },
  compact: { minHeight: sizes.shortCue, paddingBottom: space.xs, justifyContent: 'center' },
  alarm: { backgroundColor: colors.warning, borderColor: colors.ink },
  cue: { paddingLeft: space.xs },
  // As tall with a road's name as without, so that the map does not jump from cue to cue.
  threeLines: { minHeight: sizes.emblem + space.sm },
  distances: { justifyContent: 'space-between' },
  words: { flex: 1 },
});
