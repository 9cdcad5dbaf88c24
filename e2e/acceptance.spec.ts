import { chromium } from '@playwright/test';
import { runSql } from '../dev/scripts/postgres';
import { createJpeg } from '../test/support/images';
import { buildChange } from '../test/support/records';
import {
  chooseFiles,
  expectText,
  expectTotals,
  fillFields,
  getButton,
  getDayButton,
  getField,
  getTourCards,
  openSetting,
  openTab,
  pressButton,
  saveEditor,
  selectOption,
  selectRadio,
  startEntry,
  submitCredentials,
  syncNow,
} from './support/actions';
import { expect, openSignedIn, test } from './support/fixtures';

const TEAL = 'rgb(0, 121, 107)';
const RED = 'rgb(198, 40, 40)';
const operator = buildChange('operators');
const tour = buildChange('tours');

async function expectOperatorTotals(page, ...amounts) {
  for (const period of ['month-earnings', 'year-earnings'])
    await expectTotals(getButton(page.getByTestId(period), /^Lantern Walks/), ...amounts);
}

test('1: a new account is empty', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Sign up');
  await submitCredentials(
    page,
    { email: `${crypto.randomUUID()}@guidetally.test`, password: 'password' },
    'Sign up',
  );
  await expectText(page, 'No entries – add a tour or template.');
  await openTab(page, 'Earnings');
  for (const period of ['month-earnings', 'year-earnings'])
    await expectTotals(page.getByTestId(period), '€0.00', '€0.00', '€0.00');
});

test('2: a tour with per-participant pay', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'New tour');
  await fillFields(page, { Title: 'Market Tasting', Participants: '12' });
  await selectOption(page, 'Operator', 'New operator');
  await fillFields(page, { Name: 'Tavola' });
  await pressButton(page, 'Save operator');
  await expect(getButton(page, 'Save operator')).toBeHidden();
  await selectRadio(page, 'Per participant');
  await fillFields(page, { 'Pay rate': '15' });
  await saveEditor(page);
  await expect(getTourCards(page)).toHaveText(/09:00.*Market Tasting.*Tavola.*12 participants/);
  await getTourCards(page).click();
  await expectText(page.getByTestId('live-pay'), '€180.00');
});

test('3: a teal template inserted on Friday', async ({ page, openApp }) => {
  await openApp([operator]);
  await openSetting(page, 'Templates');
  await pressButton(page, 'New template');
  await fillFields(page, { Name: 'Harbour', 'Pay rate': '120' });
  await selectRadio(page, 'Teal');
  await saveEditor(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Agenda');
  await openTab(page, 'Month');
  await getDayButton(page, '16 July').click();
  await startEntry(page, 'From template');
  await pressButton(page, /^Harbour/);
  for (const [label, value] of [
    ['Title', 'Harbour'],
    ['Date', '2027-07-16'],
    ['Pay rate', '120'],
  ])
    await expect(getField(page, label)).toHaveValue(value);
  await saveEditor(page);
  await expect(getDayButton(page, '16 July').getByTestId('color-dot')).toHaveCSS(
    'background-color',
    TEAL,
  );
  await openTab(page, 'Week');
  await expect(getButton(page, /^Harbour · 16 Jul/)).toHaveCSS('background-color', TEAL);
});

test('4: a rest day on the 10th', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Month');
  await getDayButton(page, '10 July').click();
  await startEntry(page, 'Commitment');
  await saveEditor(page);
  await expect(getButton(page, /10 July 2027, rest day/)).toHaveCSS(
    'background-color',
    'rgb(224, 224, 224)',
  );
  await openTab(page, 'Day');
  await expect(getDayButton(page, '10 July')).toBeHidden();
  await expect(page.getByTestId('commitment-banner')).toContainText('Rest day');
});

test('5: an overlap warns, saves and is marked red', async ({ page, openApp }) => {
  await openApp([operator, tour]);
  await startEntry(page, 'Commitment');
  await selectRadio(page, 'Personal');
  await fillFields(page, { 'Start time': '10:00' });
  await expectText(page, /^Overlaps Old Town/);
  await saveEditor(page);
  await expect(page.getByTestId('commitment-row')).toContainText('10:00 – 11:00');
  for (const item of [getTourCards(page), page.getByTestId('commitment-row')]) {
    await expect(item).toContainText('Overlaps');
    await expect(item).toHaveCSS('border-top-color', RED);
  }
});

