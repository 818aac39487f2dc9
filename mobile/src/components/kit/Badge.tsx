import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, typography, type ColorName } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'secondary' }: BadgeProps): ReactElement {
  return (
    <Row gap="xs" style={styles.badge}>
      {icon && <Icon name={icon} size={typography.tag.fontSize} color={color} />}
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.tag,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
});
