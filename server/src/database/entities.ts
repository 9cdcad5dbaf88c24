import { EntitySchema } from 'typeorm';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  /** The account's latest sync stamp, in milliseconds since the epoch. */
  syncStamp: number;
}

/** An access token and the refresh token issued with it. The links are null once the account is deleted. */
export interface TokenPairRow {
  accessHash: string;
  refreshHash: string;
  userId: string | null;
  sessionId: string | null;
  /** How many refreshes separate this pair from the sign-in. */
  generation: number;
  accessExpiresAt: Date;
  refreshExpiresAt: Date;
}

interface PasswordResetRow {
  userId: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

interface DeviceRow {
  userId: string;
  id: string;
  issuedCursor: number;
}

interface RecordRow {
  userId: string;
  tableName: string;
  id: string;
  syncStamp: number;
  /** Set while the record is deleted and not yet purged. */
  deletionReceivedAt: Date | null;
  /** The record as it is sent to devices. */
  body: object;
}

export interface PhotoFileRow {
  userId: string;
  id: string;
  byteCount: number;
  uploadedAt: Date;
}

const userIdKey = { name: 'user_id', type: 'uuid', primary: true } as const;
const textKey = { type: 'text', collation: 'C', primary: true } as const;

export const UserEntity = new EntitySchema<UserRow>({
  name: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text', unique: true },
    passwordHash: { name: 'password_hash', type: 'text' },
    syncStamp: { name: 'sync_stamp', type: 'bigint' },
  },
});

export const TokenPairEntity = new EntitySchema<TokenPairRow>({
  name: 'token_pairs',
  columns: {
    accessHash: { name: 'access_hash', type: 'text', primary: true },
    refreshHash: { name: 'refresh_hash', type: 'text', unique: true },
    userId: { name: 'user_id', type: 'uuid', nullable: true },
    sessionId: { name: 'session_id', type: 'uuid', nullable: true },
    generation: { type: 'integer' },
    accessExpiresAt: { name: 'access_expires_at', type: 'timestamptz' },
    refreshExpiresAt: { name: 'refresh_expires_at', type: 'timestamptz' },
  },
});

export const PasswordResetEntity = new EntitySchema<PasswordResetRow>({
  name: 'password_resets',
  columns: {
    userId: userIdKey,
    codeHash: { name: 'code_hash', type: 'text' },
    attemptCount: { name: 'attempt_count', type: 'integer' },
    expiresAt: { name: 'expires_at', type: 'timestamptz' },
  },
});

export const DeviceEntity = new EntitySchema<DeviceRow>({
  name: 'devices',
  columns: {
    userId: userIdKey,
    id: textKey,
    issuedCursor: { name: 'issued_cursor', type: 'bigint' },
  },
});

export const RecordEntity = new EntitySchema<RecordRow>({
  name: 'records',
  columns: {
    userId: userIdKey,
    tableName: { ...textKey, name: 'table_name' },
    id: textKey,
    syncStamp: { name: 'sync_stamp', type: 'bigint' },
    deletionReceivedAt: { name: 'deletion_received_at', type: 'timestamptz', nullable: true },
    body: { type: 'json' },
  },
});

export const PhotoFileEntity = new EntitySchema<PhotoFileRow>({
  name: 'photo_files',
  columns: {
    userId: userIdKey,
    id: textKey,
    byteCount: { name: 'byte_count', type: 'integer' },
    uploadedAt: { name: 'uploaded_at', type: 'timestamptz' },
  },
});
