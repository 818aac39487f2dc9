import {
  ALERT_PRIORITY,
  createAlertStore,
  type AlertKind,
  type RideAlert,
} from '../../stores/alertStore';
import type { Basics } from '../basics';
import { createVoice } from './voice.service';

export type Alerts = ReturnType<typeof createAlerts>;

export function createAlerts(basics: Basics) {
  const { phone, runtime, notices } = basics;
  const store = createAlertStore();
  const clear = (kind: AlertKind): void => store.setState({ [kind]: undefined });

  runtime.add({
    tick(now) {
      const alerts = store.getState();
      for (const kind of ALERT_PRIORITY)
        if (now >= (alerts[kind]?.expiresAt ?? Infinity)) clear(kind);
    },
  });
  const say = createVoice(basics, (kind) => store.getState()[kind] !== undefined);

  return {
    store,
    clear,
    /** Shows a banner, for `shownMs` or until it is cleared, and queues its speech. */
    raise(alert: Omit<RideAlert, 'expiresAt'>, shownMs = Infinity): void {
      store.setState({ [alert.kind]: { ...alert, expiresAt: runtime.now() + shownMs } });
      if (alert.speech) say(alert.kind, alert.speech);
    },
    /** A notice for a rider who is looking, and a notification that waits for one who is not. */
    tell(notice: { id: string; title: string; body: string }): void {
      if (runtime.signal.aborted) return;
      notices.showNotice(notice.body);
      void phone.signals.notify(notice);
    },
  };
}
