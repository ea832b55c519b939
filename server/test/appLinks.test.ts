import { test } from './support/fixtures.js';

const FINGERPRINT = new Array(32).fill('AB').join(':');

test.for(['apple-app-site-association', 'assetlinks.json'])(
  'answers 404 for %s when it is not configured',
  async (fileName, { api }) => {
    await api.get(`/.well-known/${fileName}`).expect(404);
  },
);

test('associates share links with the iOS app', async ({ startInstance }) => {
  const { api } = await startInstance({ APPLE_APP_ID: 'ABCDE12345.com.example.floorsum' });
  await api.get('/.well-known/apple-app-site-association').expect(200, {
    applinks: {
      details: [{ appIDs: ['ABCDE12345.com.example.floorsum'], components: [{ '/': '/s/*' }] }],
    },
  });
});

test('associates the domain with the Android app', async ({ startInstance }) => {
  const { api } = await startInstance({
    ANDROID_PACKAGE_NAME: 'com.example.floorsum',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  });
  await api.get('/.well-known/assetlinks.json').expect(200, [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.floorsum',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
