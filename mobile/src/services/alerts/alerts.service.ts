import type { StoreApi } from 'zustand';
import {
  ALERT_PRIORITY,
  createAlertStore,
  type AlertKind,
  type AlertState,
  type RideAlert,
} from '../../stores/alertStore';
import type { Basics } from '../basics';
import { createVoice } from './voice.service';

export interface Alerts {
  store: StoreApi<AlertState>;
  /** Shows a banner, for `shownMs` or until it is cleared, and queues its speech. */
  raise(alert: Omit<RideAlert, 'expiresAt'>, shownMs?: number): void;
  clear(kind: AlertKind): void;
  /** A notice for a rider who is looking, and a notification that waits for one who is not. */
  tell(notice: { id: string; title: string; body: string }): void;
}

export function createAlerts(basics: Basics): Alerts {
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
    raise(alert, shownMs = Infinity) {
      store.setState({ [alert.kind]: { ...alert, expiresAt: runtime.now() + shownMs } });
      if (alert.speech) say(alert.kind, alert.speech);
    },
    tell(notice) {
      if (runtime.signal.aborted) return;
      notices.showNotice(notice.body);
      void phone.signals.notify(notice);
    },
  };
}
