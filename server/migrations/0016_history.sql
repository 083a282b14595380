-- Each run of complete polls of a feed. Outside these periods, no record does not mean no event.
CREATE TABLE recorded_periods (
  feed_name text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  PRIMARY KEY (feed_name, starts_at)
);

ALTER TABLE warning_areas
  -- The severity_colour of each earlier bulletin, so that history keeps the peak after a downgrade.
  ADD COLUMN previous_colours text[] NOT NULL DEFAULT '{}',
  -- Alerts of one zone share a polygon, which history then reads and tests only once.
  ADD COLUMN polygon_hash text NOT NULL GENERATED ALWAYS AS (md5(polygon::text)) STORED;
