import { expect, test } from 'vitest';
import { parseConfig, productionConfigSchema } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://floorsum:secret@db.example:5432/floorsum',
  SMTP_URL: 'smtps://user:secret@smtp.example:465',
  MAIL_FROM: 'Floorsum <no-reply@floorsum.example>',
  PUBLIC_URL: 'https://floorsum.example',
  AUTH_SECRET: 'x'.repeat(32),
};

function parseOverrides(overrides: NodeJS.ProcessEnv) {
  return parseConfig(productionConfigSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

test.for(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
  expect(parseOverrides({ [name]: undefined }).error?.issues).toMatchObject([{ path: [name] }]);
});

test.for([
  ['DATABASE_URL', 'mysql://db.example/floorsum'],
  ['SMTP_URL', 'https://smtp.example'],
  ['MAIL_FROM', 'Floorsum'],
  ['PUBLIC_URL', 'floorsum.example'],
  ['PUBLIC_URL', 'https://floorsum.example/api'],
  ['AUTH_SECRET', 'short'],
  ['PORT', '70000'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['CORS_ORIGINS', '*'],
  ['APPLE_APP_ID', 'com.example.floorsum'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
] as const)('rejects %s=%s', ([name, value]) => {
  expect(parseOverrides({ [name]: value }).error?.issues[0]?.path[0]).toBe(name);
});

test('uses the default for an empty variable', () => {
  expect(parseOverrides({ PORT: '' }).data?.PORT).toBe(4000);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseOverrides({ PUBLIC_URL: 'http://192.0.2.1:4000/' }).data?.PUBLIC_URL).toBe(
    'http://192.0.2.1:4000',
  );
});

test('requires a certificate fingerprint with an Android package name', () => {
  const { error } = parseOverrides({ ANDROID_PACKAGE_NAME: 'com.example.floorsum' });
  expect(error?.issues).toMatchObject([{ path: ['ANDROID_CERT_FINGERPRINTS'] }]);
});
