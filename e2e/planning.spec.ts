import { buildAllDayFields, buildChange } from '../test/support/records';
import {
  answerDialog,
  countTaps,
  expectText,
  fillFields,
  getDayButton,
  getTourCards,
  openSetting,
  openTab,
  pressButton,
  saveEditor,
  selectRadio,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';

const BASICS = [buildChange('operators'), buildChange('templates', { id: 'template' })];
const SERIES = ['2027-07-07', '2027-07-14', '2027-07-21'].map((date, index) =>
  buildChange('tours', { date, seriesId: 'series', participants: index }),
);

const expectServerTours = (user, expected) =>
  expect
    .poll(async () =>
      (await user.pullRecords('tours')).sort((left, right) => left.date.localeCompare(right.date)),
    )
    .toMatchObject(expected);

async function startFromTemplate(page) {
  await startEntry(page, 'From template');
  await pressButton(page, /^Old Town/);
}

test('a usual tour takes four taps', async ({ page, openApp }) => {
  await openApp([
    ...BASICS,
    buildChange('tours', { templateId: 'template', date: '2027-07-01', meetingTime: '10:30' }),
  ]);
  expect(await countTaps(page, () => startFromTemplate(page).then(() => saveEditor(page)))).toBe(4);
  await expect(getTourCards(page)).toContainText('10:30 – 13:30');
});

test('a month of Tuesday, Thursday and Saturday takes eight taps', async ({
  page,
  openApp,
  user,
}) => {
  await openApp(BASICS);
  const tapCount = await countTaps(page, async () => {
    await startFromTemplate(page);
    await selectRadio(page, 'Weekly');
    for (const name of ['Tuesday', 'Thursday', 'Saturday'])
      await page.getByRole('checkbox', { name }).click();
    await expectText(page, '13 tours · €1,560.00 in all');
    await saveEditor(page);
  });
  expect(tapCount).toBe(8);
  await expectServerTours(
    user,
    Array(13).fill({ meetingTime: '09:00', seriesId: expect.any(String) }),
  );
});

test('picked days can skip a clash', async ({ page, openApp, user }) => {
  await openApp([...BASICS, buildChange('commitments', buildAllDayFields('rest', '2027-07-20'))]);
  await startFromTemplate(page);
  await selectRadio(page, 'Pick days');
  for (const date of ['19 July', '20 July', '28 July']) await getDayButton(page, date).click();
  await expectText(page, '1 clash: 20 Jul (Rest day)');
  await page.getByRole('checkbox', { name: 'Skip dates that clash' }).click();
  await saveEditor(page);
  await expectServerTours(user, [{ date: '2027-07-19' }, { date: '2027-07-28' }]);
});

test('a run of rest days is added, and undone', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Month');
  await startEntry(page, 'Commitment');
  await selectRadio(page, 'Daily');
  await fillFields(page, { Until: '2027-07-18' });
  await saveEditor(page);
  await expectText(page, '26 free days');
  await pressButton(page, 'Undo');
  await expectText(page, '31 free days');
});

test('editing "this and later ones" changes only the edited field', async ({
  page,
  openApp,
  user,
}) => {
  await openApp([...BASICS, ...SERIES]);
  await getTourCards(page).click();
  await fillFields(page, { 'Meeting time': '10:00', 'Amount collected': '50' });
  await pressButton(page, 'Save');
  await answerDialog(page, 'This and later ones');
  await expectServerTours(user, [
    { meetingTime: '09:00' },
    { meetingTime: '10:00', amountCollected: 50 },
    { meetingTime: '10:00', amountCollected: 0, participants: 2 },
  ]);
});

for (const [answer, expected] of [
  ['This one', [false, true, false]],
  ['This and later ones', [false, true, true]],
]) {
  test(`deleting "${answer}" of a series`, async ({ page, openApp, user }) => {
    await openApp(SERIES);
    await getTourCards(page).click();
    await pressButton(page, 'Delete');
    await answerDialog(page, answer);
    await expectServerTours(
      user,
      expected.map((deleted) => ({ deleted })),
    );
  });
}

test('"Save as template" keeps the form, and links the tour', async ({ page, openApp, user }) => {
  await openApp([buildChange('operators'), buildChange('tours')]);
  await getTourCards(page).click();
  await fillFields(page, { 'Pay rate': '200' });
  await pressButton(page, 'Save as template');
  await selectRadio(page, 'Pink');
  await pressButton(page, 'Save template');
  await saveEditor(page);
  await expectServerTours(user, [
    { payAmount: 200, color: '#C2185B', templateId: expect.any(String) },
  ]);
  expect(await user.pullRecords('templates')).toMatchObject([{ name: 'Old Town', payRate: 200 }]);
});

test('a duplicate is unpaid', async ({ page, openApp, user }) => {
  await openApp([...BASICS, buildChange('tours', { amountReceived: 18_000, tips: 500 })]);
  await getTourCards(page).click();
  await pressButton(page, 'Duplicate');
  await expectText(page, 'New tour');
  await fillFields(page, { Date: '2027-07-23' });
  await saveEditor(page);
  await expectServerTours(user, [
    { paymentStatus: 'paid' },
    { date: '2027-07-23', payAmount: 180, paymentStatus: 'unpaid', tips: 0 },
  ]);
});

test.describe('a deleted tour', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp([buildChange('tours')]);
    await getTourCards(page).click();
    await pressButton(page, 'Delete');
    await answerDialog(page, 'Delete');
    await expectText(page, 'No entries – add a tour or template.');
  });

  test('returns with Undo', async ({ page }) => {
    await pressButton(page, 'Undo');
    await expect(getTourCards(page)).toHaveCount(1);
  });

  test('returns from Recently deleted', async ({ page }) => {
    await openSetting(page, 'Recently deleted');
    await pressButton(page, 'Restore');
    await pressButton(page, 'Back');
    await openTab(page, 'Agenda');
    await expect(getTourCards(page)).toHaveCount(1);
  });
});

test('an operator in use cannot be deleted', async ({ page, openApp }) => {
  await openApp([...BASICS, ...SERIES]);
  await openSetting(page, 'Operators');
  await pressButton(page, /^Lantern Walks/);
  await pressButton(page, 'Delete');
  await expectText(page, /3 tours refer to it/);
});
