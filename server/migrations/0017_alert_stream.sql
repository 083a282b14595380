-- Rows of the two channels never share an area_key: those of the stream start with "stream:".
ALTER TABLE warning_areas ADD COLUMN channel text NOT NULL DEFAULT 'collection'
  CHECK (channel IN ('collection', 'stream'));

-- Announced CAP documents that have not been downloaded and stored yet.
CREATE TABLE cap_downloads (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- Relative to ECCC_DATAMART_URL.
  path text NOT NULL UNIQUE,
  announced_at timestamptz NOT NULL,
  -- The time of the next attempt, or the end of the lease of a running one.
  due_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);

-- Alerts from the stream that no poll of the collection has listed since their announcement.
CREATE TABLE unlisted_alerts (
  warning_id text PRIMARY KEY,
  announced_at timestamptz NOT NULL,
  -- Of the newest bulletin. expires_at is null if that bulletin has no active area.
  issued_at timestamptz NOT NULL,
  expires_at timestamptz
);
