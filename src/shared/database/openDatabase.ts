import type { Ports } from '../ports';
import { createDatabase, type Database } from './database';
import { findDeviceId, replaceDeviceId } from './device.repository';
import { migrateDatabase } from './migrations';

/** The name stays short because SQLite in a browser limits paths to 64 characters. */
export function getDatabaseFileName(userId: string): string {
  return `${userId}.db`;
}

/** Opens a user's database, creating and migrating it as needed. */
export async function openDatabase(
  ports: Pick<Ports, 'databaseFiles' | 'createId'>,
  userId: string,
): Promise<Database> {
  const database = createDatabase(await ports.databaseFiles.open(getDatabaseFileName(userId)));
  try {
    await database.write(async (transaction) => {
      await migrateDatabase(transaction);
      if (!(await findDeviceId(transaction))) await replaceDeviceId(transaction, ports.createId());
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
