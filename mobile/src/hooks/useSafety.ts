import { listNames } from '@dustline/core/live/scopes';
import { confirmedContacts, type HeldLink } from '../stores/safetyStore';
import { useNow } from './useNow';
import { useFeature } from './useSession';

/** Those who are mailed alerts, such as "Marta and Pau". Empty if there are none. */
export const useConfirmedNames = (): string =>
  useFeature('safety', (state) => listNames(confirmedContacts(state).map(({ name }) => name)));

export function useWatchLinks(): HeldLink[] {
  const now = useNow();
  return useFeature('safety', (state) => state.links).filter(({ expiresAt }) => expiresAt > now);
}
