import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { connectOnce } from '@dustline/backend/config/migrate';

const UNKNOWN_DATABASE = '3D000';

const devDatabaseUrl = (): string =>
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/dustline';

function siblingUrl(name: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function administer(sql: string): Promise<void> {
  const client = await connectOnce(siblingUrl('postgres'));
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

export async function throwAwayDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `dustline_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  return { url: siblingUrl(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
