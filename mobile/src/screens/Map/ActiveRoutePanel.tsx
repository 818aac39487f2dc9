import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Panel } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { Touchable } from '../../components/kit/Touchable';
import { CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { sizes, space } from '../../config/theme';
import { useIsNavigating, useSession, useUnits } from '../../hooks/useSession';

interface ActiveRoutePanelProps {
  route?: Route;
  /** Only the buttons, to stand in another row. */
  folded?: boolean;
}

export function ActiveRoutePanel({ route, folded }: ActiveRoutePanelProps): ReactElement | null {
  const session = useSession();
  const navigation = useNavigation();
  const units = useUnits();
  const openCockpit = (): void => navigation.navigate('Navigation');
  if (useIsNavigating()) {
    const back = { icon: 'navigate', label: 'Back to navigation', onPress: openCockpit } as const;
    return folded ? <RoundButton active {...back} /> : <Button {...back} />;
  }
  if (!route) return null;
  const navigate = (): Promise<void> =>
    session.guidance.startNavigation(route).then(openCockpit, session.notices.showFailure);
  const buttons = (
    <>
      <RoundButton
        icon="eye-off"
        label="Hide route"
        onPress={() => session.activeRoute.setActiveRoute(undefined)}
      />
      <RoundButton active icon="navigate" label="Navigate" onPress={navigate} />
    </>
  );
  if (folded) return buttons;
  return (
    <Panel gap="sm" style={styles.panel}>
      <Touchable
        label={`Show all of ${route.name}`}
        onPress={() => session.map.focusHomeMap(fitLine(route.geometry, CONTROLS_PADDING))}
        style={styles.name}
      >
        <AppText variant="row" numberOfLines={1}>
          {route.name}
        </AppText>
        <AppText variant="ride" color="secondary">
          {formatDistance(route.distanceM, units)}
        </AppText>
      </Touchable>
      {buttons}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', padding: space.sm },
  name: { flex: 1, minHeight: sizes.control, justifyContent: 'center', paddingLeft: space.sm },
});
