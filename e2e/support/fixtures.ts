import { test as baseTest, expect } from '@playwright/test';
import { createApiUser } from '../../dev/scripts/apiClient';
import { createTemporaryStorage, startServerProcess } from '../../dev/scripts/serverProcess';
import { SESSION_KEY } from '../../src/shared/utils/storage';
import { TODAY } from '../../test/support/records';

export { expect };

const START_TIME = new Date(`${TODAY}T08:00:00+02:00`);

/** Opens the app with a cached session of `user`, and waits for the first sync. */
export async function openSignedIn(page, user) {
  await page.goto('/health');
  await page.evaluate(
    ([key, session]) => localStorage.setItem(key, session),
    [SESSION_KEY, JSON.stringify(await user.createSession())],
  );
  await page.goto('/');
  await expect(page.getByTestId('swipe-area')).toBeVisible();
}

/** Sets the clock, and returns the list that collects the context's errors and warnings. */
async function prepareContext(context) {
  const messages = [];
  await context.clock.install({ time: START_TIME });
  context.on('weberror', (webError) => messages.push(webError.error().message));
  context.on('console', (message) => {
    // The browser itself logs each refused or failed request, which tests cause on purpose.
    const isProblem =
      ['error', 'warning'].includes(message.type()) &&
      !message.text().startsWith('Failed to load resource');
    if (isProblem) messages.push(message.text());
  });
  return messages;
}

export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const storage = await createTemporaryStorage();
      const server = await startServerProcess(storage.environment);
      await provide({ ...server, ...storage.environment });
      await server.stop();
      await storage.remove();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  user: async ({ server }, provide) => provide(await createApiUser({ baseURL: server.url })),

  context: async ({ context }, provide) => {
    const consoleProblems = await prepareContext(context);
    await provide(context);
    expect(consoleProblems).toEqual([]);
  },

  /** Stores `changes` on the server, then opens the app signed in. */
  openApp: ({ page, user }, provide) =>
    provide(async (changes = []) => {
      await user.pushChanges(changes);
      await openSignedIn(page, user);
    }),

  /** A page in a second browser profile. */
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const consoleProblems = await prepareContext(context);
    await provide(await context.newPage());
    await context.close();
    expect(consoleProblems).toEqual([]);
  },
});
