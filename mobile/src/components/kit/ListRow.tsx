import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, surfaces } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, InCard } from './Layout';
import { Touchable } from './Touchable';

/** By whether the row is checked. */
const END_ICONS = {
  true: { name: 'checkbox', color: 'accent' },
  false: { name: 'square-outline', color: 'quiet' },
  undefined: { name: 'chevron-forward', size: sizes.smallIcon, color: 'quiet' },
} as const;

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon, such as a thumbnail or an avatar. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Under the two lines, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
  /** Without a card of its own, as every row inside a card is. */
  bare?: boolean;
  danger?: boolean;
  /** Makes the row a switch, which ends in a tick. */
  checked?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  children,
  onPress,
  bare,
  danger,
  checked,
}: ListRowProps): ReactElement {
  const style = [styles.row, !use(InCard) && !bare && styles.card];
  const content = (
    <>
      {leading}
      {icon && (
        <View style={surfaces.tile}>
          <Icon name={icon} color={danger ? 'error' : 'highlight'} />
        </View>
      )}
      <Column grow gap="hair">
        <AppText variant="row" color={danger ? 'error' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon {...END_ICONS[`${checked}`]} />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingVertical: space.xs,
  },
  card: { ...surfaces.card, paddingVertical: space.md, paddingHorizontal: space.lg },
});
