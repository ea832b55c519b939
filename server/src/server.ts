import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import closeWithGrace from 'close-with-grace';
import { createApp, type AppDependencies } from './app.js';
import { createDataSource } from './database/dataSource.js';
import { createHttpServer } from './http/httpServer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

type ServerDependencies = Omit<AppDependencies, 'dataSource'>;

interface RunningServer {
  port: number;
  /** Stops accepting connections, waits for requests in progress and closes the database pool. */
  close: () => Promise<void>;
}

export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { config, logger } = dependencies;
  const dataSource = await createDataSource(config.DATABASE_URL, logger).initialize();
  const app = createApp({ ...dependencies, dataSource });
  const httpServer = createHttpServer(app).listen(config.PORT);
  await once(httpServer, 'listening');

  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'Server is listening');

  return {
    port,
    close: async () => {
      await once(httpServer.close(), 'close');
      await dataSource.destroy();
    },
  };
}

/** Starts the server, and closes it and exits the process on a signal or an uncaught error. */
export async function runServer(dependencies: ServerDependencies): Promise<void> {
  const { logger } = dependencies;
  const server = await startServer(dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.error({ err }, 'Server is closing after an uncaught error');
    else logger.info({ signal }, 'Server is closing');
    await server.close();
  });
}
