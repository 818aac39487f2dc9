import { Pool, TypeOverrides, types, type PoolClient, type QueryResultRow } from 'pg';
import type { Logger } from 'winston';
import { Refusal } from '@dustline/core/api/errors';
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

export function connectDatabase(url: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: url,
    types: isoTimestamps,
    connectionTimeoutMillis: 5000,
    query_timeout: 30_000,
    // Frees the locks of a server that was cut off in the middle of a transaction.
    idle_in_transaction_session_timeout: 60_000,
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
        await tx.rows('ROLLBACK').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
