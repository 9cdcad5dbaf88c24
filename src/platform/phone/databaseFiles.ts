import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../../shared/ports';

export const phoneDatabaseFiles: DatabaseFiles = {
  async open(fileName) {
    const connection = await openDatabaseAsync(fileName);
    // FULL flushes each commit, so a saved entry survives a battery that runs out.
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    return connection;
  },
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
