import type { Change } from '@guidetally/domain/sync/protocol';

export interface FakeRow {
  change: Change;
  syncStamp: number;
  storedAt: number;
}

export interface FakeAccount {
  userId: string;
  email: string;
  password: string;
  resetCode: string | null;
  syncStamp: number;
  /** By record key, in stamp order. */
  rows: Map<string, FakeRow>;
  /** By device id. */
  issuedCursors: Map<string, string>;
  /** By photo id. */
  files: Map<string, ArrayBuffer>;
}

export interface FakeTokenPair {
  token: string;
  refreshToken: string;
  userId: string;
  sessionId: string;
  generation: number;
}

export interface FakeState {
  /** By user id. */
  accounts: Map<string, FakeAccount>;
  tokenPairs: FakeTokenPair[];
  getNow: () => Date;
  createId: () => string;
  deliverResetCode: (email: string, code: string) => void;
}

/** Copies accounts deeply enough for a backup: rows and files are replaced, never mutated. */
export function copyAccounts(accounts: Map<string, FakeAccount>): Map<string, FakeAccount> {
  return new Map(
    [...accounts].map(([userId, account]) => [
      userId,
      {
        ...account,
        rows: new Map(account.rows),
        issuedCursors: new Map(account.issuedCursors),
        files: new Map(account.files),
      },
    ]),
  );
}
