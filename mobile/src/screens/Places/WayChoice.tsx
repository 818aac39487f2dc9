import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LINK_M, shortfallM } from '@dustline/core/planner/plannedLine';
import type { WayTo } from '@dustline/core/planner/waysTo';
import type { Caution } from '@dustline/core/schemas/guide';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance, formatDuration } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Row } from '../../components/kit/Layout';
import { Touchable } from '../../components/kit/Touchable';
import { colors, radius, space } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';

const CAUTION_NOTES: Partial<Record<Caution['kind'], string>> = {
  toll: 'Has a toll.',
  ferry: 'Takes a ferry.',
  gate: 'Passes a gate.',
  ford: 'Crosses a ford.',
  permit: 'May need a permit.',
  seasonal: 'Closed at times.',
};

const AVOIDED = { toll: 'tolls', motorway: 'motorways', ferry: 'ferries' };

interface WayChoiceProps {
  ways: WayTo[];
  chosen: WayTo;
  onChange: (style: WayTo['style']) => void;
  /** Why there is only one way, if there is. */
  whyOne: string;
}

function surfaceOf({ style, dirtM, unratedM }: WayTo, units: Units): string {
  if (style === 'dirt' && unratedM > dirtM)
    return `${formatDistance(dirtM + unratedM, units)} dirt or lanes`;
  return dirtM > 0 ? `${formatDistance(dirtM, units)} dirt` : 'No mapped dirt';
}

function notesOn({ line: { waypoints, geometry, guide, options } }: WayTo, units: Units): string[] {
  const shortM = shortfallM(waypoints[1], geometry);
  const cautions = new Set(guide?.cautions.flatMap(({ kind }) => CAUTION_NOTES[kind] ?? []));
  return [
    ...(shortM > LINK_M ? [`The way ends ${formatDistance(shortM, units)} short.`] : []),
    ...(options?.avoid
      ? [`Avoids ${options.avoid.map((kind) => AVOIDED[kind]).join(', ')} where it can.`]
      : []),
    ...cautions,
  ];
}

export function WayChoice({ ways, chosen, onChange, whyOne }: WayChoiceProps): ReactElement {
  const units = useUnits();
  const notes = notesOn(chosen, units)
    .concat(ways.length === 1 ? whyOne : [])
    .join(' ');
  return (
    <>
      <Row role="radiogroup" aria-label="Way" gap="sm" style={styles.ways}>
        {ways.map((way) => {
          const isChosen = way === chosen;
          const lines = [
            `${way.style === 'quick' ? 'Quick' : 'Dirt'} · ${formatDistance(way.line.distanceM, units)}`,
            formatDuration(way.durationS),
            surfaceOf(way, units),
          ];
          return (
            <Touchable
              key={way.style}
              role="radio"
              aria-checked={isChosen}
              label={lines.join(', ')}
              onPress={() => onChange(way.style)}
              style={[styles.way, isChosen && styles.chosen]}
            >
              <AppText variant="chip" color={isChosen ? 'highlight' : 'secondary'}>
                {lines[0]}
              </AppText>
              <AppText variant="heading">{lines[1]}</AppText>
              <AppText variant="caption">{lines[2]}</AppText>
            </Touchable>
          );
        })}
      </Row>
      {notes ? <AppText variant="caption">{notes}</AppText> : null}
    </>
  );
}

const styles = StyleSheet.create({
  ways: { alignItems: 'stretch' },
  way: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: space.hair,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.accent },
});
