import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFeature, useSession } from '../../hooks/useSession';
import { RoundButton } from '../kit/RoundButton';

export function PauseAndStop(): ReactElement | null {
  const { recording, notices } = useSession();
  const navigation = useNavigation();
  const state = useFeature('recording', (now) => now.recording?.state);
  if (!state || state === 'stopped') return null;
  const paused = state === 'paused';
  const toggle = paused ? recording.resumeRecording : recording.pauseRecording;
  return (
    <>
      <RoundButton
        active={paused}
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        onPress={() => toggle().catch(notices.showFailure)}
      />
      <RoundButton
        icon="stop"
        label="Stop"
        onPress={() =>
          recording.stopRecording().then(() => navigation.navigate('TripSave'), notices.showFailure)
        }
      />
    </>
  );
}
