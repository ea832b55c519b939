import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { SMTPServer } from 'smtp-server';

const CODE_SUBJECT = /^Subject: (\d{6}) is your Floorsum code/m;

/** Resolves to the output of one of the server package's scripts. */
export async function runServerScript(name: string, ...scriptArguments: string[]) {
  const npmArguments = ['run', '--silent', '--prefix', 'server', name, '--', ...scriptArguments];
  const { stdout } = await promisify(execFile)('npm', npmArguments);
  return stdout.trim();
}

/** Accepts mail on a free loopback port, and keeps the latest sign-in code of each recipient. */
export async function startInbox() {
  const codesByEmail = new Map<string, string | undefined>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      text(stream).then((message) => {
        for (const { address } of envelope.rcptTo)
          codesByEmail.set(address, CODE_SUBJECT.exec(message)?.[1]);
        acknowledge();
      }, acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    getCode: (email: string) => {
      const code = codesByEmail.get(email);
      if (code === undefined) throw new Error(`No sign-in code was sent to email ${email}`);
      return code;
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
