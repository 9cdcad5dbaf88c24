// Compiles each schema on first use. It must come before any module that defines one.
import 'zod/compile';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './server';

const WEB_DIRECTORY = resolve(__dirname, '../../dist/web');

async function runServer() {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer({
    config,
    logger,
    mailer: config.smtpUrl ? createSmtpMailer(config.smtpUrl, config.mailFrom) : null,
    getNow: () => new Date(),
    createListener: (context) => createApp(context, WEB_DIRECTORY),
  });
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  logger.info({ port: server.port }, 'listening');

  await stopSignal;
  await server.stop();
  logger.info('stopped');
}

runServer().catch((error: NodeJS.ErrnoException) => {
  console.error(`The Guidetally server failed. ${error.message || error.code}`);
  process.exit(1);
});
