import { Pool, TypeOverrides, types, type PoolClient, type QueryResultRow } from 'pg';
import type { Logger } from 'winston';
import { Refusal } from '@dustline/core/api/errors';
import { SECOND_MS } from '@dustline/core/time';
import { loggable } from './logger';

/** What models run SQL on: the pool, or one transaction. Timestamps come back as ISO text. */
export interface Queryable {
  rows<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  row<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row | undefined>;
}

export interface Database extends Queryable {
  transaction<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);
const isoTimestamps = new TypeOverrides();
isoTimestamps.setTypeParser(types.builtins.TIMESTAMPTZ, (text) =>
  parseTimestamp(text).toISOString(),
);

function queryable(client: Pool | PoolClient): Queryable {
  const rows = async <Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> => (await client.query<Row>(sql, values).catch(explainOutage)).rows;
  return {
    rows,
    row: async <Row extends QueryResultRow>(sql: string, values?: unknown[]) =>
      (await rows<Row>(sql, values))[0],
  };
}

function explainOutage(error: { severity?: string; code?: string }): never {
  // PostgreSQL's lost connections, exhaustion and shutdowns, and races lost to another
  // transaction: a deadlock, or a row deleted just as it was referred to.
  if (error.severity && !/^(08|53|57|40|23503)/.test(error.code ?? '')) throw error;
  throw new Refusal('unavailable', 'The server is having trouble. Try again in a moment.');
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
    // The first gives up on a PostgreSQL that has gone silent, and the second stops its work.
    query_timeout: patienceMs,
    statement_timeout: patienceMs,
    // Frees the locks of a server that was cut off in the middle of a transaction.
    idle_in_transaction_session_timeout: 3 * patienceMs,
    keepAlive: true,
  });
  // Without listeners a dropped connection, idle or in use, would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn('database connection lost', loggable(error))),
  );

  return {
    ...queryable(pool),
    async transaction(work) {
      const client = await pool.connect().catch(explainOutage);
      const tx = queryable(client);
      let broken = false;
      try {
        await tx.rows('BEGIN');
        const result = await work(tx);
        await tx.rows('COMMIT');
        return result;
      } catch (error) {
        // A silent connection would keep the caller waiting again. Closing it also rolls back.
        broken = error instanceof Refusal && error.code === 'unavailable';
        if (!broken) await tx.rows('ROLLBACK').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
