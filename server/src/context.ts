import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import type { Mailer } from './auth/mailer';
import type { ServerConfig } from './config';
import type { PhotoStorage } from './photos/photoStorage';

/** Everything that routes and services depend on. */
export interface ServerContext {
  config: ServerConfig;
  dataSource: DataSource;
  photoStorage: PhotoStorage;
  /** Null when the host has no mail server. */
  mailer: Mailer | null;
  logger: Logger;
  getNow: () => Date;
}
