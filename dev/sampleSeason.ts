import {
  getEndOfDay,
  getStartOfDay,
  getWeekday,
  shiftDays,
  type Day,
} from '@guidetally/domain/calendar';
import { SWATCHES } from '@guidetally/domain/palette';
import { calculateCancellationFee, calculatePay } from '@guidetally/domain/pay';
import { DEFAULT_SETTINGS, DEFAULT_TOUR_FIELDS } from '@guidetally/domain/records/defaults';
import { createRecord } from '@guidetally/domain/records/edit';
import { SETTINGS_ID } from '@guidetally/domain/records/schemas';
import type {
  FieldsByTable,
  OperatorFields,
  TableName,
  TemplateFields,
  TourFields,
} from '@guidetally/domain/records/types';
import type { WireChange } from '@guidetally/domain/sync/protocol';
import { toWireChange } from '@guidetally/domain/sync/wire';

const OPERATORS: Record<string, OperatorFields> = {
  lantern: {
    name: 'Lantern City Walks',
    defaultPayType: 'fixed',
    defaultPayRate: 12_000,
    contactNote: 'Bookings +44 20 7946 0958, desk@lantern.example',
  },
  tavola: {
    name: 'Tavola & Bottega',
    defaultPayType: 'perParticipant',
    defaultPayRate: 1250,
    contactNote: 'Pays on the 10th of the month',
  },
  harbour: {
    name: 'North Quay Excursions',
    defaultPayType: 'hourly',
    defaultPayRate: 3750,
    contactNote: 'ops@northquay.example',
  },
};

const TEMPLATES = {
  oldTown: {
    name: 'Old Town Walk',
    color: SWATCHES.Teal,
    operatorId: 'lantern',
    durationMin: 180,
    meetingPoint: 'Cathedral steps',
    payType: 'fixed',
    payRate: 12_000,
    notes: 'Collect the headsets from the kiosk first.',
  },
  market: {
    name: 'Market Tasting',
    color: SWATCHES.Orange,
    operatorId: 'tavola',
    durationMin: 150,
    meetingPoint: 'Covered market, east gate',
    payType: 'perParticipant',
    payRate: 1250,
    notes: 'Ask about allergies before the cheese stall.',
  },
  shore: {
    name: 'Coast and Castle',
    color: SWATCHES.Blue,
    operatorId: 'harbour',
    durationMin: 390,
    meetingPoint: 'Cruise terminal, bay 4',
    payType: 'hourly',
    payRate: 3750,
    notes: '',
  },
  night: {
    name: 'Legends by Night',
    color: SWATCHES.Purple,
    operatorId: 'lantern',
    durationMin: 120,
    meetingPoint: 'Clock tower',
    payType: 'fixed',
    payRate: 9500,
    notes: '',
  },
} satisfies Record<string, TemplateFields>;

type TemplateId = keyof typeof TEMPLATES;

/** The tours of each weekday, from Sunday, with their meeting times. */
const WEEK_PLAN: Partial<Record<TemplateId, string>>[] = [
  { oldTown: '10:00' },
  {},
  { oldTown: '09:00', market: '15:00' },
  { shore: '08:30' },
  { market: '11:00' },
  { oldTown: '09:00', market: '14:30', night: '20:30' },
  { oldTown: '09:30', night: '20:00' },
];

const REVIEWS = [
  {
    reviewer: 'Family of four',
    source: 'Operator survey',
    rating: 5,
    text: 'Three hours flew by, and the children are still retelling the story of the bell.',
  },
  {
    reviewer: 'Cruise passenger',
    source: 'E-mail',
    rating: 4,
    text: 'Clear, warm and back at the ship with time to spare.',
  },
  {
    reviewer: 'Choir on tour',
    source: 'In person',
    rating: 5,
    text: 'Found us a courtyard to sing in. The best morning of our trip.',
  },
];

/** Older than any edit made in the demo account. */
const SAMPLE_STAMP = '2000-01-01T00:00:00.000Z';

function buildChange<Table extends TableName>(
  table: Table,
  id: string,
  fields: FieldsByTable[Table],
): WireChange {
  return toWireChange({ table, record: createRecord(table, id, fields, SAMPLE_STAMP) });
}

function buildTour(
  templateId: TemplateId,
  meetingTime: string,
  date: Day,
  dayOffset: number,
): TourFields {
  const { name, ...template } = TEMPLATES[templateId];
  const variation = Math.abs(dayOffset * 7 + templateId.length);
  const tour: TourFields = {
    ...DEFAULT_TOUR_FIELDS,
    ...template,
    templateId,
    title: name,
    date,
    meetingTime,
    participants: 8 + (variation % 13),
  };
  if (dayOffset > 2 && variation % 9 === 0) tour.bookingStatus = 'tentative';
  if (dayOffset < 0 && variation % 23 === 0) {
    tour.bookingStatus = 'cancelled';
    tour.cancellationFee = calculateCancellationFee(tour, 50);
  } else if (dayOffset < 0) {
    tour.tips = (variation % 4) * 500;
    tour.expenses = templateId === 'shore' ? 4800 : 0;
  }
  const paymentDelayDays = templateId === 'shore' ? 66 : 18;
  if (dayOffset > -paymentDelayDays) return tour;
  return {
    ...tour,
    amountReceived: calculatePay(tour),
    expensesRepaid: tour.expenses,
    lastPaidOn: shiftDays(date, paymentDelayDays),
  };
}

function buildDayChanges(today: Day, dayOffset: number): WireChange[] {
  const day = shiftDays(today, dayOffset);
  const weekday = getWeekday(day);
  const commitment = { title: '', notes: '', seriesId: null };
  if (weekday === 1) {
    return [
      buildChange('commitments', `rest-${day}`, {
        ...commitment,
        type: 'rest',
        allDay: true,
        start: getStartOfDay(day),
        end: getEndOfDay(day),
      }),
    ];
  }
  if (dayOffset % 17 === 6) {
    return [
      buildChange('commitments', `travel-${day}`, {
        ...commitment,
        type: 'travel',
        title: 'Train to the coast',
        allDay: false,
        start: `${day}T14:00`,
        end: `${day}T17:30`,
      }),
    ];
  }
  if (Math.abs(dayOffset) % 5 === 4) return [];
  return Object.entries(WEEK_PLAN[weekday] ?? {}).map(([templateId, time]) =>
    buildChange(
      'tours',
      `${templateId}-${day}`,
      buildTour(templateId as TemplateId, time, day, dayOffset),
    ),
  );
}

/** Returns a made-up season, from 100 days before `today` to 45 days after, as sync changes. */
export function buildSampleSeason(today: Day): WireChange[] {
  const entries = Array.from({ length: 146 }, (_, index) =>
    buildDayChanges(today, index - 100),
  ).flat();
  const pastTours = entries
    .filter(({ table, record }) => table === 'tours' && String(record.date) < today)
    .reverse();
  const reviews = REVIEWS.map((review, index) => {
    const tour = pastTours[index * 4]?.record;
    return buildChange('reviews', `review-${index}`, {
      ...review,
      tourId: String(tour?.id),
      date: String(tour?.date),
    });
  });
  return [
    buildChange('settings', SETTINGS_ID, {
      ...DEFAULT_SETTINGS,
      guideName: 'Demo Guiding',
      paymentDetails: 'IBAN XX00 0000 0000 0000\nDue within 30 days',
    }),
    ...Object.entries(OPERATORS).map(([id, fields]) => buildChange('operators', id, fields)),
    ...Object.entries(TEMPLATES).map(([id, fields]) => buildChange('templates', id, fields)),
    ...entries,
    ...reviews,
  ];
}
