import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { connectOnce } from '@dustline/backend/config/migrate';

const UNKNOWN_DATABASE = '3D000';
const TEMPLATE = 'dustline_test_template';

const devDatabaseUrl = (): string =>
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/dustline';

function siblingUrl(name: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function administer(sql: string, database = 'postgres'): Promise<void> {
  const client = await connectOnce(siblingUrl(database));
  await client.query(sql).finally(() => client.end());
}

export async function ensureDevDatabase(): Promise<string> {
  const url = devDatabaseUrl();
  try {
    await (await connectOnce(url)).end();
  } catch (error) {
    if ((error as Error).cause !== UNKNOWN_DATABASE) throw error;
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await administer(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
  return url;
}

/** Adding PostGIS takes far longer than copying a database that has it. */
async function ensureTemplate(): Promise<string> {
  const client = await connectOnce(siblingUrl('postgres'));
  try {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE]);
    const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [TEMPLATE]);
    if (found.rowCount) return TEMPLATE;
    await client.query(`CREATE DATABASE ${TEMPLATE}`);
    await administer('CREATE EXTENSION postgis', TEMPLATE);
    return TEMPLATE;
  } finally {
    await client.end();
  }
}

export async function throwAwayDatabase({ withPostgis = true } = {}): Promise<{
  url: string;
  drop(): Promise<void>;
}> {
  const name = `dustline_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name} TEMPLATE ${withPostgis ? await ensureTemplate() : 'DEFAULT'}`,
  );
  return { url: siblingUrl(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
