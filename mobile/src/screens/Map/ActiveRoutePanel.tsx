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
  /** Only the button that rides it, to stand in another row. */
  folded?: boolean;
}

interface ShownPanelProps {
  name: string;
  detail: string;
  /** What a tap on the name does. */
  action: { label: string; onPress: () => void };
  children: ReactNode;
}

/** Takes the route off the map unless it is being ridden, or else the collection. */
export function HideShownButton({
  route,
  captioned,
}: {
  route?: Route;
  captioned?: boolean;
}): ReactElement | null {
  const { activeRoute, collections } = useSession();
  const { collection } = useShownCollection();
  const hidesRoute = !useIsRiding() && !!route;
  if (!hidesRoute && !collection) return null;
  const hide = hidesRoute ? activeRoute.setActiveRoute : collections.showCollection;
  return (
    <RoundButton
      captioned={captioned}
      icon="eye-off"
      label={hidesRoute ? 'Hide route' : 'Hide collection'}
      onPress={() => hide(undefined)}
    />
  );
}

function ShownPanel({ name, detail, action, children }: ShownPanelProps): ReactElement {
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

function CollectionPanel(): ReactElement | null {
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
    >
      <HideShownButton />
    </ShownPanel>
  );
}

export function ActiveRoutePanel({ route, folded }: ActiveRoutePanelProps): ReactNode {
  const session = useSession();
  const navigation = useNavigation();
  const units = useUnits();
  const next = useNextRoute();
  const openCockpit = (): void => navigation.navigate('Navigation');
  const label = useIsNavigating() ? 'Back to navigation' : 'Back to the ride';
  if (useIsRiding()) {
    const back = { icon: 'navigate', label, onPress: openCockpit } as const;
    if (folded) return <RoundButton active {...back} />;
    return (
      <>
        <CollectionPanel />
        <Button {...back} />
      </>
    );
  }
  if (!route) return !folded && <CollectionPanel />;
  const navigate = (): Promise<void> =>
    (next ? session.onward.rideNext(next) : session.guidance.startNavigation(route)).then(
      openCockpit,
      session.notices.showFailure,
    );
  const ride = (
    <RoundButton
      active
      icon="navigate"
      label={next ? `Ride ${next.name}` : 'Navigate'}
      onPress={navigate}
    />
  );
  if (folded) return ride;
  return (
    <ShownPanel
      name={(next ?? route).name}
      detail={(next ? 'Next · ' : '') + formatDistance((next ?? route).distanceM, units)}
      action={{
        label: `Show all of ${route.name}`,
        onPress: () => session.map.focusHomeMap(fitLine(route.geometry, CONTROLS_PADDING)),
      }}
    >
      <HideShownButton route={route} />
      {ride}
    </ShownPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', padding: space.sm },
  name: { flex: 1, minHeight: sizes.control, justifyContent: 'center', paddingLeft: space.sm },
});
