import type { ServerContext } from '../context';
import { withAccountLock } from '../database/accountLock';
import { RecordEntity, TokenPairEntity, UserEntity } from '../database/entities';

/** Removes every row and file of an account. Its token hashes stay, unlinked, until they expire. */
export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return withAccountLock(context, userId, async ({ manager }) => {
    await manager.update(
      TokenPairEntity,
      { userId },
      { userId: null, sessionId: null, generation: 0 },
    );
    await manager.delete(RecordEntity, { userId });
    await manager.delete(UserEntity, { id: userId });
    // Before the commit: a crash here leaves an account to delete again, never ownerless files.
    await context.photoStorage.removeAccountFiles(userId);
  });
}
