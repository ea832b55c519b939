import { describe, expect } from 'vitest';
import { EXAMPLE_PAYLOAD } from '../src/shares/examplePayload.js';
import { test } from './support/fixtures.js';
import { createPayload } from './support/payloads.js';
import { createShare } from './support/testServer.js';

describe('share payloads', () => {
  test('keeps the unknown keys of a newer schemaVersion', async ({ api, owner }) => {
    const payload = {
      ...createPayload({ project: { taxPct: '8' }, roomSummary: { perimeter: '51 ft' } }),
      schemaVersion: 2,
      attachments: [{ name: 'plan' }],
    };
    const response = await api.get(`/shares/${await createShare(owner, payload)}`);
    expect(response.body).toHaveProperty('payload', payload);
  });

  test.for([
    ['a NUL character', 'a\u0000b'],
    ['a lone surrogate', 'a\ud83d'],
    ['emoji and right-to-left text', '🏠 مطبخ'],
    ['quotes and SQL placeholders', `'"; :shareId $1 \\`],
  ])('stores a name with %s unchanged', async ([, name], { api, owner }) => {
    const shareId = await createShare(owner, createPayload({ project: { name } }));
    const response = await api.get(`/shares/${shareId}`);
    expect(response.body).toHaveProperty('payload.project.name', name);
  });

  test.for([
    ['null', null],
    ['schemaVersion 0', { ...EXAMPLE_PAYLOAD, schemaVersion: 0 }],
    ['a missing summary', { ...EXAMPLE_PAYLOAD, summary: undefined }],
    ['a name of 61 characters', createPayload({ project: { name: 'a'.repeat(61) } })],
    ['a numeric price', createPayload({ project: { pricePerUnit: 4.25 } })],
    ['a wasteFraction above 1', createPayload({ summary: { wasteFraction: 1.5 } })],
    ['markup in outlinePoints', createPayload({ roomSummary: { outlinePoints: '"/><a>' } })],
    ['a viewBox of three numbers', createPayload({ roomSummary: { viewBox: '0 0 10' } })],
  ])('rejects %s', async ([, payload], { owner }) => {
    await owner.post('/shares').send({ payload }).expect(400);
  });

  test('validates an update', async ({ owner, shareId }) => {
    await owner.put(`/shares/${shareId}`).send({ payload: {} }).expect(400);
  });

  test('names the invalid field', async ({ owner }) => {
    const payload = createPayload({ project: { bufferPct: '10%' } });
    const response = await owner.post('/shares').send({ payload });
    expect(response.body).toEqual({
      error: {
        code: 'invalid_request',
        message: 'body.payload.project.bufferPct: Expected a plain decimal such as 4.25',
      },
    });
  });

  test('rejects two million empty rooms without collecting their issues', async ({ owner }) => {
    const payload = { ...EXAMPLE_PAYLOAD, rooms: new Array<object>(2_000_000).fill({}) };
    const response = await owner.post('/shares').send({ payload }).expect(400);
    expect(response.body).toHaveProperty(
      'error.message',
      'body: Does not match the request schema',
    );
  });

  test('rejects an unknown key nested 100,000 levels deep', async ({ owner }) => {
    const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);
    const body = JSON.stringify({ payload: { ...EXAMPLE_PAYLOAD, extra: 'NESTED' } });
    await owner
      .post('/shares')
      .type('json')
      .send(body.replace('"NESTED"', nestedArrays))
      .expect(400);
  });
});

describe('request bodies', () => {
  test('answers 413 for a share above 10 MB', async ({ owner }) => {
    const payload = { ...EXAMPLE_PAYLOAD, padding: 'x'.repeat(10 * 1024 * 1024) };
    const response = await owner.post('/shares').send({ payload }).expect(413);
    expect(response.body).toMatchObject({ error: { code: 'payload_too_large' } });
  });

  test('answers 413 for a sign-in request above 2 kB', async ({ server }) => {
    await server.requestCode('a'.repeat(3000)).expect(413);
  });

  test('authenticates before it parses a share', async ({ api }) => {
    await api.post('/shares').type('json').send('{').expect(401);
  });

  test.for([
    ['malformed JSON', 'application/json', '{'],
    ['an empty body', 'application/json', ''],
    ['another media type', 'text/plain', '{}'],
    ['an unsupported charset', 'application/json; charset=latin1', '{}'],
  ] as const)('answers 400 for %s', async ([, contentType, body], { owner }) => {
    const response = await owner.post('/shares').type(contentType).send(body).expect(400);
    expect(response.body).toMatchObject({ error: { code: 'invalid_request' } });
  });
});

describe('request paths', () => {
  test('answers 400 for malformed percent-encoding', async ({ api }) => {
    await api.get('/shares/%E0%A4').expect(400);
  });

  test('answers an unknown route in the error format', async ({ api }) => {
    await api
      .get('/unknown')
      .expect(404, { error: { code: 'not_found', message: 'The resource does not exist' } });
  });
});
