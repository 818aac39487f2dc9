import { useSessionStore } from '../stores/sessionStore';

export type Stage = 'signIn' | 'profileSetup' | 'safetyNote' | 'riding';

/** How far the rider has come through the first-run steps. */
export const useStage = (): Stage =>
  useSessionStore(({ status, rider }) => {
    if (status !== 'signedIn') return 'signIn';
    if (!rider?.displayName) return 'profileSetup';
    return rider.safetyAccepted ? 'riding' : 'safetyNote';
  });
