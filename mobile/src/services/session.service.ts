import { authApi } from '@dustline/core/api/auth';
import type { Profile, User } from '@dustline/core/schemas/user';
import { phone } from '../platform/phone';
import { useSessionStore } from '../stores/sessionStore';
import { api } from './api.service';
import { FEATURES } from './features';
import { reconcileLocation } from './location.service';
import { closeFeatures, openFeatures, tick } from './pulse.service';
import { storedValue } from './storage.service';

const storedRider = storedValue<User>('rider');

async function enter(rider: User, token: string | undefined): Promise<void> {
  useSessionStore.setState({ rider, token, expired: false });
  await openFeatures(FEATURES);
  useSessionStore.setState({ status: 'signedIn' });
  void tick();
}

export async function restoreSession(): Promise<void> {
  const rider = await storedRider.load();
  if (rider)
    return enter(
      rider,
      (await phone()
        .token.read()
        .catch(() => null)) ?? undefined,
    );
  useSessionStore.setState({ status: 'signedOut' });
  // The iOS keychain and a registered task can both outlive an earlier install.
  await Promise.all([phone().token.clear(), reconcileLocation()]);
}

export async function signIn(email: string, code: string): Promise<void> {
  const { token, user } = await api(authApi.verifyCode, { body: { email, code } });
  await phone().token.write(token);
  await storedRider.save(user);
  await enter(user, token);
}

export async function saveProfileStep(body: Partial<Profile>): Promise<void> {
  const rider = await api(authApi.updateMe, { body });
  await storedRider.save(rider);
  useSessionStore.setState({ rider });
}

export async function signOut(): Promise<void> {
  await closeFeatures();
  await api(authApi.signOut).catch(() => {});
  await Promise.all([storedRider.remove(), phone().token.clear()]);
  useSessionStore.setState({ status: 'signedOut', token: undefined });
}
