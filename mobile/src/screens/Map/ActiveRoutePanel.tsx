import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance } from '@dustline/core/text/units';
import { useNextRoute } from '../../components/collection/useNextRoute';
import { describeCollection } from '../../components/collection/wording';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Panel } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { Touchable } from '../../components/kit/Touchable';
import { CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { sizes, space } from '../../config/theme';
import { useIsNavigating, useIsRiding, useSession, useUnits } from '../../hooks/useSession';
import { useShownCollection } from './useShownCollection';

interface ActiveRoutePanelProps {
  route?: Route;
  /** Only the buttons, to stand in another row. */
  folded?: boolean;
}

interface ShownPanelProps {
  name: string;
  detail: string;
  /** What a tap on the name does. */
  action: { label: string; onPress: () => void };
  folded?: boolean;
  children: ReactNode;
}

function ShownPanel({ name, detail, action, folded, children }: ShownPanelProps): ReactNode {
  if (folded) return children;
  return (
    <Panel gap="sm" style={styles.panel}>
      <Touchable {...action} style={styles.name}>
        <AppText variant="row" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="ride" color="secondary" numberOfLines={1}>
          {detail}
        </AppText>
      </Touchable>
      {children}
    </Panel>
  );
}

function CollectionPanel({ folded }: Pick<ShownPanelProps, 'folded'>): ReactElement | null {
  const { showCollection } = useSession().collections;
  const navigation = useNavigation();
  const units = useUnits();
  const { collection, members } = useShownCollection();
  if (!collection) return null;
  const { id, name } = collection;
  const open = (): void => navigation.navigate('Collection', { collectionId: id });
  return (
    <ShownPanel
      name={name}
      detail={describeCollection(collection, members, units)}
      action={{ label: `Open ${name}`, onPress: open }}
      folded={folded}
    >
      <RoundButton
        icon="eye-off"
        label="Hide collection"
        onPress={() => showCollection(undefined)}
      />
    </ShownPanel>
  );
}

export function ActiveRoutePanel({ route, folded }: ActiveRoutePanelProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const units = useUnits();
  const next = useNextRoute();
  const openCockpit = (): void => navigation.navigate('Navigation');
  const label = useIsNavigating() ? 'Back to navigation' : 'Back to the ride';
  if (useIsRiding()) {
    const back = { icon: 'navigate', label, onPress: openCockpit } as const;
    return (
      <>
        <CollectionPanel folded={folded} />
        {folded ? <RoundButton active {...back} /> : <Button {...back} />}
      </>
    );
  }
  if (!route) return <CollectionPanel folded={folded} />;
  const navigate = (): Promise<void> =>
    (next ? session.onward.rideNext(next) : session.guidance.startNavigation(route)).then(
      openCockpit,
      session.notices.showFailure,
    );
  return (
    <ShownPanel
      name={(next ?? route).name}
      detail={(next ? 'Next · ' : '') + formatDistance((next ?? route).distanceM, units)}
      action={{
        label: `Show all of ${route.name}`,
        onPress: () => session.map.focusHomeMap(fitLine(route.geometry, CONTROLS_PADDING)),
      }}
      folded={folded}
    >
      <RoundButton
        icon="eye-off"
        label="Hide route"
        onPress={() => session.activeRoute.setActiveRoute(undefined)}
      />
      <RoundButton
        active
        icon="navigate"
        label={next ? `Ride ${next.name}` : 'Navigate'}
        onPress={navigate}
      />
    </ShownPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', padding: space.sm },
  name: { flex: 1, minHeight: sizes.control, justifyContent: 'center', paddingLeft: space.sm },
});
