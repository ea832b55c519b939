import { expect } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../dev/database.js';
import { test } from './support/fixtures.js';

async function dropConnections(databaseUrl: string): Promise<void> {
  const terminatedBackends = await runMaintenanceQuery(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [getDatabaseName(databaseUrl)],
  );
  expect(terminatedBackends).not.toHaveLength(0);
}

test('reports healthy while the database answers', async ({ api }) => {
  await api.get('/health').expect(200, { status: 'ok' });
});

test('reports 503 while the database refuses connections', async ({ api, databaseUrl }) => {
  await runMaintenanceQuery(
    databaseUrl,
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS false`,
  );
  await dropConnections(databaseUrl);
  await expect.poll(async () => (await api.get('/health')).status).toBe(503);
});

test('answers again after its database connections are dropped', async ({
  api,
  databaseUrl,
  shareId,
}) => {
  await dropConnections(databaseUrl);
  await expect.poll(async () => (await api.get(`/shares/${shareId}`)).status).toBe(200);
});

test('hides the details of a failed query from the client', async ({ server, api, shareId }) => {
  await server.runSql('DROP TABLE shared_snapshots');
  await api.get(`/shares/${shareId}`).expect(500, {
    error: { code: 'internal_error', message: 'The server failed to handle the request' },
  });
});
