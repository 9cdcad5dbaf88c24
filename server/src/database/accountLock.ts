import { ApiError } from '@guidetally/domain/apiErrors';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../context';

/** A transaction that holds one account's row lock. */
export interface LockedAccount {
  manager: EntityManager;
  userId: string;
  now: Date;
  /** The account's latest sync stamp. `storeRecords` advances it. */
  syncStamp: number;
}

/** Runs `work` in a transaction that no other writer of the account can interleave with. */
export function withAccountLock<Result>(
  context: ServerContext,
  userId: string,
  work: (account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return context.dataSource.transaction(async (manager) => {
    const [user] = await manager.query<{ sync_stamp: number }[]>(
      'SELECT sync_stamp FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [userId],
    );
    if (!user) throw new ApiError('account_deleted');
    return work({ manager, userId, now: context.getNow(), syncStamp: user.sync_stamp });
  });
}
