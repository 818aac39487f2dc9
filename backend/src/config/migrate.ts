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

export async function migrate(databaseUrl: string, migrationsDir: string): Promise<void> {
  const client = await connectOnce(databaseUrl);
  try {
    const postgis = await client.query(
      `SELECT FROM pg_available_extensions WHERE name = 'postgis'`,
    );
    if (!postgis.rowCount) {
      throw new Error(
        `PostgreSQL at ${client.host} has no PostGIS. Install PostGIS there and start again.`,
      );
    }
    await runner({
      dbClient: client,
      dir: migrationsDir,
      direction: 'up',
      migrationsTable: 'migrations',
      // Servers that start together take turns.
      advisoryLockMode: 'wait',
      log: () => {},
    }).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== NOT_ALLOWED) throw error;
      throw new Error(
        `PostgreSQL refused to set up the database (${error.message}). As a superuser, make ` +
          `${client.user} the owner of ${client.database}, and add PostGIS to it with "CREATE EXTENSION postgis".`,
      );
    });
  } finally {
    await client.end();
  }
}
