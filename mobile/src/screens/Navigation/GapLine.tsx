import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Layout';
import { colors, radius, sizes, space } from '../../config/theme';
import { useFeature } from '../../hooks/useSession';

/** How far back the tail is, in a group or an event. */
export function GapLine(): ReactElement | null {
  const line = useFeature(
    'gaps',
    useShallow((state) => state.line),
  );
  if (!line) return null;
  return (
    <Row
      gap="sm"
      accessible
      role="group"
      aria-label={line.text}
      style={[styles.strip, line.isWorrying && styles.worrying]}
    >
      <Icon
        name={line.isWorrying ? 'warning' : 'people'}
        size={sizes.smallIcon}
        color={line.isWorrying ? 'ink' : 'highlight'}
      />
      <AppText
        variant="row"
        color={line.isWorrying ? 'ink' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {line.text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.ink,
  },
  worrying: { backgroundColor: colors.warning },
  text: { flexShrink: 1 },
});
