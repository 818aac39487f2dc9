import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isLastKnown } from '@dustline/core/navigation/destination';
import { signTitle } from '@dustline/core/navigation/phrases';
import { isRoadside, mayHideFuel } from '@dustline/core/route/fuelRange';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Layout';
import { colors, radius, sizes, space } from '../../config/theme';
import { useFeature, useUnits } from '../../hooks/useSession';
import { type GuidanceState } from '../../stores/guidanceStore';

function nextFuel({ journey, outlook, fuel, hasSoughtFuel }: GuidanceState, units: Units): string {
  const next = outlook?.fuel;
  if (next) return formatDistance(next.inM + next.thereM, units);
  if (!hasSoughtFuel) return 'Looking';
  return fuel && !mayHideFuel(fuel, journey?.route?.state.progressM) ? 'None' : 'No data';
}

export const StopsStrip = ({ children }: { children: ReactNode }): ReactElement => (
  <Row gap="xs" style={styles.strip}>
    {children}
  </Row>
);

/** How far it is to the next waypoint and the next fuel, or where a detour leads. */
export function NextStops({ stacked }: { stacked?: boolean }): ReactElement {
  const guidance = useFeature('guidance');
  const units = useUnits();
  const detour = guidance.journey?.detour;
  const { waypoint, fuel: nextPump, detourM, remainingM = 0 } = guidance.outlook ?? {};
  if (detour) {
    const next = guidance.journey?.waiting.at(-1);
    return (
      <StopsStrip>
        <Icon name="flag" size={sizes.smallIcon} color="live" />
        {detourM !== undefined && <AppText variant="row">{formatDistance(detourM, units)}</AppText>}
        <AppText variant="ride" numberOfLines={1} style={styles.name}>
          {isLastKnown(detour.to)
            ? `to where ${detour.to.name} was last seen`
            : `to ${detour.to.name}`}
          {next && `, then ${next.name}`}
        </AppText>
      </StopsStrip>
    );
  }
  const name = waypoint ? (waypoint.name ?? signTitle(waypoint)) : 'Finish';
  const distance = formatDistance(waypoint?.inM ?? remainingM, units);
  const fuel = nextFuel(guidance, units);
  const way = nextPump && !isRoadside(nextPump) ? ' by detour' : '';
  return (
    <Row style={[styles.strip, stacked && styles.stack]}>
      <Row
        grow={!stacked}
        gap="xs"
        accessible
        role="group"
        aria-label={`Next waypoint: ${name}, ${distance}`}
      >
        <Icon name={waypoint ? 'location' : 'flag'} size={sizes.smallIcon} color="highlight" />
        <AppText variant="row" allowFontScaling={false}>
          {distance}
        </AppText>
        {!stacked && (
          <AppText
            variant="ride"
            color="secondary"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
          >
            {name}
          </AppText>
        )}
      </Row>
      <Row gap="xs" accessible role="group" aria-label={`Next fuel: ${fuel}${way}`}>
        <Icon name="fuel" size={sizes.smallIcon} color="highlight" />
        <AppText variant="row" allowFontScaling={false}>
          {stacked ? fuel : fuel + way}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  stack: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: 0,
    paddingVertical: space.hair,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
  name: { flex: 1 },
});
