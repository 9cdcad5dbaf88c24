import type { Logger } from 'pino';
import { DataSource } from 'typeorm';
import * as entities from './entities';
import { CreateSchema1799366400000 } from './migrations/1799366400000-CreateSchema';

const MIGRATION_LOCK_ID = 7_411_902;
const CONNECT_TIMEOUT_MS = 10_000;

/** Holds an advisory lock, so that instances starting together run each migration once. */
async function runMigrationsExclusively(dataSource: DataSource): Promise<void> {
  const lockRunner = dataSource.createQueryRunner();
  await lockRunner.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
  try {
    await dataSource.runMigrations({ transaction: 'all' });
  } finally {
    await lockRunner.query('SELECT pg_advisory_unlock($1)', [MIGRATION_LOCK_ID]);
    await lockRunner.release();
  }
}

/** Connects to PostgreSQL and brings its schema up to date. */
export async function openDataSource(databaseUrl: string, logger: Logger): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities: Object.values(entities),
    migrations: [CreateSchema1799366400000],
    installExtensions: false,
    parseInt8: true,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    poolErrorHandler: (error: unknown) => logger.warn({ err: error }, 'database connection lost'),
  });
  await dataSource.initialize();
  await runMigrationsExclusively(dataSource);
  return dataSource;
}
