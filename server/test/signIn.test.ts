import { describe, expect } from 'vitest';
import { test } from './support/fixtures.js';
import { OWNER_EMAIL, runConcurrently } from './support/testServer.js';

function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/request-code', () => {
  test('sends the email to the trimmed, lowercase address', async ({ server, smtp }) => {
    await server.requestCode('  Owner@Example.COM ').expect(204);
    expect(smtp.messages).toMatchObject([{ to: [{ address: 'owner@example.com' }] }]);
  });

  test('stores neither the code nor the email address', async ({ server }) => {
    const code = await server.receiveCode();
    const rows = await server.runSql('SELECT * FROM sign_in_codes');
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b|${OWNER_EMAIL}`));
  });

  test.for([
    ['no domain', 'owner'],
    ['two recipients', 'a@example.com, b@example.com'],
    ['a line break', 'a@example.com\r\nBcc: b@example.com'],
    ['a NUL character', 'a\u0000@example.com'],
    ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
  ])('rejects an address with %s', async ([, email], { server }) => {
    await server.requestCode(email).expect(400);
  });

  test('answers 503 when the mail server rejects the message', async ({ server, smtp }) => {
    smtp.acceptMessage.mockRejectedValueOnce(new Error('Mailbox unavailable'));
    const response = await server.requestCode().expect(503);
    expect(response.body).toMatchObject({ error: { code: 'mail_unavailable' } });
  });

  test('keeps the previous code valid when a resend fails', async ({ server, smtp }) => {
    const code = await server.receiveCode();
    smtp.acceptMessage.mockRejectedValueOnce(new Error('Mailbox unavailable'));
    await server.requestCode().expect(503);
    await server.verifyCode(code).expect(200);
  });

  test('deletes expired codes', async ({ server }) => {
    await server.receiveCode('other@example.com');
    await server.runSql('UPDATE sign_in_codes SET expires_at = now()');
    await server.receiveCode();
    expect(await server.runSql('SELECT 1 FROM sign_in_codes')).toHaveLength(1);
  });
});

describe('POST /auth/verify', () => {
  test('returns a 256-bit token for the emailed code', async ({ server }) => {
    expect(await server.createToken()).toMatch(/^[\w-]{43}$/);
  });

  test('ignores the case and padding of the email address', async ({ server }) => {
    await server.verifyCode(await server.receiveCode(), ' OWNER@example.com ').expect(200);
  });

  test('refuses a wrong code', async ({ server }) => {
    const response = await server
      .verifyCode(createWrongCode(await server.receiveCode()))
      .expect(401);
    expect(response.body).toMatchObject({ error: { code: 'invalid_code' } });
  });

  test('refuses a code that was sent to another address', async ({ server }) => {
    await server.verifyCode(await server.receiveCode('other@example.com')).expect(401);
  });

  test('rejects a code that is not six digits', async ({ server }) => {
    await server.verifyCode('12345').expect(400);
  });

  test('refuses a code that was hashed with another AUTH_SECRET', async ({
    server,
    startInstance,
  }) => {
    const otherInstance = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });
    await otherInstance.verifyCode(await server.receiveCode()).expect(401);
  });

  test.for([
    { ageMinutes: 9, expectedStatus: 200 },
    { ageMinutes: 10, expectedStatus: 401 },
  ])(
    'answers $expectedStatus after $ageMinutes minutes',
    async ({ ageMinutes, expectedStatus }, { server }) => {
      const code = await server.receiveCode();
      await server.runSql(
        `UPDATE sign_in_codes SET expires_at = expires_at - interval '${ageMinutes} minutes'`,
      );
      await server.verifyCode(code).expect(expectedStatus);
    },
  );

  test.for([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 401 },
    { wrongCount: 50, expectedStatus: 401 },
  ])(
    'answers $expectedStatus to the right code after $wrongCount concurrent wrong codes',
    async ({ wrongCount, expectedStatus }, { server }) => {
      const code = await server.receiveCode();
      await runConcurrently(wrongCount, () => server.verifyCode(createWrongCode(code)).expect(401));
      await server.verifyCode(code).expect(expectedStatus);
    },
  );

  test('compares only 5 of 50 concurrent guesses', async ({ server }) => {
    const wrongCode = createWrongCode(await server.receiveCode());
    await runConcurrently(50, () => server.verifyCode(wrongCode));
    expect(await server.runSql('SELECT attempt_count FROM sign_in_codes')).toEqual([
      { attempt_count: 5 },
    ]);
  });

  test('accepts a code once among concurrent requests', async ({ server }) => {
    const code = await server.receiveCode();
    const responses = await runConcurrently(4, () => server.verifyCode(code));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('refuses the previous code after a resend', async ({ server }) => {
    const previousCode = await server.receiveCode();
    await server.receiveCode();
    await server.verifyCode(previousCode).expect(401);
  });

  test('resets the attempt count for a new code', async ({ server }) => {
    const wrongCode = createWrongCode(await server.receiveCode());
    await runConcurrently(5, () => server.verifyCode(wrongCode));
    await server.verifyCode(await server.receiveCode()).expect(200);
  });
});
