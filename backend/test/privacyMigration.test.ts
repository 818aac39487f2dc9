import { runner } from 'node-pg-migrate';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { connectOnce, migrate } from '../src/config/migrate';

const dir = `${__dirname}/../migrations`;

test('bans and blocks from release 1.0 still hold, and a group of nobody goes', async () => {
  const { url, drop } = await throwAwayDatabase();
  const dbClient = await connectOnce(url);
  const rows = async (sql: string) => (await dbClient.query(sql)).rows;
  try {
    await runner({
      dbClient,
      dir,
      direction: 'up',
      count: 4,
      migrationsTable: 'migrations',
      log() {},
    });
    await rows(`
      INSERT INTO users (email, display_name) VALUES ('a@example.com', 'Ana'), ('b@example.com', 'Ben');
      INSERT INTO scopes (type, name, code, owner_id, state, went_live, created_at) VALUES
        ('group', 'Owned', 'AAAAAA', (SELECT id FROM users WHERE display_name = 'Ana'), 'live', true, now()),
        ('group', 'Orphan', 'CCCCCC', NULL, 'ended', true, now());
      INSERT INTO bans SELECT scopes.id, users.id FROM scopes, users WHERE display_name = 'Ben';
      INSERT INTO blocks SELECT a.id, b.id FROM users a, users b WHERE a.email < b.email`);

    await migrate(url, dir);

    expect(
      await rows('SELECT email FROM bans JOIN users ON digest = address_digest(scope_id, email)'),
    ).toEqual([{ email: 'b@example.com' }]);
    expect(await rows('SELECT blocked_name FROM blocks')).toEqual([{ blocked_name: 'Ben' }]);
    expect(await rows('SELECT name FROM scopes')).toEqual([{ name: 'Owned' }]);
  } finally {
    await dbClient.end();
    await drop();
  }
});
