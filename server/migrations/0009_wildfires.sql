-- Each fire that a source listed in the last 30 days.
CREATE TABLE wildfires (
  -- The id given by the first source that listed the fire. It survives a switch of source.
  id text PRIMARY KEY,
  -- The source that last listed the fire, and its own id for it.
  source text NOT NULL,
  source_fire_id text NOT NULL,
  agency_code text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  hectares double precision,
  stage text NOT NULL,
  updated_at timestamptz NOT NULL,
  -- The greatest updated_at that either source has given.
  newest_report_at timestamptz NOT NULL,
  -- 'unlisted' means that only the other source knows the fire, which does not show that it ended.
  status text NOT NULL CHECK (status IN ('active', 'unlisted', 'ended')),
  first_seen_at timestamptz NOT NULL,
  -- The last poll that listed the fire, or that ended or unlisted it.
  last_seen_at timestamptz NOT NULL
);

CREATE INDEX wildfires_position_index ON wildfires (lat, lon);

CREATE TABLE wildfire_changes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  fire_id text NOT NULL REFERENCES wildfires ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('reported', 'updated', 'ended')),
  -- The fire's size and stage after the change, or its last known ones for 'ended'.
  hectares double precision,
  stage text NOT NULL,
  changed_at timestamptz NOT NULL
);

CREATE INDEX wildfire_changes_fire_id_index ON wildfire_changes (fire_id, changed_at);
