import type { Fix } from '@dustline/core/geo/fix';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../platform/phone';
import { useNetworkStore } from '../stores/networkStore';
import { acceptFixes, reconcileLocation } from './location.service';
import { tick } from './pulse.service';
import { restoreSession } from './session.service';

let booted: Promise<void> | undefined;

async function start(): Promise<void> {
  const { network, display, reportError } = phone();
  network.onReachability((online) => useNetworkStore.setState({ online }));
  useNetworkStore.subscribe(({ online }, before) => {
    if (online !== before.online) void tick();
  });
  await restoreSession().catch(reportError);
  display.onForeground(() => void reconcileLocation().catch(reportError));
}

/** Starts the app's services once, for the screens or for a background task with no screens. */
export const boot = (): Promise<void> => (booted ??= start());

/** Ticks every second while timers run, until the returned function is called. */
export function keepTicking(): () => void {
  const timer = setInterval(() => void tick(), SECOND_MS);
  return () => clearInterval(timer);
}

export async function receiveTrackedFixes(fixes: Fix[]): Promise<void> {
  await boot();
  await acceptFixes(fixes);
  await tick();
}
