import { getInterval } from '@guidetally/domain/agenda/entries';
import { buildCalendarExport } from '../../src/features/export/services/calendarExport';
import { importFile, previewFile } from '../support/importFile';
import { buildAllDayFields, buildCommitment, buildRecord, buildTour } from '../support/records';
import { createTestStore } from '../support/testStore';

const CUSTOM_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Custom',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0700',
  'TZOFFSETTO:+0700',
  'END:STANDARD',
  'END:VTIMEZONE',
];
const ROME_MORNING = [
  'DTSTART;TZID=Europe/Rome:20270326T090000',
  'DTEND;TZID=Europe/Rome:20270326T110000',
];

const buildEvent = (...lines) => [
  'BEGIN:VEVENT',
  ...lines,
  'UID:event-1',
  'SUMMARY:Walk',
  'END:VEVENT',
];
const buildCalendar = (...parts) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts.flat(), 'END:VCALENDAR'].join('\r\n');

let store;
beforeEach(async () => {
  store = await createTestStore({
    operators: [buildRecord('operators')],
    templates: [buildRecord('templates', { id: 'template', payRate: 7700 })],
  });
});

const previewCalendar = (...parts) => previewFile(store, buildCalendar(...parts));
const listStarts = async (...parts) =>
  (await previewCalendar(...parts)).candidates.map(({ fields }) => getInterval(fields).start);

describe('times', () => {
  test('keep the clock of their own zone', async () => {
    expect(await listStarts('X-WR-TIMEZONE:Asia/Tokyo', buildEvent(...ROME_MORNING))).toEqual([
      '2027-03-26T09:00',
    ]);
  });

  test.each([
    ['the calendar’s named zone', 'X-WR-TIMEZONE:America/New_York', '2027-01-09T21:00'],
    ['the only zone that the file defines', CUSTOM_ZONE, '2027-01-10T09:00'],
    ['the device’s zone', [], '2027-01-10T11:00'],
  ])('in UTC are read in %s', async (_name, zoneLines, expected) => {
    setTimeZone('Asia/Tokyo');
    expect(
      await listStarts(zoneLines, buildEvent('DTSTART:20270110T020000Z', 'DURATION:PT1H')),
    ).toEqual([expected]);
  });
});

