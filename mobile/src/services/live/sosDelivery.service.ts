import { Refusal } from '@dustline/core/api/errors';
import { sosApi } from '@dustline/core/api/sos';
import {
  afterUnlisting,
  isOpen,
  SOS_RETRY_MS,
  unsentMessage,
  withAlert,
  type SosCase,
  type SosMessage,
} from '@dustline/core/live/sos';
import type { SosAlert } from '@dustline/core/schemas/sos';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { useLiveStore } from '../../stores/liveStore';
import { activeScopes } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { changeCase, openCases, useSosStore } from '../../stores/sosStore';
import { api } from '../api.service';
import { sendOnLink } from './link.service';

/** A socket can look open long after it died, so HTTP follows when it does not answer. */
const SOCKET_PATIENCE_MS = 2 * SECOND_MS;

/** The latest try of each message, by alert and type. */
const tries = new Map<string, { at: number; byHttp: boolean }>();
const receiptsSent = new Set<string>();
let life = new AbortController();
let listedAt = 0;
let listInDoubt = false;

const callOptions = (): { signal: AbortSignal } => ({ signal: life.signal });

const isAmong = (list: readonly { id: string }[], sos: SosCase): boolean =>
  list.some(({ id }) => id === sos.id);

function doubtList(): void {
  listInDoubt = true;
  listedAt = 0;
}

export function acceptAlert(alert: SosAlert): void {
  const { cases } = useSosStore.getState();
  const known = cases.find(({ id }) => id === alert.id);
  const updated = withAlert(known, alert, currentRider().id, Date.now());
  const all = known ? cases.map((sos) => (sos === known ? updated : sos)) : [...cases, updated];
  useSosStore.setState({ cases: all });
  // Either it is open again, or this copy was held up on its way.
  if (known?.withdrawn && isOpen(updated)) doubtList();
}

/** An HTTP answer can overtake the socket's list, so an alert that it lacks is checked first. */
export function acceptOpenAlerts(alerts: readonly SosAlert[]): void {
  alerts.forEach(acceptAlert);
  if (openCases().some((sos) => sos.alert && !isAmong(alerts, sos))) doubtList();
}

async function fetchOpenAlerts(): Promise<void> {
  const options = callOptions();
  const confirmed = openCases().filter(({ alert }) => alert);
  const wasInDoubt = listInDoubt;
  listInDoubt = false;
  const alerts = await api(sosApi.open, undefined, options).catch(() => undefined);
  if (options.signal.aborted) return;
  if (!alerts) {
    listInDoubt ||= wasInDoubt;
    return;
  }
  alerts.forEach(acceptAlert);
  for (const sos of openCases()) {
    if (!isAmong(confirmed, sos) || isAmong(alerts, sos)) continue;
    changeCase(sos.id, afterUnlisting(sos, Date.now()));
    hurrySos();
  }
}

const REPLY_ENDPOINTS = {
  'sos:ack': sosApi.ack,
  'sos:resolve': sosApi.resolve,
  'sos:received': sosApi.received,
};

async function post(message: SosMessage): Promise<void> {
  const { id } = message;
  const options = callOptions();
  try {
    const alert = await (message.type === 'sos'
      ? api(sosApi.raise, { body: message }, options)
      : api(REPLY_ENDPOINTS[message.type], { params: { id } }, options));
    if (alert && !options.signal.aborted) acceptAlert(alert);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // No refusal ends the rider's own call for help.
    if (options.signal.aborted || message.type === 'sos') return;
    if (error.code === 'not_found') changeCase(id, { withdrawn: true });
    else if (error.code === 'forbidden') changeCase(id, { resolving: false });
    else if (message.type === 'sos:received') receiptsSent.delete(id);
  }
}

function send(message: SosMessage, now: number): void {
  const key = `${message.id} ${message.type}`;
  let attempt = tries.get(key);
  if (!attempt || Math.abs(now - attempt.at) >= SOS_RETRY_MS) {
    attempt = { at: now, byHttp: false };
    tries.set(key, attempt);
    if (message.type === 'sos:received') receiptsSent.add(message.id);
    if (sendOnLink(message)) return;
  } else if (attempt.byHttp || now - attempt.at < SOCKET_PATIENCE_MS) {
    return;
  }
  attempt.byHttp = true;
  post(message).catch(phone().reportError);
}

/** Sends whatever the server lacks. Nothing is awaited, as a background task has only seconds. */
export function deliverSos(now: number): void {
  const cases = openCases();
  for (const sos of cases) {
    if (!sos.mine && !receiptsSent.has(sos.id)) send({ type: 'sos:received', id: sos.id }, now);
    const message = unsentMessage(sos, currentRider().id, now);
    if (message) send(message, now);
  }
  // Some networks carry HTTP and no sockets.
  const unheard = !useLiveStore.getState().linked && cases.length + activeScopes().length > 0;
  if ((!unheard && !listInDoubt) || Math.abs(now - listedAt) < SOS_RETRY_MS) return;
  listedAt = now;
  void fetchOpenAlerts();
}

/** Makes every message due now, such as after the rider changed one. */
export const hurrySos = (): void => tries.clear();

/** For when a socket closes or opens: whatever went out before may have been lost. */
export function resendSos(): void {
  hurrySos();
  receiptsSent.clear();
}

export function stopSosDelivery(): void {
  life.abort();
  life = new AbortController();
  resendSos();
}
