import { runner } from 'node-pg-migrate';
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

export async function migrate(databaseUrl: string, migrationsDir: string): Promise<void> {
  const client = await connectOnce(databaseUrl);
  try {
    await requireSetUp(client);
    await runner({
      dbClient: client,
      dir: migrationsDir,
      direction: 'up',
      migrationsTable: 'migrations',
      // Servers that start together take turns.
      advisoryLockMode: 'wait',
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
