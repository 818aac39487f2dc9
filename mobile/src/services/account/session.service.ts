import { authApi } from '@dustline/core/api/auth';
import { phone } from '../../platform/phone';
import { hideNotice } from '../../stores/noticeStore';
import { currentRider, useSessionStore } from '../../stores/sessionStore';
import { withdrawEveryUndo } from '../../stores/undoStore';
import { createSerialQueue } from '../../utils/serialQueue';
import { api } from '../api.service';
import {
  dropCredentials,
  keepCredentials,
  readCurrentToken,
  readSignedInRiderId,
  renewToken,
  revocation,
} from './credentials.service';
import { FEATURES } from '../features';
import { syncLibrary } from '../library/library.service';
import { reconcileLocation } from '../location.service';
import { adoptProfile, profileFeature, storedProfile, syncProfile } from './profile.service';
import { closeFeatures, openFeatures, tick } from '../pulse.service';

const inTurn = createSerialQueue();

const isSignedIn = (): boolean => useSessionStore.getState().status === 'signedIn';

/** Says whether both the profile and the library got through. */
export const syncAccount = async (): Promise<boolean> =>
  (await Promise.all([syncProfile(), syncLibrary()])).every(Boolean);

/** A locked vault proves nothing and is left for later. An empty one means signing in again. */
const loadToken = (): Promise<void> =>
  readCurrentToken().then(
    (token) => useSessionStore.setState({ token, expired: !token }),
    () => {},
  );

async function enter(): Promise<void> {
  await openFeatures([profileFeature, ...FEATURES]);
  useSessionStore.setState({ status: 'signedIn' });
  void tick();
}

async function leave(): Promise<void> {
  // What was offered to this rider must not be done as the next one, or as nobody.
  withdrawEveryUndo();
  hideNotice();
  await dropCredentials();
  await closeFeatures();
  useSessionStore.setState({ status: 'signedOut', token: undefined, expired: false });
  void revocation.run();
}

/** Reads the token again, if the phone was locked when the app started. */
export async function recoverToken(): Promise<void> {
  const isUnread = (): boolean => {
    const { token, expired } = useSessionStore.getState();
    return isSignedIn() && !token && !expired;
  };
  if (isUnread()) await inTurn(async () => isUnread() && loadToken());
}

/** If the phone cannot be read this shows sign-in, removes nothing, and can be tried again. */
export const restoreSession = (): Promise<void> =>
  inTurn(async () => {
    if (isSignedIn()) return;
    const kept = await readSignedInRiderId()
      .then((riderId) => (riderId ? storedProfile(riderId).load() : undefined))
      .catch((error) => void phone().reportError(error));
    if (!kept) {
      useSessionStore.setState({ status: 'signedOut' });
      // A registered location task can outlive its rider.
      await reconcileLocation();
      return;
    }
    useSessionStore.setState(kept);
    await loadToken();
    await enter();
  });

export async function requestCode(email: string): Promise<void> {
  await api(authApi.requestCode, { body: { email } });
}

/** A ride carries on through this, and a full disk does not keep an SOS from its new token. */
async function renewSession(token: string): Promise<void> {
  await renewToken(token).catch(phone().reportError);
  useSessionStore.setState({ token, expired: false });
  void syncAccount();
}

export async function signIn(email: string, code: string): Promise<void> {
  const { token, user } = await api(authApi.verifyCode, { body: { email, code } });
  await inTurn(async () => {
    if (isSignedIn() && currentRider().id === user.id) return renewSession(token);
    if (isSignedIn()) await leave();
    const kept = await storedProfile(user.id)
      .load()
      .catch((error) => void phone().reportError(error));
    await adoptProfile(user, kept?.unsyncedProfile ?? {});
    await keepCredentials(user.id, token);
    useSessionStore.setState({ token, expired: false });
    await enter();
  });
}

/** Needs no signal. What is not synced stays on the phone for this rider's return. */
export const signOut = (): Promise<void> => inTurn(leave);
