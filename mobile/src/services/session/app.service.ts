import { createStore } from 'zustand';
import { authApi, TOO_MANY_CODES } from '@dustline/core/api/auth';
import { Refusal } from '@dustline/core/api/errors';
import type { Fix } from '@dustline/core/geo/fix';
import { createQueue } from '@dustline/core/queue';
import { SECOND_MS } from '@dustline/core/time';
import type { Phone } from '../../platform/phone';
import { createAppStore } from '../../stores/appStore';
import { createDialogs } from '../../stores/dialogStore';
import { createNotices } from '../../stores/noticeStore';
import type { ProfileState } from '../../stores/profileStore';
import { createInvitations } from '../groups/invitation.service';
import { createOpenedFiles } from '../library/openedFiles.service';
import { createServer } from '../net/server.service';
import { createJob } from '../runtime/job.service';
import { createRuntime } from '../runtime/runtime.service';
import { createStorage } from '../storage/storage.service';
import { createCredentials } from './credentials.service';
import { storedProfile } from './profile.service';
import { createSession, type Session } from './session.service';

export type CodeKind = 'short' | 'long';
export type App = ReturnType<typeof createApp>;

/** The app on one phone: what outlives a rider, and the session of whoever is signed in. */
export function createApp(phone: Phone) {
  const runtime = createRuntime(phone);
  const store = createAppStore();
  /** It has a session only once all of that session's features are open. */
  const current = createStore<{ hasStarted?: boolean; session?: Session }>(() => ({}));
  const phoneStorage = createStorage(phone);
  const server = createServer(phone, (online) => {
    if (online) for (const runner of [runtime, session?.runtime]) runner?.noteSignal();
    runtime.tick();
  });
  const [notices, dialogs] = [createNotices(phone), createDialogs()];
  const needs = { phone, phoneStorage, server, notices, dialogs, unwrittenRows: new Map() };
  const credentials = createCredentials({ ...needs, runtime }, server);
  const enqueue = createQueue();
  let session: Session | undefined;
  let started: Promise<void> | undefined;
  let hasScreens = false;

  /** A locked vault proves nothing and is left for later. An empty one means signing in again. */
  async function readToken(): Promise<void> {
    if (!lacksToken()) return;
    await credentials.currentToken().then(
      (token) => session?.net.store.setState({ token, expired: !token }),
      () => {},
    );
  }

  function lacksToken(state = session?.net.store.getState()): boolean {
    return !!state && !state.token && !state.expired;
  }

  async function enter(kept: ProfileState, token?: string): Promise<void> {
    const entered = (session = createSession(needs, kept));
    entered.net.store.setState({ token });
    entered.runtime.add({ open: () => hasScreens && entered.recording.pauseIfInterrupted() });
    await readToken();
    await entered.runtime.open();
    current.setState({ hasStarted: true, session });
    runtime.tick();
  }

  async function leave(): Promise<void> {
    await credentials.drop();
    await session?.runtime.stop();
    await session?.storage.close();
    // What was offered to this rider must not be done as the next one, or as nobody.
    notices.clear();
    dialogs.dismissAll();
    void phone.signals.dismissAllNotifications();
    current.setState({ session: (session = undefined) });
    void credentials.revokeSpent();
  }

  /** If the phone cannot be read this shows sign-in, removes nothing, and can be tried again. */
  async function restore(): Promise<void> {
    if (session) return readToken();
    const riderId = await credentials.signedInRiderId();
    const kept = riderId && (await storedProfile(phoneStorage.ofRider(riderId)).load());
    if (kept) return enter(kept);
    current.setState({ hasStarted: true });
    // A registered location task can outlive its rider.
    if (await phone.location.isTracking()) await phone.location.stopTracking();
  }

  async function catchUp(): Promise<void> {
    await enqueue(restore);
    void session?.account.syncAccount();
    await session?.position.reconcileGps();
  }

  createJob(runtime, () => enqueue(readToken), { isWanted: () => lacksToken(), restMs: () => 0 });
  runtime.add({ tick: () => session?.runtime.tick() });

  /** Starts once, for the screens or for a background task with no screens. */
  const start = (): Promise<void> =>
    (started ??= runtime.attempt(async () => {
      await runtime.open();
      phone.network.onReachability(server.setOnline);
      phone.display.onVisibility((inFront) => {
        store.setState({ inFront });
        if (inFront) void runtime.attempt(catchUp);
      });
      await enqueue(restore);
    }));

  return {
    ...needs,
    ...createInvitations(phoneStorage, store),
    ...createOpenedFiles({ ...needs, runtime }, store),
    store,
    current,
    start,
    /** Starts for a rider who has opened the app, and ticks each second until that is undone. */
    showScreens(): () => void {
      hasScreens = true;
      void session?.recording.pauseIfInterrupted();
      void start();
      return phone.clock.every(SECOND_MS, runtime.tick);
    },
    tick: runtime.tick,
    /** For the location task. It waits for the disk, and never for the network. */
    async receiveFixes(fixes: Fix[]): Promise<void> {
      // A queued SOS is retried while the rest is still opening.
      if (!current.getState().hasStarted) runtime.tick();
      await start();
      await current.getState().session?.position.receiveFixes(fixes);
      runtime.tick();
    },
    /** Says which of the mail's codes to ask the rider for. */
    requestCode: (email: string) =>
      server.api(authApi.requestCode, { body: { email } }).then(
        (): CodeKind => 'short',
        (error): CodeKind => {
          if (error instanceof Refusal && error.message === TOO_MANY_CODES) return 'long';
          throw error;
        },
      ),
    async signIn(email: string, code: string): Promise<void> {
      const { token, user } = await server.api(authApi.verifyCode, { body: { email, code } });
      await enqueue(async () => {
        if (session?.rider().id === user.id) {
          // A ride carries on through this, and a full disk does not keep an SOS from its new token.
          await credentials.renew(token).catch(phone.reportError);
          session.net.store.setState({ token, expired: false });
          return void session.account.syncAccount();
        }
        if (session) await leave();
        const stored = storedProfile(phoneStorage.ofRider(user.id));
        const { unsyncedProfile = {} } = (await stored.load()) ?? {};
        const kept = { rider: { ...user, ...unsyncedProfile }, unsyncedProfile };
        await stored.save(kept);
        await credentials.keep(user.id, token);
        await enter(kept, token);
      });
    },
    /** Needs no signal. What is not synced stays on the phone for this rider's return. */
    signOut: () => enqueue(leave),
    /** Clears the phone only once the server has confirmed that the account is gone. */
    async deleteAccount(): Promise<void> {
      if (!session) return;
      const { account, rider } = session;
      await account.deleteOnServer();
      await enqueue(leave);
      await Promise.all([
        account.eraseFromPhone(rider().id),
        phone.exchange.forgetSharedFiles(),
      ]).then(
        () => notices.showNotice('Your account has been deleted.', { tone: 'success' }),
        notices.showFailure,
      );
    },
  };
}
