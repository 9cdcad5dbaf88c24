import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));
export const getTourCards = (page) => page.getByTestId('tour-card').filter({ visible: true });
/** Finds a month cell or week heading by its date, such as "16 July". */
export const getDayButton = (page, date) => getButton(page, new RegExp(`day,? ${date} \\d{4}, `));

export const pressButton = (scope, name) => getButton(scope, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const selectRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const expectText = (scope, text) => expect(getText(scope, text).first()).toBeVisible();

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function startEntry(page, kind) {
  await pressButton(page, 'Add');
  await pressButton(page, kind);
}

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function selectOption(page, label, option) {
  await pressButton(page, new RegExp(`^${label}.*: `));
  await pressButton(page.getByRole('dialog'), new RegExp(`^${option}`));
}

export const answerDialog = (page, answer) => pressButton(page.getByRole('dialog'), answer);

export async function saveEditor(page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

export async function syncNow(page) {
  await openTab(page, 'Settings');
  const response = page.waitForResponse('**/sync');
  await pressButton(page, 'Sync now');
  await response;
  await expect(getButton(page, 'Sync now')).toHaveAttribute('aria-busy', 'false');
  await expectText(page, 'No changes waiting');
}

export async function submitCredentials(page, { email, password }, action = 'Sign in') {
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, action);
}

/** Asserts the earned, collected and outstanding figures that `scope` shows first. */
export async function expectTotals(scope, earned, collected, outstanding) {
  for (const [index, name] of [
    `Earned ${earned}`,
    `Collected ${collected}`,
    `Outstanding ${outstanding}`,
  ].entries()) {
    await expect(scope.locator('[role=group]').nth(index)).toHaveAttribute('aria-label', name);
  }
}

export async function chooseFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(files);
}

export async function downloadText(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

/** Runs `steps`, and returns how many taps reached the page meanwhile. */
export async function countTaps(page, steps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerup', () => (window.tapCount += 1), true);
  });
  await steps();
  return page.evaluate(() => window.tapCount);
}

/** Drags a finger across the screen. `whileDown` runs before it lifts. */
export async function dragFinger(page, [fromX, fromY], [toX, toY], whileDown) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: fromX, y: fromY }]);
  for (let step = 1; step <= 10; step += 1) {
    await sendTouch('touchMove', [
      { x: fromX + ((toX - fromX) * step) / 10, y: fromY + ((toY - fromY) * step) / 10 },
    ]);
  }
  await whileDown?.();
  await sendTouch('touchEnd', []);
}
