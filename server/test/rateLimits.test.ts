import { describe, expect } from 'vitest';
import { getClientNetwork } from '../src/http/clientNetwork.js';
import { test } from './support/fixtures.js';
import { runConcurrently, type TestServer } from './support/testServer.js';

async function exhaustEmailLimit(server: TestServer): Promise<void> {
  await runConcurrently(10, () => server.requestCode().expect(204));
}

function verifyCodeFromAddress(server: TestServer, ipAddress: string) {
  return server.verifyCode('000000').set('X-Forwarded-For', ipAddress);
}

describe('code requests', () => {
  test('refuses the 11th request for an email address, in any case', async ({ server, smtp }) => {
    await exhaustEmailLimit(server);
    await server.requestCode('OWNER@example.com').expect(429);
    expect(smtp.messages).toHaveLength(10);
  });

  test('sends Retry-After in whole seconds', async ({ server }) => {
    await exhaustEmailLimit(server);
    await server.requestCode().expect('Retry-After', /^[1-9]\d{0,3}$/);
  });

  test('counts each email address separately', async ({ server }) => {
    await exhaustEmailLimit(server);
    await server.requestCode('other@example.com').expect(204);
  });

  test('shares the count between instances', async ({ server, startInstance }) => {
    await exhaustEmailLimit(await startInstance());
    await server.requestCode().expect(429);
  });

  test('refuses the 101st request from an IP address', async ({ server }) => {
    await runConcurrently(100, (index) =>
      server.requestCode(`user${index}@example.com`).expect(204),
    );
    await server.requestCode().expect(429);
  });

  test('stores only hashed keys', async ({ server }) => {
    await server.requestCode().expect(204);
    const rows = await server.runSql(
      "SELECT key ~ '^[a-z-]+:[0-9a-f]{64}$' AS hashed FROM rate_limits",
    );
    expect(rows).toEqual([{ hashed: true }, { hashed: true }]);
  });
});

describe('code verifications', () => {
  test('ignores X-Forwarded-For by default', async ({ server }) => {
    await runConcurrently(200, () => verifyCodeFromAddress(server, '192.0.2.1').expect(401));
    await verifyCodeFromAddress(server, '192.0.2.2').expect(429);
  });

  test('counts each forwarded address separately behind a trusted proxy', async ({
    startInstance,
  }) => {
    const server = await startInstance({ TRUST_PROXY_HOPS: '1' });
    await runConcurrently(200, () => verifyCodeFromAddress(server, '192.0.2.1'));
    await verifyCodeFromAddress(server, '192.0.2.1').expect(429);
    await verifyCodeFromAddress(server, '192.0.2.2').expect(401);
  });
});

describe('share uploads', () => {
  test('refuses the 121st upload of an account', async ({ owner }) => {
    await runConcurrently(120, () => owner.post('/shares').send({}).expect(400));
    await owner.post('/shares').send({}).expect(429);
  });
});

describe('getClientNetwork', () => {
  test.for([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['fe80::1%eth0', 'fe80::'],
    ['not an address', 'unknown'],
  ])('maps %s to %s', ([ipAddress, expected]) => {
    expect(getClientNetwork(ipAddress)).toBe(expected);
  });
});
