import type { Fix } from '@dustline/core/geo/fix';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../platform/phone';
import { useDisplayStore } from '../stores/displayStore';
import { useNetworkStore } from '../stores/networkStore';
import { revocation } from './account/credentials.service';
import { acceptFixes, reconcileLocation } from './location.service';
import { tick } from './pulse.service';
import { recoverToken, restoreSession, syncAccount } from './account/session.service';

// Android holds later fixes back while a task runs, and a tick may be waiting for the network.
const TICK_PATIENCE_MS = SECOND_MS;

let booted: Promise<void> | undefined;

/** The features tick only for a signed-in rider, but tokens need tending either way. */
async function tickEverything(): Promise<void> {
  revocation.tick(Date.now());
  await recoverToken();
  await tick();
}

async function catchUp(): Promise<void> {
  await restoreSession();
  await recoverToken();
  void syncAccount();
  await reconcileLocation();
}

async function start(): Promise<void> {
  const { network, display, reportError } = phone();
  network.onReachability((online) => useNetworkStore.setState({ online }));
  useNetworkStore.subscribe(({ online }, before) => {
    if (online !== before.online) void tickEverything();
  });
  display.onVisibility((inFront) => {
    useDisplayStore.setState({ inFront });
    if (inFront) catchUp().catch(reportError);
  });
  await restoreSession().catch(reportError);
}

/** Starts the app's services once, for the screens or for a background task with no screens. */
export const boot = (): Promise<void> => (booted ??= start());

/** Ticks every second while timers run, until the returned function is called. */
export function keepTicking(): () => void {
  const timer = setInterval(() => void tickEverything(), SECOND_MS);
  return () => clearInterval(timer);
}

export async function receiveTrackedFixes(fixes: Fix[]): Promise<void> {
  await boot();
  await acceptFixes(fixes);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, TICK_PATIENCE_MS);
    void tickEverything()
      .then(resolve)
      .then(() => clearTimeout(timer));
  });
}
