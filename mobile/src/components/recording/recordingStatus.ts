import type { ColorName } from '../../config/theme';
import type { LocationAccess } from '../../platform/location';
import type { RecordingView } from '../../stores/recordingStore';
import type { IconName } from '../kit/Icon';

interface RecordingStatus {
  label: string;
  icon: IconName;
  color: ColorName;
}

const ALL_WELL: RecordingStatus = { label: 'Recording', icon: 'ellipse', color: 'live' };

const trouble = (label: string, icon: IconName = 'warning'): RecordingStatus => ({
  label,
  icon,
  color: 'warning',
});

export function recordingStatus(
  { state, signal, storageTrouble }: RecordingView,
  access: LocationAccess = 'precise',
): RecordingStatus {
  if (state === 'paused') return trouble('Paused', 'pause-circle');
  if (access === 'approximate') return trouble('Needs precise location');
  if (access !== 'precise') return trouble('Location is off');
  if (storageTrouble)
    return trouble(storageTrouble === 'storageFull' ? 'Storage full' : 'Not saving');
  if (signal === 'none') return trouble('Waiting for GPS');
  return signal === 'weak' ? trouble('Weak GPS') : ALL_WELL;
}
