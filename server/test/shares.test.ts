import { describe, expect } from 'vitest';
import { createSamplePayload } from '../dev/samplePayload.js';
import { EXAMPLE_PAYLOAD } from '../src/shares/examplePayload.js';
import { shareLinkSchema, shareResponseSchema } from '../src/shares/share.schemas.js';
import { test } from './support/fixtures.js';
import { createPayload } from './support/payloads.js';
import { createShare } from './support/testServer.js';

const UNKNOWN_SHARE_PATH = '/shares/0000000000000000000000';
const UPDATE_BODY = { payload: createPayload({ project: { name: 'Oak Avenue' } }) };

describe('POST /shares', () => {
  test('returns a link under PUBLIC_URL', async ({ owner }) => {
    const response = await owner.post('/shares').send({ payload: EXAMPLE_PAYLOAD }).expect(201);
    const { shareId, url } = shareLinkSchema.parse(response.body);
    expect(url).toBe(`https://floorsum.example/s/${shareId}`);
  });

  test('generates an id of 22 letters and digits', ({ shareId }) => {
    expect(shareId).toMatch(/^[A-Za-z\d]{22}$/);
  });

  test('creates a new link for a project that was shared before', async ({ owner, shareId }) => {
    await owner.delete(`/shares/${shareId}`).expect(204);
    expect(await createShare(owner)).not.toBe(shareId);
  });
});

describe('GET /shares/:id', () => {
  test('returns the snapshot and nothing about its owner', async ({ api, shareId }) => {
    const response = await api.get(`/shares/${shareId}`).expect(200);
    const updatedAt: unknown = expect.any(String);
    expect(response.body).toEqual({ revoked: false, shareId, payload: EXAMPLE_PAYLOAD, updatedAt });
  });

  test('matches the documented response schema', async ({ api, shareId }) => {
    const response = await api.get(`/shares/${shareId}`);
    expect(shareResponseSchema.safeParse(response.body).error).toBeUndefined();
  });

  test('returns a project of 5,000 rooms unchanged', async ({ api, owner }) => {
    const payload = createSamplePayload(5000);
    const response = await api.get(`/shares/${await createShare(owner, payload)}`);
    expect(response.body).toHaveProperty('payload', payload);
  });

  test('answers 404 for an unknown id', async ({ api }) => {
    await api.get(UNKNOWN_SHARE_PATH).expect(404);
  });

  test('answers 404 for an id with a NUL character', async ({ api }) => {
    await api.get('/shares/a%00b').expect(404);
  });

  test('answers 304 while the snapshot is unchanged', async ({ api, shareId }) => {
    const { headers } = await api.get(`/shares/${shareId}`);
    await api.get(`/shares/${shareId}`).set('If-None-Match', String(headers.etag)).expect(304);
  });

  test.for(['put', 'delete'] as const)(
    'invalidates the ETag after a %s',
    async (method, { api, owner, shareId }) => {
      const { headers } = await api.get(`/shares/${shareId}`);
      await owner[method](`/shares/${shareId}`).send(UPDATE_BODY);
      await api.get(`/shares/${shareId}`).set('If-None-Match', String(headers.etag)).expect(200);
    },
  );

  test('invalidates the ETag after the account is deleted', async ({ api, owner, shareId }) => {
    const { headers } = await api.get(`/shares/${shareId}`);
    await owner.delete('/account');
    await api.get(`/shares/${shareId}`).set('If-None-Match', String(headers.etag)).expect(200);
  });
});

describe('PUT /shares/:id', () => {
  test('overwrites the payload', async ({ api, owner, shareId }) => {
    await owner.put(`/shares/${shareId}`).send(UPDATE_BODY).expect(200);
    const response = await api.get(`/shares/${shareId}`);
    expect(response.body).toHaveProperty('payload.project.name', 'Oak Avenue');
  });

  test('returns the same link', async ({ owner, shareId }) => {
    const response = await owner.put(`/shares/${shareId}`).send(UPDATE_BODY);
    expect(response.body).toEqual({ shareId, url: `https://floorsum.example/s/${shareId}` });
  });

  test('advances updatedAt', async ({ server, owner, shareId }) => {
    await server.runSql("UPDATE shared_snapshots SET updated_at = '2020-01-01'");
    await owner.put(`/shares/${shareId}`).send(UPDATE_BODY).expect(200);
    const rows = await server.runSql(
      "SELECT 1 FROM shared_snapshots WHERE updated_at > '2020-01-01'",
    );
    expect(rows).toHaveLength(1);
  });

  test('does not let another user update the share', async ({ server, api, shareId }) => {
    const otherUser = await server.signIn('other@example.com');
    await otherUser.put(`/shares/${shareId}`).send(UPDATE_BODY).expect(403);
    const response = await api.get(`/shares/${shareId}`);
    expect(response.body).toHaveProperty('payload.project.name', 'Maple Street');
  });

  test('answers 404 for a revoked share', async ({ owner, shareId }) => {
    await owner.delete(`/shares/${shareId}`).expect(204);
    await owner.put(`/shares/${shareId}`).send(UPDATE_BODY).expect(404);
  });

  test('answers 404 for an unknown id', async ({ owner }) => {
    await owner.put(UNKNOWN_SHARE_PATH).send(UPDATE_BODY).expect(404);
  });
});

describe('DELETE /shares/:id', () => {
  test('makes the share return exactly {"revoked":true}', async ({ api, owner, shareId }) => {
    await owner.delete(`/shares/${shareId}`).expect(204);
    await api.get(`/shares/${shareId}`).expect(200, '{"revoked":true}');
  });

  test('erases the payload', async ({ server, owner, shareId }) => {
    await owner.delete(`/shares/${shareId}`).expect(204);
    expect(await server.runSql('SELECT payload FROM shared_snapshots')).toEqual([
      { payload: null },
    ]);
  });

  test('is idempotent', async ({ owner, shareId }) => {
    await owner.delete(`/shares/${shareId}`).expect(204);
    await owner.delete(`/shares/${shareId}`).expect(204);
  });

  test('succeeds for a share whose account was deleted', async ({ server, owner, shareId }) => {
    await owner.delete('/account').expect(204);
    const newAccount = await server.signIn();
    await newAccount.delete(`/shares/${shareId}`).expect(204);
  });

  test('does not let another user revoke the share', async ({ server, api, shareId }) => {
    const otherUser = await server.signIn('other@example.com');
    await otherUser.delete(`/shares/${shareId}`).expect(403);
    const response = await api.get(`/shares/${shareId}`);
    expect(response.body).toMatchObject({ revoked: false });
  });

  test('answers 404 for an unknown id', async ({ owner }) => {
    await owner.delete(UNKNOWN_SHARE_PATH).expect(404);
  });
});
