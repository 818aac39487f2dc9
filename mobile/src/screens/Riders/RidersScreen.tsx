import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/kit/Chips';
import { Screen } from '../../components/kit/Screen';
import { space } from '../../config/theme';
import type { TabParams } from '../../navigation/screenParams';
import { CommunityList } from './community/CommunityList';
import { EventList } from './events/EventList';
import { GroupList } from './groups/GroupList';

const SECTIONS = [
  { value: 'groups', label: 'Groups' },
  { value: 'events', label: 'Events' },
  { value: 'community', label: 'Community' },
] as const;

const LISTS = { groups: GroupList, events: EventList, community: CommunityList };

export function RidersScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Riders'>): ReactElement {
  const section = route.params?.section ?? 'groups';
  const List = LISTS[section];
  return (
    <Screen kind="tab" title="Riders" scrolls={false}>
      <View style={styles.sections}>
        <Chips
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
      </View>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
