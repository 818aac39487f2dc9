import { create } from 'zustand';
import type { Profile, Units, User } from '@dustline/core/schemas/user';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  /** Outlives sign-out, so that screens can finish closing. */
  rider?: User;
  /** The edits in `rider` that the server does not have yet. */
  unsyncedProfile: Partial<Profile>;
  /** Absent while a locked phone keeps it from being read. */
  token?: string;
  /** The server refused the token. Everything on the phone keeps working. */
  expired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'starting',
  unsyncedProfile: {},
  expired: false,
}));

function riderOf({ rider }: SessionState): User {
  if (!rider) throw new Error('Nobody is signed in.');
  return rider;
}

export const currentRider = (): User => riderOf(useSessionStore.getState());
export const useRider = (): User => useSessionStore(riderOf);
export const useUnits = (): Units => useSessionStore((state) => riderOf(state).units);
