import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799366400000 implements MigrationInterface {
  readonly name = 'CreateSchema1799366400000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        password_hash text NOT NULL,
        sync_stamp bigint NOT NULL
      );

      CREATE TABLE token_pairs (
        access_hash text PRIMARY KEY,
        refresh_hash text NOT NULL UNIQUE,
        user_id uuid REFERENCES users ON DELETE SET NULL,
        session_id uuid,
        generation integer NOT NULL,
        access_expires_at timestamptz NOT NULL,
        refresh_expires_at timestamptz NOT NULL
      );
      CREATE INDEX token_pairs_by_session ON token_pairs (user_id, session_id);

      CREATE TABLE password_resets (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        code_hash text NOT NULL,
        attempt_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE devices (
        user_id uuid REFERENCES users ON DELETE CASCADE,
        id text COLLATE "C",
        issued_cursor bigint NOT NULL,
        PRIMARY KEY (user_id, id)
      );

      -- No foreign key, whose check runs once a row: every writer holds the user's row lock.
      CREATE TABLE records (
        user_id uuid,
        table_name text COLLATE "C",
        id text COLLATE "C",
        sync_stamp bigint NOT NULL,
        deletion_received_at timestamptz,
        body json NOT NULL,
        PRIMARY KEY (user_id, table_name, id)
      );
      -- The condition is always true. It keeps the planner from using this index to find an id.
      CREATE INDEX records_by_sync_stamp ON records (user_id, sync_stamp) WHERE sync_stamp > 0;
      CREATE INDEX records_by_deletion ON records (user_id, deletion_received_at)
        WHERE deletion_received_at IS NOT NULL;

      CREATE TABLE photo_files (
        user_id uuid REFERENCES users ON DELETE CASCADE,
        id text COLLATE "C",
        byte_count integer NOT NULL,
        uploaded_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, id)
      );

      -- The layout that rate-limiter-flexible expects.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE rate_limits, photo_files, records, devices, password_resets, token_pairs, users',
    );
  }
}
