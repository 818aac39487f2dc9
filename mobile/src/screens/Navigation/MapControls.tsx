import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { LayerButton } from '../../components/map/LayerButton';
import { RecentrePill } from '../../components/map/MapOverlay';
import type { FollowCamera } from '../../components/map/useFollowCamera';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { RecordButton } from '../../components/recording/RecordButton';
import { QuickMessageButton } from '../../components/together/QuickMessageButton';
import { SharingIndicator } from '../../components/together/SharingIndicator';
import { SosButton } from '../../components/together/SosButton';
import { endNavigation } from '../../services/guidance.service';
import { RideNotices } from './RideNotices';
import { RideOptionsSheet } from './RideOptionsSheet';
import { UnlockButton } from './UnlockButton';

interface MapControlsProps {
  locked: boolean;
  onLock: (locked: boolean) => void;
  view: Pick<FollowCamera, 'following' | 'follow'>;
}

/** What floats round the edges of the open map. Under the touch lock, only what must be held. */
export function MapControls({ locked, onLock, view }: MapControlsProps): ReactElement {
  const [optionsOpen, setOptionsOpen] = useState(false);
  return (
    <Row grow gap="sm" style={styles.frame}>
      <Column grow gap="xs">
        <Row gap="sm" style={styles.foot}>
          <Column gap="xs" style={styles.corner}>
            {locked ? (
              <UnlockButton onUnlock={() => onLock(false)} />
            ) : (
              <>
                {view.following ? <LayerButton /> : <RecentrePill view={view} />}
                <RoundButton
                  icon="lock-open"
                  label="Lock the screen"
                  onPress={() => onLock(true)}
                />
                <RecordButton />
              </>
            )}
          </Column>
          <Column grow gap="xs">
            <OfflineIndicator />
            <SharingIndicator compact />
          </Column>
        </Row>
        <RideNotices />
      </Column>
      <Column gap="xs" style={styles.rail}>
        {!locked && (
          <>
            <RoundButton icon="close" label="End navigation" onPress={endNavigation} />
            <RoundButton
              icon="ellipsis-horizontal"
              label="Ride options"
              onPress={() => setOptionsOpen(true)}
            />
            <QuickMessageButton />
          </>
        )}
        <Column grow />
        <SosButton holdOnly={locked} />
      </Column>
      {optionsOpen && <RideOptionsSheet onClose={() => setOptionsOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'stretch', minHeight: 0 },
  // Behind the rider, where it hides only road that has been ridden.
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'flex-end' },
  corner: { alignItems: 'flex-start' },
  // On a screen too short for them all, the rail overflows upward and SOS keeps its place.
  rail: { alignItems: 'flex-end', justifyContent: 'flex-end' },
});
