import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DatabaseLockedError, type DatabaseFiles } from '../../shared/ports';
import { SHARED_PRAGMAS } from '../sqlitePragmas';

/** Long enough for the previous page of a reload to release the lock. */
const LOCK_TIMEOUT_MS = 2000;

/** Takes a lock that this tab holds until it closes, because SQLite's files admit one tab. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve());
    navigator.locks
      .request('guidetally-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => reject(new DatabaseLockedError('Another tab holds the database lock.')));
  });
}

export function createBrowserDatabaseFiles(): DatabaseFiles {
  let hasTabLock = false;
  return {
    async open(fileName) {
      if (!hasTabLock) await acquireTabLock();
      hasTabLock = true;
      // Asks the browser not to evict unsynced entries when the disk runs low.
      void navigator.storage.persist();
      const connection = await openDatabaseAsync(fileName);
      await connection.execAsync(SHARED_PRAGMAS);
      return connection;
    },
    remove: (fileName) => deleteDatabaseAsync(fileName),
  };
}
