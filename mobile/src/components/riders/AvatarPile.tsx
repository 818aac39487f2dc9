import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Membership } from '@dustline/core/schemas/scope';
import { space } from '../../config/theme';
import { AppText } from '../kit/AppText';
import { Avatar } from '../kit/Avatar';

interface AvatarPileProps {
  members: readonly Membership[];
  /** The members who get a presence dot. */
  live: readonly Membership[];
}

const SHOWN = 5;

export function AvatarPile({ members, live }: AvatarPileProps): ReactElement {
  return (
    <View aria-hidden style={styles.pile}>
      {members.slice(0, SHOWN).map((member, place) => (
        <View key={member.userId} style={[styles.overlapping, { zIndex: SHOWN - place }]}>
          <Avatar name={member.displayName} live={live.includes(member)} />
        </View>
      ))}
      {members.length > SHOWN && (
        <AppText variant="chip" color="secondary" style={styles.more}>
          +{members.length - SHOWN}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pile: { flexDirection: 'row', alignItems: 'center' },
  overlapping: { marginRight: -(space.xs + space.hair) },
  more: { marginLeft: space.md },
});
