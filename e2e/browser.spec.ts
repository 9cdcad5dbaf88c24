import { once } from 'node:events';
import { cp, readFile, writeFile } from 'node:fs/promises';
import express from 'express';
import { createWebAppRouter } from '../server/src/http/webApp.routes';
import { buildChange } from '../test/support/records';
import {
  answerDialog,
  expectText,
  fillFields,
  getButton,
  getField,
  getTourCards,
  openSetting,
  openTab,
  pressButton,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('Back leaves a screen', async ({ page, openApp }) => {
  await openApp();
  await openSetting(page, 'Operators');
  await expect(page).toHaveURL('/operators');
  await page.goBack();
  await expect(getButton(page, 'Sync now')).toBeVisible();
});

test('Back asks before it discards a form, each time', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'New tour');
  await fillFields(page, { Title: 'Unsaved' });
  await page.goBack();
  await answerDialog(page, 'Keep editing');
  await expect(getField(page, 'Title')).toHaveValue('Unsaved');
  await expect(page).toHaveURL(/\/tour/);
  await page.goBack();
  await answerDialog(page, 'Discard');
  await expect(getButton(page, 'Add')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('Back takes an open question along with its screen', async ({ page, openApp }) => {
  await openApp([buildChange('tours')]);
  await getTourCards(page).click();
  await pressButton(page, 'Delete');
  await expectText(page, 'Delete this tour?');
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Reload stays on the screen, with a way back', async ({ page, openApp }) => {
  await openApp([buildChange('tours')]);
  await getTourCards(page).click();
  await expect(page).toHaveURL(/\/tour/);
  await page.reload();
  await expect(getField(page, 'Title')).toHaveValue('Old Town');
  await pressButton(page, 'Cancel');
  await expect(getTourCards(page)).toHaveCount(1);
});

test('a second tab says so, and works once the first is closed', async ({
  page,
  context,
  openApp,
}) => {
  await openApp([buildChange('tours')]);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expectText(secondTab, 'Guidetally is open in another tab');
  await page.close();
  await pressButton(secondTab, 'Try again');
  await expect(getTourCards(secondTab)).toHaveCount(1);
});

test('choices and sheets work by keyboard', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'New tour');
  await page.getByRole('radio', { name: 'Hourly' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Hourly' })).toBeChecked();
  await getButton(page, /^Operator: /).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, /^Operator: /)).toBeFocused();
});

test('the Tab key skips the screens of inactive tabs', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Earnings');
  await expectText(page, 'Owed now');
  for (let count = 0; count < 15; count += 1) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test('a new release replaces the cached one', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('web');
  const replaceInFile = async (name, pattern, text) =>
    writeFile(
      `${directory}/${name}`,
      (await readFile(`${directory}/${name}`, 'utf8')).replace(pattern, text),
    );
  await cp('dist/web', directory, { recursive: true });
  const host = express().use(createWebAppRouter(directory)).listen(0);
  await once(host, 'listening');
  await page.goto(`http://localhost:${host.address().port}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await replaceInFile('index.html', '<body>', '<body data-release="2">');
  await replaceInFile('service-worker.js', /(?<=url:"index.html",revision:")\w+/, 'release-2');
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  host.close();
});
