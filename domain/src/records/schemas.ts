import { z } from 'zod';
import { countDaysBetween, getDayPart, type WallClock } from '../calendar';
import { LIMITS } from '../limits';
import { DEFAULT_TOUR_COLOR } from '../palette';
import {
  clockTimeSchema,
  colorSchema,
  createIntegerSchema,
  createTextSchema,
  createWireAmountSchema,
  daySchema,
  idSchema,
  instantSchema,
  lineSchema,
  notesSchema,
  wallClockSchema,
} from './fieldSchemas';

export const PAY_TYPES = ['fixed', 'perParticipant', 'hourly'] as const;
export const BOOKING_STATUSES = ['confirmed', 'tentative', 'cancelled'] as const;
export const COMMITMENT_TYPES = ['rest', 'travel', 'personal'] as const;
export const SETTINGS_ID = 'settings';

const optionalId = idSchema.nullable().default(null);
const optionalLine = lineSchema.default('');
const optionalNotes = notesSchema.default('');
const typedAmount = createWireAmountSchema();
/** "Mark paid" and a 100% fee copy the computed pay, which can exceed the limit on typed amounts. */
const payAmount = createWireAmountSchema(LIMITS.typedAmount * LIMITS.maxParticipants);

const metadata = { id: idSchema, updatedAt: instantSchema, deleted: z.boolean().default(false) };

/** Returns the message for an invalid commitment period, if it is invalid. */
export function findPeriodError(start: WallClock, end: WallClock): string | undefined {
  if (end < start) return 'The end can’t be before the start.';
  if (countDaysBetween(getDayPart(start), getDayPart(end)) >= LIMITS.commitmentDays) {
    return `A commitment can last ${LIMITS.commitmentDays} days at most.`;
  }
  return undefined;
}

export const operatorSchema = z.object({
  ...metadata,
  name: createTextSchema(LIMITS.operatorNameLength, 'Enter a name.'),
  defaultPayType: z.enum(PAY_TYPES),
  defaultPayRate: typedAmount,
  contactNote: optionalNotes,
});

export const templateSchema = z.object({
  ...metadata,
  name: createTextSchema(LIMITS.lineLength, 'Enter a name.'),
  color: colorSchema,
  operatorId: optionalId,
  durationMin: createIntegerSchema(LIMITS.minDurationMin, LIMITS.maxDurationMin),
  meetingPoint: optionalLine,
  payType: z.enum(PAY_TYPES),
  payRate: typedAmount,
  notes: optionalNotes,
});

export const tourSchema = z.object({
  ...metadata,
  title: createTextSchema(LIMITS.lineLength, 'Enter a title.'),
  date: daySchema,
  meetingTime: clockTimeSchema,
  operatorId: idSchema,
  meetingPoint: optionalLine,
  notes: optionalNotes,
  seriesId: optionalId,
  payType: z.enum(PAY_TYPES),
  payRate: typedAmount,
  participants: createIntegerSchema(0, LIMITS.maxParticipants),
  durationMin: templateSchema.shape.durationMin,
  bookingStatus: z.enum(BOOKING_STATUSES).default('confirmed'),
  cancellationFee: payAmount.default(0),
  expenses: typedAmount.default(0),
  amountReceived: payAmount.optional(),
  amountCollected: payAmount.default(0),
  expensesRepaid: typedAmount.default(0),
  tips: typedAmount.default(0),
  lastPaidOn: daySchema.nullable().default(null),
  color: colorSchema.default(DEFAULT_TOUR_COLOR),
  templateId: optionalId,
  stamps: z
    .object({
      details: instantSchema,
      pay: instantSchema,
      payment: instantSchema,
      link: instantSchema,
      deleted: instantSchema,
    })
    .nullish(),
});

export const commitmentSchema = z
  .object({
    ...metadata,
    type: z.enum(COMMITMENT_TYPES),
    title: optionalLine,
    allDay: z.boolean(),
    start: wallClockSchema,
    end: wallClockSchema,
    notes: optionalNotes,
    seriesId: optionalId,
  })
  .check(({ value, issues }) => {
    const message = findPeriodError(value.start, value.end);
    if (message) issues.push({ code: 'custom', message, path: ['end'], input: value.end });
  });

export const reviewSchema = z.object({
  ...metadata,
  tourId: optionalId,
  reviewer: optionalLine,
  source: optionalLine,
  rating: createIntegerSchema(1, 5).nullable().default(null),
  text: optionalNotes,
  date: daySchema,
});

export const photoSchema = z.object({
  ...metadata,
  tourId: optionalId,
  caption: optionalLine,
  takenOn: daySchema,
  remoteUrl: lineSchema.nullable().default(null),
});

export const settingsSchema = z.object({
  ...metadata,
  id: z.literal(SETTINGS_ID).default(SETTINGS_ID),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code.'),
  weekStart: z.enum(['mon', 'sun']),
  guideName: optionalLine,
  paymentDetails: optionalNotes,
});
