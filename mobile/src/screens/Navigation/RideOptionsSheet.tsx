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
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import { BypassOptions } from './BypassOptions';

const VOICES = {
  all: { label: 'Voice: all', icon: 'volume-high', next: 'alerts' },
  alerts: { label: 'Voice: alerts', icon: 'volume-low', next: 'off' },
  off: { label: 'Voice: off', icon: 'volume-mute', next: 'all' },
} as const;

export function RideOptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const voice = VOICES[useRider().voice];
  const northUp = useFeature('guidance', (state) => state.northUp);
  const wayProblem = useFeature('guidance', (state) => state.wayProblem);
  const canCancel = useFeature('guidance', ({ journey }) => !!journey && hasSequel(journey));
  const canRestart = useFeature(
    'guidance',
    ({ journey }) => !!journey?.route && journey.detour?.to.purpose !== 'start',
  );
  const hasSkipped = useFeature(
    'guidance',
    ({ journey }) => !!journey?.route?.state.skip && !journey.arrived,
  );
  const [chosen, setChosen] = useState<string>();
  const choose = useAction(async (label: string, act: () => unknown) => {
    setChosen(label);
    await act();
    onClose();
  });
  const option = (label: string, icon: IconName | undefined, act: () => unknown): ReactElement => (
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
          <Row>
            {option('Back to the skipped part', 'arrow-undo', session.guidance.detourToSkipped)}
          </Row>
        )}
        {canCancel && (
          <Row>{option('Cancel the detour', 'return-up-back', session.guidance.cancelDetour)}</Row>
        )}
        <Row>{option('Nearest fuel', 'fuel', session.guidance.detourToFuel)}</Row>
        <Row>{option('Nearest tarmac', 'exit', session.guidance.detourToTarmac)}</Row>
        <BypassOptions option={option} />
        {canRestart && <Row>{option('To the start', 'flag', session.guidance.detourToStart)}</Row>}
        <Row gap="sm">
          {option(northUp ? 'Heading up' : 'North up', 'compass', () =>
            session.guidance.chooseNorthUp(!northUp),
          )}
          <Button
            grow
            tone="secondary"
            label={voice.label}
            icon={voice.icon}
            onPress={() =>
              session.profile
                .updateProfile({ voice: voice.next })
                .catch(session.notices.showFailure)
            }
          />
        </Row>
        <Row gap="sm">
          {option('Cue sheet', 'list', () => navigation.navigate('CueSheet', {}))}
          {option('Minimise', 'contract', navigation.goBack)}
        </Row>
        <Row>{option('Safety', 'shield-checkmark', () => navigation.navigate('Safety'))}</Row>
        <SharingIndicator />
      </Column>
    </Sheet>
  );
}
