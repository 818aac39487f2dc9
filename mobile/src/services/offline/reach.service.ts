import { statusApi } from '@dustline/core/api/status';
import { useNetworkStore } from '../../stores/networkStore';
import { api, Unreachable } from '../api.service';

const GLANCE_MS = 300;

let glance: Promise<void> | undefined;

/** Callers share one probe, so a link that swallows requests costs a single moment in all. */
const glanceAtServer = (): Promise<void> =>
  (glance ??= new Promise((resolve) => {
    const timer = setTimeout(resolve, GLANCE_MS);
    const finish = (): void => {
      clearTimeout(timer);
      glance = undefined;
      resolve();
    };
    api(statusApi.health).then(finish, finish);
  }));

/** Fails at once while the server is known to be out of reach, unless it has just come back. */
export async function requireServer(): Promise<void> {
  if (!useNetworkStore.getState().online) await glanceAtServer();
  if (!useNetworkStore.getState().online) throw new Unreachable();
}
