import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatHeight } from '@dustline/core/text/units';
import { SyncBadge } from '../../components/account/SyncBadge';
import { Badge } from '../../components/kit/Badge';
import { Icon } from '../../components/kit/Icon';
import { ListRow, type ListRowProps } from '../../components/kit/ListRow';
import { RoutePackBadge } from '../../components/offline/PackBadge';
import { routeLook } from '../../components/route/LineThumbnail';
import { colors, radius, sizes, space } from '../../config/theme';
import { useSession, useUnits } from '../../hooks/useSession';
import type { Listed } from '../../stores/libraryStore';
import { deleteWithUndo } from './routeActions';

const renderDelete = (): ReactElement => (
  <View style={styles.deleting}>
    <Icon name="trash" />
  </View>
);

function useRouteLook(route: Listed<'route'>): ListRowProps {
  const units = useUnits();
  const climb = route.hasElevation ? ` · ${formatHeight(route.ascentM, units)} up` : '';
  const look = routeLook(route, units);
  return { ...look, detail: look.detail + climb };
}

interface RouteChoiceRowProps {
  route: Listed<'route'>;
  checked: boolean;
  onToggle: (ids: string[]) => void;
}

export const RouteChoiceRow = memo(function RouteChoiceRow({
  route,
  checked,
  onToggle,
}: RouteChoiceRowProps): ReactElement {
  return (
    <ListRow {...useRouteLook(route)} checked={checked} onPress={() => onToggle([route.id])} />
  );
});

export const RouteRow = memo(function RouteRow({
  route,
}: {
  route: Listed<'route'>;
}): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const look = useRouteLook(route);
  const swiping = useRef(false);
  const [failures, setFailures] = useState(0);
  const remove = (): void =>
    void deleteWithUndo(session, route).catch((error) => {
      session.notices.showFailure(error);
      swiping.current = false;
      setFailures(failures + 1);
    });
  return (
    <Swipeable
      // A row that could not be deleted slides back.
      key={failures}
      rightThreshold={2 * sizes.control}
      renderRightActions={renderDelete}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={remove}
    >
      <ListRow
        {...look}
        onPress={() => swiping.current || navigation.navigate('RouteDetail', { routeId: route.id })}
      >
        {route.hasFailedLeg && <Badge icon="warning" color="warning" label="Has an unrouted leg" />}
        <RoutePackBadge routeId={route.id} />
        <SyncBadge id={route.id} />
      </ListRow>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  deleting: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.sos,
  },
});
