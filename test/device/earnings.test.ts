import { getYearRange, shiftDays } from '@guidetally/domain/calendar';
import { sumBy } from '@guidetally/domain/collections';
import { getPayableAmount } from '@guidetally/domain/earnings/payments';
import { buildStatement } from '@guidetally/domain/earnings/statement';
import { sumEarnings } from '@guidetally/domain/earnings/totals';
import fc from 'fast-check';
import Papa from 'papaparse';
import {
  findOperatorDebt,
  findTourGroups,
  findUnpaidTours,
} from '../../src/features/earnings/services/earnings.repository';
import { buildEarningsCsv } from '../../src/features/earnings/services/earningsCsv';
import { markTourPaid, recordPayment } from '../../src/features/earnings/services/payment.service';
import { renderStatementHtml } from '../../src/features/earnings/services/statementHtml';
import { createFormatter } from '../../src/shared/format/formatter';
import { buildTour, OPERATOR_ID, TODAY } from '../support/records';
import { BRITISH_LOCALE, GERMAN_LOCALE } from '../support/testPorts';
import { createTestStore, readLiveRecords } from '../support/testStore';

const NOW = `${TODAY}T08:00`;
const YEAR = getYearRange(TODAY);

const buildPastTour = (ageDays, fields) =>
  buildTour({ date: shiftDays(TODAY, -ageDays), ...fields });
const readGroups = (store) => store.database.read((reader) => findTourGroups(reader, YEAR, NOW));
const readDebt = (store) =>
  store.database.read((reader) => findOperatorDebt(reader, OPERATOR_ID, NOW));
const payAll = (store, tours, amount) =>
  recordPayment(store, { tourIds: tours.map(({ id }) => id), amount, paidOn: TODAY });
const buildCsv = (tours, locale = BRITISH_LOCALE) =>
  buildEarningsCsv(tours, { operators: new Map(), currency: 'EUR', locale });
const parseCsv = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

describe('totals', () => {
  const readTotals = async (tours) =>
    sumEarnings(await readGroups(await createTestStore({ tours })));

  test('count a tour that passes midnight in the month it starts', async () => {
    const store = await createTestStore({
      tours: [
        buildTour({ date: '2027-07-31', meetingTime: '22:30', payType: 'hourly', payRate: 4000 }),
      ],
    });
    expect(await readGroups(store)).toMatchObject([{ month: 7, payAmount: 12_000 }]);
  });

  test('count future and tentative tours as earned and scheduled, not owed', async () => {
    const tours = [
      buildPastTour(1),
      buildTour({ meetingTime: '08:01' }),
      buildPastTour(2, { bookingStatus: 'tentative' }),
      buildPastTour(3, { deleted: true }),
    ];
    expect(await readTotals(tours)).toMatchObject({
      earned: 54_000,
      outstanding: 54_000,
      scheduled: 36_000,
      owed: 18_000,
    });
  });

  test('keep tips and expenses out of earned and outstanding', async () => {
    expect(await readTotals([buildPastTour(1, { tips: 2000, expenses: 4500 })])).toMatchObject({
      earned: 18_000,
      outstanding: 18_000,
      tips: 2000,
      expenses: 4500,
    });
  });

  test('leave cancelled tours out of hours and pay per hour', async () => {
    const tours = [
      buildPastTour(1),
      buildPastTour(2, { bookingStatus: 'cancelled', cancellationFee: 9000 }),
    ];
    expect(await readTotals(tours)).toMatchObject({
      earned: 27_000,
      tourCount: 1,
      workedMin: 180,
      payPerHour: 6000,
    });
  });
});

describe('debt', () => {
  test('is aged at 30 and 60 days, over all years', async () => {
    const tours = [
      [30, 1],
      [31, 10],
      [60, 100],
      [61, 1000],
      [400, 10_000],
      [-1, 100_000],
    ].map(([ageDays, payRate]) => buildPastTour(ageDays, { payRate }));
    expect(await readDebt(await createTestStore({ tours }))).toMatchObject({
      total: 11_111,
      upTo30Days: 1,
      upTo60Days: 110,
      over60Days: 11_000,
    });
  });

  test('lists only tours with something owed', async () => {
    const tours = [
      { payRate: 0 },
      { amountReceived: 18_000 },
      { bookingStatus: 'tentative' },
      { id: 'tickets', amountReceived: 18_000, expenses: 100 },
    ].map(buildTour);
    const { database } = await createTestStore({ tours });
    expect(await database.read((reader) => findUnpaidTours(reader, OPERATOR_ID))).toMatchObject([
      { id: 'tickets' },
    ]);
  });
});

