import { buildChange } from '../test/support/records';
import {
  countTaps,
  downloadText,
  expectText,
  expectTotals,
  fillFields,
  getButton,
  getText,
  openTab,
  pressButton,
  saveEditor,
  selectRadio,
} from './support/actions';
import { expect, test } from './support/fixtures';

const OPERATOR_NAME = '<b>Łódź & Co</b>';
const JUNE = [
  buildChange('operators', { name: OPERATOR_NAME }),
  ...Array.from({ length: 14 }, (_, index) =>
    buildChange('tours', {
      title: `Walk ${index + 1}.`,
      date: `2027-06-${index + 10}`,
      payRate: 12_000,
    }),
  ),
];

const openOperator = (page) => pressButton(page.getByTestId('owed-now'), /Łódź/);

const expectOwed = (page, amount) => expectText(getText(page, 'owed now').locator('..'), amount);

async function openTourExtras(page, title) {
  await pressButton(page, title);
  await pressButton(page, 'Booking status, tips and expenses');
}

test.describe('with 14 unpaid tours in June', () => {
  test.beforeEach(async ({ page, openApp }) => {
    // The print dialog is replaced in every frame, so the printed page stays to be read.
    await page.addInitScript(() => (window.print = () => {}));
    await openApp(JUNE);
    await openTab(page, 'Earnings');
  });

  test('a month end: a cancellation, tickets, a statement, a short transfer and Undo', async ({
    page,
  }) => {
    await openOperator(page);
    await openTourExtras(page, /^Walk 1\./);
    await selectRadio(page, 'Cancelled');
    await selectRadio(page, '50%');
    await saveEditor(page);
    await openTourExtras(page, /^Walk 2\./);
    await fillFields(page, { Expenses: '45,50', Tips: '33', Notes: 'Private' });
    await saveEditor(page);
    await expectOwed(page, '€1,665.50');

    await pressButton(page, 'Statement');
    await pressButton(page, 'Add your name and payment details');
    await fillFields(page, { 'Your name': 'Test Guiding', 'Payment details': 'IBAN XX00' });
    await saveEditor(page);
    await selectRadio(page, 'Last month');
    await pressButton(page, 'Print');
    const statement = page.frameLocator('iframe').locator('body');
    await expect(statement).toContainText(
      /Test Guiding.*<b>Łódź & Co<\/b>.*14 tours.*IBAN XX00.*Balance due€1,665\.50/s,
    );
    await expect(statement).not.toContainText(/Private|33\.00/);
    await pressButton(page, 'Back');

    await pressButton(page, 'Record payment');
    await fillFields(page, { Amount: '1.645,50' });
    await saveEditor(page);
    await expectOwed(page, '€20.00');
    await expect(getButton(page, /^Walk /)).toHaveText(/Walk 14.*€100.00 of €120.00 collected/s);
    await pressButton(page, 'Undo');
    await expectOwed(page, '€1,665.50');
  });

  test('settling everything takes three taps', async ({ page }) => {
    const tapCount = await countTaps(page, async () => {
      await openOperator(page);
      await pressButton(page, 'Record payment');
      await saveEditor(page);
    });
    expect(tapCount).toBe(3);
    await expectText(page, 'No unpaid tours');
  });

  test('an amount above what is ticked gets an inline error', async ({ page }) => {
    await openOperator(page);
    await pressButton(page, 'Record payment');
    await page.getByRole('checkbox', { name: /^Walk 1\./ }).click();
    await fillFields(page, { Amount: '1680' });
    await pressButton(page, 'Save');
    await expectText(page, 'That is more than the €1,560.00 owed for the ticked tours.');
  });

  test('a bar selects its month, whose CSV has a row for each tour', async ({ page }) => {
    await pressButton(page, /^June: /);
    await expectTotals(page.getByTestId('month-earnings'), '€1,680.00', '€0.00', '€1,680.00');
    const csv = await downloadText(page, 'Export June 2027 as CSV');
    expect(csv.split('\r\n').filter((row) => row.includes(OPERATOR_NAME))).toHaveLength(14);
  });
});

test('a past tentative tour from last year is owed once confirmed', async ({ page, openApp }) => {
  await openApp([buildChange('tours', { date: '2026-12-20', bookingStatus: 'tentative' })]);
  await openTab(page, 'Earnings');
  await expectText(page, 'No one owes you anything.');
  await pressButton(page, 'Confirm');
  await expectText(page, 'Over 60 days: €180.00');
});
