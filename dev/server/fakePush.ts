import type { PushService } from '@dustline/backend/config/push';

export interface FakePush extends PushService {
  /** One for each rider who had a phone registered. */
  delivered: { userId: string; title: string; body: string }[];
}

export function fakePush(): FakePush {
  const registered = new Set<string>();
  const delivered: FakePush['delivered'] = [];
  return {
    delivered,
    async register({ userId }) {
      registered.add(userId);
    },
    async send(userIds, notification) {
      for (const userId of userIds) {
        if (registered.has(userId)) delivered.push({ userId, ...notification });
      }
    },
  };
}
