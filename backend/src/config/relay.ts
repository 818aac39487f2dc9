import { randomUUID } from 'node:crypto';
import type { Redis } from 'ioredis';
import type { Logger } from 'winston';
import { SECOND_MS } from '@dustline/core/time';
import { connectRedis } from './redis';

/** Passes messages to the other servers, quickly but with no promise that they arrive. */
export interface Relay {
  publish(channel: string, message: unknown): void;
  /** A channel has one listener, which does not hear what this server publishes. */
  subscribe<Message>(channel: string, listener: (message: Message) => void): void;
  unsubscribe(channel: string): void;
  isDown(): boolean;
  close(): void;
}

const loneServerRelay: Relay = {
  publish() {},
  subscribe() {},
  unsubscribe() {},
  isDown: () => false,
  close() {},
};

const PREFIX = 'dustline:';

const attempt = (command: Promise<unknown>): void => void command.catch(() => {});

function redisRelay(publisher: Redis, subscriber: Redis): Relay {
  const origin = randomUUID();
  const listeners = new Map<string, (json: string) => void>();
  subscriber.on('ready', () => attempt(subscriber.subscribe(...listeners.keys())));
  subscriber.on('message', (channel: string, text: string) => {
    if (!text.startsWith(origin)) listeners.get(channel)?.(text.slice(origin.length));
  });
  // A connection that only listens would never find out that it is dead.
  const probe = setInterval(() => attempt(subscriber.ping()), 5 * SECOND_MS);

  return {
    publish: (channel, message) =>
      attempt(publisher.publish(PREFIX + channel, origin + JSON.stringify(message))),
    subscribe(channel, listener) {
      listeners.set(PREFIX + channel, (json) => listener(JSON.parse(json)));
      attempt(subscriber.subscribe(PREFIX + channel));
    },
    unsubscribe(channel) {
      listeners.delete(PREFIX + channel);
      attempt(subscriber.unsubscribe(PREFIX + channel));
    },
    isDown: () => subscriber.status !== 'ready',
    close() {
      clearInterval(probe);
      publisher.disconnect();
      subscriber.disconnect();
    },
  };
}

/** Without the address of a Redis, this server takes itself for the only one. */
export async function joinOtherServers(
  redisUrl: string | undefined,
  logger: Logger,
): Promise<{ relay: Relay; redis?: Redis }> {
  if (!redisUrl) return { relay: loneServerRelay };
  const redis = await connectRedis(redisUrl, logger);
  return { redis, relay: redisRelay(redis, await connectRedis(redisUrl, logger)) };
}
