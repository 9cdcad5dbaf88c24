import { expect } from '@playwright/test';
import {
  answerDialog,
  chooseFiles,
  expectText,
  fillFields,
  getButton,
  getTourCards,
  openSetting,
  openTab,
  pressButton,
  selectRadio,
  startEntry,
} from './actions';

const SHEET =
  'Date;Tour;Agency;Pay;Guide\n03/04/2026;Harbour Loop;Blue Gull;1.250;Me\n05/04/2026;Old Town;Blue Gull;lots;Me\nTotal;;;1.250;';
const CALENDAR =
  'BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nSUMMARY:Harbour Loop\nDTSTART:20270701T090000\nDTEND:20270701T110000\nRRULE:FREQ=WEEKLY\nEND:VEVENT\nEND:VCALENDAR';

async function discardEditor(page) {
  await pressButton(page, 'Cancel');
  await answerDialog(page, 'Discard');
}

/** Each flow opens a group of screens of a well-filled account, and calls `inspectScreen` on every one. */
export const SCREEN_FLOWS = {
  async agenda(page, inspectScreen) {
    await expect(getTourCards(page).first()).toBeVisible();
    await inspectScreen('day');
    await openTab(page, 'Week');
    await expect(page.getByTestId('week-block').first()).toBeVisible();
    await inspectScreen('week');
    await openTab(page, 'Month');
    await expectText(page, /\d free days/);
    await inspectScreen('month');
    await pressButton(page, /go to a date/);
    await inspectScreen('date jump');
    await pressButton(page, 'Close');
    await pressButton(page, 'Free days');
    await expectText(page, 'Share as text');
    await inspectScreen('free days');
    await pressButton(page, 'Back');
    await pressButton(page, 'Search');
    await fillFields(page, { Search: 'coast' });
    await expectText(page, 'Past tours');
    await inspectScreen('search');
  },

  async editors(page, inspectScreen) {
    await pressButton(page, 'Add');
    await inspectScreen('add menu');
    await pressButton(page, 'New tour');
    await pressButton(page, 'Save');
    await expectText(page, 'Enter a title.');
    await inspectScreen('tour errors');
    await pressButton(page, /^Operator: /);
    await inspectScreen('operator picker');
    await pressButton(page, 'New operator');
    await inspectScreen('new operator');
    await pressButton(page, 'Close');
    await selectRadio(page, 'Weekly');
    await page.getByRole('checkbox', { name: 'Tuesday' }).click();
    await page.getByRole('checkbox', { name: 'Skip dates that clash' }).scrollIntoViewIfNeeded();
    await inspectScreen('repeat');
    await pressButton(page, 'Cancel');
    await inspectScreen('discard dialog');
    await answerDialog(page, 'Discard');
    await getTourCards(page).first().click();
    await expectText(page, 'Edit tour');
    await inspectScreen('tour editor');
    await page.getByTestId('live-pay').scrollIntoViewIfNeeded();
    await inspectScreen('tour pay');
    await pressButton(page, 'Booking status, tips and expenses');
    await selectRadio(page, 'Cancelled');
    await getButton(page, 'Add review').scrollIntoViewIfNeeded();
    await inspectScreen('tour extras');
    await discardEditor(page);
    await startEntry(page, 'Commitment');
    await selectRadio(page, 'Travel');
    await inspectScreen('commitment editor');
    await discardEditor(page);
    await startEntry(page, 'From template');
    await expectText(page, 'Old Town Walk');
    await inspectScreen('template picker');
  },

  async earnings(page, inspectScreen) {
    await openTab(page, 'Earnings');
    await expectText(page, 'Owed now');
    await inspectScreen('earnings');
    await getButton(page, /^July: /).scrollIntoViewIfNeeded();
    await inspectScreen('year chart');
    await getButton(page, 'Export July 2027 as CSV').scrollIntoViewIfNeeded();
    await inspectScreen('month totals');
    await pressButton(page.getByTestId('owed-now'), /^North Quay/);
    await expectText(page, 'Mark paid');
    await inspectScreen('unpaid tours');
    await pressButton(page, 'Statement');
    await expectText(page, 'Print');
    await inspectScreen('statement');
    await pressButton(page, 'Back');
    await pressButton(page, 'Record payment');
    await fillFields(page, { Amount: '400' });
    await inspectScreen('record payment');
  },

  async reviews(page, inspectScreen) {
    await openTab(page, 'Reviews and photos');
    await expectText(page, 'Family of four');
    await inspectScreen('reviews');
    await pressButton(page, /Family of four/);
    await expectText(page, 'Edit review');
    await inspectScreen('review editor');
    await pressButton(page, /^Tour: /);
    await inspectScreen('tour link');
    await pressButton(page, 'Close');
    await pressButton(page, 'Cancel');
    await openTab(page, 'Photos');
    await expect(page.getByTestId('photo-thumbnail').first()).toBeVisible();
    await inspectScreen('photos');
    await getButton(page, /^Photo · /)
      .first()
      .click();
    await expect(page.getByTestId('full-photo')).toBeVisible();
    await inspectScreen('photo viewer');
    await pressButton(page, 'Edit details');
    await expectText(page, 'Caption');
    await inspectScreen('photo editor');
  },

  async settings(page, inspectScreen) {
    await page.context().setOffline(true);
    await openTab(page, 'Settings');
    await inspectScreen('settings offline');
    for (const [list, row] of [
      ['Templates', /^Market Tasting/],
      ['Operators', /^Lantern/],
    ]) {
      await openSetting(page, list);
      await expect(getButton(page, row)).toBeVisible();
      await inspectScreen(list);
      await pressButton(page, row);
      await expectText(page, 'Pay type');
      await inspectScreen(`${list} editor`);
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
    }
    for (const name of [
      'Name and payment details',
      'Currency',
      'Export',
      'Recently deleted',
      'Change password',
      'Delete account',
    ]) {
      await openSetting(page, name);
      await inspectScreen(name);
      await pressButton(page, 'Back');
    }
  },

  async imports(page, inspectScreen) {
    await openSetting(page, 'Import');
    await inspectScreen('import');
    await chooseFiles(page, 'Choose file', {
      name: 'season.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(SHEET),
    });
    await selectRadio(page, 'Day first');
    await selectRadio(page, 'Thousands');
    await expectText(page, '1 to add');
    await inspectScreen('spreadsheet preview');
    await getButton(page, /^Date: /).scrollIntoViewIfNeeded();
    await inspectScreen('spreadsheet columns');
    await pressButton(page, 'Cancel');
    await chooseFiles(page, 'Choose file', {
      name: 'work.ics',
      mimeType: 'text/calendar',
      buffer: Buffer.from(CALENDAR),
    });
    await expectText(page, 'Events by title');
    await inspectScreen('calendar preview');
  },
};
