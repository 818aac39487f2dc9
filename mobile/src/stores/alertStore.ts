import { createStore, type StoreApi } from 'zustand';
import type { Sign } from '@dustline/core/navigation/course';

/** Most urgent first. */
export const ALERT_PRIORITY = [
  'sos',
  'oncoming',
  'off-route',
  'turn',
  'caution',
  'grade',
  'fuel',
  'guidance',
  'message',
  'surface',
  'progress',
  'gps',
  'recording',
] as const;

export type AlertKind = (typeof ALERT_PRIORITY)[number];

/** Something that a rider must know while riding. A new one replaces the last of its kind. */
export interface RideAlert {
  kind: AlertKind;
  title: string;
  detail?: string;
  /** What along the route it is about, which gives it its symbol. */
  sign?: Sign;
  /** Shown ahead of a turn or a caution, whose countdown could otherwise outlast it. */
  cutsIn?: boolean;
  /** The text of a notice that says the same on screens with no banner. */
  notice?: string;
  /** Spoken once, when the alert is raised. */
  speech?: string;
  /** Epoch milliseconds. */
  expiresAt?: number;
}

type AlertState = Partial<Record<AlertKind, RideAlert>>;

export const createAlertStore = (): StoreApi<AlertState> => createStore(() => ({}));

/** The one alert to show, leaving out kinds that a screen shows in its own way. */
export function mostUrgent(
  alerts: AlertState,
  except: readonly AlertKind[] = [],
): RideAlert | undefined {
  const first = ALERT_PRIORITY.find((kind) => alerts[kind] && !except.includes(kind));
  if (alerts.grade?.cutsIn && (first === 'turn' || first === 'caution')) return alerts.grade;
  return first && alerts[first];
}
