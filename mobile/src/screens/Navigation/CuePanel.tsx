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

const SYMBOL_SIZE = 2 * sizes.largeIcon;

interface CueSymbolProps {
  instruction: Instruction;
  /** The compass direction of the top of the screen. */
  upDeg: number;
  at?: LatLon;
  color: ColorName;
}

function CueSymbol({ instruction, upDeg, at, color }: CueSymbolProps): ReactElement {
  const look = { size: SYMBOL_SIZE, color };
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
export function CuePanel(): ReactElement | null {
  const guidance = { ...useFeature('guidance'), route: useFollowedRoute() };
  const units = useUnits();
  const isAlarm = useFeature('alerts', (alerts) => mostUrgent(alerts)?.kind === 'off-route');
  const { journey, outlook, northUp } = guidance;
  if (!journey || !outlook) return null;

  const { instruction } = outlook;
  const { figure, title, detail } = cueWording(instruction, guidance, units);
  const color = isAlarm ? 'ink' : 'text';
  return (
    <Panel
      role="region"
      aria-label="Next cue"
      gap="xs"
      style={[styles.panel, isAlarm && styles.alarm]}
    >
      <Row role={isAlarm ? 'alert' : undefined} style={styles.cue}>
        <CueSymbol
          instruction={instruction}
          at={journey.fix}
          upDeg={northUp ? 0 : (journey.motion.headingDeg ?? 0)}
          color={isAlarm ? 'ink' : 'highlight'}
        />
        <View style={styles.words}>
          {figure && (
            <AppText variant="cueFigure" color={color} numberOfLines={1}>
              {figure.value}
              <AppText variant="heading" color={color}>{` ${figure.unit}`}</AppText>
            </AppText>
          )}
          <AppText variant={figure ? 'heading' : 'figure'} color={color} numberOfLines={1}>
            {title}
          </AppText>
          {detail && (
            <AppText variant="ride" color={isAlarm ? 'ink' : 'secondary'} numberOfLines={1}>
              {detail}
            </AppText>
          )}
        </View>
      </Row>
      <NextStops />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.sm, paddingTop: space.xs },
  alarm: { backgroundColor: colors.warning, borderColor: colors.ink },
  // As tall with a road's name as without, so that the map does not jump from cue to cue.
  cue: { minHeight: sizes.emblem + space.sm, paddingLeft: space.xs },
  words: { flex: 1 },
});
