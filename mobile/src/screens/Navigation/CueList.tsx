import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { cueSheetOf, type Course, type Sign } from '@dustline/core/navigation/course';
import { signDetail, signTitle } from '@dustline/core/navigation/phrases';
import { formatDistance } from '@dustline/core/text/units';
import { SignSymbol } from '../../components/alerts/SignSymbol';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Icon, type IconName } from '../../components/kit/Icon';
import { Column, Row } from '../../components/kit/Layout';
import { colors, sizes, space, surfaces } from '../../config/theme';
import { useUnits } from '../../hooks/useSession';

const SAME_SPOT_M = 5;

interface CueRowProps {
  title: string;
  detail?: string;
  sign?: Sign;
  /** For a row that has no sign. */
  icon?: IconName;
  atM: number;
  /** From the row above. */
  afterM?: number;
}

const isWarning = (sign?: Sign): boolean =>
  sign?.kind === 'steep' ||
  sign?.kind === 'caution' ||
  sign?.kind === 'hazard' ||
  (sign?.kind === 'fuel' && !!sign.dryM);

function CueRow({
  title,
  detail,
  sign,
  icon = 'flag',
  atM,
  afterM = 0,
}: CueRowProps): ReactElement {
  const units = useUnits();
  return (
    <Row accessible style={styles.row}>
      <View style={[surfaces.tile, isWarning(sign) && styles.warning]}>
        {sign ? (
          <SignSymbol
            sign={sign}
            size={sizes.avatar}
            color={isWarning(sign) ? 'ink' : 'highlight'}
          />
        ) : (
          <Icon name={icon} />
        )}
      </View>
      <Column grow gap="hair">
        <AppText variant="section">{title}</AppText>
        {detail ? (
          <AppText variant="ride" color="secondary" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      <Column gap="hair" style={styles.distances}>
        <AppText variant="section">{formatDistance(atM, units)}</AppText>
        {afterM >= SAME_SPOT_M && (
          <AppText variant="ride" color="secondary">
            +{formatDistance(afterM, units)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

interface CueListProps {
  name: string;
  course: Course;
  hasGuide: boolean;
  /** Leaves out what lies behind a rider who is under way. */
  fromM?: number;
}

/** A ride as a roadbook: each sign with its running distance, and the distance from the last. */
export function CueList({ name, course, hasGuide, fromM = 0 }: CueListProps): ReactElement {
  const signs = useMemo(() => cueSheetOf(course), [course]).filter(({ atM }) => atM >= fromM);
  const afterM = (atM: number, index: number): number => atM - (signs[index - 1]?.atM ?? fromM);
  const { lengthM } = course.finder;
  return (
    <FlatList
      tabIndex={0}
      data={signs}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {!hasGuide && (
            <Banner text="Junctions are added once the server has matched this line to the map." />
          )}
          <CueRow
            title={fromM > 0 ? 'You are here' : 'Start'}
            icon={fromM > 0 ? 'navigate' : 'play'}
            detail={name}
            atM={fromM}
          />
        </>
      }
      renderItem={({ item, index }) => <SignRow sign={item} afterM={afterM(item.atM, index)} />}
      ListFooterComponent={
        <CueRow title="Finish" atM={lengthM} afterM={afterM(lengthM, signs.length)} />
      }
    />
  );
}

function SignRow({ sign, afterM }: { sign: Sign; afterM: number }): ReactElement {
  const detail = signDetail(sign, useUnits());
  return (
    <CueRow title={signTitle(sign)} detail={detail} sign={sign} atM={sign.atM} afterM={afterM} />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.divider },
  warning: { backgroundColor: colors.warning },
  distances: { alignItems: 'flex-end' },
});
