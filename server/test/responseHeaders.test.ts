import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';

describe.for(['/shares', '/s'])('GET %s/:id', (basePath) => {
  test('requires revalidation of a cached copy', async ({ api, shareId }) => {
    await api.get(`${basePath}/${shareId}`).expect('Cache-Control', 'private, no-cache');
  });

  test('forbids indexing', async ({ api, shareId }) => {
    await api.get(`${basePath}/${shareId}`).expect('X-Robots-Tag', 'noindex, nofollow');
  });

  test('compresses the body', async ({ api, shareId }) => {
    await api
      .get(`${basePath}/${shareId}`)
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });
});

test('the content security policy allows only same-origin styles, fonts and images', async ({
  api,
  shareId,
}) => {
  const response = await api.get(`/s/${shareId}`);
  expect(response.get('Content-Security-Policy')?.split(';')).toEqual([
    "default-src 'none'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

describe('CORS', () => {
  const CORS_ORIGINS = 'http://localhost:8081, https://preview.example';

  test('allows no origin by default', async ({ api }) => {
    const response = await api.get('/health').set('Origin', 'https://preview.example');
    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  test.for([
    { origin: 'https://preview.example', expected: 'https://preview.example' },
    { origin: 'https://unlisted.example', expected: undefined },
  ])(
    'answers a preflight from $origin with $expected',
    async ({ origin, expected }, { startInstance }) => {
      const { api } = await startInstance({ CORS_ORIGINS });
      const response = await api.options('/shares').set('Origin', origin);
      expect(response.get('Access-Control-Allow-Origin')).toBe(expected);
    },
  );

  test('exposes Retry-After', async ({ startInstance }) => {
    const { api } = await startInstance({ CORS_ORIGINS });
    const response = await api.get('/health').set('Origin', 'https://preview.example');
    expect(response.get('Access-Control-Expose-Headers')).toBe('Retry-After');
  });
});
