import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const TONES = {
  info: { ground: 'raised', text: 'text', accent: 'highlight', icon: 'information-circle' },
  success: { ground: 'raised', text: 'text', accent: 'live', icon: 'checkmark-circle' },
  warning: { ground: 'warning', text: 'ink', accent: 'ink', icon: 'warning' },
  error: { ground: 'errorWash', text: 'text', accent: 'error', icon: 'alert-circle' },
} satisfies Record<string, Record<'ground' | 'text' | 'accent', ColorName> & { icon: IconName }>;

const ONE_LINE_LETTERS = 8;

interface BannerProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Takes the icon's room, so that the text keeps its own. */
  action?: { label: string; onPress: () => void };
  minHeight?: number;
}

/** A message that stays in the layout, with the one thing to do about it. */
export function Banner({
  text,
  tone = 'info',
  icon,
  action,
  minHeight = sizes.control,
}: BannerProps): ReactElement {
  const look = TONES[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      gap="sm"
      style={[styles.banner, { minHeight, backgroundColor: colors[look.ground] }]}
    >
      {!action && <Icon name={icon ?? look.icon} color={look.accent} />}
      <AppText variant="ride" color={look.text} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable {...action} style={styles.action}>
          <AppText variant="row" color={look.accent} centred tight>
            {action.label.length > ONE_LINE_LETTERS
              ? action.label.replace(' ', '\n')
              : action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    pointerEvents: 'auto',
  },
  text: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: sizes.control,
    minWidth: sizes.control,
    justifyContent: 'center',
  },
});
