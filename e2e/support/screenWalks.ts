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

/** Each walk opens a group of screens of a well-filled account, and calls `inspect` on every one. */
export const SCREEN_WALKS = {
  async agenda(page, inspect) {
    await expect(getTourCards(page).first()).toBeVisible();
    await inspect('day');
    await openTab(page, 'Week');
    await expect(page.getByTestId('week-block').first()).toBeVisible();
    await inspect('week');
    await openTab(page, 'Month');
    await expectText(page, /\d free days/);
    await inspect('month');
    await pressButton(page, /go to a date/);
    await inspect('date jump');
    await pressButton(page, 'Close');
    await pressButton(page, 'Free days');
    await expectText(page, 'Share as text');
    await inspect('free days');
    await pressButton(page, 'Back');
    await pressButton(page, 'Search');
    await fillFields(page, { Search: 'coast' });
    await expectText(page, 'Past tours');
    await inspect('search');
  },

  async editors(page, inspect) {
    await pressButton(page, 'Add');
    await inspect('add menu');
    await pressButton(page, 'New tour');
    await pressButton(page, 'Save');
    await expectText(page, 'Enter a title.');
    await inspect('tour errors');
    await pressButton(page, /^Operator: /);
    await inspect('operator picker');
    await pressButton(page, 'New operator');
    await inspect('new operator');
    await pressButton(page, 'Close');
    await selectRadio(page, 'Weekly');
    await page.getByRole('checkbox', { name: 'Tuesday' }).click();
    await page.getByRole('checkbox', { name: 'Skip dates that clash' }).scrollIntoViewIfNeeded();
    await inspect('repeat');
    await pressButton(page, 'Cancel');
    await inspect('discard dialog');
    await answerDialog(page, 'Discard');
    await getTourCards(page).first().click();
    await expectText(page, 'Edit tour');
    await inspect('tour editor');
    await page.getByTestId('live-pay').scrollIntoViewIfNeeded();
    await inspect('tour pay');
    await pressButton(page, 'Booking status, tips and expenses');
    await selectRadio(page, 'Cancelled');
    await getButton(page, 'Add review').scrollIntoViewIfNeeded();
    await inspect('tour extras');
    await discardEditor(page);
    await startEntry(page, 'Commitment');
    await selectRadio(page, 'Travel');
    await inspect('commitment editor');
    await discardEditor(page);
    await startEntry(page, 'From template');
    await expectText(page, 'Old Town Walk');
    await inspect('template picker');
  },

  async earnings(page, inspect) {
    await openTab(page, 'Earnings');
    await expectText(page, 'Owed now');
    await inspect('earnings');
    await getButton(page, /^July: /).scrollIntoViewIfNeeded();
    await inspect('year chart');
    await getButton(page, 'Export July 2027 as CSV').scrollIntoViewIfNeeded();
    await inspect('month totals');
    await pressButton(page.getByTestId('owed-now'), /^North Quay/);
    await expectText(page, 'Mark paid');
    await inspect('unpaid tours');
    await pressButton(page, 'Statement');
    await expectText(page, 'Print');
    await inspect('statement');
    await pressButton(page, 'Back');
    await pressButton(page, 'Record payment');
    await fillFields(page, { Amount: '400' });
    await inspect('record payment');
  },

  async reviews(page, inspect) {
    await openTab(page, 'Reviews and photos');
    await expectText(page, 'Family of four');
    await inspect('reviews');
    await pressButton(page, /Family of four/);
    await expectText(page, 'Edit review');
    await inspect('review editor');
    await pressButton(page, /^Tour: /);
    await inspect('tour link');
    await pressButton(page, 'Close');
    await pressButton(page, 'Cancel');
    await openTab(page, 'Photos');
    await expect(page.getByTestId('photo-thumbnail').first()).toBeVisible();
    await inspect('photos');
    await getButton(page, /^Photo · /)
      .first()
      .click();
    await expect(page.getByTestId('full-photo')).toBeVisible();
    await inspect('photo viewer');
    await pressButton(page, 'Edit details');
    await expectText(page, 'Caption');
    await inspect('photo editor');
  },

  async settings(page, inspect) {
    await page.context().setOffline(true);
    await openTab(page, 'Settings');
    await inspect('settings offline');
    for (const [list, row] of [
      ['Templates', /^Market Tasting/],
      ['Operators', /^Lantern/],
    ]) {
      await openSetting(page, list);
      await expect(getButton(page, row)).toBeVisible();
      await inspect(list);
      await pressButton(page, row);
      await expectText(page, 'Pay type');
      await inspect(`${list} editor`);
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
      await inspect(name);
      await pressButton(page, 'Back');
    }
  },

  async imports(page, inspect) {
    await openSetting(page, 'Import');
    await inspect('import');
    await chooseFiles(page, 'Choose file', {
      name: 'season.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(SHEET),
    });
    await selectRadio(page, 'Day first');
    await selectRadio(page, 'Thousands');
    await expectText(page, '1 to add');
    await inspect('spreadsheet preview');
    await getButton(page, /^Date: /).scrollIntoViewIfNeeded();
    await inspect('spreadsheet columns');
    await pressButton(page, 'Cancel');
    await chooseFiles(page, 'Choose file', {
      name: 'work.ics',
      mimeType: 'text/calendar',
      buffer: Buffer.from(CALENDAR),
    });
    await expectText(page, 'Events by title');
    await inspect('calendar preview');
  },
};
