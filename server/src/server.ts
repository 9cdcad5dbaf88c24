import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { ServerContext } from './context';
import { openDataSource } from './database/dataSource';
import { openPhotoStorage } from './photos/photoStorage';
import { startPurgeTimer } from './purge';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the 60 s idle timeout of common proxies, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface ServerOptions extends Pick<ServerContext, 'config' | 'mailer' | 'logger' | 'getNow'> {
  createListener?: (context: ServerContext) => RequestListener;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Finishes the requests in progress, then releases the port and the database. */
  stop: () => Promise<void>;
}

/** Connects to PostgreSQL, migrates it and starts listening. */
export async function startServer({
  createListener = createApp,
  ...options
}: ServerOptions): Promise<RunningServer> {
  const photoStorage = await openPhotoStorage(options.config.photoDirectory);
  const dataSource = await openDataSource(options.config.databaseUrl, options.logger);
  const context = { ...options, dataSource, photoStorage };

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createListener(context),
  );
  await once(httpServer.listen(options.config.port), 'listening');
  const stopPurgeTimer = startPurgeTimer(context);

  async function stop() {
    const idleSweep = setInterval(() => httpServer.closeIdleConnections(), 100);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleSweep);
    clearTimeout(deadline);
    await stopPurgeTimer();
    await dataSource.destroy();
  }

  return { context, port: (httpServer.address() as AddressInfo).port, stop };
}
