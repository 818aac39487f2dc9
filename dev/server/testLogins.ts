import { randomUUID } from 'node:crypto';
import { authApi } from '@dustline/core/api/auth';
import type { Profile, User } from '@dustline/core/schemas/user';
import { apiClient, type ApiClient } from './apiClient';
import type { Inbox } from './inbox';

export interface TestRider {
  token: string;
  user: User;
  call: ApiClient;
}

export interface TestLogins {
  signIn(email: string): Promise<TestRider>;
  /** A new rider who has finished Profile Setup and accepted the safety note. */
  signUp(displayName: string, profile?: Partial<Profile>): Promise<TestRider>;
}

/** Signs riders in the way that anyone does, reading their code from the inbox. */
export function testLogins(serverUrl: string, inbox: Inbox): TestLogins {
  async function signIn(email: string): Promise<TestRider> {
    const call = apiClient(serverUrl);
    await call(authApi.requestCode, { body: { email } });
    const session = await call(authApi.verifyCode, {
      body: { email, code: inbox.latestCode(email) },
    });
    return { ...session, call: apiClient(serverUrl, session.token) };
  }
  return {
    signIn,
    async signUp(displayName, profile) {
      const rider = await signIn(`rider-${randomUUID().slice(0, 8)}@example.com`);
      const body = { displayName, safetyAccepted: true, ...profile };
      return { ...rider, user: await rider.call(authApi.updateMe, { body }) };
    },
  };
}
