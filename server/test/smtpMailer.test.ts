import { expect } from 'vitest';
import { createSmtpMailer } from '../src/mail/smtpMailer.js';
import { test } from './support/fixtures.js';

function sendMessage(url: string, timeoutMs?: number): Promise<void> {
  const mailer = createSmtpMailer({ url, from: 'Floorsum <no-reply@floorsum.example>', timeoutMs });
  return mailer.sendSignInCode({ email: 'owner@example.com', code: '048105', lifetimeMinutes: 10 });
}

test('sends from the configured sender', async ({ smtp }) => {
  await sendMessage(smtp.url);
  expect(smtp.messages[0]?.from).toEqual({
    name: 'Floorsum',
    address: 'no-reply@floorsum.example',
  });
});

test.for(['subject', 'text', 'html'] as const)(
  'puts the code in the %s',
  async (part, { smtp }) => {
    await sendMessage(smtp.url);
    expect(smtp.messages[0]?.[part]).toContain('048105');
  },
);

test('times out when the mail server never replies', async ({ smtp }) => {
  smtp.acceptMessage.mockReturnValue(new Promise(() => undefined));
  await expect(sendMessage(smtp.url, 300)).rejects.toThrow(/timed out|timeout/i);
});
