import { buildChange } from '../test/support/records';
import {
  chooseFiles,
  downloadText,
  expectText,
  getTourCards,
  openSetting,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

const SHEET =
  'Season 2027\r\n\r\nDatum;Zeit;Titel;Agentur;Honorar\r\n14.07.2027;09.00;Città vecchia;Müller Reisen;120,50 €\r\n1.7.2027;9:00;Hafen;müller reisen;95\r\nSumme;;;;215,50';
const CALENDAR =
  'BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nUID:1\r\nSUMMARY:Harbour\r\nDTSTART:20270707T070000Z\r\nDURATION:PT2H\r\nRRULE:FREQ=WEEKLY;COUNT=3\r\nEND:VEVENT\r\nEND:VCALENDAR';

async function previewImport(page, name, text) {
  await openSetting(page, 'Import');
  await chooseFiles(page, 'Choose file', {
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

test('a spreadsheet is previewed and imported offline', async ({ page, context, openApp }) => {
  await openApp();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await previewImport(page, 'season.csv', SHEET);
  await expectText(page, 'Totals row, skipped.');
  await expectText(page, '1 new operator: Müller Reisen');
  await pressButton(page, 'Add to agenda');
  await expectText(page, '2 entries added');
  await pressButton(page, 'Open agenda');
  await expect(getTourCards(page)).toHaveText(/09:00 – 11:00.*Città vecchia.*Müller Reisen/);
});

test('a calendar is imported for a chosen operator, and undone', async ({
  page,
  openApp,
  user,
}) => {
  await openApp([buildChange('operators')]);
  await previewImport(page, 'work.ics', CALENDAR);
  await selectOption(page, 'Operator', 'Lantern Walks');
  await pressButton(page, 'Add to agenda');
  await expect
    .poll(() => user.pullRecords('tours'))
    .toMatchObject(
      ['paid', 'unpaid', 'unpaid'].map((paymentStatus) => ({
        meetingTime: '09:00',
        payAmount: 120,
        paymentStatus,
      })),
    );
  await pressButton(page, 'Undo');
  await expect
    .poll(() => user.pullRecords('tours'))
    .toMatchObject(Array(3).fill({ deleted: true }));
});

test('the exported calendar adds nothing when imported', async ({ page, openApp }) => {
  await openApp([buildChange('tours'), buildChange('commitments')]);
  await openSetting(page, 'Export');
  const calendar = await downloadText(page, 'Export .ics');
  await pressButton(page, 'Back');
  await previewImport(page, 'own.ics', calendar);
  await expectText(page, '2 already there');
  await expectText(page, '0 to add');
});

test('the JSON export holds the records as the API does', async ({ page, openApp }) => {
  const changes = [
    'operators',
    'templates',
    'tours',
    'commitments',
    'reviews',
    'photos',
    'settings',
  ].map((table) => buildChange(table));
  await openApp(changes);
  await openSetting(page, 'Export');
  expect(JSON.parse(await downloadText(page, 'Export .json'))).toEqual({
    format: 'guidetally',
    version: 1,
    exportedAt: expect.any(String),
    ...Object.fromEntries(changes.map(({ table, record }) => [table, [record]])),
  });
});
