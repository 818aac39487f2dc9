import { use, useSyncExternalStore } from 'react';
import { SessionContext } from './useSession';

export type Stage = 'signIn' | 'profileSetup' | 'safetyNote' | 'riding';

const never = () => (): void => {};

/** How far the rider has come through the first-run steps. */
export function useStage(): Stage {
  const profile = use(SessionContext)?.profile;
  return useSyncExternalStore(profile?.store.subscribe ?? never, () => {
    const rider = profile?.rider();
    if (!rider) return 'signIn';
    if (!rider.displayName) return 'profileSetup';
    return rider.safetyAccepted ? 'riding' : 'safetyNote';
  });
}
