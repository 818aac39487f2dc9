import { useState, type ReactElement } from 'react';
import { Column, Row } from '../../components/kit/Layout';
import { fitLine } from '../../components/map/cameras';
import { CoverageNotice } from '../../components/map/CoverageNotice';
import { LayerButton } from '../../components/map/LayerButton';
import { MapHeader } from '../../components/map/MapHeader';
import { MapOverlay } from '../../components/map/MapOverlay';
import { useEnlargedPreview } from '../../components/map/MapPreview';
import { RideMap } from '../../components/map/RideMap';
import { useControlsPadding } from '../../components/map/useSidePanel';
import { OfflineIndicator } from '../../components/offline/OfflineIndicator';
import { SosButton } from '../../components/live/SosButton';

/** A page's map preview, at full size and free to move. */
export function FullMapScreen(): ReactElement {
  const { title, fit, lines, markers } = useEnlargedPreview();
  const padding = useControlsPadding();
  const [camera] = useState(() => fitLine(fit, padding));
  return (
    <>
      <RideMap lines={lines} markers={markers} camera={camera} />
      <MapOverlay
        header={<MapHeader title={title} />}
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
