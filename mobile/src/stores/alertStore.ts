import { create } from 'zustand';

/** Most urgent first. */
export const ALERT_PRIORITY = [
  'sos',
  'oncoming',
  'off-route',
  'turn',
  'grade',
  'fuel',
  'message',
  'recording',
] as const;

export type AlertKind = (typeof ALERT_PRIORITY)[number];

/** Something that a rider must know while riding. A new one replaces the last of its kind. */
export interface RideAlert {
  kind: AlertKind;
  title: string;
  detail?: string;
  /** Spoken once, when the alert is raised. */
  speech?: string;
  /** Epoch milliseconds; without it the alert stays until cleared. */
  expiresAt?: number;
}

export const useAlertStore = create<Partial<Record<AlertKind, RideAlert>>>(() => ({}));

export const raiseAlert = (alert: RideAlert): void =>
  useAlertStore.setState({ [alert.kind]: alert });
export const clearAlert = (kind: AlertKind): void => useAlertStore.setState({ [kind]: undefined });
