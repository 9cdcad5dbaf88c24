import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { readEnvironment } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for `CHROMIUM_PATH`, or else the Chromium on PATH. */
export function getChromiumOptions() {
  const { CHROMIUM_PATH, PATH = '' } = readEnvironment();
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidates.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', '--disable-sync', '--disable-gpu'] };
}
