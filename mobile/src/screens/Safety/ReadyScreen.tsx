import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Card, Row } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/kit/Screen';
import { PackSheet } from '../../components/offline/PackSheet';
import { sizes } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { useRider, useSession } from '../../hooks/useSession';
import { subjectOf } from '../../services/offline/packSubjects.service';
import type { PackSubject } from '../../stores/packStore';
import { useReadyChecks, type ReadyCheck } from './useReadyChecks';

const SAMPLE = 'This is how Dustline sounds. Ride safely.';
const VOICE_NOTES = {
  all: '',
  alerts: ' Your voice setting leaves turns unspoken.',
  off: ' Your voice setting is off, so nothing is spoken on a ride.',
};

function Checks({ checks }: { checks: ReadyCheck[] }): ReactElement {
  const { notices } = useSession();
  const failing = checks.filter(({ mend }) => mend).length;
  return (
    <>
      {failing > 0 ? (
        <Banner
          tone="warning"
          text={`${failing} ${failing === 1 ? 'thing' : 'things'} to look at before you go`}
        />
      ) : (
        <Banner tone="success" text="Every check has passed" />
      )}
      <Card gap="lg">
        {checks.map(({ mend, ...check }) => (
          <ListRow
            key={check.title}
            {...check}
            trailing={
              mend ? (
                <Row gap="hair">
                  <Icon name="warning" color="warning" />
                  <Icon name="chevron-forward" size={sizes.smallIcon} color="quiet" />
                </Row>
              ) : (
                <Icon name="checkmark-circle" color="live" />
              )
            }
            onPress={mend && (() => Promise.resolve(mend()).catch(notices.showFailure))}
          />
        ))}
      </Card>
    </>
  );
}

function SoundCheck(): ReactElement {
  const { phone, sos } = useSession();
  const { voice } = useRider();
  const app = useApp().store;
  // With the screen off no tick would come to end it.
  useEffect(() => app.subscribe(({ inFront }) => inFront || sos.endSirenTrial()), [app, sos]);
  function tryVoice(): void {
    phone.signals.stopSpeaking();
    void phone.signals.speak(SAMPLE);
  }
  return (
    <Card>
      <AppText variant="row">Can you hear it?</AppText>
      <AppText variant="caption">
        Try both with your helmet on and the engine running.{VOICE_NOTES[voice]}
      </AppText>
      <Row wrap>
        <Button grow tone="secondary" icon="volume-high" label="Voice" onPress={tryVoice} />
        <Button grow tone="secondary" icon="alarm" label="Siren" onPress={sos.trySiren} />
      </Row>
    </Card>
  );
}

export function ReadyScreen(): ReactElement {
  const [offered, setOffered] = useState<PackSubject>();
  const checks = useReadyChecks((route) => setOffered(subjectOf(route)));
  const close = (): void => setOffered(undefined);
  return (
    <Screen title="Ready to ride">
      {checks && <Checks checks={checks} />}
      {checks && <SoundCheck />}
      {offered && <PackSheet subject={offered} onClose={close} />}
    </Screen>
  );
}
