import { buildEarningsCsv } from '../../src/features/earnings/services/earningsCsv';
import { readImportSource } from '../../src/features/import/services/importSource';
import { buildPickedFile, importFile, previewFile } from '../support/importFile';
import { buildRecord, buildTour, OPERATOR_ID, TODAY } from '../support/records';
import { GERMAN_LOCALE } from '../support/testPorts';
import { changeRecord, createTestStore, readLiveRecords } from '../support/testStore';

const CLEAN = [
  'Date,Time,Title,Operator,Duration,Participants,Pay',
  '2026-03-04,09:00,Old Town,Città Tours,90,12,1234.50',
  '2026-03-25,14:30,Harbour,Lantern Walks,120,8,95.00',
].join('\n');

let store;
beforeEach(async () => {
  store = await createTestStore({ operators: [buildRecord('operators')] });
});

const previewTours = async (content, options) =>
  (await previewFile(store, content, options)).candidates.map(({ id, fields }) => ({
    id,
    ...fields,
  }));
const replaceDates = (first, second) =>
  CLEAN.replace('2026-03-04', first).replace('2026-03-25', second);
const previewCell = async (header, cell) =>
  (
    await previewTours(`Date;Title;${header}\n2026-03-04;Walk;${cell}`, { assumesPastPaid: false })
  )[0];

describe('reading', () => {
  test('takes a clean file', async () => {
    expect(await previewTours(CLEAN)).toMatchObject([
      {
        date: '2026-03-04',
        meetingTime: '09:00',
        title: 'Old Town',
        durationMin: 90,
        participants: 12,
        payType: 'fixed',
        payRate: 123_450,
      },
      { date: '2026-03-25', meetingTime: '14:30', operatorId: OPERATOR_ID, payRate: 9500 },
    ]);
  });

  test.each(
    Object.entries({
      'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
      tabs: CLEAN.replaceAll(',', '\t'),
      'currency signs and grouping': CLEAN.replace('1234.50', '"€1,234.50"').replace(
        '95.00',
        '95 EUR',
      ),
      'four decimals': CLEAN.replace('1234.50', '1234.5000'),
      'a byte-order mark': `\uFEFF${CLEAN}`,
      'CRLF line endings': CLEAN.replaceAll('\n', '\r\n'),
      'CR line endings': CLEAN.replaceAll('\n', '\r'),
      'empty rows': `\n${CLEAN.replaceAll('\n', '\n,,,,,,\n\n')}\n`,
      'a title above the header': `My tours; spring, 2026\n\n${CLEAN}`,
      'a separator hint': `sep=,\n${CLEAN}`,
      'padded capital headers': CLEAN.replace(/^.*/, (header) =>
        header.toUpperCase().replaceAll(',', ' , '),
      ),
      'German headers': CLEAN.replace(
        /^.*/,
        'Datum,Uhrzeit,Führung,Agentur,Dauer (min),Teilnehmer,Honorar (€)',
      ),
      'another spelling of an operator': CLEAN.replace('Lantern Walks', 'LANTERN  walks '),
      'times such as 9:00': CLEAN.replace('09:00', '9:00'),
      'times such as 09.00': CLEAN.replace('09:00', '09.00').replace('14:30', '14h30'),
      'times such as 9:00 AM': CLEAN.replace('09:00', '9:00 AM').replace(
        '14:30',
        '2:30:00\u202Fpm',
      ),
      'day-first dates': replaceDates('4.3.26', '25.3.26'),
      'month-first dates': replaceDates('3/4/2026', '3/25/2026'),
      'month names': replaceDates('4-Mar-26', '"Wednesday, March 25th, 2026"'),
      'foreign month names': replaceDates('4. März 2026', 'mercoledì 25 marzo 2026'),
      'dates with a time of midnight': replaceDates('2026-03-04 00:00:00', '2026-03-25T00:00:00'),
      'serial and compact dates': replaceDates('46085', '20260325'),
    }),
  )('gives the same tours with %s', async (_name, content) => {
    expect(await previewTours(content)).toEqual(await previewTours(CLEAN));
  });

  test.each([
    ['Duration', '1:30', { durationMin: 90 }],
    ['Duration', '1h30', { durationMin: 90 }],
    ['Duration', '2,5 h', { durationMin: 150 }],
    ['Duration', '3', { durationMin: 180 }],
    ['Hours', '16', { durationMin: 960 }],
    ['Start;End', '22:00;01:00', { durationMin: 180 }],
    ['Time', '9:00 - 12:30', { durationMin: 210 }],
    ['Hourly rate', '40', { payType: 'hourly', payRate: 4000 }],
    ['Pay type;Rate;Pax', 'per person;15;12', { payType: 'perParticipant', payRate: 1500 }],
    ['Pay type;Rate;Pay', 'hourly;40;100', { payType: 'fixed', payRate: 10_000 }],
    ['Pay;Paid', '100;yes', { amountReceived: 10_000 }],
    ['Pay;Paid', '100;40', { amountReceived: 4000 }],
    ['Pay;Status', '100;Paid', { amountReceived: 10_000 }],
    ['Pay;Status', '100;canceled', { bookingStatus: 'cancelled', cancellationFee: 0 }],
    ['Notes', '', { meetingTime: '09:00', durationMin: 120, participants: 0, payRate: 12_000 }],
  ])('reads %s = %j', async (header, cell, expected) => {
    expect(await previewCell(header, cell)).toMatchObject(expected);
  });

  test('states the default of an empty cell, and the columns that it leaves out', async () => {
    const { notes } = await previewFile(store, 'Date,Minutes,Weather\n2026-03-04,,Sun');
    expect(notes).toEqual([
      'Duration, where it is empty: 2 h.',
      expect.stringContaining('Not imported: Weather'),
    ]);
  });

  test('follows a corrected column match', async () => {
    expect(
      await previewTours('A,B\n2026-03-04,Walk', { columns: { date: 0, title: 1 } }),
    ).toMatchObject([{ title: 'Walk' }]);
  });

  test('keeps the first row of a file with no header', async () => {
    expect(
      await previewTours('2026-03-04,Tour\n2026-03-05,Walk', { columns: { date: 0, title: 1 } }),
    ).toHaveLength(2);
  });
});

