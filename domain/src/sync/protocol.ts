import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema } from '../records/fieldSchemas';
import type { AnyRecord, Instant, TableName, Tombstone } from '../records/types';

/** A validated record with its table. Amounts are in hundredths. */
export interface Change {
  table: TableName;
  record: AnyRecord | Tombstone;
}

/** A record as JSON carries it. Amounts are decimal numbers. */
export type WireRecord = Record<string, unknown>;

export interface WireChange {
  table: TableName;
  record: WireRecord;
}

export interface Rejection {
  table: string;
  id: string;
  reason: string;
}

/** Validates the envelope only, so that one invalid record does not fail the request. */
export const syncRequestSchema = z.object({
  changes: z
    .array(z.unknown())
    .max(LIMITS.syncChangeCount, `Expected at most ${LIMITS.syncChangeCount} changes.`)
    .default([]),
  since: instantSchema.nullable().default(null),
  deviceId: idSchema.optional(),
});

/** Validates the envelope only: the server validated each record before storing it. */
export const syncResponseSchema = z.object({
  changes: z.custom<WireChange[]>(Array.isArray),
  serverTime: instantSchema,
  hasMore: z.boolean().default(false),
  reset: z.boolean().default(false),
  rejected: z
    .array(z.object({ table: z.string(), id: z.string(), reason: z.string() }))
    .default([]),
});

export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;

/** Returns a key that is unique for a record within one account. */
export function getRecordKey(table: string, id: string): string {
  return `${table}/${id}`;
}

export function getChangeKey(change: Change): string {
  return getRecordKey(change.table, change.record.id);
}

/**
 * True when a device presents a cursor that the server has no record of issuing, which means
 * that the server was restored from a backup. `issuedCursor` is null for an unknown device.
 */
export function isRestoreDetected(request: SyncRequest, issuedCursor: Instant | null): boolean {
  if (request.deviceId === undefined || request.since === null) return false;
  return issuedCursor === null || request.since > issuedCursor;
}
