import { authApi } from '@dustline/core/api/auth';
import { parseOrRefuse } from '@dustline/core/api/errors';
import type { Profile, User } from '@dustline/core/schemas/user';
import { createProfileStore, type ProfileState } from '../../stores/profileStore';
import type { Basics } from '../basics';
import { createEvent } from '../runtime/event.service';
import { createJob } from '../runtime/job.service';
import type { Document, Storage } from '../storage/storage.service';

export const storedProfile = (storage: Storage): Document<ProfileState> =>
  storage.document('profile', { medium: 'key' });

export type RiderProfile = ReturnType<typeof createProfile>;

export function createProfile(
  { runtime, net, storage }: Pick<Basics, 'runtime' | 'net' | 'storage'>,
  initial: ProfileState,
) {
  const store = createProfileStore(initial);
  const changed = createEvent<{ before: User }>(runtime);
  const rider = (): User => store.getState().rider;

  /** Lays unsynced edits over a profile. They hold at once, even if the phone cannot store them. */
  async function adopt(user: User, unsyncedProfile: Partial<Profile>): Promise<void> {
    const before = rider();
    store.setState({ rider: { ...user, ...unsyncedProfile }, unsyncedProfile });
    void changed.emit({ before });
    await storedProfile(storage).save(store.getState());
  }

  const sync = createJob(runtime, async () => {
    const body = store.getState().unsyncedProfile;
    const hasEdits = Object.keys(body).length > 0;
    const user = await (hasEdits ? net.api(authApi.updateMe, { body }) : net.api(authApi.me));
    if (!hasEdits && JSON.stringify(user) === JSON.stringify(rider())) return;
    const editedSince = Object.entries(store.getState().unsyncedProfile).filter(
      ([field, value]) => value !== body[field as keyof Profile],
    );
    await adopt(user, Object.fromEntries(editedSince));
  });

  return {
    store,
    rider,
    onProfileChanged: changed.on,
    /** Only the changed fields are sent, so that two phones' edits to different settings both stay. */
    async updateProfile(changes: Partial<Profile>): Promise<void> {
      const edits = {
        ...store.getState().unsyncedProfile,
        ...parseOrRefuse(authApi.updateMe.body, changes),
      };
      await adopt(rider(), edits).finally(() => void sync.run());
    },
    /** Says whether the round got through. */
    syncProfile: sync.run,
  };
}
