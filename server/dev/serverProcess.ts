import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { z } from 'zod';

const listeningLogSchema = z.object({ port: z.int() });

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop: () => Promise<number | null>;
}

/** Runs Node with `nodeArguments`, and waits for a first JSON log line that holds the port. */
export async function spawnServer(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      PORT: '0',
      LOG_LEVEL: 'info',
      PUBLIC_URL: 'https://floorsum.example',
      MAIL_FROM: 'no-reply@floorsum.example',
      AUTH_SECRET: 'child-process-secret-not-for-production',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closeEvent = once(child, 'close');

  const lines = createInterface(child.stdout);
  const eventArguments: unknown[] = await Promise.race([once(lines, 'line'), closeEvent]);
  lines.close();
  child.stdout.resume();

  const output = String(eventArguments[0]);
  const log = listeningLogSchema.safeParse(JSON.parse(output));
  if (!log.success) throw new Error(`node ${nodeArguments.join(' ')} failed to start: ${output}`);

  return {
    url: `http://127.0.0.1:${log.data.port}`,
    stop: async () => {
      child.kill('SIGTERM');
      await closeEvent;
      return child.exitCode;
    },
  };
}
