import { randomUUID } from 'node:crypto';
import { runner } from 'node-pg-migrate';
import { throwAwayDatabase } from '@dustline/dev/server/databases';
import { connectOnce, migrate } from '../src/config/migrate';

const dir = `${__dirname}/../migrations`;

test('bans, blocks, alerts and events from release 1.0 still hold, and a group of nobody goes', async () => {
  const { url, drop } = await throwAwayDatabase();
  const dbClient = await connectOnce(url);
  const rows = async (sql: string) => (await dbClient.query(sql)).rows;
  const [eventId, routeId] = [randomUUID(), randomUUID()];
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
      INSERT INTO blocks SELECT a.id, b.id FROM users a, users b WHERE a.email < b.email;
      INSERT INTO memberships (scope_id, user_id, role, joined_at, sharing)
        SELECT id, owner_id, 'member', now(), true FROM scopes WHERE name = 'Owned';
      INSERT INTO sos_alerts (id, sender_id, held_at, changed_at) SELECT id, id, now(), now() FROM users;
      INSERT INTO sos_scopes SELECT id, scope_id FROM sos_alerts, memberships;
      INSERT INTO scopes (id, type, name, code, owner_id, state, went_live, created_at, start_at, meet_lat, meet_lon)
        SELECT '${eventId}', 'event', 'Rally', 'DDDDDD', owner_id, 'live', true, now(), '2027-06-01 10:00+02', 42, 1
        FROM scopes WHERE name = 'Owned';
      INSERT INTO shared_routes SELECT '${routeId}', id, owner_id, id, 1, '{"name": "Ridge"}', '{}', now()
        FROM scopes WHERE name = 'Rally'`);

    await migrate(url, dir);

    expect(
      await rows('SELECT email FROM bans JOIN users ON digest = address_digest(scope_id, email)'),
    ).toEqual([{ email: 'b@example.com' }]);
    expect(await rows('SELECT blocked_name FROM blocks')).toEqual([{ blocked_name: 'Ben' }]);
    const start = { startAt: '2027-06-01T08:00:00.000Z', meetName: '', meetLat: 42, meetLon: 1 };
    const options = [{ id: eventId, name: 'Ridge', routeId }];
    expect(await rows('SELECT name, days FROM scopes ORDER BY name')).toEqual([
      { name: 'Owned', days: [] },
      { name: 'Rally', days: [{ id: eventId, ...start, options }] },
    ]);
    // Ben had left the group with his alert open.
    expect(await rows('SELECT email FROM sos_scopes JOIN users ON id = sender_id')).toEqual([
      { email: 'a@example.com' },
    ]);
    expect(await rows('SELECT FROM sos_audience WHERE is_sender')).toHaveLength(2);
  } finally {
    await dbClient.end();
    await drop();
  }
});
