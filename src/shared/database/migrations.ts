import type { Database } from './database';
import { replaceDeviceId } from './device.repository';

/**
 * Each entry upgrades the schema by one version. Append only: released entries never change.
 * A synced table holds the record as JSON in `body`, beside the columns that queries use.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, body TEXT NOT NULL);

  CREATE TABLE operators (
    id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, searchText TEXT NOT NULL, body TEXT NOT NULL
  );

  CREATE TABLE templates (
    id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, operatorId TEXT, body TEXT NOT NULL
  );

  CREATE TABLE tours (
    id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, start TEXT NOT NULL,
    operatorId TEXT NOT NULL, templateId TEXT, seriesId TEXT, bookingStatus TEXT NOT NULL,
    durationMin INTEGER NOT NULL, payAmount INTEGER NOT NULL, amountCollected INTEGER NOT NULL,
    tips INTEGER NOT NULL, expenses INTEGER NOT NULL, debt INTEGER NOT NULL,
    searchText TEXT NOT NULL, body TEXT NOT NULL
  );
  CREATE INDEX tours_by_start ON tours (deleted, start);
  CREATE INDEX tours_by_operator ON tours (operatorId) WHERE deleted = 0;
  CREATE INDEX tours_by_template ON tours (templateId, start)
    WHERE deleted = 0 AND templateId IS NOT NULL;
  CREATE INDEX tours_by_series ON tours (seriesId, deleted, start) WHERE seriesId IS NOT NULL;
  CREATE INDEX tours_with_debt ON tours (start, operatorId, bookingStatus, debt)
    WHERE deleted = 0 AND debt > 0;
  CREATE INDEX tours_tentative ON tours (start) WHERE deleted = 0 AND bookingStatus = 'tentative';

  CREATE TABLE commitments (
    id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, start TEXT NOT NULL, finish TEXT NOT NULL,
    seriesId TEXT, searchText TEXT NOT NULL, body TEXT NOT NULL
  );
  CREATE INDEX commitments_by_start ON commitments (deleted, start, finish);

  CREATE TABLE reviews (
    id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, date TEXT NOT NULL, tourId TEXT,
    rating INTEGER, source TEXT NOT NULL, searchText TEXT NOT NULL, body TEXT NOT NULL
  );
  CREATE INDEX reviews_by_date ON reviews (deleted, date);
  CREATE INDEX reviews_by_source ON reviews (deleted, source, rating);
  CREATE INDEX reviews_by_tour ON reviews (tourId, deleted, date);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, date TEXT NOT NULL, tourId TEXT,
    remoteUrl TEXT, body TEXT NOT NULL
  );
  CREATE INDEX photos_by_date ON photos (deleted, date);
  CREATE INDEX photos_by_tour ON photos (tourId, deleted, date);

  CREATE TABLE photo_files (
    id TEXT PRIMARY KEY, localUri TEXT, uploadState TEXT NOT NULL,
    failureCount INTEGER NOT NULL DEFAULT 0, failureReason TEXT
  );

  CREATE TABLE tombstones (
    tableName TEXT NOT NULL, id TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (tableName, id)
  );

  CREATE TABLE sync_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, tableName TEXT NOT NULL, id TEXT NOT NULL,
    rejection TEXT, UNIQUE (tableName, id)
  );

  CREATE TABLE device (id TEXT NOT NULL);
  `,
];

/** Applies the migrations that the database lacks, in one transaction. */
export async function migrateDatabase(
  database: Database,
  createId: () => string,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.read((reader) =>
    reader.selectRows<{ user_version: number }>('PRAGMA user_version'),
  );
  const version = row?.user_version ?? 0;
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than this app's ${migrations.length}.`);
  }
  await database.write(async (transaction) => {
    for (const migration of migrations.slice(version)) await transaction.executeScript(migration);
    await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
    if (version === 0) await replaceDeviceId(transaction, createId());
  });
}
