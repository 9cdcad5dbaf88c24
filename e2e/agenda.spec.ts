import { buildAllDayFields, buildChange } from '../test/support/records';
import {
  answerDialog,
  dragFinger,
  expectText,
  fillFields,
  getButton,
  getDayButton,
  getField,
  getTourCards,
  openSetting,
  openTab,
  pressButton,
  selectRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';

const buildTourAt = (meetingTime, fields) =>
  buildChange('tours', { meetingTime, durationMin: 60, ...fields });
const BUSY_DAY = ['09:00', '11:30', '14:00', '16:00', '18:00'].map((time) => buildTourAt(time));
const expectPeriod = (page, title) =>
  expect(getButton(page, /go to a date/)).toHaveText(new RegExp(`^${title}`));

for (const [view, currentTitle, nextTitle] of [
  ['Day', 'Wed,? 14 Jul', 'Thu,? 15 Jul'],
  ['Week', '12 Jul – 18 Jul', '19 Jul – 25 Jul'],
  ['Month', 'July 2027', 'August 2027'],
]) {
  test(`a touch swipe moves the ${view} view forward and back`, async ({ page, openApp }) => {
    await openApp(BUSY_DAY);
    await openTab(page, view);
    await dragFinger(page, [300, 400], [100, 405]);
    await expectPeriod(page, nextTitle);
    await dragFinger(page, [100, 400], [300, 395]);
    await expectPeriod(page, currentTitle);
  });
}

test('the page follows the finger', async ({ page, openApp }) => {
  await openApp(BUSY_DAY);
  const readLeftEdge = async () => (await getTourCards(page).first().boundingBox()).x;
  expect(await readLeftEdge()).toBe(16);
  await dragFinger(page, [300, 400], [150, 400], () => expect.poll(readLeftEdge).toBeLessThan(-80));
});

test('a vertical drag scrolls and stays on the day', async ({ page, openApp }) => {
  await openApp(BUSY_DAY);
  await expect(getTourCards(page).first()).toBeInViewport();
  await dragFinger(page, [250, 740], [170, 200]);
  await expect(getTourCards(page).first()).not.toBeInViewport();
  await expectPeriod(page, 'Wed,? 14 Jul');
});

test('a mouse swipe does not open the card under it', async ({ page, openApp }) => {
  await openApp(BUSY_DAY);
  await getTourCards(page).first().hover();
  await page.mouse.down();
  await page.mouse.move(60, (await getTourCards(page).first().boundingBox()).y + 60, { steps: 8 });
  await page.mouse.up();
  await expectPeriod(page, 'Thu,? 15 Jul');
  await expect(page).toHaveURL('/');
});

test('a gap starts a tour at its beginning', async ({ page, openApp }) => {
  await openApp(BUSY_DAY);
  await pressButton(page, /^1 h 30 min free from 12:30/);
  await expect(getField(page, 'Meeting time')).toHaveValue('12:30');
});

test('the title jumps to a date, and Today returns', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, /go to a date/);
  await pressButton(page, 'Next year');
  await getDayButton(page, '3 July').click();
  await expectPeriod(page, 'Mon,? 3 Jul 2028');
  await pressButton(page, 'Today');
  await expectPeriod(page, 'Wed,? 14 Jul');
});

test('Week opens at the first entry, with overlapping blocks side by side', async ({
  page,
  openApp,
}) => {
  await openApp([buildTourAt('20:00', { durationMin: 120 }), buildTourAt('20:30')]);
  await openTab(page, 'Week');
  const blocks = page.getByTestId('week-block');
  await expect(blocks.first()).toBeInViewport();
  const [long, short] = [await blocks.first().boundingBox(), await blocks.last().boundingBox()];
  expect(short.x).toBeGreaterThanOrEqual(long.x + long.width);
  expect(long.height / short.height).toBeCloseTo(2, 0);
});

test('Month shows three dots and a plus, and counts a cancelled tour’s day as free', async ({
  page,
  openApp,
}) => {
  await openApp([
    ...BUSY_DAY,
    buildTourAt('09:00', { date: '2027-07-15', bookingStatus: 'cancelled' }),
  ]);
  await openTab(page, 'Month');
  await expect(getDayButton(page, '14 July').getByTestId('color-dot')).toHaveCount(3);
  await expect(getDayButton(page, '14 July')).toContainText('+');
  await expectText(page, '30 free days');
});

test('the week start follows Settings', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');
  await selectRadio(page, 'Sunday');
  await openTab(page, 'Agenda');
  await openTab(page, 'Week');
  await expectPeriod(page, '11 Jul – 17 Jul');
});

test('a new currency is confirmed, and converts nothing', async ({ page, openApp }) => {
  await openApp([buildChange('tours', { date: '2027-07-01' })]);
  await openSetting(page, 'Currency');
  await fillFields(page, { 'Search currencies': 'japan' });
  await pressButton(page, 'JPY · Yen');
  await expectText(page, /^Amounts are not converted/);
  await answerDialog(page, 'Change currency');
  await openTab(page, 'Earnings');
  await expectText(page.getByTestId('owed-now'), /¥180$/);
});

test('today leads with the next tour and its contacts', async ({ page, openApp }) => {
  await openApp([
    buildChange('operators', { contactNote: 'Desk +44 20 7946 0958' }),
    buildTourAt('10:30', { notes: 'group@lantern.example' }),
  ]);
  await expectText(page, /^Next tour in 2 h (30|29) min$/);
  await expect(page.getByRole('link', { name: 'Call +44 20 7946 0958' })).toBeVisible();
  await page.evaluate(() => (window.open = (url) => (window.openedUrl = url)));
  await page.getByRole('link', { name: /^Write to/ }).click();
  expect(await page.evaluate(() => window.openedUrl)).toBe('mailto:group@lantern.example');
});

test('free days are shared as text that names nothing private', async ({
  page,
  context,
  openApp,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp([
    buildTourAt('09:00'),
    buildTourAt('15:00', { date: '2027-07-15' }),
    buildChange('commitments', buildAllDayFields('rest', '2027-07-16')),
  ]);
  await pressButton(page, 'Free days');
  await fillFields(page, { 'Last day': '2027-07-17' });
  await expectText(page, '1 of 4 days fully free');
  await pressButton(page, 'Share as text');
  await expectText(page, 'Copied to the clipboard');
  expect(
    (await page.evaluate(() => navigator.clipboard.readText())).replaceAll(',', '').split('\n'),
  ).toEqual([
    'My availability 14 Jul 2027 – 17 Jul 2027',
    '',
    'Wed 14 Jul: afternoon free',
    'Thu 15 Jul: morning free',
    'Fri 16 Jul: busy',
    'Sat 17 Jul: free',
  ]);
});

test('a search result opens its entry', async ({ page, openApp }) => {
  await openApp([
    ...BUSY_DAY,
    buildChange('tours', { title: 'Łódź by night', date: '2021-03-01' }),
  ]);
  await pressButton(page, 'Search');
  await page.keyboard.type('LODZ');
  await pressButton(page, /^Łódź by night/);
  await expect(getField(page, 'Date')).toHaveValue('2021-03-01');
});
