import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { hasSequel } from '@dustline/core/navigation/detours';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import type { IconName } from '../../components/kit/Icon';
import { Column, Row } from '../../components/kit/Layout';
import { Sheet } from '../../components/kit/Sheet';
import { SharingIndicator } from '../../components/live/SharingIndicator';
import { useAction } from '../../hooks/useAction';
import { chooseNorthUp } from '../../services/guidance/guidance.service';
import {
  cancelDetour,
  detourToFuel,
  detourToSkipped,
  detourToStart,
  detourToTarmac,
} from '../../services/guidance/detours.service';
import { updateProfile } from '../../services/account/profile.service';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { useRider } from '../../stores/sessionStore';
import { showFailure } from '../../utils/errors';

const VOICES = {
  all: { label: 'Voice: all', icon: 'volume-high', next: 'alerts' },
  alerts: { label: 'Voice: alerts', icon: 'volume-low', next: 'off' },
  off: { label: 'Voice: off', icon: 'volume-mute', next: 'all' },
} as const;

export function RideOptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const voice = VOICES[useRider().voice];
  const northUp = useGuidanceStore((state) => state.northUp);
  const wayProblem = useGuidanceStore((state) => state.wayProblem);
  const canCancel = useGuidanceStore(({ journey }) => !!journey && hasSequel(journey));
  const canRestart = useGuidanceStore(
    ({ journey }) => !!journey?.route && journey.detour?.to.purpose !== 'start',
  );
  const hasSkipped = useGuidanceStore(
    ({ journey }) => !!journey?.route?.state.skip && !journey.arrived,
  );
  const [chosen, setChosen] = useState<string>();
  const choose = useAction(async (label: string, act: () => unknown) => {
    setChosen(label);
    await act();
    onClose();
  });
  const option = (label: string, icon: IconName, act: () => unknown): ReactElement => (
    <Button
      grow
      tone="secondary"
      label={label}
      icon={icon}
      busy={choose.busy && chosen === label}
      onPress={() => choose.run(label, act)}
    />
  );
  const problem = choose.error ?? wayProblem;
  return (
    <Sheet title="Ride options" onClose={onClose}>
      <Column gap="sm">
        {problem && <Banner tone="error" text={problem} />}
        {hasSkipped && (
          <Row>{option('Back to the skipped part', 'arrow-undo', detourToSkipped)}</Row>
        )}
        {canCancel && <Row>{option('Cancel the detour', 'return-up-back', cancelDetour)}</Row>}
        <Row>{option('Nearest fuel', 'fuel', detourToFuel)}</Row>
        <Row>{option('Nearest tarmac', 'exit', detourToTarmac)}</Row>
        {canRestart && <Row>{option('To the start', 'flag', detourToStart)}</Row>}
        <Row gap="sm">
          {option(northUp ? 'Heading up' : 'North up', 'compass', () => chooseNorthUp(!northUp))}
          <Button
            grow
            tone="secondary"
            label={voice.label}
            icon={voice.icon}
            onPress={() => updateProfile({ voice: voice.next }).catch(showFailure)}
          />
        </Row>
        <Row gap="sm">
          {option('Cue sheet', 'list', () => navigation.navigate('CueSheet', {}))}
          {option('Minimise', 'contract', navigation.goBack)}
        </Row>
        <SharingIndicator />
      </Column>
    </Sheet>
  );
}
