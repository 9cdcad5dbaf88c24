import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { hasErrorCode } from '@guidetally/domain/apiErrors';
import cors from 'cors';
import express from 'express';
import { createApp } from '../../server/src/app';
import type { Mailer } from '../../server/src/auth/mailer';
import { parseConfig } from '../../server/src/config';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/server';
import { DEMO_LOGIN } from '../demoLogin';
import { seedDemoAccount } from '../seedDemoAccount';
import { readEnvironment } from './environment';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './postgres';

const printingMailer: Mailer = {
  sendMail: ({ to, subject, text }) =>
    Promise.resolve(console.log(`\nMail to ${to}: ${subject}\n${text}\n`)),
};

/** Runs Expo until it exits or this process is told to stop. */
async function runExpo(apiPort: number): Promise<void> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
}

async function startDev() {
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    ...readEnvironment(),
    DATABASE_URL: getDevDatabaseUrl(),
  });
  await createDatabaseIfMissing(config.databaseUrl);
  const server = await startServer({
    config,
    mailer: printingMailer,
    logger: createLogger(config.logLevel),
    getNow: () => new Date(),
    // In development the page comes from Expo's port, so the API is another origin.
    createListener: (context) => express().use(cors(), createApp(context)),
  });

  const apiUrl = `http://localhost:${server.port}`;
  await seedDemoAccount({ baseURL: apiUrl }).catch((error: unknown) => {
    if (!hasErrorCode(error, 'email_taken')) throw error;
    console.log(
      'The demo password was changed in this database. "Forgot password" prints a reset code here.',
    );
  });
  console.log(
    `\nAPI:        ${apiUrl}\nDemo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}\n`,
  );

  await runExpo(server.port);
  await server.stop();
}

startDev().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
