import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { QuickMessageButton } from '../../components/live/QuickMessageButton';
import { SosButton } from '../../components/live/SosButton';
import { LayerSheet } from '../../components/map/LayerSheet';
import { sizes, space } from '../../config/theme';
import { useOverlayStore } from '../../hooks/useOverlays';
import { useActiveScopes } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';
import { EndRideButton } from './EndRideButton';
import { REMOTE_BUTTONS, type RemoteButton } from './remote';
import { RideOptionsSheet } from './RideOptionsSheet';
import { UnlockButton } from './UnlockButton';
import type { CockpitView } from './useCockpitView';

const PAN_DEG = { up: 0, right: 90, down: 180, left: 270 };

/** The height of the buttons beside the rider, with the gap above them. */
export const FOOT_HEIGHT = 2 * (sizes.control + space.xs);

interface MapControlsProps {
  locked: boolean;
  onLock: (locked: boolean) => void;
  view: CockpitView;
  /** Of the open map. */
  height?: number;
  /** Takes the room above the buttons. */
  children: ReactNode;
}

/**
 * What floats round the edges of the open map. Under the touch lock that is only what must be held,
 * and a remote does the rest.
 */
export function MapControls({
  locked,
  onLock,
  view,
  height = Infinity,
  children,
}: MapControlsProps): ReactElement {
  const {
    myPlaces,
    notices,
    phone: { RemoteKeys },
  } = useSession();
  const [sheet, setSheet] = useState<'options' | 'remote' | 'layers'>();
  const optionsRemote = useRef<(button: RemoteButton) => void>(null);
  // A text field takes the keys away, so they are listened for afresh once it has gone.
  const hasDialog = useOverlayStore((state) => state.dialogs > 0);
  const hearsKeys = useIsFocused() && !hasDialog;
  const railButtons = Math.floor((height + space.xs) / (sizes.control + space.sm));
  const endIsInOptions = useActiveScopes().length > 0 && railButtons < 4;
  const mark = (): Promise<void> => myPlaces.markSpot().catch(notices.showFailure);

  function press(button: RemoteButton): void {
    if (button === 'mark') void mark();
    else if (button === 'back' && sheet) setSheet(undefined);
    else if (button === 'back') view.follow();
    else if (sheet === 'remote') optionsRemote.current?.(button);
    else if (button === 'select') setSheet('remote');
    else if (button === 'in' || button === 'out') view.zoom(button === 'in' ? 1 : -1);
    else view.pan(PAN_DEG[button]);
  }
  function onKey(code: string): boolean {
    const button = REMOTE_BUTTONS[code];
    if (button) press(button);
    return !!button;
  }

  return (
    <Row grow gap="sm" style={styles.frame}>
      <Column grow gap="xs">
        {children}
        <Row gap="xs" style={styles.foot}>
          {locked ? (
            <UnlockButton onUnlock={() => onLock(false)} />
          ) : (
            <>
              <Column gap="xs">
                <RoundButton repeats icon="add" label="Zoom in" onPress={() => view.zoom(1)} />
                <RoundButton repeats icon="remove" label="Zoom out" onPress={() => view.zoom(-1)} />
              </Column>
              <Column gap="xs">
                <RoundButton icon="bookmark" label="Mark this spot" onPress={mark} />
                {view.following ? (
                  <RoundButton
                    icon="lock-open"
                    label="Lock the screen"
                    onPress={() => onLock(true)}
                  />
                ) : (
                  <RoundButton active icon="locate" label="Re-centre" onPress={view.follow} />
                )}
              </Column>
            </>
          )}
        </Row>
      </Column>
      <Column gap="xs" style={styles.rail}>
        {!locked && (
          <Column gap="sm" style={railButtons < 3 && styles.abreast}>
            {!endIsInOptions && <EndRideButton />}
            <RoundButton
              icon="ellipsis-horizontal"
              label="Ride options"
              onPress={() => setSheet('options')}
            />
            <QuickMessageButton />
          </Column>
        )}
        <Column style={styles.sos}>
          <SosButton holdOnly={locked} />
        </Column>
      </Column>
      {hearsKeys && <RemoteKeys onKey={onKey} />}
      {sheet === 'layers' && <LayerSheet onClose={() => setSheet(undefined)} />}
      {sheet && sheet !== 'layers' && (
        <RideOptionsSheet
          byRemote={sheet === 'remote'}
          remote={optionsRemote}
          onLayers={() => setSheet('layers')}
          onClose={() => setSheet((open) => (open === 'layers' ? open : undefined))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'stretch', minHeight: 0 },
  // Beside the rider, where it hides neither them nor the road ahead.
  foot: { marginTop: 'auto' },
  abreast: { flexDirection: 'row' },
  // On a screen too short for them all, the rail overflows upward and SOS keeps its place.
  rail: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  sos: { flexGrow: 1, justifyContent: 'flex-end' },
});
