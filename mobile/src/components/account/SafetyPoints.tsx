import type { ReactElement } from 'react';
import { SAFETY_NOTE } from '../../config/brand';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';

export function SafetyPoints(): ReactElement {
  return (
    <>
      <AppText variant="ride" color="secondary">
        {SAFETY_NOTE}
      </AppText>
      <Card gap="lg">
        <ListRow
          icon="eye"
          title="Trust the ground"
          detail="Maps can be wrong. A track may be closed, washed out or beyond you. Signs and local law come first."
        />
        <ListRow
          icon="medkit"
          title="SOS is not 112 or 911"
          detail="It alerts riders in your groups and live events, mails your confirmed contacts, and needs a data signal. A closed app receives no alert."
        />
        <ListRow
          icon="battery-half"
          title="Plan for a dead phone"
          detail="Carry water, tools and a way to call for help, and tell someone your route."
        />
      </Card>
    </>
  );
}
