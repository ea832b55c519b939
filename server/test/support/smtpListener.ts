import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;

export async function startSmtpListener() {
  const messages: Email[] = [];
  /** Awaited before each message is accepted. Tests make it reject or stay pending. */
  const acceptMessage = vi.fn(() => Promise.resolve());

  async function receiveMessage(stream: NodeJS.ReadableStream): Promise<void> {
    const message = await PostalMime.parse(await buffer(stream));
    await acceptMessage();
    messages.push(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, _session, callback) {
      receiveMessage(stream).then(() => {
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    acceptMessage,
    close: () =>
      new Promise<void>((resolve) => {
        smtpServer.close(resolve);
      }),
  };
}
