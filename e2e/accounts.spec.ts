import { runSql } from '../dev/scripts/postgres';
import { buildChange } from '../test/support/records';
import {
  answerDialog,
  expectText,
  fillFields,
  getField,
  getText,
  getTourCards,
  openSetting,
  openTab,
  pressButton,
  saveEditor,
  selectRadio,
  submitCredentials,
  syncNow,
} from './support/actions';
import { expect, openSignedIn, test } from './support/fixtures';

const CHANGES = [
  buildChange('operators'),
  buildChange('tours', { payType: 'perParticipant', payRate: 1500, participants: 12 }),
];

async function editNotes(page, notes) {
  await getTourCards(page).click();
  await fillFields(page, { Notes: notes });
  await saveEditor(page);
}

test('sign-up shows each failure inline', async ({ page, context, user }) => {
  await page.goto('/');
  await pressButton(page, 'Sign up');
  await submitCredentials(page, { ...user, password: 'short' }, 'Sign up');
  await expectText(page, 'Use at least 8 characters.');
  await submitCredentials(page, user, 'Sign up');
  await expectText(page, 'This e-mail already has an account.');
  await context.setOffline(true);
  await pressButton(page, 'Sign up');
  await expectText(page, "Can't reach the server");
});

test('sign-in works by keyboard', async ({ page, user }) => {
  await page.goto('/');
  await expect(getField(page, 'E-mail')).toBeVisible();
  for (const text of [user.email, user.password]) {
    await page.keyboard.press('Tab');
    await page.keyboard.type(text);
  }
  await page.keyboard.press('Enter');
  await expectText(page, 'No entries – add a tour or template.');
});

test('a server with no SMTP_URL says that it cannot reset passwords', async ({ page, user }) => {
  await page.goto('/');
  await pressButton(page, 'Forgot password');
  await fillFields(page, { 'E-mail': user.email });
  await pressButton(page, 'Send code');
  await expectText(page, /This server can’t reset passwords/);
});

test('a new device shows progress, not an empty agenda', async ({ page, user }) => {
  await page.route('**/sync', () => {});
  await page.goto('/');
  await submitCredentials(page, user);
  await expectText(page, 'Fetching your agenda…');
  await expect(getText(page, 'No entries – add a tour or template.')).toBeHidden();
});

test('an expired session stays editable, and syncs after signing in again', async ({
  page,
  openApp,
  user,
  server,
}) => {
  await openApp(CHANGES);
  await runSql(
    server.DATABASE_URL,
    `UPDATE token_pairs SET access_expires_at = 'epoch', refresh_expires_at = 'epoch' WHERE user_id = $1`,
    [user.userId],
  );
  await page.reload();
  await expectText(page, /^Session expired/);
  await editNotes(page, 'While expired');
  await pressButton(page, 'Sign in');
  await submitCredentials(page, user);
  const readNotes = () =>
    runSql(
      server.DATABASE_URL,
      `SELECT body ->> 'notes' AS notes FROM records WHERE user_id = $1 AND table_name = 'tours'`,
      [user.userId],
    );
  await expect.poll(readNotes).toEqual([{ notes: 'While expired' }]);
  await expect(getText(page, /^Session expired/)).toBeHidden();
});

test('a payment in one browser and a later offline note in another both survive', async ({
  page,
  otherPage,
  openApp,
  user,
}) => {
  await openApp(CHANGES);
  await openSignedIn(otherPage, user);
  await otherPage.context().setOffline(true);

  await getTourCards(page).click();
  await fillFields(page, { Participants: '14' });
  await selectRadio(page, 'Paid');
  await saveEditor(page);
  await syncNow(page);

  await otherPage.clock.fastForward('05:00');
  await editNotes(otherPage, 'Two wheelchairs');
  await otherPage.context().setOffline(false);

  for (const device of [otherPage, page]) {
    await syncNow(device);
    await openTab(device, 'Agenda');
    await expect(getTourCards(device)).toHaveText(/Paid.*14 participants.*Two wheelchairs/);
  }
});

test('signing out offline says what is unsynced, and keeps it', async ({
  page,
  context,
  openApp,
  user,
}) => {
  await openApp(CHANGES);
  await context.setOffline(true);
  await editNotes(page, 'Kept');
  await openSetting(page, 'Sign out');
  await expectText(page, /^Not synced yet: 1 change/);
  await answerDialog(page, 'Sign out anyway');
  await expectText(page, 'New to Guidetally?');
  await context.setOffline(false);
  await submitCredentials(page, user);
  await expect.poll(() => user.pullRecords('tours')).toMatchObject([{ notes: 'Kept' }]);
});

test('a changed password signs in again to a fresh copy', async ({ page, openApp, user }) => {
  await openApp(CHANGES);
  await openSetting(page, 'Change password');
  await fillFields(page, { 'Current password': user.password, 'New password': 'new-password' });
  await saveEditor(page);
  await pressButton(page, 'Sign out');
  await submitCredentials(page, { ...user, password: 'new-password' });
  await expect(getTourCards(page)).toHaveCount(1);
});

test('a rejected record is listed in Settings and leads to its editor', async ({
  page,
  openApp,
}) => {
  await openApp(CHANGES);
  await page.route('**/sync', (route) =>
    route.continue({
      postData: route.request().postData().replace('"participants":12', '"participants":-3'),
    }),
  );
  await editNotes(page, 'Rejected');
  await openTab(page, 'Settings');
  await pressButton(page, /^Old Town.*participants: /);
  await expectText(page, 'Edit tour');
});
