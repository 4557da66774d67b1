import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Accounts1799000000001 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE EXTENSION IF NOT EXISTS unaccent;

      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE CHECK (email = lower(email)),
        email_proven boolean NOT NULL DEFAULT false,
        password_hash text,
        name text,
        phone text,
        role text NOT NULL DEFAULT 'customer' CHECK (role IN ('customer', 'operator')),
        language text NOT NULL DEFAULT 'es' CHECK (language IN ('es', 'en')),
        member_since timestamptz,
        privacy_accepted_at timestamptz,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON users (phone);

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        token_hash bytea NOT NULL UNIQUE,
        created_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);
      CREATE INDEX ON sessions (expires_at);

      CREATE TABLE push_tokens (
        token text PRIMARY KEY,
        platform text NOT NULL,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
      );
      CREATE INDEX ON push_tokens (user_id);
      CREATE INDEX ON push_tokens (session_id);

      CREATE TABLE identities (
        provider text NOT NULL CHECK (provider IN ('apple', 'google')),
        subject text NOT NULL,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        refresh_token text,
        PRIMARY KEY (provider, subject)
      );
      CREATE INDEX ON identities (user_id);

      CREATE TABLE apple_revocations (
        refresh_token text PRIMARY KEY
      );

      CREATE TABLE reset_codes (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        code_hash text NOT NULL,
        attempts_left integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      -- The layout that rate-limiter-flexible reads and writes.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );

      CREATE TABLE addresses (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        label text NOT NULL,
        street text NOT NULL,
        ext_no text NOT NULL,
        int_no text,
        neighbourhood text NOT NULL,
        postcode text NOT NULL CHECK (postcode ~ '^[0-9]{5}$'),
        city text NOT NULL,
        state text NOT NULL,
        phone text NOT NULL,
        "references" text,
        lat double precision,
        lng double precision,
        is_default boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON addresses (user_id);
      CREATE UNIQUE INDEX addresses_one_default_idx ON addresses (user_id) WHERE is_default;

      CREATE TABLE shop_details (
        id integer PRIMARY KEY CHECK (id = 1),
        seller_name text,
        seller_tax_id text,
        seller_address text,
        sanitary_licence text,
        support_phone text,
        suggestions_email text,
        privacy_email text,
        consultation_url text
      );
      INSERT INTO shop_details (id) VALUES (1);

      CREATE TABLE audit_entries (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        position bigserial NOT NULL UNIQUE,
        at timestamptz NOT NULL,
        operator_id uuid REFERENCES users ON DELETE SET NULL,
        operator_email text NOT NULL,
        subject text NOT NULL,
        subject_id text,
        action text NOT NULL,
        changes jsonb NOT NULL
      );
      CREATE INDEX ON audit_entries (subject, subject_id);
      CREATE INDEX ON audit_entries (operator_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE audit_entries, shop_details, addresses, rate_limits, reset_codes,
        apple_revocations, identities, push_tokens, sessions, users
    `);
  }
}
