import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';
import type { Mailer } from './mailer.js';
import { renderSignInEmail } from './signInEmail.js';

// Shorter than the app's 10 s request timeout, so that the app receives the failure.
const DEFAULT_TIMEOUT_MS = 8000;

interface SmtpMailerOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer(options: SmtpMailerOptions): Mailer {
  const { url, from, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendSignInCode(message) {
      const delivery = transport.sendMail({
        from,
        to: message.email,
        ...renderSignInEmail(message),
      });
      // Nodemailer's timeouts close a stalled socket but apply per step; this bounds their sum.
      await pTimeout(delivery, { milliseconds: timeoutMs });
    },
  };
}
