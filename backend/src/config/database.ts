import { Pool, TypeOverrides, types, type PoolClient, type QueryResultRow } from 'pg';
import type { Logger } from 'winston';
import { Refusal } from '@dustline/core/api/errors';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { FairQueue, type Caller } from '@dustline/region/fairQueue';
import { loggable } from './logger';

/** What models run SQL on: the pool, or one transaction. Timestamps come back as ISO text. */
export interface Queryable {
  rows<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  row<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row | undefined>;
}

export interface Database extends Queryable {
  /** The same pool, in this caller's share. */
  for(caller: Caller | undefined): Database;
  /** For one row from an index, which cannot run long, and so is spared the cost of a time limit. */
  lookUp: Queryable['row'];
  /**
   * The work must query only `tx`: its caller may have no second connection. `lastQuery` makes one
   * query at most, which travels with the commit.
   */
  transaction<Result>(
    work: (tx: Queryable) => Promise<Result>,
    lastQuery?: (tx: Queryable) => unknown,
  ): Promise<Result>;
  close(): Promise<void>;
}

const MAX_WAITING = 20_000;

const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);
const isoTimestamps = new TypeOverrides();
isoTimestamps.setTypeParser(types.builtins.TIMESTAMPTZ, (text) =>
  parseTimestamp(text).toISOString(),
);

const queryable = (rows: Queryable['rows']): Queryable => ({
  rows,
  row: async <Row extends QueryResultRow>(sql: string, values?: unknown[]) =>
    (await rows<Row>(sql, values))[0],
});

/** Queries that are made together leave in one write, which is most of what each costs. */
const onConnection = (client: PoolClient): Queryable =>
  queryable(async (sql, values) => {
    const { stream } = client.connection;
    stream.cork();
    queueMicrotask(() => stream.uncork());
    return (await client.query(sql, values).catch(explainOutage)).rows;
  });

function explainOutage(cause: { severity?: string; code?: string }): never {
  // PostgreSQL's lost connections, exhaustion and shutdowns, and races lost to another
  // transaction: a deadlock, or a row deleted just as it was referred to.
  if (cause.severity && !/^(08|53|57|40|23503)/.test(cause.code ?? '')) throw cause;
  const refusal = new Refusal(
    'unavailable',
    'The server is having trouble. Try again in a moment.',
  );
  throw Object.assign(refusal, { cause });
}

/** Throws the refusal that a query would meet. */
export async function requireDatabase(db: Queryable): Promise<void> {
  await db.rows('SELECT');
}

export function connectDatabase(
  url: string,
  logger: Logger,
  { connections, patienceMs }: { connections: number; patienceMs: number },
): Database {
  const pool = new Pool({
    connectionString: url,
    types: isoTimestamps,
    max: connections,
    connectionTimeoutMillis: 5 * SECOND_MS,
    // Opening a connection takes longest in a rush, which is when the spare ones are needed.
    idleTimeoutMillis: 3 * MINUTE_MS,
    // Gives up on a PostgreSQL that has gone silent. One that is only slow says so first.
    query_timeout: patienceMs + SECOND_MS / 2,
    pipeline: true,
    keepAlive: true,
  });
  // Without listeners a dropped connection, idle or in use, would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn('database connection lost', loggable(error))),
  );

  const queue = new FairQueue({
    slots: connections,
    maxWaiting: MAX_WAITING,
    maxWaitMs: patienceMs,
  });
  // Set in each transaction, because a pooler such as PgBouncer keeps no setting for longer. The
  // second frees the locks of a server that was cut off in the middle of one.
  const begin = `BEGIN; SET LOCAL statement_timeout = ${patienceMs};
    SET LOCAL idle_in_transaction_session_timeout = ${3 * patienceMs}`;
  let loggedFault: string | undefined;

  async function connect(): Promise<PoolClient> {
    const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
      // No query has been sent, so this message cannot quote a rider.
      const cause = error.message || error.code;
      if (cause !== loggedFault) logger.error('cannot connect to PostgreSQL', { cause });
      loggedFault = cause;
      return explainOutage(error);
    });
    loggedFault = undefined;
    return client;
  }

  async function borrow<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result> {
    const client = await connect();
    const tx = onConnection(client);
    let broken = false;
    try {
      return await work(tx);
    } catch (error) {
      // A silent connection would keep the caller waiting again. Closing it also rolls back.
      broken = error instanceof Refusal && error.code === 'unavailable';
      if (!broken) await tx.rows('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  function databaseFor(caller?: Caller): Database {
    const enqueue: typeof borrow = (work) => queue.run(caller, () => borrow(work));
    return {
      // Sent together, so that a lone query still takes one round trip.
      ...queryable(<Row extends QueryResultRow>(sql: string, values?: unknown[]) =>
        enqueue(async ({ rows }) => {
          const [, found] = await Promise.all([
            rows(begin),
            rows<Row>(sql, values),
            rows('COMMIT'),
          ]);
          return found;
        }),
      ),
      lookUp: (sql, values) => enqueue(({ row }) => row(sql, values)),
      transaction: (work, lastQuery) =>
        enqueue(async (tx) => {
          const [, result] = await Promise.all([tx.rows(begin), work(tx)]);
          await Promise.all([lastQuery?.(tx), tx.rows('COMMIT')]);
          return result;
        }),
      for: databaseFor,
      close: () => pool.end(),
    };
  }
  return databaseFor();
}