test('6: a partial payment', async ({ page, openApp }) => {
  await openApp([operator, tour]);
  await getTourCards(page).click();
  await fillFields(page, { 'Amount collected': '100' });
  await saveEditor(page);
  await expect(getTourCards(page)).toContainText('Partial');
  await openTab(page, 'Earnings');
  await expectOperatorTotals(page, '€180.00', '€100.00', '€80.00');
});

test('7: Mark paid', async ({ page, openApp }) => {
  await openApp([operator, buildChange('tours', { amountReceived: 10_000 })]);
  await openTab(page, 'Earnings');
  await pressButton(page.getByTestId('month-earnings'), /^Lantern Walks/);
  await pressButton(page, 'Mark paid');
  await expectText(page, 'No unpaid tours');
  await pressButton(page, 'Back');
  await expectOperatorTotals(page, '€180.00', '€180.00', '€0.00');
  await openTab(page, 'Agenda');
  await expectText(getTourCards(page), 'Paid');
});

test('8: a browser restarted offline opens, and its tour reaches PostgreSQL', async ({
  user,
  server,
  launchOptions,
}, testInfo) => {
  const launchBrowser = (offline) =>
    chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      baseURL: server.url,
      offline,
    });
  const firstRun = await launchBrowser(false);
  await user.pushChanges([operator]);
  const firstPage = await firstRun.newPage();
  await openSignedIn(firstPage, user);
  await firstPage.waitForFunction(() => navigator.serviceWorker.controller);
  await firstRun.close();

  const secondRun = await launchBrowser(true);
  const page = await secondRun.newPage();
  await page.goto('/');
  await expectText(page, 'Offline – changes will sync');
  await startEntry(page, 'New tour');
  await fillFields(page, { Title: 'Planned offline' });
  await saveEditor(page);
  await secondRun.setOffline(false);
  await syncNow(page);
  await secondRun.close();

  const rows = await runSql(
    server.DATABASE_URL,
    `SELECT body ->> 'title' AS title FROM records WHERE user_id = $1 AND table_name = 'tours'`,
    [user.userId],
  );
  expect(rows).toEqual([{ title: 'Planned offline' }]);
});

test('9: a refused camera leaves the gallery', async ({ page, context, openApp }) => {
  // Granting no permissions denies all of them.
  await context.grantPermissions([]);
  await openApp();
  await openTab(page, 'Reviews and photos');
  await openTab(page, 'Photos');
  await startEntry(page, 'Camera');
  await expectText(page, 'Camera access is off – enable it in settings or pick from the gallery.');
  await chooseFiles(page, 'Pick from the gallery', {
    name: 'group.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await expect(page.getByTestId('photo-thumbnail')).toBeVisible();
});

test('10: a five-star review linked to a tour', async ({ page, openApp }) => {
  await openApp([operator, tour]);
  await openTab(page, 'Reviews and photos');
  await pressButton(page, 'Add review');
  await selectRadio(page, '5 stars');
  await selectOption(page, 'Tour', 'Old Town');
  await saveEditor(page);
  await expect(page.getByTestId('review-card')).toContainText('Old Town');
  await expect(page.getByRole('img', { name: '5 stars' })).toBeVisible();
});

test('11: invalid participants block saving, with the error scrolled into view', async ({
  page,
  openApp,
}) => {
  await openApp([operator]);
  await startEntry(page, 'New tour');
  await fillFields(page, { Participants: '-3', Title: 'Harbour' });
  await getField(page, 'Title').scrollIntoViewIfNeeded();
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a whole number from 0 to 999.')).toBeInViewport();
});

test('12: a deleted account cannot sign in and leaves no data', async ({
  page,
  openApp,
  user,
  server,
}) => {
  await openApp([operator, tour]);
  await openSetting(page, 'Delete account');
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await pressButton(page, 'Delete account');
  await submitCredentials(page, user);
  await expectText(page, 'Wrong e-mail or password.');
  expect(
    await runSql(server.DATABASE_URL, 'SELECT id FROM records WHERE user_id = $1', [user.userId]),
  ).toEqual([]);

  const storedText = await page.evaluate(async () => {
    const readEntry = async (entry) =>
      entry.kind === 'file'
        ? (await entry.getFile()).text()
        : (await Array.fromAsync(entry.values(), readEntry)).join();
    return JSON.stringify(localStorage) + (await readEntry(await navigator.storage.getDirectory()));
  });
  expect([storedText.includes('Old Town'), storedText.includes(user.email)]).toEqual([
    false,
    false,
  ]);
});
