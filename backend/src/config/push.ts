/** Reaches riders whose app is closed. Dustline has no push vendor, so production hands in none. */
export interface PushService {
  /** Notes a phone on which the rider is signed in. */
  register(phone: { userId: string; sessionId: string }): Promise<void>;
  send(userIds: string[], notification: { title: string; body: string }): Promise<void>;
}
