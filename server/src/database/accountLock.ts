import { ApiError } from '@guidetally/domain/apiErrors';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../context';

/** An account as of one sync stamp. Every change up to that stamp is committed. */
export interface AccountSnapshot {
  manager: EntityManager;
  userId: string;
  syncStamp: number;
}

/** A transaction that holds one account's row lock. `storeRecords` advances its stamp. */
export interface LockedAccount extends AccountSnapshot {
  now: Date;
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
