import type { z } from 'zod';
import type { Cents } from '../money';
import type * as schemas from './schemas';

/** A UTC time as `Date.prototype.toISOString` writes it. Sorts chronologically as text. */
export type Instant = string;

export type PayType = (typeof schemas.PAY_TYPES)[number];
export type BookingStatus = (typeof schemas.BOOKING_STATUSES)[number];
export type CommitmentType = (typeof schemas.COMMITMENT_TYPES)[number];
export type PaymentStatus = 'unpaid' | 'partial' | 'paid';

export interface RecordMetadata {
  id: string;
  updatedAt: Instant;
  deleted: boolean;
}

type EditableFields<Schema extends z.ZodType> = Omit<z.output<Schema>, keyof RecordMetadata>;
type ParsedTour = EditableFields<typeof schemas.tourSchema>;

/** When each part of a tour was last written. */
export type TourStamps = NonNullable<ParsedTour['stamps']>;

export type OperatorFields = EditableFields<typeof schemas.operatorSchema>;
export type TemplateFields = EditableFields<typeof schemas.templateSchema>;
export type TourFields = Required<Omit<ParsedTour, 'stamps' | 'amountCollected'>>;
export type CommitmentFields = EditableFields<typeof schemas.commitmentSchema>;
export type ReviewFields = EditableFields<typeof schemas.reviewSchema>;
export type PhotoFields = EditableFields<typeof schemas.photoSchema>;
export type SettingsFields = EditableFields<typeof schemas.settingsSchema>;

export interface DerivedPay {
  payAmount: Cents;
  amountCollected: Cents;
  paymentStatus: PaymentStatus;
}

export type Operator = OperatorFields & RecordMetadata;
export type Template = TemplateFields & RecordMetadata;
export type Tour = TourFields & DerivedPay & RecordMetadata & { stamps: TourStamps };
export type Commitment = CommitmentFields & RecordMetadata;
export type Review = ReviewFields & RecordMetadata;
export type Photo = PhotoFields & RecordMetadata;

export interface FieldsByTable {
  operators: OperatorFields;
  templates: TemplateFields;
  tours: TourFields;
  commitments: CommitmentFields;
  reviews: ReviewFields;
  photos: PhotoFields;
  settings: SettingsFields;
}

export interface RecordByTable {
  operators: Operator;
  templates: Template;
  tours: Tour;
  commitments: Commitment;
  reviews: Review;
  photos: Photo;
  settings: SettingsFields & RecordMetadata;
}

export type TableName = keyof RecordByTable;
export type AnyRecord = RecordByTable[TableName];

/** The fields that one edit sets. */
export type RecordChanges<Table extends TableName> = Partial<FieldsByTable[Table]> & {
  deleted?: boolean;
};

/** What remains of a record after the purge. `updatedAt` is the time of its deletion. */
export interface Tombstone extends RecordMetadata {
  deleted: true;
  purged: true;
}

export const TABLE_NAMES = [
  'settings',
  'operators',
  'templates',
  'tours',
  'commitments',
  'reviews',
  'photos',
] as const satisfies readonly TableName[];

export function isTableName(value: unknown): value is TableName {
  return TABLE_NAMES.includes(value as TableName);
}

export function isTour(record: RecordMetadata): record is Tour {
  return 'stamps' in record;
}

export function isTombstone(record: RecordMetadata): record is Tombstone {
  return 'purged' in record;
}
