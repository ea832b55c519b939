import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';

describe('sessions', () => {
  test.for([
    ['post', '/shares'],
    ['put', '/shares/0000000000000000000000'],
    ['delete', '/shares/0000000000000000000000'],
    ['post', '/auth/sign-out'],
    ['delete', '/account'],
  ] as const)('%s %s requires a token', async ([method, path], { api }) => {
    await api[method](path).expect(401).expect('WWW-Authenticate', 'Bearer');
  });

  test('refuses an unknown token', async ({ api }) => {
    await api.delete('/account').auth('unknown', { type: 'bearer' }).expect(401);
  });

  test('does not store the token', async ({ server }) => {
    const token = await server.createToken();
    const rows = await server.runSql('SELECT * FROM sessions');
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test.for([
    { ageDays: 89, expectedStatus: 204 },
    { ageDays: 90, expectedStatus: 401 },
  ])(
    'answers $expectedStatus after $ageDays days',
    async ({ ageDays, expectedStatus }, { server, owner }) => {
      await server.runSql(
        `UPDATE sessions SET expires_at = expires_at - interval '${ageDays} days'`,
      );
      await owner.post('/auth/sign-out').expect(expectedStatus);
    },
  );

  test('deletes expired sessions at the next sign-in', async ({ server }) => {
    await server.signIn('other@example.com');
    await server.runSql('UPDATE sessions SET expires_at = now()');
    await server.signIn();
    expect(await server.runSql('SELECT 1 FROM sessions')).toHaveLength(1);
  });
});

describe('POST /auth/sign-out', () => {
  test('invalidates the token', async ({ owner, shareId }) => {
    await owner.post('/auth/sign-out').expect(204);
    await owner.delete(`/shares/${shareId}`).expect(401);
  });

  test('keeps the other sessions of the account', async ({ server, owner, shareId }) => {
    const secondDevice = await server.signIn();
    await owner.post('/auth/sign-out').expect(204);
    await secondDevice.delete(`/shares/${shareId}`).expect(204);
  });
});