describe('repeats', () => {
  test('stay at their clock time across a clock change, through an UNTIL in UTC', async () => {
    expect(
      await listStarts(buildEvent(...ROME_MORNING, 'RRULE:FREQ=DAILY;UNTIL=20270328T070000Z')),
    ).toEqual(['2027-03-26T09:00', '2027-03-27T09:00', '2027-03-28T09:00']);
  });

  test.each([
    'EXDATE;TZID=Europe/Rome:20270327T090000',
    'EXDATE:20270327T080000Z',
    'EXDATE;VALUE=DATE:20270327',
  ])('leave out %s', async (exclusion) => {
    expect(
      await listStarts(buildEvent(...ROME_MORNING, 'RRULE:FREQ=DAILY;COUNT=2', exclusion)),
    ).toEqual(['2027-03-26T09:00']);
  });

  test('take the time and status of a changed occurrence', async () => {
    const changed = buildEvent(
      'RECURRENCE-ID:20270327T080000Z',
      'DTSTART;TZID=Europe/Rome:20270327T150000',
      'DURATION:PT1H',
      'STATUS:TENTATIVE',
    );
    const { candidates } = await previewCalendar(
      changed,
      buildEvent(...ROME_MORNING, 'RRULE:FREQ=DAILY;COUNT=2'),
    );
    expect(candidates.map(({ fields }) => fields)).toMatchObject([
      { bookingStatus: 'confirmed' },
      { meetingTime: '15:00', durationMin: 60, bookingStatus: 'tentative' },
    ]);
  });

  test('move an all-day occurrence that is named by a zoned midnight', async () => {
    const moved = buildEvent(
      'RECURRENCE-ID;TZID=Custom:20270308T000000',
      'DTSTART;VALUE=DATE:20270309',
    );
    expect(
      await listStarts(
        CUSTOM_ZONE,
        buildEvent('DTSTART;VALUE=DATE:20270301', 'RRULE:FREQ=WEEKLY;UNTIL=20270314T170000Z'),
        moved,
      ),
    ).toEqual(['2027-03-01T00:00', '2027-03-09T00:00', '2027-03-15T00:00']);
  });

  test('stop a year ahead when endless, and say so', async () => {
    const { candidates, notes } = await previewCalendar(
      buildEvent(...ROME_MORNING, 'RRULE:FREQ=DAILY'),
    );
    expect(candidates.at(-1).fields.date).toBe('2028-07-14');
    expect(notes).toEqual([expect.stringContaining('one year from today')]);
  });

  test.each(['FREQ=SECONDLY', 'FREQ=DAILY;COUNT=9999999'])(
    'refuse the file when %s passes the limit',
    async (rule) => {
      await expect(previewCalendar(buildEvent(...ROME_MORNING, `RRULE:${rule}`))).rejects.toThrow(
        '50,000',
      );
    },
  );

  test('report a rule that matches no date', async () => {
    const { problems } = await previewCalendar(
      buildEvent(...ROME_MORNING, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'),
    );
    expect(problems).toEqual([
      { rowNumber: 3, reason: expect.stringContaining('matches no date') },
    ]);
  });
});

describe('events', () => {
  test.each([
    [
      ['DTSTART;VALUE=DATE:20270710', 'DTEND;VALUE=DATE:20270713'],
      { allDay: true, start: '2027-07-10T00:00', end: '2027-07-12T23:59' },
    ],
    [['DTSTART:20270710'], { allDay: true, start: '2027-07-10T00:00', end: '2027-07-10T23:59' }],
    [
      ['DTSTART:20270710T090000', 'DTEND:20270712T170000'],
      { allDay: false, end: '2027-07-12T17:00' },
    ],
  ])('become commitments when all-day or longer than a day (case %#)', async (lines, fields) => {
    expect((await previewCalendar(buildEvent(...lines))).candidates).toMatchObject([
      { table: 'commitments', fields },
    ]);
  });

  test('take the template that has their title', async () => {
    const { candidates } = await previewCalendar(buildEvent('SUMMARY:old  TOWN', ...ROME_MORNING));
    expect(candidates[0].fields).toMatchObject({
      templateId: 'template',
      payRate: 7700,
      durationMin: 120,
    });
  });

  test.each([
    ['skip', []],
    ['travel', [{ table: 'commitments', fields: { type: 'travel' } }]],
  ])('follow the choice "%s" for their group', async (choice, expected) => {
    const plan = await previewFile(store, buildCalendar(buildEvent(...ROME_MORNING)), {
      groupChoices: { 'tour walk': choice },
    });
    expect(plan.candidates).toMatchObject(expected);
  });

  test('are not added again as the other kind', async () => {
    const calendar = buildCalendar(buildEvent(...ROME_MORNING));
    await importFile(store, calendar, { groupChoices: { 'tour walk': 'travel' } });
    expect((await importFile(store, calendar)).addedCount).toBe(0);
  });

  test('fail one by one, each with its line', async () => {
    const plan = await previewCalendar(
      buildEvent('UID:bad', 'no colon here'),
      buildEvent(...ROME_MORNING),
    );
    expect(plan).toMatchObject({ problems: [{ rowNumber: 3 }], candidates: [{ rowNumber: 9 }] });
  });

  test('are all refused in a file that was cut short', async () => {
    await expect(
      previewFile(store, buildCalendar(buildEvent(...ROME_MORNING)).slice(0, -30)),
    ).rejects.toThrow('incomplete');
  });
});

describe('the app’s own calendar', () => {
  const tours = [
    buildTour({
      title: 'Walk; Łódź, “night”',
      meetingTime: '22:30',
      notes: 'One\r\nEND:VEVENT',
      payRate: 98_765,
    }),
  ];
  const commitments = [
    buildCommitment(buildAllDayFields('rest', '2027-07-10', '2027-07-12')),
    buildCommitment({ type: 'travel' }),
  ];

  test('adds nothing when imported back', async () => {
    const ownStore = await createTestStore({ tours, commitments });
    const plan = await previewFile(ownStore, await buildCalendarExport(ownStore.database));
    expect([plan.candidates.length, plan.problems.length, plan.existing.length]).toEqual([0, 0, 3]);
  });

  test('carries times, kinds and text to another account', async () => {
    const { candidates } = await previewFile(
      store,
      await buildCalendarExport((await createTestStore({ tours, commitments })).database),
    );
    expect(candidates.map(({ fields }) => fields)).toMatchObject([
      {
        title: tours[0].title,
        meetingTime: '22:30',
        durationMin: 180,
        notes: expect.stringContaining('One\nEND:VEVENT'),
      },
      ...commitments.map(({ type, start, end }) => ({ type, start, end })),
    ]);
  });

  test('holds no pay', async () => {
    expect(
      await buildCalendarExport(
        (await createTestStore({ tours: [{ ...tours[0], id: 'tour' }] })).database,
      ),
    ).not.toMatch(/987/);
  });
});
