import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/kit/AppText';
import { Icon, type IconName } from '../components/kit/Icon';
import { Touchable } from '../components/kit/Touchable';
import { colors, radius, sizes, space } from '../config/theme';
import type { TabParams } from './screenParams';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Routes: 'trail-sign',
  Trips: 'speedometer',
  Riders: 'people',
  Profile: 'person-circle',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <BlurView tint="dark">
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, position) => {
          const active = position === state.index;
          const color = active ? 'highlight' : 'quiet';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              label={name}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && styles.activePill]}>
                <Icon name={TAB_ICONS[name as keyof TabParams]} color={color} />
              </View>
              <AppText variant="tag" color={color} numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.glass,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
  },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.hair,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: colors.accentWash },
});
