import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from './postgres';

const BUILT_SERVER_ARGUMENTS = ['server/dist/main.js'];

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Creates an empty database and photo directory, as the variables that a server takes. */
export async function createTemporaryStorage() {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(join(tmpdir(), 'guidetally-photos-'));
  return {
    environment: { DATABASE_URL: database.url, PHOTO_DIR: photoDirectory, PORT: '0' },
    remove: () => Promise.all([database.drop(), rm(photoDirectory, { recursive: true })]),
  };
}

/** Runs a Node program that first prints a JSON line with its `port`. */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = BUILT_SERVER_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      LOG_LEVEL: 'info',
      SMTP_URL: '',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    child.stdout.once('data', (output: Buffer) =>
      resolve(Number(/"port":(\d+)/.exec(output.toString())?.[1])),
    );
    void exit.then(() => reject(new Error(`${nodeArguments.join(' ')} exited before listening.`)));
  });
  child.stdout.resume();
  return {
    url: `http://localhost:${port}`,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
