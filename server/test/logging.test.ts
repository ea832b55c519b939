import { expect } from 'vitest';
import { EXAMPLE_PAYLOAD } from '../src/shares/examplePayload.js';
import { test } from './support/fixtures.js';
import { OWNER_EMAIL, type TestServer } from './support/testServer.js';

/** Returns the whole log once it contains `text`. An entry is written after its response is sent. */
async function waitForLog(server: TestServer, text: string): Promise<string> {
  await expect.poll(() => server.logLines.join('')).toContain(text);
  return server.logLines.join('');
}

test('logs the method, route pattern and status as JSON', async ({ server, api }) => {
  await api.get('/shares/0000000000000000000000');
  await waitForLog(server, '"route"');
  expect(JSON.parse(String(server.logLines.at(-1)))).toMatchObject({
    req: { method: 'GET' },
    res: { route: '/shares/:id', statusCode: 404 },
  });
});

test('omits share ids', async ({ server, api, shareId }) => {
  await api.get(`/shares/${shareId}`);
  await api.get(`/s/${shareId}`);
  await api.get(`/unknown/${shareId}`).set('Referer', `https://floorsum.example/s/${shareId}`);
  expect(await waitForLog(server, '"statusCode":404')).not.toContain(shareId);
});

test('omits tokens and email addresses', async ({ server, api }) => {
  const token = await server.createToken();
  await api.post('/auth/sign-out').auth(token, { type: 'bearer' });
  const log = await waitForLog(server, '/auth/sign-out');
  expect(log).not.toContain(token);
  expect(log).not.toContain(OWNER_EMAIL);
});

test('logs a failed query without its parameters', async ({ server, owner, shareId }) => {
  await server.runSql(
    'ALTER TABLE shared_snapshots ADD CONSTRAINT first_version CHECK (version = 1)',
  );
  await owner.put(`/shares/${shareId}`).send({ payload: EXAMPLE_PAYLOAD }).expect(500);
  const log = await waitForLog(server, 'first_version');
  expect(log).not.toContain(shareId);
  expect(log).not.toContain('Maple Street');
});
