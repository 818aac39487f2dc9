/** Runs the work of each key in the order given, one piece at a time. A failure stops no other. */
export class KeyedQueue {
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  isBusy(key: string): boolean {
    return this.lastInLine.has(key);
  }

  enqueue<Result>(key: string, work: () => Result | Promise<Result>): Promise<Result> {
    const done = (this.lastInLine.get(key) ?? Promise.resolve()).then(work);
    const leave = (): void => {
      if (this.lastInLine.get(key) === over) this.lastInLine.delete(key);
    };
    const over = done.then(leave, leave);
    this.lastInLine.set(key, over);
    return done;
  }

  /** Resolves once no key has work. */
  async drained(): Promise<void> {
    while (this.lastInLine.size > 0) await Promise.all(this.lastInLine.values());
  }
}

export type Enqueue = <Result>(work: () => Result | Promise<Result>) => Promise<Result>;

/** A queue with a single key. */
export function createQueue(): Enqueue {
  const queue = new KeyedQueue();
  return (work) => queue.enqueue('', work);
}
