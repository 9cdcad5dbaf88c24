import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Exports an Expo project for the browser, with a service worker that caches all of it. */
export async function exportWebApp(
  projectDirectory: string,
  outputDirectory: string,
): Promise<void> {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    swDest: join(outputDirectory, 'service-worker.js'),
    // Workbox's defaults leave out large files and SQLite and the icon font, under node_modules/.
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health$/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(`Workbox left files uncached: ${warnings.join(' ')}`);
}
