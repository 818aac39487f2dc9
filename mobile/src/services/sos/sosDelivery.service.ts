import { Refusal } from '@dustline/core/api/errors';
import { sosApi } from '@dustline/core/api/sos';
import { hearsSos } from '@dustline/core/live/scopes';
import {
  afterUnlisting,
  isOpen,
  SOS_RETRY_MS,
  unsentMessage,
  withAlert,
  type SosCase,
  type SosMessage,
} from '@dustline/core/live/sos';
import { sosAlertSchema, type SosAlert } from '@dustline/core/schemas/sos';
import { SECOND_MS } from '@dustline/core/time';
import type { LiveNeeds } from '../groups/scopes.service';

/** A socket can look open long after it died, so HTTP follows when it does not answer. */
const SOCKET_PATIENCE_MS = 2 * SECOND_MS;

const REPLY_ENDPOINTS = {
  'sos:ack': sosApi.ack,
  'sos:resolve': sosApi.resolve,
  'sos:received': sosApi.received,
};

interface Cases {
  allCases(): SosCase[];
  openCases(): SosCase[];
  setCases(cases: SosCase[]): void;
  changeCase(id: string, changes: Partial<SosCase>): void;
}

const isAmong = (list: readonly { id: string }[], sos: SosCase): boolean =>
  list.some(({ id }) => id === sos.id);

export function createSosDelivery(
  { runtime, net, rider, link, scopes }: LiveNeeds,
  { allCases, openCases, setCases, changeCase }: Cases,
) {
  /** The latest try of each message, by alert and type. */
  const tries = new Map<string, { at: number; byHttp: boolean }>();
  const receiptsSent = new Set<string>();
  /** Makes every message due now, such as after the rider changed one. */
  const hurry = (): void => tries.clear();
  let listedAt = 0;
  let listInDoubt = false;

  function doubtList(): void {
    listInDoubt = true;
    listedAt = 0;
  }

  function acceptAlert(alert: SosAlert): void {
    const cases = allCases();
    const known = cases.find(({ id }) => id === alert.id);
    const updated = withAlert(known, alert, rider().id, runtime.now());
    setCases(known ? cases.map((sos) => (sos === known ? updated : sos)) : [...cases, updated]);
    // Either it is open again, or this copy was held up on its way.
    if (known?.withdrawn && isOpen(updated)) doubtList();
  }

  /** An HTTP answer can overtake the socket's list, so an alert that it lacks is checked first. */
  function acceptOpenAlerts(alerts: readonly SosAlert[]): void {
    alerts.forEach(acceptAlert);
    if (openCases().some((sos) => sos.alert && !isAmong(alerts, sos))) doubtList();
  }

  async function fetchOpenAlerts(): Promise<void> {
    const confirmed = openCases().filter(({ alert }) => alert);
    const wasInDoubt = listInDoubt;
    listInDoubt = false;
    const alerts = await net.api(sosApi.open).catch(() => undefined);
    if (!alerts) {
      listInDoubt ||= wasInDoubt;
      return;
    }
    alerts.forEach(acceptAlert);
    for (const sos of openCases()) {
      if (!isAmong(confirmed, sos) || isAmong(alerts, sos)) continue;
      changeCase(sos.id, afterUnlisting(sos, runtime.now()));
      hurry();
    }
  }

  async function post(message: SosMessage): Promise<void> {
    const { id } = message;
    try {
      const alert = await (message.type === 'sos'
        ? net.api(sosApi.raise, { body: message })
        : net.api(REPLY_ENDPOINTS[message.type], { params: { id } }));
      const known = sosAlertSchema.safeParse(alert).data;
      if (known) acceptAlert(known);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // No refusal ends the rider's own call for help.
      if (message.type === 'sos') return;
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
      if (link.send(message)) return;
    } else if (attempt.byHttp || now - attempt.at < SOCKET_PATIENCE_MS) {
      return;
    }
    attempt.byHttp = true;
    post(message).catch(runtime.reportError);
  }

  /** Sends whatever the server lacks. Nothing is awaited, as a background task has only seconds. */
  function deliver(now: number): void {
    const cases = openCases();
    for (const sos of cases) {
      if (!sos.mine && !receiptsSent.has(sos.id)) send({ type: 'sos:received', id: sos.id }, now);
      const message = unsentMessage(sos, rider().id, now);
      if (message) send(message, now);
    }
    // Some networks carry HTTP and no sockets.
    const unheard =
      !link.isLinked() &&
      (cases.length > 0 || Object.values(scopes.store.getState().scopes).some(hearsSos));
    if ((!unheard && !listInDoubt) || Math.abs(now - listedAt) < SOS_RETRY_MS) return;
    listedAt = now;
    void fetchOpenAlerts();
  }

  /** For when a socket closes or opens: whatever went out before may have been lost. */
  function resend(): void {
    hurry();
    receiptsSent.clear();
  }

  link.on('ready', resend);
  link.onDropped(resend);
  link.on('sos', ({ alert }) => acceptAlert(alert));
  link.on('sos:ack', ({ alert }) => acceptAlert(alert));
  link.on('sos:open', ({ alerts }) => acceptOpenAlerts(alerts));

  return { deliver, hurry };
}
