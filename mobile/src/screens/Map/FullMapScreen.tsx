import { useState, type ReactElement } from 'react';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { CONTROLS_PADDING, fitLine } from '../../components/map/cameras';
import { CoverageNotice } from '../../components/map/CoverageNotice';
import { LayerButton } from '../../components/map/LayerButton';
import { MapOverlay, MapTitle, TitleCapsule } from '../../components/map/MapOverlay';
import { useEnlargedPreview } from '../../components/map/MapPreview';
import { RideMap } from '../../components/map/RideMap';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { SosButton } from '../../components/live/SosButton';
import type { ScreenProps } from '../../navigation/screenParams';

/** A page's map preview, at full size and free to move. */
export function FullMapScreen({ navigation }: ScreenProps<'FullMap'>): ReactElement {
  const { title, fit, lines, markers } = useEnlargedPreview();
  const [camera] = useState(() => fitLine(fit, CONTROLS_PADDING));
  return (
    <>
      <RideMap lines={lines} markers={markers} camera={camera} />
      <MapOverlay
        header={
          <>
            <RoundButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
            <TitleCapsule>
              <MapTitle>{title}</MapTitle>
            </TitleCapsule>
          </>
        }
        notices={
          <>
            <OfflineIndicator />
            <CoverageNotice />
          </>
        }
        controls={<LayerButton />}
      >
        <Row>
          <Column grow />
          <SosButton />
        </Row>
      </MapOverlay>
    </>
  );
}
