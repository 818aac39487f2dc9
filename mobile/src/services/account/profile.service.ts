import { authApi } from '@dustline/core/api/auth';
import { parseOrRefuse } from '@dustline/core/api/errors';
import type { Profile, User } from '@dustline/core/schemas/user';
import { currentRider, useSessionStore } from '../../stores/sessionStore';
import { api } from '../api.service';
import { createErrand, type Errand } from '../errand.service';
import type { Feature } from '../pulse.service';
import { riderPath, storedValue, type Stored } from '../storage.service';

interface KeptProfile {
  rider: User;
  unsyncedProfile: Partial<Profile>;
}

let sync: Errand | undefined;

export const storedProfile = (riderId: string): Stored<KeptProfile> =>
  storedValue(riderPath('profile', riderId));

/** Lays unsynced edits over a profile. They hold at once, even if the phone cannot store them. */
export async function adoptProfile(user: User, unsyncedProfile: Partial<Profile>): Promise<void> {
  const kept = { rider: { ...user, ...unsyncedProfile }, unsyncedProfile };
  useSessionStore.setState(kept);
  await storedProfile(user.id).save(kept);
}

async function exchangeProfile(signal: AbortSignal): Promise<void> {
  const body = useSessionStore.getState().unsyncedProfile;
  const hasEdits = Object.keys(body).length > 0;
  const user = await (hasEdits
    ? api(authApi.updateMe, { body }, { signal })
    : api(authApi.me, undefined, { signal }));
  const isNews = hasEdits || JSON.stringify(user) !== JSON.stringify(currentRider());
  if (signal.aborted || !isNews) return;
  const editedSince = Object.entries(useSessionStore.getState().unsyncedProfile).filter(
    ([field, value]) => value !== body[field as keyof Profile],
  );
  await adoptProfile(user, Object.fromEntries(editedSince));
}

/** Says whether the round got through. */
export const syncProfile = async (): Promise<boolean> => sync?.run() ?? false;

/** Only the changed fields are sent, so that two phones' edits to different settings both stay. */
export async function updateProfile(changes: Partial<Profile>): Promise<void> {
  const { unsyncedProfile } = useSessionStore.getState();
  const edits = { ...unsyncedProfile, ...parseOrRefuse(authApi.updateMe.body, changes) };
  await adoptProfile(currentRider(), edits).finally(() => void syncProfile());
}

export const profileFeature: Feature = {
  open() {
    sync = createErrand(exchangeProfile);
  },
  close: () => sync?.stop(),
  tick: (now) => sync?.tick(now),
};
