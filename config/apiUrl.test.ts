import { resolveApiUrl } from './apiUrl';

test('accepts an https address in a release build', () => {
  expect(resolveApiUrl('https://floorsum.example', true).origin).toBe('https://floorsum.example');
});

test.each([undefined, 'http://floorsum.example', 'floorsum.example'])(
  'rejects %s in a release build',
  (value) => {
    expect(() => resolveApiUrl(value, true)).toThrow(
      'A release build requires API_URL to be the https address',
    );
  },
);

test('defaults to the local server in development', () => {
  expect(resolveApiUrl(undefined, false).origin).toBe('http://localhost:4000');
});

test('rejects an address with a path', () => {
  expect(() => resolveApiUrl('https://floorsum.example/api', false)).toThrow('must be an origin');
});
