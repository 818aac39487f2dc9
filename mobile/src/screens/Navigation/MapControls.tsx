import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { LayerButton } from '../../components/map/LayerButton';
import { RecentrePill } from '../../components/map/MapOverlay';
import type { FollowCamera } from '../../components/map/useFollowCamera';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { RecordButton } from '../../components/recording/RecordButton';
import { QuickMessageButton } from '../../components/live/QuickMessageButton';
import { SosButton } from '../../components/live/SosButton';
import { sizes, space } from '../../config/theme';
import { useSession } from '../../hooks/useSession';
import { holdToAct } from './holdToAct';
import { RideNotices } from './RideNotices';
import { RideOffers } from './RideOffers';
import { RideOptionsSheet } from './RideOptionsSheet';
import { UnlockButton } from './UnlockButton';

interface MapControlsProps {
  locked: boolean;
  onLock: (locked: boolean) => void;
  view: Pick<FollowCamera, 'following' | 'follow'>;
  /** Of the open map. */
  height?: number;
}

/** What floats round the edges of the open map. Under the touch lock, only what must be held. */
export function MapControls({
  locked,
  onLock,
  view,
  height = Infinity,
}: MapControlsProps): ReactElement {
  const session = useSession();
  const [optionsOpen, setOptionsOpen] = useState(false);
  const railButtons = Math.floor((height + space.xs) / (sizes.control + space.sm));
  const cramped = railButtons < 4;
  return (
    <Row grow gap="sm" style={styles.frame}>
      <Column grow gap="xs">
        <Column gap="xs" style={styles.foot}>
          {locked ? (
            <UnlockButton onUnlock={() => onLock(false)} />
          ) : (
            <>
              <Row gap="xs">
                <RoundButton
                  icon="bookmark"
                  label="Mark this spot"
                  onPress={() => session.myPlaces.markSpot().catch(session.notices.showFailure)}
                />
                <RecordButton />
              </Row>
              <Row gap="xs">
                <RoundButton
                  icon="lock-open"
                  label="Lock the screen"
                  onPress={() => onLock(true)}
                />
                {cramped && <QuickMessageButton />}
                {view.following && !cramped && <LayerButton />}
                <RecentrePill view={view} />
              </Row>
            </>
          )}
        </Column>
        {!locked && <RideOffers />}
        <RideNotices />
        <OfflineIndicator />
      </Column>
      <Column gap="xs" style={styles.rail}>
        {!locked && (
          <Column gap="sm" style={railButtons < 3 && styles.abreast}>
            <RoundButton
              icon="close"
              label="End navigation"
              onPress={() => session.notices.showNotice('Hold the button to end navigation')}
              {...holdToAct(session, session.guidance.endNavigation)}
            />
            <RoundButton
              icon="ellipsis-horizontal"
              label="Ride options"
              onPress={() => setOptionsOpen(true)}
            />
            {!cramped && <QuickMessageButton />}
          </Column>
        )}
        <Column style={styles.sos}>
          <SosButton holdOnly={locked} />
        </Column>
      </Column>
      {optionsOpen && <RideOptionsSheet onClose={() => setOptionsOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'stretch', minHeight: 0 },
  // Behind the rider, where it hides only road that has been ridden.
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'flex-start' },
  abreast: { flexDirection: 'row' },
  // On a screen too short for them all, the rail overflows upward and SOS keeps its place.
  rail: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  sos: { flexGrow: 1, justifyContent: 'flex-end' },
});
