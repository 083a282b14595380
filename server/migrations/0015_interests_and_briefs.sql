-- The field recentTempsC of GET /weather.
ALTER TABLE community_weather ADD COLUMN recent_temps_c jsonb NOT NULL DEFAULT '{}';

CREATE TABLE morning_briefs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  enabled boolean NOT NULL,
  -- 'HH:mm' in timezone.
  local_time text NOT NULL,
  timezone text NOT NULL,
  only_when_needed boolean NOT NULL,
  -- The local date of the next brief, and the instant of local_time on that date.
  due_date date NOT NULL,
  due_at timestamptz NOT NULL,
  -- The due_date of the last brief that entered the push queue.
  last_sent_date date,
  CHECK (due_date > last_sent_date)
);

CREATE INDEX morning_briefs_due_at_index ON morning_briefs (due_at) WHERE enabled;
