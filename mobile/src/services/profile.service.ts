import { authApi } from '@dustline/core/api/auth';
import type { Profile } from '@dustline/core/schemas/user';
import { currentRider, useSessionStore } from '../stores/sessionStore';
import { api } from './api.service';

export async function updateProfile(changes: Partial<Profile>): Promise<void> {
  useSessionStore.setState({ rider: { ...currentRider(), ...changes } });
  await api(authApi.updateMe, { body: changes });
}
