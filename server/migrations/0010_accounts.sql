-- Every row about a user references this table with ON DELETE CASCADE, directly or not.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case.
  email text NOT NULL UNIQUE,
  locale text NOT NULL CHECK (locale IN ('en', 'fr')),
  interest_profile text,
  analytics_consent boolean NOT NULL DEFAULT false,
  -- Incremented by each PUT /places.
  places_revision integer NOT NULL DEFAULT 0,
  -- The tier is 'pro' while this is in the future. Only billing writes it.
  pro_expires_at timestamptz,
  created_at timestamptz NOT NULL
);

-- One signed-in phone. Signing out deletes the row.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE quiet_hours (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  enabled boolean NOT NULL,
  -- 'HH:mm' in timezone.
  start_time text NOT NULL,
  end_time text NOT NULL,
  timezone text NOT NULL
);

CREATE TABLE analytics_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  properties jsonb NOT NULL,
  received_at timestamptz NOT NULL
);

CREATE INDEX analytics_events_user_id_index ON analytics_events (user_id);
CREATE INDEX analytics_events_received_at_index ON analytics_events (received_at);

-- The newest code sent to each address. The hashes are keyed with AUTH_SECRET.
CREATE TABLE email_codes (
  email_hash bytea NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('sign-in', 'account-deletion')),
  code_hash bytea NOT NULL,
  locale text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, purpose)
);

-- Fixed-window counters, shared by every server process.
CREATE TABLE rate_limits (
  -- The keyed hash of an email address, a client address or a user id.
  subject_hash bytea NOT NULL,
  name text NOT NULL,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject_hash, name)
);
