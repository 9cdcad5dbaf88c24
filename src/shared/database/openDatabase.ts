import type { Ports, SqlConnection } from '../ports';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrations';

/** The name stays short because SQLite in a browser limits paths to 64 characters. */
export function getDatabaseFileName(userId: string): string {
  return `${userId}.db`;
}

type OpeningPorts = Pick<Ports, 'databaseFiles' | 'createId'>;

async function openMigratedConnection(ports: OpeningPorts, userId: string): Promise<SqlConnection> {
  const connection = await ports.databaseFiles.open(getDatabaseFileName(userId));
  try {
    await migrateDatabase(createDatabase(connection), ports.createId);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return connection;
}

/** Returns a user's database at once, so that screens render while it opens and migrates. */
export function openDatabase(ports: OpeningPorts, userId: string): Database {
  return createDatabase(openMigratedConnection(ports, userId));
}
