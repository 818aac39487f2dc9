import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@dustline/core/time';
import {
  findLogEntriesSince,
  insertLogEntry,
  type Change,
  type LogEntry,
} from '../models/change.model';
import type { Database, Queryable } from './database';
import type { Relay } from './relay';

const CHANNEL = 'changes';

/** A transaction whose changes reach the open sockets of every server once it commits. */
export interface Announcer extends Queryable {
  announce(change: Change): void;
}

/**
 * A change is logged in the transaction that makes it. This server applies it at once, the others
 * when the relay brings it, and `catchUp` finds any that a crash or an outage kept from either.
 */
export class ChangeFeed {
  private follower: (change: Change) => Promise<void> = async () => {};
  private snapshot: string | null = null;
  private readonly begun = new Map<string, { at: number; done: Promise<unknown> }>();

  constructor(
    private readonly db: Database,
    private readonly sosDb: Database,
    private readonly relay: Relay,
  ) {}

  async follow(follower: (change: Change) => Promise<void>): Promise<void> {
    this.follower = follower;
    this.relay.subscribe(CHANNEL, (entry: LogEntry) => this.applyOrLeaveForCatchUp(entry));
    await this.catchUp();
  }

  async commit<Result>(work: (tx: Announcer) => Promise<Result>, db = this.db): Promise<Result> {
    const entry: LogEntry = { id: randomUUID(), changes: [] };
    const result = await db.transaction(
      (tx) => work({ ...tx, announce: (change) => entry.changes.push(change) }),
      (tx) => entry.changes.length && insertLogEntry(tx, entry),
    );
    if (entry.changes.length) {
      this.relay.publish(CHANNEL, entry);
      await this.applyOrLeaveForCatchUp(entry);
    }
    return result;
  }

  async catchUp(): Promise<void> {
    // The log may hold an alert, and reading it there keeps a connection ready for the next.
    const { snapshot, entries } = await findLogEntriesSince(this.sosDb, this.snapshot);
    await Promise.all(entries.map((entry) => this.applyOnce(entry)));
    this.snapshot = snapshot;
    for (const [id, { at }] of this.begun) {
      if (performance.now() - at < MINUTE_MS) break;
      this.begun.delete(id);
    }
  }

  private applyOrLeaveForCatchUp(entry: LogEntry): Promise<unknown> {
    return this.applyOnce(entry).catch(() => {});
  }

  private applyOnce({ id, changes }: LogEntry): Promise<unknown> {
    const begun = this.begun.get(id);
    if (begun) return begun.done;
    const done = Promise.all(changes.map((change) => this.follower(change)));
    this.begun.set(id, { at: performance.now(), done });
    done.catch(() => this.begun.delete(id));
    return done;
  }
}
