import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { clearAlert, raiseAlert } from '../../stores/alertStore';

const KIND = 'recording';
const SHOWN_FOR_MS = 30 * SECOND_MS;

const WARNINGS = {
  ridingPaused: { title: 'Recording is paused', detail: 'You are moving. Resume to record this.' },
  storageFull: { title: 'Storage is full', detail: 'Free some space to keep this ride safe.' },
  storageFault: {
    title: 'This ride is not being saved',
    detail: 'Keep Dustline open while it tries again.',
  },
};

/** Also as a notification, since the phone may be in a pocket. */
export function warnAboutRecording(warning: keyof typeof WARNINGS): Promise<void> {
  const { title, detail } = WARNINGS[warning];
  raiseAlert({ kind: KIND, title, detail, speech: title, expiresAt: Date.now() + SHOWN_FOR_MS });
  return phone().signals.notify({ id: KIND, title, body: detail });
}

export function withdrawRecordingWarning(): Promise<void> {
  clearAlert(KIND);
  return phone().signals.dismissNotification(KIND);
}
