import { createStore, type StoreApi } from 'zustand';
import type { Profile, User } from '@dustline/core/schemas/user';

export interface ProfileState {
  rider: User;
  /** The edits in `rider` that the server does not have yet. */
  unsyncedProfile: Partial<Profile>;
}

export const createProfileStore = (kept: ProfileState): StoreApi<ProfileState> =>
  createStore(() => kept);
