import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../../shared/ports';
import { PHONE_PRAGMAS } from '../sqlitePragmas';

export const phoneDatabaseFiles: DatabaseFiles = {
  async open(fileName) {
    const connection = await openDatabaseAsync(fileName);
    await connection.execAsync(PHONE_PRAGMAS);
    return connection;
  },
  remove: (fileName) => deleteDatabaseAsync(fileName),
};
