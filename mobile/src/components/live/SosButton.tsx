import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useOverlayStore } from '../../hooks/useOverlays';
import { useAppFrame } from '../kit/AppFrame';
import { Column } from '../kit/Layout';
import { SosHoldButton } from './sos/SosHoldButton';

/** A map's SOS button. Whatever opens over the map shows it again on top. */
export function SosButton({ holdOnly }: { holdOnly?: boolean }): ReactElement {
  const place = useRef<View>(null);
  const focused = useIsFocused();
  const screen = useSafeAreaFrame();
  const app = useAppFrame();
  const top = useOverlayStore((state) => state.top);
  const overlays = useOverlayStore(({ dialogs, sheets, sosPages }) => dialogs + sheets + sosPages);
  useEffect(() => {
    let wanted = focused;
    if (app.view.current)
      place.current?.measureLayout(app.view.current, (x, y, width, height) => {
        if (wanted) useOverlayStore.setState({ sosFrame: { x, y, width, height } });
      });
    return () => void (wanted = false);
  }, [focused, overlays, screen, app, top]);
  useFocusEffect(useCallback(() => () => useOverlayStore.setState({ sosFrame: undefined }), []));
  return (
    <View ref={place} collapsable={false}>
      <SosHoldButton holdOnly={holdOnly} hidden={overlays > 0} />
    </View>
  );
}

/** The map's SOS button, in its own place but above the open dialogs. */
export function SosAboveDialogs(): ReactElement | null {
  const { sosFrame, dialogs, sosPages } = useOverlayStore();
  if (!sosFrame) return null;
  return (
    <Column style={{ position: 'absolute', top: sosFrame.y, left: sosFrame.x }}>
      <SosHoldButton hidden={dialogs === 0 || sosPages > 0} />
    </Column>
  );
}
