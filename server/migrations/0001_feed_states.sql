CREATE TABLE feed_states (
  name text PRIMARY KEY,
  attempted_at timestamptz NOT NULL,
  -- The start of the last poll that succeeded.
  fetched_at timestamptz,
  has_failed boolean NOT NULL,
  -- Increases when a poll may have changed stored data, so every process reloads its snapshot.
  revision integer NOT NULL
);
