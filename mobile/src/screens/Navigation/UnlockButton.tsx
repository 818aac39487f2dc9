import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { colors, radius, sizes, space } from '../../config/theme';
import { useSession } from '../../hooks/useSession';
import { holdToAct } from './holdToAct';

export function UnlockButton({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const session = useSession();
  return (
    <Touchable
      label="Hold to unlock"
      onPress={() => {}}
      {...holdToAct(session, onUnlock)}
      style={styles.button}
    >
      <Icon name="lock-closed" color="ink" />
      <AppText variant="row" color="ink" selectable={false}>
        {'Hold to\nunlock'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
