import { z } from 'zod';
import { LIMITS } from '../limits';
import { toCents, toDecimalAmount } from '../money';
import { idSchema, instantSchema } from '../records/fieldSchemas';
import * as schemas from '../records/schemas';
import { buildTour, createUniformStamps, getLatestStamp } from '../records/tourParts';
import {
  isTableName,
  TABLE_NAMES,
  type RecordByTable,
  type TableName,
  type Tour,
} from '../records/types';
import { describeFirstIssue } from '../validation';
import type { Change, Rejection, WireChange, WireRecord } from './protocol';

const AMOUNT_FIELDS: { [Table in TableName]?: readonly (keyof RecordByTable[Table])[] } = {
  operators: ['defaultPayRate'],
  templates: ['payRate'],
  tours: [
    'payRate',
    'payAmount',
    'amountCollected',
    'amountReceived',
    'cancellationFee',
    'expenses',
    'expensesRepaid',
    'tips',
  ],
};

/** A tour with no stamps, or an `updatedAt` later than all of them, is a write of every part. */
function completeWireTour(parsed: z.output<typeof schemas.tourSchema>): Tour {
  const { stamps, updatedAt, amountCollected, amountReceived = amountCollected } = parsed;
  return stamps && updatedAt <= getLatestStamp(stamps)
    ? buildTour(Object.assign(parsed, { amountReceived }), stamps)
    : buildTour(
        Object.assign(parsed, { amountReceived: amountCollected }),
        createUniformStamps(updatedAt),
      );
}

const WIRE_SCHEMAS: { [Table in TableName]: z.ZodType<RecordByTable[Table]> } = {
  operators: schemas.operatorSchema,
  templates: schemas.templateSchema,
  tours: schemas.tourSchema.transform(completeWireTour),
  commitments: schemas.commitmentSchema,
  reviews: schemas.reviewSchema,
  photos: schemas.photoSchema,
  settings: schemas.settingsSchema,
};

const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.literal(true),
  purged: z.literal(true),
});

function readProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? (value as WireRecord)[key] : undefined;
}

function createRejection(table: unknown, record: unknown, reason: string): Rejection {
  const toLabel = (value: unknown) =>
    typeof value === 'string' && value.length <= LIMITS.lineLength ? value : '';
  return { table: toLabel(table), id: toLabel(readProperty(record, 'id')), reason };
}

/** Validates one `{table, record}` and derives its pay. Unknown fields are dropped. */
export function parseWireChange(wireChange: unknown): Change | Rejection {
  const table = readProperty(wireChange, 'table');
  const record = readProperty(wireChange, 'record');
  if (!isTableName(table)) {
    return createRejection(table, record, `table: Expected one of ${TABLE_NAMES.join(', ')}.`);
  }
  const schema = readProperty(record, 'purged') === true ? tombstoneSchema : WIRE_SCHEMAS[table];
  const result = schema.safeParse(record);
  return result.success
    ? { table, record: result.data }
    : createRejection(table, record, describeFirstIssue(result.error));
}

/** Validates each change independently of the others. */
export function parseWireChanges(wireChanges: readonly unknown[]) {
  const changes: Change[] = [];
  const rejected: Rejection[] = [];
  for (const wireChange of wireChanges) {
    const result = parseWireChange(wireChange);
    if ('reason' in result) rejected.push(result);
    else changes.push(result);
  }
  return { changes, rejected };
}

function convertAmounts(table: TableName, record: object, convert: (amount: number) => number) {
  const converted: WireRecord = { ...record };
  for (const field of AMOUNT_FIELDS[table] ?? []) {
    const amount = converted[field];
    if (typeof amount === 'number') converted[field] = convert(amount);
  }
  return converted;
}

/** Converts a change's amounts from hundredths to decimal numbers. */
export function toWireChange({ table, record }: Change): WireChange {
  return { table, record: convertAmounts(table, record, toDecimalAmount) };
}

/** The inverse of `toWireChange`, for a change that the server has already validated. */
export function fromWireChange({ table, record }: WireChange): Change {
  return { table, record: convertAmounts(table, record, toCents) as unknown as Change['record'] };
}

/** Returns the reason for which the server would reject `change`, if there is one. */
export function findRecordError(change: Change): string | undefined {
  const result = parseWireChange(toWireChange(change));
  return 'reason' in result ? result.reason : undefined;
}