describe('ambiguity', () => {
  test('in day and month is asked about', async () => {
    const content = replaceDates('04/03/2026', '05/03/2026');
    expect(await previewFile(store, content)).toMatchObject({
      candidates: [],
      ambiguities: [{ kind: 'dateOrder', example: '04/03/2026' }],
    });
    expect((await previewTours(content, { dateOrder: 'monthFirst' }))[0].date).toBe('2026-04-03');
  });

  test('in 1.234 is asked about', async () => {
    const content = 'Date;Pay\n2026-03-04;1.234\n2026-03-05;95';
    expect(await previewFile(store, content)).toMatchObject({
      candidates: [],
      ambiguities: [{ kind: 'amountGrouping', example: '1.234' }],
    });
    expect((await previewTours(content, { isGroupedAmount: true }))[0].payRate).toBe(123_400);
  });

  test('in 1.234 is settled by a decimal comma elsewhere', async () => {
    expect((await previewTours('Date;Pay\n2026-03-04;1.234\n2026-03-05;95,50'))[0].payRate).toBe(
      123_400,
    );
  });
});

describe('problems', () => {
  test.each([
    ['Total,,,,,20,1329.50', 'Totals row'],
    [',,,,,20,1329.50', 'Totals row'],
    ['2026-02-30,09:00,A,B,90,1,1', 'Date “2026-02-30”'],
    ['2026-03-01,25:00,A,B,90,1,1', 'Meeting time “25:00”'],
    ['2026-03-01,09:00,A,B,90,1000,1', 'Participants: Enter a whole number'],
    ['2026-03-01,09:00,A,B,90,1,-5', 'Pay “-5”'],
    ['2026-03-01,09:00,A,B,90,1,12,50', 'more cells than the header'],
  ])('names row 4 for %j, and reads the rest', async (row, reason) => {
    const plan = await previewFile(store, `${CLEAN}\n${row}`);
    expect(plan.problems).toEqual([{ rowNumber: 4, reason: expect.stringContaining(reason) }]);
    expect(plan.candidates).toHaveLength(2);
  });

  test.each([
    ['a workbook', buildPickedFile('PK', 'season.XLSX'), 'CSV UTF-8'],
    ['Latin-1 text', buildPickedFile(Buffer.from(CLEAN, 'latin1')), 'not UTF-8'],
    ['UTF-16 text', buildPickedFile(Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')), 'not UTF-8'],
    ['an empty file', buildPickedFile(''), 'empty'],
    ['an unclosed quotation', buildPickedFile(CLEAN.replace('Old', '"Old')), 'Row 2'],
    ['a file over 20 MB, unread', { name: 'large.csv', byteCount: 21 * 1024 * 1024 }, '20 MB'],
    [
      'over 50,000 rows',
      buildPickedFile(`Date,Title\n${'2026-03-04,A\n'.repeat(50_001)}`),
      '50,000',
    ],
  ])('refuses %s', async (_name, file, message) => {
    await expect(readImportSource(file, TODAY)).rejects.toThrow(message);
  });
});

describe('importing', () => {
  test('counts only past tours without payment data as paid', async () => {
    await importFile(store, 'Date,Pay,Paid\n2026-03-04,100,\n2026-03-05,100,no\n2028-03-04,100,');
    expect(
      (await readLiveRecords(store, 'tours')).map(({ paymentStatus }) => paymentStatus),
    ).toEqual(['paid', 'unpaid', 'unpaid']);
  });

  test('adds nothing and overwrites no edit the second time', async () => {
    await importFile(store, CLEAN);
    const [edited, deleted] = await readLiveRecords(store, 'tours');
    await changeRecord(store, 'tours', edited.id, { title: 'Renamed' });
    await changeRecord(store, 'tours', deleted.id, { deleted: true });
    expect((await importFile(store, CLEAN)).addedCount).toBe(0);
    expect(await readLiveRecords(store, 'tours')).toMatchObject([{ title: 'Renamed' }]);
  });

  test('gives the same records, stamped at the epoch, on a second device', async () => {
    const otherStore = await createTestStore({ operators: [buildRecord('operators')] });
    await Promise.all([importFile(store, CLEAN), importFile(otherStore, CLEAN)]);
    const tours = await readLiveRecords(store, 'tours');
    expect(await readLiveRecords(otherStore, 'tours')).toEqual(tours);
    expect(tours[0].updatedAt).toBe('1970-01-01T00:00:00.000Z');
  });

  test('keeps identical rows apart', async () => {
    await importFile(store, 'Date,Title\n2026-03-04,Walk');
    expect(
      (await importFile(store, 'Date,Title\n2026-03-04,Walk\n2026-03-04,Walk')).addedCount,
    ).toBe(1);
  });

  test('removes its tours and operators on Undo', async () => {
    await (await importFile(store, CLEAN)).undo();
    expect(await readLiveRecords(store, 'tours')).toEqual([]);
    expect(await readLiveRecords(store, 'operators')).toMatchObject([{ id: OPERATOR_ID }]);
  });

  test('works again after Undo, stamped just after the deletion', async () => {
    await (await importFile(store, CLEAN)).undo();
    await importFile(store, CLEAN);
    expect(await readLiveRecords(store, 'tours')).toMatchObject(
      Array(2).fill({ updatedAt: '1970-01-01T00:00:00.002Z' }),
    );
  });

  test('recognises the tours in the app’s own CSV', async () => {
    const tours = [buildTour({ title: '=Walk' })];
    const csv = buildEarningsCsv(tours, {
      operators: new Map(),
      currency: 'EUR',
      locale: GERMAN_LOCALE,
    });
    expect(await previewFile(await createTestStore({ tours }), csv)).toMatchObject({
      candidates: [],
      problems: [],
      existing: [{ rowNumber: 2 }],
    });
  });
});
