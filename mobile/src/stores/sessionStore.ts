import { create } from 'zustand';
import type { Units, User } from '@dustline/core/schemas/user';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  /** Outlives sign-out, so that screens can finish closing. */
  rider?: User;
  token?: string;
  /** The server refused the token. Everything on the phone keeps working. */
  expired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ status: 'starting', expired: false }));

function riderOf({ rider }: SessionState): User {
  if (!rider) throw new Error('Nobody is signed in.');
  return rider;
}

export const currentRider = (): User => riderOf(useSessionStore.getState());
export const useRider = (): User => useSessionStore(riderOf);
export const useUnits = (): Units => useSessionStore((state) => riderOf(state).units);
