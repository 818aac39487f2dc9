import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import { Client } from 'pg';

const NOT_ALLOWED = '42501';

/** Connects, or fails with one line that says what to do. */
export async function connectOnce(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause: error.code },
    );
  });
  return client;
}

async function requireSetUp(client: Client): Promise<void> {
  const { host, user, database } = client;
  const holds = async (sql: string): Promise<boolean> => !!(await client.query(sql)).rowCount;
  if (!(await holds(`SELECT FROM pg_available_extensions WHERE name = 'postgis'`))) {
    throw new Error(`PostgreSQL at ${host} has no PostGIS. Install PostGIS there and start again.`);
  }
  if (!(await holds(`SELECT WHERE has_schema_privilege('public', 'CREATE')`))) {
    throw new Error(
      `The PostgreSQL role ${user} may not create tables. Make it the owner of ${database}, and add PostGIS there as a superuser.`,
    );
  }
}

async function applyMigrations(databaseUrl: string, migrationsDir: string): Promise<void> {
  const client = await connectOnce(databaseUrl);
  try {
    await requireSetUp(client);
    await runner({
      dbClient: client,
      dir: migrationsDir,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: () => {},
    }).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== NOT_ALLOWED || !error.message.includes('postgis')) throw error;
      throw new Error(
        `The PostgreSQL role ${client.user} may not add PostGIS. As a superuser, run "CREATE EXTENSION postgis" in ${client.database}.`,
      );
    });
  } finally {
    await client.end();
  }
}

/** Servers that start together take turns. */
export async function migrate(databaseUrl: string, migrationsDir: string): Promise<void> {
  const lockHolder = await connectOnce(databaseUrl);
  try {
    // Behind a pooler, a session's lock would stay on a connection that is then lent to others.
    await lockHolder.query(`BEGIN; SELECT pg_advisory_xact_lock(${PG_MIGRATE_LOCK_ID})`);
    await applyMigrations(databaseUrl, migrationsDir);
  } finally {
    await lockHolder.end();
  }
}
