import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@dustline/mobile/src/components/kit/AppText';
import { Icon } from '@dustline/mobile/src/components/kit/Icon';
import { Touchable } from '@dustline/mobile/src/components/kit/Touchable';
import { colors, sizes, space } from '@dustline/mobile/src/config/theme';
import { SessionContext } from '@dustline/mobile/src/hooks/useSession';
import { useMails } from './useMails';

const LABEL = 'Inbox and GPS';

/** Opens the panel on a narrow window. Until sign-in it also shows the mail with the code. */
export function PanelBar({ open, onPress }: { open: boolean; onPress: () => void }): ReactElement {
  const [latest] = useMails();
  const isSignedIn = !!use(SessionContext);
  return (
    <Touchable label={LABEL} aria-expanded={open} onPress={onPress} style={styles.bar}>
      <Icon name={open ? 'chevron-down' : 'chevron-up'} size={sizes.smallIcon} color="highlight" />
      <AppText variant="chip" color="highlight">
        {LABEL}
      </AppText>
      <AppText variant="caption" numberOfLines={2} style={styles.mail}>
        {!isSignedIn && latest?.subject}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.raised,
  },
  mail: { flex: 1, textAlign: 'right' },
});