describe('payments', () => {
  const tours = [buildPastTour(1, { expenses: 3000 }), buildPastTour(2, { expenses: 1000 })];

  test('settle the oldest tour first, pay before expenses', async () => {
    const store = await createTestStore({ tours });
    await payAll(store, tours, 38_000);
    expect(await readLiveRecords(store, 'tours')).toMatchObject(
      Array(2).fill({ amountCollected: 18_000, expensesRepaid: 1000, lastPaidOn: TODAY }),
    );
  });

  test('are refused whole when they exceed what is owed', async () => {
    const store = await createTestStore({ tours });
    await expect(payAll(store, tours, 40_001)).rejects.toThrow('less is owed');
    expect((await readDebt(store)).total).toBe(40_000);
  });

  test('can be undone', async () => {
    const store = await createTestStore({ tours });
    const undo = await payAll(store, tours, 40_000);
    await undo();
    expect(await readLiveRecords(store, 'tours')).toMatchObject(
      Array(2).fill({ amountReceived: 0, expensesRepaid: 0, lastPaidOn: null }),
    );
  });

  test('include expenses in "Mark paid"', async () => {
    const store = await createTestStore({ tours: [tours[0]] });
    await markTourPaid(store, tours[0].id);
    expect(await readDebt(store)).toBeNull();
  });
});

describe('for any past tours and any payment', () => {
  const amount = fc.nat(50_000);
  const anyTour = fc
    .record({
      date: fc.integer({ min: 1, max: 150 }).map((ageDays) => shiftDays(TODAY, -ageDays)),
      payType: fc.constantFrom('fixed', 'perParticipant', 'hourly'),
      bookingStatus: fc.constantFrom('confirmed', 'tentative', 'cancelled'),
      durationMin: fc.integer({ min: 15, max: 1440 }),
      participants: fc.nat(40),
      payRate: amount,
      cancellationFee: amount,
      amountReceived: amount,
      expenses: amount,
      expensesRepaid: amount,
      tips: amount,
    })
    .map(buildTour);

  const assertAfterPayment = (assertState) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyTour, { maxLength: 12 }),
        fc.nat(100),
        async (toursBefore, percent) => {
          const store = await createTestStore({ tours: toursBefore });
          const payment = Math.floor((sumBy(toursBefore, getPayableAmount) * percent) / 100);
          await payAll(store, toursBefore, payment);
          await assertState({
            store,
            payment,
            toursBefore,
            tours: await readLiveRecords(store, 'tours'),
          });
        },
      ),
      { seed: 4, numRuns: 150 },
    );

  test('allocation neither makes nor loses a cent', () =>
    assertAfterPayment(({ payment, toursBefore, tours }) => {
      const getReceived = (tour) => tour.amountReceived + tour.expensesRepaid;
      expect(sumBy(tours, getReceived) - sumBy(toursBefore, getReceived)).toBe(payment);
      expect(sumBy(toursBefore, getPayableAmount) - sumBy(tours, getPayableAmount)).toBe(payment);
    }));

  test('screen, statement and CSV agree', () =>
    assertAfterPayment(async ({ store, tours }) => {
      const rows = parseCsv(buildCsv(tours));
      const billedRows = rows.filter(({ Status }) => Status !== 'Tentative');
      const sumColumn = (column, csvRows = rows) =>
        sumBy(csvRows, (row) => Number(row[column].replace('.', '')));
      expect(sumEarnings(await readGroups(store))).toMatchObject({
        earned: sumColumn('Earned'),
        collected: sumColumn('Collected'),
        outstanding: sumColumn('Outstanding'),
        tips: sumColumn('Tips'),
        expenses: sumColumn('Expenses'),
      });
      expect(buildStatement(tours).totals).toMatchObject({
        pay: sumColumn('Earned', billedRows),
        balance: (await readDebt(store))?.total ?? 0,
      });
    }));
});

describe('the CSV', () => {
  test('uses a byte-order mark, semicolons and decimal commas in a German locale', () => {
    expect(buildCsv([buildTour({ title: 'Città', payRate: 123_450 })], GERMAN_LOCALE)).toMatch(
      /^\uFEFFDate;.*\r\n2027-07-14;09:00;Città;Unknown operator;.*;1234,50;/,
    );
  });

  test.each(['=1+1', '+39', '-5', '@name', '=A1\nB'])('keeps %j as text', (title) => {
    expect(parseCsv(buildCsv([buildTour({ title })]))[0].Tour).toBe(`'${title}`);
  });
});

describe('the statement', () => {
  const html = renderStatementHtml(createFormatter(BRITISH_LOCALE, 'EUR'), {
    statement: buildStatement([
      buildTour({ title: '<i>Walk</i>', notes: 'Private note', tips: 7777 }),
      buildTour({ title: 'Maybe', bookingStatus: 'tentative' }),
    ]),
    operatorName: '<b>Łódź & Co</b>',
    guideName: '<u>Guide</u>',
    paymentDetails: '<script>1</script>',
    range: YEAR,
    issuedOn: TODAY,
  });

  test('keeps all typed text as text', () => {
    expect(html).toContain('&lt;b&gt;Łódź &amp; Co&lt;/b&gt;');
    expect(html).not.toMatch(/<(b|i|u|script)>/);
  });

  test('shows no notes, tips or tentative tours', () => {
    expect(html).not.toMatch(/Private note|77\.77|Maybe/);
  });
});
