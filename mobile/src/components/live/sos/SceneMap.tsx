import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SosCase, SosPlace } from '@dustline/core/live/sos';
import { radius, sizes } from '../../../config/theme';
import { useSession } from '../../../hooks/useSession';
import { closeUp } from '../../map/cameras';
import { RideMap } from '../../map/RideMap';
import { sosMarker } from '../riderMarkers';

/** The roads round a rider who needs help, in whatever room the page has left. */
export function SceneMap({ sos, place }: { sos: SosCase; place: SosPlace }): ReactElement {
  const session = useSession();
  const camera = useMemo(() => closeUp(place), [place]);
  return (
    <View aria-hidden style={styles.frame}>
      <RideMap preview camera={camera} markers={[sosMarker(session, sos, place)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: sizes.chart,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
