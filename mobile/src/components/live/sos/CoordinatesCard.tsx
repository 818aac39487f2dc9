import type { ReactElement } from 'react';
import type { SosPlace } from '@dustline/core/live/sos';
import { formatAge, formatHemispheres } from '@dustline/core/live/whereabouts';
import { usePhone } from '../../../hooks/useApp';
import { useNow } from '../../../hooks/useNow';
import { AppText } from '../../kit/AppText';
import { Card, Column, Row } from '../../kit/Layout';
import { RoundButton } from '../../kit/RoundButton';
import { geoLink } from '@dustline/core/text/coordinates';

interface CoordinatesCardProps {
  /** The rider who is there. */
  name: string;
  place?: SosPlace;
}

/** Large enough to read out to a rescue service. */
export function CoordinatesCard({ name, place }: CoordinatesCardProps): ReactElement {
  const phone = usePhone();
  const now = useNow();
  if (!place) {
    return (
      <Card gap="xs">
        <AppText variant="heading">No position yet</AppText>
        <AppText variant="ride" color="secondary">
          It appears here as soon as the phone has a GPS fix.
        </AppText>
      </Card>
    );
  }
  const [lat, lon] = formatHemispheres(place);
  const age = `Position taken ${formatAge(now - place.t)}`;
  const share = (): void => {
    phone.exchange
      .shareText(`${name} is at ${lat}, ${lon}. ${age}. ${geoLink(place)}`)
      .catch(phone.reportError);
  };
  return (
    <Card gap="xs">
      <Row>
        <Column grow gap="hair">
          <AppText variant="rideFigure" allowFontScaling={false}>
            {lat}
          </AppText>
          <AppText variant="rideFigure" allowFontScaling={false}>
            {lon}
          </AppText>
        </Column>
        <RoundButton icon="share-outline" label="Share position" onPress={share} />
      </Row>
      <AppText variant="ride" color="secondary">
        {age}
      </AppText>
    </Card>
  );
}
