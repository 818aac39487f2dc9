import type { ReactElement } from 'react';
import { startRecording } from '../../services/recording/recording.service';
import { useRecordingStore } from '../../stores/recordingStore';
import { showFailure } from '../../utils/errors';
import { RoundButton } from '../kit/RoundButton';

export function RecordButton(): ReactElement | null {
  const idle = useRecordingStore(({ recording }) => !recording);
  if (!idle) return null;
  return (
    <RoundButton
      captioned
      icon="radio-button-on"
      label="Record"
      onPress={() => startRecording().catch(showFailure)}
    />
  );
}
