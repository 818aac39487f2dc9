import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, peopleColors, radius, sizes, space } from '../../config/theme';

interface AvatarProps {
  name: string;
  size?: number;
  /** Shows the presence dot. */
  live?: boolean;
  greyed?: boolean;
}

const initialsOf = (name: string): string =>
  name
    .split(' ')
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

const colorOf = (name: string): string =>
  peopleColors[
    [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % peopleColors.length
  ];

export function Avatar({ name, size = sizes.avatar, live, greyed }: AvatarProps): ReactElement {
  const disc = {
    width: size,
    height: size,
    backgroundColor: greyed ? colors.quiet : colorOf(name),
  };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {initialsOf(name)}
      </Text>
      {live && <View style={styles.presence} />}
    </View>
  );
}

const ring = { borderRadius: radius.round, borderWidth: space.hair, borderColor: colors.ink };

const styles = StyleSheet.create({
  disc: { ...ring, alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fonts.heavy, color: colors.ink },
  presence: {
    ...ring,
    position: 'absolute',
    right: -space.hair,
    bottom: -space.hair,
    width: space.md,
    height: space.md,
    backgroundColor: colors.live,
  },
});
